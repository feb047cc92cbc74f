import type { ProcessorPayment } from '@/server/adapters/paymentProcessor';
import type { StorageContext } from '@/server/context';
import { lockUser } from '@/server/db/locks';
import { runCapacityTransaction } from '../capacity/capacityTransaction';
import type { CapacityScope } from '../capacity/scope';
import { insertSavedMethod } from '../payment-methods/savedMethods';
import { recordAuthorization } from './recordAuthorization';
import { recordCollection, type SettledPayment } from './recordCollection';
import {
  expireUnresolvedHold,
  getLateArrivalCheck,
  PROCESSOR_ERROR_REFUSAL,
  recordRefusal,
  recordReturn,
} from './recordFailure';
import { getPayment, isPaymentInFlight, updatePayment } from './records';
import { issueDeferredRefunds } from './refunds';
import { releaseRequestPayments } from './requestPayments';
import type { PaymentRow } from './tables';

/** The processor's view of a payment; null when it has never seen it. */
export type ProcessorState = ProcessorPayment | null;

function interpretStatus(payment: PaymentRow, state: ProcessorState): ProcessorPayment['status'] {
  if (!state) return 'failed';
  const { status, methodRef } = state;
  if (
    payment.operation === 'save_method' &&
    ['authorized', 'processing', 'succeeded'].includes(status)
  ) {
    if (methodRef) return 'authorized';
    return status === 'processing' ? 'pending' : 'failed';
  }
  return status === 'processing' && payment.methodType !== 'ach' ? 'pending' : status;
}

/** Stores the reusable reference that the processor returned for a new card or bank account. */
async function retainMethod(
  { tx, now }: CapacityScope,
  payment: PaymentRow,
  methodRef: string | undefined,
): Promise<PaymentRow> {
  const { userId, methodType: type, methodLabel: label, methodLast4: last4, consent } = payment;
  if (!methodRef || payment.methodRef || !payment.methodRetention) return payment;
  if (payment.methodRetention === 'saved' && type && label && last4) {
    await insertSavedMethod(tx, {
      userId,
      type,
      label,
      last4,
      consent,
      providerRef: methodRef,
      createdAt: now,
    });
  }
  return updatePayment(tx, payment, { methodRef });
}

function stopChecking({ tx }: CapacityScope, payment: PaymentRow): PaymentRow {
  return updatePayment(tx, payment, { operation: null, nextCheckAt: null });
}

/** After collection, only an ACH debit can change: it settles or is returned. */
async function updateCollectedPayment(
  scope: CapacityScope,
  payment: PaymentRow,
  state: ProcessorState,
): Promise<PaymentRow> {
  if (payment.methodType !== 'ach' || payment.returnedAt) return stopChecking(scope, payment);
  if (!state) return payment;
  if (state.status === 'failed' || state.status === 'voided') {
    return recordReturn(scope, payment, state.refusal ?? PROCESSOR_ERROR_REFUSAL);
  }
  if (state.status !== 'succeeded') return payment;
  return issueDeferredRefunds(
    scope,
    updatePayment(scope.tx, payment, { status: 'succeeded', nextCheckAt: null }),
  );
}

async function updateUncollectedPayment(
  scope: CapacityScope,
  payment: PaymentRow,
  state: ProcessorState,
): Promise<SettledPayment> {
  const status = interpretStatus(payment, state);
  switch (status) {
    case 'pending':
      return expireUnresolvedHold(scope, payment);
    case 'authorized':
      if (payment.status === 'authorized' || payment.status === 'voided') {
        return payment.operation ? payment : stopChecking(scope, payment);
      }
      return recordAuthorization(scope, await retainMethod(scope, payment, state?.methodRef));
    case 'processing':
    case 'succeeded':
      return recordCollection(scope, await retainMethod(scope, payment, state?.methodRef), status);
    case 'failed':
    case 'voided': {
      const nextCheckAt = state ? null : getLateArrivalCheck(payment, scope.now);
      if (!isPaymentInFlight(payment))
        return updatePayment(scope.tx, payment, { operation: null, nextCheckAt });
      return recordRefusal(scope, payment, state?.refusal ?? PROCESSOR_ERROR_REFUSAL, nextCheckAt);
    }
  }
}

/**
 * Brings a payment and its bookings in line with `state`, which was read for the payment as it was
 * in `snapshot`. Replies, lookups and webhooks all end here, in any order and any number of times.
 * Returns the payment, or the new charge that replaces a lapsed authorization.
 */
export function applyProcessorState(
  context: StorageContext,
  snapshot: PaymentRow,
  state: ProcessorState,
): Promise<SettledPayment> {
  return runCapacityTransaction(context, async (scope) => {
    lockUser(scope.tx, snapshot.userId);
    const payment = await getPayment(scope.tx, snapshot.id);
    if (payment.processorPaymentId !== snapshot.processorPaymentId) return payment;
    if (payment.chargedAt) return updateCollectedPayment(scope, payment, state);

    const updated = await updateUncollectedPayment(scope, payment, state);
    if (payment.isRequest) await releaseRequestPayments(scope, payment);
    return updated;
  });
}
