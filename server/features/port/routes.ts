import { sql } from 'drizzle-orm';
import { portEndpoints } from '@/contract/port';
import { defineRoute } from '@/server/http/route';
import { getOpenApiDocument } from './openApi';

export const portRoutes = [
  defineRoute(portEndpoints.getHealth, async ({ db }) => {
    await db.execute(sql`select 1`);
    return { status: 'ok' as const };
  }),
  defineRoute(portEndpoints.getOpenApiDocument, getOpenApiDocument),
  defineRoute(portEndpoints.getPort, ({ settings }) => ({
    name: settings.PORT_NAME,
    timeZone: settings.PORT_TIME_ZONE,
    lat: settings.PORT_LATITUDE,
    lon: settings.PORT_LONGITUDE,
    taxRatePercent: settings.TAX_RATE_PERCENT,
    supportEmail: settings.SUPPORT_EMAIL,
  })),
];
