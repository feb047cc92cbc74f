import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import { paymentSchema } from './payments';
import {
  centsSchema,
  createLineSchema,
  createListSchema,
  equipmentSchema,
  idParamsSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
  plateSchema,
  powerSchema,
} from './primitives';
import { priceSchema, ratesSchema, recurrenceSchema } from './quotes';

export const BOOKING_STATUSES = [
  'pending_approval',
  'confirmed',
  'rejected',
  'active',
  'completed',
  'cancelled',
  'expired',
] as const;
export type BookingStatus = (typeof BOOKING_STATUSES)[number];

export const TIMELINE_EVENTS = [
  'requested',
  'confirmed',
  'approved',
  'rejected',
  'withdrawn',
  'expired',
  'started',
  'completed',
  'left_early',
  'cancelled',
  'cancelled_by_staff',
  'cancelled_unpaid',
  'extended',
  'plate_changed',
  'checked_in',
  'checked_out',
  'payment_failed',
  'payment_returned',
  'repaid',
] as const;
export type TimelineEvent = (typeof TIMELINE_EVENTS)[number];

export const bookingSchema = z.object({
  id: idSchema,
  orderNo: z.string(),
  userId: idSchema,
  zoneId: idSchema,
  zoneName: z.string(),
  zoneLat: z.number(),
  zoneLon: z.number(),
  /** Assigned when the stay starts. */
  spaceNo: z.string().nullable(),
  plate: z.string(),
  equipment: equipmentSchema,
  power: powerSchema,
  start: instantSchema,
  end: instantSchema,
  recurrence: recurrenceSchema.nullable(),
  seriesId: idSchema.nullable(),
  status: z.enum(BOOKING_STATUSES),
  ...ratesSchema.shape,
  ...priceSchema.shape,
  paymentId: idSchema,
  /** Unpaid after a returned ACH debit. */
  owedCents: centsSchema,
  /** The charge on approval failed, so the request needs another payment method. */
  needsPaymentMethod: z.boolean(),
  rejectReason: z.string().nullable(),
  /** Inclusive. A pending request can be withdrawn after it too. */
  cancelDeadline: instantSchema,
  driverName: z.string().nullable(),
  reference: z.string().nullable(),
  /** Set on a request to extend another booking. Approval merges it into that booking. */
  extendsBookingId: idSchema.nullable(),
  checkedInAt: instantSchema.nullable(),
  checkedOutAt: instantSchema.nullable(),
  createdAt: instantSchema,
});
export type Booking = z.infer<typeof bookingSchema>;

export const timelineEntrySchema = z.object({
  event: z.enum(TIMELINE_EVENTS),
  /** The booking's status after the event. */
  status: z.enum(BOOKING_STATUSES),
  /** The staff member's reason, or the new plate. */
  note: z.string().nullable(),
  at: instantSchema,
});
export type TimelineEntry = z.infer<typeof timelineEntrySchema>;

/** `later` covers one truck's stays from this one on, and `fleet` those of every truck booked with it. */
export const CANCEL_SCOPES = ['one', 'later', 'fleet'] as const;
export type CancelScope = (typeof CANCEL_SCOPES)[number];

const cancelPreviewSchema = z.object({ bookingCount: z.int(), refundCents: centsSchema });

export const bookingDetailSchema = bookingSchema.extend({
  timeline: z.array(timelineEntrySchema),
  /** Every payment with a share in this booking, oldest first. */
  payments: z.array(paymentSchema),
  /** The effect of each cancel scope; null when the booking cannot be cancelled. */
  cancelPreview: z
    .object({
      one: cancelPreviewSchema,
      later: cancelPreviewSchema,
      /** Absent when it would cover no other truck. */
      fleet: cancelPreviewSchema.optional(),
    })
    .nullable(),
  /** An extension request that awaits approval. */
  pendingExtension: z.object({ id: idSchema, end: instantSchema }).nullable(),
});
export type BookingDetail = z.infer<typeof bookingDetailSchema>;

/**
 * `requests` holds pending, rejected and expired requests; `past`, completed and cancelled stays.
 * A truck that is still checked in is always in `active`.
 */
export const BOOKING_TABS = ['active', 'upcoming', 'past', 'requests'] as const;
export type BookingTab = (typeof BOOKING_TABS)[number];

export const bookingEndpoints = {
  listBookings: defineEndpoint({
    method: 'get',
    path: '/bookings',
    summary: "List the user's bookings; search matches plate, driver, reference or order number",
    access: 'user',
    query: pageQuerySchema.extend({
      tab: z.enum(BOOKING_TABS).optional(),
      search: createLineSchema(80).optional(),
    }),
    response: createListSchema(bookingSchema),
  }),
  getBooking: defineEndpoint({
    method: 'get',
    path: '/bookings/:id',
    summary: 'Get a booking with its timeline and payments',
    access: 'user',
    params: idParamsSchema,
    response: bookingDetailSchema,
  }),
  cancelBooking: defineEndpoint({
    method: 'post',
    path: '/bookings/:id/cancel',
    summary:
      'Cancel a booking or withdraw a request, alone or with the rest of its series or fleet',
    access: 'user',
    params: idParamsSchema,
    body: z.object({ scope: z.enum(CANCEL_SCOPES).default('one') }),
    response: z.object({ bookings: z.array(bookingSchema), refundCents: centsSchema }),
  }),
  changePlate: defineEndpoint({
    method: 'patch',
    path: '/bookings/:id',
    summary: 'Change the plate before check-in',
    access: 'user',
    params: idParamsSchema,
    body: z.object({ plate: plateSchema }),
    response: bookingSchema,
  }),
  leaveEarly: defineEndpoint({
    method: 'post',
    path: '/bookings/:id/leave',
    summary: 'End an active stay now and free its space, without a refund',
    access: 'user',
    params: idParamsSchema,
    response: bookingSchema,
  }),
};
