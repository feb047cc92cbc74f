import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { getExteriorRings, type Polygon } from '@/contract/geometry';
import { useDevice } from '@/src/device/DeviceContext';
import type { Coordinate, MapBounds, MapProps } from '@/src/device/types';
import { usePort } from '@/src/hooks/usePort';

const KILOMETERS_PER_DEGREE = 111;
const DEFAULT_RADIUS_KM = 5;
const MIN_FIT_MARGIN_KM = 0.15;
const FIT_MARGIN_RATIO = 0.18;

/** The outline of each part of a GeoJSON polygon, in the map's coordinate type. */
export function toCoordinateRings(polygon: Polygon): Coordinate[][] {
  return getExteriorRings(polygon).map((ring) => ring.map(([lon, lat]) => ({ lat, lon })));
}

function getBounds(coordinates: Coordinate[], minMarginKm: number): MapBounds {
  const { south, west, north, east } = coordinates.reduce(
    (bounds, { lat, lon }) => ({
      south: Math.min(bounds.south, lat),
      west: Math.min(bounds.west, lon),
      north: Math.max(bounds.north, lat),
      east: Math.max(bounds.east, lon),
    }),
    { south: Infinity, west: Infinity, north: -Infinity, east: -Infinity },
  );
  const margin = Math.max(
    minMarginKm / KILOMETERS_PER_DEGREE,
    FIT_MARGIN_RATIO * Math.max(north - south, east - west),
  );
  return { south: south - margin, west: west - margin, north: north + margin, east: east + margin };
}

interface PortMapProps extends Omit<MapProps, 'bounds'> {
  /** Shows all of these. When it is empty, the map shows `radiusKm` around `center`. */
  fitTo?: Coordinate[];
  /** Defaults to the port. */
  center?: Coordinate;
  radiusKm?: number;
  /** Change it to return to the same view after the user has panned. */
  recenterKey?: number;
  /** Sets the size. Defaults to `flex-1`. */
  className?: string;
  /** Absolutely positioned overlays, such as a legend. */
  children?: ReactNode;
}

export function PortMap({
  fitTo = [],
  center,
  radiusKm = DEFAULT_RADIUS_KM,
  recenterKey,
  className = 'flex-1',
  children,
  ...mapProps
}: PortMapProps) {
  const device = useDevice();
  const port = usePort();
  const { south, west, north, east } =
    fitTo.length > 0 ? getBounds(fitTo, MIN_FIT_MARGIN_KM) : getBounds([center ?? port], radiusKm);
  // Memoized by value, so that a refetch of the same data does not undo the user's panning.
  const bounds = useMemo(
    () => ({ south, west, north, east, recenterKey }),
    [south, west, north, east, recenterKey],
  );
  return (
    <View className={`overflow-hidden bg-muted ${className}`}>
      <device.Map {...mapProps} bounds={bounds} />
      {children}
    </View>
  );
}
