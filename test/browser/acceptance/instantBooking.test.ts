import { STAY, STAY_TOTAL_CENTS } from '@/test/support/parking';
import { expect, expectAccessible, test } from '../support';
import { clickButton, fillFields } from '../support/accounts';
import {
  chooseStay,
  createReturningUser,
  fillCard,
  openZone,
  returnToBookings,
} from '../support/parking';

test('books three hours for $15 plus tax, listed under Upcoming', async ({ app, page, server }) => {
  const zone = await server.createZone();
  const driver = await server.createUser();
  await app.open('/parking', { session: driver });
  await chooseStay(page);
  await openZone(page, zone);
  await expect(page.getByRole('heading', { name: 'Amenities' })).toBeVisible();
  await expectAccessible(page);

  await clickButton(page, 'Book');
  await expect(page.getByTestId('price-breakdown')).toHaveText(
    ['$5.00 × 3 h', '$15.00', 'Tax (10.25%)', '$1.54', 'Total', '$16.54'].join(''),
  );
  await expect(page.getByText('Free cancellation until Tue, Jun 1, 06:00')).toBeVisible();
  await fillFields(page, { 'Truck plate': '8ABC123' });
  await fillCard(page);
  await clickButton(page, 'Pay $16.54');

  await returnToBookings(page, 'Upcoming');
  const { items } = (await driver.get('/bookings')).body;
  expect(items).toMatchObject([{ ...STAY, status: 'confirmed', totalCents: STAY_TOTAL_CENTS }]);
  await expect(page.getByTestId('booking-card')).toContainText(items[0].orderNo);
});

test('a returning driver books tonight in three taps on a small phone', async ({
  app,
  page,
  server,
}) => {
  const zone = await server.createZone();
  const driver = await createReturningUser(server);
  await page.setViewportSize({ width: 360, height: 740 });
  await app.open('/parking', { session: driver });
  await expect(page.getByTestId('zone-card')).toBeInViewport({ ratio: 1 });

  await openZone(page, zone);
  await clickButton(page, 'Book');
  await clickButton(page, 'Pay $33.08');

  await expect(page.getByRole('button', { name: 'Share' })).toBeVisible();
  expect((await driver.get('/bookings')).body.items).toMatchObject([
    { status: 'confirmed', start: '2027-06-01T01:00:00.000Z', end: '2027-06-01T13:00:00.000Z' },
  ]);
});
