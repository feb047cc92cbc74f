import { sql } from 'drizzle-orm';
import type { z } from 'zod';
import type { ServerContext } from '@/server/context';
import type { Queryable } from '@/server/db/connection';

/** A call to an outside service. It can run more than once, so its handler must be idempotent. */
export interface Job<Payload> {
  name: string;
  payloadSchema: z.ZodType<Payload>;
  /** Defaults to 25 attempts with exponential backoff, which span about three days. */
  maxAttempts?: number;
}

export interface JobHandler {
  name: string;
  run: (context: ServerContext, payload: unknown) => Promise<unknown>;
}

/** Applies whatever has become due by the injected clock. Several processes may run it at once. */
export type Sweep = (context: ServerContext) => Promise<unknown>;

export function defineJob<Payload>(job: Job<Payload>): Job<Payload> {
  return job;
}

export function defineJobHandler<Payload>(
  job: Job<Payload>,
  handle: (context: ServerContext, payload: Payload) => Promise<unknown>,
): JobHandler {
  return {
    name: job.name,
    run: (context, payload) => handle(context, job.payloadSchema.parse(payload)),
  };
}

/** Queues `job` once for each of `payloads`. Pass the transaction that causes the jobs as `db`. */
export async function enqueueJobs<Payload>(
  db: Queryable,
  job: Job<Payload>,
  payloads: Payload[],
): Promise<void> {
  if (payloads.length === 0) return;
  await db.execute(sql`
    select from json_array_elements(${JSON.stringify(payloads)}::json) as item,
      graphile_worker.add_job(${job.name}, item, max_attempts => ${job.maxAttempts ?? null}::int)`);
}

export const SWEEP_BATCH_SIZE = 500;

/** Repeats `runBatch`, which returns its row count, until a batch is not full. Returns the total. */
export async function runInBatches(runBatch: () => Promise<number>): Promise<number> {
  let totalCount = 0;
  let rowCount: number;
  do {
    rowCount = await runBatch();
    totalCount += rowCount;
  } while (rowCount >= SWEEP_BATCH_SIZE);
  return totalCount;
}
