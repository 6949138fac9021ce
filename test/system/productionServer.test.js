import assert from 'node:assert/strict';
import { once } from 'node:events';
import net from 'node:net';
import { after, before, describe, test } from 'node:test';
import { patchProfile } from '@botam/domain';
import { startSmtpListener } from '@botam/server/test/support/smtpListener.js';
import sql from 'sql-template-tag';
import { createApiClient } from '../../dev/apiClient.js';
import { startProductionServer } from '../../dev/productionServer.js';
import { startTestSystem } from '../../dev/testSystem.js';
import { waitUntil } from '../../mobile/test/support/waitUntil.js';
import { startDatabaseProxy } from './support/databaseProxy.js';

// The production entry uses the system clock, so the sessions that it must accept do too.
const system = await startTestSystem({ clock: { now: () => new Date() } });
const [smtp, proxy] = await Promise.all([startSmtpListener(), startDatabaseProxy(system.databaseUrl)]);
const settings = { SMTP_URL: smtp.url, PHOTO_DIR: system.photoFolder };
const server = await startProductionServer({ ...settings, DATABASE_URL: proxy.url });
after(() => Promise.all([server.stop(), smtp.stop(), proxy.stop()]).then(system.stop));

const user = await system.person();
const client = createApiClient(server.url, user.token);
const postChange = () => client.post('/me/changes', { changes: [patchProfile({ theme: 'dark' })] });

describe('while the database is down', () => {
  before(proxy.stop);
  after(proxy.start);

  test('a read responds with 503, not 401', async () => {
    assert.equal((await client.get('/me')).status, 503);
  });

  test('a write responds with 503', async () => {
    assert.equal((await postChange()).status, 503);
  });

  test('the health check responds with 503', async () => {
    assert.equal((await client.get('/health')).status, 503);
  });
});

describe('after the database is back', () => {
  test('writes succeed without a restart', async () => {
    assert.equal((await postChange()).status, 200);
  });

  test('socket events from another instance arrive again', async () => {
    const socket = await system.connect(user, server.url);

    await waitUntil(async () => {
      await user.change(patchProfile({ theme: 'light' }));
      assert.equal(socket.heard[0]?.[0], 'me:changed');
    });
  });
});

test('SIGTERM does not wait for a connection that has sent nothing', async () => {
  const otherServer = await startProductionServer({ ...settings, DATABASE_URL: system.databaseUrl });
  const { hostname, port } = new URL(otherServer.url);
  await once(net.connect(port, hostname), 'connect');
  // Connections are accepted in order, so after this response the server holds the silent one too.
  await createApiClient(otherServer.url).must.get('/health');

  assert.equal(await otherServer.stop('SIGTERM'), 0);
});

test('SIGTERM lets a request in flight finish, then exits with 0', async () => {
  const [response, exitCode] = await system.db.transaction(async (transaction) => {
    await transaction.run(sql`select from users where id = ${user.id} for update`);
    const blockedResponse = postChange();
    await waitUntil(async () => {
      const blocked = sql`select 1 from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
      assert.ok(await system.db.one(blocked));
    });

    const stopped = server.stop('SIGTERM');
    await waitUntil(() => assert.rejects(client.get('/health')));
    return [blockedResponse, stopped];
  });

  assert.deepEqual([(await response).status, await exitCode], [200, 0]);
});
