import { districtId, optionalText, Refusal, ROOM_STATUSES, uuid } from '@botam/domain';
import { roomCorrectionSchema } from '@botam/domain/roomImport/index.js';
import * as z from 'zod';
import { pageQuery } from '../db/numberedPages.js';
import { idParams, orNotFound } from '../http/validate.js';
import { emitRoomChanged } from '../rooms/events.js';
import { assertRoomStatus } from '../rooms/guards.js';
import { deletePhotos } from '../rooms/photos/photoFiles.js';
import { listRoomPhotos } from '../rooms/photos/queries.js';
import { lockVisibleRoom, updateRoomStatus } from '../rooms/roomQueries.js';
import { mergeRooms } from './mergeRooms.js';
import { listOpenRoomProblems, resolveProblemsByReason } from './problemQueries.js';
import { listRooms } from './roomListQueries.js';
import { findRoom, listNeighbours, updateRoom } from './roomQueries.js';

async function addPhotoIds(db, room) {
  const photos = await listRoomPhotos(db, room.id, null);
  return { ...room, photoIds: photos.map(({ id }) => id) };
}

async function getRoomDetails({ db, params }) {
  const room = await addPhotoIds(db, orNotFound(await findRoom(db, params.id)));
  const [neighbours, problems] = await Promise.all([listNeighbours(db, room), listOpenRoomProblems(db, room.id)]);
  return { ...room, problems, neighbours: await Promise.all(neighbours.map((other) => addPhotoIds(db, other))) };
}

async function setPublishedStatus(context, status) {
  const { db, user, params } = context;
  assertRoomStatus(await lockVisibleRoom(db, params.id, user), ['approved', 'closed']);
  await updateRoomStatus(db, params.id, { status });
  emitRoomChanged(context, params.id);
}

export const roomRoutes = [
  {
    method: 'get',
    path: '/console/rooms',
    access: 'editor',
    query: pageQuery.extend({
      status: z.enum(ROOM_STATUSES).optional(),
      districtId: districtId.optional(),
      search: optionalText(300).default(''),
    }),
    handle: ({ db, query }) => listRooms(db, query),
  },
  { method: 'get', path: '/console/rooms/:id', access: 'editor', params: idParams, handle: getRoomDetails },
  {
    method: 'put',
    path: '/console/rooms/:id',
    access: 'editor',
    params: idParams,
    body: roomCorrectionSchema,
    async handle(context) {
      const { db, params, body } = context;
      const rowCount = await updateRoom(db, params.id, body);
      const room = orNotFound(await findRoom(db, params.id));
      if (rowCount === 0) throw new Refusal('room_edit_conflict', { current: room });

      emitRoomChanged(context, params.id);
      return room;
    },
  },
  {
    method: 'post',
    path: '/console/rooms/:id/close',
    access: 'editor',
    params: idParams,
    async handle(context) {
      await setPublishedStatus(context, 'closed');
      await resolveProblemsByReason(context, context.params.id, 'room_closed');
    },
  },
  {
    method: 'post',
    path: '/console/rooms/:id/reopen',
    access: 'editor',
    params: idParams,
    handle: (context) => setPublishedStatus(context, 'approved'),
  },
  {
    method: 'post',
    path: '/console/rooms/:id/merge',
    access: 'editor',
    params: idParams,
    body: z.object({ targetId: uuid }),
    handle: (context) => mergeRooms(context, { duplicateId: context.params.id, targetId: context.body.targetId }),
  },
  {
    method: 'delete',
    path: '/console/room-photos/:id',
    access: 'editor',
    params: idParams,
    handle: (context) => deletePhotos(context, { id: context.params.id }),
  },
];
