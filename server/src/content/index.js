import { libraryRoutes } from './routes.js';

export const content = { routes: libraryRoutes };
