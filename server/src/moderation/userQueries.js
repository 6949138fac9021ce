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
    from users u cross join lateral (
      select id, created_at from moderation_log where user_id = u.id and action = 'ban' order by id desc limit 1
    ) entry
    where u.banned and entry.id < ${cursor}
    order by entry.id desc`,
  );
