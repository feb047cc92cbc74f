import { TEST_CARDS } from '@/dev/server/testCards';
import { expect, expectAccessible, test } from '../support';
import { clickButton, fillFields } from '../support/accounts';
import { fillCard } from '../support/parking';

test('a declined card shows the reason, keeps the form and books nothing', async ({
  app,
  page,
  server,
}) => {
  const zone = await server.createZone();
  const driver = await server.createUser();
  await app.open(`/zones/${zone.id}`, { session: driver });
  await clickButton(page, 'Book');
  await fillFields(page, { 'Truck plate': '8ABC123' });
  await fillCard(page, TEST_CARDS.insufficientFunds);

  await clickButton(page, 'Pay $33.08');

  await expect(page.getByRole('alert')).toContainText(/insufficient funds/i);
  await expect(page.getByLabel('Truck plate')).toHaveValue('8ABC123');
  await expect(page.getByLabel('Card number')).toHaveValue('4000 0000 0000 9995');
  expect((await driver.get('/bookings')).body.items).toEqual([]);
  await expectAccessible(page);
});
