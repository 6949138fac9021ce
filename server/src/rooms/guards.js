import { Refusal } from '@botam/domain';
import { orNotFound } from '../http/validate.js';
import { findMergeTarget, lockVisibleRoom } from './roomQueries.js';

/** Locks the room `id`, or the room that it was merged into, because a queued write can be older than the merge. */
export async function lockCurrentRoom({ db, user }, id) {
  const room = await lockVisibleRoom(db, id, user);
  if (room) return room;

  const target = await findMergeTarget(db, id);
  return target ? lockVisibleRoom(db, target.id, user) : undefined;
}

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
