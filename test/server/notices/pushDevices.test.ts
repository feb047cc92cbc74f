import { beforeEach, expect, test } from 'vitest';
import { createSession } from '@/server/features/accounts/sessions';
import { createApiClient } from '@/test/support/apiClient';
import { addNotices, createOffer, registerPushToken } from '@/test/support/notices';
import { parsePortTime } from '@/test/support/parking';
import { setUpTestServer } from '@/test/support/setUpTestServer';

const server = setUpTestServer();
let driver;

beforeEach(async () => {
  driver = await server.createUser();
  await registerPushToken(driver, 'first-token');
});

async function listPushedTokens() {
  await server.runDueWork();
  const messages = await server.outbox.listMessages();
  return messages
    .filter(({ channel }) => channel === 'push')
    .map(({ to }) => to)
    .sort();
}

test('registering a token again pushes once', async () => {
  await registerPushToken(driver, 'first-token');
  await addNotices(server, driver);

  expect(await listPushedTokens()).toEqual(['first-token']);
});

test("each of a user's sessions gets the push", async () => {
  const tablet = createApiClient(server.url, await createSession(server.context, driver.user));
  await registerPushToken(tablet, 'second-token');
  await addNotices(server, driver);

  expect(await listPushedTokens()).toEqual(['first-token', 'second-token']);
});

test('a queued push follows a token rotation', async () => {
  await addNotices(server, driver);
  await registerPushToken(driver, 'second-token');

  expect(await listPushedTokens()).toEqual(['second-token']);
});

test('sign-out removes the token', async () => {
  await driver.post('/auth/sign-out');
  await addNotices(server, driver);

  expect(await listPushedTokens()).toEqual([]);
});

test("after another user signs in on the phone, the first user's offer reaches nothing", async () => {
  await registerPushToken(await server.createUser(), 'first-token');
  await createOffer(server, driver);

  expect(await listPushedTokens()).toEqual([]);
});

test('a push queued before another user signed in on the phone is dropped', async () => {
  await createOffer(server, driver);
  await registerPushToken(await server.createUser(), 'first-token');

  expect(await listPushedTokens()).toEqual([]);
});

test('an expired session gets no push', async () => {
  await server.setClock(parsePortTime('2027-07-01 12:00'));
  await addNotices(server, driver);

  expect(await listPushedTokens()).toEqual([]);
});

test.each(['', '../1/apps', 'a'.repeat(1025)])('malformed token %# is refused', async (token) => {
  expect((await registerPushToken(driver, token)).status).toBe(400);
});
