import * as z from 'zod';
import { roundCoordinate } from './coordinates.js';

// A GeoJSON position is [longitude, latitude], with an optional altitude. Some converters quote the numbers.
const point = z.array(z.union([z.number(), z.string().min(1).pipe(z.coerce.number())])).min(2);
const line = z.array(point).min(1);
const polygon = z.array(line).min(1);

const createGeometrySchema = (type, coordinates) => z.object({ type: z.literal(type), coordinates });

/** Outputs `coordinates` as a list of outlines. A polygon's first ring is its outline; the others are holes. */
const geometrySchema = z.discriminatedUnion('type', [
  createGeometrySchema(
    'Point',
    point.transform((position) => [[position]]),
  ),
  createGeometrySchema(
    'LineString',
    line.transform((positions) => [positions]),
  ),
  createGeometrySchema(
    'Polygon',
    polygon.transform(([outline]) => [outline]),
  ),
  createGeometrySchema('MultiPolygon', z.array(polygon.transform(([outline]) => outline)).min(1)),
]);

function getRange(outline, axisIndex) {
  let min = Infinity;
  let max = -Infinity;
  for (const position of outline) {
    min = Math.min(min, position[axisIndex]);
    max = Math.max(max, position[axisIndex]);
  }
  return { middle: roundCoordinate((min + max) / 2), length: max - min };
}

function getBoundingBox(outline) {
  const lng = getRange(outline, 0);
  const lat = getRange(outline, 1);
  return { centre: { lat: lat.middle, lng: lng.middle }, area: lat.length * lng.length };
}

/** Returns the centre of the bounding box of the largest part of `geometry`, or null when it is not valid. */
export function getGeometryCentre(geometry) {
  const { data } = geometrySchema.safeParse(geometry);
  if (!data) return null;

  const [largest] = data.coordinates.map(getBoundingBox).sort((a, b) => b.area - a.area);
  return largest.centre;
}
