import { beforeEach, describe, expect, test } from 'vitest';
import {
  expectError,
  getNetChargedCents,
  listNoticePayloads,
  postApproval,
  postCancellation,
  postRepayment,
  setUpLot,
} from '@/test/support/lot';
import {
  bookStay,
  buildBankPayment,
  getBooking,
  getFreeSpaces,
  postCheckout,
  SERIES,
  STAY,
  STAY_TOTAL_CENTS,
} from '@/test/support/parking';
import { postWebhook } from '@/test/support/processorFaults';

const { server, faults, driver, staff, zone, setPortTime } = setUpLot();
const BY_BANK = { payment: buildBankPayment() };

const getFirstPayment = async (booking) => (await getBooking(driver, booking)).payments[0];
const getTotalOwedCents = async () => (await staff.get('/staff/owed')).body.totalOwedCents;

describe('a stay paid by ACH', () => {
  let booking;
  const resolveDebit = (outcome) => server.resolveAchDebit(booking.orderNo, outcome);

  beforeEach(async () => {
    ({ booking } = await bookStay(driver, zone, BY_BANK));
  });

  test('is confirmed while the debit is processing', async () => {
    expect(await getBooking(driver, booking)).toMatchObject({
      status: 'confirmed',
      payments: [{ status: 'processing', methodType: 'ach' }],
    });
  });

  test('succeeds on settlement', async () => {
    await resolveDebit('settle');

    expect((await getFirstPayment(booking)).status).toBe('succeeded');
  });

  test('settles by polling when the webhook is lost', async () => {
    await server.processor.resolveAchDebits(booking.orderNo, 'settle');

    await setPortTime('2027-05-31 13:00');

    expect((await getFirstPayment(booking)).status).toBe('succeeded');
  });

  test('defers a refund until settlement', async () => {
    await postCancellation(driver, booking);
    await server.runDueWork();
    expect(await getFirstPayment(booking)).toMatchObject({
      refundedCents: 0,
      deferredRefundCents: STAY_TOTAL_CENTS,
    });

    await resolveDebit('settle');

    expect(await getFirstPayment(booking)).toMatchObject({
      status: 'refunded',
      deferredRefundCents: 0,
    });
    expect(await getNetChargedCents(server)).toBe(0);
  });

  test('is owed and not refundable after a return that follows the stay', async () => {
    await setPortTime('2027-06-04 09:00');

    await resolveDebit('return');

    expect((await getFirstPayment(booking)).status).toBe('failed');
    expect((await staff.get(`/staff/bookings/${booking.id}`)).body).toMatchObject({
      status: 'completed',
      owedCents: STAY_TOTAL_CENTS,
      refundableCents: 0,
    });
  });

  test('is listed as owed after a return that follows settlement', async () => {
    await resolveDebit('settle');

    await resolveDebit('return');

    expect((await staff.get('/staff/owed')).body).toMatchObject({
      items: [{ id: booking.id, verdict: 'unpaid' }],
      totalOwedCents: STAY_TOTAL_CENTS,
    });
  });

  test('reports a return once, however often its webhook arrives', async () => {
    await resolveDebit('return');
    const [debit] = await server.processor.listBookEntries();

    await postWebhook(server, debit.id);
    await server.runDueWork();

    expect(await listNoticePayloads(server, driver, 'payment_returned')).toMatchObject([
      { amountCents: STAY_TOTAL_CENTS },
    ]);
  });

  test('owes nothing when it was cancelled before the return', async () => {
    await postCancellation(driver, booking);

    await resolveDebit('return');

    expect(await getFirstPayment(booking)).toMatchObject({
      status: 'failed',
      deferredRefundCents: 0,
    });
    expect(await getTotalOwedCents()).toBe(0);
  });

  test('owes a refund that was paid before the return', async () => {
    await postCancellation(driver, booking);
    await resolveDebit('settle');

    await resolveDebit('return');

    expect(await getTotalOwedCents()).toBe(STAY_TOTAL_CENTS);
  });

  test('takes no repayment for a refund that is never paid', async () => {
    await postCancellation(driver, booking);
    faults.inject('refundPayment', 'before');
    await resolveDebit('settle');
    await resolveDebit('return');

    expectError(await postRepayment(driver, booking), 'payment_in_progress');

    await setPortTime('2027-05-31 12:05');
    expect(await getTotalOwedCents()).toBe(0);
    expect(await getNetChargedCents(server)).toBe(0);
  });

  test('starts when it is paid again after a return', async () => {
    await resolveDebit('return');

    await postRepayment(driver, booking);
    await server.setClock(STAY.start);

    expect(await getBooking(driver, booking)).toMatchObject({ status: 'active', owedCents: 0 });
    expect(await getNetChargedCents(server)).toBe(STAY_TOTAL_CENTS);
  });

  test('refunds the repayment on cancellation', async () => {
    await resolveDebit('return');
    await postRepayment(driver, booking);

    await postCancellation(driver, booking);

    expect((await getBooking(driver, booking)).payments).toMatchObject([
      { status: 'failed' },
      { status: 'refunded' },
    ]);
  });

  test('cannot be paid again while nothing is owed', async () => {
    expectError(await postRepayment(driver, booking), 'nothing_owed');
  });

  test('is cancelled when still unpaid at its start', async () => {
    await resolveDebit('return');

    await server.setClock(STAY.start);

    expect(await getBooking(driver, booking)).toMatchObject({ status: 'cancelled', owedCents: 0 });
    expect(await getFreeSpaces(driver, zone)).toBe(1);
  });
});

