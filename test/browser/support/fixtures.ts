import { test as baseTest, expect } from '@playwright/test';
import { startTestServer } from '@/test/support/testServer';
import { createAppDriver } from './appDriver';
import { getLaunchOptions } from './chromium';

// Chromium logs every refused or dropped request, also those that the app handles.
const HANDLED_REQUEST_FAILURE = /^Failed to load resource: (net::ERR_|.* status of (4\d\d|503))/;

type TestServer = Awaited<ReturnType<typeof startTestServer>>;

interface Fixtures {
  server: TestServer;
  app: ReturnType<typeof createAppDriver>;
}

export const test = baseTest.extend<Fixtures, { workerServer: TestServer }>({
  launchOptions: [getLaunchOptions(), { scope: 'worker' }],

  workerServer: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern
    async ({}, provide) => {
      const server = await startTestServer();
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  async server({ workerServer }, provide) {
    await workerServer.reset();
    await provide(workerServer);
  },

  async app({ page, server }, provide) {
    const consoleErrors = [];
    page.on('pageerror', (error) => consoleErrors.push(error.stack));
    page.on('console', (message) => {
      if (message.type() === 'error' && !HANDLED_REQUEST_FAILURE.test(message.text())) {
        consoleErrors.push(message.text());
      }
    });
    await provide(createAppDriver(page, server));
    expect(consoleErrors, 'console errors').toEqual([]);
  },
});
