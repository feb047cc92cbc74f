import { and, eq } from 'drizzle-orm';
import type { RosterDriver, RosterDriverInput } from '@/contract/fleet';
import { toSearchText } from '@/contract/rules/searchText';
import type { Transaction } from '@/server/db/connection';
import { getFirstRow } from '@/server/db/rows';
import { requireFound } from '@/server/http/ApiError';
import { assertBelowSizeLimit, driverColumns, isOwnRow } from './roster';
import { rosterDrivers } from './tables';

function toNameKey(name: string): string {
  // A name without letters or digits has no search text.
  return toSearchText(name) || name;
}

export async function createDriver(
  tx: Transaction,
  userId: string,
  input: RosterDriverInput,
): Promise<RosterDriver> {
  await assertBelowSizeLimit(tx, rosterDrivers, userId);
  return getFirstRow(
    await tx
      .insert(rosterDrivers)
      .values({ ...input, userId, nameKey: toNameKey(input.name) })
      .returning(driverColumns),
  );
}

export async function updateDriver(
  tx: Transaction,
  userId: string,
  driverId: string,
  input: RosterDriverInput,
): Promise<RosterDriver> {
  const [driver] = await tx
    .update(rosterDrivers)
    .set({ ...input, nameKey: toNameKey(input.name) })
    .where(isOwnRow(rosterDrivers, userId, driverId))
    .returning(driverColumns);
  return requireFound(driver, 'Driver');
}

export async function findOrCreateDriver(
  tx: Transaction,
  userId: string,
  name: string,
): Promise<RosterDriver> {
  const [driver] = await tx
    .select(driverColumns)
    .from(rosterDrivers)
    .where(and(eq(rosterDrivers.userId, userId), eq(rosterDrivers.nameKey, toNameKey(name))));
  return driver ?? createDriver(tx, userId, { name, phone: null });
}
