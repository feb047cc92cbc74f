import { and, eq, inArray } from 'drizzle-orm';
import type { Page, PageQuery } from '@/contract/primitives';
import type { PaymentHistoryItem, Refund } from '@/contract/receipts';
import type { Queryable } from '@/server/db/connection';
import { paginateBySequence } from '@/server/db/pagination';
import { groupRows } from '@/server/db/rows';
import {
  isVisiblePayment,
  payments,
  refunds,
  type PaymentRow,
  type RefundRow,
} from '../payments/tables';
import { toPayment } from '../payments/views';

export function listRefunds(db: Queryable, paymentIds: string[]): Promise<RefundRow[]> {
  return db
    .select()
    .from(refunds)
    .where(inArray(refunds.paymentId, paymentIds))
    .orderBy(refunds.createdAt, refunds.id);
}

function toRefund({ id, amountCents, status, issuedAt, createdAt }: RefundRow): Refund {
  return { id, amountCents, status, at: (issuedAt ?? createdAt).toISOString() };
}

export function toHistoryItem(payment: PaymentRow, refundRows: RefundRow[]): PaymentHistoryItem {
  return { ...toPayment(payment), purpose: payment.purpose, refunds: refundRows.map(toRefund) };
}

export async function listPayments(
  db: Queryable,
  userId: string,
  query: PageQuery,
): Promise<Page<PaymentHistoryItem>> {
  const pagination = paginateBySequence(query, payments.sequence);
  const rows = await db
    .select()
    .from(payments)
    .where(and(eq(payments.userId, userId), isVisiblePayment, pagination.where))
    .orderBy(...pagination.orderBy)
    .limit(pagination.limit);
  const paymentIds = rows.map(({ id }) => id);
  const refundsByPayment = groupRows(
    await listRefunds(db, paymentIds),
    ({ paymentId }) => paymentId,
  );
  return pagination.toPage(rows, (row) => toHistoryItem(row, refundsByPayment.get(row.id) ?? []));
}
