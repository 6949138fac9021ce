import { openDatabase } from './database.js';
import { migrate } from './migrate.js';

/** The database, brought up to date, for an entry point. If it cannot be used, says so and ends the process. */
export async function openMigrated(databaseUrl, options) {
  const db = openDatabase(databaseUrl, options);
  try {
    await db.client.query('select 1');
  } catch (error) {
    console.error(`Cannot use PostgreSQL at the address in DATABASE_URL (${error.message || error.code}).`);
    process.exit(1);
  }
  await migrate(databaseUrl);
  return db;
}
