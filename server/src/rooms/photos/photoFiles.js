import { deleteSourceNotices } from '../../notices/writes.js';
import { emitRoomChanged } from '../events.js';
import { deletePhotoRows } from './queries.js';

export const PHOTO_SIZES = ['full', 'thumbnail'];

export const getPhotoFileName = (id, size) => `${id}.${size}.jpg`;

const removePhotoFiles = (photos, id) =>
  Promise.all(PHOTO_SIZES.map((size) => photos.remove(getPhotoFileName(id, size))));

/** Saves `images` (`{ full, thumbnail }`) within the current write. A rollback removes the files. */
export async function savePhotoFiles({ photos, afterRollback }, id, images) {
  afterRollback(() => removePhotoFiles(photos, id));
  for (const size of PHOTO_SIZES) await photos.save(getPhotoFileName(id, size), images[size]);
}

/**
 * Deletes, within the current write, the photos that match every given field of `{ id, roomId, userId, onlyHidden }`.
 * At least one is required. Their files are removed after the commit.
 */
export async function deletePhotos(context, filter) {
  const rows = await deletePhotoRows(context.db, filter);
  for (const { id } of rows) {
    await deleteSourceNotices(context, id);
    context.afterCommit(() => removePhotoFiles(context.photos, id));
  }
  for (const roomId of new Set(rows.map((row) => row.roomId))) emitRoomChanged(context, roomId);
}
