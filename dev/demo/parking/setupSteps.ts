import { hashPassword } from '@/server/features/accounts/passwords';
import { users } from '@/server/features/accounts/tables';
import { createDriver } from '@/server/features/fleet/drivers';
import { editRoster } from '@/server/features/fleet/roster';
import { createTruck } from '@/server/features/fleet/trucks';
import { createZone } from '@/server/features/zones/editing';
import { DEMO_LOGINS } from '../logins';
import { DISPATCHER, OTHER_ACCOUNTS, ROSTER_TRUCKS, STAFF } from './accounts';
import { getUserId } from './records';
import type { SeedContext, SeedStep } from './step';
import { DEMO_ZONES } from './zones';

async function createAccounts({ db, clock }: SeedContext): Promise<void> {
  const logins = await Promise.all(
    DEMO_LOGINS.map(async ({ password, ...account }) => ({
      ...account,
      passwordHash: await hashPassword(password),
    })),
  );
  const accounts = [...logins, ...Object.values(OTHER_ACCOUNTS)];
  await db
    .insert(users)
    .values(accounts.map((account) => ({ ...account, createdAt: clock.now() })))
    .onConflictDoNothing();
}

async function createRoster(context: SeedContext): Promise<void> {
  const userId = await getUserId(context, DISPATCHER);
  await editRoster(context.db, userId, async (tx) => {
    for (const [index, truck] of ROSTER_TRUCKS.entries()) {
      const phone = index % 4 === 3 ? null : `+15625550${110 + index * 5}`;
      await createDriver(tx, userId, { name: truck.driverName, phone });
      await createTruck(tx, userId, truck);
    }
  });
}

export function listSetupSteps(at: Date): SeedStep[] {
  const zoneSteps = Object.values(DEMO_ZONES).map((zone): SeedStep => ({
    at,
    run: async (context) => createZone(context, await getUserId(context, STAFF), zone),
  }));
  return [{ at, run: createAccounts }, { at, run: createRoster }, ...zoneSteps];
}
