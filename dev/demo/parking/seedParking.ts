import { subDays } from 'date-fns/subDays';
import type { PoolClient } from 'pg';
import { createFakeProcessor } from '@/dev/server/fakeProcessor';
import type { ServerContext } from '@/server/context';
import { getFirstRow } from '@/server/db/rows';
import { ApiError } from '@/server/http/ApiError';
import { listFinalSteps } from './finalSteps';
import { listDemoOrders } from './orders';
import { listOrderSteps } from './orderSteps';
import { listSetupSteps } from './setupSteps';
import type { SeedContext, SeedStep } from './step';

const HISTORY_DAYS = 45;

function listSteps(seededAt: Date, timeZone: string): SeedStep[] {
  const orderSteps = listDemoOrders(seededAt, timeZone)
    .flatMap((order, index) => listOrderSteps(order, `demo-order-${index}`))
    .filter(({ at }) => at <= seededAt)
    .sort((first, second) => first.at.getTime() - second.at.getTime());
  return [
    ...listSetupSteps(subDays(seededAt, HISTORY_DAYS)),
    ...orderSteps,
    ...listFinalSteps(seededAt),
  ];
}

function createSeedContext(context: ServerContext, now: Date): SeedContext {
  const clock = { now: () => now };
  return {
    ...context,
    clock,
    payments: createFakeProcessor(context.db.$client, clock),
    // A notice that a payment job raises is delivered in the same run of the queue.
    mail: { sendMail: () => Promise.resolve() },
  };
}

async function runRemainingSteps(context: ServerContext, client: PoolClient): Promise<void> {
  await client.query(`
    create table if not exists dev.parking_seed (
      id boolean primary key default true,
      seeded_at timestamptz not null,
      next_step_index int default 0 -- Null once the seed is complete.
    )`);
  await client.query(
    'insert into dev.parking_seed (seeded_at) values ($1) on conflict do nothing',
    [context.clock.now()],
  );
  const { rows } = await client.query<{ seededAt: Date; nextStepIndex: number | null }>(
    'select seeded_at as "seededAt", next_step_index as "nextStepIndex" from dev.parking_seed',
  );
  const { seededAt, nextStepIndex } = getFirstRow(rows);
  if (nextStepIndex === null) return;

  for (const step of listSteps(seededAt, context.settings.PORT_TIME_ZONE).slice(nextStepIndex)) {
    try {
      await step.run(createSeedContext(context, step.at));
    } catch (error) {
      // The services refuse a step that an interrupted run applied but did not record.
      if (!(error instanceof ApiError)) throw error;
      context.logger.warn({ error }, 'Demo seed step skipped');
    }
    await client.query('update dev.parking_seed set next_step_index = next_step_index + 1');
  }
  await client.query('update dev.parking_seed set next_step_index = null');
}

/**
 * Creates the demo port's zones, accounts and booking history, once for each database. A second
 * process waits for the first, and an interrupted seed resumes at its next step.
 */
export async function seedParking(context: ServerContext): Promise<void> {
  const client = await context.db.$client.connect();
  try {
    await client.query('set lock_timeout = 0; set statement_timeout = 0');
    await client.query(`select pg_advisory_lock(hashtext('dev.parking_seed'))`);
    await runRemainingSteps(context, client);
  } finally {
    // Closing the connection drops the lock and the changed timeouts.
    client.release(true);
  }
}
