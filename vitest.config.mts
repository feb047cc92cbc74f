import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': import.meta.dirname } },
  test: {
    include: ['test/{contract,server}/**/*.test.ts'],
    globalSetup: ['test/support/globalSetup.ts'],
    testTimeout: 180_000,
    hookTimeout: 180_000,
    // Each worker opens its own pools, and PostgreSQL allows 100 connections by default.
    maxWorkers: 3,
    // No test mocks a module, and loading the server again for each file would take seconds.
    isolate: false,
  },
});
