import sql from 'sql-template-tag';
import { MAX_CURSOR, selectPage } from '../db/cursorPages.js';

export const insertLogEntry = (db, { action, moderatorId = null, userId, target = {}, reason = null, now }) =>
  db.run(sql`
    insert into moderation_log (action, moderator_id, user_id, target_type, target_id, text_hash, reason, created_at)
    values (${action}, ${moderatorId}, ${userId}, ${target.type ?? null}, ${target.id ?? null},
            ${target.textHash ?? null}, ${reason}, ${now})`);

const selectUser = (idColumn) =>
  sql`(select json_build_object('displayName', display_name) from users where id = ${idColumn})`;

/** Lists entries newest first. `moderator` and `user` are null for a deleted account. */
export const listLogEntries = (db, cursor = MAX_CURSOR) =>
  selectPage(
    db,
    sql`
    select id, id as cursor, action, target_type as "targetType", target_id as "targetId", reason,
           created_at as "createdAt",
           ${selectUser(sql`entry.moderator_id`)} as moderator, ${selectUser(sql`entry.user_id`)} as "user"
    from moderation_log entry
    where id < ${cursor}
    order by id desc`,
  );
