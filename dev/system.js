import { createPhotoFolder } from '@botam/server/src/adapters/photoFolder.js';
import { importContent } from '@botam/server/src/content/importContent.js';
import { readStarterContent } from '@botam/server/src/content/starterFiles.js';
import { createServer } from '@botam/server/src/createServer.js';
import { openDatabase } from '@botam/server/src/db/database.js';
import { createLog } from '@botam/server/src/log.js';
import { createInbox } from './standIns/inbox.js';

export const publishStarterContent = async ({ db, clock }) =>
  importContent(db, await readStarterContent(), { publish: true, now: clock.now() });

/** The real server on a real database, with an inbox in place of mail and SMS. `services` replace any of its own. */
export async function startSystem({
  databaseUrl,
  photoFolder,
  clock,
  inbox = createInbox(),
  port = 0,
  host = '127.0.0.1',
  ...services
}) {
  const db = openDatabase(databaseUrl);
  const server = createServer({
    db,
    mail: inbox.mail,
    sms: inbox.sms,
    photos: createPhotoFolder(photoFolder),
    clock,
    log: createLog('warn'),
    secret: 'a secret for development and tests only',
    ...services,
  });
  const url = await server.listen(port, host);

  async function stop() {
    await server.close();
    await db.close();
  }

  return { url, databaseUrl, db, clock, inbox, photoFolder, server, stop };
}
