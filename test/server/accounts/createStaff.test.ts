import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createStaffCommand } from '@/server/cli/createStaff';
import { EMAIL, PASSWORD, postSignIn, requestCode, signUp } from '@/test/support/accounts';
import { setUpTestServer } from '@/test/support/setUpTestServer';

const server = setUpTestServer();

beforeEach(() => {
  vi.stubEnv('DATABASE_URL', server.databaseUrl);
  vi.spyOn(console, 'log').mockReturnValue();
});
afterEach(() => {
  vi.unstubAllEnvs();
});

function runCreateStaff(email, ...flags) {
  return createStaffCommand.parseAsync(['--email', email, '--name', 'Leilani Park', ...flags], {
    from: 'user',
  });
}

test('an address and a name make a staff member who signs in by code', async () => {
  await runCreateStaff('Ana@Example.com');

  const { body } = await postSignIn(server, { code: await requestCode(server) });

  expect(body.user).toMatchObject({ role: 'staff', name: 'Leilani Park', hasPassword: false });
});

test('--password lets the new staff member sign in without mail', async () => {
  await runCreateStaff(EMAIL, '--password', PASSWORD);

  expect((await postSignIn(server, { password: PASSWORD })).body.user.role).toBe('staff');
});

test('an existing account becomes staff and keeps its name and password', async () => {
  await signUp(server);

  await runCreateStaff(EMAIL, '--password', 'another password');

  expect((await postSignIn(server, { password: PASSWORD })).body.user).toMatchObject({
    role: 'staff',
    name: 'Ana Reyes',
  });
});

test('each invalid option is named', async () => {
  await expect(runCreateStaff('ana@example', '--password', 'short')).rejects.toThrow(
    'Fix these options: --email must be an e-mail address; --password must be a password of 8 to 200 characters.',
  );
});
