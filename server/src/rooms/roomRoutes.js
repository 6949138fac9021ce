import {
  districtId,
  findDuplicateRoom,
  listCityDistrictIds,
  newRoomSchema,
  Refusal,
  ROOM_FILTERS,
} from '@botam/domain';
import * as z from 'zod';
import { perDay } from '../http/rateLimit.js';
import { idParams, orNotFound } from '../http/validate.js';
import { followMerge } from './guards.js';
import { listRoomPhotos } from './photos/queries.js';
import { findOwnReview } from './reviewQueries.js';
import { deleteRoomWithPhotos } from './roomDeletion.js';
import {
  findVisibleRoom,
  getDistrictRoomsJson,
  getNearestRoomsJson,
  insertRoom,
  listNearestRooms,
  listOwnRooms,
  lockVisibleRoom,
} from './roomQueries.js';
import { findOwnReportTime } from './statusQueries.js';

const createDegreesParam = (max) => z.string().trim().min(1).pipe(z.coerce.number().min(-max).max(max));

const filters = z
  .string()
  .transform((text) => text.split(',').filter(Boolean))
  .pipe(z.array(z.enum(ROOM_FILTERS)).max(ROOM_FILTERS.length))
  .default([]);

const roomListQuery = z.union([
  z.object({ lat: createDegreesParam(90), lng: createDegreesParam(180), filters }),
  z.object({ districtId, filters }),
]);

async function findRoomDetail(db, id, user) {
  const [room, photos, ownReview, ownReportAt] = await Promise.all([
    findVisibleRoom(db, id, user),
    listRoomPhotos(db, id, user),
    user ? findOwnReview(db, id, user.id) : null,
    user ? findOwnReportTime(db, id, user.id) : null,
  ]);
  return room && { ...room, photos, ownReview: ownReview ?? null, ownReportAt };
}

export const roomRoutes = [
  {
    method: 'get',
    path: '/rooms',
    access: 'public',
    query: roomListQuery,
    async handle({ db, query, now }) {
      const criteria = { filters: query.filters, now };
      const itemsJson = query.districtId
        ? await getDistrictRoomsJson(db, listCityDistrictIds(query.districtId), criteria)
        : await getNearestRoomsJson(db, query, criteria);
      const json = `{"items":${itemsJson},"serverTime":"${now.toISOString()}"}`;
      return (response) => response.set('Cache-Control', 'no-store').type('json').send(json);
    },
  },
  {
    method: 'get',
    path: '/rooms/:id',
    access: 'anyone',
    params: idParams,
    async handle({ db, user, params, now }) {
      const room = await followMerge(db, params.id, (id) => findRoomDetail(db, id, user));
      return { room: orNotFound(room), serverTime: now };
    },
  },
  {
    method: 'get',
    path: '/me/rooms',
    access: 'account',
    handle: async ({ db, user }) => ({ items: await listOwnRooms(db, user.id) }),
  },
  {
    method: 'post',
    path: '/rooms',
    access: 'poster',
    body: newRoomSchema,
    queued: true,
    limit: perDay('rooms', 20),
    async handle({ db, user, body, now }) {
      if (!body.confirmedNotDuplicate) {
        const duplicate = findDuplicateRoom(await listNearestRooms(db, body, 1), body);
        if (duplicate) throw new Refusal('room_duplicate', { room: { id: duplicate.id, name: duplicate.name } });
      }
      const rowCount = await insertRoom(db, body, { userId: user.id, now });
      if (rowCount === 0) throw new Refusal('invalid', { fields: { id: 'invalid' } });
    },
  },
  {
    method: 'delete',
    path: '/rooms/:id',
    access: 'account',
    params: idParams,
    queued: true,
    limit: perDay('room-deletions', 1000),
    async handle(context) {
      const { db, user, params } = context;
      const { status, authorId } = orNotFound(await lockVisibleRoom(db, params.id, user));
      if (authorId !== user.id) throw new Refusal('forbidden');
      if (status !== 'pending' && status !== 'rejected') throw new Refusal('room_not_pending');

      await deleteRoomWithPhotos(context, params.id);
    },
  },
];
