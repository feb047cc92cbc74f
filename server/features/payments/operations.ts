import type { PaymentProcessor, PaymentSource } from '@/server/adapters/paymentProcessor';
import type { ServerContext } from '@/server/context';
import type { SettledPayment } from './recordCollection';
import { PROCESSOR_ERROR_REFUSAL } from './recordFailure';
import { getPayment } from './records';
import { applyProcessorState, type ProcessorState } from './settlement';
import type { PaymentRow } from './tables';

// No function here holds a database lock while it waits for the processor.

async function callProcessor(
  processor: PaymentProcessor,
  payment: PaymentRow,
  newSource?: PaymentSource,
): Promise<ProcessorState> {
  const { operation, processorPaymentId: paymentId, amountCents, methodRef } = payment;
  if (!paymentId) return { status: operation === 'authorize' ? 'authorized' : 'succeeded' };
  if (operation === 'capture') return processor.capturePayment(paymentId, amountCents);
  if (operation === 'void') return processor.voidPayment(paymentId);

  const source = newSource ?? (methodRef ? { type: 'saved' as const, methodRef } : undefined);
  if (!source) return { status: 'failed', refusal: PROCESSOR_ERROR_REFUSAL };
  const setup = { paymentId, customerId: payment.userId, source, consent: payment.consent };
  if (operation === 'save_method') {
    return source.type === 'saved'
      ? { status: 'authorized', methodRef: source.methodRef }
      : processor.saveMethod(setup);
  }
  const request = {
    ...setup,
    amountCents,
    orderNo: payment.orderNo,
    keepMethod: source.type !== 'saved' && payment.methodRetention !== null,
  };
  return operation === 'authorize'
    ? processor.authorizePayment(request)
    : processor.chargePayment(request);
}

/** Looks the payment up, and repeats a capture or void that did not take effect. Never rejects. */
async function lookUpState(
  { payments: processor, logger }: ServerContext,
  payment: PaymentRow,
): Promise<ProcessorState> {
  try {
    if (!payment.processorPaymentId) return await callProcessor(processor, payment);
    const state = await processor.findPayment(payment.processorPaymentId);
    const needsRepeat =
      state?.status === 'authorized' &&
      (payment.operation === 'capture' || payment.operation === 'void');
    return needsRepeat ? await callProcessor(processor, payment) : state;
  } catch (error) {
    logger.warn({ error, paymentId: payment.id }, 'Payment lookup failed');
    return { status: 'pending' };
  }
}

async function settlePayment(
  context: ServerContext,
  payment: PaymentRow,
  state: ProcessorState,
): Promise<SettledPayment> {
  const result = await applyProcessorState(context, payment, state);
  return result.id === payment.id ? result : executePayment(context, result);
}

/**
 * Makes the call recorded in `payment.operation` and applies its result. A payment of zero has no
 * processor id and needs no call. `newSource` carries card or bank numbers, which are never stored.
 */
export async function executePayment(
  context: ServerContext,
  payment: PaymentRow,
  newSource?: PaymentSource,
): Promise<SettledPayment> {
  const state = await callProcessor(context.payments, payment, newSource).catch(
    (error: unknown) => {
      context.logger.warn({ error, paymentId: payment.id }, 'Payment call failed');
      return lookUpState(context, payment);
    },
  );
  return settlePayment(context, payment, state);
}

export async function reconcilePayment(
  context: ServerContext,
  { paymentId }: { paymentId: string },
): Promise<void> {
  const payment = await getPayment(context.db, paymentId);
  if (!payment.processorPaymentId && !payment.operation) return;
  await settlePayment(context, payment, await lookUpState(context, payment));
}
