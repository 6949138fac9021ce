import sql from 'sql-template-tag';

/** Locks in id order, so that two merges of the same rooms in opposite directions cannot deadlock. */
export const lockRooms = (db, ids) =>
  db.all(sql`select id, status, created_by as "authorId" from rooms where id = any(${ids}) order by id for update`);

export async function isMergedInto(db, { duplicateId, targetId }) {
  const rowCount = await db.run(sql`select from merged_rooms where id = ${duplicateId} and merged_into = ${targetId}`);
  return rowCount > 0;
}

/** A user who reviewed both rooms keeps one review: the visible one, or else the newer. Returns the deleted ids. */
export const deleteSupersededReviews = (db, { duplicateId, targetId }) =>
  db.all(sql`
    with ranked as (
      select id, row_number() over (partition by user_id order by hidden, created_at desc, id) as rank
      from reviews
      where room_id in (${duplicateId}, ${targetId}) and user_id is not null
    )
    delete from reviews where id in (select id from ranked where rank > 1)
    returning id`);

/** A user who reported both rooms for one reason keeps one open report, with both notes. */
export const combineRepeatedProblems = (db, { duplicateId, targetId }) =>
  db.run(sql`
    with deleted as (
      delete from reports repeated using reports kept
      where repeated.target_id = ${duplicateId} and kept.target_id = ${targetId}
        and repeated.target_type = 'room' and kept.target_type = 'room'
        and repeated.state = 'open' and kept.state = 'open'
        and repeated.reporter_id = kept.reporter_id and repeated.reason = kept.reason
      returning kept.id as kept_id, repeated.note
    )
    update reports set note = trim(reports.note || ' ' || deleted.note)
    from deleted
    where reports.id = deleted.kept_id and reports.note <> deleted.note`);

/** The trigger on `reviews` updates both ratings. */
export async function moveRoomRecords(db, { duplicateId, targetId }) {
  await db.run(sql`update reviews set room_id = ${targetId} where room_id = ${duplicateId}`);
  await db.run(sql`update photos set room_id = ${targetId} where room_id = ${duplicateId}`);
  await db.run(sql`update room_status_reports set room_id = ${targetId} where room_id = ${duplicateId}`);
  await db.run(sql`update notices set target_id = ${targetId} where target_id = ${duplicateId}`);
  await db.run(sql`update merged_rooms set merged_into = ${targetId} where merged_into = ${duplicateId}`);
  await db.run(sql`
    update reports set target_id = ${targetId} where target_type = 'room' and target_id = ${duplicateId}`);
  await db.run(sql`
    update rooms target
    set last_report_value = duplicate.last_report_value, last_report_at = duplicate.last_report_at
    from rooms duplicate
    where target.id = ${targetId} and duplicate.id = ${duplicateId}
      and duplicate.last_report_at > coalesce(target.last_report_at, '-infinity')`);
}

export const recordMerge = (db, { duplicateId, targetId }) =>
  db.run(sql`
    insert into merged_rooms (id, merged_into, source_key, earth_point)
    select id, ${targetId}, source_key, earth_point from rooms where id = ${duplicateId}`);
