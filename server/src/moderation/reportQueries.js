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

/** Reports by deleted or banned accounts stay in the queue, but do not count towards hiding. */
export async function countOpenReporters(db, { type, id }) {
  const { count } = await db.one(sql`
    select count(*)::int from reports r join users u on u.id = r.reporter_id
    where r.target_type = ${type} and r.target_id = ${id} and r.state = 'open' and not u.banned`);
  return count;
}

/** Aggregates the open reports of one target. It omits who reported. */
const selectSummary = (type, id) => sql`
  select target_type as type, target_id as id,
         coalesce(array_agg(reason) filter (where state = 'open'), '{}') as reasons,
         coalesce(array_agg(distinct reported_text) filter (where reported_text <> ''), '{}') as "reportedTexts",
         min(created_at) filter (where state = 'open') as "firstReportedAt"
  from reports
  where target_type = ${type} and target_id = ${id}
  group by target_type, target_id`;

/** Lists the posts that have open reports: by their most urgent reason, then by the longest wait. */
export const listOpenSummaries = (db, { offset, limit }) =>
  db.all(sql`
    select summary.*
    from moderation_queue entry
    cross join lateral (${selectSummary(sql`entry.target_type`, sql`entry.target_id`)}) summary
    order by entry.urgency_rank nulls last, entry.first_reported_at, entry.target_id
    offset ${offset} limit ${limit}`);

/** Returns undefined when the target has never been reported. */
export const findSummary = (db, { type, id }) => db.one(selectSummary(type, id));

export const resolveReports = (db, { target, state, moderatorId, now }) =>
  db.run(sql`
    update reports set state = ${state}, resolved_by = ${moderatorId}, resolved_at = ${now}, reported_text = null
    where target_type = ${target.type} and target_id = ${target.id} and state = 'open'`);

export const deleteReports = (db, { type, id }) =>
  db.run(sql`delete from reports where target_type = ${type} and target_id = ${id}`);

/** Erases the user's own words from reports. The foreign keys clear the user's id. */
export async function eraseUserTexts(db, userId) {
  await db.run(sql`update reports set note = '' where reporter_id = ${userId}`);
  await db.run(sql`update reports set reported_text = null where author_id = ${userId}`);
}
