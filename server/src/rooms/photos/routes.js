import { randomUUID } from 'node:crypto';
import { MAX_PHOTO_BYTES, MAX_ROOM_PHOTOS, Refusal } from '@botam/domain';
// On glibc, sharp must be loaded by the main thread so that its libraries outlive the workers.
import 'sharp';
import * as z from 'zod';
import { perDay, perHour, spend } from '../../http/rateLimit.js';
import { createFileReceiver } from '../../http/upload.js';
import { idParams, orNotFound } from '../../http/validate.js';
import { createWorkerRunner } from '../../workers/pool.js';
import { emitRoomChanged } from '../events.js';
import { lockWritableRoom } from '../guards.js';
import { deletePhotos, getPhotoFileName, PHOTO_SIZES, savePhotoFiles } from './photoFiles.js';
import { countUserPhotos, findVisiblePhoto, insertPhoto } from './queries.js';

const UPLOAD_LIMIT = perHour('photos', 60);

const receivePhoto = createFileReceiver({
  fieldName: 'photo',
  maxBytes: MAX_PHOTO_BYTES,
  createSizeError: () => new Refusal('photo_too_large'),
});

const encodePhoto = createWorkerRunner(new URL('./encodeWorker.js', import.meta.url), { maxThreads: 2 });

export const photoRoutes = [
  {
    method: 'post',
    path: '/rooms/:id/photos',
    access: 'poster',
    params: idParams,
    receive: receivePhoto,
    queued: true,
    async prepare({ db, user, request }) {
      // Counted outside the transaction, because a refused upload costs as much CPU time as an accepted one.
      await spend(db, UPLOAD_LIMIT, user.id);
      return encodePhoto(request.file.buffer);
    },
    async handle(context) {
      const { db, user, prepared, now } = context;
      const roomId = await lockWritableRoom(context, ['approved', 'pending']);
      if ((await countUserPhotos(db, roomId, user.id)) >= MAX_ROOM_PHOTOS) throw new Refusal('too_many_photos');

      const id = randomUUID();
      await insertPhoto(db, { id, roomId, userId: user.id, now });
      await savePhotoFiles(context, id, prepared);
      emitRoomChanged(context, roomId);
    },
  },
  {
    method: 'get',
    path: '/photos/:id/:size',
    access: 'anyone',
    params: idParams.extend({ size: z.enum(PHOTO_SIZES) }),
    async handle({ db, user, params, photos, request }) {
      orNotFound(await findVisiblePhoto(db, params.id, user));
      const fileName = getPhotoFileName(params.id, params.size);

      return async (response) => {
        // A file never changes, but access to it does, so HTTP caches must revalidate.
        response.set({ 'Cache-Control': 'private, no-cache', ETag: `"${fileName}"` });
        if (request.fresh) return response.status(304).end();
        const bytes = await photos.read(fileName);
        return response.type('jpeg').send(bytes);
      };
    },
  },
  {
    method: 'delete',
    path: '/photos/:id',
    access: 'account',
    params: idParams,
    queued: true,
    limit: perDay('photo-deletions', 1000),
    handle: (context) => deletePhotos(context, { id: context.params.id, userId: context.user.id }),
  },
];
