import type { BookingNoticePayload, WaitlistNoticePayload } from '@/contract/noticePayload';
import type { Refusal } from '@/contract/payments';

/** Formatted values of a booking notice. Absent ones are empty strings. */
export interface BookingValues {
  zone: string;
  plate: string;
  /** The plate and stay, or the count and first start of several bookings. */
  summary: string;
  startTime: string;
  endTime: string;
  endDateTime: string;
  spaceNo: string;
  /** Empty for zero too. */
  amount: string;
  reason: string;
  isPlural: boolean;
}

export interface WaitlistValues {
  /** Empty when the entry had no offer. */
  zone: string;
  stay: string;
  expiryTime: string;
}

export interface TemplateOutput {
  title: string;
  body: string;
  /** Amounts and the processor's reasons. Push omits it, because a lock screen is public. */
  paymentNote?: string;
}

export interface NoticeTemplates {
  booking: Record<BookingNoticePayload['kind'], (values: BookingValues) => TemplateOutput>;
  waitlist: Record<WaitlistNoticePayload['kind'], (values: WaitlistValues) => TemplateOutput>;
  /** A decline has no entry, since it shows the processor's own words. */
  refusals: Partial<Record<Refusal['kind'], string>>;
  summarizeGroup(bookingCount: number, firstStart: string): string;
  email: {
    formatOrderLine(orderNo: string): string;
    formatFooter(portName: string, supportEmail: string): string;
    receiptLine: string;
  };
}
