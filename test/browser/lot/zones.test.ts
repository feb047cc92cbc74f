import { getFreeSpaces, STAY_TOTAL_CENTS } from '@/test/support/parking';
import { expect, expectAccessible, test } from '../support';
import { clickButton, fillFields } from '../support/accounts';
import { createBooking } from '../support/bookings';

async function openStaffZone(app, server, zone) {
  await app.open(`/staff/zones/${zone.id}`, {
    session: await server.createUser({ role: 'staff' }),
  });
}

test('a closure takes spaces until it is lifted', async ({ app, page, server }) => {
  const zone = await server.createZone({ totalSpaces: 10 });
  await openStaffZone(app, server, zone);

  await clickButton(page, 'Close spaces');
  await fillFields(page, { 'Spaces to close': '4', Reason: 'Repaving' });
  await expectAccessible(page);
  await clickButton(page, 'Close spaces');
  await expect(page.getByRole('img', { name: 'Tue, Jun 1: 4 of 10 taken' })).toBeVisible();
  await expectAccessible(page);
  expect(await getFreeSpaces(server.guest, zone)).toBe(6);

  await clickButton(page, 'Lift, Repaving');
  await clickButton(page.getByRole('alertdialog'), 'Lift');
  await expect(page.getByText('No closures are planned.')).toBeVisible();
  expect(await getFreeSpaces(server.guest, zone)).toBe(10);
});

test('a zone is retired only after its listed booking is refunded', async ({
  app,
  page,
  server,
}) => {
  const { zone, booking } = await createBooking(server);
  await openStaffZone(app, server, zone);
  await clickButton(page, 'Retire zone');
  await clickButton(page, 'Retire');

  await clickButton(page.getByRole('dialog'), new RegExp(booking.orderNo));
  await expect(page.getByTestId('verdict')).toContainText('Too early');
  await expectAccessible(page);
  await clickButton(page, 'Cancel and refund');
  await fillFields(page, { Reason: 'The lot is closing' });
  await clickButton(page.getByRole('dialog'), 'Cancel and refund');
  await expect(page.getByRole('list', { name: 'Timeline' })).toContainText('The lot is closing');
  await clickButton(page, 'Back');
  await clickButton(page, 'Retire zone');
  await clickButton(page, 'Retire');

  await expect(page.getByRole('button', { name: 'Reopen zone' })).toBeVisible();
  await server.runDueWork();
  expect(await server.processor.listBookEntries()).toMatchObject([
    { refundedCents: STAY_TOTAL_CENTS },
  ]);
});

test('editing a rate keeps the outline and the pin', async ({ app, page, server }) => {
  const zone = await server.createZone({ lat: 33.758 });
  await openStaffZone(app, server, zone);

  await clickButton(page, 'Edit zone');
  await fillFields(page, { 'Hourly rate ($)': '6.5' });
  await clickButton(page, 'Save');

  await expect(page.getByText('$6.50/h')).toBeVisible();
  const { body } = await server.guest.get(`/zones/${zone.id}`);
  expect(body).toMatchObject({ hourlyRateCents: 650, lat: 33.758, polygon: zone.polygon });
});
