import { ROOM_DIRECTIONS_MAX } from '../rooms/schemas.js';
import { createIssue, formatFloor } from './importRow.js';

// Tag meanings follow https://wiki.openstreetmap.org/wiki/Key:changing_table and the pages of the other keys.

const PLACE_TYPE_TAGS = {
  airport: { aeroway: ['aerodrome', 'terminal'] },
  station: {
    railway: ['station'],
    public_transport: ['station'],
    amenity: ['bus_station'],
    building: ['train_station'],
  },
  clinic: { amenity: ['clinic', 'hospital', 'doctors'], healthcare: ['clinic', 'hospital', 'doctor', 'centre'] },
  mall: { shop: ['mall', 'department_store'] },
  cafe: { amenity: ['cafe', 'restaurant', 'fast_food', 'food_court'] },
};

// A room has one text for both languages, so generated text holds both.
const TOILETS_NAME = 'Дәретхана / Туалет';
const ROOM_NAME = 'Ана мен бала бөлмесі / Комната матери и ребёнка';
const IN_TOILETS_TEXT = 'Дәретханада / В туалете';
const FEE_TEXT = 'Ақылы / Платно';

// `diaper` is the deprecated predecessor of `changing_table`. Its value can be the number of tables.
const hasChangingTable = (tags) => /^(?:yes|room|[1-9])$/.test(tags.changing_table ?? tags.diaper);

const getAccessTag = (tags) => tags['toilets:access'] ?? tags.access;

/** Returns why a feature is not a room that mothers can use, or null. */
export function getSkipReason(tags) {
  const hasFeedingSpace = ['room', 'yes'].includes(tags.baby_feeding);
  if (!hasChangingTable(tags) && !hasFeedingSpace) return 'no_baby_facilities';
  if (['no', 'private', 'permit', 'employees'].includes(getAccessTag(tags))) return 'no_public_access';
  if (tags['changing_table:location'] === 'male_toilet' && !hasFeedingSpace) return 'male_toilet_only';
  return null;
}

function getPlaceType(tags) {
  const hasAnyTag = (valuesByKey) => Object.entries(valuesByKey).some(([key, values]) => values.includes(tags[key]));
  return Object.keys(PLACE_TYPE_TAGS).find((placeType) => hasAnyTag(PLACE_TYPE_TAGS[placeType])) ?? 'other';
}

function getAccess(tags) {
  if (getAccessTag(tags) === 'key') return 'ask_for_key';
  return getAccessTag(tags) === 'customers' ? 'customers_only' : 'free';
}

function listAmenities(tags) {
  const amenities = [];
  if (hasChangingTable(tags)) amenities.push('changing_table');
  if (tags.baby_feeding === 'room') amenities.push('feeding_chair');
  if (tags['toilets:handwashing'] === 'yes') amenities.push('sink');
  if (tags.microwave === 'yes') amenities.push('microwave');
  if (['yes', 'designated'].includes(tags.stroller ?? tags.wheelchair)) amenities.push('stroller_access');
  return amenities;
}

/** `level` counts the ground floor as 0 and signs in Kazakhstan as 1. Some mappers enter the sign's number anyway. */
function getFloor(tags) {
  const signedFloor = tags['level:ref'] ?? tags['addr:floor'];
  if (signedFloor || !/^-?\d{1,2}$/.test(tags.level)) return { floor: signedFloor, isEstimated: false };

  const level = Number(tags.level);
  return { floor: level < 0 ? level : level + 1, isEstimated: level > 0 };
}

function buildDirections(tags, floor) {
  const parts = [];
  if (floor) parts.push(formatFloor(floor));
  const isInToilets = tags['changing_table:location']?.split(';').every((location) => location.endsWith('_toilet'));
  if (isInToilets && tags.amenity !== 'toilets') parts.push(IN_TOILETS_TEXT);
  if ((tags['changing_table:fee'] ?? tags.fee) === 'yes') parts.push(FEE_TEXT);

  const withDescription = [...parts, tags['changing_table:description']].filter(Boolean).join('. ');
  return withDescription.length <= ROOM_DIRECTIONS_MAX ? withDescription : parts.join('. ');
}

/** Returns the room `fields` that `tags` describe, except the position, and `warnings` about them. */
export function readOsmTags(tags) {
  const name = tags.name ?? tags['name:kk'] ?? tags['name:ru'] ?? tags['name:en'] ?? tags.brand;
  const { floor, isEstimated } = getFloor(tags);

  const warnings = [];
  if (!name) warnings.push(createIssue('name', 'name_generated'));
  if (isEstimated) warnings.push(createIssue('directions', 'floor_estimated', tags.level));

  const fields = {
    name: name ?? (tags.amenity === 'toilets' ? TOILETS_NAME : ROOM_NAME),
    placeType: getPlaceType(tags),
    access: getAccess(tags),
    amenities: listAmenities(tags),
    hours: tags.opening_hours,
    address: [tags['addr:street'] ?? tags['addr:place'], tags['addr:housenumber']].filter(Boolean).join(', '),
    directions: buildDirections(tags, floor),
  };
  return { fields, warnings };
}
