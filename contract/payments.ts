import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import { centsSchema, idSchema, instantSchema } from './primitives';

export const METHOD_TYPES = ['card', 'ach'] as const;
export type MethodType = (typeof METHOD_TYPES)[number];

export const PAYMENT_STATUSES = [
  'authorized',
  'processing',
  'succeeded',
  'failed',
  'partially_refunded',
  'refunded',
  'voided',
] as const;
export type PaymentStatus = (typeof PAYMENT_STATUSES)[number];

/** `details` of `payment_refused`. `reason` is the processor's own text. */
export const refusalSchema = z.object({
  kind: z.enum(['declined', 'authentication_required', 'processor_error', 'hold_expired']),
  reason: z.string(),
});
export type Refusal = z.infer<typeof refusalSchema>;

export const paymentSchema = z.object({
  id: idSchema,
  /** The first booking that the payment covers. */
  bookingId: idSchema,
  orderNo: z.string(),
  amountCents: centsSchema,
  /** Refunds issued. */
  refundedCents: centsSchema,
  /** Refunds that will be issued when this ACH debit settles. */
  deferredRefundCents: centsSchema,
  status: z.enum(PAYMENT_STATUSES),
  /** Such as "Visa •••• 4242". Empty when nothing was due. */
  method: z.string(),
  methodType: z.enum(METHOD_TYPES).nullable(),
  /** Path of the PDF receipt, which needs the owner's token or a signed link. */
  receiptUrl: z.string(),
  at: instantSchema,
});
export type Payment = z.infer<typeof paymentSchema>;

export const paymentWebhookEndpoints = {
  receivePaymentWebhook: defineEndpoint({
    method: 'post',
    path: '/webhooks/payments',
    summary: 'Receive a signed event from the payment switch',
    access: 'guest',
    rawRequestTypes: ['application/json'],
  }),
};
