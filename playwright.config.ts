import { defineConfig } from '@playwright/test';

export default defineConfig({
  testDir: 'test/browser',
  tsconfig: './tsconfig.json',
  globalSetup: ['./test/support/globalSetup.ts', './test/browser/support/globalSetup.ts'],
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: process.env.APP_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/Los_Angeles',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    // Sheets and dialogs then appear at once, so contrast is never measured during a fade.
    contextOptions: { reducedMotion: 'reduce' },
  },
});
