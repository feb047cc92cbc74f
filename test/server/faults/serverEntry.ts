import { startDevServer } from '@/dev/server/devServer';
import { systemClock as clock } from '@/server/adapters/clock';
import {
  createHyperswitchProcessor,
  hyperswitchSettingsSchema,
} from '@/server/adapters/hyperswitch';
import { createFcmSender } from '@/server/adapters/push/fcmSender';
import { fcmSettingsSchema } from '@/server/adapters/push/settings';
import { createSmtpMailer, smtpSettingsSchema } from '@/server/adapters/smtpMailer';
import { createLogger } from '@/server/logger';
import { runEntryPoint } from '@/server/runEntryPoint';
import { readSettings } from '@/server/settings';

// The production adapters and background work, with the movable clock.
runEntryPoint(async () => {
  const logger = createLogger('info');
  const { url } = await startDevServer({
    databaseUrl: process.env.DATABASE_URL,
    port: 0,
    listenHost: '127.0.0.1',
    publicHost: '127.0.0.1',
    logger,
    environment: { PAYMENTS_PER_TEN_MINUTES: '1000000' },
    runsBackgroundWork: true,
    replaceAdapters: () => ({
      payments: createHyperswitchProcessor(readSettings(hyperswitchSettingsSchema), {
        clock,
        logger,
      }),
      mail: createSmtpMailer(readSettings(smtpSettingsSchema), logger),
      push: createFcmSender(readSettings(fcmSettingsSchema), clock, logger),
    }),
  });
  logger.info({ port: new URL(url).port }, 'Listening');
});
