import { createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { readSettings } from '@/server/settings';

/** A string that `parse` converts. An exception becomes an issue with `message`. */
function createParsedSchema<Value>(parse: (text: string) => Value, message: string) {
  return z.string().transform((text, context) => {
    try {
      return parse(text);
    } catch {
      // The exception is dropped because its message can quote the key.
      context.addIssue({ code: 'custom', message });
      return z.NEVER;
    }
  });
}

function createPrivateKeySchema(keyType: 'ec' | 'rsa', message: string) {
  return createParsedSchema(createPrivateKey, message).refine(
    (key) => key.asymmetricKeyType === keyType,
    message,
  );
}

const fileSchema = createParsedSchema(
  (path) => readFileSync(path, 'utf8'),
  'expected the path of a readable file',
);

const serviceAccountSchema = z.object({
  project_id: z.string(),
  client_email: z.string(),
  private_key: createPrivateKeySchema('rsa', 'expected an RSA key'),
  token_uri: z.url(),
});

const timeoutSettingsSchema = z.object({
  PUSH_TIMEOUT_MS: z.coerce.number().int().min(1).default(10_000),
});

export const apnsSettingsSchema = timeoutSettingsSchema.extend({
  APNS_KEY_FILE: fileSchema.pipe(createPrivateKeySchema('ec', 'expected an APNs .p8 key')),
  APNS_KEY_ID: z.string(),
  APNS_TEAM_ID: z.string(),
  APNS_BUNDLE_ID: z.string(),
  APNS_URL: z.url({ protocol: /^https$/ }).default('https://api.push.apple.com'),
  /** Replaces the trusted root certificates for APNS_URL. */
  APNS_CA_FILE: fileSchema
    .pipe(z.string().includes('-----BEGIN CERTIFICATE-----', 'expected PEM certificates'))
    .optional(),
});
export type ApnsSettings = z.output<typeof apnsSettingsSchema>;

export const fcmSettingsSchema = timeoutSettingsSchema.extend({
  FCM_SERVICE_ACCOUNT_FILE: fileSchema.pipe(
    createParsedSchema(
      (text) => serviceAccountSchema.parse(JSON.parse(text)),
      'expected the JSON key of a service account',
    ),
  ),
  FCM_URL: z.url({ protocol: /^https?$/ }).default('https://fcm.googleapis.com'),
});
export type FcmSettings = z.output<typeof fcmSettingsSchema>;

export interface PushSettings {
  apns: ApnsSettings | undefined;
  fcm: FcmSettings | undefined;
}

/**
 * A port may publish the app for one platform only, so a platform with no setting at all is off.
 * Each `…_FILE` setting is parsed to the content of its file.
 */
export function readPushSettings(environment: Record<string, string | undefined>): PushSettings {
  const hasSetting = (prefix: string) =>
    Object.entries(environment).some(([name, value]) => name.startsWith(prefix) && value);
  return {
    apns: hasSetting('APNS_') ? readSettings(apnsSettingsSchema, environment) : undefined,
    fcm: hasSetting('FCM_') ? readSettings(fcmSettingsSchema, environment) : undefined,
  };
}
