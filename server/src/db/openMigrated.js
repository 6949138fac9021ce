import { exitWithError } from '../exitWithError.js';
import { openDatabase } from './database.js';
import { migrate } from './migrate.js';

// node-pg-migrate puts a stack trace into some messages, and a refused connection can have only a code.
const getReason = (error) => error.message.split('\n')[0] || error.code;

/** Opens the database for an entry point and applies pending migrations. Exits with 1 if either step fails. */
export async function openMigrated(databaseUrl, options) {
  const db = openDatabase(databaseUrl, options);
  try {
    await db.client.query('select 1');
  } catch (error) {
    exitWithError(`Cannot use PostgreSQL at the address in DATABASE_URL (${getReason(error)}).`);
  }
  try {
    await migrate(databaseUrl);
  } catch (error) {
    exitWithError(`Cannot migrate the database in DATABASE_URL (${getReason(error)}). See docs/deploying.md.`);
  }
  return db;
}
