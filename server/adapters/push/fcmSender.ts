import type { Logger } from 'pino';
import { z } from 'zod';
import { PUSH_CHANNEL_ID } from '@/contract/push';
import type { Clock } from '../clock';
import type { PushMessage, PushSender } from '../pushSender';
import { fetchAccessToken, type AccessToken } from './fcmAccessToken';
import type { FcmSettings } from './settings';

// A wrong project causes SENDER_ID_MISMATCH for every token, so the token is kept.
const PERMANENT_ERROR_CODES = ['INVALID_ARGUMENT', 'SENDER_ID_MISMATCH'];

const errorResponseSchema = z.object({
  error: z.object({
    status: z.string(),
    details: z.array(z.object({ errorCode: z.string().optional() })).default([]),
  }),
});

/** A data message with the keys from which expo-notifications builds the notification. */
function buildMessage({ token, title, body, data, collapseId, ttlSeconds }: PushMessage) {
  return {
    token,
    android: { priority: 'HIGH', ttl: `${ttlSeconds}s` },
    data: {
      title,
      message: body,
      body: JSON.stringify(data),
      channelId: PUSH_CHANNEL_ID,
      tag: collapseId,
    },
  };
}

function readErrorCode(responseBody: unknown): string {
  const error = errorResponseSchema.safeParse(responseBody).data?.error;
  return error?.details.find(({ errorCode }) => errorCode)?.errorCode ?? error?.status ?? 'UNKNOWN';
}

export function createFcmSender(settings: FcmSettings, clock: Clock, logger: Logger): PushSender {
  const projectId = settings.FCM_SERVICE_ACCOUNT_FILE.project_id;
  const sendUrl = new URL(`/v1/projects/${projectId}/messages:send`, settings.FCM_URL);
  let accessToken: AccessToken | undefined;
  let renewal: Promise<AccessToken> | undefined;

  async function getAccessToken(): Promise<string> {
    if (accessToken && clock.now() < accessToken.renewAt) return accessToken.value;
    renewal ??= fetchAccessToken(settings, clock.now()).finally(() => {
      renewal = undefined;
    });
    accessToken = await renewal;
    return accessToken.value;
  }

  return {
    async sendPush(message) {
      const response = await fetch(sendUrl, {
        method: 'POST',
        headers: {
          authorization: `Bearer ${await getAccessToken()}`,
          'content-type': 'application/json',
        },
        body: JSON.stringify({ message: buildMessage(message) }),
        signal: AbortSignal.timeout(settings.PUSH_TIMEOUT_MS),
      });
      // A gateway's error page is not JSON, and its status alone decides the result.
      const responseBody: unknown = await response.json().catch(() => undefined);
      if (response.ok) return 'sent';

      const { status } = response;
      const reason = readErrorCode(responseBody);
      if (reason === 'UNREGISTERED') return 'token_invalid';
      if (PERMANENT_ERROR_CODES.includes(reason)) {
        logger.warn({ status, reason }, 'FCM rejected a message');
        return 'rejected';
      }
      if (status === 401) accessToken = undefined;
      throw new Error(`FCM request failed with ${status}: ${reason}`);
    },
  };
}
