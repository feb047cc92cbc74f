import { expect, test } from '../support';
import { clickButton, fillFields, signUpInApp } from '../support/accounts';
import { chooseOption, chooseStay, fillCard, openZone, returnToBookings } from '../support/parking';

test('a guest signs up at Book, returns to the same checkout and pays', async ({
  app,
  page,
  server,
}) => {
  const zone = await server.createZone();
  await app.open('/parking');
  await chooseStay(page);
  await chooseOption(page, 'Equipment', 'Bobtail');
  await openZone(page, zone);

  await clickButton(page, 'Book');
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();

  await signUpInApp(page, server);
  await fillFields(page, { 'Truck plate': '8abc-123' });
  await fillCard(page);
  await clickButton(page, 'Pay $16.54');

  await returnToBookings(page, 'Upcoming');
  const card = page.getByTestId('booking-card');
  await expect(card).toContainText('Tue, Jun 1, 08:00 – 11:00');
  await expect(card).toContainText('8ABC123 · Bobtail');
});
