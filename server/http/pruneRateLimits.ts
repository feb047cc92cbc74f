import { lt, sql } from 'drizzle-orm';
import { DAY_MS } from '@/contract/rules/portTime';
import type { StorageContext } from '@/server/context';
import { rateLimits } from './tables';

/**
 * The limiter stamps `expire` with the system clock rather than the injected one, so age is
 * measured from the newest row. No limit lasts longer than a day.
 */
export async function pruneRateLimits({ db }: StorageContext): Promise<void> {
  const cutoff = sql`(select max(${rateLimits.expire}) from ${rateLimits}) - ${DAY_MS}`;
  await db.delete(rateLimits).where(lt(rateLimits.expire, cutoff));
}
