import { isDeepStrictEqual } from 'node:util';
import { clamp } from 'date-fns/clamp';
import { BOOKING_STATUSES, type TimelineEvent } from '@/contract/bookings';
import { queueInsert, queueUpdate } from '@/server/db/preparedWrites';
import { ApiError } from '@/server/http/ApiError';
import { getOverstayWindow } from '../capacity/overstays';
import type { CapacityScope } from '../capacity/scope';
import type { BookingRecord } from './queries';
import { getLedgerWindow, isPublicStatus } from './statusRules';
import { bookingEvents, bookings, type BookingRow, type StoredStatus } from './tables';

export type BookingEvent = TimelineEvent | 'released' | 'merged';

// A debit whose outcome was unknown can be collected after its request expired or was rejected.
const PAYABLE_STATUSES: StoredStatus[] = [...BOOKING_STATUSES];

/** An event without `to` leaves the status unchanged. */
const TRANSITIONS: Record<BookingEvent, { from: StoredStatus[]; to?: StoredStatus }> = {
  confirmed: { from: ['held'], to: 'confirmed' },
  requested: { from: ['held'], to: 'pending_approval' },
  released: { from: ['held'], to: 'released' },
  merged: { from: ['held', 'pending_approval'], to: 'merged' },
  approved: { from: ['pending_approval'], to: 'confirmed' },
  rejected: { from: ['pending_approval'], to: 'rejected' },
  withdrawn: { from: ['pending_approval'], to: 'cancelled' },
  expired: { from: ['pending_approval'], to: 'expired' },
  payment_failed: { from: ['pending_approval'] },
  started: { from: ['confirmed'], to: 'active' },
  cancelled: { from: ['confirmed'], to: 'cancelled' },
  cancelled_unpaid: { from: ['confirmed', 'released'], to: 'cancelled' },
  cancelled_by_staff: { from: ['confirmed', 'active', 'completed'], to: 'cancelled' },
  completed: { from: ['active'], to: 'completed' },
  left_early: { from: ['active'], to: 'completed' },
  extended: { from: ['confirmed', 'active'] },
  plate_changed: { from: ['held', 'pending_approval', 'confirmed', 'active'] },
  checked_in: { from: ['active'] },
  checked_out: { from: ['active', 'completed', 'cancelled'] },
  payment_returned: { from: PAYABLE_STATUSES },
  repaid: { from: PAYABLE_STATUSES },
};

type BookingChanges = Partial<Omit<BookingRow, 'id' | 'status' | 'zoneId'>>;

export function assertEventAllowed(booking: BookingRow, event: BookingEvent): void {
  if (TRANSITIONS[event].from.includes(booking.status)) return;
  throw new ApiError(
    'invalid_booking_state',
    `Event ${event} is not allowed in status ${booking.status}`,
  );
}

/** A sweep that catches up after downtime records when each event was due. */
function getEventTime(booking: BookingRow, event: TimelineEvent, now: Date): Date {
  const lifetime = { start: booking.createdAt, end: now };
  if (event === 'started' || event === 'expired') return clamp(booking.start, lifetime);
  return event === 'completed' ? clamp(booking.end, lifetime) : now;
}

function recordCapacityChange(
  { now, ledgerChanges, freedWindows }: CapacityScope,
  before: BookingRow,
  after: BookingRow,
): void {
  const windowBefore = getLedgerWindow(before);
  const windowAfter = getLedgerWindow(after);
  if (!isDeepStrictEqual(windowBefore, windowAfter)) {
    if (windowBefore) ledgerChanges.push({ ...windowBefore, spaces: -1 });
    if (windowAfter) ledgerChanges.push({ ...windowAfter, spaces: 1 });
  }
  const overstayBefore = getOverstayWindow(before, now);
  if (overstayBefore && !getOverstayWindow(after, now)) freedWindows.push(overstayBefore);
}

/**
 * The only code that changes a booking's status. Applies `event` and `changes` to the locked
 * `targets`, writes their timelines and records the effect on capacity. Returns the new records.
 */
export function applyBookingEvent(
  scope: CapacityScope,
  targets: BookingRecord[],
  event: BookingEvent,
  { changes, note }: { changes?: BookingChanges; note?: string } = {},
): BookingRecord[] {
  const { tx, now } = scope;
  const { to } = TRANSITIONS[event];
  const update = { ...changes, ...(to && { status: to }) };

  return targets.map((before) => {
    assertEventAllowed(before, event);
    const after = { ...before, ...update };
    queueUpdate(tx, bookings, after.id, update);
    recordCapacityChange(scope, before, after);
    if (event !== 'released' && event !== 'merged' && isPublicStatus(after.status)) {
      const at = getEventTime(after, event, now);
      queueInsert(tx, bookingEvents, {
        bookingId: after.id,
        event,
        status: after.status,
        note,
        at,
      });
    }
    return after;
  });
}
