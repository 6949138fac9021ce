import { emitRoomChanged } from './events.js';
import { deletePhotos } from './photos/photoFiles.js';
import { deleteUserReviews } from './reviewQueries.js';
import { deleteRoomWithPhotos } from './roomDeletion.js';
import { lockUnpublishedRooms } from './roomQueries.js';

/** Deletes the user's photos and unpublished rooms, and with `query.erasePosts` the reviews. Published rooms stay. */
export async function deleteUserRoomData(context) {
  const { db, user, query } = context;

  await deletePhotos(context, { userId: user.id });
  for (const { id } of await lockUnpublishedRooms(db, user.id)) await deleteRoomWithPhotos(context, id);
  if (query.erasePosts) {
    for (const { roomId } of await deleteUserReviews(db, user.id)) emitRoomChanged(context, roomId);
  }
}
