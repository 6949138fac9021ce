import { mountConsole } from './mountConsole.js';
import { consoleRoutes } from './routes.js';

export const editorsConsole = { routes: consoleRoutes, mount: mountConsole };
