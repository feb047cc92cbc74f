import { expect, test, vi } from 'vitest';
import { pruneCodes, storeCode } from '@/server/features/accounts/codes';
import { oneTimeCodes } from '@/server/features/accounts/tables';
import {
  EMAIL,
  getWrongCode,
  postSignIn,
  requestCode,
  runConcurrently,
  buildSignUp,
} from '@/test/support/accounts';
import { parsePortTime } from '@/test/support/parking';
import { setUpTestServer } from '@/test/support/setUpTestServer';

const server = setUpTestServer();

async function requestCodeForAccount() {
  await server.createUser({ email: EMAIL });
  return requestCode(server);
}

async function getSignInStatus(code) {
  return (await postSignIn(server, { code })).status;
}

test('the code 004217 needs its leading zeros and works once', async () => {
  await server.createUser({ email: EMAIL });
  await storeCode(server.context, { email: EMAIL, network: '127.0.0.1' }, '004217');

  expect(await getSignInStatus('4217')).toBe(400);
  expect(await getSignInStatus('004217')).toBe(200);
  expect(await getSignInStatus('004217')).toBe(401);
});

test('a code pasted with spaces works', async () => {
  const code = await requestCodeForAccount();

  expect(await getSignInStatus(` ${code.slice(0, 3)} ${code.slice(3)}\n`)).toBe(200);
});

test.each([
  ['12:09', 200],
  ['12:10', 401],
])('a code from 12:00 gets at %s the status %i', async (time, expectedStatus) => {
  const code = await requestCodeForAccount();
  await server.setClock(parsePortTime(`2027-05-31 ${time}`));

  expect(await getSignInStatus(code)).toBe(expectedStatus);
});

test.each([
  [4, 200],
  [5, 401],
])('after %i wrong tries the right code gets the status %i', async (tryCount, expectedStatus) => {
  const code = await requestCodeForAccount();
  await runConcurrently(tryCount, () => getSignInStatus(getWrongCode(code)));

  expect(await getSignInStatus(code)).toBe(expectedStatus);
});

test('only five of forty concurrent guesses are compared', async () => {
  const code = await requestCodeForAccount();

  await runConcurrently(40, () => getSignInStatus(getWrongCode(code)));

  expect(await server.context.db.select().from(oneTimeCodes)).toMatchObject([{ failedTries: 5 }]);
});

test('a new code has its own five tries', async () => {
  const code = await requestCodeForAccount();
  await runConcurrently(20, () => getSignInStatus(getWrongCode(code)));

  expect(await getSignInStatus(await requestCode(server))).toBe(200);
});

test('concurrent uses of one code give one session', async () => {
  const code = await requestCodeForAccount();

  const statuses = await runConcurrently(8, () => getSignInStatus(code));

  expect(statuses.filter((status) => status === 200)).toHaveLength(1);
});

test('a code does not work for another address', async () => {
  await server.createUser({ email: EMAIL });

  expect(await getSignInStatus(await requestCode(server, 'luis@example.com'))).toBe(401);
});

test('a sign-in code for an address without an account stays valid for sign-up', async () => {
  const code = await requestCode(server);

  expect((await postSignIn(server, { code })).body.error.code).toBe('account_not_found');
  expect((await server.guest.post('/auth/sign-up', buildSignUp({ code }))).status).toBe(201);
});

test('a code is stored only as hashes, and in no job', async () => {
  await requestCode(server);
  const { db } = server.context;
  const hash = expect.stringMatching(/^[0-9a-f]{64}$/);

  expect(await db.select().from(oneTimeCodes)).toEqual([
    {
      emailHash: hash,
      codeHash: hash,
      networkHash: hash,
      failedTries: 0,
      expiresAt: expect.any(Date),
    },
  ]);
  expect((await db.$client.query('select from graphile_worker.jobs')).rowCount).toBe(0);
});

test.each([
  ['en', 'Your Drayside code'],
  ['es', 'Tu código de Drayside'],
])('the mail in %s has the code as its only long number', async (language, expectedText) => {
  await server.guest.post('/auth/code', { email: EMAIL, language });

  const [{ text }] = await server.outbox.listMessages();

  expect(text).toContain(expectedText);
  expect(text.match(/\d{3,}/g)).toEqual([expect.stringMatching(/^\d{6}$/)]);
});

test("the mail follows the account's language", async () => {
  await server.createUser({ email: EMAIL, language: 'es' });

  await server.guest.post('/auth/code', { email: EMAIL, language: 'en' });

  expect((await server.outbox.listMessages())[0].subject).toContain('código');
});

test('a failed send is reported and leaves the previous code valid', async () => {
  const code = await requestCodeForAccount();
  vi.spyOn(server.context.mail, 'sendMail').mockRejectedValueOnce(new Error('Connection refused'));

  const { status, body } = await server.guest.post('/auth/code', { email: EMAIL });

  expect([status, body.error.code]).toEqual([503, 'code_not_sent']);
  expect(await getSignInStatus(code)).toBe(200);
});

test('pruning removes only expired codes', async () => {
  await requestCode(server, 'luis@example.com');
  await server.setClock(parsePortTime('2027-05-31 12:10'));
  const code = await requestCodeForAccount();

  await pruneCodes(server.context);

  expect(await server.context.db.$count(oneTimeCodes)).toBe(1);
  expect(await getSignInStatus(code)).toBe(200);
});
