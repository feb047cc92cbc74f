import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startApnsServer } from './apnsServer';
import { startFcmServer } from './fcmServer';

export const APNS_DEVICE = { platform: 'ios', token: 'a1'.repeat(32) };
export const FCM_DEVICE = { platform: 'android', token: 'dGVzdA:APA91b-test_token' };

/** Starts both platforms with new keys. `environment` holds every push setting, pointed at them. */
export async function startPushServers() {
  const credentialsDirectory = await mkdtemp(join(tmpdir(), 'drayside-push-'));
  const [apns, fcm] = await Promise.all([
    startApnsServer(credentialsDirectory),
    startFcmServer(credentialsDirectory),
  ]);
  return {
    apns,
    fcm,
    environment: { ...apns.environment, ...fcm.environment },
    async stop() {
      await Promise.all([apns.stop(), fcm.stop()]);
      await rm(credentialsDirectory, { recursive: true });
    },
  };
}
