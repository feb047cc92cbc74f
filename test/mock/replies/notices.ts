import type { Notice } from '@/contract/notices';
import { createId } from '../ids';
import { BOOKING } from './bookings';

export const NOTICE: Notice = {
  id: createId(8001),
  kind: 'booking_confirmed',
  title: 'Booking confirmed',
  body: 'Pier Lot: 8ABC123, Tue, Jun 1, 08:00 – 11:00. Total: $16.54.',
  target: { type: 'booking', bookingId: BOOKING.id },
  createdAt: '2027-06-01T09:30:00.000Z',
  readAt: '2027-06-01T09:31:00.000Z',
};

export const noticeReplies = {
  listNotices: { items: [NOTICE] },
  getInboxSummary: { unreadCount: 0, latestNoticeId: NOTICE.id },
};
