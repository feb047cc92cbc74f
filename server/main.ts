import { z } from 'zod';
import { systemClock as clock } from './adapters/clock';
import { createHyperswitchProcessor, hyperswitchSettingsSchema } from './adapters/hyperswitch';
import { createPushSender } from './adapters/push/createPushSender';
import { readPushSettings } from './adapters/push/settings';
import { createSmtpMailer, smtpSettingsSchema } from './adapters/smtpMailer';
import { createServer } from './createServer';
import { connectDatabase } from './db/connection';
import { migrateDatabase } from './db/migrate';
import { startListening } from './http/listen';
import { startBackgroundWork } from './jobs/backgroundWork';
import { createLogger } from './logger';
import { runEntryPoint, waitForShutdownSignal } from './runEntryPoint';
import { databaseSettingsSchema, readSettings, serverSettingsSchema } from './settings';

const productionSettingsSchema = z.object({
  ...databaseSettingsSchema.shape,
  ...serverSettingsSchema.shape,
  ...smtpSettingsSchema.shape,
  ...hyperswitchSettingsSchema.shape,
  HOST: z.string().optional(),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error']).default('info'),
  /** At least one process must run the sweeps and jobs. */
  BACKGROUND_WORK: z.stringbool().default(true),
});

// Recovery finishes any payment that is still unanswered after this time.
const SHUTDOWN_GRACE_MS = 20_000;

runEntryPoint(async () => {
  const settings = readSettings(productionSettingsSchema);
  const pushSettings = readPushSettings(process.env);
  const logger = createLogger(settings.LOG_LEVEL);
  const db = await connectDatabase(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE, logger);
  await migrateDatabase(db);

  const context = {
    db,
    clock,
    settings,
    logger,
    payments: createHyperswitchProcessor(settings, { clock, logger }),
    mail: createSmtpMailer(settings, logger),
    push: createPushSender(pushSettings, clock, logger),
  };
  const listener = await startListening(createServer(context), settings.PORT, settings.HOST);
  const backgroundWork = settings.BACKGROUND_WORK ? startBackgroundWork(context) : undefined;
  const shutdownSignal = waitForShutdownSignal();
  logger.info({ port: listener.port }, 'Listening');

  await shutdownSignal;
  logger.info('Shutting down');
  await Promise.all([listener.close(SHUTDOWN_GRACE_MS), backgroundWork?.stop()]);
  await Promise.all([context.push.close(), db.$client.end()]);
});
