export const notices = { routes: [] };
