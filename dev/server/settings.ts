import { readSettings, serverSettingsSchema, type ServerSettings } from '@/server/settings';

const DEMO_PORT_ENVIRONMENT = {
  JWT_SECRET: 'drayside-development-secret-never-for-production',
  PORT_NAME: 'Port of San Telmo',
  PORT_TIME_ZONE: 'America/Los_Angeles',
  PORT_LATITUDE: '33.755',
  PORT_LONGITUDE: '-118.235',
  SUPPORT_EMAIL: 'parking@santelmo.example',
  TAX_RATE_PERCENT: '10.25',
  // A load test on one machine sends everything from one address.
  REQUESTS_PER_MINUTE: '1000000',
};

/** The demo port's settings, with `overrides` applied. */
export function readDevSettings(
  publicUrl: string,
  overrides: Record<string, string | undefined>,
): ServerSettings {
  return readSettings(serverSettingsSchema, {
    ...DEMO_PORT_ENVIRONMENT,
    PUBLIC_URL: publicUrl,
    ...overrides,
  });
}
