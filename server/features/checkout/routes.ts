import { randomUUID } from 'node:crypto';
import type { Request } from 'express';
import { checkoutEndpoints, type CheckoutResult } from '@/contract/checkout';
import type { ServerContext } from '@/server/context';
import { getFirstRow } from '@/server/db/rows';
import { ApiError } from '@/server/http/ApiError';
import { defineRoute } from '@/server/http/route';
import type { Session } from '../accounts/sessions';
import { runRateLimitedPayment } from '../payments/rateLimit';
import { readConsent } from '../payments/sources';
import { getAmountDue, payAmountDue } from './amountDue';
import { findCheckout, type Payer } from './attempts';
import { createBookings } from './createBookings';
import { extendBooking, getExtensionQuote } from './extension';

interface PaymentRequest extends Session {
  headers: { 'idempotency-key'?: string };
  httpRequest: Request;
}

export function runAsPayer(
  context: ServerContext,
  { user, headers, httpRequest }: PaymentRequest,
  pay: (payer: Payer) => Promise<CheckoutResult>,
): Promise<CheckoutResult> {
  const payer = {
    userId: user.id,
    idempotencyKey: headers['idempotency-key'] ?? randomUUID(),
    consent: readConsent(context, httpRequest),
  };
  return runRateLimitedPayment(context, user.id, () => pay(payer));
}

export const checkoutRoutes = [
  defineRoute(checkoutEndpoints.createBookings, (context, request) => {
    if (request.body.trucks && request.user.role !== 'dispatcher') {
      throw new ApiError('forbidden', 'Not allowed: trucks requires the dispatcher role');
    }
    return runAsPayer(context, request, (payer) => createBookings(context, payer, request.body));
  }),
  defineRoute(checkoutEndpoints.getCheckout, ({ db }, { user, params }) =>
    findCheckout(db, user.id, params.key),
  ),
  defineRoute(checkoutEndpoints.getExtensionQuote, (context, { user, params, query }) =>
    getExtensionQuote(context, user.id, params.id, query.end),
  ),
  defineRoute(checkoutEndpoints.extendBooking, async (context, request) => {
    const { bookings, payment } = await runAsPayer(context, request, (payer) =>
      extendBooking(context, payer, request.params.id, request.body),
    );
    return { booking: getFirstRow(bookings), payment };
  }),
  defineRoute(checkoutEndpoints.getAmountDue, ({ db }, { user, params }) =>
    getAmountDue(db, user.id, params.id),
  ),
  defineRoute(checkoutEndpoints.payAmountDue, (context, request) =>
    runAsPayer(context, request, (payer) =>
      payAmountDue(context, payer, request.params.id, request.body),
    ),
  ),
];
