import { findDistrict } from '@botam/domain';

export const STREET_SPAN_DEGREES = 0.008;
export const NEIGHBOURHOOD_SPAN_DEGREES = 0.06;
const DISTRICT_SPAN_DEGREES = 0.18;
const KAZAKHSTAN_CAMERA = { centre: { lat: 48, lng: 67 }, spanDegrees: 42 };

/** Returns a camera of `spanDegrees` on `position`, or without one on the district, or on the whole country. */
export function createCamera({ position, spanDegrees, districtId }) {
  if (position) return { centre: position, spanDegrees };
  const centre = findDistrict(districtId)?.centre;
  return centre ? { centre, spanDegrees: DISTRICT_SPAN_DEGREES } : KAZAKHSTAN_CAMERA;
}
