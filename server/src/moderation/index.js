import { reportRoutes } from './reportRoutes.js';

export const moderation = { routes: reportRoutes };
