import { beforeEach, describe, expect, test, vi } from 'vitest';
import { TEST_CARDS } from '@/dev/server/testCards';
import { expectError, getNetChargedCents, queryRows, setUpLot } from '@/test/support/lot';
import {
  bookStay,
  buildCardPayment,
  getBooking,
  getFreeSpaces,
  postCheckout,
  STAY_TOTAL_CENTS,
} from '@/test/support/parking';
import { postWebhook } from '@/test/support/processorFaults';

const { server, faults, driver, otherDriver, zone, setPortTime } = setUpLot();
const KEY = 'key-1';
const DECLINED = { payment: buildCardPayment(TEST_CARDS.declined) };

const postKeyedCheckout = (fields = {}) => postCheckout(driver, zone, fields, KEY);
const getCheckoutState = async () => (await driver.get(`/checkouts/${KEY}`)).body;

test('a retry returns the first order without a second charge', async () => {
  const first = await postKeyedCheckout();

  const retry = await postKeyedCheckout();

  expect([retry.status, retry.body]).toEqual([201, first.body]);
  expect(await getNetChargedCents(server)).toBe(STAY_TOTAL_CENTS);
});

test('simultaneous requests with one key charge once', async () => {
  await Promise.all([postKeyedCheckout(), postKeyedCheckout(), postKeyedCheckout()]);

  expect((await driver.get('/bookings')).body.items).toHaveLength(1);
  expect(faults.countCalls('chargePayment')).toBe(1);
});

test('a key cannot be reused for a different request', async () => {
  await postKeyedCheckout();

  expectError(await postKeyedCheckout({ plate: 'OTHER1' }), 'idempotency_key_reused');
});

test('a key is scoped to its user', async () => {
  await postKeyedCheckout();

  expectError(await otherDriver.get(`/checkouts/${KEY}`), 'not_found');
  expectError(await postCheckout(otherDriver, zone, {}, KEY), 'zone_full');
});

test('a key finds its completed checkout', async () => {
  const { body } = await postKeyedCheckout();

  expect(await getCheckoutState()).toEqual({ status: 'completed', ...body });
});

test('a key finds its refusal', async () => {
  await postKeyedCheckout(DECLINED);

  expect(await getCheckoutState()).toMatchObject({
    status: 'refused',
    refusal: { kind: 'declined' },
  });
});

test('a refused key can be used again with a good card', async () => {
  await postKeyedCheckout(DECLINED);

  await postKeyedCheckout();

  expect((await getCheckoutState()).status).toBe('completed');
  expect((await driver.get('/bookings')).body.items).toHaveLength(1);
});

test("a failed card's repeated webhook does not affect the card that paid", async () => {
  await postCheckout(driver, zone, DECLINED);
  const [failedCharge] = await server.processor.listBookEntries();
  const { booking } = await bookStay(driver, zone);

  await postWebhook(server, failedCharge.id);
  await postWebhook(server, failedCharge.id);
  await server.runDueWork();

  expect(faults.countCalls('findPayment')).toBe(2);
  expect(await getBooking(driver, booking)).toMatchObject({
    status: 'confirmed',
    payments: [{ status: 'succeeded' }],
  });
});

test('an unsigned webhook is refused', async () => {
  expectError(
    await server.guest.post('/webhooks/payments', { paymentId: 'pay_1' }),
    'unauthenticated',
  );
});

describe('a charge with an unknown outcome', () => {
  let response;

  beforeEach(async () => {
    faults.hideOutcome('chargePayment');
    response = await postKeyedCheckout();
  });

  test('is reported as pending', async () => {
    expectError(response, 'payment_pending');
    expect(await getCheckoutState()).toEqual({ status: 'pending' });
  });

  test('is confirmed by a later lookup', async () => {
    faults.clear();

    await setPortTime('2027-05-31 12:01');

    expect(await getCheckoutState()).toMatchObject({
      status: 'completed',
      bookings: [{ status: 'confirmed' }],
    });
  });

  test('holds its space for 15 minutes', async () => {
    await setPortTime('2027-05-31 12:05');
    expect(await getFreeSpaces(driver, zone)).toBe(0);

    await setPortTime('2027-05-31 12:15');
    expect(await getFreeSpaces(driver, zone)).toBe(1);
  });

  test('is refunded when it is found after the hold has expired', async () => {
    await setPortTime('2027-05-31 12:15');
    faults.clear();

    await setPortTime('2027-05-31 13:00');

    expect(await getCheckoutState()).toMatchObject({
      status: 'refused',
      refusal: { kind: 'hold_expired' },
    });
    expect(await server.processor.listBookEntries()).toMatchObject([
      { refundedCents: STAY_TOTAL_CENTS },
    ]);
  });

  test('has the receipt of a late charge when it is found after the hold has expired', async () => {
    await setPortTime('2027-05-31 12:15');
    faults.clear();
    await setPortTime('2027-05-31 13:00');

    const [payment] = (await driver.get('/payments')).body.items;

    expect((await driver.get(`/payments/${payment.id}`)).body.isLateCharge).toBe(true);
  });
});

describe('when the database connection drops mid-transaction', () => {
  /** Blocks the checkout's write to `table`, and terminates the backend that waits there. */
  async function postInterruptedCheckout(table) {
    const blocker = await server.context.db.$client.connect();
    try {
      await blocker.query(`begin; lock table ${table} in exclusive mode`);
      const checkout = postKeyedCheckout();
      await vi.waitUntil(
        async () => {
          const terminated = await queryRows(
            server,
            `select pg_terminate_backend(pid) from pg_stat_activity
           where datname = current_database() and $1 = any(pg_blocking_pids(pid))`,
            [blocker.processID],
          );
          return terminated.length > 0;
        },
        { timeout: 30_000, interval: 10 },
      );
      return await checkout;
    } finally {
      await blocker.query('rollback');
      blocker.release();
    }
  }

  test('before the charge, the next request works', async () => {
    expectError(await postInterruptedCheckout('payment_shares'), 'service_unavailable');

    expect((await postKeyedCheckout()).status).toBe(201);
    expect(await getNetChargedCents(server)).toBe(STAY_TOTAL_CENTS);
  });

  test('after the charge, recovery confirms the booking', async () => {
    expect((await postInterruptedCheckout('booking_events')).status).toBe(503);

    await setPortTime('2027-05-31 12:01');

    expect(await getCheckoutState()).toMatchObject({
      status: 'completed',
      bookings: [{ status: 'confirmed' }],
    });
    expect(await getNetChargedCents(server)).toBe(STAY_TOTAL_CENTS);
  });
});
