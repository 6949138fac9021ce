const RADIANS_PER_DEGREE = Math.PI / 180;
const METRES_PER_DEGREE = 6_371_000 * RADIANS_PER_DEGREE;

const toMercatorDegrees = (lat) => Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
const toLatitude = (degrees) => Math.atan(Math.sinh(degrees * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;

/** A Mercator projection that fits `spanDegrees` of longitude into `width` pixels around `centre`. */
export function createProjection({ centre, spanDegrees }, { width, height }) {
  const pixelsPerDegree = width / spanDegrees;
  const centreY = toMercatorDegrees(centre.lat);

  return {
    metresPerPixel: (METRES_PER_DEGREE * Math.cos(centre.lat * RADIANS_PER_DEGREE)) / pixelsPerDegree,
    toPoint: ({ lat, lng }) => ({
      x: width / 2 + (lng - centre.lng) * pixelsPerDegree,
      y: height / 2 - (toMercatorDegrees(lat) - centreY) * pixelsPerDegree,
    }),
    toPosition: ({ x, y }) => ({
      lat: toLatitude(centreY - (y - height / 2) / pixelsPerDegree),
      lng: centre.lng + (x - width / 2) / pixelsPerDegree,
    }),
  };
}
