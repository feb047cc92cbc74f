import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import { latitudeSchema, longitudeSchema, polygonSchema } from './geometry';
import {
  centsSchema,
  createLineSchema,
  createListSchema,
  createTextSchema,
  dateSchema,
  equipmentSchema,
  idParamsSchema,
  idSchema,
  instantInputSchema,
  instantSchema,
  powerSchema,
  reasonSchema,
} from './primitives';
import { frequencySchema, quoteSchema } from './quotes';

export const MAX_ZONE_SPACES = 10_000;
export const MAX_FLEET_TRUCKS = 25;
export const MAX_CLOSURE_DAYS = 366;

export const ZONE_MODES = ['instant', 'approval'] as const;
export type ZoneMode = (typeof ZONE_MODES)[number];

export const AMENITIES = [
  'restrooms',
  'showers',
  'security',
  'lighting',
  'fenced',
  'wifi',
  'food',
  'scale',
] as const;
export type Amenity = (typeof AMENITIES)[number];

function createSetSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z
    .array(itemSchema)
    .max(20)
    .overwrite((items) => [...new Set(items)]);
}

const zoneFieldsSchema = z.object({
  name: createLineSchema(80).min(1),
  lat: latitudeSchema,
  lon: longitudeSchema,
  polygon: polygonSchema,
  sizes: createSetSchema(equipmentSchema).min(1, 'required'),
  power: createSetSchema(powerSchema).min(1, 'required'),
  totalSpaces: z.int().min(1).max(MAX_ZONE_SPACES),
  hourlyRateCents: centsSchema.max(100_000),
  dailyCapCents: centsSchema.max(10_000_000),
  mode: z.enum(ZONE_MODES),
  cancelWindowHours: z.int().min(0).max(720),
  amenities: createSetSchema(z.enum(AMENITIES)),
  /** Lot rules in English, one per line. */
  rules: createTextSchema(2000),
  /** The same in Spanish; `rules` is shown when this is empty. */
  rulesEs: createTextSchema(2000),
});

export const zoneSchema = zoneFieldsSchema.extend({
  id: idSchema,
  retiredAt: instantSchema.nullable(),
});
export type Zone = z.infer<typeof zoneSchema>;

/** `lat` and `lon` default to the center of `polygon`. */
export const zoneInputSchema = zoneFieldsSchema.partial({
  lat: true,
  lon: true,
  amenities: true,
  rules: true,
  rulesEs: true,
});
export type ZoneInput = z.output<typeof zoneInputSchema>;

export const zonePatchSchema = zoneFieldsSchema.extend({ retired: z.boolean() }).partial();
export type ZonePatch = z.output<typeof zonePatchSchema>;

const stayQuerySchema = z.object({
  start: instantInputSchema,
  end: instantInputSchema,
  /** `freq` and `until` together describe a series. */
  freq: frequencySchema.optional(),
  until: dateSchema.optional(),
});
export type StayQuery = z.output<typeof stayQuerySchema>;

export const zoneResultSchema = zoneSchema.extend({
  /** For a series, the minimum over its occurrences. */
  freeSpaces: z.int(),
  /** Port dates of the occurrences that have no free space. */
  fullDates: z.array(dateSchema),
  quote: quoteSchema,
});
export type ZoneResult = z.infer<typeof zoneResultSchema>;

export const zoneQuoteSchema = zoneResultSchema.extend({
  /** The quoted stays, without `skipDates`. */
  occurrences: z.array(
    z.object({ start: instantSchema, end: instantSchema, cancelDeadline: instantSchema }),
  ),
});
export type ZoneQuote = z.infer<typeof zoneQuoteSchema>;

export const closureSchema = z.object({
  id: idSchema,
  zoneId: idSchema,
  start: instantSchema,
  end: instantSchema,
  spaces: z.int(),
  reason: z.string(),
});
export type Closure = z.infer<typeof closureSchema>;

