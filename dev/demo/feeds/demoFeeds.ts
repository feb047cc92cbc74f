import { setTimeout as delay } from 'node:timers/promises';
import { DAY_MS, MINUTE_MS } from '@/contract/rules/portTime';
import { FORECAST_HISTORY_WEEKS } from '@/contract/terminals';
import type { ServerContext } from '@/server/context';
import { runTransaction } from '@/server/db/transaction';
import { deliverWindow } from './deliveries';
import { createTerminals, deleteFutureData, renewNotice } from './setup';

const HISTORY_MS = FORECAST_HISTORY_WEEKS * 7 * DAY_MS;
const CLOCK_POLL_INTERVAL_MS = 1000;

function getMinuteIndex(instant: Date): number {
  return Math.floor(instant.getTime() / MINUTE_MS);
}

async function deliverSince(context: ServerContext, deliveredUntil?: Date): Promise<void> {
  const now = context.clock.now();
  let start = new Date(now.getTime() - HISTORY_MS);
  if (!deliveredUntil) await createTerminals(context);
  else if (deliveredUntil > now) await deleteFutureData(context, deliveredUntil);
  else if (deliveredUntil > start) start = deliveredUntil;
  await renewNotice(context);
  await deliverWindow(context, { start, end: now });
}

/**
 * Brings the demo port's live data up to the dev clock, with one delivery for each feed however
 * far the clock has moved. Deliveries are idempotent, so an interrupted run is just repeated.
 */
export function updateDemoFeeds(context: ServerContext): Promise<void> {
  // The transaction holds only the lock and the progress; deliveries use their own connections.
  return runTransaction(context.db, async ({ $client: client }) => {
    await client.query(`
      set local lock_timeout = 0;
      set local statement_timeout = 0;
      set local idle_in_transaction_session_timeout = 0;
      select pg_advisory_xact_lock(hashtext('dev.feed_progress'));
      create table if not exists dev.feed_progress (
        id boolean primary key default true,
        delivered_until timestamptz not null
      )`);
    const { rows } = await client.query<{ at: Date }>(
      'select delivered_until as at from dev.feed_progress',
    );
    const deliveredUntil = rows[0]?.at;
    const now = context.clock.now();
    if (deliveredUntil && getMinuteIndex(deliveredUntil) === getMinuteIndex(now)) return;

    // A fixed clock keeps a move during the run from turning its readings into future ones.
    await deliverSince({ ...context, clock: { now: () => now } }, deliveredUntil);
    await client.query(
      `insert into dev.feed_progress (delivered_until) values ($1)
       on conflict (id) do update set delivered_until = $1`,
      [now],
    );
  });
}

/** Updates the demo feeds in each new minute of the dev clock, until `signal` aborts. */
export async function runDemoFeeds(context: ServerContext, signal: AbortSignal): Promise<void> {
  let updatedMinuteIndex: number | undefined;
  while (!signal.aborted) {
    const minuteIndex = getMinuteIndex(context.clock.now());
    if (minuteIndex !== updatedMinuteIndex) {
      updatedMinuteIndex = minuteIndex;
      await updateDemoFeeds(context).catch((error: unknown) => {
        context.logger.warn({ error }, 'Demo feeds failed');
      });
    }
    // An abort rejects the delay, and the loop condition handles it.
    await delay(CLOCK_POLL_INTERVAL_MS, undefined, { signal }).catch(() => undefined);
  }
}
