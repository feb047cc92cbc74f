import { z } from 'zod';
import type { Refusal } from '@/contract/payments';
import type { ProcessorPayment, ProcessorRefund } from '../paymentProcessor';

export const paymentResponseSchema = z.object({
  status: z.string(),
  payment_method: z.string().nullish(),
  payment_method_id: z.string().nullish(),
  capture_before: z.string().nullish(),
  issuer_error_message: z.string().nullish(),
  error_message: z.string().nullish(),
  unified_message: z.string().nullish(),
  disputes: z.array(z.object({ dispute_status: z.string() })).nullish(),
});
export type PaymentResponse = z.infer<typeof paymentResponseSchema>;

export const refundResponseSchema = z.object({ status: z.string() });

/** Any other status, such as one that needs staff or that a later version adds, is `pending`. */
const PAYMENT_STATUSES: Record<string, ProcessorPayment['status']> = {
  succeeded: 'succeeded',
  partially_captured: 'succeeded',
  // Each payment is captured once, so this must not invite another capture.
  partially_captured_and_capturable: 'succeeded',
  requires_capture: 'authorized',
  processing: 'processing',
  cancelled: 'voided',
  cancelled_post_capture: 'voided',
  expired: 'voided',
};

const MAX_REASON_LENGTH = 200;

/** The reason is stored and shown, and a connector's text can quote a card or bank number. */
function getDeclineReason(payment: PaymentResponse): string {
  const text = payment.issuer_error_message || payment.error_message || payment.unified_message;
  if (!text) return 'The payment was declined.';
  return text
    .replace(/\d(?:[ .-]?\d){2,}/g, '••••')
    .slice(0, MAX_REASON_LENGTH)
    .replace(/\p{C}+/gu, ' ');
}

/** A debit that is returned after it settled keeps its status and gains a dispute. */
function isReturnedDebit({ payment_method: method, disputes }: PaymentResponse): boolean {
  const hasStandingDispute = disputes?.some(
    ({ dispute_status: status }) => status !== 'dispute_won' && status !== 'dispute_cancelled',
  );
  return method === 'bank_debit' && hasStandingDispute === true;
}

function findRefusal(payment: PaymentResponse): Refusal | undefined {
  if (payment.status === 'failed') return { kind: 'declined', reason: getDeclineReason(payment) };
  if (isReturnedDebit(payment)) return { kind: 'declined', reason: 'The bank returned the debit.' };
  // Nobody is given the redirect address, so such a payment can never complete.
  if (payment.status !== 'requires_customer_action') return undefined;
  return payment.payment_method === 'bank_debit'
    ? { kind: 'declined', reason: 'This bank account could not be verified.' }
    : { kind: 'authentication_required', reason: 'This card requires 3-D Secure.' };
}

/** Whether the payment was created but has not been sent to a connector. */
export function isUnconfirmed({ status }: PaymentResponse): boolean {
  return status === 'requires_payment_method' || status === 'requires_confirmation';
}

export function toProcessorPayment(payment: PaymentResponse, now: Date): ProcessorPayment {
  const refusal = findRefusal(payment);
  if (refusal) return { status: 'failed', refusal };
  const status = PAYMENT_STATUSES[payment.status] ?? 'pending';
  const isLapsed =
    status === 'authorized' && payment.capture_before && new Date(payment.capture_before) < now;
  return {
    status: isLapsed ? 'voided' : status,
    methodRef: payment.payment_method_id ?? undefined,
  };
}

export function toProcessorRefund({
  status,
}: z.infer<typeof refundResponseSchema>): ProcessorRefund {
  return { status: status === 'succeeded' || status === 'failed' ? status : 'pending' };
}
