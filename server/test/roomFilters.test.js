import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import {
  filterRooms,
  instantInAlmaty,
  MINUTE_MS,
  MINUTES_PER_DAY,
  ROOM_FILTERS,
  sortRoomsByDistance,
} from '@botam/domain';
import fc from 'fast-check';
import sql from 'sql-template-tag';
import { buildGeoJson, buildImportUpload, buildOsmNode } from '../../dev/roomImports.js';
import { addApprovedRoom, DOWNTOWN_ALMATY, moveNorth } from '../../dev/rooms.js';
import { TODAY } from '../../dev/standIns/testClock.js';
import { startTestSystem } from '../../dev/testSystem.js';
import { up as fillOpenMinutes } from '../migrations/015_fill_open_minutes.js';

const HOURS = ['Mo-Fr 09:00-13:00,14:00-18:30', 'Fr-Su 20:00-03:00', '24/7', 'off', 'по звонку', '', '10:00-22:00'];

const system = await startTestSystem();
after(system.stop);
const editor = await system.person({ role: 'editor' });

// The rooms are stored without open_minutes, so these tests cover its migration too.
const storedRooms = await system.db.all(sql`
  insert into rooms (name, lat, lng, district_id, place_type, status, hours, amenities, review_count, created_at)
  select 'Room ' || n, 43.2 + 0.1 * sin(n * 12.9898), 76.9 + 0.1 * sin(n * 78.233), 'almaty-almaly', 'mall', 'approved',
         (${HOURS}::text[])[1 + n % ${HOURS.length}],
         array_remove(array['sink', case when n % 3 = 0 then 'changing_table' end,
                            case when n % 20 = 0 then 'feeding_chair' end], null),
         n, now()
  from generate_series(1, 300) n
  returning id, lat, lng, hours, amenities`);
await fillOpenMinutes({ db: system.db.client });

const listIds = (rooms) => rooms.map(({ id }) => id);
const fetchIds = async (query) => listIds((await system.guest.must.get(`/rooms?${new URLSearchParams(query)}`)).items);

test("the nearest matching rooms equal the domain's filter of all rooms", async () => {
  const anyHalfHour = fc
    .nat((7 * MINUTES_PER_DAY) / 30)
    .map((index) => new Date(instantInAlmaty(TODAY).getTime() + index * 30 * MINUTE_MS));

  const property = fc.asyncProperty(fc.subarray(ROOM_FILTERS), anyHalfHour, async (filters, now) => {
    system.clock.set(now);
    const expected = sortRoomsByDistance(filterRooms(storedRooms, filters, now), DOWNTOWN_ALMATY).slice(0, 50);
    assert.deepEqual(await fetchIds({ ...DOWNTOWN_ALMATY, filters }), listIds(expected));
  });
  await fc.assert(property, { seed: 20270107, numRuns: 60 });
});

test("a district's list is filtered before its limit", async () => {
  system.clock.set(instantInAlmaty(TODAY, '12:00'));
  const filters = ['open_now', 'feeding_chair'];
  const expected = filterRooms(storedRooms, filters, system.clock.now()).reverse();

  assert.deepEqual(await fetchIds({ districtId: 'almaty-almaly', filters }), listIds(expected));
});

test('rejects an unknown filter with 400', async () => {
  assert.equal((await system.guest.get('/rooms?districtId=almaty-almaly&filters=open_now,sauna')).status, 400);
});

describe('open_now finds a room whose hours were', () => {
  const fetchNearestOpenId = async ({ lat, lng }) => (await fetchIds({ lat, lng, filters: 'open_now' }))[0];

  test('entered by its author', async () => {
    const room = await addApprovedRoom({ editor }, { ...moveNorth(DOWNTOWN_ALMATY, 100_000), hours: '24/7' });

    assert.equal(await fetchNearestOpenId(room), room.id);
  });

  test('corrected by an editor', async () => {
    const room = await addApprovedRoom({ editor }, { ...moveNorth(DOWNTOWN_ALMATY, 200_000), hours: 'off' });
    await editor.must.put(`/console/rooms/${room.id}`, { ...room, position: room, version: 1, hours: '24/7' });

    assert.equal(await fetchNearestOpenId(room), room.id);
  });

  test('imported', async () => {
    const position = moveNorth(DOWNTOWN_ALMATY, 300_000);
    const node = buildOsmNode(1, position, { name: 'Вокзал', changing_table: 'yes', opening_hours: '24/7' });
    await editor.must.post('/console/room-imports', buildImportUpload(buildGeoJson([node])));
    const { id } = await system.db.one(sql`select id from rooms where source = 'osm'`);

    assert.equal(await fetchNearestOpenId(position), id);
  });
});
