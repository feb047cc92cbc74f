import type { NoticeKind } from '@/contract/noticePayload';
import type { IconName } from '@/src/components/common';
import type { Tone } from '@/src/constants/colors';

interface NoticeAppearance {
  icon: IconName;
  tone: Tone;
}

const APPEARANCES: Partial<Record<string, NoticeAppearance>> = {
  booking_confirmed: { icon: 'checkmark-circle-outline', tone: 'success' },
  booking_extended: { icon: 'add-circle-outline', tone: 'success' },
  booking_cancelled: { icon: 'close-circle-outline', tone: 'neutral' },
  booking_cancelled_by_staff: { icon: 'close-circle-outline', tone: 'danger' },
  booking_cancelled_unpaid: { icon: 'close-circle-outline', tone: 'danger' },
  request_received: { icon: 'paper-plane-outline', tone: 'info' },
  request_approved: { icon: 'checkmark-circle-outline', tone: 'success' },
  request_rejected: { icon: 'ban-outline', tone: 'danger' },
  request_expired: { icon: 'hourglass-outline', tone: 'neutral' },
  request_payment_failed: { icon: 'card-outline', tone: 'danger' },
  payment_returned: { icon: 'card-outline', tone: 'danger' },
  payment_received: { icon: 'receipt-outline', tone: 'success' },
  stay_started: { icon: 'location-outline', tone: 'info' },
  stay_starts_soon: { icon: 'alarm-outline', tone: 'info' },
  stay_ends_soon: { icon: 'alarm-outline', tone: 'warning' },
  staff_request_received: { icon: 'file-tray-outline', tone: 'info' },
  staff_request_payment_failed: { icon: 'card-outline', tone: 'warning' },
  staff_no_space_number: { icon: 'warning-outline', tone: 'danger' },
  waitlist_offer: { icon: 'ticket-outline', tone: 'success' },
  waitlist_expired: { icon: 'hourglass-outline', tone: 'neutral' },
  auto_book_failed: { icon: 'ticket-outline', tone: 'warning' },
} satisfies Record<NoticeKind, NoticeAppearance>;

export function getNoticeAppearance(kind: string): NoticeAppearance {
  return APPEARANCES[kind] ?? { icon: 'notifications-outline', tone: 'neutral' };
}
