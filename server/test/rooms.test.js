import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, describe, test } from 'node:test';
import sql from 'sql-template-tag';
import { addApprovedRoom, addPendingRoom, buildRoom, moveNorth } from '../../dev/rooms.js';
import { startTestSystem } from '../../dev/testSystem.js';
import { addReports } from './support/moderation.js';
import { fetchRoom } from './support/rooms.js';

let system;
let editor;

before(async () => {
  system = await startTestSystem();
  editor = await system.person({ role: 'editor' });
});
after(() => system.stop());

async function isListed({ id, lat, lng }) {
  const { items } = await system.guest.must.get(`/rooms?lat=${lat}&lng=${lng}`);
  return items.some((room) => room.id === id);
}

async function createPendingRoom() {
  const author = await system.person();
  return { author, room: await addPendingRoom(author) };
}

const listNoticeKinds = async ({ id }) =>
  (await system.db.all(sql`select kind from notices where user_id = ${id}`)).map(({ kind }) => kind);

describe('adding a room', () => {
  test('rejects a guest with 401', async () => {
    assert.equal((await system.guest.post('/rooms', buildRoom())).status, 401);
  });

  test('names each invalid field', async () => {
    const { body } = await editor.post('/rooms', buildRoom({ name: ' ', lat: 0, amenities: ['pool'] }));
    assert.deepEqual(body.error.fields, { name: 'required', lat: 'outside_kazakhstan', 'amenities.0': 'invalid' });
  });

  test('a pending room is visible only to its author and editors', async () => {
    const { author, room } = await createPendingRoom();
    const clients = [author, editor, await system.person(), await system.person({ role: 'moderator' }), system.guest];
    const replies = await Promise.all(clients.map((client) => client.get(`/rooms/${room.id}`)));
    assert.deepEqual(
      replies.map(({ status }) => status),
      [200, 200, 404, 404, 404],
    );
    assert.equal(await isListed(room), false);
  });

  test('a replayed request adds one room', async () => {
    const author = await system.person();
    const request = ['/rooms', buildRoom({ lat: 45 }), { 'Idempotency-Key': randomUUID() }];
    await Promise.all([author.must.post(...request), author.must.post(...request)]);
    assert.equal((await author.must.get('/me/rooms')).items.length, 1);
  });

  test("rejects the id of another user's room with 400", async () => {
    const { room } = await createPendingRoom();
    assert.equal((await editor.post('/rooms', buildRoom({ id: room.id, lat: 45 }))).status, 400);
  });
});

describe('the 25 m rule', () => {
  let existing;
  before(async () => {
    existing = await addApprovedRoom({ editor }, { name: 'MEGA', lat: 44, lng: 70 });
  });

  test('rejects a room 24 m from an approved room, and names that room', async () => {
    const { body } = await editor.post('/rooms', buildRoom({ name: 'Мега', ...moveNorth(existing, 24) }));
    assert.deepEqual(body.error, { code: 'room_duplicate', room: { id: existing.id, name: 'MEGA' } });
  });

  test('accepts a room 24 m away once the author confirms it', async () => {
    const room = buildRoom({ ...moveNorth(existing, 24), confirmedNotDuplicate: true });
    assert.equal((await editor.post('/rooms', room)).status, 200);
  });

  test('accepts a room 26 m away', async () => {
    assert.equal((await editor.post('/rooms', buildRoom(moveNorth(existing, 26)))).status, 200);
  });
});

describe('approval', () => {
  test('rejects a user who is not an editor with 403', async () => {
    const { author, room } = await createPendingRoom();
    assert.equal((await author.post(`/console/rooms/${room.id}/approve`)).status, 403);
  });

  test('an approved room is listed', async () => {
    assert.equal(await isListed(await addApprovedRoom({ editor })), true);
  });

  test('simultaneous approvals notify the author once', async () => {
    const { author, room } = await createPendingRoom();
    await Promise.all([1, 2, 3].map(() => editor.must.post(`/console/rooms/${room.id}/approve`)));
    assert.deepEqual(await listNoticeKinds(author), ['room_approved']);
  });

  test('a rejection reaches the author with its reason', async () => {
    const { author, room } = await createPendingRoom();
    await editor.must.post(`/console/rooms/${room.id}/reject`, { reason: 'Это туалет' });

    const [{ status, rejectionReason }] = (await author.must.get('/me/rooms')).items;
    assert.deepEqual([status, rejectionReason], ['rejected', 'Это туалет']);
    assert.deepEqual(await listNoticeKinds(author), ['room_rejected']);
  });

  test('an approved room cannot be rejected', async () => {
    const room = await addApprovedRoom({ editor });
    const { body } = await editor.post(`/console/rooms/${room.id}/reject`, { reason: 'Поздно' });
    assert.equal(body.error.code, 'room_not_pending');
  });

  test("no reply to another user contains the author's id", async () => {
    const author = await system.person();
    const { id, lat, lng } = await addApprovedRoom({ editor, author });
    const replies = [await fetchRoom(system.guest, id), await system.guest.must.get(`/rooms?lat=${lat}&lng=${lng}`)];
    assert.equal(JSON.stringify(replies).includes(author.id), false);
  });
});

describe('a closed room', () => {
  let room;
  before(async () => {
    room = await addApprovedRoom({ editor });
    await system.db.run(sql`update rooms set status = 'closed' where id = ${room.id}`);
  });

  test('is not listed', async () => assert.equal(await isListed(room), false));

  test('can still be opened by id', async () => {
    assert.equal((await fetchRoom(system.guest, room.id)).status, 'closed');
  });

  test('rejects writes with room_closed', async () => {
    const { body } = await editor.post(`/rooms/${room.id}/status`, { value: 'free' });
    assert.equal(body.error.code, 'room_closed');
  });
});

test('three problem reports do not hide a room', async () => {
  const room = await addApprovedRoom({ editor });
  await addReports(system, { type: 'room', id: room.id }, 3);
  assert.equal(await isListed(room), true);
});

describe('deletion', () => {
  test('the author can delete a pending room', async () => {
    const { author, room } = await createPendingRoom();
    await author.must.delete(`/rooms/${room.id}`);
    assert.equal((await editor.get(`/rooms/${room.id}`)).status, 404);
  });

  test('the author cannot delete an approved room', async () => {
    const room = await addApprovedRoom({ editor });
    assert.equal((await editor.delete(`/rooms/${room.id}`)).status, 409);
  });

  test('deleting an account removes its pending rooms and keeps its approved rooms', async () => {
    const { author, room: pending } = await createPendingRoom();
    const approved = await addApprovedRoom({ editor, author });
    await author.must.delete('/me?erasePosts=true');

    assert.equal((await editor.get(`/rooms/${pending.id}`)).status, 404);
    assert.equal(await isListed(approved), true);
  });
});
