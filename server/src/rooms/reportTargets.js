import sql from 'sql-template-tag';
import { emitRoomChanged } from './events.js';
import { lockCurrentRoom } from './guards.js';
import { deletePhotos, getPhotoFileName } from './photos/photoFiles.js';
import { findVisiblePhoto } from './photos/queries.js';
import { isRoomVisibleTo } from './roomQueries.js';

/** Returns the `describe` and `setHidden` hooks for `table`, whose rows belong to a room and are aliased `t`. */
function createRoomChildTarget(table, contentColumns) {
  return {
    describe: ({ db }, ids) =>
      db.all(sql`
        select t.id, t.user_id as "authorId", t.hidden, t.created_at as "createdAt", ${contentColumns},
               r.id as "parentId", r.name as "parentTitle"
        from ${table} t join rooms r on r.id = t.room_id
        where t.id = any(${ids})`),

    async setHidden(context, id, hidden) {
      // The author's edit locks the room before the row. The opposite order could deadlock with it.
      await context.db.run(sql`
        select from rooms where id = (select room_id from ${table} where id = ${id}) for no key update`);
      const row = await context.db.one(sql`
        update ${table} set hidden = ${hidden} where id = ${id} returning room_id as "roomId"`);
      if (row) emitRoomChanged(context, row.roomId);
    },
  };
}

const findVisibleReview = (db, id, user) =>
  db.one(sql`
    select v.id from reviews v join rooms r on r.id = v.room_id
    where v.id = ${id} and not v.hidden and ${isRoomVisibleTo(user)}`);

export const reportTargets = {
  room: {
    resolveId: async (context, id) => (await lockCurrentRoom(context, id))?.id,
  },
  review: {
    ...createRoomChildTarget(sql`reviews`, sql`t.text, t.stars`),
    isVisible: async ({ db, user }, id) => Boolean(await findVisibleReview(db, id, user)),
  },
  photo: {
    ...createRoomChildTarget(sql`photos`, sql`null as text`),
    isVisible: async ({ db, user }, id) => Boolean(await findVisiblePhoto(db, id, user)),
    async readImage({ db, photos }, id) {
      const photo = await db.one(sql`select id from photos where id = ${id}`);
      return photo ? photos.read(getPhotoFileName(id, 'full')) : undefined;
    },
    onReportsExpired: (context, id) => deletePhotos(context, { id, onlyHidden: true }),
  },
};
