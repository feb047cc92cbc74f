import { and, eq, type SQL } from 'drizzle-orm';
import { MAX_ROSTER_SIZE, type Roster } from '@/contract/fleet';
import type { Database, Queryable, Transaction } from '@/server/db/connection';
import { isConstraintViolation } from '@/server/db/errors';
import { runTransaction } from '@/server/db/transaction';
import { ApiError, createValidationError, requireFound } from '@/server/http/ApiError';
import { lockActiveUser } from '../accounts/queries';
import {
  rosterDrivers,
  rosterTrucks,
  UNIQUE_DRIVER_NAME_INDEX,
  UNIQUE_PLATE_INDEX,
} from './tables';

type RosterTable = typeof rosterDrivers | typeof rosterTrucks;

export const driverColumns = {
  id: rosterDrivers.id,
  name: rosterDrivers.name,
  phone: rosterDrivers.phone,
};
export const truckColumns = {
  id: rosterTrucks.id,
  plate: rosterTrucks.plate,
  equipment: rosterTrucks.equipment,
};

export async function getRoster(db: Queryable, userId: string): Promise<Roster> {
  const [drivers, trucks] = await Promise.all([
    db
      .select(driverColumns)
      .from(rosterDrivers)
      .where(eq(rosterDrivers.userId, userId))
      .orderBy(rosterDrivers.nameKey),
    db
      .select({ ...truckColumns, driverName: rosterDrivers.name })
      .from(rosterTrucks)
      .leftJoin(rosterDrivers, eq(rosterDrivers.id, rosterTrucks.driverId))
      .where(eq(rosterTrucks.userId, userId))
      .orderBy(rosterTrucks.plate),
  ]);
  return { drivers, trucks };
}

export function isOwnRow(table: RosterTable, userId: string, id: string): SQL | undefined {
  return and(eq(table.id, id), eq(table.userId, userId));
}

/** Runs `edit` under the user lock, and reports a duplicate name or plate as a field error. */
export async function editRoster<Result>(
  db: Database,
  userId: string,
  edit: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  try {
    return await runTransaction(db, async (tx) => {
      await lockActiveUser(tx, userId);
      return edit(tx);
    });
  } catch (error) {
    if (isConstraintViolation(error, UNIQUE_DRIVER_NAME_INDEX)) {
      throw createValidationError({ name: 'driver_in_roster' });
    }
    if (isConstraintViolation(error, UNIQUE_PLATE_INDEX)) {
      throw createValidationError({ plate: 'plate_in_roster' });
    }
    throw error;
  }
}

export async function assertBelowSizeLimit(
  tx: Transaction,
  table: RosterTable,
  userId: string,
): Promise<void> {
  if ((await tx.$count(table, eq(table.userId, userId))) < MAX_ROSTER_SIZE) return;
  throw new ApiError(
    'roster_limit_reached',
    `A roster holds at most ${MAX_ROSTER_SIZE} drivers and ${MAX_ROSTER_SIZE} trucks`,
  );
}

export async function deleteRosterRow(
  db: Database,
  table: RosterTable,
  userId: string,
  id: string,
): Promise<void> {
  const [deleted] = await editRoster(db, userId, (tx) =>
    tx
      .delete(table)
      .where(isOwnRow(table, userId, id))
      .returning({ id: table.id }),
  );
  requireFound(deleted, 'Roster entry');
}
