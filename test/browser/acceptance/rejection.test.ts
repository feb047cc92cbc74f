import { expect, expectAccessible, test } from '../support';
import { clickButton, fillFields } from '../support/accounts';
import { createBooking, getPass } from '../support/bookings';

test('a rejected request shows its reason, and its payment is voided', async ({
  app,
  page,
  server,
}) => {
  const { driver } = await createBooking(server, {}, { mode: 'approval' });
  await app.open('/staff/approvals', { session: await server.createUser({ role: 'staff' }) });

  await clickButton(page, /^Reject, /);
  await fillFields(page, { Reason: 'Full' });
  await clickButton(page, 'Reject request');
  await expect(page.getByText('Write 5 to 200 characters.')).toBeVisible();
  await expectAccessible(page);
  await fillFields(page, { Reason: 'Zone full' });
  await clickButton(page, 'Reject request');
  await expect(page.getByText('No requests to review')).toBeVisible();

  await app.open('/bookings?tab=requests', { session: driver });
  await page.getByTestId('booking-card').click();
  await expect(getPass(page)).toContainText('Rejected');
  await expect(page.getByRole('alert')).toContainText('Zone full');
  await expect(page.getByTestId('payment-card')).toContainText('Voided');
  await server.runDueWork();
  expect(await server.processor.listBookEntries()).toMatchObject([{ status: 'voided' }]);
});
