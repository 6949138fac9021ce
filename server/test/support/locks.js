import { setTimeout } from 'node:timers/promises';
import sql from 'sql-template-tag';

const POLL_INTERVAL_MS = 5;

const BLOCKED_QUERY = sql`select 1 from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;

/**
 * In one transaction, runs `firstLock`, waits until `sendRequest()` is blocked by it, and runs `secondLock`.
 * Resolves to the response.
 */
export async function sendBetweenLocks({ db }, { firstLock, sendRequest, secondLock }) {
  let response;
  await db.transaction(async (transaction) => {
    await transaction.run(firstLock);
    response = sendRequest();
    while (!(await db.one(BLOCKED_QUERY))) await setTimeout(POLL_INTERVAL_MS);
    await transaction.run(secondLock);
  });
  return response;
}
