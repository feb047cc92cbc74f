import type {
  BookingNoticePayload,
  NoticePayload,
  WaitlistNoticePayload,
} from '@/contract/noticePayload';
import {
  formatCents,
  formatInstant,
  formatStay,
  type DisplayLocale,
} from '@/contract/rules/format';
import type { Language } from '@/contract/users';
import type { MailMessage } from '@/server/adapters/mailer';
import type { ServerSettings } from '@/server/settings';
import { englishTemplates } from './en';
import { spanishTemplates } from './es';
import type { BookingValues, WaitlistValues } from './templates';

const TEMPLATES = { en: englishTemplates, es: spanishTemplates };

export interface NoticeText {
  title: string;
  body: string;
  /** `body` without payment data. */
  pushBody: string;
}

function toSentence(text: string): string {
  return /[.!?]$/.test(text) ? text : `${text}.`;
}

function formatBookingValues(payload: BookingNoticePayload, locale: DisplayLocale): BookingValues {
  const { plate, start, end, bookingCount, amountCents, refusalKind } = payload;
  const reason =
    (refusalKind && TEMPLATES[locale.language].refusals[refusalKind]) ?? payload.reason;
  const isPlural = bookingCount > 1;
  return {
    zone: payload.zoneName,
    plate,
    summary: isPlural
      ? TEMPLATES[locale.language].summarizeGroup(
          bookingCount,
          formatInstant(start, 'dateTime', locale),
        )
      : `${plate}, ${formatStay(payload, locale)}`,
    startTime: formatInstant(start, 'time', locale),
    endTime: formatInstant(end, 'time', locale),
    endDateTime: formatInstant(end, 'dateTime', locale),
    spaceNo: payload.spaceNo ?? '',
    amount: amountCents ? formatCents(amountCents) : '',
    reason: reason ? toSentence(reason) : '',
    isPlural,
  };
}

function formatWaitlistValues(
  payload: WaitlistNoticePayload,
  locale: DisplayLocale,
): WaitlistValues {
  const { offer } = payload;
  return {
    zone: offer?.zoneName ?? '',
    stay: formatStay(payload, locale),
    expiryTime: offer ? formatInstant(offer.expiresAt, 'time', locale) : '',
  };
}

export function renderNotice(
  payload: NoticePayload,
  language: Language,
  settings: ServerSettings,
): NoticeText {
  const locale = { language, timeZone: settings.PORT_TIME_ZONE };
  const templates = TEMPLATES[language];
  const {
    title,
    body,
    paymentNote = '',
  } = 'bookingId' in payload
    ? templates.booking[payload.kind](formatBookingValues(payload, locale))
    : templates.waitlist[payload.kind](formatWaitlistValues(payload, locale));
  return { title, body: `${body} ${paymentNote}`.trim(), pushBody: body };
}

export function renderNoticeEmail(
  payload: NoticePayload,
  language: Language,
  settings: ServerSettings,
): Pick<MailMessage, 'subject' | 'text'> {
  const { title, body } = renderNotice(payload, language, settings);
  const { email } = TEMPLATES[language];
  const order = 'bookingId' in payload ? payload : undefined;
  const paragraphs = [
    title,
    body,
    order && email.formatOrderLine(order.orderNo),
    order?.receiptPaymentId && email.receiptLine,
    email.formatFooter(settings.PORT_NAME, settings.SUPPORT_EMAIL),
  ];
  return {
    subject: order ? `${title} (${order.orderNo})` : title,
    text: paragraphs.filter(Boolean).join('\n\n'),
  };
}
