import { randomUUID } from 'node:crypto';
import { and, countDistinct, eq } from 'drizzle-orm';
import { MAX_PENDING_ORDERS } from '@/contract/checkout';
import type { ServerContext } from '@/server/context';
import type { Transaction } from '@/server/db/connection';
import { queueInsert } from '@/server/db/preparedWrites';
import { getFirstRow, sumRows } from '@/server/db/rows';
import { ApiError } from '@/server/http/ApiError';
import { getLedgerWindow } from '../bookings/statusRules';
import { bookings, isUnconfirmedBooking, type NewBooking } from '../bookings/tables';
import type { CapacityScope } from '../capacity/scope';
import { insertShares, toFullShare } from '../payments/records';
import { payments } from '../payments/tables';
import type { Attempt, PreparedPayment } from './attempts';
import { preparePayment, type PaymentTerms } from './preparePayment';

export type BookingDraft = Omit<
  NewBooking,
  'id' | 'userId' | 'orderNo' | 'checkoutId' | 'paymentId' | 'status' | 'createdAt'
>;

async function assertBelowPendingLimit(tx: Transaction, userId: string): Promise<void> {
  const rows = await tx
    .select({ requestCount: countDistinct(bookings.checkoutId) })
    .from(bookings)
    .innerJoin(payments, eq(payments.id, bookings.paymentId))
    .where(and(eq(bookings.userId, userId), isUnconfirmedBooking, eq(payments.isRequest, true)));
  if (getFirstRow(rows).requestCount >= MAX_PENDING_ORDERS) {
    throw new ApiError(
      'pending_limit_reached',
      `A user may have at most ${MAX_PENDING_ORDERS} pending requests`,
    );
  }
}

/** Stores `drafts` as held bookings with one payment for all of them, and takes their spaces. */
export async function holdBookings(
  context: ServerContext,
  scope: CapacityScope,
  attempt: Attempt,
  {
    drafts,
    ...terms
  }: { drafts: BookingDraft[] } & Pick<PaymentTerms, 'purpose' | 'isRequest' | 'orderNo'>,
): Promise<PreparedPayment> {
  const { tx, now } = scope;
  const { userId } = attempt;
  if (terms.isRequest) await assertBelowPendingLimit(tx, userId);

  const checkoutId = randomUUID();
  const identifiedDrafts = drafts.map((draft) => ({ ...draft, id: randomUUID() }));
  const firstDraft = getFirstRow(identifiedDrafts);
  const prepared = await preparePayment(context, scope, attempt, {
    ...terms,
    checkoutId,
    bookingId: firstDraft.extendsBookingId ?? firstDraft.id,
    amountCents: sumRows(drafts, ({ totalCents }) => totalCents),
  });

  const { id: paymentId, orderNo } = prepared.payment;
  const sharedColumns = {
    userId,
    orderNo,
    checkoutId,
    paymentId,
    status: 'held' as const,
    createdAt: now,
  };
  for (const draft of identifiedDrafts) {
    const booking = { ...draft, ...sharedColumns };
    queueInsert(tx, bookings, booking);
    const window = getLedgerWindow(booking);
    if (window) scope.ledgerChanges.push({ ...window, spaces: 1 });
  }
  insertShares(tx, paymentId, identifiedDrafts.map(toFullShare));
  return prepared;
}
