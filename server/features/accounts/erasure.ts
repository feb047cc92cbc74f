import { and, eq, inArray, isNotNull, sql } from 'drizzle-orm';
import type { Transaction } from '@/server/db/connection';
import { bookingEvents, bookings } from '../bookings/tables';
import { rosterDrivers, rosterTrucks } from '../fleet/tables';
import { notices } from '../notices/tables';
import { payments } from '../payments/tables';
import { staffActions } from '../staff-actions/tables';
import { waitlistEntries } from '../waitlist/tables';
import { updateUser } from './queries';
import { endUserSessions } from './sessions';
import { isStaffUser, users } from './tables';

async function eraseProfile(tx: Transaction, userId: string, deletedAt: Date): Promise<void> {
  await updateUser(tx, userId, {
    name: '',
    email: null,
    phone: '',
    company: '',
    role: 'driver',
    defaultPlate: null,
    defaultEquipment: null,
    notifyPrefs: { waitlist: false, bookingStatus: false, reminders: false },
    passwordHash: null,
    deletedAt,
  });
  await endUserSessions(tx, userId);
  await tx.update(staffActions).set({ subjectLabel: '' }).where(eq(staffActions.subjectId, userId));
}

/** Free text that staff wrote about a booking goes too, since it can name the driver. */
async function eraseBookingDetails(tx: Transaction, userId: string): Promise<void> {
  const bookingIds = tx
    .select({ id: bookings.id })
    .from(bookings)
    .where(eq(bookings.userId, userId));
  const staffIds = tx.select({ id: users.id }).from(users).where(isStaffUser);
  await tx
    .update(bookings)
    .set({ plate: '', driverName: null, reference: null, searchText: '', rejectReason: null })
    .where(eq(bookings.userId, userId));
  await tx
    .update(bookingEvents)
    .set({ note: null })
    .where(and(inArray(bookingEvents.bookingId, bookingIds), isNotNull(bookingEvents.note)));
  await tx
    .update(staffActions)
    .set({ note: null })
    .where(and(inArray(staffActions.subjectId, bookingIds), isNotNull(staffActions.note)));
  await tx
    .delete(notices)
    .where(
      and(
        inArray(notices.userId, staffIds),
        inArray(sql`(${notices.payload} ->> 'bookingId')::uuid`, bookingIds),
      ),
    );
}

async function erasePaymentDetails(tx: Transaction, userId: string): Promise<void> {
  // The port must be able to show the bank that an ACH debit was authorized.
  const isAchDebit = sql`${payments.methodType} = 'ach' and ${payments.chargedAt} is not null`;
  await tx
    .update(payments)
    .set({
      methodRef: null,
      requestHash: null,
      consent: sql`case when ${isAchDebit} then ${payments.consent} end`,
    })
    .where(eq(payments.userId, userId));
}

/** Leaves an anonymous user row, to which past bookings, payments and refunds still refer. */
export async function erasePersonalDetails(tx: Transaction, userId: string, now: Date) {
  await eraseProfile(tx, userId, now);
  await eraseBookingDetails(tx, userId);
  await erasePaymentDetails(tx, userId);
  for (const table of [notices, rosterTrucks, rosterDrivers, waitlistEntries]) {
    await tx.delete(table).where(eq(table.userId, userId));
  }
}
