import { Refusal, roomRejectionSchema } from '@botam/domain';
import { idParams, orNotFound } from '../http/validate.js';
import { createNotice, deleteTargetNotices } from '../notices/writes.js';
import { emitRoomChanged } from '../rooms/events.js';
import { lockVisibleRoom, updateRoomStatus } from '../rooms/roomQueries.js';

/** Moves the room from one of `fromStatuses` to `status` and notifies its author. Repeating a decision does nothing. */
async function decideRoom(context, { fromStatuses, status, rejectionReason }) {
  const { db, user, params, now } = context;
  const room = orNotFound(await lockVisibleRoom(db, params.id, user));
  if (room.status === status) return;
  if (!fromStatuses.includes(room.status)) throw new Refusal('room_not_pending');

  await updateRoomStatus(db, params.id, { status, rejectionReason, rejectedAt: status === 'rejected' ? now : null });
  await deleteTargetNotices(context, params.id);
  await createNotice(context, { userId: room.authorId, kind: `room_${status}`, targetId: params.id });
  emitRoomChanged(context, params.id);
}

export const approvalRoutes = [
  {
    method: 'post',
    path: '/console/rooms/:id/approve',
    access: 'editor',
    params: idParams,
    handle: (context) => decideRoom(context, { fromStatuses: ['pending', 'rejected'], status: 'approved' }),
  },
  {
    method: 'post',
    path: '/console/rooms/:id/reject',
    access: 'editor',
    params: idParams,
    body: roomRejectionSchema,
    handle: (context) =>
      decideRoom(context, { fromStatuses: ['pending'], status: 'rejected', rejectionReason: context.body.reason }),
  },
];
