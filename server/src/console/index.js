export const editorsConsole = { routes: [] };
