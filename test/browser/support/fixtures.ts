import { test as baseTest, expect } from '@playwright/test';
import { startTestServer } from '@/test/support/testServer';
import { createAppDriver } from './appDriver';
import { findChromium } from './chromium';

// Chromium logs every refused or dropped request, also those that the app handles.
const HANDLED_REQUEST_FAILURE = /^Failed to load resource: (net::ERR_|.* status of (4\d\d|503))/;

interface Fixtures {
  serverOptions: Parameters<typeof startTestServer>[0];
  server: Awaited<ReturnType<typeof startTestServer>>;
  app: ReturnType<typeof createAppDriver>;
}

export const test = baseTest.extend<Fixtures>({
  launchOptions: [{ executablePath: findChromium() }, { scope: 'worker' }],
  serverOptions: [{}, { option: true }],

  async server({ serverOptions }, provide) {
    const server = await startTestServer(serverOptions);
    await provide(server);
    await server.stop();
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
