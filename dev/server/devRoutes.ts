import { json, Router } from 'express';
import { z } from 'zod';
import { instantInputSchema } from '@/contract/primitives';
import { DEMO_LOGINS } from '@/dev/demo/logins';
import type { ServerContext } from '@/server/context';
import { queueWebhookChecks } from '@/server/features/payments/recovery';
import { ApiError } from '@/server/http/ApiError';
import { createErrorHandler } from '@/server/http/errorHandler';
import { parseInput } from '@/server/http/requestInput';
import { runDueWork, runQueuedJobs } from './dueWork';
import type { FakeProcessor } from './fakeProcessor';
import type { MovableClock } from './movableClock';
import type { Outbox } from './outbox';
import { renderOutboxPage } from './outboxPage';

export interface StandIns {
  clock: MovableClock;
  outbox: Outbox;
  processor: FakeProcessor;
}

const clockInputSchema = z.object({
  now: instantInputSchema.nullable(),
  running: z.boolean().optional(),
});
const achParamsSchema = z.object({ orderNo: z.string(), outcome: z.enum(['settle', 'return']) });

export function createDevRouter(
  context: ServerContext,
  { clock, outbox, processor }: StandIns,
): Router {
  const router = Router().use(json());

  router.get('/logins', (_request, response) => {
    response.json({
      items: DEMO_LOGINS.map(({ role, email, password }) => ({ role, email, password })),
    });
  });

  router.get('/outbox', async (request, response) => {
    const items = await outbox.listMessages();
    if (request.accepts(['json', 'html']) === 'html') response.send(renderOutboxPage(items));
    else response.json({ items });
  });

  router.post('/clock', async (request, response) => {
    const { now, running } = parseInput(clockInputSchema, request.body);
    await clock.moveTo(now, { running });
    await runDueWork(context);
    response.json({ now: clock.now() });
  });

  router.get('/processor', async (_request, response) => {
    response.json({ items: await processor.listBookEntries() });
  });

  router.post('/ach/:orderNo/:outcome', async (request, response) => {
    const { orderNo, outcome } = parseInput(achParamsSchema, request.params);
    const paymentIds = await processor.resolveAchDebits(orderNo, outcome);
    if (paymentIds.length === 0) throw new ApiError('not_found', 'The order has no open ACH debit');
    for (const paymentId of paymentIds) await queueWebhookChecks(context, { paymentId });
    await runQueuedJobs(context);
    response.json({ debitCount: paymentIds.length });
  });

  return router.use(createErrorHandler(context.logger));
}
