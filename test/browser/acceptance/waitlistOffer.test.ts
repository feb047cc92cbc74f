import { bookStay, parsePortTime, postWaitlistEntry, STAY } from '@/test/support/parking';
import { expect, expectAccessible, test } from '../support';
import { clickButton } from '../support/accounts';
import { chooseStay, createReturningUser, openZone, returnToBookings } from '../support/parking';

/** `freeSpace` cancels the booking that fills the zone for STAY. */
async function createFullZone(server) {
  const zone = await server.createZone();
  const otherDriver = await server.createUser();
  const { booking } = await bookStay(otherDriver, zone);
  async function freeSpace() {
    await otherDriver.post(`/bookings/${booking.id}/cancel`, {});
    await server.runDueWork();
  }
  return { zone, freeSpace };
}

async function openJoinForm(page) {
  await clickButton(page, 'Join waitlist');
  await expect(page.getByText('Joining is free')).toBeVisible();
}

test('a cancellation pushes an offer, which expires after 15 minutes', async ({
  app,
  page,
  server,
}) => {
  const { zone, freeSpace } = await createFullZone(server);
  const driver = await server.createUser();
  await app.open('/parking', { session: driver, pushPromptAnswer: 'granted' });
  await chooseStay(page);
  await openJoinForm(page);
  const registration = page.waitForResponse('**/me/push-device');
  await clickButton(page, 'Join waitlist');
  await expect(page.getByText('#1 in line')).toBeVisible();
  await registration;

  await freeSpace();
  const push = (await server.outbox.listMessages()).find(({ channel }) => channel === 'push');
  expect(push.to).toBe(await app.getPushToken());

  await app.tapPush(push.data);
  await expect(page.getByRole('heading', { name: zone.name })).toBeVisible();
  await expect(page.getByRole('timer')).toHaveText(/^1[45]:\d\d$/);

  await server.setClock(parsePortTime('2027-05-31 12:15'));
  await page.reload();
  await expect(page.getByText('This offer has ended')).toBeVisible();
  expect((await driver.get('/waitlist')).body.items).toMatchObject([{ status: 'expired' }]);
});

test('a driver claims an offer from the Parking tab', async ({ app, page, server }) => {
  const { zone, freeSpace } = await createFullZone(server);
  const driver = await createReturningUser(server);
  await postWaitlistEntry(driver, zone);
  await freeSpace();
  await app.open('/parking', { session: driver });

  await clickButton(page, /^A space is held for you/);
  await expect(page.getByText('Claim it by 12:15')).toBeVisible();
  await expectAccessible(page);
  await clickButton(page, 'Claim space');
  await clickButton(page, 'Pay $16.54');

  await returnToBookings(page, 'Upcoming');
  expect((await driver.get('/waitlist')).body.items).toMatchObject([{ status: 'claimed' }]);
});

test('"Book it for me" books a freed space for a driver who denied push', async ({
  app,
  page,
  server,
}) => {
  const { zone, freeSpace } = await createFullZone(server);
  const driver = await createReturningUser(server);
  await app.open('/parking', { session: driver, pushPromptAnswer: 'denied' });
  await chooseStay(page);
  await openZone(page, zone);
  await openJoinForm(page);
  await page.getByRole('switch', { name: 'Book it for me' }).click();
  await expect(page.getByRole('button', { name: /^Price limit/ })).toContainText('$16.54');
  await expect(page.getByRole('button', { name: /^Payment method/ })).toContainText('4242');
  await expectAccessible(page);
  await clickButton(page, 'Join waitlist');
  await expect(page.getByText("We'll book it for 7XYZ890, up to $16.54")).toBeVisible();
  await expect(page.getByText('Notifications are off')).toBeVisible();
  await expectAccessible(page);

  await freeSpace();

  expect((await driver.get('/bookings')).body.items).toMatchObject([
    { ...STAY, plate: '7XYZ890', status: 'confirmed' },
  ]);
});
