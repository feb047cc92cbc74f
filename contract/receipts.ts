import { z } from 'zod';
import { downloadLinkSchema, downloadQuerySchema } from './downloads';
import { defineEndpoint } from './endpoint';
import { paymentSchema } from './payments';
import {
  centsSchema,
  createListSchema,
  idParamsSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
} from './primitives';

export const refundSchema = z.object({
  id: idSchema,
  amountCents: centsSchema,
  /** `deferred` waits for an ACH debit to settle; `cancelled` means that the debit was returned. */
  status: z.enum(['deferred', 'pending', 'succeeded', 'cancelled']),
  at: instantSchema,
});
export type Refund = z.infer<typeof refundSchema>;

export const paymentHistoryItemSchema = paymentSchema.extend({
  purpose: z.enum(['booking', 'extension', 'repayment']),
  /** Oldest first. */
  refunds: z.array(refundSchema),
});
export type PaymentHistoryItem = z.infer<typeof paymentHistoryItemSchema>;

/** The part of a payment that paid for one booking, with the period that it bought. */
export const receiptLineSchema = z.object({
  bookingId: idSchema,
  zoneName: z.string(),
  plate: z.string(),
  driverName: z.string().nullable(),
  reference: z.string().nullable(),
  start: instantSchema,
  end: instantSchema,
  subtotalCents: centsSchema,
  taxCents: centsSchema,
});
export type ReceiptLine = z.infer<typeof receiptLineSchema>;

export const receiptSchema = paymentHistoryItemSchema.extend({
  payerName: z.string(),
  payerCompany: z.string(),
  lines: z.array(receiptLineSchema),
  subtotalCents: centsSchema,
  taxCents: centsSchema,
  /** The charge arrived after its hold had expired, so it bought nothing and is refunded. */
  isLateCharge: z.boolean(),
  /** When the bank returned the ACH debit. */
  returnedAt: instantSchema.nullable(),
  /** In the user's language. `acceptedAt` is null for a debit under a standing authorization. */
  achAuthorization: z.object({ text: z.string(), acceptedAt: instantSchema.nullable() }).nullable(),
});
export type Receipt = z.infer<typeof receiptSchema>;

/** Also subtracts the refunds that wait for an ACH debit to settle. */
export function getTotalAfterRefunds(receipt: Receipt): number {
  return receipt.amountCents - receipt.refundedCents - receipt.deferredRefundCents;
}

export const receiptEndpoints = {
  listPayments: defineEndpoint({
    method: 'get',
    path: '/payments',
    summary: "List the user's payments with their refunds, newest first",
    access: 'user',
    query: pageQuerySchema,
    response: createListSchema(paymentHistoryItemSchema),
  }),
  getReceipt: defineEndpoint({
    method: 'get',
    path: '/payments/:id',
    summary: 'Get a payment with its lines, tax and refunds',
    access: 'user',
    params: idParamsSchema,
    response: receiptSchema,
  }),
  getReceiptPdf: defineEndpoint({
    method: 'get',
    path: '/payments/:id/receipt.pdf',
    summary: "Get a receipt as a PDF in the user's language",
    access: 'user',
    params: idParamsSchema,
    fileResponseType: 'application/pdf',
  }),
  createReceiptLink: defineEndpoint({
    method: 'post',
    path: '/payments/:id/receipt-link',
    summary: 'Issue a short-lived signed link to a PDF receipt',
    access: 'user',
    params: idParamsSchema,
    response: downloadLinkSchema,
  }),
  downloadReceipt: defineEndpoint({
    method: 'get',
    path: '/downloads/receipt.pdf',
    summary: 'Get the PDF receipt that a signed link names',
    access: 'guest',
    query: downloadQuerySchema,
    fileResponseType: 'application/pdf',
  }),
};