export const closureInputSchema = z.object({
  start: instantInputSchema,
  end: instantInputSchema,
  spaces: z.int().min(1).max(MAX_ZONE_SPACES),
  reason: reasonSchema,
});
export type ClosureInput = z.output<typeof closureInputSchema>;

export const occupancySchema = z.object({
  totalSpaces: z.int(),
  /** Peak use on each port date, from today. */
  items: z.array(z.object({ date: dateSchema, peakUse: z.int() })),
});
export type Occupancy = z.infer<typeof occupancySchema>;

/** `details` of `bookings_stranded`. `bookings` holds the first 100 of `bookingCount`. */
export const strandedDetailsSchema = z.object({
  bookingCount: z.int(),
  bookings: z.array(
    z.object({
      id: idSchema,
      orderNo: z.string(),
      plate: z.string(),
      start: instantSchema,
      end: instantSchema,
    }),
  ),
});
export type StrandedDetails = z.infer<typeof strandedDetailsSchema>;

export const zoneEndpoints = {
  searchZones: defineEndpoint({
    method: 'get',
    path: '/zones',
    summary: 'Search zones with their free spaces and price for a stay or a series',
    access: 'guest',
    query: stayQuerySchema.extend({
      equipment: equipmentSchema.optional(),
      power: powerSchema.optional(),
    }),
    response: createListSchema(zoneResultSchema),
  }),
  getZone: defineEndpoint({
    method: 'get',
    path: '/zones/:id',
    summary: 'Get a zone',
    access: 'guest',
    params: idParamsSchema,
    response: zoneSchema,
  }),
  getZoneQuote: defineEndpoint({
    method: 'get',
    path: '/zones/:id/quote',
    summary: 'Quote a checkout; fullDates lists the dates with fewer free spaces than truckCount',
    access: 'guest',
    params: idParamsSchema,
    query: stayQuerySchema.extend({
      truckCount: z.coerce.number<number>().int().min(1).max(MAX_FLEET_TRUCKS).default(1),
      /** Comma-separated port dates to omit from a series. */
      skipDates: z
        .string()
        .max(600)
        .transform((text) => text.split(',').filter(Boolean))
        .pipe(z.array(dateSchema))
        .optional(),
    }),
    response: zoneQuoteSchema,
  }),
  listAllZones: defineEndpoint({
    method: 'get',
    path: '/staff/zones',
    summary: 'List every zone, retired ones included',
    access: 'staff',
    response: createListSchema(zoneSchema),
  }),
  createZone: defineEndpoint({
    method: 'post',
    path: '/zones',
    summary: 'Create a zone',
    access: 'staff',
    body: zoneInputSchema,
    response: zoneSchema,
    status: 201,
  }),
  updateZone: defineEndpoint({
    method: 'patch',
    path: '/zones/:id',
    summary: 'Edit, retire or reopen a zone',
    access: 'staff',
    params: idParamsSchema,
    body: zonePatchSchema,
    response: zoneSchema,
  }),
  getZoneOccupancy: defineEndpoint({
    method: 'get',
    path: '/zones/:id/occupancy',
    summary: 'Get the peak use of a zone on each coming day',
    access: 'staff',
    params: idParamsSchema,
    query: z.object({ dayCount: z.coerce.number<number>().int().min(1).max(60).default(14) }),
    response: occupancySchema,
  }),
  listClosures: defineEndpoint({
    method: 'get',
    path: '/zones/:id/closures',
    summary: 'List the current and coming closures of a zone',
    access: 'staff',
    params: idParamsSchema,
    response: createListSchema(closureSchema),
  }),
  createClosure: defineEndpoint({
    method: 'post',
    path: '/zones/:id/closures',
    summary: 'Close some spaces of a zone for a period',
    access: 'staff',
    params: idParamsSchema,
    body: closureInputSchema,
    response: closureSchema,
    status: 201,
  }),
  liftClosure: defineEndpoint({
    method: 'delete',
    path: '/closures/:id',
    summary: 'Lift a closure',
    access: 'staff',
    params: idParamsSchema,
  }),
};
