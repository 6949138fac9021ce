import { AMENITIES } from '../rooms/schemas.js';
import { findAccessType, findAmenity, findPlaceType, findYesOrNo } from './cellValues.js';
import { parseTypedCoordinate, parseTypedPosition } from './coordinates.js';
import { buildImportRow, collapseSpaces, createIssue, formatFloor } from './importRow.js';
import { normalizeTypedHours } from './typedHours.js';

// Each reader below returns a field's value, and appends what it cannot read to `issues.errors` or `issues.warnings`.

function readPosition({ position = '', lat = '', lng = '' }, issues) {
  if (!lat && !lng) {
    const pair = parseTypedPosition(position);
    if (position && !pair) issues.errors.push(createIssue('position', 'coordinate_unreadable', position));
    return pair;
  }
  if (!lat || !lng) return null;

  const coordinates = { lat: parseTypedCoordinate(lat), lng: parseTypedCoordinate(lng) };
  if (coordinates.lat !== null && coordinates.lng !== null) return coordinates;
  issues.errors.push(createIssue('position', 'coordinate_unreadable', coordinates.lat === null ? lat : lng));
  return null;
}

function readPlaceType({ placeType: text = 'other' }, issues) {
  const placeType = findPlaceType(text);
  if (!placeType) issues.warnings.push(createIssue('placeType', 'place_type_unknown', text));
  return placeType ?? 'other';
}

function readAccess({ access: text = 'free' }, issues) {
  const access = findAccessType(text);
  if (!access) issues.errors.push(createIssue('access', 'access_unknown', text));
  return access;
}

function readAmenityList({ amenities: text = '' }, issues) {
  if (findYesOrNo(text) === 'no') return [];

  const items = text
    .split(/[,;|/+\n]| (?:и|және|and) /i)
    .map((item) => item.trim())
    .filter(Boolean);
  const unknownItems = items.filter((item) => !findAmenity(item));
  if (unknownItems.length > 0)
    issues.warnings.push(createIssue('amenities', 'amenity_unknown', unknownItems.join(', ')));
  return items.map(findAmenity).filter(Boolean);
}

function readAmenityColumn(record, amenity, issues) {
  if (!record[amenity]) return false;
  const answer = findYesOrNo(record[amenity]);
  if (!answer) issues.errors.push(createIssue(amenity, 'yes_or_no_expected', record[amenity]));
  return answer === 'yes';
}

function readDirections({ floor, directions }) {
  // A cell in a number format holds '2,00' for 2.
  const floorText = floor ? formatFloor(floor.replace(/[.,]0+$/, '')) : '';
  return collapseSpaces([floorText, directions].filter(Boolean).join('. '));
}

/** Returns the import row for `record`, which maps column names to the non-empty cells of one table row. */
export function parseTableRecord(record) {
  const issues = { errors: [], warnings: [] };
  const fields = {
    name: collapseSpaces(record.name),
    position: readPosition(record, issues),
    placeType: readPlaceType(record, issues),
    access: readAccess(record, issues),
    amenities: [
      ...readAmenityList(record, issues),
      ...AMENITIES.filter((amenity) => readAmenityColumn(record, amenity, issues)),
    ],
    hours: normalizeTypedHours(collapseSpaces(record.hours)),
    address: collapseSpaces(record.address),
    directions: readDirections(record),
  };
  return buildImportRow({ fields, districtText: record.districtId, ...issues });
}
