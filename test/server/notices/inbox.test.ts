import { addDays } from 'date-fns/addDays';
import { beforeEach, expect, test } from 'vitest';
import { MAX_UNREAD_COUNT, NOTICE_RETENTION_DAYS } from '@/contract/notices';
import { pruneNotices } from '@/server/features/notices/inbox';
import { addNotices } from '@/test/support/notices';
import { bookStay, TEST_NOW } from '@/test/support/parking';
import { setUpTestServer } from '@/test/support/setUpTestServer';

const server = setUpTestServer();
let driver;

beforeEach(async () => {
  driver = await server.createUser();
});

const listNotices = async (query?) => (await driver.get('/notices', query)).body.items;
const getSummary = async (client = driver) => (await client.get('/notices/summary')).body;

test('a checkout adds an unread notice that opens the booking', async () => {
  const { booking } = await bookStay(driver, await server.createZone());

  expect(await listNotices()).toMatchObject([
    {
      title: 'Booking confirmed',
      body: 'Pier Lot: 8ABC123, Tue, Jun 1, 08:00 – 11:00. Total: $16.54.',
      target: { type: 'booking', bookingId: booking.id },
      readAt: null,
    },
  ]);
});

test("the language parameter overrides the account's language", async () => {
  await addNotices(server, driver);

  expect(await listNotices({ language: 'es' })).toMatchObject([{ title: 'Reserva cancelada' }]);
});

test('pages run from newest to oldest', async () => {
  await addNotices(server, driver, 3);

  const { body: firstPage } = await driver.get('/notices', { limit: 2 });
  const notices = [...firstPage.items, ...(await listNotices({ cursor: firstPage.nextCursor }))];

  expect(notices.map(({ body }) => body.match(/TRUCK\d/)[0])).toEqual([
    'TRUCK2',
    'TRUCK1',
    'TRUCK0',
  ]);
});

test('the summary has the unread count and the newest id', async () => {
  await addNotices(server, driver, 3);
  const [newest] = await listNotices();
  await driver.post(`/notices/${newest.id}/read`, {});

  expect(await getSummary()).toEqual({ unreadCount: 2, latestNoticeId: newest.id });
});

test('the unread count stops at its limit', async () => {
  await addNotices(server, driver, MAX_UNREAD_COUNT + 1);

  expect((await getSummary()).unreadCount).toBe(MAX_UNREAD_COUNT);
});

test.each([
  ['one', [null, TEST_NOW, null]],
  ['earlier', [null, TEST_NOW, TEST_NOW]],
])(
  'marking the middle notice with scope %s leaves the newer one unread',
  async (scope, expected) => {
    await addNotices(server, driver, 3);
    const [, middle] = await listNotices();

    await driver.post(`/notices/${middle.id}/read`, { scope });

    expect((await listNotices()).map(({ readAt }) => readAt)).toEqual(expected);
  },
);

test("another user's inbox does not show the notice", async () => {
  await addNotices(server, driver);
  const otherUser = await server.createUser();

  expect((await otherUser.get('/notices')).body.items).toEqual([]);
  expect(await getSummary(otherUser)).toEqual({ unreadCount: 0, latestNoticeId: null });
});

test('another user cannot mark the notice', async () => {
  await addNotices(server, driver);
  const [notice] = await listNotices();
  const otherUser = await server.createUser();

  expect((await otherUser.post(`/notices/${notice.id}/read`, {})).status).toBe(404);
});

test('pruning deletes only the notices past retention', async () => {
  await server.clock.moveTo(addDays(TEST_NOW, -NOTICE_RETENTION_DAYS - 1));
  await addNotices(server, driver, 2);
  await server.clock.moveTo(new Date(TEST_NOW));
  await addNotices(server, driver);

  await pruneNotices(server.context);

  expect(await listNotices()).toMatchObject([{ createdAt: TEST_NOW }]);
});
