import { and, eq, gt } from 'drizzle-orm';
import type { FieldErrors } from '@/contract/errors';
import { DAY_MS } from '@/contract/rules/portTime';
import { MAX_ADVANCE_DAYS } from '@/contract/rules/stay';
import { MAX_CLOSURE_DAYS, type Closure, type ClosureInput } from '@/contract/zones';
import type { StorageContext } from '@/server/context';
import { lockZoneLedger } from '@/server/db/locks';
import { getFirstRow } from '@/server/db/rows';
import { createValidationError, requireFound } from '@/server/http/ApiError';
import { runCapacityTransaction } from '../capacity/capacityTransaction';
import { countFreeSpaces, loadDetailedUsage } from '../capacity/usage';
import { recordStaffAction } from '../staff-actions/recordStaffAction';
import { getZone, lockOpenZone } from './queries';
import { createStrandedError, isOverCapacity, listBookingsInZone } from './stranding';
import { zoneClosures, type ClosureRow, type ZoneRow } from './tables';

function toClosure(row: ClosureRow): Closure {
  return { ...row, start: row.start.toISOString(), end: row.end.toISOString() };
}

function validateClosure(
  { start, end, spaces }: ClosureInput,
  zone: ZoneRow,
  now: Date,
): FieldErrors | undefined {
  if (end <= start || end <= now) return { end: 'end_not_later' };
  if (end.getTime() - start.getTime() > MAX_CLOSURE_DAYS * DAY_MS) return { end: 'too_large' };
  if (start.getTime() - now.getTime() > MAX_ADVANCE_DAYS * DAY_MS)
    return { start: 'start_too_far' };
  if (spaces > zone.totalSpaces) return { spaces: 'too_large' };
  return undefined;
}

export async function listClosures(
  { db, clock }: StorageContext,
  zoneId: string,
): Promise<Closure[]> {
  const zone = await getZone(db, zoneId);
  const rows = await db
    .select()
    .from(zoneClosures)
    .where(and(eq(zoneClosures.zoneId, zone.id), gt(zoneClosures.end, clock.now())))
    .orderBy(zoneClosures.start);
  return rows.map(toClosure);
}

export function createClosure(
  context: StorageContext,
  staffId: string,
  zoneId: string,
  input: ClosureInput,
): Promise<Closure> {
  return runCapacityTransaction(context, async ({ tx, now, ledgerChanges }) => {
    const zone = await lockOpenZone(tx, zoneId);
    const fieldErrors = validateClosure(input, zone, now);
    if (fieldErrors) throw createValidationError(fieldErrors);

    // Stays that have already ended must not block a closure that is dated back.
    const window = { start: input.start < now ? now : input.start, end: input.end };
    lockZoneLedger(tx, zoneId);
    const usage = await loadDetailedUsage(tx, zone, window, now);
    if (countFreeSpaces(usage, window) < input.spaces) {
      const openSpaceCount = zone.totalSpaces - input.spaces;
      const zoneBookings = await listBookingsInZone(tx, zoneId);
      throw createStrandedError(
        zoneBookings.filter((booking) => isOverCapacity(booking, usage, window, openSpaceCount)),
      );
    }

    const closure = getFirstRow(
      await tx
        .insert(zoneClosures)
        .values({ ...input, ...window, zoneId })
        .returning(),
    );
    ledgerChanges.push(closure);
    await recordStaffAction(tx, {
      staffId,
      action: 'closure_created',
      subjectId: zoneId,
      subjectLabel: zone.name,
      note: input.reason,
      at: now,
    });
    return toClosure(closure);
  });
}

export function liftClosure(
  context: StorageContext,
  staffId: string,
  closureId: string,
): Promise<void> {
  return runCapacityTransaction(context, async ({ tx, now, ledgerChanges }) => {
    const [deleted] = await tx
      .delete(zoneClosures)
      .where(eq(zoneClosures.id, closureId))
      .returning();
    const closure = requireFound(deleted, 'Closure');
    ledgerChanges.push({ ...closure, spaces: -closure.spaces });
    const zone = await getZone(tx, closure.zoneId);
    await recordStaffAction(tx, {
      staffId,
      action: 'closure_lifted',
      subjectId: zone.id,
      subjectLabel: zone.name,
      note: closure.reason,
      at: now,
    });
  });
}
