import { deleteLapsedLimits } from '../http/rateLimit.js';
import { deleteExpired } from './queries.js';
import { authRoutes } from './routes.js';

export const auth = {
  routes: authRoutes,
  cleanUp: ({ db, now }) => Promise.all([deleteExpired(db, now), deleteLapsedLimits(db)]),
};
