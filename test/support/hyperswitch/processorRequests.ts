import { bankInputSchema } from '@/contract/paymentInput';
import { createProcessorId } from '@/server/features/payments/processorIds';
import { buildBankPayment, buildCardPayment, TEST_NOW } from '../parking';

export const BANK_SOURCE = { type: 'bank', bank: bankInputSchema.parse(buildBankPayment().bank) };

export function buildCardSource(number?) {
  return { type: 'card', ...buildCardPayment(number) };
}

/** $20.00 on a card that pays. */
export function buildChargeRequest(fields = {}) {
  return {
    paymentId: createProcessorId('pay'),
    customerId: '7f1c1f0e-52c4-4c5d-9a56-3f0d7a1b2c3d',
    source: buildCardSource(),
    consent: { acceptedAt: TEST_NOW, ipAddress: '203.0.113.7', userAgent: 'Drayside/1.0' },
    amountCents: 2000,
    orderNo: 'DS-100001',
    keepMethod: false,
    ...fields,
  };
}

export function buildRefundRequest({ paymentId }, amountCents) {
  return { refundId: createProcessorId('ref'), paymentId, amountCents };
}
