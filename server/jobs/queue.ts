import { sql } from 'drizzle-orm';
import { Logger, run, runOnce, type RunnerOptions, type Task } from 'graphile-worker';
import type { ServerContext } from '@/server/context';
import { createPool } from '@/server/db/connection';
import { serializeError } from '@/server/logger';
import type { JobHandler } from './job';
import { jobHandlers } from './registry';

const JOB_CONCURRENCY = 8;
const QUEUE_POOL_SIZE = 3;

function createTask(context: ServerContext, handler: JobHandler): Task {
  return async (payload) => {
    try {
      await handler.run(context, payload);
    } catch (error) {
      context.logger.warn({ error, job: handler.name }, 'Job failed');
      // The queue stores the message of a failure, and the original may hold personal data.
      throw new Error(serializeError(error).message);
    }
  };
}

function createRunnerOptions(context: ServerContext): RunnerOptions {
  return {
    noHandleSignals: true,
    parsedCronItems: [],
    logger: new Logger(() => (_level, message) => context.logger.debug(message)),
    taskList: Object.fromEntries(
      jobHandlers.map((handler) => [handler.name, createTask(context, handler)]),
    ),
  };
}

/** Runs queued jobs until `signal` aborts or the runner stops after a database failure. */
export async function runJobWorker(context: ServerContext, signal: AbortSignal): Promise<void> {
  // A pool of its own, because the runner keeps one connection for LISTEN.
  const { connectionString } = context.db.$client.options;
  const pgPool = createPool(connectionString, QUEUE_POOL_SIZE, context.logger);
  try {
    const runner = await run({
      ...createRunnerOptions(context),
      pgPool,
      concurrency: JOB_CONCURRENCY,
    });
    const stopRunner = () => {
      runner
        .stop()
        .catch((error: unknown) => context.logger.warn({ error }, 'Job worker stop failed'));
    };
    if (signal.aborted) stopRunner();
    signal.addEventListener('abort', stopRunner);
    await runner.promise.finally(() => signal.removeEventListener('abort', stopRunner));
    // The runner does not wait for its last results to be recorded. This queues behind them.
    await pgPool.query('select');
  } finally {
    await pgPool.end();
  }
}

/** Runs the jobs that are ready, and resolves when none is left. */
export async function drainJobQueue(context: ServerContext): Promise<void> {
  await runOnce({ ...createRunnerOptions(context), pgPool: context.db.$client });
}

/**
 * The queue keeps the jobs of a killed process locked for four hours, and no job runs for five
 * minutes. The queue stamps its locks with the database's time, so the comparison uses that too.
 */
export async function unlockAbandonedJobs({ db }: ServerContext): Promise<void> {
  await db.execute(sql`
    select graphile_worker.force_unlock_workers(array_agg(locked_by))
    from graphile_worker.jobs
    where locked_at < now() - interval '5 minutes'
    having count(*) > 0`);
}
