import { mountConsole } from './mountConsole.js';

export const editorsConsole = { routes: [], mount: mountConsole };
