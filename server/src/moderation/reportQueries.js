import sql from 'sql-template-tag';

/** Keeps one open row per room, reporter and reason. A repeat replaces the note unless its own is empty. */
export const upsertRoomReport = (db, { targetId, reporterId, reason, note, now }) =>
  db.run(sql`
    insert into reports (target_type, target_id, reporter_id, reason, note, created_at)
    values ('room', ${targetId}, ${reporterId}, ${reason}, ${note}, ${now})
    on conflict (target_id, reporter_id, reason) where state = 'open' and target_type = 'room'
    do update set note = excluded.note where excluded.note <> ''`);

/**
 * Keeps one open row per post and reporter; a repeat replaces the reason. Stores nothing when a moderator has already
 * dismissed this reporter's report of the same text for the same reason.
 */
export const upsertPostReport = (db, { target, reporterId, reason, now }) =>
  db.run(sql`
    insert into reports (target_type, target_id, reporter_id, reason, author_id, reported_text, text_hash, created_at)
    select ${target.type}, ${target.id}, ${reporterId}, ${reason}, ${target.authorId}, ${target.text ?? null},
           ${target.textHash}, ${now}
    where not exists (
      select from reports
      where target_type = ${target.type} and target_id = ${target.id} and reporter_id = ${reporterId}
        and reason = ${reason} and text_hash = ${target.textHash} and state = 'dismissed')
    on conflict (target_type, target_id, reporter_id) where state = 'open' and target_type <> 'room'
    do update set reason = excluded.reason, reported_text = excluded.reported_text, text_hash = excluded.text_hash`);

export async function countOpenReporters(db, { type, id }) {
  const { count } = await db.one(sql`
    select count(reporter_id)::int from reports where target_type = ${type} and target_id = ${id} and state = 'open'`);
  return count;
}
