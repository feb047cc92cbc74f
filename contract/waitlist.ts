import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import {
  centsSchema,
  createListSchema,
  dateSchema,
  equipmentSchema,
  idParamsSchema,
  idSchema,
  instantInputSchema,
  instantSchema,
  plateSchema,
  powerSchema,
} from './primitives';

export const MAX_WAITLIST_ENTRIES = 5;
export const OFFER_MINUTES = 15;

export const WAITLIST_STATUSES = ['waiting', 'offered', 'claimed', 'expired', 'left'] as const;
export type WaitlistStatus = (typeof WAITLIST_STATUSES)[number];

/** "Book it for me": claims an offer with a saved method when its total is within the limit. */
export const autoBookSchema = z.object({
  methodId: idSchema,
  plate: plateSchema,
  maxTotalCents: centsSchema,
});
export type AutoBook = z.infer<typeof autoBookSchema>;

export const waitlistEntrySchema = z.object({
  id: idSchema,
  userId: idSchema,
  /** Null when any matching zone will do. */
  zoneId: idSchema.nullable(),
  zoneName: z.string().nullable(),
  date: dateSchema,
  start: instantSchema,
  end: instantSchema,
  equipment: equipmentSchema,
  power: powerSchema,
  status: z.enum(WAITLIST_STATUSES),
  /** While waiting: 1 plus the older entries that compete for the same space. */
  position: z.int().nullable(),
  offeredZoneId: idSchema.nullable(),
  offeredZoneName: z.string().nullable(),
  offerExpiresAt: instantSchema.nullable(),
  autoBook: autoBookSchema.nullable(),
  bookingId: idSchema.nullable(),
});
export type WaitlistEntry = z.infer<typeof waitlistEntrySchema>;

export const waitlistInputSchema = z.object({
  zoneId: idSchema.nullish(),
  start: instantInputSchema,
  end: instantInputSchema,
  equipment: equipmentSchema,
  power: powerSchema,
  autoBook: autoBookSchema.nullish(),
});
export type WaitlistInput = z.output<typeof waitlistInputSchema>;

export const waitlistEndpoints = {
  listWaitlist: defineEndpoint({
    method: 'get',
    path: '/waitlist',
    summary: "List the user's open and recently ended waitlist entries",
    access: 'user',
    response: createListSchema(waitlistEntrySchema),
  }),
  joinWaitlist: defineEndpoint({
    method: 'post',
    path: '/waitlist',
    summary: 'Join the waitlist for a stay that has no free space',
    access: 'user',
    body: waitlistInputSchema,
    response: waitlistEntrySchema,
    status: 201,
  }),
  leaveWaitlist: defineEndpoint({
    method: 'delete',
    path: '/waitlist/:id',
    summary: 'Leave the waitlist or decline an offer',
    access: 'user',
    params: idParamsSchema,
  }),
};
