import { and, desc, eq, gt, lte } from 'drizzle-orm';
import { GATE_VERDICTS, type GateBooking } from '@/contract/lot';
import { normalizePlate } from '@/contract/primitives';
import type { StorageContext } from '@/server/context';
import { bookings, isLiveBooking, isOnSite, isVisibleBooking } from '../bookings/tables';
import { selectStaffBookings, toGateBooking } from './staffBookings';

// Enough for every truck of a fleet order.
const MAX_RESULTS = 30;
const MAX_ENDED_STAYS = 3;

/** Finds bookings by a plate or an order number, in any letter case and with or without "DS-". */
export async function lookUpAtGate(
  { db, clock }: StorageContext,
  search: string,
): Promise<GateBooking[]> {
  const now = clock.now();
  const code = normalizePlate(search);
  const matches = [
    eq(bookings.plate, code),
    eq(bookings.orderNo, `DS-${code.replace(/^#?(DS)?/, '')}`),
  ];
  const resultSets = await Promise.all(
    matches.flatMap((match) => [
      selectStaffBookings(db).where(and(match, isOnSite)),
      selectStaffBookings(db)
        .where(and(match, isVisibleBooking, gt(bookings.end, now)))
        .orderBy(desc(isLiveBooking), bookings.end)
        .limit(MAX_RESULTS),
      selectStaffBookings(db)
        .where(and(match, isVisibleBooking, lte(bookings.end, now)))
        .orderBy(desc(bookings.end))
        .limit(MAX_ENDED_STAYS),
    ]),
  );
  const recordsById = new Map(resultSets.flat().map((record) => [record.id, record]));
  return [...recordsById.values()]
    .map((record) => toGateBooking(record, now))
    .sort((a, b) => GATE_VERDICTS.indexOf(a.verdict) - GATE_VERDICTS.indexOf(b.verdict))
    .slice(0, MAX_RESULTS);
}
