import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import { instantSchema } from './primitives';

/** A value that the source did not report is null. All are null before the first observation. */
export const weatherSchema = z.object({
  tempC: z.number().nullable(),
  condition: z.string().nullable(),
  windKph: z.number().nullable(),
  visibilityKm: z.number().nullable(),
  observedAt: instantSchema.nullable(),
});
export type Weather = z.infer<typeof weatherSchema>;

export const weatherEndpoints = {
  getWeather: defineEndpoint({
    method: 'get',
    path: '/weather',
    summary: 'Get the latest weather observation at the port',
    access: 'guest',
    response: weatherSchema,
  }),
};
