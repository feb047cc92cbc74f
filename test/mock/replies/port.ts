import type { Port } from '@/contract/port';

export const PORT: Port = {
  name: 'Port of San Telmo',
  timeZone: 'America/Los_Angeles',
  lat: 33.755,
  lon: -118.235,
  taxRatePercent: 10.25,
  supportEmail: 'parking@example.com',
};

export const portReplies = { getPort: PORT, getHealth: { status: 'ok' } };
