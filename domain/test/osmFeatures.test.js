import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { parseOsmFeatures } from '../roomImport/index.js';

const FEATURE = {
  type: 'Feature',
  properties: { changing_table: 'yes' },
  geometry: { type: 'Point', coordinates: [76.9452, 43.2381] },
};

const parseFeature = (fields) => parseOsmFeatures({ features: [{ ...FEATURE, ...fields }] })[0];
const parseTags = (tags) => parseFeature({ properties: { ...FEATURE.properties, ...tags } });

describe('tags', () => {
  const FIELD_CASES = [
    [{ name: 'Mega', 'name:ru': 'Мега' }, 'name', 'Mega'],
    [{ name: null, 'name:kk': 'Керуен', 'name:en': 'Keruen' }, 'name', 'Керуен'],
    [{ amenity: 'toilets' }, 'name', 'Дәретхана / Туалет'],
    [{ shop: 'mall' }, 'placeType', 'mall'],
    [{ aeroway: 'terminal' }, 'placeType', 'airport'],
    [{ amenity: 'library' }, 'placeType', 'other'],
    [{ access: 'yes', 'toilets:access': 'customers' }, 'access', 'customers_only'],
    [{ access: 'key' }, 'access', 'ask_for_key'],
    [{ changing_table: 'no', baby_feeding: 'room' }, 'amenities', ['feeding_chair']],
    [{ changing_table: null, diaper: '2' }, 'amenities', ['changing_table']],
    [{ 'toilets:handwashing': 'yes', wheelchair: 'yes' }, 'amenities', ['changing_table', 'sink', 'stroller_access']],
    [{ stroller: 'no', wheelchair: 'yes' }, 'amenities', ['changing_table']],
    [{ opening_hours: 'Mo-Fr 09:00-18:00; PH off' }, 'hours', 'Mo-Fr 09:00-18:00; PH off'],
    [{ 'addr:street': 'Абай даңғылы', 'addr:housenumber': 10 }, 'address', 'Абай даңғылы, 10'],
    [{ level: '0' }, 'directions', 'Қабат / этаж: 1'],
    [{ level: '-1' }, 'directions', 'Қабат / этаж: -1'],
    [{ level: '1', 'level:ref': 'M' }, 'directions', 'Қабат / этаж: M'],
    [{ level: '0;1' }, 'directions', ''],
    [
      { 'changing_table:location': 'female_toilet', fee: 'yes' },
      'directions',
      'Дәретханада / В туалете. Ақылы / Платно',
    ],
  ];
  for (const [tags, field, expected] of FIELD_CASES) {
    test(`reads ${field} from ${JSON.stringify(tags)}`, () => assert.deepEqual(parseTags(tags).room[field], expected));
  }

  const SKIP_CASES = [
    [{ changing_table: 'no' }, 'no_baby_facilities'],
    [{ changing_table: 'limited' }, 'no_baby_facilities'],
    [{ access: 'private' }, 'no_public_access'],
    [{ 'changing_table:location': 'male_toilet' }, 'male_toilet_only'],
  ];
  for (const [tags, expected] of SKIP_CASES) {
    test(`skips ${JSON.stringify(tags)}`, () => assert.equal(parseTags(tags).skipReason, expected));
  }

  test('warns when an upper floor is derived from level', () => {
    const { warnings } = parseTags({ name: 'Mega', level: '2' });

    assert.deepEqual(warnings, [{ field: 'directions', code: 'floor_estimated', text: '2' }]);
  });
});

describe('element ids', () => {
  const { properties } = FEATURE;
  const ID_FORMATS = {
    'an @id property': { properties: { ...properties, '@id': 'way/42' } },
    'a short feature id': { id: 'w42' },
    '@type and @id properties': { properties: { ...properties, '@type': 'way', '@id': 42 } },
    'a feature with nested tags': { id: 'way/42', properties: { tags: properties } },
  };
  for (const [description, fields] of Object.entries(ID_FORMATS)) {
    test(`reads the key from ${description}`, () => assert.equal(parseFeature(fields).key, 'way/42'));
  }
});

describe('geometry', () => {
  const buildSquare = (lng, lat, size) => [
    [lng, lat],
    [lng + size, lat],
    [lng + size, lat + size],
    [lng, lat + size],
    [lng, lat],
  ];
  const building = buildSquare(76.944, 43.237, 0.002);

  const GEOMETRIES = [
    { type: 'Point', coordinates: [76.945, 43.238, 800] },
    { type: 'LineString', coordinates: building },
    { type: 'Polygon', coordinates: [building, buildSquare(76.9441, 43.2371, 0.0001)] },
    { type: 'MultiPolygon', coordinates: [[buildSquare(76.95, 43.24, 0.0001)], [building]] },
  ];
  for (const geometry of GEOMETRIES) {
    test(`places a ${geometry.type} at the centre of its largest part`, () => {
      const { lat, lng } = parseFeature({ geometry }).room;

      assert.deepEqual({ lat, lng }, { lat: 43.238, lng: 76.945 });
    });
  }

  for (const geometry of [null, { type: 'Polygon', coordinates: [] }]) {
    test(`rejects the geometry ${JSON.stringify(geometry)}`, () => {
      assert.equal(parseFeature({ geometry }).errors[0].code, 'geometry_unreadable');
    });
  }

  test('reads quoted coordinates', () => {
    const { room } = parseFeature({ geometry: { type: 'Point', coordinates: ['76.945', '43.238'] } });

    assert.deepEqual([room.lat, room.lng], [43.238, 76.945]);
  });

  test('reports a point in latitude-first order as swapped', () => {
    const { errors } = parseFeature({ geometry: { type: 'Point', coordinates: [43.2381, 76.9452] } });

    assert.equal(errors[0].code, 'coordinates_swapped');
  });
});
