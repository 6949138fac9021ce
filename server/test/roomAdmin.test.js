import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { after, describe, test } from 'node:test';
import { foldForSearch } from '@botam/domain';
import sql from 'sql-template-tag';
import { drawRoomPicture } from '../../dev/demo/roomPicture.js';
import { addPendingRoom, buildPhotoUpload, moveNorth } from '../../dev/rooms.js';
import { startTestSystem } from '../../dev/testSystem.js';
import { roomAdmin } from '../src/roomAdmin/index.js';
import { createRoomFixture, listIds, reportRoomProblem } from './support/roomAdmin.js';
import { fetchRoom } from './support/rooms.js';

const system = await startTestSystem();
const { guest, db } = system;
after(system.stop);

const correctRoom = (editor, room, changes) =>
  editor.put(`/console/rooms/${room.id}`, { ...room, position: room, version: 1, ...changes });

describe('access', () => {
  for (const [role, expectedStatus] of [
    ['guest', 401],
    ['mother', 403],
    ['moderator', 403],
  ]) {
    test(`responds to a ${role} with ${expectedStatus} on every route`, async () => {
      const client = role === 'guest' ? guest : await system.person({ role });
      for (const { method, path } of roomAdmin.routes) {
        const { status } = await client[method](path.replace(':id', randomUUID()));
        assert.equal(status, expectedStatus, `${method} ${path}`);
      }
    });
  }

  test("reveals neither a room's author nor a problem's reporter", async () => {
    const { editor, position } = await createRoomFixture(system);
    const mother = await system.person({ displayName: 'Гүлнара' });
    const room = await addPendingRoom(mother, position);
    await addPendingRoom(mother, position);
    await reportRoomProblem(mother, room, 'other');

    const paths = ['rooms', `rooms/${room.id}`, 'room-problems'];
    for (const body of await Promise.all(paths.map((path) => editor.must.get(`/console/${path}`)))) {
      assert.match(JSON.stringify(body), new RegExp(room.id));
      assert.doesNotMatch(JSON.stringify(body), new RegExp(`${mother.id}|${mother.email}|Гүлнара`));
    }
  });
});

describe('list and search', () => {
  test('pages pending rooms of a district, oldest first', async () => {
    const { editor, addRoom } = await createRoomFixture(system);
    await addRoom(0, { districtId: 'semey' });
    await addPendingRoom(editor, { districtId: 'semey' });
    const newerRoom = await addPendingRoom(editor, { districtId: 'semey' });
    const { items, total } = await editor.must.get('/console/rooms?status=pending&districtId=semey&page=2&perPage=1');

    assert.deepEqual([items.map(({ id }) => id), total], [[newerRoom.id], 2]);
  });

  test('finds a room by words of its name and address, typed without Kazakh letters', async () => {
    const { editor, addRoom } = await createRoomFixture(system);
    const room = await addRoom(0, { name: 'ӘЖЕ ҮЙІ', address: 'Қонаев көшесі, 5' });

    assert.deepEqual(await listIds(editor, 'rooms?search=конаев  аже'), [room.id]);
  });

  test('treats LIKE wildcards as plain text', async () => {
    const { editor, addRoom } = await createRoomFixture(system);
    const room = await addRoom(0, { name: '100% baby' });

    assert.deepEqual(await listIds(editor, 'rooms?search=%25'), [room.id]);
  });

  test('folds every letter in SQL as foldForSearch does', async () => {
    const letters = 'аәбвгғдеёжзийкқлмнңоөпрстуұүфхһцчшщъыіьэюяəabcdefghijklmnopqrstuvwxyz';
    const room = await (await createRoomFixture(system)).addRoom(0, { name: letters, address: letters.toUpperCase() });
    const { text } = await db.one(sql`select search_text as text from rooms where id = ${room.id}`);

    assert.equal(text, foldForSearch(`${room.name} ${room.address}`));
  });

  test('lists neighbours within 1 km, nearest first, pending ones included', async () => {
    const { editor, position, addRoom, getRoom } = await createRoomFixture(system);
    const room = await addRoom(0);
    await addRoom(900);
    await addRoom(1100);
    await addPendingRoom(editor, moveNorth(position, 12));
    const { neighbours } = await getRoom(room);

    assert.deepEqual(
      neighbours.map(({ distanceMetres }) => Math.round(distanceMetres)),
      [12, 900],
    );
  });
});

