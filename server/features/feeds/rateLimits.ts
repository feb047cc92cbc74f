import type { StorageContext } from '@/server/context';
import { ApiError } from '@/server/http/ApiError';
import { enforceRateLimit, type RateLimit } from '@/server/http/rateLimits';
import { MAX_CONCURRENT_DELIVERIES, MAX_DELIVERIES_PER_MINUTE } from './limits';

const DELIVERY_RATE_LIMIT: RateLimit = {
  name: 'feed-delivery',
  points: MAX_DELIVERIES_PER_MINUTE,
  durationSeconds: 60,
};

/** By feed id. Kept per process, since it bounds the request bodies in this process's memory. */
const activeDeliveryCounts = new Map<string, number>();

function addActiveDeliveries(feedId: string, delta: number): number {
  const count = (activeDeliveryCounts.get(feedId) ?? 0) + delta;
  activeDeliveryCounts.set(feedId, count);
  return count;
}

export async function runWithinRateLimits<Result>(
  context: StorageContext,
  feedId: string,
  deliver: () => Promise<Result>,
): Promise<Result> {
  await enforceRateLimit(context, DELIVERY_RATE_LIMIT, feedId);
  try {
    if (addActiveDeliveries(feedId, 1) > MAX_CONCURRENT_DELIVERIES) {
      const message = `A key may send at most ${MAX_CONCURRENT_DELIVERIES} deliveries at once`;
      throw new ApiError('rate_limited', message, { details: { retryAfterSeconds: 1 } });
    }
    return await deliver();
  } finally {
    addActiveDeliveries(feedId, -1);
  }
}
