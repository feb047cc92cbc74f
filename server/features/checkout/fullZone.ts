import type { StorageContext } from '@/server/context';
import { ApiError } from '@/server/http/ApiError';
import { expireDueRequests } from '../approvals/expiry';
import { expireDueEntries } from '../waitlist/expiry';

export function isZoneFullError(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'zone_full';
}

/** Runs `hold`. Before it is refused for lack of space, sweeps expired holds and tries again. */
export async function retryAfterExpiringHolds<Result>(
  context: StorageContext,
  hold: () => Promise<Result>,
): Promise<Result> {
  try {
    return await hold();
  } catch (error) {
    if (!isZoneFullError(error)) throw error;
    const expiredCount = (await expireDueEntries(context)) + (await expireDueRequests(context));
    if (expiredCount === 0) throw error;
    return hold();
  }
}
