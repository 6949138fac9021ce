import { emailField, ROLES } from '@botam/domain';
import { grantRole } from '../src/auth/queries.js';
import { openMigrated } from '../src/db/openMigrated.js';
import { exitWithError } from '../src/exitWithError.js';
import { databaseSettings, readSettings } from '../src/settings.js';

const email = emailField.safeParse(process.argv[2]).data;
const role = process.argv[3]?.toLowerCase();
if (!email || !ROLES.includes(role)) exitWithError(`Usage: npm run staff -- <email> <${ROLES.join('|')}>`);

const db = await openMigrated(readSettings(databaseSettings).DATABASE_URL);
await grantRole(db, { email, role, now: new Date() });
await db.close();

console.log(`${email} now has the role "${role}", and signs in with an emailed code.`);
