import { fieldErrors } from '../input/fields.js';
import { parseOpeningHours } from '../rooms/openingHours.js';
import { foldForSearch } from '../text/fold.js';
import { matchDistrict } from './districtMatching.js';
import { editorRoomSchema } from './editorRoom.js';

const QUOTED_TEXT_MAX = 60;

const importedRoomSchema = editorRoomSchema.omit({ districtId: true });

/** An error or warning about one field of a row. `text` is the offending input, which the message quotes. */
export const createIssue = (field, code, text = '') => ({ field, code, text: text.slice(0, QUOTED_TEXT_MAX) });

export const collapseSpaces = (text = '') => text.replace(/\s+/g, ' ').trim();

/** A room has one text for both languages, so generated text holds both. */
export const formatFloor = (floor) => `Қабат / этаж: ${floor}`;

const hasTwoDecimalsAtMost = (degrees) => Number(degrees.toFixed(2)) === degrees;

// `directions` tells apart the rooms on different floors of one building.
const buildContentKey = ({ lat, lng, name, directions }) =>
  [lat.toFixed(5), lng.toFixed(5), foldForSearch(name), foldForSearch(directions)].join('|');

function listRoomWarnings({ lat, lng, hours }) {
  const warnings = [];
  if (hasTwoDecimalsAtMost(lat) && hasTwoDecimalsAtMost(lng)) warnings.push(createIssue('position', 'position_coarse'));
  if (hours && !parseOpeningHours(hours)) warnings.push(createIssue('hours', 'hours_unknown', hours));
  return warnings;
}

/**
 * Validates the `fields` that were read from a table row or a map feature. Returns `{ name, errors, warnings }`, and
 * for a valid row also `room`, `isDistrictEstimated` and `key`, which identifies it among the rooms of its source.
 */
export function buildImportRow({ fields, districtText = '', errors = [], warnings = [], key }) {
  const { data, error } = importedRoomSchema.safeParse(fields);
  if (error || errors.length > 0) {
    const schemaErrors = Object.entries(error ? fieldErrors(error) : {})
      .filter(([field]) => !errors.some((issue) => issue.field === field))
      .map(([field, code]) => createIssue(field, code));
    return { name: fields.name.slice(0, QUOTED_TEXT_MAX), errors: [...schemaErrors, ...errors], warnings: [] };
  }

  const { position, ...details } = data;
  const { districtId, isEstimated } = matchDistrict(position, districtText);
  const room = { ...details, ...position, districtId };
  const allWarnings = [...warnings, ...listRoomWarnings(room)];
  if (isEstimated && districtText) allWarnings.push(createIssue('districtId', 'district_unknown', districtText));

  return {
    name: room.name,
    errors: [],
    warnings: allWarnings,
    room,
    isDistrictEstimated: isEstimated,
    key: key ?? buildContentKey(room),
  };
}
