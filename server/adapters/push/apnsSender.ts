import { setTimeout as delay } from 'node:timers/promises';
import { Notification, Provider } from '@parse/node-apn';
import { getUnixTime } from 'date-fns/getUnixTime';
import type { Logger } from 'pino';
import type { Clock } from '../clock';
import type { ClosablePushSender, PushMessage } from '../pushSender';
import type { ApnsSettings } from './settings';

const UNREGISTERED_STATUS = 410;
// BadDeviceToken is a 400, but a wrong APNS_URL causes it too, so the token is kept.
const PERMANENT_FAILURE_STATUSES = [400, 413];
const CLOSE_TIMEOUT_MS = 1000;

function createProvider(settings: ApnsSettings): Provider {
  const { hostname, port } = new URL(settings.APNS_URL);
  return new Provider({
    token: {
      key: settings.APNS_KEY_FILE.export({ type: 'pkcs8', format: 'pem' }),
      keyId: settings.APNS_KEY_ID,
      teamId: settings.APNS_TEAM_ID,
    },
    address: hostname,
    port: Number(port || 443),
    ...(settings.APNS_CA_FILE && { ca: [settings.APNS_CA_FILE] }),
    requestTimeout: settings.PUSH_TIMEOUT_MS,
    // One immediate retry renews an expired provider token. The job queue provides the backoff.
    connectionRetryLimit: 1,
  });
}

function buildNotification(message: PushMessage, bundleId: string, now: Date): Notification {
  return new Notification({
    topic: bundleId,
    pushType: 'alert',
    expiry: getUnixTime(now) + message.ttlSeconds,
    collapseId: message.collapseId,
    alert: { title: message.title, body: message.body },
    sound: 'default',
    // expo-notifications reads a remote notification's data from the top-level `body`.
    payload: { body: message.data },
  });
}

export function createApnsSender(
  settings: ApnsSettings,
  clock: Clock,
  logger: Logger,
): ClosablePushSender {
  let provider = createProvider(settings);

  /** The library keeps a connection that has stopped answering until TCP gives up on it. */
  function replaceProvider(stalledProvider: Provider): void {
    if (provider !== stalledProvider) return;
    provider = createProvider(settings);
    void stalledProvider.shutdown();
  }

  return {
    async sendPush(message) {
      const usedProvider = provider;
      const notification = buildNotification(message, settings.APNS_BUNDLE_ID, clock.now());
      const [failure] = (await usedProvider.send(notification, message.token)).failed;
      if (!failure) return 'sent';

      const { status, response, error } = failure;
      const reason = response?.reason ?? error?.message;
      if (status === UNREGISTERED_STATUS) return 'token_invalid';
      if (status && PERMANENT_FAILURE_STATUSES.includes(status)) {
        logger.warn({ status, reason }, 'APNs rejected a message');
        return 'rejected';
      }
      if (reason?.includes('timeout')) replaceProvider(usedProvider);
      throw new Error(`APNs request failed: ${reason}`);
    },
    // A graceful shutdown never completes on a connection that has stopped answering.
    close: () =>
      Promise.race([provider.shutdown(), delay(CLOSE_TIMEOUT_MS, undefined, { ref: false })]),
  };
}
