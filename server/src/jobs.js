import PgBoss from 'pg-boss';

export const CLEAN_UP_QUEUE = 'clean-up';

/** Runs `cleanUp` every hour, on whichever instance takes the job first. Gives the pg-boss instance, to stop. */
export async function startJobs({ databaseUrl, cleanUp, log }) {
  const boss = new PgBoss({ connectionString: databaseUrl, max: 2 });
  boss.on('error', (error) => log.error({ error }, 'the job queue failed'));

  await boss.start();
  await boss.createQueue(CLEAN_UP_QUEUE);
  await boss.schedule(CLEAN_UP_QUEUE, '17 * * * *');
  await boss.work(CLEAN_UP_QUEUE, () => cleanUp().catch((error) => log.error({ error }, 'the clean-up failed')));
  return boss;
}
