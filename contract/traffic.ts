import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import { latitudeSchema, longitudeSchema } from './geometry';
import { createListSchema, idSchema, instantSchema } from './primitives';

export const TRAFFIC_FLOWS = ['free', 'slow', 'jammed', 'unknown'] as const;
export type TrafficFlow = (typeof TRAFFIC_FLOWS)[number];

/** GeoJSON order: longitude, latitude. */
const lineSchema = z.array(z.tuple([longitudeSchema, latitudeSchema])).min(2);

export const roadGeometrySchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('LineString'), coordinates: lineSchema }),
  z.object({ type: z.literal('MultiLineString'), coordinates: z.array(lineSchema).min(1) }),
]);
export type RoadGeometry = z.infer<typeof roadGeometrySchema>;

export const roadSegmentSchema = z.object({
  id: idSchema,
  /** The feed's own identifier. */
  code: z.string(),
  name: z.string(),
  geometry: roadGeometrySchema,
  speedKph: z.number().nullable(),
  freeFlowKph: z.number().nullable(),
  flow: z.enum(TRAFFIC_FLOWS),
  observedAt: instantSchema.nullable(),
});
export type RoadSegment = z.infer<typeof roadSegmentSchema>;

const trafficSchema = createListSchema(roadSegmentSchema).extend({
  /** The time of the newest speed reading. */
  updatedAt: instantSchema.nullable(),
});
export type Traffic = z.infer<typeof trafficSchema>;

export const trafficEndpoints = {
  getTraffic: defineEndpoint({
    method: 'get',
    path: '/traffic',
    summary: 'List road segments with their latest speed and flow',
    access: 'guest',
    response: trafficSchema,
  }),
};
