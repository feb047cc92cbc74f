import { eq, getTableColumns, sql } from 'drizzle-orm';
import { PROCESSOR_TIMEOUT_MS } from '@/server/adapters/paymentProcessor';
import type { Queryable, Transaction } from '@/server/db/connection';
import { packColumns } from '@/server/db/packColumns';
import { definePreparedQuery } from '@/server/db/preparedQuery';
import { queueInsert, queueUpdate } from '@/server/db/preparedWrites';
import { getFirstRow } from '@/server/db/rows';
import type { BookingRow } from '../bookings/tables';
import {
  payments,
  paymentShares,
  type PaymentOperation,
  type PaymentRow,
  type ShareRow,
} from './tables';

// Long enough that recovery never looks up a call that is still running.
const FIRST_CHECK_DELAY_MS = PROCESSOR_TIMEOUT_MS + 10_000;

export type NewShare = Omit<ShareRow, 'paymentId' | 'refundedCents'>;

/** The columns that record a processor call before it is made. */
export function buildOperationColumns(operation: PaymentOperation, now: Date) {
  return {
    operation,
    operationStartedAt: now,
    nextCheckAt: new Date(now.getTime() + FIRST_CHECK_DELAY_MS),
  };
}

/** Whether a call that can take money or hold it is unresolved. */
export function isPaymentInFlight({ operation }: PaymentRow): boolean {
  return operation !== null && operation !== 'void';
}

/** The share that pays for all of `booking`. */
export function toFullShare(
  booking: Pick<BookingRow, 'id' | 'start' | 'end' | 'totalCents' | 'taxCents'>,
): NewShare {
  const { id, start, end, totalCents, taxCents } = booking;
  return { bookingId: id, start, end, amountCents: totalCents, taxCents };
}

export function insertShares(tx: Transaction, paymentId: string, shares: NewShare[]): void {
  for (const share of shares) queueInsert(tx, paymentShares, { ...share, paymentId });
}

const selectPayment = definePreparedQuery('select_payment', (db) =>
  db
    .select({ payment: packColumns(getTableColumns(payments)) })
    .from(payments)
    .where(eq(payments.id, sql.placeholder('paymentId'))),
);

export async function getPayment(db: Queryable, paymentId: string): Promise<PaymentRow> {
  return getFirstRow(await selectPayment(db).execute({ paymentId })).payment;
}

export function listOrderPayments(db: Queryable, orderNo: string): Promise<PaymentRow[]> {
  return db.select().from(payments).where(eq(payments.orderNo, orderNo)).orderBy(payments.sequence);
}

/** The caller holds the user lock, which guards every payment of that user. */
export function updatePayment(
  tx: Transaction,
  payment: PaymentRow,
  changes: Partial<Omit<PaymentRow, 'id' | 'sequence'>>,
): PaymentRow {
  queueUpdate(tx, payments, payment.id, changes);
  return { ...payment, ...changes };
}
