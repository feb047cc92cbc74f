import { subMinutes } from 'date-fns/subMinutes';
import { and, eq } from 'drizzle-orm';
import {
  EARLY_CHECK_IN_MINUTES,
  type GateBooking,
  type GateVerdict,
  type StaffBooking,
} from '@/contract/lot';
import type { StorageContext } from '@/server/context';
import type { Queryable } from '@/server/db/connection';
import { requireFound } from '@/server/http/ApiError';
import { users } from '../accounts/tables';
import { bookingRecordColumns, type BookingRecord } from '../bookings/queries';
import { isBooked, isTruckOnSite } from '../bookings/statusRules';
import { bookings, isVisibleBooking, type BookingRow } from '../bookings/tables';
import { toBooking } from '../bookings/views';
import { getOverstayWindow } from '../capacity/overstays';
import { zones } from '../zones/tables';

type StaffBookingRecord = BookingRecord & Pick<StaffBooking, 'user'>;

export function selectStaffBookings(db: Queryable) {
  return db
    .select({
      ...bookingRecordColumns,
      user: { name: users.name, company: users.company, phone: users.phone },
    })
    .from(bookings)
    .innerJoin(zones, eq(zones.id, bookings.zoneId))
    .innerJoin(users, eq(users.id, bookings.userId));
}

export function getGateVerdict(booking: BookingRow, now: Date): GateVerdict {
  if (getOverstayWindow(booking, now)) return 'overstaying';
  if (isTruckOnSite(booking)) return 'present';
  if (booking.status === 'pending_approval') return 'awaiting_approval';
  if (booking.status === 'completed') return 'ended';
  if (!isBooked(booking)) return 'not_booked';
  if (booking.end <= now) return 'ended';
  if (booking.owedCents > 0) return 'unpaid';
  return now < subMinutes(booking.start, EARLY_CHECK_IN_MINUTES) ? 'early' : 'admit';
}

export function toStaffBooking(record: StaffBookingRecord): StaffBooking {
  return { ...toBooking(record), user: record.user };
}

export function toGateBooking(record: StaffBookingRecord, now: Date): GateBooking {
  return { ...toStaffBooking(record), verdict: getGateVerdict(record, now) };
}

export async function getGateBooking(
  { db, clock }: StorageContext,
  bookingId: string,
): Promise<GateBooking> {
  const [record] = await selectStaffBookings(db).where(
    and(eq(bookings.id, bookingId), isVisibleBooking),
  );
  return toGateBooking(requireFound(record, 'Booking'), clock.now());
}
