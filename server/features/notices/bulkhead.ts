import { setTimeout as delay } from 'node:timers/promises';

export interface BulkheadOptions {
  name: string;
  maxConcurrency: number;
  /** How long every slot may stay occupied before waiting calls are rejected. */
  stallTimeoutMs: number;
}

export type Bulkhead = <Result>(call: () => Promise<Result>) => Promise<Result>;

/**
 * Limits concurrent calls to one service. Further calls wait while the service makes progress and
 * are rejected once it stalls, so that a hanging service cannot occupy every job worker.
 */
export function createBulkhead({
  name,
  maxConcurrency,
  stallTimeoutMs,
}: BulkheadOptions): Bulkhead {
  const runningCalls = new Set<Promise<unknown>>();
  let stallTimer: Promise<'stalled'> | undefined;

  return async (call) => {
    while (runningCalls.size >= maxConcurrency) {
      if ((await Promise.race([...runningCalls, stallTimer])) === 'stalled') {
        throw new Error(`${name} has not answered ${maxConcurrency} calls in ${stallTimeoutMs} ms`);
      }
    }
    stallTimer = delay(stallTimeoutMs, 'stalled', { ref: false });
    const result = call();
    const settlement: Promise<unknown> = Promise.allSettled([result]).then(() =>
      runningCalls.delete(settlement),
    );
    runningCalls.add(settlement);
    return result;
  };
}
