import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';
import { users } from '@/server/features/accounts/tables';
import {
  buildSignUp,
  EMAIL,
  getWrongCode,
  PASSWORD,
  postSignIn,
  requestCode,
  signUp,
} from '@/test/support/accounts';
import { setUpTestServer } from '@/test/support/setUpTestServer';

const server = setUpTestServer();

async function postSignUp(fields = {}) {
  const code = fields.code ?? (await requestCode(server));
  return server.guest.post('/auth/sign-up', buildSignUp({ code, ...fields }));
}

test('sign-up returns a token for the new account', async () => {
  const ana = await signUp(server, {
    role: 'dispatcher',
    defaultPlate: '8abc-123',
    language: 'es',
  });

  expect((await ana.get('/me')).body).toMatchObject({
    email: EMAIL,
    role: 'dispatcher',
    defaultPlate: '8ABC123',
    language: 'es',
    hasPassword: true,
  });
});

test('the letter case and spaces of an e-mail address do not matter', async () => {
  const { user } = await signUp(server, { email: ' Ana@Example.com ' });

  const { body } = await postSignIn(server, { email: 'ana@example.com', password: PASSWORD });

  expect(body.user.id).toBe(user.id);
});

test.each([
  ['+52 664 555 0100', '+526645550100'],
  ['+1 (310) 555-0100', '+13105550100'],
  ['(310) 555-0100', '+13105550100'],
])('the phone number %s is stored as %s', async (phone, expected) => {
  expect((await signUp(server, { phone })).user.phone).toBe(expected);
});

test('a blank plate means no default plate', async () => {
  expect((await signUp(server, { defaultPlate: ' ' })).user.defaultPlate).toBeNull();
});

test.each([
  ['phone', '+1', 'invalid_phone'],
  ['role', 'staff', 'invalid'],
  ['password', 'short', 'password_length'],
  ['name', '  ', 'required'],
  ['name', 'Ana\0', 'invalid'],
  ['defaultPlate', 'A', 'invalid_plate'],
])('%s %j is refused as %s', async (field, value, expectedError) => {
  const { status, body } = await postSignUp({ [field]: value });

  expect(status).toBe(400);
  expect(body.error.fields).toEqual({ [field]: expectedError });
});

test('validation errors do not use up the code', async () => {
  const code = await requestCode(server);
  for (let index = 0; index < 6; index++) await postSignUp({ code, phone: '+1' });

  expect((await postSignUp({ code })).status).toBe(201);
});

test('a wrong code creates no account', async () => {
  const { body } = await postSignUp({ code: getWrongCode(await requestCode(server)) });

  expect(body.error.fields).toEqual({ code: 'incorrect_code' });
  expect(await server.context.db.$count(users)).toBe(0);
});

test('signing up again leaves the account unchanged and the code valid for sign-in', async () => {
  await signUp(server);
  const code = await requestCode(server);

  const { body } = await postSignUp({ code, name: 'Someone Else' });

  expect(body.error.code).toBe('email_taken');
  expect((await postSignIn(server, { code })).body.user.name).toBe('Ana Reyes');
});

test('the password is stored as an Argon2id hash', async () => {
  await signUp(server);

  const [{ passwordHash }] = await server.context.db.select().from(users);

  expect(passwordHash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
});

test('a failed insert puts no address or hash in the reply or the log', async () => {
  const { db } = server.context;
  await db.execute(sql`alter table users add constraint reject_all check (false)`);
  onTestFinished(() => db.execute(sql`alter table users drop constraint reject_all`));

  const { status, body } = await postSignUp();

  expect(status).toBe(500);
  expect(server.logLines.join()).toContain('reject_all');
  expect(JSON.stringify([body, server.logLines])).not.toMatch(
    /ana@example|\$argon2|Reyes|3105550100/,
  );
});
