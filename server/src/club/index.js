export const club = { routes: [] };
