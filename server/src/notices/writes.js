import sql from 'sql-template-tag';
import { userChannel } from '../realtime/createRealtime.js';

/** After the commit, tells every connected device of `userId` to refetch its notices. The event has no data. */
export function emitNoticesChanged({ realtime, afterCommit }, userId) {
  afterCommit(() => realtime.emit(userChannel(userId), 'notices:changed', {}));
}

/**
 * Stores a notice within the current write. Does nothing when `userId` is null (a deleted account) or the acting user.
 * `targetId` is the question or room, and `sourceId` the post that caused the notice.
 */
export async function createNotice(context, { userId, kind, targetId, sourceId = null, sourceType = null }) {
  const { db, user, now } = context;
  if (!userId || userId === user.id) return;

  // The row lock makes a concurrent account deletion skip the insert instead of violating the foreign key.
  await db.run(sql`
    insert into notices (user_id, kind, target_id, source_id, source_type, is_muted, created_at)
    select id, ${kind}, ${targetId}, ${sourceId}, ${sourceType}, not notify_club, ${now}
    from users where id = ${userId} for key share`);
  emitNoticesChanged(context, userId);
}

async function deleteNotices(context, condition) {
  const rows = await context.db.all(sql`
    with deleted as (delete from notices where ${condition} returning user_id)
    select distinct user_id as "userId" from deleted`);
  for (const { userId } of rows) emitNoticesChanged(context, userId);
}

/** Deletes the notices that the post `sourceId` caused, including the one about its hiding. */
export const deleteSourceNotices = (context, sourceId) => deleteNotices(context, sql`source_id = ${sourceId}`);

/** Deletes the notices that open the question or room `targetId`. A 'post_hidden' notice belongs to its post. */
export const deleteTargetNotices = (context, targetId) =>
  deleteNotices(context, sql`target_id = ${targetId} and kind <> 'post_hidden'`);
