import { expect, test } from 'vitest';
import { noticePayloadSchema } from '@/contract/noticePayload';
import { LANGUAGES } from '@/contract/users';
import { readDevSettings } from '@/dev/server/settings';
import { getNoticeTarget } from '@/server/features/notices/routing';
import { renderNotice, renderNoticeEmail } from '@/server/features/notices/text/render';
import { BOOKING_PAYLOAD, WAITLIST_PAYLOAD } from '@/test/support/notices';

const settings = readDevSettings('http://127.0.0.1', {});
const [bookingKinds, waitlistKinds] = noticePayloadSchema.options.map(
  ({ shape }) => shape.kind.options,
);
const ALL_PAYLOADS = [
  ...bookingKinds.map((kind) => ({
    ...BOOKING_PAYLOAD,
    kind,
    spaceNo: '7',
    amountCents: 1654,
    reason: 'Zone full',
  })),
  ...waitlistKinds.map((kind) => ({ ...WAITLIST_PAYLOAD, kind })),
];

const renderBooking = (fields, language = 'en') =>
  renderNotice({ ...BOOKING_PAYLOAD, ...fields }, language, settings);

test.each(LANGUAGES)('every kind has its own title in %s', (language) => {
  const titles = ALL_PAYLOADS.map((payload) => renderNotice(payload, language, settings).title);

  expect(new Set(titles).size).toBe(ALL_PAYLOADS.length);
});

test.each(LANGUAGES)('no push text in %s holds an amount', (language) => {
  for (const payload of ALL_PAYLOADS) {
    const { title, pushBody } = renderNotice(payload, language, settings);
    expect(`${title} ${pushBody}`).not.toContain('$');
  }
});

test('a refusal other than a decline is translated', () => {
  const refusal = { refusalKind: 'processor_error', reason: 'The payment could not be processed.' };

  const { body } = renderBooking({ kind: 'request_payment_failed', ...refusal }, 'es');

  expect(body).toMatch(/No se pudo procesar el pago\.$/);
});

test("the processor's reason is in the inbox text but not the push text", () => {
  const text = renderBooking({
    kind: 'payment_returned',
    amountCents: 1654,
    reason: 'Insufficient funds',
  });

  expect(text.body).toContain('you owe $16.54. Insufficient funds.');
  expect(text.pushBody).not.toContain('Insufficient');
});

test.each([
  ['en', 'Pier Lot: Tue, Jun 1, 08:00 – 11:00. The offer holds it for you until 12:15.'],
  ['es', 'Pier Lot: mar 1 jun, 08:00 – 11:00. La oferta te lo aparta hasta las 12:15.'],
])('an offer in %s gives the stay and the deadline in port time', (language, expected) => {
  expect(renderNotice(WAITLIST_PAYLOAD, language, settings).body).toContain(expected);
});

test('a notice for several bookings gives their count', () => {
  expect(renderBooking({ bookingCount: 4, amountCents: 6616 })).toMatchObject({
    title: 'Bookings cancelled',
    body: 'Pier Lot: 4 bookings from Tue, Jun 1, 08:00. We are refunding $66.16.',
  });
});

test('a cancellation without a refund mentions none', () => {
  expect(renderBooking({ amountCents: 0 }).body).toBe(
    'Pier Lot: 8ABC123, Tue, Jun 1, 08:00 – 11:00.',
  );
});

test('an entry that expired without an offer says that no space opened', () => {
  const payload = { ...WAITLIST_PAYLOAD, kind: 'waitlist_expired', offer: undefined };

  expect(renderNotice(payload, 'en', settings).title).toBe('No space opened up');
});

test('an e-mail subject names the order', () => {
  expect(renderNoticeEmail(BOOKING_PAYLOAD, 'en', settings).subject).toBe(
    'Booking cancelled (DS-TEST01)',
  );
});

test.each([
  ['waitlist_offer', 'offer'],
  ['auto_book_failed', 'offer'],
  ['waitlist_expired', 'waitlist'],
  ['request_rejected', 'booking'],
  ['staff_request_received', 'approvals'],
  ['staff_no_space_number', 'staff_booking'],
])('%s has the target %s', (kind, expectedType) => {
  expect(getNoticeTarget(ALL_PAYLOADS.find((payload) => payload.kind === kind)).type).toBe(
    expectedType,
  );
});
