import { HOUR_MS, STATUS_COOLDOWN_MS } from '@botam/domain';
import sql from 'sql-template-tag';

// A report links a user to a place and a time, so it is kept only while the 5- and 30-minute rules can need it.
const RETENTION_MS = HOUR_MS;

export async function findOwnReportTime(db, roomId, userId) {
  const { at } = await db.one(sql`
    select max(reported_at) as at from room_status_reports where user_id = ${userId} and room_id = ${roomId}`);
  return at;
}

/** Returns the user's latest report less than 5 minutes before or after `at`, which can be back-dated. */
export const findConflictingReport = (db, { roomId, userId, at }) =>
  db.one(sql`
    select reported_at as at from room_status_reports
    where user_id = ${userId} and room_id = ${roomId}
      and reported_at > ${new Date(at.getTime() - STATUS_COOLDOWN_MS)}
      and reported_at < ${new Date(at.getTime() + STATUS_COOLDOWN_MS)}
    order by reported_at desc
    limit 1`);

/** Returns whether the report became the room's latest. */
export async function insertStatusReport(db, { roomId, userId, value, at }) {
  const rowCount = await db.run(sql`
    with inserted as (
      insert into room_status_reports (room_id, user_id, value, reported_at)
      values (${roomId}, ${userId}, ${value}, ${at})
    )
    update rooms set last_report_value = ${value}, last_report_at = ${at}
    where id = ${roomId} and (last_report_at is null or last_report_at <= ${at})`);
  return rowCount > 0;
}

export const deleteOldStatusReports = (db, now) =>
  db.run(sql`delete from room_status_reports where reported_at < ${new Date(now - RETENTION_MS)}`);
