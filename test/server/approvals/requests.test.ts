import { beforeEach, describe, expect, test } from 'vitest';
import { TEST_CARDS } from '@/dev/server/testCards';
import {
  expectError,
  getNetChargedCents,
  listNoticePayloads,
  listStatuses,
  postApproval,
  postCancellation,
  postRejection,
  postRepayment,
  queryRows,
  setUpLot,
} from '@/test/support/lot';
import {
  bookStay,
  buildCardPayment,
  buildStay,
  getBooking,
  postCheckout,
  SERIES,
  STAY,
  STAY_TOTAL_CENTS,
} from '@/test/support/parking';

const { server, faults, driver, otherDriver, staff, zone, setPortTime } = setUpLot({
  mode: 'approval',
});

async function listSettledEntries() {
  await server.runDueWork();
  return server.processor.listBookEntries();
}

describe('a request', () => {
  let booking, payment;

  beforeEach(async () => {
    ({ booking, payment } = await bookStay(driver, zone));
  });

  test('is pending with its payment authorized', async () => {
    expect([booking.status, payment.status]).toEqual(['pending_approval', 'authorized']);
    expect(await getNetChargedCents(server)).toBe(0);
  });

  test('holds its space against a second request', async () => {
    expectError(await postCheckout(otherDriver, zone), 'zone_full');
  });

  test('is confirmed and captured on approval', async () => {
    expect((await postApproval(staff, booking)).body).toMatchObject({
      bookings: [{ status: 'confirmed' }],
      payment: { status: 'succeeded' },
    });
    expect(await getNetChargedCents(server)).toBe(STAY_TOTAL_CENTS);
  });

  test('is captured once when two staff members approve at once', async () => {
    const colleague = await server.createUser({ role: 'staff' });

    const responses = await Promise.all([
      postApproval(staff, booking),
      postApproval(colleague, booking),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect(faults.countCalls('capturePayment')).toBe(1);
  });

  test('is voided on rejection, and shows the reason', async () => {
    await postRejection(staff, booking);

    expect(await getBooking(driver, booking)).toMatchObject({
      status: 'rejected',
      rejectReason: 'Zone full',
      payments: [{ status: 'voided' }],
    });
    expect(await listSettledEntries()).toMatchObject([{ status: 'voided' }]);
  });

  test('cannot be rejected while its capture is unresolved', async () => {
    faults.hideOutcome('capturePayment');
    await postApproval(staff, booking);

    expectError(await postRejection(staff, booking), 'already_decided');
  });

  test.each([
    ['no body', undefined, 'required'],
    ['4 characters', { reason: ' Full ' }, 'reason_length'],
    ['201 characters', { reason: 'x'.repeat(201) }, 'reason_length'],
  ])('cannot be rejected with %s', async (_name, body, reason) => {
    expectError(await staff.post(`/approvals/${booking.id}/reject`, body), 'validation_failed', {
      fields: { reason },
    });
  });

  test('can be withdrawn after the cancellation window', async () => {
    await setPortTime('2027-06-01 07:59');

    expect((await postCancellation(driver, booking)).body.bookings).toMatchObject([
      { status: 'cancelled' },
    ]);
    expect(await listSettledEntries()).toMatchObject([{ status: 'voided' }]);
  });

  test('is refunded when it is withdrawn during its capture', async () => {
    faults.inject('capturePayment', async (capturePayment) => {
      await postCancellation(driver, booking);
      return capturePayment();
    });

    await postApproval(staff, booking);

    expect(await listStatuses(driver, [booking])).toEqual(['cancelled']);
    expect(await listSettledEntries()).toMatchObject([{ refundedCents: STAY_TOTAL_CENTS }]);
  });

  test('expires and is voided at its start', async () => {
    await server.setClock(STAY.start);

    expect(await listStatuses(driver, [booking])).toEqual(['expired']);
    expect(await listSettledEntries()).toMatchObject([{ status: 'voided' }]);
  });

  test('cannot be approved after its start, even before the sweep', async () => {
    await server.clock.moveTo(new Date(STAY.start));

    expectError(await postApproval(staff, booking), 'already_decided');
  });

  test('leaves no unsaved method at the processor once it is decided', async () => {
    await postApproval(staff, booking);
    await server.runDueWork();

    expect(await queryRows(server, 'select from dev.processor_methods')).toEqual([]);
  });
});

test('a request must start in the future', async () => {
  const response = await postCheckout(driver, zone, buildStay('2027-05-31', '12:00', '15:00'));

  expectError(response, 'validation_failed', { fields: { start: 'start_in_past' } });
});

test('a free request is approved without the processor', async () => {
  await staff.patch(`/zones/${zone.id}`, { hourlyRateCents: 0 });
  const { booking } = await bookStay(driver, zone, { payment: undefined });

  expect((await postApproval(staff, booking)).body.bookings).toMatchObject([
    { status: 'confirmed' },
  ]);
  expect(faults.countCalls('capturePayment')).toBe(0);
});

test('an eleventh pending order is refused', async () => {
  await bookStay(driver, zone, SERIES);
  for (let day = 11; day <= 19; day++)
    await bookStay(driver, zone, buildStay(`2027-06-${day}`, '08:00', '11:00'));

  expectError(await postCheckout(driver, zone), 'pending_limit_reached');
});

test('the queue is paged by start and shows a series once', async () => {
  const series = await bookStay(driver, zone, SERIES);
  const single = await bookStay(otherDriver, zone);

  const firstPage = (await staff.get('/approvals', { limit: 1 })).body;
  const secondPage = (await staff.get('/approvals', { cursor: firstPage.nextCursor })).body;

  expect(firstPage).toMatchObject({ totalCount: 2, items: [{ bookingId: single.booking.id }] });
  expect(secondPage.items).toMatchObject([
    { bookingId: series.booking.id, bookingCount: 4, requestTotalCents: 6616 },
  ]);
});

describe('a series request', () => {
  let bookings;

  beforeEach(async () => {
    ({ bookings } = await bookStay(driver, zone, SERIES));
  });

  test.each([
    ['confirmed', postApproval],
    ['rejected', postRejection],
  ])('is %s as one', async (status, postDecision) => {
    await postDecision(staff, bookings[2]);

    expect(await listStatuses(driver, bookings)).toEqual(Array(4).fill(status));
  });

  test('is captured without its withdrawn stays', async () => {
    await postCancellation(driver, bookings[2], 'later');

    await postApproval(staff, bookings[0]);

    expect(await listSettledEntries()).toMatchObject([
      { status: 'succeeded', amountCents: 3308, refundedCents: 0 },
    ]);
  });

  test('loses only the due stay to expiry', async () => {
    await server.setClock(SERIES.start);

    await postApproval(staff, bookings[1]);

    expect(await listStatuses(driver, bookings)).toEqual([
      'expired',
      'confirmed',
      'confirmed',
      'confirmed',
    ]);
    expect(await getNetChargedCents(server)).toBe(3 * STAY_TOTAL_CENTS);
  });
});

describe('an approval after the authorization has lapsed', () => {
  async function approveLate(cardNumber) {
    const { booking } = await bookStay(driver, zone, {
      ...buildStay('2027-06-20', '08:00', '11:00'),
      payment: buildCardPayment(cardNumber),
    });
    await setPortTime('2027-06-09 12:00');
    return { booking, response: await postApproval(staff, booking) };
  }

  test('charges the same method anew', async () => {
    const { booking } = await approveLate(TEST_CARDS.pays);

    expect(await getBooking(driver, booking)).toMatchObject({
      status: 'confirmed',
      payments: [{ status: 'voided' }, { status: 'succeeded' }],
    });
    expect(await getNetChargedCents(server)).toBe(STAY_TOTAL_CENTS);
  });

  test('leaves the request pending when that charge is declined', async () => {
    const { booking, response } = await approveLate(TEST_CARDS.declinedWhenSaved);

    expectError(response, 'payment_refused');
    expect(await getBooking(driver, booking)).toMatchObject({
      status: 'pending_approval',
      needsPaymentMethod: true,
    });
  });

  test('tells the driver and staff of the decline', async () => {
    await approveLate(TEST_CARDS.declinedWhenSaved);

    expect(await listNoticePayloads(server, driver, 'request_payment_failed')).toHaveLength(1);
    expect(await listNoticePayloads(server, staff, 'staff_request_payment_failed')).toHaveLength(1);
  });

  test('succeeds once the driver gives another method', async () => {
    const { booking } = await approveLate(TEST_CARDS.declinedWhenSaved);

    await postRepayment(driver, booking);
    await postApproval(staff, booking);

    expect(await listStatuses(driver, [booking])).toEqual(['confirmed']);
    expect(await getNetChargedCents(server)).toBe(STAY_TOTAL_CENTS);
  });
});
