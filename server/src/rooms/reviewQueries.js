import sql from 'sql-template-tag';
import { MAX_CURSOR, selectPage } from '../db/cursorPages.js';
import { isAuthorBlocked } from '../db/postVisibility.js';

const OWN_REVIEW_LIMIT = 500;

const REVIEW_COLUMNS = sql`v.id, v.stars, v.text, v.created_at as "createdAt"`;

/** Returns a page of reviews, newest first. `viewerId` is null for a guest. */
export function listRoomReviews(db, viewerId, roomId, cursor = MAX_CURSOR) {
  const query = sql`
    select ${REVIEW_COLUMNS}, v.sequence_number as cursor, u.id as "authorId", u.display_name as "authorName",
           coalesce(u.id = ${viewerId}, false) as "isOwn"
    from reviews v left join users u on u.id = v.user_id
    where v.room_id = ${roomId} and v.sequence_number < ${cursor}
      and not v.hidden and not ${isAuthorBlocked(viewerId, sql`v.user_id`)}
    order by v.sequence_number desc`;
  return selectPage(db, query);
}

export const findOwnReview = (db, roomId, userId) =>
  db.one(sql`select ${REVIEW_COLUMNS}, v.hidden from reviews v where v.user_id = ${userId} and v.room_id = ${roomId}`);

export const listOwnReviews = (db, userId) =>
  db.all(sql`
    select ${REVIEW_COLUMNS}, v.hidden, r.id as "roomId", r.name as "roomName"
    from reviews v join rooms r on r.id = v.room_id
    where v.user_id = ${userId}
    order by v.created_at desc
    limit ${OWN_REVIEW_LIMIT}`);

/** An edit keeps the review's id and its `hidden` flag. */
export const upsertReview = (db, { roomId, userId, stars, text, now }) =>
  db.run(sql`
    insert into reviews (room_id, user_id, stars, text, created_at)
    values (${roomId}, ${userId}, ${stars}, ${text}, ${now})
    on conflict (user_id, room_id) do update
    set stars = excluded.stars, text = excluded.text, created_at = excluded.created_at, sequence_number = default`);

export const deleteReview = (db, roomId, userId) =>
  db.one(sql`delete from reviews where user_id = ${userId} and room_id = ${roomId} returning id`);

export const deleteUserReviews = (db, userId) =>
  db.all(sql`delete from reviews where user_id = ${userId} returning room_id as "roomId"`);
