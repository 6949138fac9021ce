import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { migrate } from '@botam/server/src/db/migrate.js';
import { io } from 'socket.io-client';
import { createApiClient } from './apiClient.js';
import { createDatabase, databaseUrl, dropDatabase } from './databases.js';
import { createPerson } from './people.js';
import { createTestClock } from './standIns/testClock.js';
import { startSystem } from './system.js';

/**
 * A system on a throw-away database, empty or copied from `template`, and on the test clock. It adds:
 *
 * - `guest`, an API client with no token, and `person(details)`, which makes an account and gives a client for it;
 * - `connect(client)`, which gives a connected socket whose `heard` lists `[event, payload]` pairs.
 */
export async function startTestSystem({ template, ...options } = {}) {
  const database = `botam_test_${randomUUID().replaceAll('-', '')}`;
  await createDatabase(database, template);
  if (!template) await migrate(databaseUrl(database));

  const system = await startSystem({
    databaseUrl: databaseUrl(database),
    photoFolder: path.join(tmpdir(), database),
    clock: createTestClock(),
    ...options,
  });
  const sockets = [];

  function connect({ token } = {}, url = system.url) {
    const socket = io(url, { transports: ['websocket'], forceNew: true, reconnection: false, auth: { token } });
    sockets.push(Object.assign(socket, { heard: [] }));
    socket.onAny((...event) => socket.heard.push(event));
    return new Promise((resolve, reject) =>
      socket.once('connect', () => resolve(socket)).once('connect_error', reject),
    );
  }

  async function discard() {
    await Promise.all([dropDatabase(database), rm(system.photoFolder, { recursive: true, force: true })]);
  }

  return {
    ...system,
    database,
    guest: createApiClient(system.url),
    person: (details) => createPerson(system, details),
    connect,
    /** Stops the server and keeps its data, to be a template, until `discard`. */
    freeze: system.stop,
    discard,
    async stop() {
      for (const socket of sockets) socket.disconnect();
      await system.stop();
      await discard();
    },
  };
}
