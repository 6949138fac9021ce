import sql, { join } from 'sql-template-tag';
import { isRoomVisibleTo } from '../roomQueries.js';

const ROOM_PHOTO_LIMIT = 50;

/** The newest photos, in upload order. */
export const listRoomPhotos = (db, roomId, user) =>
  db.all(sql`
    select id, coalesce(user_id = ${user?.id ?? null}, false) as "isOwn"
    from (
      select * from photos where room_id = ${roomId} and not hidden order by created_at desc limit ${ROOM_PHOTO_LIMIT}
    ) newest
    order by created_at`);

export const findVisiblePhoto = (db, id, user) =>
  db.one(sql`
    select p.id from photos p join rooms r on r.id = p.room_id
    where p.id = ${id} and not p.hidden and ${isRoomVisibleTo(user)}`);

export async function countUserPhotos(db, roomId, userId) {
  const { count } = await db.one(sql`
    select count(*)::int from photos where room_id = ${roomId} and user_id = ${userId}`);
  return count;
}

export const insertPhoto = (db, { id, roomId, userId, now }) =>
  db.run(sql`insert into photos (id, room_id, user_id, created_at) values (${id}, ${roomId}, ${userId}, ${now})`);

export function deletePhotoRows(db, { id, roomId, userId, onlyHidden }) {
  const conditions = [];
  if (id) conditions.push(sql`id = ${id}`);
  if (roomId) conditions.push(sql`room_id = ${roomId}`);
  if (userId) conditions.push(sql`user_id = ${userId}`);
  if (onlyHidden) conditions.push(sql`hidden`);
  return db.all(sql`delete from photos where ${join(conditions, ' and ')} returning id, room_id as "roomId"`);
}
