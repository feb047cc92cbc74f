import { isEqual } from 'date-fns/isEqual';
import { and, eq } from 'drizzle-orm';
import { getBookingCutoff, validateStay } from '@/contract/rules/stay';
import { MAX_WAITLIST_ENTRIES, type WaitlistInput } from '@/contract/waitlist';
import type { ServerContext } from '@/server/context';
import type { Transaction } from '@/server/db/connection';
import { lockZoneCatalog, lockZoneLedger } from '@/server/db/locks';
import { getFirstRow } from '@/server/db/rows';
import { ApiError, createValidationError } from '@/server/http/ApiError';
import { lockActiveUser } from '../accounts/queries';
import { runCapacityTransaction } from '../capacity/capacityTransaction';
import type { CapacityScope } from '../capacity/scope';
import { countFreeSpaces, loadZoneUsages } from '../capacity/usage';
import { getSavedMethod } from '../payment-methods/savedMethods';
import { listZones } from '../zones/catalog';
import { findZoneMismatch } from '../zones/eligibility';
import { lockOpenZone } from '../zones/queries';
import type { ZoneRow } from '../zones/tables';
import { lockOwnEntry, setEntryStatus } from './entryStatus';
import { expireDueEntries } from './expiry';
import { isOpenEntry, waitlistEntries } from './tables';

async function assertCanAddEntry(
  tx: Transaction,
  userId: string,
  input: WaitlistInput,
): Promise<void> {
  const openEntries = await tx
    .select()
    .from(waitlistEntries)
    .where(and(eq(waitlistEntries.userId, userId), isOpenEntry));
  if (openEntries.length >= MAX_WAITLIST_ENTRIES) {
    throw new ApiError(
      'waitlist_limit_reached',
      `A user may have at most ${MAX_WAITLIST_ENTRIES} open waitlist entries`,
    );
  }
  const isDuplicate = openEntries.some(
    (entry) =>
      entry.zoneId === (input.zoneId ?? null) &&
      isEqual(entry.start, input.start) &&
      isEqual(entry.end, input.end) &&
      entry.equipment === input.equipment &&
      entry.power === input.power &&
      entry.autoBook?.plate === input.autoBook?.plate,
  );
  if (isDuplicate)
    throw new ApiError('waitlist_duplicate', 'An open waitlist entry for this stay exists');
}

/** Holds the zones' ledger locks, so that no space is freed unseen before the entry is stored. */
async function assertNoFreeSpace(
  { tx, now }: CapacityScope,
  zones: readonly ZoneRow[],
  input: WaitlistInput,
): Promise<void> {
  const matchingZones = zones.filter((zone) => !findZoneMismatch(zone, input, now));
  for (const zoneId of matchingZones.map(({ id }) => id).sort()) lockZoneLedger(tx, zoneId);
  const usages = await loadZoneUsages(tx, matchingZones, [input], now);
  const freeZone = usages.find((usage) => countFreeSpaces(usage, input) > 0)?.zone;
  if (freeZone) {
    throw new ApiError('space_available', 'This stay can be booked now', {
      details: { zoneId: freeZone.id },
    });
  }
}

/** Returns the id of the new entry. */
export async function joinWaitlist(
  context: ServerContext,
  userId: string,
  input: WaitlistInput,
): Promise<string> {
  const timeZone = context.settings.PORT_TIME_ZONE;
  await expireDueEntries(context);
  return runCapacityTransaction(context, async (scope) => {
    const { tx, now } = scope;
    await lockActiveUser(tx, userId);
    lockZoneCatalog(tx);
    const zone = input.zoneId ? await lockOpenZone(tx, input.zoneId) : undefined;
    const fieldErrors =
      validateStay(input, now, timeZone) ?? (zone && findZoneMismatch(zone, input, now));
    if (fieldErrors) throw createValidationError(fieldErrors);
    if (input.autoBook) await getSavedMethod(tx, userId, input.autoBook.methodId);
    await assertCanAddEntry(tx, userId, input);
    await assertNoFreeSpace(scope, zone ? [zone] : await listZones(tx), input);

    const expiresAt =
      zone?.mode === 'approval' ? input.start : getBookingCutoff(input.start, timeZone);
    const rows = await tx
      .insert(waitlistEntries)
      .values({ ...input, userId, status: 'waiting', expiresAt, updatedAt: now })
      .returning({ id: waitlistEntries.id });
    return getFirstRow(rows).id;
  });
}

/** Leaving an entry that has already ended changes nothing. */
export function leaveWaitlist(
  context: ServerContext,
  userId: string,
  entryId: string,
): Promise<void> {
  return runCapacityTransaction(context, async (scope) => {
    const entry = await lockOwnEntry(scope.tx, userId, entryId);
    if (entry.status === 'waiting' || entry.status === 'offered')
      await setEntryStatus(scope, [entry], 'left');
  });
}
