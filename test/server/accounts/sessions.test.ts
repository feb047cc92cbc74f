import { expect, test } from 'vitest';
import { pruneSessions } from '@/server/features/accounts/sessions';
import { sessions } from '@/server/features/accounts/tables';
import { isSignedIn, signInAgain, signUp } from '@/test/support/accounts';
import { createApiClient } from '@/test/support/apiClient';
import { parsePortTime } from '@/test/support/parking';
import { setUpTestServer } from '@/test/support/setUpTestServer';

const server = setUpTestServer();

async function renewSession(client) {
  return createApiClient(server.url, (await client.post('/auth/renew')).body.token);
}

test('a token lasts 30 days', async () => {
  const ana = await server.createUser();

  await server.setClock(parsePortTime('2027-06-30 11:59'));
  expect(await isSignedIn(ana)).toBe(true);
  await server.setClock(parsePortTime('2027-06-30 12:00'));
  expect(await isSignedIn(ana)).toBe(false);
});

test('pruning removes an expired session and keeps a renewed one', async () => {
  const ana = await server.createUser();
  await server.createUser();
  await server.setClock(parsePortTime('2027-06-20 12:00'));
  const renewed = await renewSession(ana);
  await server.setClock(parsePortTime('2027-07-19 12:00'));

  await pruneSessions(server.context);

  expect(await server.context.db.$count(sessions)).toBe(1);
  expect(await isSignedIn(renewed)).toBe(true);
});

test('the previous token still works after a renewal', async () => {
  const ana = await server.createUser();

  await renewSession(ana);

  expect(await isSignedIn(ana)).toBe(true);
});

test('sign-out ends every token of its session at once', async () => {
  const ana = await server.createUser();
  await server.setClock(parsePortTime('2027-06-02 12:00'));
  const renewed = await renewSession(ana);

  await renewed.post('/auth/sign-out');

  expect([await isSignedIn(ana), await isSignedIn(renewed)]).toEqual([false, false]);
});

test("sign-out leaves the account's other sessions", async () => {
  const phone = await signUp(server);
  const tablet = await signInAgain(server);

  await phone.post('/auth/sign-out');

  expect(await isSignedIn(tablet)).toBe(true);
});

test('a token with edited claims is refused', async () => {
  const [header, payload, signature] = (await server.createUser()).token.split('.');
  const claims = Buffer.from(payload, 'base64url').toString().replace('driver', 'staff');
  const token = [header, Buffer.from(claims).toString('base64url'), signature].join('.');

  expect(await isSignedIn(createApiClient(server.url, token))).toBe(false);
});
