import { hash } from 'node:crypto';
import { getTableName } from 'drizzle-orm';
import type { RequestHandler } from 'express';
import { RateLimiterMemory, RateLimiterPostgres } from 'rate-limiter-flexible';
import type { StorageContext } from '@/server/context';
import { ApiError } from './ApiError';
import { rateLimits } from './tables';

export interface RateLimit {
  name: string;
  points: number;
  durationSeconds: number;
}

function createRateLimitError(retryAfterMs: number): ApiError {
  const retryAfterSeconds = Math.ceil(retryAfterMs / 1000);
  return new ApiError('rate_limited', `Too many requests; retry in ${retryAfterSeconds} s`, {
    details: { retryAfterSeconds },
  });
}

/**
 * Adds `points` to the counter of `subject` in PostgreSQL, which all processes share, and returns
 * the new total. The key names the window so that limits follow the injected clock.
 */
export async function addRateLimitPoints(
  { db, clock }: StorageContext,
  limit: RateLimit,
  subject: string,
  points: number,
): Promise<number> {
  const limiter = new RateLimiterPostgres({
    storeClient: db.$client,
    storeType: 'pool',
    tableName: getTableName(rateLimits),
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.points,
    duration: limit.durationSeconds,
  });
  const windowIndex = Math.floor(clock.now().getTime() / (limit.durationSeconds * 1000));
  const result = await limiter.penalty(`${windowIndex}:${hash('sha256', subject)}`, points);
  return result.consumedPoints;
}

/** Counts one request by `subject`, and throws a 429 when that exceeds `limit`. */
export async function enforceRateLimit(
  context: StorageContext,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  if ((await addRateLimitPoints(context, limit, subject, 1)) <= limit.points) return;
  const durationMs = limit.durationSeconds * 1000;
  throw createRateLimitError(durationMs - (context.clock.now().getTime() % durationMs));
}

/** Limits all requests by client address, in this process's memory. */
export function createAddressRateLimiter(requestsPerMinute: number): RequestHandler {
  const limiter = new RateLimiterMemory({ points: requestsPerMinute, duration: 60 });
  return async (request, _response, next) => {
    const result = await limiter.penalty(request.ip ?? '');
    if (result.consumedPoints > requestsPerMinute) throw createRateLimitError(result.msBeforeNext);
    next();
  };
}
