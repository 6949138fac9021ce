import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import {
  fieldErrors,
  filterRooms,
  getLatestReport,
  getLiveStatus,
  getStatusCooldownSeconds,
  listCityDistrictIds,
  metresBetween,
  MINUTE_MS,
  roomFields,
  roomFormSchema,
  roundPosition,
} from '../index.js';

const THURSDAY_NOON = new Date('2027-01-07T07:00:00Z');

const getTimeAgo = (ms) => new Date(THURSDAY_NOON - ms).toISOString();

describe('live status', () => {
  test('a report is shown for 30 minutes', () => {
    assert.equal(getLiveStatus({ value: 'occupied', at: getTimeAgo(30 * MINUTE_MS) }, THURSDAY_NOON), 'occupied');
  });

  test('an older report is unknown', () => {
    assert.equal(getLiveStatus({ value: 'free', at: getTimeAgo(30 * MINUTE_MS + 1) }, THURSDAY_NOON), 'unknown');
  });

  test('the later report wins in either order of arrival', () => {
    const earlier = { value: 'free', at: getTimeAgo(2000) };
    const later = { value: 'occupied', at: getTimeAgo(1000) };
    const results = [getLatestReport(earlier, later), getLatestReport(later, earlier), getLatestReport(later, null)];
    assert.deepEqual(results, [later, later, later]);
  });

  test('the cooldown counts down to 0 over 5 minutes', () => {
    const seconds = [0, 2, 5, 6].map((minutes) =>
      getStatusCooldownSeconds(getTimeAgo(minutes * MINUTE_MS), THURSDAY_NOON),
    );
    assert.deepEqual(seconds, [300, 180, 0, 0]);
  });
});

describe('room list', () => {
  const rooms = [
    { id: 'open', hours: '24/7', amenities: ['changing_table'] },
    { id: 'closed', hours: 'Sa 10:00-12:00', amenities: ['changing_table', 'feeding_chair'] },
    { id: 'unknown', hours: '', amenities: ['feeding_chair'] },
  ];
  const listIds = (filters) => filterRooms(rooms, filters, THURSDAY_NOON).map(({ id }) => id);

  test('the open_now filter omits closed rooms and unknown hours', () => {
    assert.deepEqual(listIds(['open_now']), ['open']);
  });

  test('a room must match every filter', () => {
    assert.deepEqual(listIds(['changing_table', 'feeding_chair']), ['closed']);
  });

  test("a city's districts start with the selected one", () => {
    assert.deepEqual(listCityDistrictIds('aktobe-almaty'), ['aktobe-almaty', 'aktobe-astana']);
  });

  test('a rounded position has two decimals and is under 1 km away', () => {
    const anyPosition = fc.record({
      lat: fc.double({ min: 40, max: 56, noNaN: true }),
      lng: fc.double({ min: 46, max: 88, noNaN: true }),
    });
    const property = fc.property(anyPosition, (position) => {
      const rounded = roundPosition(position);
      assert.doesNotMatch(JSON.stringify(rounded), /\.\d{3}/);
      assert.ok(metresBetween(position, rounded) < 1000);
    });
    fc.assert(property, { seed: 20270107 });
  });
});

describe('room form', () => {
  const form = {
    name: ' Мега ',
    pin: { lat: 43.2, lng: 76.89 },
    districtId: 'almaty-bostandyk',
    placeType: 'mall',
    amenities: ['sink', 'changing_table', 'sink'],
    hours: { mode: 'always' },
    photoKeys: [],
  };

  test('outputs a room that the API schema accepts unchanged', () => {
    const { room } = roomFormSchema.parse(form);
    assert.deepEqual(roomFields.parse(room), room);
  });

  test('orders amenities and removes repeats', () => {
    assert.deepEqual(roomFormSchema.parse(form).room.amenities, ['changing_table', 'sink']);
  });

  test('rejects a pin that was never placed', () => {
    assert.deepEqual(fieldErrors(roomFormSchema.safeParse({ ...form, pin: null }).error), { pin: 'pin_required' });
  });

  test('rejects a pin outside Kazakhstan', () => {
    const { error } = roomFormSchema.safeParse({ ...form, pin: { lat: 55.75, lng: 37.6 } });
    assert.deepEqual(fieldErrors(error), { 'pin.lng': 'outside_kazakhstan' });
  });
});
