import { DAY_MS } from '@botam/domain';
import { runInTransaction } from '../http/transaction.js';
import { deleteTargetNotices } from '../notices/writes.js';
import { deletePhotos } from './photos/photoFiles.js';
import { deleteRoom, lockRoomsRejectedBefore } from './roomQueries.js';

// The privacy policy states this period.
const REJECTED_ROOM_RETENTION_MS = 90 * DAY_MS;

/** Deletes a locked room with its photo files and notices, within the current write. */
export async function deleteRoomWithPhotos(context, id) {
  await deletePhotos(context, { roomId: id });
  await deleteTargetNotices(context, id);
  await deleteRoom(context.db, id);
}

export const deleteExpiredRooms = (jobContext) =>
  runInTransaction(jobContext, async (context) => {
    const cutoff = new Date(context.now - REJECTED_ROOM_RETENTION_MS);
    for (const { id } of await lockRoomsRejectedBefore(context.db, cutoff)) await deleteRoomWithPhotos(context, id);
  });
