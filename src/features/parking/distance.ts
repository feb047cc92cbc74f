import type { Coordinate } from '@/src/device/types';

export const NEARBY_RADIUS_KM = 25;
const MAX_NEARBY_COUNT = 8;
const EARTH_RADIUS_KM = 6371;

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** The great-circle distance. */
export function getDistanceKm(from: Coordinate, to: Coordinate): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lon - from.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(haversine));
}

/** The map fits only these, because a wider view makes the pins cover each other. */
export function listNearbyCoordinates(coordinates: Coordinate[], center: Coordinate): Coordinate[] {
  return coordinates
    .filter((coordinate) => getDistanceKm(center, coordinate) <= NEARBY_RADIUS_KM)
    .sort((left, right) => getDistanceKm(center, left) - getDistanceKm(center, right))
    .slice(0, MAX_NEARBY_COUNT);
}
