import { z } from 'zod';
import { instantSchema } from './primitives';

/** Opens one file without a bearer token, so that the phone's browser can fetch it. */
export const downloadLinkSchema = z.object({ url: z.string(), expiresAt: instantSchema });
export type DownloadLink = z.infer<typeof downloadLinkSchema>;

export const downloadQuerySchema = z.object({ token: z.string().max(1000) });
