import { and, eq, gt, type SQL } from 'drizzle-orm';
import type { BookingNoticePayload, NoticePayload } from '@/contract/noticePayload';
import type { StorageContext } from '@/server/context';
import { bookings } from '../bookings/tables';
import { waitlistEntries } from '../waitlist/tables';

/** The instant from which `payload` is no longer true, if it has one. */
export function getNoticeDeadline(payload: NoticePayload): Date | undefined {
  switch (payload.kind) {
    case 'waitlist_offer':
    case 'auto_book_failed':
      return payload.offer && new Date(payload.offer.expiresAt);
    case 'stay_starts_soon':
      return new Date(payload.start);
    case 'stay_started':
    case 'stay_ends_soon':
      return new Date(payload.end);
    default:
      return undefined;
  }
}

/** Matches a booking while `payload` is true. Undefined for a notice that records a past event. */
function buildBookingCondition(payload: BookingNoticePayload): SQL | undefined {
  const isInOrder = eq(bookings.orderNo, payload.orderNo);
  const isSameStay = and(isInOrder, eq(bookings.start, new Date(payload.start)));
  const isPending = and(isInOrder, eq(bookings.status, 'pending_approval'));
  switch (payload.kind) {
    case 'stay_starts_soon':
      return and(isSameStay, eq(bookings.status, 'confirmed'));
    case 'stay_started':
      return and(isSameStay, eq(bookings.status, 'active'));
    case 'stay_ends_soon':
      return and(
        isSameStay,
        eq(bookings.status, 'active'),
        eq(bookings.end, new Date(payload.end)),
      );
    case 'request_received':
    case 'staff_request_received':
      return isPending;
    case 'request_payment_failed':
    case 'staff_request_payment_failed':
      return and(isPending, eq(bookings.needsPaymentMethod, true));
    case 'payment_returned':
      return and(isInOrder, gt(bookings.owedCents, 0));
    default:
      return undefined;
  }
}

/** Whether a delayed delivery of `payload` would tell its reader something that is no longer true. */
export async function isNoticeStale(
  { db, clock }: StorageContext,
  payload: NoticePayload,
): Promise<boolean> {
  const deadline = getNoticeDeadline(payload);
  if (deadline && deadline <= clock.now()) return true;
  if ('bookingId' in payload) {
    const condition = buildBookingCondition(payload);
    return condition !== undefined && (await db.$count(bookings, condition)) === 0;
  }
  if (payload.kind === 'waitlist_expired') return false;
  const isOffered = and(
    eq(waitlistEntries.id, payload.waitlistEntryId),
    eq(waitlistEntries.status, 'offered'),
  );
  return (await db.$count(waitlistEntries, isOffered)) === 0;
}
