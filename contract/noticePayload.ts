import { z } from 'zod';
import { refusalSchema } from './payments';
import { centsSchema, idSchema, instantSchema } from './primitives';

const USER_BOOKING_NOTICE_KINDS = [
  'booking_confirmed',
  'booking_extended',
  'booking_cancelled',
  'booking_cancelled_by_staff',
  'booking_cancelled_unpaid',
  'request_received',
  'request_approved',
  'request_rejected',
  'request_expired',
  'request_payment_failed',
  'payment_returned',
  'payment_received',
  'stay_started',
  'stay_starts_soon',
  'stay_ends_soon',
] as const;

const STAFF_BOOKING_NOTICE_KINDS = [
  'staff_request_received',
  'staff_request_payment_failed',
  'staff_no_space_number',
] as const;

const WAITLIST_NOTICE_KINDS = ['waitlist_offer', 'waitlist_expired', 'auto_book_failed'] as const;

/** Describes the first booking of `bookingCount`. */
const bookingNoticeSchema = z.object({
  kind: z.enum([...USER_BOOKING_NOTICE_KINDS, ...STAFF_BOOKING_NOTICE_KINDS]),
  bookingId: idSchema,
  bookingCount: z.int(),
  orderNo: z.string(),
  zoneName: z.string(),
  plate: z.string(),
  start: instantSchema,
  end: instantSchema,
  spaceNo: z.string().optional(),
  /** The amount charged, refunded or owed, according to `kind`. */
  amountCents: centsSchema.optional(),
  reason: z.string().optional(),
  refusalKind: refusalSchema.shape.kind.optional(),
  /** Set when money was collected: the e-mail carries this payment's receipt. */
  receiptPaymentId: idSchema.optional(),
});
export type BookingNoticePayload = z.infer<typeof bookingNoticeSchema>;

const waitlistNoticeSchema = z.object({
  kind: z.enum(WAITLIST_NOTICE_KINDS),
  waitlistEntryId: idSchema,
  start: instantSchema,
  end: instantSchema,
  /** Absent when the entry expired without an offer. */
  offer: z.object({ zoneId: idSchema, zoneName: z.string(), expiresAt: instantSchema }).optional(),
});
export type WaitlistNoticePayload = z.infer<typeof waitlistNoticeSchema>;

/** The facts of a notice. Its text is rendered from them in the reader's language. */
export const noticePayloadSchema = z.discriminatedUnion('kind', [
  bookingNoticeSchema,
  waitlistNoticeSchema,
]);
export type NoticePayload = z.infer<typeof noticePayloadSchema>;
export type NoticeKind = NoticePayload['kind'];
