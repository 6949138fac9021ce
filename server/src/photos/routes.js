import { randomUUID } from 'node:crypto';
import { MAX_PHOTO_BYTES, MAX_ROOM_PHOTOS, Refusal } from '@botam/domain';
import multer from 'multer';
import * as z from 'zod';
import { perHour, spend } from '../http/rateLimit.js';
import { idParams, orNotFound } from '../http/validate.js';
import { emitRoomChanged } from '../rooms/events.js';
import { lockWritableRoom } from '../rooms/guards.js';
import { encodePhoto } from './encodePhoto.js';
import { deletePhotos, getPhotoFileName, PHOTO_SIZES, savePhotoFiles } from './photoFiles.js';
import { countUserPhotos, findVisiblePhoto, insertPhoto } from './queries.js';

const UPLOAD_LIMIT = perHour('photos', 60);

// The upload stays in memory, so a refused one leaves no file.
const parseUpload = multer({ limits: { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 0 } }).single('photo');

function receivePhoto(request, response, next) {
  parseUpload(request, response, (error) => {
    if (error?.code === 'LIMIT_FILE_SIZE') next(new Refusal('photo_too_large'));
    else if (error || !request.file) next(new Refusal('invalid', { fields: { photo: 'required' } }));
    else next();
  });
}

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
      const { db, user, params, prepared, now } = context;
      await lockWritableRoom(context, ['approved', 'pending']);
      if ((await countUserPhotos(db, params.id, user.id)) >= MAX_ROOM_PHOTOS) throw new Refusal('too_many_photos');

      const id = randomUUID();
      await insertPhoto(db, { id, roomId: params.id, userId: user.id, now });
      await savePhotoFiles(context, id, prepared);
      emitRoomChanged(context, params.id);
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
    handle: (context) => deletePhotos(context, { id: context.params.id, userId: context.user.id }),
  },
];
