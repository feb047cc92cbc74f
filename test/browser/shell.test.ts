import { expect, expectAccessible, test } from './support';

test('a reload stays on the selected tab', async ({ app, page }) => {
  await app.open('/');
  await page.getByRole('tab', { name: 'Vessels' }).click();
  await expect(page).toHaveURL('/vessels');

  await page.reload();

  await expect(page.getByRole('tab', { name: 'Vessels', selected: true })).toBeVisible();
});

test('Back from a linked screen opens the tabs', async ({ app, page }) => {
  await app.open('/sign-in');
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(page.getByRole('tab', { name: 'Terminals', selected: true })).toBeVisible();
});

test('no Spanish tab label is clipped on a narrow phone', async ({ app, page }) => {
  await app.open('/', { language: 'es', width: 360 });

  for (const label of ['Terminales', 'Buques', 'Tráfico', 'Estacionar', 'Cuenta']) {
    const overflow = await page
      .getByRole('tab')
      .getByText(label)
      .evaluate((element) => element.scrollWidth - element.clientWidth);
    expect(overflow, label).toBe(0);
  }
});

test('the offline banner follows airplane mode', async ({ app, page, context }) => {
  await app.open('/');
  const banner = page.getByRole('status').filter({ hasText: 'Offline' });

  await context.setOffline(true);
  await expect(banner).toBeVisible();

  await context.setOffline(false);
  await expect(banner).toBeHidden();
});

test('the app restarts without the server and recovers with no tap', async ({ app, page }) => {
  await app.open('/');
  await page.waitForFunction(() => localStorage.getItem('drayside.cache')?.includes('getPort'));
  const banner = page.getByRole('status').filter({ hasText: 'Offline' });

  await app.disconnectApi();
  await page.reload();
  await expect(banner).toBeVisible();

  await app.reconnectApi();
  await expect(banner).toBeHidden();
});

test('the dark tabs have no serious accessibility finding', async ({ app, page, server }) => {
  await app.open('/', { session: await server.createUser(), theme: 'dark' });
  await page.getByRole('tab', { name: 'Account' }).click();
  await expectAccessible(page);
});
