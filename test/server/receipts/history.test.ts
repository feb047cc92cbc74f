import { beforeEach, expect, test } from 'vitest';
import { TEST_CARDS } from '@/dev/server/testCards';
import {
  bookStay,
  buildBankPayment,
  buildCardPayment,
  parsePortTime,
  postCheckout,
  postWaitlistEntry,
  SERIES,
  STAY,
  STAY_TOTAL_CENTS,
  TEST_NOW,
} from '@/test/support/parking';
import { setUpTestServer } from '@/test/support/setUpTestServer';

const server = setUpTestServer();
let driver, zone;

beforeEach(async () => {
  driver = await server.createUser();
  zone = await server.createZone();
});

async function getReceipt(payment) {
  return (await driver.get(`/payments/${payment.id}`)).body;
}

test('the history is paged, newest first', async () => {
  const older = await bookStay(driver, zone);
  const newer = await bookStay(driver, zone, SERIES);

  const firstPage = (await driver.get('/payments', { limit: 1 })).body;
  const secondPage = (await driver.get('/payments', { limit: 1, cursor: firstPage.nextCursor }))
    .body;

  expect([...firstPage.items, ...secondPage.items]).toMatchObject([newer.payment, older.payment]);
  expect(secondPage.nextCursor).toBeUndefined();
});

test('a declined attempt is not in the history', async () => {
  await postCheckout(driver, zone, { payment: buildCardPayment(TEST_CARDS.declined) });

  expect((await driver.get('/payments')).body.items).toEqual([]);
});

test('the history shows a refund as it goes from pending to succeeded', async () => {
  const { bookings } = await bookStay(driver, zone, SERIES);
  await driver.post(`/bookings/${bookings[2].id}/cancel`, { scope: 'later' });

  expect((await driver.get('/payments')).body.items).toMatchObject([
    {
      status: 'partially_refunded',
      refundedCents: 3308,
      refunds: [{ amountCents: 3308, status: 'pending' }],
    },
  ]);
  await server.runDueWork();
  expect((await driver.get('/payments')).body.items[0].refunds[0].status).toBe('succeeded');
});

test('a receipt has one line for each stay, and adds up', async () => {
  const receipt = await getReceipt((await bookStay(driver, zone, SERIES)).payment);

  expect(receipt).toMatchObject({
    subtotalCents: 6000,
    taxCents: 616,
    amountCents: 6616,
    achAuthorization: null,
  });
  expect(receipt.lines).toMatchObject(
    Array(4).fill({ zoneName: 'Pier Lot', plate: '8ABC123', subtotalCents: 1500 }),
  );
});

test('an extension has its own receipt and leaves the first unchanged', async () => {
  const { booking, payment } = await bookStay(driver, zone);
  const end = parsePortTime('2027-06-01 12:00');

  const extension = await driver.post(`/bookings/${booking.id}/extend`, {
    end,
    payment: buildCardPayment(),
  });

  expect((await getReceipt(payment)).lines).toMatchObject([{ ...STAY, subtotalCents: 1500 }]);
  expect(await getReceipt(extension.body.payment)).toMatchObject({
    purpose: 'extension',
    lines: [{ start: STAY.end, end, subtotalCents: 500 }],
  });
});

test('an ACH receipt repeats the authorization that was accepted', async () => {
  const { payment } = await bookStay(driver, zone, { payment: buildBankPayment() });

  const { text, acceptedAt } = (await getReceipt(payment)).achAuthorization;

  expect(text).toMatch(
    /Port of San Telmo to debit \$16\.54 .* ending in 6789 today .* revoke .* parking@santelmo\.example/,
  );
  expect(acceptedAt).toBe(TEST_NOW);
});

test('an automatic waitlist debit shows the standing authorization', async () => {
  const otherDriver = await server.createUser();
  const { booking } = await bookStay(otherDriver, zone);
  const { body: method } = await driver.post('/payment-methods', buildBankPayment());
  await postWaitlistEntry(driver, zone, {
    autoBook: { methodId: method.id, plate: '7XYZ987', maxTotalCents: STAY_TOTAL_CENTS },
  });
  await otherDriver.post(`/bookings/${booking.id}/cancel`);
  await server.runDueWork();

  const [payment] = (await driver.get('/payments')).body.items;

  expect((await getReceipt(payment)).achAuthorization.text).toContain('on file');
});

test('a returned debit shows its date and its cancelled refund', async () => {
  const { booking, payment } = await bookStay(driver, zone, { payment: buildBankPayment() });
  await driver.post(`/bookings/${booking.id}/cancel`);

  await server.resolveAchDebit(payment.orderNo, 'return');

  expect(await getReceipt(payment)).toMatchObject({
    status: 'failed',
    returnedAt: TEST_NOW,
    refunds: [{ status: 'cancelled' }],
  });
});

test.each(['driver', 'staff'])("a %s cannot reach another user's payment", async (role) => {
  const { payment } = await bookStay(driver, zone);
  const otherUser = await server.createUser({ role });

  expect((await otherUser.get('/payments')).body.items).toEqual([]);
  expect((await otherUser.get(`/payments/${payment.id}`)).status).toBe(404);
  expect((await otherUser.get(`/payments/${payment.id}/receipt.pdf`)).status).toBe(404);
  expect((await otherUser.post(`/payments/${payment.id}/receipt-link`)).status).toBe(404);
});
