import type { Zone } from '@/contract/zones';
import { toCoordinateRings } from '@/src/components/common';

/** The pin and the outline of `zone`, for `PortMap`. */
export function getZoneOverlays(zone: Zone, color: string) {
  const { id, name, lat, lon, polygon } = zone;
  return {
    pin: { id, title: name, coordinate: { lat, lon }, color },
    polygons: toCoordinateRings(polygon).map((coordinates, index) => ({
      id: `${id}-${index}`,
      coordinates,
      color,
    })),
  };
}
