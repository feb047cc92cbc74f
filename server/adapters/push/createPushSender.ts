import type { Logger } from 'pino';
import type { Clock } from '../clock';
import type { ClosablePushSender } from '../pushSender';
import { createApnsSender } from './apnsSender';
import { createFcmSender } from './fcmSender';
import type { PushSettings } from './settings';

/** Sends each message straight to its phone's platform. It connects at the first message. */
export function createPushSender(
  settings: PushSettings,
  clock: Clock,
  logger: Logger,
): ClosablePushSender {
  const senders = {
    ios: createApnsSender(settings, clock, logger),
    android: createFcmSender(settings, clock, logger),
  };
  return {
    sendPush: (message) => senders[message.platform].sendPush(message),
    close: () => senders.ios.close(),
  };
}
