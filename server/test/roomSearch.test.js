import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { DISTRICTS, sortRoomsByDistance } from '@botam/domain';
import fc from 'fast-check';
import sql from 'sql-template-tag';
import { startTestSystem } from '../../dev/testSystem.js';

const CENTRES = DISTRICTS.filter(({ centre }) => centre).map(({ id, centre }) => ({ id, ...centre }));

let system;
let approvedRooms;

before(async () => {
  system = await startTestSystem();
  await system.db.run(sql`
    insert into rooms (name, lat, lng, district_id, place_type, status, created_at)
    select 'Room ' || n, d.lat + 0.1 * sin(n * 12.9898 + d.lng), d.lng + 0.1 * sin(n * 78.233 + d.lat), d.id, 'mall',
           case n when 1 then 'pending' when 2 then 'rejected' when 3 then 'closed' else 'approved' end, now()
    from json_to_recordset(${JSON.stringify(CENTRES)}) as d (id text, lat float8, lng float8), generate_series(1, 43) n`);
  approvedRooms = await system.db.all(sql`select id, lat, lng from rooms where status = 'approved'`);
});
after(() => system.stop());

const listIds = (rooms) => rooms.map(({ id }) => id);
const createHundredths = (min, max) => fc.integer({ min: min * 100, max: max * 100 }).map((value) => value / 100);

async function assertEqualsBruteForce(position) {
  const { items } = await system.guest.must.get(`/rooms?${new URLSearchParams(position)}`);
  assert.deepEqual(listIds(items), listIds(sortRoomsByDistance(approvedRooms, position).slice(0, 50)));
}

test('the nearest rooms equal a brute-force search at every district centre', async () => {
  for (const { lat, lng } of CENTRES) await assertEqualsBruteForce({ lat, lng });
});

test('the nearest rooms equal a brute-force search between cities', async () => {
  const anyPosition = fc.record({ lat: createHundredths(41, 55), lng: createHundredths(47, 87) });
  await fc.assert(fc.asyncProperty(anyPosition, assertEqualsBruteForce), { seed: 20270107, numRuns: 60 });
});

test('a district list has that district first, then the rest of its city', async () => {
  const { items } = await system.guest.must.get('/rooms?districtId=aktobe-almaty');
  const expected = [...Array(40).fill('aktobe-almaty'), ...Array(40).fill('aktobe-astana')];
  assert.deepEqual(
    items.map(({ districtId }) => districtId),
    expected,
  );
});

for (const query of ['', 'lat=43', 'lat=&lng=', 'lat=91&lng=76', 'lat=abc&lng=76', 'districtId=nowhere']) {
  test(`rejects the query "${query}" with 400`, async () => {
    assert.equal((await system.guest.get(`/rooms?${query}`)).status, 400);
  });
}
