import { setTimeout as delay } from 'node:timers/promises';
import type { ServerContext } from '@/server/context';
import { drainJobQueue } from '@/server/jobs/queue';
import { dueSweeps } from '@/server/jobs/registry';

const POLL_INTERVAL_MS = 25;
const MAX_POLL_COUNT = 400;

/** A job locked for longer than 10 s belongs to a killed process or a hanging call. */
async function hasReadyJobs({ db }: ServerContext): Promise<boolean> {
  const { rowCount } = await db.$client.query(
    `select from graphile_worker.jobs
     where locked_at > now() - interval '10 seconds'
       or (locked_at is null and run_at <= now() and attempts < max_attempts)
     limit 1`,
  );
  return rowCount === 1;
}

/** Runs queued jobs, and waits for those that a background worker took first. */
export async function runQueuedJobs(context: ServerContext): Promise<void> {
  for (
    let pollIndex = 0;
    pollIndex < MAX_POLL_COUNT && (await hasReadyJobs(context));
    pollIndex++
  ) {
    if (pollIndex > 0) await delay(POLL_INTERVAL_MS);
    await drainJobQueue(context);
  }
}

/** Does at once what the background work would do by now, including retries of failed jobs. */
export async function runDueWork(context: ServerContext): Promise<void> {
  await context.db.$client.query(
    `select from graphile_worker.reschedule_jobs(
       array(select id from graphile_worker.jobs where run_at > now()), run_at => now())`,
  );
  for (const sweep of dueSweeps) await sweep(context);
  await runQueuedJobs(context);
}
