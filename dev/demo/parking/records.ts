import { eq } from 'drizzle-orm';
import type { ZoneInput } from '@/contract/zones';
import type { StorageContext } from '@/server/context';
import { getFirstRow } from '@/server/db/rows';
import { users } from '@/server/features/accounts/tables';
import { zones } from '@/server/features/zones/tables';
import type { DemoAccount } from './accounts';

export async function getUserId({ db }: StorageContext, { email }: DemoAccount): Promise<string> {
  return getFirstRow(await db.select({ id: users.id }).from(users).where(eq(users.email, email)))
    .id;
}

export async function getZoneId({ db }: StorageContext, { name }: ZoneInput): Promise<string> {
  return getFirstRow(await db.select({ id: zones.id }).from(zones).where(eq(zones.name, name))).id;
}
