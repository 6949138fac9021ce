import { DAY_MS } from '@botam/domain';
import sql from 'sql-template-tag';
import { runInTransaction } from '../http/transaction.js';
import { getTargetHooks } from './targets.js';

// The privacy policy states this period.
const RETENTION_MS = 365 * DAY_MS;

/** Keeps the entry of each active ban, because the list of bans reads it. */
const deleteLogEntriesBefore = (db, cutoff) =>
  db.run(sql`
    delete from moderation_log
    where created_at < ${cutoff} and id not in (
      select max(entry.id) from moderation_log entry join users u on u.id = entry.user_id
      where entry.action = 'ban' and u.banned
      group by u.id)`);

/**
 * Returns the `{ type, id }` of each target that lost reports. A post keeps its reports while it is in the log or the
 * queue, because moderators cannot open a post that has none.
 */
const deleteReportsResolvedBefore = (db, cutoff) =>
  db.all(sql`
    with deleted as (
      delete from reports r
      where r.resolved_at < ${cutoff}
        and not exists (select from moderation_log where target_id = r.target_id)
        and not exists (select from reports where target_id = r.target_id and state = 'open' and target_type <> 'room')
      returning target_type as type, target_id as id
    )
    select distinct type, id from deleted`);

/** Deletes the log entries and resolved reports that are older than RETENTION_MS. */
export const deleteExpiredDecisions = (jobContext) =>
  runInTransaction(jobContext, async (context) => {
    const cutoff = new Date(context.now - RETENTION_MS);
    await deleteLogEntriesBefore(context.db, cutoff);
    for (const { type, id } of await deleteReportsResolvedBefore(context.db, cutoff)) {
      await getTargetHooks(context, type).onReportsExpired?.(context, id);
    }
  });
