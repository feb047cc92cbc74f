import type { NoticePayload } from '@/contract/noticePayload';
import type { NoticeTarget } from '@/contract/notices';
import type { NotifyPrefs } from '@/contract/users';

/** The toggle that allows push and e-mail for `payload`. */
export function getPreferenceKey(payload: NoticePayload): keyof NotifyPrefs {
  if ('waitlistEntryId' in payload) return 'waitlist';
  const isReminder = payload.kind === 'stay_starts_soon' || payload.kind === 'stay_ends_soon';
  return isReminder ? 'reminders' : 'bookingStatus';
}

export function getReceiptPaymentId(payload: NoticePayload): string | undefined {
  return 'bookingId' in payload ? payload.receiptPaymentId : undefined;
}

export function getNoticeTarget(payload: NoticePayload): NoticeTarget {
  if ('waitlistEntryId' in payload) {
    const { kind, offer, waitlistEntryId } = payload;
    if (!offer || kind === 'waitlist_expired') return { type: 'waitlist' };
    return { type: 'offer', zoneId: offer.zoneId, waitlistEntryId };
  }
  const { kind, bookingId } = payload;
  if (kind === 'staff_request_received') return { type: 'approvals' };
  return { type: kind.startsWith('staff_') ? 'staff_booking' : 'booking', bookingId };
}
