import sql from 'sql-template-tag';

export const insertLogEntry = (db, { action, moderatorId = null, userId, target = {}, reason = null, now }) =>
  db.run(sql`
    insert into moderation_log (action, moderator_id, user_id, target_type, target_id, text_hash, reason, created_at)
    values (${action}, ${moderatorId}, ${userId}, ${target.type ?? null}, ${target.id ?? null},
            ${target.textHash ?? null}, ${reason}, ${now})`);

/** Whether a moderator has restored the target, or dismissed its reports, while it had its current text. */
export async function isTextApproved(db, { type, id, textHash }) {
  const { exists } = await db.one(sql`
    select exists (
      select from moderation_log
      where target_type = ${type} and target_id = ${id} and text_hash = ${textHash}
        and action in ('restore', 'dismiss'))`);
  return exists;
}
