import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import { createLineSchema, createListSchema, idSchema, instantSchema } from './primitives';

export const MAX_LISTED_VESSELS = 2000;
const MAX_VESSEL_SEARCH_LENGTH = 100;

export const VESSEL_PHASES = ['en_route', 'at_port', 'arriving', 'departing'] as const;
export type VesselPhase = (typeof VESSEL_PHASES)[number];

export const vesselSchema = z.object({
  id: idSchema,
  name: z.string(),
  voyage: z.string(),
  terminalId: idSchema,
  terminalName: z.string(),
  phase: z.enum(VESSEL_PHASES),
  eta: instantSchema.nullable(),
  etd: instantSchema.nullable(),
  /** Actual time of arrival. */
  ata: instantSchema.nullable(),
  berth: z.string().nullable(),
});
export type Vessel = z.infer<typeof vesselSchema>;

const vesselQuerySchema = z.object({
  phase: z
    .string()
    .toLowerCase()
    .pipe(z.enum([...VESSEL_PHASES, '']))
    .optional(),
  /** Part of a vessel's name or voyage. Case, accents and punctuation are ignored. */
  search: createLineSchema(MAX_VESSEL_SEARCH_LENGTH).optional(),
});
export type VesselQuery = z.output<typeof vesselQuerySchema>;

const vesselListSchema = createListSchema(vesselSchema).extend({
  /** When a schedule was last delivered. */
  updatedAt: instantSchema.nullable(),
});
export type VesselList = z.infer<typeof vesselListSchema>;

export const vesselEndpoints = {
  listVessels: defineEndpoint({
    method: 'get',
    path: '/vessels',
    summary: 'List the vessel calls that have not departed, next movement first',
    access: 'guest',
    query: vesselQuerySchema,
    response: vesselListSchema,
  }),
};
