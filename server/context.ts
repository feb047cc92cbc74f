import type { Logger } from 'pino';
import type { Clock } from './adapters/clock';
import type { Mailer } from './adapters/mailer';
import type { PaymentProcessor } from './adapters/paymentProcessor';
import type { PushSender } from './adapters/pushSender';
import type { Database } from './db/connection';
import type { ServerSettings } from './settings';

/** The dependencies that an entry point injects. */
export interface ServerContext {
  db: Database;
  clock: Clock;
  payments: PaymentProcessor;
  mail: Mailer;
  push: PushSender;
  settings: ServerSettings;
  logger: Logger;
}

/** The subset that operator commands have, since they call no outside service. */
export type StorageContext = Pick<ServerContext, 'db' | 'clock'>;
