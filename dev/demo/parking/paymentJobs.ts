import { runQueuedJobs } from '@/dev/server/dueWork';
import type { ServerContext } from '@/server/context';
import { emailNoticeJob, pushNoticeJob } from '@/server/features/notices/jobs';

/** Runs the queued jobs but discards notice deliveries, so that the outbox starts empty. */
export async function runPaymentJobs(context: ServerContext): Promise<void> {
  await context.db.$client.query(
    `select graphile_worker.complete_jobs(
       array(select id from graphile_worker.jobs where task_identifier = any($1)))`,
    [[emailNoticeJob.name, pushNoticeJob.name]],
  );
  await runQueuedJobs(context);
}
