import { and, eq, gt, inArray, isNull, lte, ne, or, type SQL } from 'drizzle-orm';
import type { StorageContext } from '@/server/context';
import { queueUpdate } from '@/server/db/preparedWrites';
import { getFirstRow } from '@/server/db/rows';
import { runInBatches, SWEEP_BATCH_SIZE } from '@/server/jobs/job';
import { runCapacityTransaction } from '../capacity/capacityTransaction';
import type { CapacityScope } from '../capacity/scope';
import { notifyEachOwner, notifyStaffOf } from './bookingNotices';
import { lockBookings, type BookingRecord } from './queries';
import { lockFreeSpaceNumbers } from './spaceNumbers';
import { applyBookingEvent } from './stateMachine';
import { bookings, isOnSite } from './tables';

const isPaidAndConfirmed = and(eq(bookings.status, 'confirmed'), eq(bookings.owedCents, 0));

/** Completes the stays that have ended, including any that began and ended during downtime. */
export function completeDueStays(context: StorageContext): Promise<number> {
  return runInBatches(() =>
    runCapacityTransaction(context, async (scope) => {
      const hasEnded = and(lte(bookings.start, scope.now), lte(bookings.end, scope.now));
      const where = and(hasEnded, or(eq(bookings.status, 'active'), isPaidAndConfirmed));
      const stays = await lockBookings(scope.tx, where).limit(SWEEP_BATCH_SIZE);
      const missed = applyBookingEvent(
        scope,
        stays.filter(({ status }) => status === 'confirmed'),
        'started',
      );
      applyBookingEvent(
        scope,
        [...missed, ...stays.filter(({ status }) => status === 'active')],
        'completed',
      );
      return stays.length;
    }),
  );
}

function needsSpaceNumber(now: Date): SQL | undefined {
  const isActiveWithoutNumber = and(eq(bookings.status, 'active'), isNull(bookings.spaceNo));
  return and(
    lte(bookings.start, now),
    gt(bookings.end, now),
    or(isPaidAndConfirmed, isActiveWithoutNumber),
  );
}

/** A truck still parked from `previous` keeps its space for `next` and stops counting as an overstay. */
function continueInSameSpace(
  scope: CapacityScope,
  previous: BookingRecord,
  next: BookingRecord,
): BookingRecord {
  applyBookingEvent(scope, [previous], 'checked_out', {
    changes: { checkedOutAt: scope.now },
  });
  const changes = { checkedInAt: scope.now, spaceNo: previous.spaceNo };
  return getFirstRow(applyBookingEvent(scope, [next], 'checked_in', { changes }));
}

async function startStaysInZone(scope: CapacityScope, zoneId: string): Promise<void> {
  const { tx, now } = scope;
  const isInZone = eq(bookings.zoneId, zoneId);
  // Stays may have ended since completeDueStays ran, and their numbers are needed here.
  const ended = await lockBookings(
    tx,
    and(isInZone, eq(bookings.status, 'active'), lte(bookings.end, now)),
  );
  applyBookingEvent(scope, ended, 'completed');

  const dueStays = await lockBookings(tx, and(isInZone, needsSpaceNumber(now)));
  const plates = dueStays.map(({ plate }) => plate);
  const parkedStays = await lockBookings(
    tx,
    and(isInZone, isOnSite, ne(bookings.status, 'active'), inArray(bookings.plate, plates)),
  );
  const parkedByPlate = new Map(parkedStays.map((stay) => [stay.plate, stay]));
  const started = applyBookingEvent(
    scope,
    dueStays.filter(({ status }) => status === 'confirmed'),
    'started',
  );
  const freeNumbers = await lockFreeSpaceNumbers(scope, zoneId);

  const numbered: BookingRecord[] = [];
  for (const stay of [...dueStays.filter(({ status }) => status === 'active'), ...started]) {
    const previous = parkedByPlate.get(stay.plate);
    if (previous) {
      parkedByPlate.delete(stay.plate);
      numbered.push(continueInSameSpace(scope, previous, stay));
      continue;
    }
    const spaceNo = freeNumbers.shift();
    if (spaceNo) {
      queueUpdate(tx, bookings, stay.id, { spaceNo });
      numbered.push({ ...stay, spaceNo });
    } else if (started.includes(stay)) {
      await notifyStaffOf(scope, 'staff_no_space_number', [stay]);
    }
  }
  notifyEachOwner(scope, 'stay_started', numbered);
}

/** Activates the stays that have begun. One that finds no free number gets the next to come free. */
export async function startDueStays(context: StorageContext): Promise<void> {
  const dueZones = await context.db
    .selectDistinct({ zoneId: bookings.zoneId })
    .from(bookings)
    .where(needsSpaceNumber(context.clock.now()));
  for (const { zoneId } of dueZones) {
    await runCapacityTransaction(context, (scope) => startStaysInZone(scope, zoneId));
  }
}
