import { Refusal, reviewFields, timestamp, uuid } from '@botam/domain';
import * as z from 'zod';
import { perHour } from '../http/rateLimit.js';
import { idParams, orNotFound } from '../http/validate.js';
import { emitRoomChanged } from './events.js';
import { lockWritableRoom } from './guards.js';
import { deleteReview, listOwnReviews, listRoomReviews, upsertReview } from './reviewQueries.js';
import { findVisibleRoom } from './roomQueries.js';

const PAGE_SIZE = 20;

const cursorParam = z
  .string()
  .transform((cursor) => cursor.split('_'))
  .pipe(z.tuple([timestamp, uuid]))
  .transform(([createdAt, id]) => ({ createdAt: new Date(createdAt), id }));

export const reviewRoutes = [
  {
    method: 'get',
    path: '/rooms/:id/reviews',
    access: 'anyone',
    params: idParams,
    query: z.object({ cursor: cursorParam.optional() }),
    async handle({ db, user, params, query }) {
      orNotFound(await findVisibleRoom(db, params.id, user));
      const rows = await listRoomReviews(db, { roomId: params.id, user, after: query.cursor, limit: PAGE_SIZE + 1 });
      const items = rows.slice(0, PAGE_SIZE);
      const last = items.at(-1);
      return { items, nextCursor: rows.length > PAGE_SIZE ? `${last.createdAt.toISOString()}_${last.id}` : null };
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
      const { db, user, params, body, now } = context;
      await lockWritableRoom(context);
      if (!user.displayName) throw new Refusal('display_name_required');

      await upsertReview(db, { ...body, roomId: params.id, userId: user.id, now });
      emitRoomChanged(context, params.id);
    },
  },
  {
    method: 'delete',
    path: '/rooms/:id/reviews/mine',
    access: 'account',
    params: idParams,
    queued: true,
    async handle(context) {
      const { db, user, params } = context;
      const rowCount = await deleteReview(db, params.id, user.id);
      if (rowCount > 0) emitRoomChanged(context, params.id);
    },
  },
];
