import { EMAIL, isSignedIn, PASSWORD, postSignIn, signUp } from '@/test/support/accounts';
import { expect, expectAccessible, test } from './support';
import { clickButton, fillFields, fillMailedCode } from './support/accounts';

test('a saved profile shows on the Account tab', async ({ app, page, server }) => {
  const ana = await server.createUser();
  await app.open('/account', { session: ana });
  await clickButton(page, /Ana Reyes/);
  await expectAccessible(page);

  await fillFields(page, { Company: 'Harbor Line', 'Truck plate (optional)': '7xyz 900' });
  await clickButton(page, /^Equipment/);
  await page.getByRole('radio', { name: '53 ft reefer' }).click();
  await clickButton(page, 'Save');

  await expect(page.getByRole('button', { name: /Harbor Line/ })).toBeVisible();
  expect((await ana.get('/me')).body).toMatchObject({
    defaultPlate: '7XYZ900',
    defaultEquipment: 'reefer53',
  });
});

test('an e-mail change is confirmed by code and password', async ({ app, page, server }) => {
  await app.open('/profile', { session: await signUp(server) });

  await clickButton(page, /Change e-mail/);
  await fillFields(page, { 'New e-mail': 'ana@harborline.example' });
  await clickButton(page, 'Send code');
  await fillMailedCode(page, server);
  await fillFields(page, { 'Current password': PASSWORD });
  await clickButton(page, 'Change e-mail');

  await expect(page.getByRole('button', { name: /ana@harborline/ })).toBeVisible();
});

test('an account that signs in by code sets a password', async ({ app, page, server }) => {
  await app.open('/profile', { session: await server.createUser({ email: EMAIL }) });

  await clickButton(page, /Set a password/);
  await fillFields(page, { 'New password': PASSWORD });
  await clickButton(page, 'Save');

  await expect(page.getByRole('button', { name: 'Change password' })).toBeVisible();
  expect((await postSignIn(server, { password: PASSWORD })).status).toBe(200);
});

test('deleting the account returns to the Account tab as a guest', async ({
  app,
  page,
  server,
}) => {
  const ana = await server.createUser();
  await app.open('/settings', { session: ana });
  await expectAccessible(page);

  await clickButton(page, 'Delete account');
  await clickButton(page, 'Delete my account');
  await clickButton(page.getByRole('alertdialog'), 'Delete');

  await expect(page.getByText('Sign in to book parking')).toBeVisible();
  expect(await isSignedIn(ana)).toBe(false);
});

test('appointing and removing a staff member shows in the action log', async ({
  app,
  page,
  server,
}) => {
  await server.createUser({ email: EMAIL });
  await app.open('/account', {
    session: await server.createUser({ role: 'staff', name: 'Leilani Park' }),
  });

  await clickButton(page, 'Staff members');
  await clickButton(page, 'Appoint a staff member');
  await fillFields(page, { 'E-mail': EMAIL });
  await clickButton(page, 'Appoint');
  await clickButton(page, 'Remove Ana Reyes');
  await clickButton(page.getByRole('alertdialog'), 'Remove');
  await expect(page.getByText(EMAIL)).toBeHidden();
  await clickButton(page, 'Back');
  await clickButton(page, 'Action log');

  await expect(page.getByRole('main')).toContainText(/Removed from staff.*Appointed to staff/);
  await expect(page.getByText('Leilani Park · May 31, 2027, 12:00')).toHaveCount(2);
  await expectAccessible(page);
});

test('a staff member who removes their own role is signed out', async ({ app, page, server }) => {
  await server.createUser({ role: 'staff', name: 'Leilani Park' });
  await app.open('/account', { session: await server.createUser({ role: 'staff' }) });

  await clickButton(page, 'Staff members');
  await clickButton(page, 'Remove Ana Reyes');
  await clickButton(page.getByRole('alertdialog'), 'Remove');

  await expect(page.getByText('Sign in to book parking')).toBeVisible();
});
