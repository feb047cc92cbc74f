import { expect, test } from 'vitest';
import { changePassword } from '@/server/features/accounts/credentials';
import { findSession } from '@/server/features/accounts/sessions';
import {
  buildSignUp,
  EMAIL,
  isSignedIn,
  PASSWORD,
  postSignIn,
  requestCode,
  signInAgain,
  signUp,
} from '@/test/support/accounts';
import { createApiClient } from '@/test/support/apiClient';
import { setUpTestServer } from '@/test/support/setUpTestServer';

const server = setUpTestServer();
const NEW_PASSWORD = 'seven cranes in fog';

async function canSignInWith(password) {
  return (await postSignIn(server, { password })).status === 200;
}

async function resetPassword() {
  const code = await requestCode(server);
  return server.guest.post('/auth/reset-password', { email: EMAIL, code, password: NEW_PASSWORD });
}

test.each([
  ['/auth/code', {}],
  ['/auth/sign-in', { password: 'not the password' }],
  ['/auth/sign-in', { code: '123456' }],
  ['/auth/sign-up', buildSignUp({ code: '123456' })],
  ['/auth/reset-password', { code: '123456', password: NEW_PASSWORD }],
])('%s answers alike for known and unknown addresses (%#)', async (path, fields) => {
  await signUp(server);
  await server.createUser({ email: 'no-password@example.com' });

  const [known, ...others] = await Promise.all(
    [EMAIL, 'no-password@example.com', 'nobody@example.com'].map(async (email) => {
      const { status, body } = await server.guest.post(path, { ...fields, email });
      return { status, body };
    }),
  );

  expect(others).toEqual([known, known]);
});

test('sign-in needs a password or a code', async () => {
  await server.createUser({ email: EMAIL });

  expect((await postSignIn(server, {})).body.error.fields).toEqual({ password: 'required' });
});

test('a password matches in either Unicode form', async () => {
  await signUp(server, { password: 'contraseña'.normalize('NFC') });

  expect(await canSignInWith('contraseña'.normalize('NFD'))).toBe(true);
});

test('a reset replaces the password', async () => {
  await signUp(server);

  await resetPassword();

  expect([await canSignInWith(PASSWORD), await canSignInWith(NEW_PASSWORD)]).toEqual([false, true]);
});

test('a reset ends earlier sessions and starts a new one', async () => {
  const previous = await signUp(server);

  const { body } = await resetPassword();

  expect(await isSignedIn(previous)).toBe(false);
  expect(await isSignedIn(createApiClient(server.url, body.token))).toBe(true);
});

test('a change replaces the password and ends the other sessions', async () => {
  const phone = await signUp(server);
  const tablet = await signInAgain(server);

  await phone.put('/me/password', { currentPassword: PASSWORD, password: NEW_PASSWORD });

  expect([await isSignedIn(phone), await isSignedIn(tablet)]).toEqual([true, false]);
  expect([await canSignInWith(PASSWORD), await canSignInWith(NEW_PASSWORD)]).toEqual([false, true]);
});

test.each([
  [undefined, 'required'],
  ['not the password', 'incorrect_password'],
])(
  'a change with the current password %j is refused as %s',
  async (currentPassword, expectedError) => {
    const ana = await signUp(server);

    const { status, body } = await ana.put('/me/password', {
      currentPassword,
      password: NEW_PASSWORD,
    });

    expect([status, body.error.fields]).toEqual([400, { currentPassword: expectedError }]);
    expect(await canSignInWith(PASSWORD)).toBe(true);
  },
);

test('an account without a password can set one', async () => {
  const ana = await signUp(server, { password: undefined });

  const { body } = await ana.put('/me/password', { password: NEW_PASSWORD });

  expect([ana.user.hasPassword, body.hasPassword]).toEqual([false, true]);
  expect(await canSignInWith(NEW_PASSWORD)).toBe(true);
});

test('a change that was authorized before a reset cannot undo it', async () => {
  const session = await findSession(server.context, (await signUp(server)).token);
  await resetPassword();

  const change = changePassword(
    server.context,
    session,
    { email: EMAIL, network: '127.0.0.1' },
    { currentPassword: PASSWORD, password: 'another password' },
  );

  await expect(change).rejects.toMatchObject({ code: 'unauthenticated' });
  expect(await canSignInWith(NEW_PASSWORD)).toBe(true);
});
