import { banRoutes } from './banRoutes.js';
import { canJoinModeration } from './channel.js';
import { deleteOrphanedReports } from './queue.js';
import { queueRoutes } from './queueRoutes.js';
import { eraseUserTexts } from './reportQueries.js';
import { reportRoutes } from './reportRoutes.js';
import { deleteExpiredDecisions } from './retention.js';

export const moderation = {
  routes: [...reportRoutes, ...queueRoutes, ...banRoutes],
  channels: { moderation: canJoinModeration },
  onAccountDelete: ({ db, user }) => eraseUserTexts(db, user.id),
  async cleanUp(context) {
    await deleteOrphanedReports(context);
    await deleteExpiredDecisions(context);
  },
};
