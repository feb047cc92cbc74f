import type { Logger } from 'pino';
import type { Clock } from '../clock';
import type { ClosablePushSender } from '../pushSender';
import { createApnsSender } from './apnsSender';
import { createFcmSender } from './fcmSender';
import type { PushSettings } from './settings';

/** Sends each message straight to its phone's platform. It connects at the first message. */
export function createPushSender(
  { apns, fcm }: PushSettings,
  clock: Clock,
  logger: Logger,
): ClosablePushSender {
  const senders = {
    ios: apns && createApnsSender(apns, clock, logger),
    android: fcm && createFcmSender(fcm, clock, logger),
  };
  if (!apns) logger.warn('Push to iOS is off: no APNS_ setting is present');
  if (!fcm) logger.warn('Push to Android is off: no FCM_ setting is present');
  return {
    sendPush: async (message) => (await senders[message.platform]?.sendPush(message)) ?? 'rejected',
    close: async () => senders.ios?.close(),
  };
}
