import { pushDevices } from '@/server/features/notices/tables';
import { addNotices, createOffer, listMessagesTo } from '@/test/support/notices';
import { bookStay } from '@/test/support/parking';
import { expect, expectAccessible, test } from './support';

/** Opens the app with push allowed, and resolves with the token once the server has it. */
async function openWithPush(app, server, session) {
  await app.open('/', { session, pushPermission: 'granted' });
  await expect.poll(() => server.context.db.$count(pushDevices)).toBe(1);
  return app.getPushToken();
}

async function deliverPush(server, token) {
  await server.runDueWork();
  const [message] = await listMessagesTo(server, token);
  return message.data;
}

const getUnreadCount = async (client) => (await client.get('/notices/summary')).body.unreadCount;

test('the inbox lists new notices, and leaving it marks them read', async ({
  app,
  page,
  server,
}) => {
  const driver = await server.createUser();
  await addNotices(server, driver, 2);
  await app.open('/notices', { session: driver, pushPermission: 'denied' });
  await expect(page.getByRole('button', { name: /^Booking cancelled.* New/ })).toHaveCount(2);
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Back' }).click();

  await expect.poll(() => getUnreadCount(driver)).toBe(0);
});

test('without push, polling brings a new notice into the open inbox', async ({
  app,
  page,
  server,
}) => {
  const driver = await server.createUser();
  await page.clock.install();
  await app.open('/notices', { session: driver, theme: 'dark' });
  await expect(page.getByText('No notices yet')).toBeVisible();
  await expectAccessible(page);
  await createOffer(server, driver);

  await page.clock.fastForward('00:20');

  await expect(page.getByRole('button', { name: /^A space opened up/ })).toBeVisible();
});

test("an offer's push opens the zone from a cold start", async ({ app, page, server }) => {
  const driver = await server.createUser();
  const token = await openWithPush(app, server, driver);
  const { zone, entry } = await createOffer(server, driver);

  await app.launchFromPush(await deliverPush(server, token));

  await expect(page).toHaveURL(new RegExp(`${zone.id}.*waitlistEntryId=${entry.id}`));
  await expect(page.getByRole('heading', { name: zone.name }).first()).toBeVisible();
});

test("a confirmation's push opens the booking and marks the notice read", async ({
  app,
  page,
  server,
}) => {
  const driver = await server.createUser();
  const token = await openWithPush(app, server, driver);
  const { booking } = await bookStay(driver, await server.createZone());

  await app.tapPush(await deliverPush(server, token));

  await expect(page).toHaveURL(new RegExp(booking.id));
  await expect.poll(() => getUnreadCount(driver)).toBe(0);
});
