import { afterAll, beforeAll, beforeEach } from 'vitest';
import {
  createHyperswitchProcessor,
  hyperswitchSettingsSchema,
} from '@/server/adapters/hyperswitch';
import { createLogger } from '@/server/logger';
import { setUpTestServer } from '../setUpTestServer';
import { startHyperswitchServer } from './server';

/** `setUpTestServer` with the real adapter in place of the fake, talking to the Hyperswitch test server. */
export function setUpWithHyperswitch(environment = {}) {
  const hyperswitch = {} as Awaited<ReturnType<typeof startHyperswitchServer>>;
  const clock = { now: () => server.clock.now() };
  const logger = createLogger('debug', { write: (line) => server.logLines.push(line) });
  beforeAll(async () => {
    Object.assign(hyperswitch, await startHyperswitchServer({ clock }));
  });
  beforeEach(() => hyperswitch.reset());
  afterAll(() => hyperswitch.stop());

  const server = setUpTestServer({
    replaceAdapters() {
      const settings = hyperswitchSettingsSchema.parse({
        ...hyperswitch.environment,
        ...environment,
      });
      return { payments: createHyperswitchProcessor(settings, { clock, logger }) };
    },
  });
  return { server, hyperswitch };
}
