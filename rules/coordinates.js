/** Flat-earth geometry, which is accurate to about a metre within 5 km of `origin`. */
import { EARTH_RADIUS_M, toRadians } from './geo.js';

export const METRES_PER_DEGREE = toRadians(1) * EARTH_RADIUS_M;

const KOREA_BOUNDS = { south: 32, north: 39, west: 124, east: 132 };

function getMetresPerLongitudeDegree(origin) {
  return METRES_PER_DEGREE * Math.cos(toRadians(origin.lat));
}

export function measureOffsetM(origin, point) {
  return {
    eastM: (point.lng - origin.lng) * getMetresPerLongitudeDegree(origin),
    northM: (point.lat - origin.lat) * METRES_PER_DEGREE,
  };
}

export function offsetPoint(origin, { eastM, northM }) {
  return {
    lat: origin.lat + northM / METRES_PER_DEGREE,
    lng: origin.lng + eastM / getMetresPerLongitudeDegree(origin),
  };
}

export function getBoundingBox(origin, radiusM) {
  const southWest = offsetPoint(origin, { eastM: -radiusM, northM: -radiusM });
  const northEast = offsetPoint(origin, { eastM: radiusM, northM: radiusM });
  return { south: southWest.lat, west: southWest.lng, north: northEast.lat, east: northEast.lng };
}

export function isInKorea({ lat, lng }) {
  const { south, north, west, east } = KOREA_BOUNDS;
  return lat >= south && lat <= north && lng >= west && lng <= east;
}

function listAngles(text) {
  const sexagesimalAngles = [...text.matchAll(/(\d+)°\s*(\d+)['′’]\s*([\d.]+)/g)].map(
    ([, degrees, minutes, seconds]) => Number(degrees) + minutes / 60 + seconds / 3600,
  );
  if (sexagesimalAngles.length > 0) return sexagesimalAngles;
  return (text.match(/-?\d+\.\d+/g) ?? []).map(Number);
}

/**
 * Reads `37.5623, 126.9255`, a map's link, or `37°33'44.3"N 126°55'31.8"E`. A Korean longitude
 * exceeds every latitude, so either order is accepted. Returns null for other text.
 */
export function parseCoordinates(text) {
  const angles = listAngles(text.normalize('NFKC'));
  if (angles.length < 2) return null;
  const [first, second] = angles;
  const [lat, lng] = Math.abs(first) > 90 ? [second, first] : [first, second];
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : null;
}

/** Six decimals resolve about 10 cm. */
export function formatCoordinates({ lat, lng }) {
  return `${lat.toFixed(6)}, ${lng.toFixed(6)}`;
}
