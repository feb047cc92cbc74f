import { getBooking } from '@/test/support/parking';
import { expect, expectAccessible, test } from '../support';
import { clickButton } from '../support/accounts';
import { getPass } from '../support/bookings';
import { createReturningUser } from '../support/parking';

test('staff approve a request, which confirms it and takes the payment', async ({
  app,
  page,
  server,
}) => {
  const zone = await server.createZone({ mode: 'approval' });
  const driver = await createReturningUser(server);
  await app.open(`/zones/${zone.id}`, { session: driver });
  await clickButton(page, 'Request');
  await clickButton(page, /^Send request/);
  await expect(getPass(page)).toContainText('Pending approval');
  await expect(page.getByTestId('payment-card')).toContainText('Not charged yet');

  await app.open('/staff/approvals', { session: await server.createUser({ role: 'staff' }) });
  await expect(page.getByTestId('approval-card')).toContainText(
    /Ana Reyes.*Reyes Trucking.*May 31, 18:00.*Pier Lot.*40 ft chassis/,
  );
  await expectAccessible(page);
  await clickButton(page, /^Approve/);
  await expect(page.getByText('No requests to review')).toBeVisible();

  const [booking] = (await driver.get('/bookings')).body.items;
  await app.open(`/bookings/${booking.id}`, { session: driver });
  await expect(getPass(page)).toContainText('Confirmed');
  await expect(page.getByTestId('payment-card')).toContainText('Paid');
  expect((await getBooking(driver, booking)).payments).toMatchObject([{ status: 'succeeded' }]);
});
