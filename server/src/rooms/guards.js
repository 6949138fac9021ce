import { Refusal } from '@botam/domain';
import { orNotFound } from '../http/validate.js';
import { findMergeTarget, findVisibleRoom, lockVisibleRoom } from './roomQueries.js';

/**
 * Returns `findRoom(id)`, or else `findRoom` of the room that `id` was merged into. A link, a cached screen or a queued
 * write can be older than the merge.
 */
export async function followMerge(db, id, findRoom) {
  const room = await findRoom(id);
  if (room) return room;

  const target = await findMergeTarget(db, id);
  return target ? findRoom(target.id) : undefined;
}

export const findCurrentRoom = ({ db, user }, id) => followMerge(db, id, (roomId) => findVisibleRoom(db, roomId, user));

export const lockCurrentRoom = ({ db, user }, id) => followMerge(db, id, (roomId) => lockVisibleRoom(db, roomId, user));

/** Throws unless `room` exists and has one of `statuses`. */
export function assertRoomStatus(room, statuses) {
  const { status } = orNotFound(room);
  if (!statuses.includes(status)) throw new Refusal(status === 'closed' ? 'room_closed' : 'room_not_approved');
}

/** Locks the room that a write to `params.id` applies to, and returns its id. */
export async function lockWritableRoom(context, statuses = ['approved']) {
  const room = await lockCurrentRoom(context, context.params.id);
  assertRoomStatus(room, statuses);
  return room.id;
}
