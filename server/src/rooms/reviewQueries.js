import sql, { empty } from 'sql-template-tag';
import { isAuthorBlocked } from '../club/visibility.js';

const OWN_REVIEW_LIMIT = 500;

const REVIEW_COLUMNS = sql`v.id, v.stars, v.text, v.created_at as "createdAt"`;

/** Newest first. `after` is the `{ createdAt, id }` of the previous page's last review. */
export const listRoomReviews = (db, { roomId, user, after, limit }) =>
  db.all(sql`
    select ${REVIEW_COLUMNS}, u.id as "authorId", u.display_name as "authorName",
           coalesce(u.id = ${user?.id ?? null}, false) as "isOwn"
    from reviews v left join users u on u.id = v.user_id
    where v.room_id = ${roomId} and not v.hidden and not ${isAuthorBlocked(user?.id ?? null, sql`v.user_id`)}
      ${after ? sql`and (v.created_at, v.id) < (${after.createdAt}, ${after.id})` : empty}
    order by v.created_at desc, v.id desc
    limit ${limit}`);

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
    set stars = excluded.stars, text = excluded.text, created_at = excluded.created_at`);

export const deleteReview = (db, roomId, userId) =>
  db.run(sql`delete from reviews where user_id = ${userId} and room_id = ${roomId}`);

export const deleteUserReviews = (db, userId) =>
  db.all(sql`delete from reviews where user_id = ${userId} returning room_id as "roomId"`);
