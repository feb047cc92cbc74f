import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import { z } from 'zod';
import { createLogger } from '@/server/logger';
import { OperatorError } from '@/server/OperatorError';
import { runEntryPoint, waitForShutdownSignal } from '@/server/runEntryPoint';
import { readSettings } from '@/server/settings';
import { printBanner } from './banner';
import { runDemoFeeds, updateDemoFeeds } from './demo/feeds/demoFeeds';
import { seedParking } from './demo/parking/seedParking';
import { assertAppPortFree, startExpoServer } from './expoServer';
import { createDevDatabaseIfMissing, DEV_DATABASE_URL } from './server/databases';
import { startDevServer } from './server/devServer';

const devSettingsSchema = z.object({
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  APP_PORT: z.coerce.number().int().min(1).max(65_535).default(8081),
  LOG_LEVEL: z.string().default('warn'),
});

function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const lanAddress = addresses.find((address) => address?.family === 'IPv4' && !address.internal);
  if (!lanAddress)
    throw new OperatorError("No network address found. Join the phone's network first.");
  return lanAddress.address;
}

runEntryPoint(async () => {
  const target = z.enum(['web', 'api', 'phone']).parse(process.argv[2]);
  const { PORT, APP_PORT, LOG_LEVEL } = readSettings(devSettingsSchema);
  if (target !== 'api') await assertAppPortFree(APP_PORT);
  await createDevDatabaseIfMissing();

  const server = await startDevServer({
    databaseUrl: DEV_DATABASE_URL,
    port: PORT,
    listenHost: target === 'phone' ? '0.0.0.0' : '127.0.0.1',
    publicHost: target === 'phone' ? getLanAddress() : 'localhost',
    logger: createLogger(LOG_LEVEL),
    environment: process.env,
    runsBackgroundWork: true,
    seed: async (context) => {
      await Promise.all([seedParking(context), updateDemoFeeds(context)]);
    },
  });
  const feedController = new AbortController();
  const demoFeeds = runDemoFeeds(server.context, feedController.signal);
  const expo = target === 'api' ? undefined : startExpoServer(target, APP_PORT, server.url);
  const expoExit = expo && once(expo, 'exit');
  printBanner(server, target === 'web' ? `http://localhost:${APP_PORT}` : undefined);

  await Promise.race([waitForShutdownSignal(), ...(expoExit ? [expoExit] : [])]);
  expo?.kill('SIGINT');
  feedController.abort();
  await demoFeeds;
  await Promise.all([server.stop(), expoExit]);
});
