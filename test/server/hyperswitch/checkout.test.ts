import { beforeEach, expect, test } from 'vitest';
import { setUpWithHyperswitch } from '@/test/support/hyperswitch/setUpWithHyperswitch';
import {
  bookStay,
  buildBankPayment,
  buildCardPayment,
  getBooking,
  parsePortTime,
  postCheckout,
  STAY_TOTAL_CENTS,
} from '@/test/support/parking';

const { server, hyperswitch } = setUpWithHyperswitch();
let driver, zone;

beforeEach(async () => {
  driver = await server.createUser();
  zone = await server.createZone();
});

async function resolveDebit({ orderNo }, outcome) {
  const [debit] = hyperswitch.books.resolveAchDebits(orderNo, outcome);
  await hyperswitch.sendWebhook(server.url, debit);
  await server.runDueWork();
}

test('a cancelled booking is refunded at the switch', async () => {
  const { booking } = await bookStay(driver, zone);

  await driver.post(`/bookings/${booking.id}/cancel`);
  await server.runDueWork();

  expect(hyperswitch.books.listBookEntries()).toMatchObject([
    { amountCents: STAY_TOTAL_CENTS, refundedCents: STAY_TOTAL_CENTS },
  ]);
});

test.each([
  ['card', buildCardPayment(), 'succeeded'],
  ['bank account', buildBankPayment(), 'processing'],
])('approval collects from a %s once and then forgets it', async (_type, payment, status) => {
  const approvalZone = await server.createZone({ name: 'Hazmat Pad', mode: 'approval' });
  const staff = await server.createUser({ role: 'staff' });
  const { booking } = await bookStay(driver, approvalZone, { payment });

  await staff.post(`/approvals/${booking.id}/approve`);
  await server.runDueWork();

  expect(hyperswitch.books.listBookEntries()).toMatchObject([
    { status, amountCents: STAY_TOTAL_CENTS },
  ]);
  expect(hyperswitch.books.methods.size).toBe(0);
});

test('a charge whose reply and first lookup are lost is confirmed later', async () => {
  hyperswitch.addFaults(
    { operation: 'createPayment', mode: 'disconnect', timing: 'after' },
    { operation: 'getPayment', mode: 'error' },
  );
  expect((await postCheckout(driver, zone)).body.error.code).toBe('payment_pending');

  await server.setClock(parsePortTime('2027-05-31 12:02'));

  expect((await driver.get('/bookings')).body.items).toMatchObject([{ status: 'confirmed' }]);
  expect(hyperswitch.books.listBookEntries()).toHaveLength(1);
});

test('a webhook settles a debit', async () => {
  const { payment } = await bookStay(driver, zone, { payment: buildBankPayment() });

  await resolveDebit(payment, 'settle');

  expect((await driver.get(`/payments/${payment.id}`)).body.status).toBe('succeeded');
});

test('a dispute of a settled debit makes the booking owed', async () => {
  const { booking, payment } = await bookStay(driver, zone, { payment: buildBankPayment() });
  await resolveDebit(payment, 'settle');

  await resolveDebit(payment, 'return');

  expect((await getBooking(driver, booking)).owedCents).toBe(STAY_TOTAL_CENTS);
});
