import { getBooking, parsePortTime } from '@/test/support/parking';
import { expect, expectAccessible, test } from '../support';
import { clickButton } from '../support/accounts';
import { createBooking } from '../support/bookings';

test('an attendant checks a truck in, sees it overstay and checks it out', async ({
  app,
  page,
  server,
}) => {
  const { driver, booking } = await createBooking(server);
  await server.setClock(parsePortTime('2027-06-01 07:45'));
  await app.open('/staff/gate', { session: await server.createUser({ role: 'staff' }) });
  const card = page.getByTestId('gate-card');
  await expect(card).toContainText('8ABC123');

  await page.getByRole('searchbox').fill('8abc-123');
  await expect(page.getByTestId('verdict')).toContainText('Let in');
  await expectAccessible(page);
  await clickButton(page, 'Check in, 8ABC123');
  await expect(page.getByTestId('verdict')).toContainText('Checked in');
  await clickButton(page, 'Clear search');
  await page.getByRole('tab', { name: 'Present' }).click();
  await expect(card).toContainText(/Arrived 07:45.*8ABC123Space 1/);

  await server.setClock(parsePortTime('2027-06-01 11:40'));
  await page.getByRole('tab', { name: 'Overstaying' }).click();
  await expect(card).toContainText(/40 min past the end.*8ABC123/);
  await expectAccessible(page);
  await clickButton(page, 'Check out, 8ABC123');

  await expect(page.getByText('No trucks are overstaying')).toBeVisible();
  expect((await getBooking(driver, booking)).checkedOutAt).toBe(parsePortTime('2027-06-01 11:40'));
});
