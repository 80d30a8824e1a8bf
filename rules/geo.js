export const EARTH_RADIUS_M = 6_371_008.8;

export function toRadians(degrees) {
  return (degrees * Math.PI) / 180;
}

/** Returns the great-circle distance in metres between two `{ lat, lng }` points. */
export function measureDistanceM(from, to) {
  const latitudeTerm = Math.sin(toRadians(to.lat - from.lat) / 2) ** 2;
  const longitudeTerm = Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  const haversine =
    latitudeTerm + Math.cos(toRadians(from.lat)) * Math.cos(toRadians(to.lat)) * longitudeTerm;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}
