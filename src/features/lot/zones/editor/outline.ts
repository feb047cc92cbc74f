import type { Polygon, Position } from '@/contract/geometry';
import type { Coordinate } from '@/src/device/types';

export const MIN_CORNER_COUNT = 3;

const METERS_PER_LATITUDE_DEGREE = 111_320;

/** GeoJSON closes a ring by repeating its first position. */
export function toPolygon(corners: Coordinate[]): Polygon {
  const ring = [...corners, ...corners.slice(0, 1)].map(({ lat, lon }): Position => [lon, lat]);
  return { type: 'Polygon', coordinates: [ring] };
}

/** `widthMeters` runs east to west, and `lengthMeters` north to south. */
export function getRectangleCorners(
  { lat, lon }: Coordinate,
  widthMeters: number,
  lengthMeters: number,
): Coordinate[] {
  const metersPerLongitudeDegree = METERS_PER_LATITUDE_DEGREE * Math.cos((lat * Math.PI) / 180);
  const latOffset = lengthMeters / 2 / METERS_PER_LATITUDE_DEGREE;
  const lonOffset = widthMeters / 2 / metersPerLongitudeDegree;
  return [
    { lat: lat - latOffset, lon: lon - lonOffset },
    { lat: lat - latOffset, lon: lon + lonOffset },
    { lat: lat + latOffset, lon: lon + lonOffset },
    { lat: lat + latOffset, lon: lon - lonOffset },
  ];
}
