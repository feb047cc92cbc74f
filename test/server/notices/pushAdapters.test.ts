import { afterAll, beforeAll, beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { createPushSender } from '@/server/adapters/push/createPushSender';
import { readPushSettings } from '@/server/adapters/push/settings';
import { createLogger } from '@/server/logger';
import { APNS_DEVICE, FCM_DEVICE, startPushServers } from '@/test/support/pushServers';

const CONTENT = {
  title: 'Se liberó un espacio',
  body: 'Pier Lot',
  data: { target: { type: 'waitlist' } },
  collapseId: 'notice-1',
  ttlSeconds: 900,
};
const APNS_MESSAGE = { ...APNS_DEVICE, ...CONTENT };
const FCM_MESSAGE = { ...FCM_DEVICE, ...CONTENT };

let servers, apns, fcm, now;

beforeAll(async () => {
  servers = await startPushServers();
  ({ apns, fcm } = servers);
});
beforeEach(() => {
  // The servers check signed tokens against the real time.
  now = new Date();
  for (const list of [apns.messages, apns.failures, fcm.messages, fcm.failures, fcm.accessTokens])
    list.length = 0;
});
afterAll(() => servers.stop());

function readTestSettings(overrides) {
  return readPushSettings({ ...servers.environment, ...overrides });
}

function createSender(overrides = {}) {
  const sender = createPushSender(
    readTestSettings(overrides),
    { now: () => now },
    createLogger('silent'),
  );
  onTestFinished(() => sender.close());
  return sender;
}

describe('APNs', () => {
  test('an alert carries its data under the top-level body', async () => {
    expect(await createSender().sendPush(APNS_MESSAGE)).toBe('sent');

    expect(apns.messages[0].token).toBe(APNS_DEVICE.token);
    expect(apns.messages[0].payload).toEqual({
      aps: { alert: { title: CONTENT.title, body: CONTENT.body }, sound: 'default' },
      body: CONTENT.data,
    });
  });

  test('the headers set the push type, expiration and collapse id', async () => {
    await createSender().sendPush(APNS_MESSAGE);

    expect(apns.messages[0].headers).toMatchObject({
      'apns-push-type': 'alert',
      'apns-expiration': String(Math.floor(now.getTime() / 1000) + 900),
      'apns-collapse-id': 'notice-1',
    });
  });

  test.each([
    [410, 'Unregistered', 'token_invalid'],
    [410, 'ExpiredToken', 'token_invalid'],
    [400, 'BadDeviceToken', 'rejected'],
    [413, 'PayloadTooLarge', 'rejected'],
    [403, 'ExpiredProviderToken', 'sent'],
  ])('one %i %s results in %s', async (status, reason, expected) => {
    apns.failures.push({ status, reason });

    expect(await createSender().sendPush(APNS_MESSAGE)).toBe(expected);
  });

  test.each([
    [429, 'TooManyRequests'],
    [503, 'ServiceUnavailable'],
  ])('a repeated %i %s is retryable', async (status, reason) => {
    apns.failures.push({ status, reason }, { status, reason });

    await expect(createSender().sendPush(APNS_MESSAGE)).rejects.toThrow(reason);
  });

  test('a wrong team id is retryable, so that messages outlast the mistake', async () => {
    const sender = createSender({ APNS_TEAM_ID: 'OTHERTEAM1' });

    await expect(sender.sendPush(APNS_MESSAGE)).rejects.toThrow('InvalidProviderToken');
  });

  test('an untrusted certificate is refused', async () => {
    const sender = createSender({ APNS_CA_FILE: undefined });

    await expect(sender.sendPush(APNS_MESSAGE)).rejects.toThrow('APNs request failed');
    expect(apns.messages).toEqual([]);
  });

  test('the message after a timeout uses a new connection', async () => {
    const sender = createSender({ PUSH_TIMEOUT_MS: '1500' });
    apns.failures.push('hang');
    await expect(sender.sendPush(APNS_MESSAGE)).rejects.toThrow('timeout');
    const sessionCount = apns.sessions.length;

    expect(await sender.sendPush(APNS_MESSAGE)).toBe('sent');
    expect(apns.sessions).toHaveLength(sessionCount + 1);
  });
});

describe('FCM', () => {
  test('a data message carries its text under message and its data as JSON under body', async () => {
    expect(await createSender().sendPush(FCM_MESSAGE)).toBe('sent');

    expect(fcm.messages).toEqual([
      {
        token: FCM_DEVICE.token,
        android: { priority: 'HIGH', ttl: '900s' },
        data: {
          title: CONTENT.title,
          message: CONTENT.body,
          body: '{"target":{"type":"waitlist"}}',
          channelId: 'default',
          tag: 'notice-1',
        },
      },
    ]);
  });

  test('messages share one access token', async () => {
    const sender = createSender();

    await Promise.all([sender.sendPush(FCM_MESSAGE), sender.sendPush(FCM_MESSAGE)]);
    await sender.sendPush(FCM_MESSAGE);

    expect(fcm.accessTokens).toHaveLength(1);
  });

  test('the access token is renewed before it expires', async () => {
    const sender = createSender();
    await sender.sendPush(FCM_MESSAGE);

    now = new Date(now.getTime() + 56 * 60_000);
    await sender.sendPush(FCM_MESSAGE);

    expect(fcm.accessTokens).toHaveLength(2);
  });

  test('a revoked access token is replaced on the retry', async () => {
    const sender = createSender();
    await sender.sendPush(FCM_MESSAGE);
    fcm.accessTokens.length = 0;
    await expect(sender.sendPush(FCM_MESSAGE)).rejects.toThrow('401');

    expect(await sender.sendPush(FCM_MESSAGE)).toBe('sent');
  });

  test('a refused assertion is not cached', async () => {
    const sender = createSender();
    now = new Date(0);
    await expect(sender.sendPush(FCM_MESSAGE)).rejects.toThrow('invalid_grant');

    now = new Date();

    expect(await sender.sendPush(FCM_MESSAGE)).toBe('sent');
  });

  test.each([
    [404, 'UNREGISTERED', 'token_invalid'],
    [400, 'INVALID_ARGUMENT', 'rejected'],
    [403, 'SENDER_ID_MISMATCH', 'rejected'],
  ])('%i %s results in %s', async (status, reason, expected) => {
    fcm.failures.push({ status, reason });

    expect(await createSender().sendPush(FCM_MESSAGE)).toBe(expected);
  });

  test.each([
    { status: 429, reason: 'QUOTA_EXCEEDED' },
    { status: 503, reason: 'UNAVAILABLE' },
    { status: 404 },
  ])('%o is retryable', async (failure) => {
    fcm.failures.push(failure);

    await expect(createSender().sendPush(FCM_MESSAGE)).rejects.toThrow(String(failure.status));
  });

  test('an unanswered request times out', async () => {
    fcm.failures.push('hang');

    await expect(createSender({ PUSH_TIMEOUT_MS: '200' }).sendPush(FCM_MESSAGE)).rejects.toThrow(
      'timeout',
    );
  });
});

describe('settings', () => {
  test('an unreadable key file is named', () => {
    expect(() => readTestSettings({ APNS_KEY_FILE: 'missing.p8' })).toThrow(
      'APNS_KEY_FILE is invalid (expected the path of a readable file)',
    );
  });

  test('a service account file given as the APNs key is named', () => {
    const overrides = { APNS_KEY_FILE: servers.environment.FCM_SERVICE_ACCOUNT_FILE };

    expect(() => readTestSettings(overrides)).toThrow(
      'APNS_KEY_FILE is invalid (expected an APNs .p8 key)',
    );
  });

  test('an APNs key given as the service account file is named', () => {
    const overrides = { FCM_SERVICE_ACCOUNT_FILE: servers.environment.APNS_KEY_FILE };

    expect(() => readTestSettings(overrides)).toThrow(
      'FCM_SERVICE_ACCOUNT_FILE is invalid (expected the JSON key of a service account)',
    );
  });
});

test('a platform without any setting is off', async () => {
  const sender = createSender({ FCM_URL: '', FCM_SERVICE_ACCOUNT_FILE: '' });

  expect(await sender.sendPush({ ...FCM_DEVICE, ...CONTENT })).toBe('rejected');
});

test('a platform with only some of its settings names the missing one', () => {
  expect(() => readTestSettings({ APNS_KEY_ID: '' })).toThrow('APNS_KEY_ID is missing');
});
