import { desc } from 'drizzle-orm';
import { weatherEndpoints } from '@/contract/weather';
import { defineRoute } from '@/server/http/route';
import { weatherObservations } from './tables';

export const weatherRoutes = [
  defineRoute(weatherEndpoints.getWeather, async ({ db }) => {
    const [latest] = await db
      .select()
      .from(weatherObservations)
      .orderBy(desc(weatherObservations.observedAt))
      .limit(1);
    return {
      tempC: latest?.tempC ?? null,
      condition: latest?.condition ?? null,
      windKph: latest?.windKph ?? null,
      visibilityKm: latest?.visibilityKm ?? null,
      observedAt: latest?.observedAt.toISOString() ?? null,
    };
  }),
];
