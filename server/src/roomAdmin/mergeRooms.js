import { Refusal } from '@botam/domain';
import { orNotFound } from '../http/validate.js';
import { createNotice, deleteSourceNotices } from '../notices/writes.js';
import { emitRoomChanged } from '../rooms/events.js';
import { deleteRoom } from '../rooms/roomQueries.js';
import {
  combineRepeatedProblems,
  deleteSupersededReviews,
  isMergedInto,
  lockRooms,
  moveRoomRecords,
  recordMerge,
} from './mergeQueries.js';
import { resolveProblemsByReason } from './problemQueries.js';

/** Moves everything that belongs to the duplicate to the target, and deletes the duplicate. A repeat does nothing. */
export async function mergeRooms(context, roomIds) {
  const { db } = context;
  const { duplicateId, targetId } = roomIds;

  const rooms = await lockRooms(db, [duplicateId, targetId]);
  if (await isMergedInto(db, roomIds)) return;

  const duplicate = orNotFound(rooms.find(({ id }) => id === duplicateId));
  const target = orNotFound(rooms.find(({ id }) => id === targetId));
  if (duplicate === target) throw new Refusal('invalid', { fields: { targetId: 'invalid' } });
  // Merging a rejected room would publish the photos that it may have been rejected for.
  if (target.status !== 'approved' || duplicate.status === 'rejected') throw new Refusal('room_not_approved');

  for (const { id } of await deleteSupersededReviews(db, roomIds)) await deleteSourceNotices(context, id);
  await combineRepeatedProblems(db, roomIds);
  await moveRoomRecords(db, roomIds);
  await resolveProblemsByReason(context, targetId, 'duplicate');
  await recordMerge(db, roomIds);
  await deleteRoom(db, duplicateId);

  if (duplicate.status === 'pending') {
    await createNotice(context, { userId: duplicate.authorId, kind: 'room_approved', targetId });
  }
  emitRoomChanged(context, duplicateId);
  emitRoomChanged(context, targetId);
}
