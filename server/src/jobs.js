import pg from 'pg';
import PgBoss from 'pg-boss';

export const CLEAN_UP_QUEUE = 'clean-up';

/** pg-boss deadlocks when two instances create one queue at the same time, so an advisory lock serializes them. */
async function createQueue(boss, databaseUrl) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    await client.query(`select pg_advisory_lock(hashtextextended('job-queue', 0))`);
    await boss.createQueue(CLEAN_UP_QUEUE);
  } finally {
    await client.end();
  }
}

/** Runs `cleanUp` every hour, on whichever instance takes the job first. Returns the pg-boss instance. */
export async function startJobs({ databaseUrl, cleanUp, log }) {
  const boss = new PgBoss({ connectionString: databaseUrl, max: 2 });
  boss.on('error', (error) => log.error({ error }, 'the job queue failed'));

  await boss.start();
  await createQueue(boss, databaseUrl);
  await boss.schedule(CLEAN_UP_QUEUE, '17 * * * *');
  await boss.work(CLEAN_UP_QUEUE, () => cleanUp().catch((error) => log.error({ error }, 'the clean-up failed')));
  return boss;
}
