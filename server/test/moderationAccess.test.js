import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { MODERATION_CHANNEL, patchProfile } from '@botam/domain';
import { createMember } from '../../dev/club.js';
import { banUser } from '../../dev/moderation.js';
import { startTestSystem } from '../../dev/testSystem.js';
import { FEATURES } from '../src/features.js';
import { getIds, waitForEvent } from './support/club.js';
import { addReports, createQuestionTarget } from './support/moderation.js';

const system = await startTestSystem();
after(() => system.stop());
const moderator = await system.person({ role: 'moderator' });
const mother = await system.person();
const editor = await system.person({ role: 'editor' });

const MODERATION_ROUTES = FEATURES.flatMap(({ routes }) => routes).filter(({ path }) => path.startsWith('/moderation'));
const fillPath = (path) => path.replace(':type', 'question').replace(':id', randomUUID());
const joinChannel = (socket) => socket.emitWithAck('join', MODERATION_CHANNEL);

async function createBannedUser() {
  const user = await createMember(system);
  await banUser(moderator, user, 'who_code');
  return user;
}

for (const { method, path } of MODERATION_ROUTES) {
  test(`rejects ${method} ${path} for a guest, a mother and an editor`, async () => {
    const replies = await Promise.all([system.guest, mother, editor].map((client) => client[method](fillPath(path))));
    assert.deepEqual(
      replies.map(({ status }) => status),
      [401, 403, 403],
    );
  });
}

test('lets only a moderator join the moderation channel', async () => {
  const sockets = await Promise.all([system.guest, mother, editor, moderator].map((client) => system.connect(client)));
  assert.deepEqual(await Promise.all(sockets.map(joinChannel)), [false, false, false, true]);
});

test('rejects a join from a socket whose user has lost the role since the handshake', async () => {
  const formerModerator = await system.person({ role: 'moderator' });
  const socket = await system.connect(formerModerator);
  await system.person({ email: formerModerator.email, role: 'mother' });
  assert.equal(await joinChannel(socket), false);
});

test('emits an event without data to moderators on a report', async () => {
  const socket = await system.connect(moderator);
  await joinChannel(socket);
  await addReports(system, await createQuestionTarget(system), 1);
  assert.deepEqual(await waitForEvent(socket, 'moderation:changed'), {});
});

const PUBLIC_WRITES = [
  ['post', '/questions'],
  ['post', '/questions/:id/answers'],
  ['put', '/answers/:id/thanks'],
  ['post', '/rooms'],
  ['post', '/rooms/:id/reviews'],
  ['post', '/rooms/:id/photos'],
  ['post', '/rooms/:id/status'],
  ['post', '/reports'],
];

for (const [method, path] of PUBLIC_WRITES) {
  test(`rejects ${method} ${path} from a banned user`, async () => {
    const user = await createBannedUser();
    assert.equal((await user[method](fillPath(path))).body.error.code, 'banned');
  });
}

test('accepts private writes from a banned user', async () => {
  const user = await createBannedUser();
  await user.change(patchProfile({ theme: 'dark' }));
  assert.equal((await user.must.get('/me')).profile.theme, 'dark');
});

test("puts the ban's reason in the profile", async () => {
  const user = await createBannedUser();
  assert.equal((await user.must.get('/me')).profile.banReason, 'who_code');
});

test('emits a new revision to every device of a banned user', async () => {
  const firstDevice = await system.person();
  const secondDevice = await system.person({ email: firstDevice.email });
  const sockets = await Promise.all([system.connect(firstDevice), system.connect(secondDevice)]);

  await banUser(moderator, firstDevice);

  for (const socket of sockets) assert.deepEqual(await waitForEvent(socket, 'me:changed'), { revision: 1 });
});

test('clears the ban and its reason when it is lifted', async () => {
  const user = await createBannedUser();
  await moderator.must.delete(`/moderation/bans/${user.id}`);

  const { banned, banReason } = (await user.must.get('/me')).profile;
  assert.deepEqual({ banned, banReason }, { banned: false, banReason: null });
});

test('logs a repeated ban and a repeated lifting once each', async () => {
  const user = await createMember(system, { displayName: 'Жанар' });
  await Promise.all([banUser(moderator, user), banUser(moderator, user)]);
  await moderator.must.delete(`/moderation/bans/${user.id}`);
  await moderator.must.delete(`/moderation/bans/${user.id}`);

  const { items } = await moderator.must.get('/moderation/log');
  const actions = items.filter((entry) => entry.user.displayName === 'Жанар').map(({ action }) => action);
  assert.deepEqual(actions, ['unban', 'ban']);
});

test('rejects a ban without a reason', async () => {
  assert.deepEqual((await moderator.put(`/moderation/bans/${mother.id}`, {})).body.error.fields, {
    reason: 'required',
  });
});

test('rejects a ban of a staff member', async () => {
  const { body } = await moderator.put(`/moderation/bans/${editor.id}`, { reason: 'spam' });
  assert.equal(body.error.code, 'staff_ban');
});

test('pages bans newest first without gaps or repeats', async () => {
  const users = await Promise.all(Array.from({ length: 22 }, () => system.person()));
  for (const user of users) await banUser(moderator, user);

  const firstPage = await moderator.must.get('/moderation/bans');
  const secondPage = await moderator.must.get(`/moderation/bans?cursor=${firstPage.nextCursor}`);

  const expected = users.map(({ id }) => id).reverse();
  assert.deepEqual([...getIds(firstPage), ...getIds(secondPage)].slice(0, users.length), expected);
});
