import { and, eq } from 'drizzle-orm';
import type { BookingDetail, CancelScope, TimelineEntry } from '@/contract/bookings';
import type { StorageContext } from '@/server/context';
import type { Queryable } from '@/server/db/connection';
import { sumRows } from '@/server/db/rows';
import { listRefundableShares } from '../payments/refunds';
import { isVisiblePayment, payments, paymentShares } from '../payments/tables';
import { toPayment } from '../payments/views';
import { filterByCancelScope, isCancellable, isCancellableWith } from './cancellation';
import { isOpenExtensionOf } from './extensionHolds';
import { getOwnBooking } from './queries';
import { bookingEvents, bookings, type BookingRow } from './tables';
import { toBooking } from './views';

export async function listTimeline(db: Queryable, bookingId: string): Promise<TimelineEntry[]> {
  const rows = await db
    .select()
    .from(bookingEvents)
    .where(eq(bookingEvents.bookingId, bookingId))
    .orderBy(bookingEvents.sequence);
  return rows.map(({ event, status, note, at }) => ({ event, status, note, at: at.toISOString() }));
}

async function previewCancellation(
  db: Queryable,
  booking: BookingRow,
): Promise<BookingDetail['cancelPreview']> {
  const candidates = await db
    .select({ id: bookings.id, seriesId: bookings.seriesId })
    .from(bookings)
    .where(isCancellableWith(booking));
  const shares = await listRefundableShares(db, candidates);

  function previewScope(cancelScope: CancelScope) {
    const ids = new Set(filterByCancelScope(candidates, booking, cancelScope).map(({ id }) => id));
    const refundedShares = shares.filter(({ bookingId }) => ids.has(bookingId));
    return {
      bookingCount: ids.size,
      refundCents: sumRows(refundedShares, ({ amountCents }) => amountCents),
    };
  }

  const later = previewScope('later');
  const hasOtherTrucks = candidates.length > later.bookingCount;
  return {
    one: previewScope('one'),
    later,
    fleet: hasOtherTrucks ? previewScope('fleet') : undefined,
  };
}

/** Links to an extension request stay valid after its approval by leading to its parent. */
async function resolveMergedId(db: Queryable, bookingId: string): Promise<string> {
  const [merged] = await db
    .select({ parentId: bookings.extendsBookingId })
    .from(bookings)
    .where(and(eq(bookings.id, bookingId), eq(bookings.status, 'merged')));
  return merged?.parentId ?? bookingId;
}

export async function getBookingDetail(
  { db, clock }: StorageContext,
  userId: string,
  bookingId: string,
): Promise<BookingDetail> {
  const booking = await getOwnBooking(db, userId, await resolveMergedId(db, bookingId));
  const [timeline, paymentRows, [extension], cancelPreview] = await Promise.all([
    listTimeline(db, booking.id),
    db
      .select({ payment: payments })
      .from(paymentShares)
      .innerJoin(payments, eq(payments.id, paymentShares.paymentId))
      .where(and(eq(paymentShares.bookingId, booking.id), isVisiblePayment))
      .orderBy(payments.sequence),
    db
      .select({ id: bookings.id, end: bookings.end })
      .from(bookings)
      .where(and(isOpenExtensionOf([booking]), eq(bookings.status, 'pending_approval'))),
    isCancellable(booking, clock.now()) ? previewCancellation(db, booking) : null,
  ]);
  return {
    ...toBooking(booking),
    timeline,
    payments: paymentRows.map(({ payment }) => toPayment(payment)),
    cancelPreview,
    pendingExtension: extension ? { id: extension.id, end: extension.end.toISOString() } : null,
  };
}
