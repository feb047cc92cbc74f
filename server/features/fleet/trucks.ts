import type { RosterTruck, RosterTruckInput } from '@/contract/fleet';
import type { Transaction } from '@/server/db/connection';
import { getFirstRow } from '@/server/db/rows';
import { requireFound } from '@/server/http/ApiError';
import { findOrCreateDriver } from './drivers';
import { assertBelowSizeLimit, isOwnRow, truckColumns } from './roster';
import { rosterTrucks } from './tables';

export async function createTruck(
  tx: Transaction,
  userId: string,
  { driverName, ...fields }: RosterTruckInput,
): Promise<RosterTruck> {
  await assertBelowSizeLimit(tx, rosterTrucks, userId);
  const driver = driverName ? await findOrCreateDriver(tx, userId, driverName) : undefined;
  const rows = await tx
    .insert(rosterTrucks)
    .values({ ...fields, userId, driverId: driver?.id })
    .returning(truckColumns);
  return { ...getFirstRow(rows), driverName: driver?.name ?? null };
}

export async function updateTruck(
  tx: Transaction,
  userId: string,
  truckId: string,
  { driverName, ...fields }: RosterTruckInput,
): Promise<RosterTruck> {
  const driver = driverName ? await findOrCreateDriver(tx, userId, driverName) : undefined;
  const [truck] = await tx
    .update(rosterTrucks)
    .set({ ...fields, driverId: driver?.id ?? null })
    .where(isOwnRow(rosterTrucks, userId, truckId))
    .returning(truckColumns);
  return { ...requireFound(truck, 'Truck'), driverName: driver?.name ?? null };
}
