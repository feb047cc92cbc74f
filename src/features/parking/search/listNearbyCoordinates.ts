import type { Coordinate } from '@/src/device/types';

/** About 28 km from north to south. */
const MAX_OFFSET_DEGREES = 0.25;

/** The map fits only these: one distant zone would merge the pins of all the others. */
export function listNearbyCoordinates(coordinates: Coordinate[], center: Coordinate): Coordinate[] {
  return coordinates.filter(
    ({ lat, lon }) => Math.hypot(lat - center.lat, lon - center.lon) <= MAX_OFFSET_DEGREES,
  );
}
