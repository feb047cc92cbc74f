import { formatCents } from '@/contract/rules/format';
import { bookStay, STAY_TOTAL_CENTS } from '@/test/support/parking';
import { expect, test } from '../support';
import { clickButton } from '../support/accounts';
import { chooseStay, createReturningUser, returnToBookings } from '../support/parking';

const TRUCK_COUNT = 10;
const EXTRA_HOUR_CENTS = 551;

function openBooking(page, plate) {
  return page.getByTestId('booking-card').filter({ hasText: plate }).click();
}

test("a fleet's statement matches the processor after a cancellation and an extension", async ({
  app,
  page,
  server,
}) => {
  test.slow();
  const zone = await server.createZone({ totalSpaces: TRUCK_COUNT });
  const dispatcher = await createReturningUser(server, { role: 'dispatcher' });
  for (let index = 0; index < TRUCK_COUNT; index++) {
    const truck = { plate: `FLEET${index}`, equipment: 'chassis40', driverName: `Driver ${index}` };
    await dispatcher.post('/fleet/trucks', truck);
  }
  await app.open(`/zones/${zone.id}`, { session: dispatcher });

  await test.step('book ten trucks', async () => {
    await chooseStay(page);
    await clickButton(page, 'Book');
    await clickButton(page, 'Several trucks');
    await clickButton(page, 'Choose from roster');
    await clickButton(page, 'Select all');
    await clickButton(page, 'Done (10)');
    await expect(page.getByText('$15.00 × 10 trucks')).toBeVisible();
    await clickButton(page, 'Pay $165.40');
    await returnToBookings(page, 'Upcoming');
  });

  await test.step('cancel one', async () => {
    await openBooking(page, 'FLEET0');
    await clickButton(page, 'Cancel booking');
    await clickButton(page, 'Cancel this stay');
    await expect(page.getByText('Booking cancelled')).toBeVisible();
    await returnToBookings(page, 'Upcoming');
  });

  await test.step('extend one', async () => {
    await openBooking(page, 'FLEET1');
    await clickButton(page, 'Extend stay');
    await page.getByRole('radio', { name: '+1 h' }).click();
    await clickButton(page, 'Pay $5.51 and extend');
    await expect(page.getByText('Stay extended')).toBeVisible();
  });

  await server.runDueWork();
  const entries = await server.processor.listBookEntries();
  const netCents = entries.reduce((sum, entry) => sum + entry.amountCents - entry.refundedCents, 0);
  expect(netCents).toBe((TRUCK_COUNT - 1) * STAY_TOTAL_CENTS + EXTRA_HOUR_CENTS);
  await page.goto('/statement');
  await expect(page.getByText(formatCents(netCents))).toBeVisible();
});

test('cancels all trucks of an order at once', async ({ app, page, server }) => {
  const zone = await server.createZone({ totalSpaces: 3 });
  const dispatcher = await server.createUser({ role: 'dispatcher' });
  const trucks = ['TRK1', 'TRK2', 'TRK3'].map((plate) => ({ plate, driverName: 'Luis Vega' }));
  const { booking } = await bookStay(dispatcher, zone, { plate: undefined, trucks });
  await app.open(`/bookings/${booking.id}`, { session: dispatcher });

  await clickButton(page, 'Cancel booking');
  await page.getByRole('radio', { name: 'All trucks' }).click();
  await clickButton(page, 'Cancel 3 stays');

  await expect(page.getByText('Cancelled. You get $49.62 back.')).toBeVisible();
});
