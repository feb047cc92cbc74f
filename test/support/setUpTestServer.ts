import { afterAll, afterEach, beforeAll, beforeEach, expect } from 'vitest';
import { startTestServer } from './testServer';

/**
 * Starts one server for the test file and empties its database before each test. After each test
 * the audit must be clean. The returned object is filled in before the first test runs.
 */
export function setUpTestServer(options = {}) {
  const server = {} as Awaited<ReturnType<typeof startTestServer>>;
  beforeAll(async () => {
    Object.assign(server, await startTestServer(options));
  });
  beforeEach(() => server.reset());
  afterEach(async ({ task }) => {
    if (task.result?.state === 'fail') {
      console.error(server.logLines.filter((line) => line.includes('"error"')).join(''));
    }
    expect(await server.findAuditProblems()).toEqual([]);
  });
  afterAll(() => server.stop());
  return server;
}
