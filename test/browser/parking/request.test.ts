import { expect, test } from '../support';
import { clickButton } from '../support/accounts';
import { createReturningUser, openStayEditor, returnToBookings } from '../support/parking';

test('a request is authorized, not charged, and listed under Requests', async ({
  app,
  page,
  server,
}) => {
  const zone = await server.createZone({ mode: 'approval' });
  await app.open(`/zones/${zone.id}`, { session: await createReturningUser(server) });

  await clickButton(page, 'Request');
  await expect(page.getByText('Nothing is charged yet')).toBeVisible();
  await clickButton(page, 'Send request · $33.08');

  await returnToBookings(page, 'Requests');
  await expect(page.getByTestId('booking-card')).toContainText('Pending approval');
  expect(await server.processor.listBookEntries()).toMatchObject([{ status: 'authorized' }]);
});

test('an approval zone refuses a stay that starts now', async ({ app, page, server }) => {
  const zone = await server.createZone({ mode: 'approval' });
  await app.open(`/zones/${zone.id}`);

  await openStayEditor(page);
  await page.getByRole('radio', { name: 'Now' }).click();
  await clickButton(page, 'Apply');

  await expect(page.getByText(/this start time has passed/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Request', exact: true })).toBeDisabled();
});
