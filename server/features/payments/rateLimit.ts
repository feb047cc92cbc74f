import type { ServerContext } from '@/server/context';
import { ApiError } from '@/server/http/ApiError';
import { addRateLimitPoints, enforceRateLimit } from '@/server/http/rateLimits';

// A dispatcher can pay hundreds of times in a window, but a card tester gets few refusals.
const REFUSAL_PENALTY_POINTS = 49;

/** Runs `attempt`, which sends a card or bank account to the processor, under the user's limit. */
export async function runRateLimitedPayment<Result>(
  context: ServerContext,
  userId: string,
  attempt: () => Promise<Result>,
): Promise<Result> {
  const limit = {
    name: 'payments',
    points: context.settings.PAYMENTS_PER_TEN_MINUTES,
    durationSeconds: 600,
  };
  await enforceRateLimit(context, limit, userId);
  try {
    return await attempt();
  } catch (error) {
    if (error instanceof ApiError && error.code === 'payment_refused') {
      await addRateLimitPoints(context, limit, userId, REFUSAL_PENALTY_POINTS);
    }
    throw error;
  }
}
