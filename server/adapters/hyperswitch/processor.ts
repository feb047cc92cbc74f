import type { Logger } from 'pino';
import type { Clock } from '../clock';
import type { PaymentProcessor, ProcessorPayment } from '../paymentProcessor';
import { createHyperswitchClient, type HyperswitchClient } from './client';
import { buildChargeBody, buildSetupBody } from './requests';
import {
  isUnconfirmed,
  paymentResponseSchema,
  refundResponseSchema,
  toProcessorPayment,
  toProcessorRefund,
} from './responses';
import type { HyperswitchSettings } from './settings';
import { parseWebhook } from './webhooks';

const REFUSED_REQUEST: ProcessorPayment = {
  status: 'failed',
  refusal: { kind: 'processor_error', reason: 'The payment method could not be used.' },
};

export function createHyperswitchProcessor(
  settings: HyperswitchSettings,
  { clock, logger }: { clock: Clock; logger: Logger },
): PaymentProcessor {
  const createClient = () => createHyperswitchClient(settings, logger);

  async function sendPaymentCommand(client: HyperswitchClient, path: string, body: object) {
    const payment = await client.sendCommand(path, body, paymentResponseSchema);
    return payment && toProcessorPayment(payment, clock.now());
  }

  async function retrievePayment(
    client: HyperswitchClient,
    paymentId: string,
  ): Promise<ProcessorPayment | null> {
    const payment = await client.retrieveObject(`/payments/${paymentId}`, paymentResponseSchema);
    if (!payment) return null;
    if (!isUnconfirmed(payment)) return toProcessorPayment(payment, clock.now());
    // The call that created it may still be running. Only a cancellation proves that it is unpaid.
    const cancelled = await sendPaymentCommand(client, `/payments/${paymentId}/cancel`, {});
    return cancelled ?? { status: 'pending' };
  }

  async function createPayment(body: { payment_id: string }): Promise<ProcessorPayment> {
    const client = createClient();
    const created = await sendPaymentCommand(client, '/payments', {
      ...body,
      profile_id: settings.HYPERSWITCH_PROFILE_ID,
    });
    // A repeated id is refused without the first result.
    return created ?? (await retrievePayment(client, body.payment_id)) ?? REFUSED_REQUEST;
  }

  async function updatePayment(
    paymentId: string,
    action: 'capture' | 'cancel',
    body: object,
  ): Promise<ProcessorPayment> {
    const client = createClient();
    const payment =
      (await sendPaymentCommand(client, `/payments/${paymentId}/${action}`, body)) ??
      (await retrievePayment(client, paymentId));
    if (!payment) throw new Error(`Hyperswitch has no payment ${paymentId}`);
    return payment;
  }

  return {
    chargePayment: (request) => createPayment(buildChargeBody(request, 'automatic')),
    authorizePayment: (request) => createPayment(buildChargeBody(request, 'manual')),
    saveMethod: (request) => createPayment(buildSetupBody(request)),
    capturePayment: (paymentId, amountCents) =>
      updatePayment(paymentId, 'capture', { amount_to_capture: amountCents }),
    voidPayment: (paymentId) => updatePayment(paymentId, 'cancel', {}),
    findPayment: (paymentId) => retrievePayment(createClient(), paymentId),
    async refundPayment({ refundId, paymentId, amountCents }) {
      const client = createClient();
      const body = { refund_id: refundId, payment_id: paymentId, amount: amountCents };
      const refund =
        (await client.sendCommand('/refunds', body, refundResponseSchema)) ??
        (await client.retrieveObject(`/refunds/${refundId}`, refundResponseSchema));
      return refund ? toProcessorRefund(refund) : { status: 'failed' };
    },
    async findRefund(refundId) {
      const refund = await createClient().retrieveObject(
        `/refunds/${refundId}`,
        refundResponseSchema,
      );
      return refund && toProcessorRefund(refund);
    },
    removeMethod: (methodRef) =>
      createClient().deleteObject(`/payment_methods/${encodeURIComponent(methodRef)}`),
    parseWebhook: (rawBody, headers) =>
      parseWebhook(settings.HYPERSWITCH_WEBHOOK_KEY, rawBody, headers),
  };
}
