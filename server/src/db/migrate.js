import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';

/** Applies the migrations that the database lacks. Instances that start together take turns. */
export const migrate = (databaseUrl) =>
  runner({
    databaseUrl,
    dir: fileURLToPath(new URL('../../migrations', import.meta.url)),
    direction: 'up',
    migrationsTable: 'migrations',
    advisoryLockMode: 'wait',
    singleTransaction: true,
    log: () => {},
  });
