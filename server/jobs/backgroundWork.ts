import { setTimeout as delay } from 'node:timers/promises';
import { HOUR_MS, MINUTE_MS } from '@/contract/rules/portTime';
import type { ServerContext } from '@/server/context';
import type { Sweep } from './job';
import { runJobWorker, unlockAbandonedJobs } from './queue';
import { dueSweeps, pruneSweeps } from './registry';

const DUE_SWEEP_INTERVAL_MS = 2000;
const WORKER_RESTART_DELAY_MS = 1000;

export interface BackgroundWork {
  /** Resolves once the sweeps and jobs in progress have finished. */
  stop(): Promise<void>;
}

async function repeatTasks(
  context: ServerContext,
  tasks: Sweep[],
  intervalMs: number,
  signal: AbortSignal,
): Promise<void> {
  while (!signal.aborted) {
    for (const task of tasks) {
      await task(context).catch((error: unknown) => {
        context.logger.error({ error, task: task.name }, 'Background task failed');
      });
    }
    // An abort rejects the delay, and the loop condition handles it.
    await delay(intervalMs, undefined, { signal }).catch(() => undefined);
  }
}

export function startBackgroundWork(context: ServerContext): BackgroundWork {
  const controller = new AbortController();
  const { signal } = controller;
  // The queue records a job's result without handling a failure, so a database outage would end
  // the process. Such a job stays locked until `unlockAbandonedJobs` frees it.
  const logRejection = (error: unknown) => context.logger.error({ error }, 'Unhandled rejection');
  process.on('unhandledRejection', logRejection);

  const runJobs = () => runJobWorker(context, signal);
  const loops = [
    repeatTasks(context, [runJobs], WORKER_RESTART_DELAY_MS, signal),
    repeatTasks(context, dueSweeps, DUE_SWEEP_INTERVAL_MS, signal),
    repeatTasks(context, [unlockAbandonedJobs], MINUTE_MS, signal),
    repeatTasks(context, pruneSweeps, HOUR_MS, signal),
  ];
  return {
    async stop() {
      controller.abort();
      await Promise.all(loops);
      process.off('unhandledRejection', logRejection);
    },
  };
}
