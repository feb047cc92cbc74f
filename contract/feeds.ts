import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import {
  createLineSchema,
  createListSchema,
  idSchema,
  instantInputSchema,
  instantSchema,
} from './primitives';

export const FEED_KINDS = [
  'vessels',
  'weather',
  'traffic',
  'cameras',
  'gate-visits',
  'terminal-times',
  'snapshots',
] as const;
export type FeedKind = (typeof FEED_KINDS)[number];

/**
 * `waiting`: nothing received yet. `failing`: the last delivery was refused. `stale`: the next
 * delivery is overdue. `partial`: the last delivery had rejected rows.
 */
export const FEED_STATUSES = ['ok', 'partial', 'stale', 'failing', 'waiting'] as const;
export type FeedStatus = (typeof FEED_STATUSES)[number];

const rejectionSchema = z.object({
  /** The line on which a table's row starts. */
  line: z.int().optional(),
  /** The position of a JSON item, from 1. */
  item: z.int().optional(),
  reason: z.string(),
});
export type Rejection = z.infer<typeof rejectionSchema>;

export const deliveryReportSchema = z.object({
  acceptedCount: z.int(),
  /** Accepted rows that were new or differed from the stored ones. */
  changedCount: z.int(),
  /** Stored rows that a complete list no longer has. */
  removedCount: z.int(),
  rejectedCount: z.int(),
  rejections: z.array(rejectionSchema),
  /** Repairs and assumptions that applied to accepted rows. */
  notes: z.array(z.object({ text: z.string(), rowCount: z.int() })),
  /** The first row's headers that match no field. */
  ignoredColumns: z.array(z.string()),
});
export type DeliveryReport = z.infer<typeof deliveryReportSchema>;

export const feedHealthSchema = z.object({
  id: idSchema,
  /** The key's name. Empty when `source` is `command`. */
  name: z.string(),
  kind: z.enum(FEED_KINDS),
  /** `command` stands for all imports of this kind through the operator command. */
  source: z.enum(['key', 'command']),
  /** The terminal to which the key is limited. */
  terminalName: z.string().nullable(),
  status: z.enum(FEED_STATUSES),
  /** The last delivery that was not refused as a whole. */
  lastDelivery: z
    .object({ at: instantSchema, acceptedCount: z.int(), rejectedCount: z.int() })
    .nullable(),
  /** The last refusal or rejected row, in English. It remains after the feed recovers. */
  lastError: z.object({ at: instantSchema, message: z.string() }).nullable(),
});
export type FeedHealth = z.infer<typeof feedHealthSchema>;

export const feedEndpoints = {
  deliverFeed: defineEndpoint({
    method: 'post',
    path: '/feeds/:kind',
    summary: 'Deliver port data, with a feed key as the bearer token',
    access: 'guest',
    params: z.object({ kind: z.enum(FEED_KINDS) }),
    query: z.object({
      /** For `snapshots`: the camera's id in the camera list. */
      camera: createLineSchema(80).optional(),
      /** For `snapshots`. Defaults to the time of delivery. */
      capturedAt: instantInputSchema.optional(),
    }),
    rawRequestTypes: ['text/csv', 'application/json', 'application/geo+json', 'image/jpeg'],
    response: deliveryReportSchema,
  }),
  listFeedHealth: defineEndpoint({
    method: 'get',
    path: '/feeds',
    summary: 'List feeds with their last delivery and last error',
    access: 'staff',
    response: createListSchema(feedHealthSchema),
  }),
};
