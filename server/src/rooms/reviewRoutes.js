import { Refusal, reviewFields } from '@botam/domain';
import { cursorQuery } from '../db/cursorPages.js';
import { perDay, perHour } from '../http/rateLimit.js';
import { idParams, orNotFound } from '../http/validate.js';
import { deleteSourceNotices } from '../notices/writes.js';
import { emitRoomChanged } from './events.js';
import { findCurrentRoom, lockCurrentRoom, lockWritableRoom } from './guards.js';
import { deleteReview, listOwnReviews, listRoomReviews, upsertReview } from './reviewQueries.js';

/** Does nothing when the user has no review of the room. */
async function deleteOwnReview(context) {
  const { db, user, params } = context;
  const room = await lockCurrentRoom(context, params.id);
  if (!room) return;
  const review = await deleteReview(db, room.id, user.id);
  if (!review) return;

  await deleteSourceNotices(context, review.id);
  emitRoomChanged(context, room.id);
}

export const reviewRoutes = [
  {
    method: 'get',
    path: '/rooms/:id/reviews',
    access: 'anyone',
    params: idParams,
    query: cursorQuery,
    async handle(context) {
      const { db, user, params, query } = context;
      const room = orNotFound(await findCurrentRoom(context, params.id));
      return listRoomReviews(db, user?.id ?? null, room.id, query.cursor);
    },
  },
  {
    method: 'get',
    path: '/me/reviews',
    access: 'account',
    handle: async ({ db, user }) => ({ items: await listOwnReviews(db, user.id) }),
  },
  {
    method: 'post',
    path: '/rooms/:id/reviews',
    access: 'poster',
    params: idParams,
    body: reviewFields,
    queued: true,
    limit: perHour('reviews', 30),
    async handle(context) {
      const { db, user, body, now } = context;
      const roomId = await lockWritableRoom(context);
      if (!user.displayName) throw new Refusal('display_name_required');

      await upsertReview(db, { ...body, roomId, userId: user.id, now });
      emitRoomChanged(context, roomId);
    },
  },
  {
    method: 'delete',
    path: '/rooms/:id/reviews/mine',
    access: 'account',
    params: idParams,
    queued: true,
    limit: perDay('review-deletions', 1000),
    handle: deleteOwnReview,
  },
];
