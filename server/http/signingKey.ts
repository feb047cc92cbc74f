import { subtle, type webcrypto } from 'node:crypto';
import type { ServerSettings } from '@/server/settings';

const keysBySettings = new WeakMap<ServerSettings, Promise<webcrypto.CryptoKey>>();

/** The HS256 key for `JWT_SECRET`. Importing a key takes longer than verifying a token with it. */
export function getSigningKey(settings: ServerSettings): Promise<webcrypto.CryptoKey> {
  const key =
    keysBySettings.get(settings) ??
    subtle.importKey(
      'raw',
      Buffer.from(settings.JWT_SECRET),
      { name: 'HMAC', hash: 'SHA-256' },
      false,
      ['sign', 'verify'],
    );
  keysBySettings.set(settings, key);
  return key;
}
