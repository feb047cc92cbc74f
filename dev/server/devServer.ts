import cors from 'cors';
import express from 'express';
import type { Logger } from 'pino';
import { SERVER_TIME_HEADER } from '@/contract/endpoint';
import type { ServerContext } from '@/server/context';
import { createServer } from '@/server/createServer';
import { connectDatabase } from '@/server/db/connection';
import { migrateDatabase } from '@/server/db/migrate';
import { startListening } from '@/server/http/listen';
import { startBackgroundWork } from '@/server/jobs/backgroundWork';
import { createDevRouter, type StandIns } from './devRoutes';
import { createFakeProcessor } from './fakeProcessor';
import { createMovableClock } from './movableClock';
import { createOutbox } from './outbox';
import { createDevSchema } from './schema';
import { readDevSettings } from './settings';

type Adapters = Pick<ServerContext, 'payments' | 'mail' | 'push'>;

export interface DevServerOptions {
  databaseUrl: string;
  /** 0 picks a free port. */
  port: number;
  listenHost: string;
  /** The host name in the server's own address. */
  publicHost: string;
  logger: Logger;
  /** Overrides the demo port's settings. */
  environment: Record<string, string | undefined>;
  /** Without it, sweeps and jobs run only through `runDueWork`. */
  runsBackgroundWork: boolean;
  /** Replaces or wraps the stand-ins. */
  replaceAdapters?: (standIns: Adapters) => Partial<Adapters>;
  /** Runs before the first request is served. */
  seed?: (context: ServerContext, standIns: StandIns) => Promise<void>;
}

export interface DevServer extends StandIns {
  url: string;
  context: ServerContext;
  stop(): Promise<void>;
}

const POOL_SIZE = 10;
const SHUTDOWN_GRACE_MS = 1000;

/** The real server, with stand-ins for every outside service and the /dev routes. */
export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  const { logger } = options;
  const db = await connectDatabase(options.databaseUrl, POOL_SIZE, logger);
  await migrateDatabase(db);
  await createDevSchema(db.$client);
  const clock = await createMovableClock(db.$client);
  const standIns = {
    clock,
    outbox: createOutbox(db.$client, clock),
    processor: createFakeProcessor(db.$client, clock),
  };

  // Listening comes first, because the settings need the port. Requests wait for the seed.
  const app = express().disable('x-powered-by');
  const listener = await startListening(app, options.port, options.listenHost);
  const url = `http://${options.publicHost}:${listener.port}`;
  const adapters = { payments: standIns.processor, mail: standIns.outbox, push: standIns.outbox };
  const settings = readDevSettings(url, options.environment);
  const context = {
    db,
    clock,
    logger,
    settings,
    ...adapters,
    ...options.replaceAdapters?.(adapters),
  };
  const seeding = options.seed?.(context, standIns);
  app.use(async (_request, _response, next) => {
    await seeding;
    next();
  });
  // The browser build runs on another origin. Phones need no CORS, so production has none.
  app.use(cors({ exposedHeaders: [SERVER_TIME_HEADER], maxAge: 600 }));
  app.use(['/dev', '/api/dev'], createDevRouter(context, standIns));
  app.use(createServer(context));
  await seeding;

  const controller = new AbortController();
  const backgroundWork = options.runsBackgroundWork ? startBackgroundWork(context) : undefined;
  const clockPolling = backgroundWork && clock.followOtherProcesses(controller.signal);
  return {
    ...standIns,
    url,
    context,
    async stop() {
      controller.abort();
      await Promise.all([listener.close(SHUTDOWN_GRACE_MS), backgroundWork?.stop(), clockPolling]);
      await db.$client.end();
    },
  };
}
