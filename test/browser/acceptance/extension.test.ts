import { bookStay, buildStay, STAY, STAY_TOTAL_CENTS } from '@/test/support/parking';
import { expect, expectAccessible, test } from '../support';
import { clickButton } from '../support/accounts';
import { createBooking, getPass } from '../support/bookings';
import { fillCard } from '../support/parking';

test('a parked driver pays for two more hours and keeps the space', async ({
  app,
  page,
  server,
}) => {
  const { driver, zone, path } = await createBooking(server);
  await bookStay(await server.createUser(), zone, buildStay('2027-06-01', '13:00', '16:00'));
  await server.setClock(STAY.start);
  await app.open(path, { session: driver });
  await clickButton(page, 'Extend stay');

  await page.getByRole('radio', { name: '+4 h' }).click();
  await expect(page.getByRole('alert')).toContainText('The zone is full then');
  await expect(page.getByRole('button', { name: 'Confirm extension' })).toBeDisabled();
  await page.getByRole('radio', { name: '+2 h' }).click();
  await fillCard(page);
  await expectAccessible(page);
  await clickButton(page, 'Pay $11.02 and extend');

  await expect(getPass(page)).toContainText(/Space1.*Depart13:00/);
  const amounts = (await server.processor.listBookEntries()).map(({ amountCents }) => amountCents);
  expect(amounts.toSorted()).toEqual([1102, STAY_TOTAL_CENTS, STAY_TOTAL_CENTS]);
});

test('an extension under the daily cap needs no payment', async ({ app, page, server }) => {
  const { driver, path } = await createBooking(server, buildStay('2027-06-01', '08:00', '16:00'));
  await app.open(`${path}/extend`, { session: driver });

  await page.getByRole('radio', { name: 'Choose an end' }).click();
  await page.getByLabel('End time').fill('21:30');
  await expect(page.getByTestId('extension-price')).toContainText('5 h 30 min more$0.00');
  await clickButton(page, 'Confirm extension');

  await expect(getPass(page)).toContainText('Depart21:30');
  expect(await server.processor.listBookEntries()).toHaveLength(1);
});

test('an extension in an approval zone is a request that can be withdrawn', async ({
  app,
  page,
  server,
}) => {
  const { driver, booking, path } = await createBooking(server, {}, { mode: 'approval' });
  const staff = await server.createUser({ role: 'staff' });
  await staff.post(`/approvals/${booking.id}/approve`);
  await app.open(`${path}/extend`, { session: driver });

  await fillCard(page);
  await clickButton(page, 'Request extension');
  await clickButton(page, 'View request');
  await expect(getPass(page)).toContainText(/Pending approval.*Arrive11:00.*Depart12:00/);
  await clickButton(page, 'Withdraw request');
  await clickButton(page, 'Withdraw this stay');
  await expect(getPass(page)).toContainText('Cancelled');
  await clickButton(page, 'Back');

  await expect(getPass(page)).toContainText(/Confirmed.*Depart11:00/);
  await expect(page.getByRole('button', { name: 'Extend stay' })).toBeEnabled();
});
