import { eq } from 'drizzle-orm';
import { users } from '@/server/features/accounts/tables';
import { EMAIL, isSignedIn, PASSWORD, postSignIn, signUp } from '@/test/support/accounts';
import { expect, expectAccessible, test } from './support';
import { clickButton, fillFields, fillMailedCode, signUpInApp } from './support/accounts';

function getProfileCard(page) {
  return page.getByRole('button', { name: /Ana Reyes/ });
}

function readStorage(page) {
  return page.evaluate(() => JSON.stringify(localStorage));
}

test('a guest signs up and returns to the screen that asked for it', async ({
  app,
  page,
  server,
}) => {
  await app.open('/profile');
  await clickButton(page, 'Sign in');
  await expectAccessible(page);

  await signUpInApp(page, server, {
    'Truck plate (optional)': '8abc-123',
    'Password (optional)': PASSWORD,
  });

  await expect(page.getByRole('heading', { name: 'Profile' })).toBeVisible();
  expect((await postSignIn(server, { password: PASSWORD })).body.user).toMatchObject({
    phone: '+13105550100',
    defaultPlate: '8ABC123',
    role: 'driver',
  });
});

test('a driver signs in with a code that was sent again', async ({ app, page, server }) => {
  await server.createUser({ email: EMAIL });
  await page.clock.install();
  await app.open('/account');
  await clickButton(page, 'Sign in');
  await fillFields(page, { 'E-mail': EMAIL });
  await clickButton(page, 'Send me a code instead');
  await expect(page.getByRole('button', { name: /Send a new code in/ })).toBeDisabled();

  await page.clock.fastForward(31_000);
  await clickButton(page, 'Send a new code');
  await expect(page.getByText(/New code sent/)).toBeVisible();
  await fillMailedCode(page, server);
  await clickButton(page, 'Sign in');

  await expect(getProfileCard(page)).toBeVisible();
});

test('a code for an unknown address continues into sign-up', async ({ app, page, server }) => {
  await app.open('/account');
  await clickButton(page, 'Sign in');
  await fillFields(page, { 'E-mail': EMAIL });
  await clickButton(page, 'Send me a code instead');
  await fillMailedCode(page, server);
  await clickButton(page, 'Sign in');

  await signUpInApp(page, server);

  await expect(getProfileCard(page)).toBeVisible();
});

test('a forgotten password is reset by code', async ({ app, page, server }) => {
  await signUp(server);
  await app.open('/account');
  await clickButton(page, 'Sign in');
  await fillFields(page, { 'E-mail': EMAIL });

  await clickButton(page, 'Forgot password?');
  await clickButton(page, 'Send code');
  await fillMailedCode(page, server);
  await fillFields(page, { 'New password': 'seven cranes in fog' });
  await expectAccessible(page);
  await clickButton(page, 'Save and sign in');

  await expect(getProfileCard(page)).toBeVisible();
  expect((await postSignIn(server, { password: 'seven cranes in fog' })).status).toBe(200);
});

test('a 401 opens sign-in, and a password returns to the same screen', async ({
  app,
  page,
  server,
}) => {
  const ana = await signUp(server);
  await ana.post('/auth/sign-out');

  await app.open('/settings', { session: ana });
  await fillFields(page, { 'E-mail': EMAIL, Password: PASSWORD });
  await page.keyboard.press('Enter');

  await expect(page.getByRole('switch', { name: 'Reminders' })).toBeVisible();
});

test('a 403 shows "Not allowed"', async ({ app, page, server }) => {
  const staff = await server.createUser({ role: 'staff' });
  await app.open('/staff/members', { session: staff });
  await page.waitForLoadState('networkidle');
  await server.context.db.update(users).set({ role: 'driver' }).where(eq(users.id, staff.user.id));

  await clickButton(page, 'Appoint a staff member');
  await fillFields(page, { 'E-mail': EMAIL });
  await clickButton(page, 'Appoint');

  await expect(page.getByRole('dialog').getByText('Not allowed')).toBeVisible();
});

test("sign-out ends the session and clears the user's cached data", async ({
  app,
  page,
  server,
}) => {
  const ana = await server.createUser({ email: EMAIL });
  await app.open('/account', { session: ana });
  await expect.poll(() => readStorage(page)).toContain('private:getProfile');

  await clickButton(page, 'Sign out');
  await clickButton(page.getByRole('alertdialog'), 'Sign out');

  await expect.poll(() => isSignedIn(ana)).toBe(false);
  await expect.poll(() => readStorage(page)).not.toMatch(/private:|Reyes|ana@example/);
  expect(await readStorage(page)).not.toContain(ana.token);
});
