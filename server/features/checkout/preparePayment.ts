import { MAX_ORDER_CENTS } from '@/contract/checkout';
import type { ServerContext } from '@/server/context';
import { insertAndReturnRow } from '@/server/db/preparedWrites';
import { ApiError } from '@/server/http/ApiError';
import type { CapacityScope } from '../capacity/scope';
import { createProcessorId } from '../payments/processorIds';
import { buildOperationColumns } from '../payments/records';
import { resolveMethod, type ResolvedMethod } from '../payments/sources';
import {
  payments,
  type NewPayment,
  type PaymentOperation,
  type PaymentRow,
} from '../payments/tables';
import type { Attempt, PreparedPayment } from './attempts';

export type PaymentTerms = Pick<
  NewPayment,
  'purpose' | 'isRequest' | 'orderNo' | 'checkoutId' | 'bookingId' | 'amountCents'
>;

function assertAmountAccepted({ quotedTotalCents }: Attempt, totalCents: number): void {
  if (totalCents > MAX_ORDER_CENTS) {
    throw new ApiError('order_too_large', `An order may total at most ${MAX_ORDER_CENTS} cents`);
  }
  if (quotedTotalCents !== undefined && quotedTotalCents !== totalCents) {
    throw new ApiError('price_changed', `The total is now ${totalCents} cents`, {
      details: { totalCents },
    });
  }
}

function chooseOperation(isRequest: boolean, method: ResolvedMethod | undefined): PaymentOperation {
  if (!isRequest) return 'charge';
  return method?.type === 'ach' ? 'save_method' : 'authorize';
}

function chooseRetention(attempt: Attempt, isRequest: boolean): PaymentRow['methodRetention'] {
  if (attempt.paymentInput?.save) return 'saved';
  return isRequest ? 'temporary' : null;
}

function buildMethodColumns(
  attempt: Attempt,
  isRequest: boolean,
  { source, type, label, last4 }: ResolvedMethod,
) {
  const methodRetention = source.type === 'saved' ? null : chooseRetention(attempt, isRequest);
  return {
    processorPaymentId: createProcessorId('pay'),
    methodType: type,
    methodLabel: label,
    methodLast4: last4,
    methodRef: source.type === 'saved' ? source.methodRef : null,
    methodRetention,
    consent: type === 'ach' || methodRetention ? attempt.consent : null,
  };
}

/** Records the payment of `attempt` before the processor is called. The caller adds its shares. */
export async function preparePayment(
  context: ServerContext,
  { tx, now }: CapacityScope,
  attempt: Attempt,
  terms: PaymentTerms,
): Promise<PreparedPayment> {
  const { userId, idempotencyKey, requestHash, paymentInput } = attempt;
  assertAmountAccepted(attempt, terms.amountCents);
  const method =
    terms.amountCents > 0 ? await resolveMethod(context, tx, userId, paymentInput) : undefined;
  const payment = await insertAndReturnRow(tx, payments, {
    ...terms,
    ...buildOperationColumns(chooseOperation(terms.isRequest, method), now),
    ...(method && buildMethodColumns(attempt, terms.isRequest, method)),
    userId,
    idempotencyKey,
    requestHash,
    status: 'pending',
    createdAt: now,
  });
  return { payment, source: method?.source };
}
