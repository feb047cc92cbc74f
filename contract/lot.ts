import { z } from 'zod';
import { bookingSchema, timelineEntrySchema } from './bookings';
import { checkoutResultSchema } from './checkout';
import { defineEndpoint } from './endpoint';
import {
  centsSchema,
  createLineSchema,
  createListSchema,
  equipmentSchema,
  idParamsSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
  reasonSchema,
} from './primitives';

/** A booking with the account that made it. */
export const staffBookingSchema = bookingSchema.extend({
  user: z.object({ name: z.string(), company: z.string(), phone: z.string() }),
});
export type StaffBooking = z.infer<typeof staffBookingSchema>;

/** One pending request, shown as its first booking. A series or a fleet is decided as one. */
export const approvalSchema = staffBookingSchema.extend({
  bookingId: idSchema,
  bookingCount: z.int(),
  plates: z.array(z.string()),
  /** Present when the trucks are not all of the first one's size. */
  equipmentSizes: z.array(equipmentSchema).optional(),
  lastEnd: instantSchema,
  requestTotalCents: centsSchema,
});
export type Approval = z.infer<typeof approvalSchema>;

/** The answer that an attendant gives a truck at the gate, most urgent first. */
export const GATE_VERDICTS = [
  'overstaying',
  'present',
  'admit',
  'unpaid',
  'early',
  'awaiting_approval',
  'ended',
  'not_booked',
] as const;
export type GateVerdict = (typeof GATE_VERDICTS)[number];

/** A truck can check in this long before its start, if the zone has a space until then. */
export const EARLY_CHECK_IN_MINUTES = 60;

export const gateBookingSchema = staffBookingSchema.extend({ verdict: z.enum(GATE_VERDICTS) });
export type GateBooking = z.infer<typeof gateBookingSchema>;

export const staffBookingDetailSchema = gateBookingSchema.extend({
  timeline: z.array(timelineEntrySchema),
  /** The refund that a staff cancellation would issue. */
  refundableCents: centsSchema,
});
export type StaffBookingDetail = z.infer<typeof staffBookingDetailSchema>;

/** `expected` covers stays that have started, or start within 12 hours, without a check-in. */
export const GATE_LISTS = ['expected', 'present', 'overstaying'] as const;
export type GateList = (typeof GATE_LISTS)[number];

const bookingIdParamsSchema = z.object({ bookingId: idSchema });
export const reasonInputSchema = z.object({ reason: reasonSchema });

export const lotEndpoints = {
  listApprovals: defineEndpoint({
    method: 'get',
    path: '/approvals',
    summary: 'List pending requests by start',
    access: 'staff',
    query: pageQuerySchema,
    response: createListSchema(approvalSchema).extend({ totalCount: z.int() }),
  }),
  approveRequest: defineEndpoint({
    method: 'post',
    path: '/approvals/:bookingId/approve',
    summary: 'Approve a request and collect its payment',
    access: 'staff',
    params: bookingIdParamsSchema,
    response: checkoutResultSchema,
  }),
  rejectRequest: defineEndpoint({
    method: 'post',
    path: '/approvals/:bookingId/reject',
    summary: 'Reject a request and void its authorization',
    access: 'staff',
    params: bookingIdParamsSchema,
    body: reasonInputSchema,
    response: checkoutResultSchema,
  }),
  lookUpAtGate: defineEndpoint({
    method: 'get',
    path: '/gate/lookup',
    summary: 'Find bookings by plate or order number, most relevant first',
    access: 'staff',
    query: z.object({ search: createLineSchema(40).min(1) }),
    response: createListSchema(gateBookingSchema),
  }),
  listGateBookings: defineEndpoint({
    method: 'get',
    path: '/gate/bookings',
    summary: 'List expected, present or overstaying trucks',
    access: 'staff',
    query: pageQuerySchema.extend({ list: z.enum(GATE_LISTS), zoneId: idSchema.optional() }),
    response: createListSchema(gateBookingSchema),
  }),
  checkInBooking: defineEndpoint({
    method: 'post',
    path: '/gate/bookings/:id/check-in',
    summary: 'Check a truck in',
    access: 'staff',
    params: idParamsSchema,
    response: gateBookingSchema,
  }),
  checkOutBooking: defineEndpoint({
    method: 'post',
    path: '/gate/bookings/:id/check-out',
    summary: 'Check a truck out, which ends its stay and frees its space',
    access: 'staff',
    params: idParamsSchema,
    response: gateBookingSchema,
  }),
  getStaffBooking: defineEndpoint({
    method: 'get',
    path: '/staff/bookings/:id',
    summary: "Get any user's booking with its timeline",
    access: 'staff',
    params: idParamsSchema,
    response: staffBookingDetailSchema,
  }),
  cancelBookingAsStaff: defineEndpoint({
    method: 'post',
    path: '/staff/bookings/:id/cancel',
    summary: 'Cancel a booking and refund it in full',
    access: 'staff',
    params: idParamsSchema,
    body: reasonInputSchema,
    response: z.object({ booking: gateBookingSchema, refundCents: centsSchema }),
  }),
  listOwedBookings: defineEndpoint({
    method: 'get',
    path: '/staff/owed',
    summary: 'List bookings left unpaid by a returned debit',
    access: 'staff',
    query: pageQuerySchema,
    response: createListSchema(gateBookingSchema).extend({ totalOwedCents: centsSchema }),
  }),
};
