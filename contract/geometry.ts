import { z } from 'zod';

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

const MAX_RING_POSITIONS = 2000;

/** GeoJSON order: longitude, latitude. An altitude is accepted and dropped. */
const positionSchema = z
  .tuple([longitudeSchema, latitudeSchema], z.number())
  .overwrite(([lon, lat]) => [lon, lat]);
export type Position = z.infer<typeof positionSchema>;

const ringSchema = z.array(positionSchema).min(4, 'invalid_polygon').max(MAX_RING_POSITIONS);
const ringsSchema = z.array(ringSchema).min(1, 'invalid_polygon').max(50);

export const polygonSchema = z.discriminatedUnion(
  'type',
  [
    z.object({ type: z.literal('Polygon'), coordinates: ringsSchema }),
    z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(ringsSchema).min(1).max(50) }),
  ],
  'invalid_polygon',
);
export type Polygon = z.infer<typeof polygonSchema>;

/** The exterior ring of each part of `polygon`. */
export function getExteriorRings(polygon: Polygon): Position[][] {
  const parts = polygon.type === 'Polygon' ? [polygon.coordinates] : polygon.coordinates;
  return parts.flatMap((rings) => rings.slice(0, 1));
}

/** The center of the bounding box of `polygon`. */
export function getPolygonCenter(polygon: Polygon): { lat: number; lon: number } {
  const positions = getExteriorRings(polygon).flat();
  const longitudes = positions.map(([lon]) => lon);
  const latitudes = positions.map(([, lat]) => lat);
  return {
    lat: (Math.min(...latitudes) + Math.max(...latitudes)) / 2,
    lon: (Math.min(...longitudes) + Math.max(...longitudes)) / 2,
  };
}
