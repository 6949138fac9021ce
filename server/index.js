import { access, constants, mkdir } from 'node:fs/promises';
import { createPhotoFolder } from './src/adapters/photoFolder.js';
import { createSmppSms } from './src/adapters/smppSms.js';
import { createSmtpMail } from './src/adapters/smtpMail.js';
import { createServer } from './src/createServer.js';
import { openMigrated } from './src/db/openMigrated.js';
import { exitWithError } from './src/exitWithError.js';
import { startJobs } from './src/jobs.js';
import { createLog } from './src/log.js';
import { readSettings, serverSettings } from './src/settings.js';

const DRAIN_MS = 25_000;

const settings = readSettings(serverSettings);
try {
  await mkdir(settings.PHOTO_DIR, { recursive: true });
  await access(settings.PHOTO_DIR, constants.W_OK);
} catch (error) {
  exitWithError(`Cannot write to the directory in PHOTO_DIR (${error.message}).`);
}

const log = createLog(settings.LOG_LEVEL);
const db = await openMigrated(settings.DATABASE_URL, { poolSize: settings.DATABASE_POOL_SIZE });

const server = createServer({
  db,
  mail: createSmtpMail({ url: settings.SMTP_URL, from: settings.MAIL_FROM }),
  sms: settings.SMPP_URL ? createSmppSms({ url: settings.SMPP_URL, from: settings.SMS_FROM }) : null,
  photos: createPhotoFolder(settings.PHOTO_DIR),
  clock: { now: () => new Date() },
  log,
  secret: settings.APP_SECRET,
  trustedProxies: settings.TRUSTED_PROXIES,
});
const jobs = await startJobs({ databaseUrl: settings.DATABASE_URL, cleanUp: server.cleanUp, log });

async function stop() {
  log.info('draining requests');
  setTimeout(() => process.exit(1), DRAIN_MS);
  await Promise.all([server.close(), jobs.stop()]);
  await db.close();
  process.exit(0);
}

// npm passes a signal on, so the same one can arrive twice.
let stopping;
for (const signal of ['SIGTERM', 'SIGINT']) process.on(signal, () => (stopping ??= stop()));

try {
  log.info(`listening on ${await server.listen(settings.PORT, settings.HOST)}`);
} catch (error) {
  exitWithError(`Cannot listen on HOST and PORT (${error.message}).`);
}
