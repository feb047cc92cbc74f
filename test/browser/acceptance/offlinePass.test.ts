import { STAY } from '@/test/support/parking';
import { expect, test } from '../support';
import { clickButton } from '../support/accounts';
import { createBooking, getPass } from '../support/bookings';

/** The cache is JSON inside JSON, so its quotes are escaped. */
function waitUntilStored(page, text) {
  return page.waitForFunction(
    (expectedText) =>
      localStorage.getItem('drayside.cache')?.replaceAll('\\', '').includes(expectedText),
    text,
  );
}

test('a pass that was never opened opens after a restart with no signal', async ({
  app,
  page,
  server,
}) => {
  const { driver, booking } = await createBooking(server);
  await app.open('/terminals', { session: driver });
  await waitUntilStored(page, booking.id);

  await app.disconnectApi();
  await page.goto('/bookings');
  await page.getByTestId('booking-card').click();

  await expect(getPass(page)).toContainText(
    new RegExp(`Pier Lot.*given when the stay starts.*8ABC123.*08:00.*11:00.*${booking.orderNo}`),
  );
  for (const name of ['Extend stay', 'Change plate', 'Cancel booking']) {
    await expect(page.getByRole('button', { name })).toBeDisabled();
  }
  await clickButton(page, 'Directions');
  await expect(page.getByRole('dialog', { name: 'Maps app' })).toContainText(
    '33.75950, -118.24050',
  );
});

test('an offline pass has a space number that was given after it was last opened', async ({
  app,
  page,
  server,
}) => {
  const { driver, path } = await createBooking(server);
  await app.open(path, { session: driver });
  await waitUntilStored(page, '"timeline"');
  await server.setClock(STAY.start);
  await page.goto('/terminals');
  await waitUntilStored(page, '"spaceNo":"1"');

  await app.disconnectApi();
  await page.goto(path);

  await expect(page.getByTestId('space-number')).toHaveText('Space1');
});
