import { deleteUserRoomData } from './accountDeletion.js';
import { photoRoutes } from './photos/routes.js';
import { reportTargets } from './reportTargets.js';
import { reviewRoutes } from './reviewRoutes.js';
import { deleteExpiredRooms } from './roomDeletion.js';
import { roomRoutes } from './roomRoutes.js';
import { deleteOldStatusReports } from './statusQueries.js';
import { statusRoutes } from './statusRoutes.js';

export const rooms = {
  routes: [...roomRoutes, ...statusRoutes, ...reviewRoutes, ...photoRoutes],
  // A list joins 50 channels, so joining runs no query. That is safe: only approved rooms emit 'room:status', and
  // 'room:changed' carries only the id that the client supplied.
  channels: { room: () => true },
  reportTargets,
  onAccountDelete: deleteUserRoomData,
  async cleanUp(context) {
    await deleteOldStatusReports(context.db, context.now);
    await deleteExpiredRooms(context);
  },
};
