import type { z } from 'zod';
import {
  checkoutEndpoints,
  type checkoutInputSchema,
  type CheckoutResult,
} from '@/contract/checkout';
import type { PaymentInput } from '@/contract/paymentInput';
import { callEndpoint, PAYMENT_TIMEOUT_MS } from '@/src/api/client';

export interface PaymentTerms {
  quotedTotalCents: number;
  /** Undefined when the total is zero. */
  payment: PaymentInput | undefined;
}

/** What a payment is for. `end` is an ISO 8601 instant. */
export type Purchase =
  | { type: 'checkout'; input: Omit<z.input<typeof checkoutInputSchema>, keyof PaymentTerms> }
  | { type: 'extension'; bookingId: string; end: string }
  | { type: 'amountDue'; bookingId: string };

export async function sendPurchase(
  purchase: Purchase,
  terms: PaymentTerms,
  idempotencyKey: string,
): Promise<CheckoutResult> {
  const headers = { 'idempotency-key': idempotencyKey };
  const options = { timeoutMs: PAYMENT_TIMEOUT_MS };
  if (purchase.type === 'checkout') {
    const body = { ...purchase.input, ...terms };
    return callEndpoint(checkoutEndpoints.createBookings, { headers, body }, options);
  }

  const params = { id: purchase.bookingId };
  if (purchase.type === 'amountDue') {
    const body = { ...terms, payment: terms.payment ?? {} };
    return callEndpoint(checkoutEndpoints.payAmountDue, { params, headers, body }, options);
  }
  const body = { ...terms, end: purchase.end };
  const { booking, payment } = await callEndpoint(
    checkoutEndpoints.extendBooking,
    { params, headers, body },
    options,
  );
  return { bookings: [booking], payment };
}
