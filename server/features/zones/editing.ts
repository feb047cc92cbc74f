import { eq } from 'drizzle-orm';
import { getPolygonCenter } from '@/contract/geometry';
import { DAY_MS, type TimeWindow } from '@/contract/rules/portTime';
import type { ZoneInput, ZonePatch } from '@/contract/zones';
import type { StorageContext } from '@/server/context';
import { lockZoneCatalog, lockZoneLedger } from '@/server/db/locks';
import { getFirstRow } from '@/server/db/rows';
import { requireFound } from '@/server/http/ApiError';
import { runCapacityTransaction } from '../capacity/capacityTransaction';
import { resizeLedger } from '../capacity/ledger';
import type { CapacityScope } from '../capacity/scope';
import { getPeakUse, loadDetailedUsage } from '../capacity/usage';
import { recordStaffAction } from '../staff-actions/recordStaffAction';
import { expireMismatchedEntries } from '../waitlist/expiry';
import { findZoneMismatch } from './eligibility';
import {
  createStrandedError,
  isOverCapacity,
  listBookingsInZone,
  listNumberedBookings,
} from './stranding';
import { zones, type ZoneRow } from './tables';

// Past the last occurrence of a weekly series that starts as far ahead as is allowed.
const FUTURE_SPAN_MS = 4 * 365 * DAY_MS;

function getFutureWindow(now: Date): TimeWindow {
  return { start: now, end: new Date(now.getTime() + FUTURE_SPAN_MS) };
}

/** `staffId` is null for an operator command. */
export function createZone(
  context: StorageContext,
  staffId: string | null,
  input: ZoneInput,
): Promise<ZoneRow> {
  return runCapacityTransaction(context, async ({ tx, now, freedWindows }) => {
    lockZoneCatalog(tx);
    const center = getPolygonCenter(input.polygon);
    const values = { ...input, lat: input.lat ?? center.lat, lon: input.lon ?? center.lon };
    const zone = getFirstRow(await tx.insert(zones).values(values).returning());
    freedWindows.push({ zoneId: zone.id, ...getFutureWindow(now) });
    await recordStaffAction(tx, {
      staffId,
      action: 'zone_created',
      subjectId: zone.id,
      subjectLabel: zone.name,
      at: now,
    });
    return zone;
  });
}

function narrowsEligibility(previous: ZoneRow, zone: ZoneRow): boolean {
  return (
    zone.retiredAt !== null ||
    previous.sizes.some((size) => !zone.sizes.includes(size)) ||
    previous.power.some((power) => !zone.power.includes(power))
  );
}

async function assertNothingStranded(
  { tx, now }: CapacityScope,
  previous: ZoneRow,
  zone: ZoneRow,
): Promise<void> {
  const isSmaller = zone.totalSpaces < previous.totalSpaces;
  const isNarrower = narrowsEligibility(previous, zone);
  if (!isSmaller && !isNarrower) return;

  const future = getFutureWindow(now);
  const usage = await loadDetailedUsage(tx, zone, future, now);
  const isTooSmall = isSmaller && getPeakUse(usage, future) > zone.totalSpaces;
  const listCandidates = isTooSmall || isNarrower ? listBookingsInZone : listNumberedBookings;
  const stranded = (await listCandidates(tx, zone.id)).filter(
    (booking) =>
      findZoneMismatch(zone, { equipment: booking.equipment, power: booking.power }, now) !==
        undefined ||
      (booking.spaceNo ?? 0) > zone.totalSpaces ||
      (isTooSmall && isOverCapacity(booking, usage, future, zone.totalSpaces)),
  );
  if (isTooSmall || stranded.length > 0) throw createStrandedError(stranded);
}

/** Existing bookings keep the rates and the cancellation deadline that they were made with. */
export function updateZone(
  context: StorageContext,
  staffId: string | null,
  zoneId: string,
  { retired, ...fields }: ZonePatch,
): Promise<ZoneRow> {
  return runCapacityTransaction(context, async (scope) => {
    const { tx, now } = scope;
    lockZoneCatalog(tx);
    const [lockedZone] = await tx.select().from(zones).where(eq(zones.id, zoneId)).for('update');
    const previous = requireFound(lockedZone, 'Zone');
    lockZoneLedger(tx, zoneId);

    const isRetired = retired ?? previous.retiredAt !== null;
    const changes = {
      ...(fields.polygon && getPolygonCenter(fields.polygon)),
      ...fields,
      retiredAt: isRetired ? (previous.retiredAt ?? now) : null,
    };
    const zone = getFirstRow(
      await tx.update(zones).set(changes).where(eq(zones.id, zoneId)).returning(),
    );
    await assertNothingStranded(scope, previous, zone);
    await resizeLedger(tx, zone, now);
    await expireMismatchedEntries(scope, zone);
    scope.freedWindows.push({ zoneId, ...getFutureWindow(now) });

    const action = isRetired && !previous.retiredAt ? 'zone_retired' : 'zone_updated';
    await recordStaffAction(tx, {
      staffId,
      action,
      subjectId: zoneId,
      subjectLabel: zone.name,
      at: now,
    });
    return zone;
  });
}
