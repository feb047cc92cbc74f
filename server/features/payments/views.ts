import type { Payment, PaymentStatus } from '@/contract/payments';
import type { PaymentRow } from './tables';

function getPublicStatus({ id, status, amountCents, refundedCents }: PaymentRow): PaymentStatus {
  if (status === 'pending') throw new Error(`Payment ${id} has no outcome yet`);
  if (status !== 'succeeded' || refundedCents === 0) return status;
  return refundedCents === amountCents ? 'refunded' : 'partially_refunded';
}

export function toPayment(row: PaymentRow): Payment {
  return {
    id: row.id,
    bookingId: row.bookingId,
    orderNo: row.orderNo,
    amountCents: row.amountCents,
    refundedCents: row.refundedCents,
    deferredRefundCents: row.deferredRefundCents,
    status: getPublicStatus(row),
    method: row.methodLabel ? `${row.methodLabel} •••• ${row.methodLast4}` : '',
    methodType: row.methodType,
    receiptUrl: `/api/payments/${row.id}/receipt.pdf`,
    at: (row.chargedAt ?? row.createdAt).toISOString(),
  };
}
