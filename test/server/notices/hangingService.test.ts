import { EventEmitter, once } from 'node:events';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createBulkhead } from '@/server/features/notices/bulkhead';
import { addNotices, listMessagesTo, registerPushToken } from '@/test/support/notices';
import { startTestServer } from '@/test/support/testServer';

/** Calls of `call` hang until `recover` runs. */
function createHangingService() {
  const emitter = new EventEmitter();
  const recovery = once(emitter, 'recovery');
  return { call: vi.fn(() => recovery), recover: () => emitter.emit('recovery') };
}

test('a call beyond the concurrency limit runs once a slot is free', async () => {
  const service = createHangingService();
  const bulkhead = createBulkhead({ name: 'SMTP', maxConcurrency: 1, stallTimeoutMs: 60_000 });
  const calls = [bulkhead(service.call), bulkhead(service.call)];
  expect(service.call).toHaveBeenCalledOnce();

  service.recover();
  await Promise.all(calls);

  expect(service.call).toHaveBeenCalledTimes(2);
});

test('a waiting call is rejected when the service stalls', async () => {
  const service = createHangingService();
  const bulkhead = createBulkhead({ name: 'SMTP', maxConcurrency: 1, stallTimeoutMs: 1 });
  void bulkhead(service.call);

  await expect(bulkhead(service.call)).rejects.toThrow('SMTP has not answered');
});

test(
  'a push is sent while more e-mails hang than there are job workers',
  { timeout: 60_000 },
  async () => {
    const smtp = createHangingService();
    const server = await startTestServer({
      runsBackgroundWork: true,
      replaceAdapters: () => ({ mail: { sendMail: smtp.call } }),
    });
    onTestFinished(async () => {
      smtp.recover();
      await server.stop();
    });
    const driver = await server.createUser();
    await addNotices(server, driver, 20);
    await expect.poll(() => smtp.call.mock.calls.length, { timeout: 20_000 }).toBeGreaterThan(2);

    await registerPushToken(driver, 'phone-token');
    await addNotices(server, driver);

    await expect
      .poll(() => listMessagesTo(server, 'phone-token'), { timeout: 20_000 })
      .toHaveLength(1);
  },
);
