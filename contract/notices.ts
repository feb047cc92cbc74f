import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import {
  createListSchema,
  idParamsSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
} from './primitives';
import { languageSchema } from './users';

export const NOTICE_RETENTION_DAYS = 90;
export const MAX_UNREAD_COUNT = 100;

/** What a notice opens. */
export const noticeTargetSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('booking'), bookingId: idSchema }),
  z.object({ type: z.literal('offer'), zoneId: idSchema, waitlistEntryId: idSchema }),
  z.object({ type: z.literal('waitlist') }),
  z.object({ type: z.literal('approvals') }),
  z.object({ type: z.literal('staff_booking'), bookingId: idSchema }),
]);
export type NoticeTarget = z.infer<typeof noticeTargetSchema>;

/** The data of a push message. */
export const pushDataSchema = z.object({
  noticeId: idSchema,
  /** The recipient, who may no longer be the one signed in when the notification is tapped. */
  userId: idSchema,
  target: noticeTargetSchema,
});
export type PushData = z.infer<typeof pushDataSchema>;

export const noticeSchema = z.object({
  id: idSchema,
  /** A NoticeKind. An installed app must accept kinds that are newer than itself. */
  kind: z.string(),
  title: z.string(),
  body: z.string(),
  target: noticeTargetSchema,
  createdAt: instantSchema,
  readAt: instantSchema.nullable(),
});
export type Notice = z.infer<typeof noticeSchema>;

export const inboxSummarySchema = z.object({
  /** Stops counting at MAX_UNREAD_COUNT. */
  unreadCount: z.int(),
  latestNoticeId: idSchema.nullable(),
});
export type InboxSummary = z.infer<typeof inboxSummarySchema>;

/** `earlier` covers the notice and every older one. */
const readScopeSchema = z.enum(['one', 'earlier']);
export type ReadScope = z.infer<typeof readScopeSchema>;

export const pushDeviceSchema = z.object({
  platform: z.enum(['ios', 'android']),
  // An APNs token becomes a path segment of the request.
  token: z
    .string()
    .max(1024)
    .regex(/^[\w:-]+$/, 'invalid'),
});
export type PushDevice = z.infer<typeof pushDeviceSchema>;
export type PushPlatform = PushDevice['platform'];

export const noticeEndpoints = {
  listNotices: defineEndpoint({
    method: 'get',
    path: '/notices',
    summary: "List the user's notices, newest first; language defaults to the account's",
    access: 'user',
    query: pageQuerySchema.extend({ language: languageSchema.optional() }),
    response: createListSchema(noticeSchema),
  }),
  getInboxSummary: defineEndpoint({
    method: 'get',
    path: '/notices/summary',
    summary: 'Get the unread count and the id of the newest notice',
    access: 'user',
    response: inboxSummarySchema,
  }),
  markNoticesRead: defineEndpoint({
    method: 'post',
    path: '/notices/:id/read',
    summary: 'Mark a notice as read, alone or with every earlier one',
    access: 'user',
    params: idParamsSchema,
    body: z.object({ scope: readScopeSchema.default('one') }),
  }),
  registerPushDevice: defineEndpoint({
    method: 'put',
    path: '/me/push-device',
    summary: "Set the session's APNs or FCM token, taking it from any other session",
    access: 'user',
    body: pushDeviceSchema,
  }),
};
