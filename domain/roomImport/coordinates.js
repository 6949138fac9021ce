import * as z from 'zod';
import { roomFields } from '../rooms/schemas.js';

const NUMBER = '\\d{1,3}(?:[.,]\\d+)?';
const DEGREES = `[+-]?${NUMBER}(?:e\\+?\\d\\d?)?`;
const HEMISPHERE = '(?:[ne]|с\\.? ?ш\\.?|в\\.? ?д\\.?)';
const COORDINATE = `(${DEGREES})(?: ?°(?: ?(${NUMBER})['′](?: ?(${NUMBER})["″])?)?)?(?: ?${HEMISPHERE})?`;
const SINGLE_COORDINATE = new RegExp(`^${COORDINATE}$`, 'i');
const COORDINATE_PAIR = new RegExp(`^${COORDINATE}[ ,;]+${COORDINATE}$`, 'i');

/** Rounds to 6 decimal places, about 10 cm. */
export const roundCoordinate = (degrees) => Number(degrees.toFixed(6));

function toDegrees(parts) {
  const [degrees, minutes, seconds] = parts.map((part = '0') => Number(part.replace(',', '.')));
  return roundCoordinate(degrees + minutes / 60 + seconds / 3600);
}

const matchText = (pattern, text) => pattern.exec(text.trim().replace(/\s+/g, ' '));

/** Returns degrees for '43.2381', '43,2381° N', '4,32381E+01' or `43°14'17"`, and null for anything else. */
export function parseTypedCoordinate(text) {
  const match = matchText(SINGLE_COORDINATE, text);
  return match ? toDegrees(match.slice(1)) : null;
}

/** Returns `{ lat, lng }` for a pair as map sites copy it, such as '43.2381, 76.9452', and null for anything else. */
export function parseTypedPosition(text) {
  // '43,76' is one number with a decimal comma.
  if (parseTypedCoordinate(text) !== null) return null;

  const match = matchText(COORDINATE_PAIR, text);
  return match ? { lat: toDegrees(match.slice(1, 4)), lng: toDegrees(match.slice(4)) } : null;
}

// In the west, swapped coordinates stay inside the country's bounding box: Atyrau is at 47.1, 51.9. But nowhere in
// Kazakhstan does the latitude exceed the longitude by this much.
const MAX_LATITUDE_EXCESS_DEGREES = 3.5;

const isInKazakhstan = (lat, lng) =>
  roomFields.shape.lat.safeParse(lat).success &&
  roomFields.shape.lng.safeParse(lng).success &&
  lat - lng < MAX_LATITUDE_EXCESS_DEGREES;

export const positionSchema = z.object({ lat: z.number(), lng: z.number() }).superRefine(({ lat, lng }, context) => {
  if (isInKazakhstan(lat, lng)) return;
  context.addIssue(isInKazakhstan(lng, lat) ? 'coordinates_swapped' : 'outside_kazakhstan');
});
