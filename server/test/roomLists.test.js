import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { foldForSearch } from '@botam/domain';
import fc from 'fast-check';
import sql from 'sql-template-tag';
import { buildGeoJson, buildImportUpload, buildOsmNode } from '../../dev/roomImports.js';
import { addPendingRoom, moveNorth } from '../../dev/rooms.js';
import { startTestSystem } from '../../dev/testSystem.js';
import { createRoomFixture, listIds, reportRoomProblem } from './support/roomAdmin.js';
import { readStoredTotals, recountTotals } from './support/roomTotals.js';

const SEED = 20270107;

const system = await startTestSystem();
const { db } = system;
after(system.stop);

describe('search', () => {
  const anyWord = fc.oneof(
    fc.string({ unit: fc.constantFrom(...'Әаб7%_"😀'), minLength: 1, maxLength: 3 }),
    // Longer than an index key, and the same for the length of a key.
    fc.constantFrom('развлекательный', 'развлекательная'),
  );
  const anyText = fc.array(anyWord, { minLength: 1, maxLength: 2 }).map((words) => words.join(' '));
  const anyStatus = fc.constantFrom('pending', 'approved');
  const anyDistrictId = fc.constantFrom('semey', 'other');
  const anyRoom = fc.record({
    name: anyText,
    address: anyText,
    status: anyStatus,
    districtId: anyDistrictId,
    second: fc.nat(50),
  });

  const insertRooms = (rooms) =>
    db.run(sql`
      insert into rooms (name, address, status, district_id, lat, lng, place_type, created_at)
      select name, address, status, "districtId", 50, 80, 'mall', to_timestamp(second)
      from json_to_recordset(${JSON.stringify(rooms)})
        as (name text, address text, status text, "districtId" text, second int)`);

  async function assertEqualsBruteForce(editor, query) {
    const { search, status, districtId, page, perPage } = query;
    const order = status === 'pending' ? sql`created_at, id` : sql`created_at desc, name, id`;
    const rooms = await db.all(
      sql`select id, name, address, status, district_id as "districtId" from rooms order by ${order}`,
    );
    const words = foldForSearch(search).split(' ');
    const expectedIds = rooms
      .filter((room) => (!status || room.status === status) && (!districtId || room.districtId === districtId))
      .filter((room) => words.every((word) => foldForSearch(`${room.name} ${room.address}`).includes(word)))
      .map(({ id }) => id);

    const { items, total } = await editor.must.get(`/console/rooms?${new URLSearchParams(query)}`);
    assert.deepEqual(
      { ids: items.map(({ id }) => id), total },
      { ids: expectedIds.slice((page - 1) * perPage, page * perPage), total: expectedIds.length },
    );
  }

  test('equals a brute-force search', async () => {
    const editor = await system.person({ role: 'editor' });
    await insertRooms(fc.sample(anyRoom, { seed: SEED, numRuns: 120 }));
    const anyQuery = fc.record(
      {
        search: anyText,
        status: anyStatus,
        districtId: anyDistrictId,
        page: fc.constantFrom(1, 2),
        perPage: fc.constant(5),
      },
      { requiredKeys: ['search', 'page', 'perPage'] },
    );

    const property = fc.asyncProperty(anyQuery, (query) => assertEqualsBruteForce(editor, query));
    await fc.assert(property, { seed: SEED, numRuns: 50 });
  });

  test('finds a room by its corrected address and district', async () => {
    const { editor, position, addRoom } = await createRoomFixture(system);
    const room = await addRoom(0);
    const correction = { ...room, position, version: 1, address: 'Шәкәрім, 4', districtId: 'semey' };
    await editor.must.put(`/console/rooms/${room.id}`, correction);

    assert.deepEqual(await listIds(editor, 'rooms?search=шакарим&districtId=semey'), [room.id]);
  });

  test('finds a room by its current status', async () => {
    const { editor, addRoom } = await createRoomFixture(system);
    const room = await addRoom(0, { name: 'Зоопарк' });

    assert.deepEqual(await listIds(editor, 'rooms?search=зоопарк&status=approved'), [room.id]);
  });

  test('does not count a deleted room', async () => {
    const editor = await system.person({ role: 'editor' });
    const room = await addPendingRoom(editor, { name: 'Планетарий' });
    await editor.must.delete(`/rooms/${room.id}`);

    assert.deepEqual(await editor.must.get('/console/rooms?search=планетарий'), { items: [], total: 0 });
  });
});

test('the stored totals equal a recount', async (context) => {
  const { editor, position, addRoom, getRoom } = await createRoomFixture(system);
  const author = await system.person();
  const [room, duplicate] = [await addRoom(0), await addRoom(10)];
  const [withdrawnRoom, rejectedRoom] = [await addPendingRoom(author), await addPendingRoom(author)];

  async function dismissProblem() {
    const [{ id }] = (await getRoom(room)).problems;
    await editor.must.post(`/console/room-problems/${id}/resolve`, { state: 'dismissed' });
  }

  // In order: each write builds on the rows that the earlier ones left.
  const writes = {
    'adding and approving a room': () => addRoom(100),
    'reporting problems, one of them twice': async () => {
      for (const target of [room, room, duplicate, withdrawnRoom, rejectedRoom]) {
        await reportRoomProblem(author, target, 'wrong_hours', 'До 20:00');
      }
      await reportRoomProblem(author, room, 'room_closed');
      await reportRoomProblem(author, duplicate, 'duplicate');
    },
    'rejecting a room': () => editor.must.post(`/console/rooms/${rejectedRoom.id}/reject`, { reason: 'duplicate' }),
    'closing a room': () => editor.must.post(`/console/rooms/${room.id}/close`),
    'reopening a room': () => editor.must.post(`/console/rooms/${room.id}/reopen`),
    'moving a room to another district': () =>
      editor.must.put(`/console/rooms/${room.id}`, { ...room, position, version: 1, districtId: 'semey' }),
    'merging rooms': () => editor.must.post(`/console/rooms/${duplicate.id}/merge`, { targetId: room.id }),
    'dismissing a problem': dismissProblem,
    'withdrawing a room that has a problem': () => author.must.delete(`/rooms/${withdrawnRoom.id}`),
    'deleting the account of a rejected room': () => author.must.delete('/me'),
    'importing a room': () => {
      const node = buildOsmNode(1, moveNorth(position, 500), { name: 'Керуен', changing_table: 'yes' });
      return editor.must.post('/console/room-imports', buildImportUpload(buildGeoJson([node])));
    },
    'approving rooms concurrently': () => Promise.all([200, 300, 400].map((offsetMetres) => addRoom(offsetMetres))),
  };

  for (const [name, write] of Object.entries(writes)) {
    await context.test(`after ${name}`, async () => {
      await write();
      assert.deepEqual(await readStoredTotals(db), await recountTotals(db));
    });
  }
});
