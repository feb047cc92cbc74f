import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import { createListSchema, idParamsSchema, idSchema, instantSchema } from './primitives';

export const THUMBNAIL_WIDTH = 480;

export const CAMERA_KINDS = ['terminal', 'traffic'] as const;
export type CameraKind = (typeof CAMERA_KINDS)[number];

export const cameraSchema = z.object({
  id: idSchema,
  /** The feed's own identifier. */
  code: z.string(),
  kind: z.enum(CAMERA_KINDS),
  terminalId: idSchema.nullable(),
  name: z.string(),
  lat: z.number(),
  lon: z.number(),
  /** A path on this server that changes with each snapshot. Null before the first one. */
  imageUrl: z.string().nullable(),
  thumbnailUrl: z.string().nullable(),
  capturedAt: instantSchema.nullable(),
});
export type Camera = z.infer<typeof cameraSchema>;

const cameraQuerySchema = z.object({
  kind: z.enum(CAMERA_KINDS).optional(),
  terminalId: idSchema.optional(),
});
export type CameraQuery = z.output<typeof cameraQuerySchema>;

const imageEndpoint = {
  method: 'get',
  access: 'guest',
  params: idParamsSchema,
  query: z.object({ version: z.string().max(64).optional() }),
  fileResponseType: 'image/jpeg',
} as const;

export const cameraEndpoints = {
  listCameras: defineEndpoint({
    method: 'get',
    path: '/cameras',
    summary: 'List terminal and traffic cameras',
    access: 'guest',
    query: cameraQuerySchema,
    response: createListSchema(cameraSchema),
  }),
  getCameraImage: defineEndpoint({
    ...imageEndpoint,
    path: '/cameras/:id/image',
    summary: "Get a camera's latest snapshot",
  }),
  getCameraThumbnail: defineEndpoint({
    ...imageEndpoint,
    path: '/cameras/:id/thumbnail',
    summary: "Get the thumbnail of a camera's latest snapshot",
  }),
};
