import { importContent } from '../src/content/importContent.js';
import { ContentFileError, readStarterContent } from '../src/content/starterFiles.js';
import { openMigrated } from '../src/db/openMigrated.js';
import { exitWithError } from '../src/exitWithError.js';
import { databaseSettings, readSettings } from '../src/settings.js';

const args = process.argv.slice(2);
if (args.some((arg) => arg !== '--publish')) exitWithError('Usage: npm run content:import [-- --publish]');

const publish = args.includes('--publish');
const { DATABASE_URL } = readSettings(databaseSettings);

const items = await readStarterContent().catch((error) => {
  if (!(error instanceof ContentFileError)) throw error;
  exitWithError(`Nothing was imported. content/${error.message}`);
});

const db = await openMigrated(DATABASE_URL);
const counts = await importContent(db, items, { publish, now: new Date() });
await db.close();

console.log(
  `${counts.added} added, ${counts.updated} updated, ${counts.unchanged} unchanged, ${counts.kept} left as editors have them.`,
);
if (publish) console.log(`${counts.published} published. ${counts.heldBack} stay drafts, such as unsigned recipes.`);
