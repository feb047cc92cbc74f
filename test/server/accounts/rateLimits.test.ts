import { expect, test } from 'vitest';
import {
  EMAIL,
  getWrongCode,
  PASSWORD,
  postSignIn,
  requestCode,
  runConcurrently,
  signUp,
} from '@/test/support/accounts';
import { parsePortTime } from '@/test/support/parking';
import { setUpTestServer } from '@/test/support/setUpTestServer';

const server = setUpTestServer({ environment: { TRUST_PROXY_HOPS: '1' } });

const STRANGER_HEADERS = { 'x-forwarded-for': '203.0.113.9' };

function guessPassword(headers = {}, email = EMAIL) {
  return postSignIn(server, { email, password: 'not the password' }, headers);
}

function countStatus(responses, expectedStatus) {
  return responses.filter(({ status }) => status === expectedStatus).length;
}

test('an office behind one address signs up 120 people at once', async () => {
  const clients = await runConcurrently(120, (index) =>
    signUp(server, { email: `driver-${index}@example.com`, password: undefined }),
  );

  expect(new Set(clients.map(({ user }) => user.id)).size).toBe(120);
});

test('correct passwords are not limited', async () => {
  await signUp(server);

  const responses = await runConcurrently(25, () => postSignIn(server, { password: PASSWORD }));

  expect(countStatus(responses, 200)).toBe(25);
});

test('codes that get used are not limited', async () => {
  await server.createUser({ email: EMAIL });

  for (let index = 0; index < 22; index++) {
    expect((await postSignIn(server, { code: await requestCode(server) })).status).toBe(200);
  }
});

test.each([EMAIL, 'nobody@example.com'])(
  'ten of a burst of guesses at %s get an answer',
  async (email) => {
    await signUp(server);

    const responses = await runConcurrently(16, () => guessPassword({}, email));

    expect([countStatus(responses, 401), countStatus(responses, 429)]).toEqual([10, 6]);
  },
);

test('past the limit, the right password is refused until the window ends', async () => {
  await signUp(server);
  await runConcurrently(10, () => guessPassword());

  const refusal = await postSignIn(server, { password: PASSWORD });
  expect([refusal.status, refusal.headers.get('retry-after')]).toEqual([429, '900']);

  await server.setClock(parsePortTime('2027-05-31 12:15'));
  expect((await postSignIn(server, { password: PASSWORD })).status).toBe(200);
});

test('the addresses of one IPv6 prefix share a limit', async () => {
  const responses = await runConcurrently(12, (index) =>
    guessPassword({ 'x-forwarded-for': `2001:db8:1:2::${index}` }),
  );

  expect(countStatus(responses, 429)).toBe(2);
});

test("a stranger's wrong passwords do not lock the owner out", async () => {
  await signUp(server);
  await runConcurrently(105, () => guessPassword(STRANGER_HEADERS));

  expect((await postSignIn(server, { password: PASSWORD })).status).toBe(200);
});

test('guesses from many networks stop at 100, and a code still signs in', async () => {
  await signUp(server);

  const responses = await runConcurrently(103, (index) =>
    guessPassword({ 'x-forwarded-for': `198.51.100.${index}` }),
  );

  expect(countStatus(responses, 429)).toBe(3);
  expect((await postSignIn(server, { code: await requestCode(server) })).status).toBe(200);
});

test("a stranger gets ten codes sent, and the owner's request still works", async () => {
  await server.createUser({ email: EMAIL });

  await runConcurrently(70, () =>
    server.guest.post('/auth/code', { email: EMAIL }, STRANGER_HEADERS),
  );

  expect(await server.outbox.listMessages()).toHaveLength(10);
  expect((await postSignIn(server, { code: await requestCode(server) })).status).toBe(200);
});

test("a stranger cannot keep using up the tries of the owner's codes", async () => {
  await server.createUser({ email: EMAIL });
  const guessCode = (code) => postSignIn(server, { code: getWrongCode(code) }, STRANGER_HEADERS);
  const firstCode = await requestCode(server);
  await runConcurrently(10, () => guessCode(firstCode));

  const code = await requestCode(server);
  await runConcurrently(10, () => guessCode(code));

  expect((await postSignIn(server, { code })).status).toBe(200);
});

test('a code works after the phone changes networks', async () => {
  await server.createUser({ email: EMAIL });
  const code = await requestCode(server, EMAIL, { 'x-forwarded-for': '192.0.2.1' });

  expect((await postSignIn(server, { code })).status).toBe(200);
});
