import { z } from 'zod';
import { bookingSchema } from './bookings';
import { defineEndpoint } from './endpoint';
import { idempotencyKeySchema, paymentInputSchema } from './paymentInput';
import { paymentSchema, refusalSchema } from './payments';
import {
  centsSchema,
  createLineSchema,
  dateSchema,
  equipmentSchema,
  idParamsSchema,
  idSchema,
  instantInputSchema,
  plateSchema,
  powerSchema,
} from './primitives';
import { priceSchema, recurrenceSchema } from './quotes';
import { MAX_OCCURRENCES } from './rules/series';
import { MAX_FLEET_TRUCKS, ZONE_MODES } from './zones';

export const MAX_ORDER_CENTS = 100_000_000;
export const MAX_PENDING_ORDERS = 10;

export const referenceSchema = createLineSchema(60);

export const fleetTruckSchema = z.object({
  plate: plateSchema,
  driverName: createLineSchema(100).min(1),
  /** Defaults to the checkout's `equipment`. */
  equipment: equipmentSchema.optional(),
  reference: referenceSchema.optional(),
});

/** Carries `plate` for one truck, or `trucks` for a dispatcher's fleet. */
export const checkoutInputSchema = z
  .object({
    zoneId: idSchema,
    start: instantInputSchema,
    end: instantInputSchema,
    plate: plateSchema.optional(),
    trucks: z.array(fleetTruckSchema).min(1).max(MAX_FLEET_TRUCKS).optional(),
    equipment: equipmentSchema,
    power: powerSchema,
    recurrence: recurrenceSchema.nullish(),
    /** Port dates to omit from a series. */
    skipDates: z.array(dateSchema).max(MAX_OCCURRENCES).optional(),
    waitlistEntryId: idSchema.nullish(),
    /** A different total is refused as `price_changed`, with the new one in `details.totalCents`. */
    quotedTotalCents: centsSchema.optional(),
    reference: referenceSchema.nullish(),
    /** May be omitted only when the total is zero. */
    payment: paymentInputSchema.optional(),
  })
  .refine(({ plate, trucks }) => plate ?? trucks, { path: ['plate'], error: 'required' })
  .refine(({ plate, trucks }) => !(plate && trucks), { path: ['trucks'], error: 'invalid' })
  .superRefine(({ trucks = [] }, context) => {
    trucks.forEach(({ plate }, index) => {
      if (trucks.findIndex((truck) => truck.plate === plate) === index) return;
      context.addIssue({
        code: 'custom',
        path: ['trucks', index, 'plate'],
        message: 'duplicate_plate',
      });
    });
  });
export type CheckoutInput = z.output<typeof checkoutInputSchema>;

export const checkoutResultSchema = z.object({
  bookings: z.array(bookingSchema),
  payment: paymentSchema,
});
export type CheckoutResult = z.infer<typeof checkoutResultSchema>;

export const checkoutStateSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('pending') }),
  z.object({ status: z.literal('refused'), refusal: refusalSchema }),
  checkoutResultSchema.extend({ status: z.literal('completed') }),
]);
export type CheckoutState = z.infer<typeof checkoutStateSchema>;

/** `details` of `zone_full`. */
export const zoneFullDetailsSchema = z.object({ fullDates: z.array(dateSchema) });
/** `details` of `plate_overlap`. */
export const plateOverlapDetailsSchema = z.object({ plate: z.string(), orderNo: z.string() });

export const extensionInputSchema = z.object({
  end: instantInputSchema,
  quotedTotalCents: centsSchema.optional(),
  /** May be omitted only when the extension costs nothing. */
  payment: paymentInputSchema.optional(),
});
export type ExtensionInput = z.output<typeof extensionInputSchema>;

export const extensionQuoteSchema = priceSchema.extend({
  hasSpace: z.boolean(),
  mode: z.enum(ZONE_MODES),
});
export type ExtensionQuote = z.infer<typeof extensionQuoteSchema>;

const optionalKeyHeadersSchema = z.object({ 'idempotency-key': idempotencyKeySchema.optional() });

export const checkoutEndpoints = {
  createBookings: defineEndpoint({
    method: 'post',
    path: '/bookings',
    summary: 'Book or request a stay, a series or a fleet with one payment',
    access: 'user',
    headers: z.object({ 'idempotency-key': idempotencyKeySchema }),
    body: checkoutInputSchema,
    response: checkoutResultSchema,
    status: 201,
  }),
  getCheckout: defineEndpoint({
    method: 'get',
    path: '/checkouts/:key',
    summary: 'Find the outcome of a checkout, extension or repayment by its idempotency key',
    access: 'user',
    params: z.object({ key: idempotencyKeySchema }),
    response: checkoutStateSchema,
  }),
  getExtensionQuote: defineEndpoint({
    method: 'get',
    path: '/bookings/:id/extension-quote',
    summary: 'Quote an extension',
    access: 'user',
    params: idParamsSchema,
    query: z.object({ end: instantInputSchema }),
    response: extensionQuoteSchema,
  }),
  extendBooking: defineEndpoint({
    method: 'post',
    path: '/bookings/:id/extend',
    summary: 'Extend a stay; in an approval zone the returned booking is the new request',
    access: 'user',
    params: idParamsSchema,
    headers: optionalKeyHeadersSchema,
    body: extensionInputSchema,
    response: z.object({ booking: bookingSchema, payment: paymentSchema }),
  }),
  getAmountDue: defineEndpoint({
    method: 'get',
    path: '/bookings/:id/amount-due',
    summary: "Get the amount that paying again would cover for the booking's order or request",
    access: 'user',
    params: idParamsSchema,
    response: z.object({ totalCents: centsSchema, bookingCount: z.int() }),
  }),
  payAmountDue: defineEndpoint({
    method: 'post',
    path: '/bookings/:id/pay',
    summary: 'Pay again after a returned debit, or give a pending request another payment method',
    access: 'user',
    params: idParamsSchema,
    headers: optionalKeyHeadersSchema,
    body: z.object({ quotedTotalCents: centsSchema.optional(), payment: paymentInputSchema }),
    response: checkoutResultSchema,
  }),
};