test('the amount due covers the stays of a series that were not cancelled', async () => {
  const { booking, bookings } = await bookStay(driver, zone, { ...SERIES, ...BY_BANK });
  await postCancellation(driver, bookings[3]);

  await server.resolveAchDebit(booking.orderNo, 'return');

  expect((await driver.get(`/bookings/${booking.id}/amount-due`)).body).toEqual({
    totalCents: 3 * STAY_TOTAL_CENTS,
    bookingCount: 3,
  });
});

describe('a request paid by ACH', () => {
  let booking, payment;

  beforeEach(async () => {
    ({ booking, payment } = await bookStay(
      driver,
      await server.createZone({ mode: 'approval' }),
      BY_BANK,
    ));
  });

  test('shows as authorized without a debit', async () => {
    expect(payment.status).toBe('authorized');
    expect(await server.processor.listBookEntries()).toEqual([]);
  });

  test('is debited on approval', async () => {
    const { body } = await postApproval(staff, booking);

    expect(body).toMatchObject({
      bookings: [{ status: 'confirmed' }],
      payment: { status: 'processing' },
    });
    expect(await getNetChargedCents(server)).toBe(STAY_TOTAL_CENTS);
  });

  test('records the return of a debit that was found after the request expired', async () => {
    faults.hideOutcome('chargePayment');
    await postApproval(staff, booking);
    faults.clear();
    await server.setClock(STAY.start);

    await server.resolveAchDebit(booking.orderNo, 'return');

    expect(await getBooking(driver, booking)).toMatchObject({
      status: 'expired',
      owedCents: 0,
      payments: [{ status: 'failed', deferredRefundCents: 0 }],
    });
  });
});

test('a debit that was refunded for an expired hold and then returned can be paid again', async () => {
  faults.hideOutcome('chargePayment');
  await postCheckout(driver, zone, BY_BANK);
  await setPortTime('2027-05-31 12:20');
  faults.clear();
  const [{ orderNo }] = await server.processor.listBookEntries();
  await server.resolveAchDebit(orderNo, 'settle');

  await server.resolveAchDebit(orderNo, 'return');

  const { items } = (await staff.get('/staff/owed')).body;
  expect(items).toMatchObject([{ status: 'cancelled', owedCents: STAY_TOTAL_CENTS }]);
  expect((await postRepayment(driver, items[0])).body.bookings).toMatchObject([{ owedCents: 0 }]);
});
