import sql from 'sql-template-tag';
import { MAX_CURSOR, selectPage } from '../db/cursorPages.js';

// Moderators receive only these columns of a user: no contacts, district or stage.
export const findUsers = (db, ids) =>
  db.all(sql`select id, display_name as "displayName", role, banned from users where id = any(${ids})`);

/**
 * Bans the user, or lifts the ban when `reason` is null. Increments the revision, so that devices refetch the profile.
 * Returns `{ revision }`, or undefined when nothing changed.
 */
export const updateBan = (db, userId, reason) =>
  db.one(sql`
    update users set banned = ${reason !== null}, ban_reason = ${reason}, revision = revision + 1
    where id = ${userId} and (banned <> ${reason !== null} or ban_reason is distinct from ${reason})
    returning revision`);

/** Lists banned users, most recently banned first. `cursor` is the id of the ban's log entry. */
export const listBans = (db, cursor = MAX_CURSOR) =>
  selectPage(
    db,
    sql`
    select u.id, u.display_name as "displayName", u.ban_reason as reason, entry.created_at as "bannedAt",
           entry.id as cursor
    from moderation_log entry join users u on u.id = entry.user_id
    where entry.action = 'ban' and u.banned and entry.id < ${cursor}
      and entry.id = (select max(id) from moderation_log where user_id = entry.user_id and action = 'ban')
    order by entry.id desc`,
  );
