import { expect, expectAccessible, test } from './support';

test('a truck added with a new driver appears in both lists', async ({ app, page, server }) => {
  await app.open('/fleet', { session: await server.createUser({ role: 'dispatcher' }) });
  await expect(page.getByText('No trucks yet')).toBeVisible();
  await page.getByRole('button', { name: 'Add truck' }).click();
  await page.getByLabel('Truck plate').fill('8abc-123');
  await page.getByLabel('Usual driver').fill('José Peña');
  await page.getByRole('radio', { name: '53 ft reefer' }).click();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Save' }).click();

  await expect(
    page.getByRole('button', { name: '8ABC123 José Peña · 53 ft reefer' }),
  ).toBeVisible();
  await page.getByRole('tab', { name: 'Drivers' }).click();
  await expect(page.getByRole('button', { name: 'José Peña No phone' })).toBeVisible();
  await expectAccessible(page);
});

test("a removed driver's truck stays without a usual driver", async ({ app, page, server }) => {
  const dispatcher = await server.createUser({ role: 'dispatcher' });
  await dispatcher.post('/fleet/trucks', {
    plate: '8ABC123',
    equipment: 'bobtail',
    driverName: 'Dara Sok',
  });
  await app.open('/fleet', { session: dispatcher, theme: 'dark' });
  await page.getByRole('tab', { name: 'Drivers' }).click();
  await page.getByRole('button', { name: /^Dara Sok/ }).click();
  await expect(page.getByLabel('Phone (optional)')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Remove from roster' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Remove' }).click();

  await expect(page.getByText('No drivers yet')).toBeVisible();
  await page.getByRole('tab', { name: 'Trucks' }).click();
  await expect(page.getByRole('button', { name: '8ABC123 No usual driver' })).toBeVisible();
});