describe('correcting', () => {
  test('shows the corrected fields to guests', async () => {
    const { editor, addRoom } = await createRoomFixture(system);
    const room = await addRoom(0);
    await correctRoom(editor, room, { name: 'Мега', hours: '24/7', position: { lat: 51.1282, lng: 71.4304 } });
    const { name, hours, lat } = await fetchRoom(guest, room.id);

    assert.deepEqual({ name, hours, lat }, { name: 'Мега', hours: '24/7', lat: 51.1282 });
  });

  test('emits room:changed to an open screen', async () => {
    const { editor, addRoom } = await createRoomFixture(system);
    const room = await addRoom(0);
    const socket = await system.connect();
    await socket.emitWithAck('join', `room:${room.id}`);
    const event = once(socket, 'room:changed');
    await correctRoom(editor, room, { name: 'Мега' });

    assert.deepEqual(await event, [{ roomId: room.id }]);
  });

  test("rejects a save over a colleague's newer one and returns the current room", async () => {
    const { editor, addRoom } = await createRoomFixture(system);
    const room = await addRoom(0);
    await correctRoom(editor, room, { name: 'Мега' });
    const { error } = (await correctRoom(editor, room, { name: 'Mega' })).body;

    assert.deepEqual([error.code, error.current.name, error.current.version], ['room_edit_conflict', 'Мега', 2]);
  });

  test('rejects a formula brand', async () => {
    const { editor, addRoom } = await createRoomFixture(system);
    const { body } = await correctRoom(editor, await addRoom(0), { name: 'Комната Nutrilon' });

    assert.deepEqual(body.error.fields, { name: 'has_promotion' });
  });

  test('deletes a photo of a pending room', async () => {
    const { editor, position, getRoom } = await createRoomFixture(system);
    const author = await system.person();
    const room = await addPendingRoom(author, position);
    await author.must.post(`/rooms/${room.id}/photos`, buildPhotoUpload(await drawRoomPicture()));
    const [photoId] = (await getRoom(room)).photoIds;
    await editor.must.delete(`/console/room-photos/${photoId}`);

    assert.equal((await author.get(`/photos/${photoId}/full`)).status, 404);
  });
});

describe('closing', () => {
  async function isListed({ id, lat, lng }) {
    const { items } = await guest.must.get(`/rooms?lat=${lat}&lng=${lng}`);
    return items.some((room) => room.id === id);
  }

  test('removes a room from the list until it is reopened', async () => {
    const { editor, addRoom } = await createRoomFixture(system);
    const room = await addRoom(0);

    await editor.must.post(`/console/rooms/${room.id}/close`);
    assert.equal(await isListed(room), false);
    await editor.must.post(`/console/rooms/${room.id}/reopen`);
    assert.equal(await isListed(room), true);
  });

  for (const action of ['close', 'reopen']) {
    test(`does not publish a pending room through ${action}`, async () => {
      const { editor, position } = await createRoomFixture(system);
      const room = await addPendingRoom(editor, position);

      assert.equal((await editor.post(`/console/rooms/${room.id}/${action}`)).body.error.code, 'room_not_approved');
    });
  }

  test('resolves only the reports that the room is closed', async () => {
    const { editor, addRoom, getRoom } = await createRoomFixture(system);
    const room = await addRoom(0);
    await reportRoomProblem(editor, room, 'room_closed');
    await reportRoomProblem(editor, room, 'wrong_hours');
    await editor.must.post(`/console/rooms/${room.id}/close`);

    assert.deepEqual(
      (await getRoom(room)).problems.map(({ reason }) => reason),
      ['wrong_hours'],
    );
  });
});
