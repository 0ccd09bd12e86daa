export type LatLon = [lat: number, lon: number];

export const EARTH_RADIUS_METRES = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;

/** Great-circle distance. It takes plain numbers because its callers loop over typed arrays. */
export function distanceMetres(lat1: number, lon1: number, lat2: number, lon2: number): number {
  const north = Math.sin(((lat2 - lat1) * RADIANS_PER_DEGREE) / 2);
  const east = Math.sin(((lon2 - lon1) * RADIANS_PER_DEGREE) / 2);
  const narrowing = Math.cos(lat1 * RADIANS_PER_DEGREE) * Math.cos(lat2 * RADIANS_PER_DEGREE);
  return 2 * EARTH_RADIUS_METRES * Math.asin(Math.sqrt(north * north + narrowing * east * east));
}

export function lengthMetres(points: readonly LatLon[]): number {
  let length = 0;
  for (let i = 1; i < points.length; i++) length += distanceMetres(...points[i - 1], ...points[i]);
  return length;
}
