import type { LatLng } from './coordinates';

export const METERS_PER_KM = 1000;
export const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METERS_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** Great-circle distance on scalar degrees, for loops that must not allocate. */
export function getHaversineM(latA: number, lonA: number, latB: number, lonB: number): number {
  const latSine = Math.sin(((latB - latA) * RADIANS_PER_DEGREE) / 2);
  const lonSine = Math.sin(((lonB - lonA) * RADIANS_PER_DEGREE) / 2);
  const haversine =
    latSine * latSine + Math.cos(latA * RADIANS_PER_DEGREE) * Math.cos(latB * RADIANS_PER_DEGREE) * (lonSine * lonSine);
  return 2 * EARTH_RADIUS_M * Math.asin(haversine < 1 ? Math.sqrt(haversine) : 1);
}

export function getDistanceM(from: LatLng, to: LatLng): number {
  return getHaversineM(from.lat, from.lon, to.lat, to.lon);
}

/** Maps any angle to [0, 360). */
export function normalizeBearingDeg(angleDeg: number): number {
  return ((angleDeg % 360) + 360) % 360;
}

/** Initial great-circle bearing, clockwise from true north, in [0, 360). */
export function getBearingDeg(from: LatLng, to: LatLng): number {
  const fromLat = from.lat * RADIANS_PER_DEGREE;
  const toLat = to.lat * RADIANS_PER_DEGREE;
  const lonDelta = (to.lon - from.lon) * RADIANS_PER_DEGREE;
  const east = Math.sin(lonDelta) * Math.cos(toLat);
  const north = Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lonDelta);
  return normalizeBearingDeg(Math.atan2(east, north) / RADIANS_PER_DEGREE);
}

/** Signed turn from one bearing to another, in [-180, 180); positive is to starboard. */
export function getTurnAngleDeg(fromBearingDeg: number, toBearingDeg: number): number {
  return normalizeBearingDeg(toBearingDeg - fromBearingDeg + 180) - 180;
}

/** Returns the point `distanceM` from `origin` on the great circle with initial bearing `bearingDeg`. */
export function getDestinationPoint(origin: LatLng, bearingDeg: number, distanceM: number): LatLng {
  const angle = distanceM / EARTH_RADIUS_M;
  const bearing = bearingDeg * RADIANS_PER_DEGREE;
  const originLat = origin.lat * RADIANS_PER_DEGREE;
  const lat = Math.asin(
    Math.sin(originLat) * Math.cos(angle) + Math.cos(originLat) * Math.sin(angle) * Math.cos(bearing),
  );
  const lonDelta = Math.atan2(
    Math.sin(bearing) * Math.sin(angle) * Math.cos(originLat),
    Math.cos(angle) - Math.sin(originLat) * Math.sin(lat),
  );
  return {
    lat: lat / RADIANS_PER_DEGREE,
    lon: normalizeBearingDeg(origin.lon + lonDelta / RADIANS_PER_DEGREE + 180) - 180,
  };
}
