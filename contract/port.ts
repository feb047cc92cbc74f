import { z } from 'zod';
import { defineEndpoint } from './endpoint';

export const portSchema = z.object({
  name: z.string(),
  /** IANA time zone of every displayed time. */
  timeZone: z.string(),
  lat: z.number(),
  lon: z.number(),
  taxRatePercent: z.number(),
  supportEmail: z.string(),
});
export type Port = z.infer<typeof portSchema>;

export const portEndpoints = {
  getHealth: defineEndpoint({
    method: 'get',
    path: '/health',
    summary: 'Check that the server can reach its database',
    access: 'guest',
    response: z.object({ status: z.literal('ok') }),
  }),
  getOpenApiDocument: defineEndpoint({
    method: 'get',
    path: '/openapi.json',
    summary: 'Get the OpenAPI document of this API',
    access: 'guest',
    response: z.record(z.string(), z.unknown()),
  }),
  getPort: defineEndpoint({
    method: 'get',
    path: '/port',
    summary: "Get the port's name, time zone, position and tax rate",
    access: 'guest',
    response: portSchema,
  }),
};
