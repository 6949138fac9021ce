import { parseArgs } from 'node:util';
import { importContent } from '../src/content/importContent.js';
import { ContentFileError, readStarterContent } from '../src/content/starterFiles.js';
import { openMigrated } from '../src/db/openMigrated.js';
import { databaseSettings, readSettings } from '../src/settings.js';

const { publish } = parseArgs({ options: { publish: { type: 'boolean' } } }).values;
const { DATABASE_URL } = readSettings(databaseSettings);

const items = await readStarterContent().catch((error) => {
  if (!(error instanceof ContentFileError)) throw error;
  console.error(`Nothing was imported. content/${error.message}`);
  process.exit(1);
});

const db = await openMigrated(DATABASE_URL);
const counts = await importContent(db, items, { publish, now: new Date() });
await db.close();

console.log(
  `${counts.added} added, ${counts.updated} updated, ${counts.unchanged} unchanged, ${counts.kept} left as editors have them.`,
);
if (publish) console.log(`${counts.published} published. ${counts.heldBack} stay drafts, such as unsigned recipes.`);
