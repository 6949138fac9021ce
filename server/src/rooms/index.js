export const rooms = { routes: [] };
