import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { after, before, beforeEach, test } from 'node:test';
import { HOUR_MS, MINUTE_MS } from '@botam/domain';
import sql from 'sql-template-tag';
import { addPendingRoom } from '../../dev/rooms.js';
import { startTestSystem } from '../../dev/testSystem.js';
import { createRoom, createUsers, fetchRoom } from './support/rooms.js';

let system;
let room;
let user;

before(async () => {
  system = await startTestSystem();
});
beforeEach(async () => {
  [room, user] = await Promise.all([createRoom(system), system.person()]);
});
after(() => system.stop());

const postStatus = (client, body, headers) => client.post(`/rooms/${room.id}/status`, body, headers);
const fetchLastReport = async () => (await fetchRoom(system.guest, room.id)).lastReport;

test('a guest on the room channel receives room:status', async () => {
  const socket = await system.connect();
  await socket.emitWithAck('join', `room:${room.id}`);
  const [[event]] = await Promise.all([once(socket, 'room:status'), postStatus(user, { value: 'occupied' })]);

  const { at } = await fetchLastReport();
  assert.deepEqual(event, { roomId: room.id, value: 'occupied', at: new Date(at).toISOString() });
});

test('rejects a second report within 5 minutes with 429 and the time left', async () => {
  await postStatus(user, { value: 'occupied' });
  system.clock.advance(2 * MINUTE_MS);
  const { status, body } = await postStatus(user, { value: 'free' });

  assert.equal(status, 429);
  assert.equal(Math.ceil(body.error.retryAfter / 60), 3);
});

test('accepts a second report after 5 minutes', async () => {
  await postStatus(user, { value: 'occupied' });
  system.clock.advance(5 * MINUTE_MS);
  await postStatus(user, { value: 'free' });
  assert.equal((await fetchLastReport()).value, 'free');
});

test('accepts exactly one of 8 simultaneous reports by one user', async () => {
  const replies = await Promise.all(Array.from({ length: 8 }, () => postStatus(user, { value: 'free' })));
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, ...Array(7).fill(429)]);
});

test('a replayed report succeeds instead of getting 429', async () => {
  const headers = { 'Idempotency-Key': randomUUID() };
  await postStatus(user, { value: 'free' }, headers);
  assert.equal((await postStatus(user, { value: 'free' }, headers)).status, 200);
});

test('of simultaneous reports by different users, the one made last wins', async () => {
  const others = await createUsers(system, 6);
  await Promise.all([
    postStatus(user, { value: 'free' }),
    ...others.map((other, index) => postStatus(other, { value: 'occupied', ageMs: (index + 1) * MINUTE_MS })),
  ]);
  assert.equal((await fetchLastReport()).value, 'free');
});

test('back-dates a queued report by ageMs', async () => {
  await postStatus(user, { value: 'occupied', ageMs: 20 * MINUTE_MS });
  const { at } = await fetchLastReport();
  assert.equal(Math.floor((system.clock.now() - new Date(at)) / MINUTE_MS), 20);
});

test('accepts and ignores a report that was queued for over 30 minutes', async () => {
  assert.equal((await postStatus(user, { value: 'occupied', ageMs: 10 * HOUR_MS })).status, 200);
  assert.equal(await fetchLastReport(), null);
});

test('accepts two queued reports made 10 minutes apart and sent together', async () => {
  await postStatus(user, { value: 'occupied', ageMs: 12 * MINUTE_MS });
  assert.equal((await postStatus(user, { value: 'free', ageMs: 2 * MINUTE_MS })).status, 200);
});

test('rejects a negative ageMs with 400', async () => {
  assert.equal((await postStatus(user, { value: 'free', ageMs: -1 })).status, 400);
});

test('rejects a banned user with 403', async () => {
  await system.db.run(sql`update users set banned = true where id = ${user.id}`);
  assert.equal((await postStatus(user, { value: 'free' })).status, 403);
});

test('rejects a report on a pending room, so its channel stays silent', async () => {
  room = await addPendingRoom(user);
  assert.equal((await postStatus(user, { value: 'free' })).body.error.code, 'room_not_approved');
});

test('the clean-up deletes reports older than an hour', async () => {
  await postStatus(user, { value: 'free' });
  system.clock.advance(HOUR_MS + MINUTE_MS);
  await system.server.cleanUp();
  assert.deepEqual(await system.db.all(sql`select id from room_status_reports`), []);
});
