import { beforeEach, expect, test } from 'vitest';
import { TEST_CARDS } from '@/dev/server/testCards';
import {
  bookStay,
  buildCardPayment,
  getBooking,
  getFreeSpaces,
  postCheckout,
  STAY_TOTAL_CENTS,
} from '@/test/support/parking';
import { setUpTestServer } from '@/test/support/setUpTestServer';

const server = setUpTestServer();
let driver, zone;

beforeEach(async () => {
  driver = await server.createUser();
  zone = await server.createZone();
});

test('a paid checkout confirms the booking at the hourly price plus tax', async () => {
  const { booking, payment } = await bookStay(driver, zone);

  expect(booking).toMatchObject({
    status: 'confirmed',
    subtotalCents: 1500,
    taxCents: 154,
    totalCents: STAY_TOTAL_CENTS,
  });
  expect(payment).toMatchObject({
    status: 'succeeded',
    amountCents: STAY_TOTAL_CENTS,
    orderNo: booking.orderNo,
    method: 'Visa •••• 4242',
  });
});

test('the timeline starts with the confirmation', async () => {
  const { booking } = await bookStay(driver, zone);

  expect((await getBooking(driver, booking)).timeline).toMatchObject([{ event: 'confirmed' }]);
});

test("a declined card returns the processor's reason", async () => {
  const response = await postCheckout(driver, zone, {
    payment: buildCardPayment(TEST_CARDS.declined),
  });

  expect(response.status).toBe(402);
  expect(response.body.error.details).toEqual({
    kind: 'declined',
    reason: 'Your card was declined.',
  });
});

test('a declined card leaves no booking and frees the space', async () => {
  await postCheckout(driver, zone, { payment: buildCardPayment(TEST_CARDS.declined) });

  expect((await driver.get('/bookings')).body.items).toEqual([]);
  expect(await getFreeSpaces(driver, zone)).toBe(1);
});

test('a checkout in a full zone is refused with the date', async () => {
  await bookStay(driver, zone);

  const response = await postCheckout(await server.createUser(), zone);

  expect(response.status).toBe(409);
  expect(response.body.error).toMatchObject({
    code: 'zone_full',
    details: { fullDates: ['2027-06-01'] },
  });
});

test('a changed price charges nothing and returns the new total', async () => {
  const response = await postCheckout(driver, zone, { quotedTotalCents: 1500 });

  expect(response.body.error).toMatchObject({
    code: 'price_changed',
    details: { totalCents: STAY_TOTAL_CENTS },
  });
  expect(await server.processor.listBookEntries()).toEqual([]);
});
