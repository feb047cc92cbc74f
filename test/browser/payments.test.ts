import { text as readText } from 'node:stream/consumers';
import { TEST_BANK_ACCOUNT, TEST_CARDS } from '@/dev/server/testCards';
import { bookStay, SERIES, STAY } from '@/test/support/parking';
import { expect, expectAccessible, test } from './support';

async function fillCard(page) {
  await page.getByLabel('Card number').pressSequentially(TEST_CARDS.pays);
  await page.getByLabel('Expiry date').pressSequentially('1234');
  await page.getByLabel('Security code').fill('123');
}

function readAppStorage(page) {
  return page.evaluate(() => JSON.stringify([localStorage, sessionStorage, history.state]));
}

test('a driver saves two methods, changes the default and removes it', async ({
  app,
  page,
  server,
}) => {
  const driver = await server.createUser();
  await app.open('/payment-methods', { session: driver });
  const addButton = page.getByRole('button', { name: 'Add payment method' });

  await addButton.click();
  await fillCard(page);
  await expect(page.getByLabel('Card number')).toHaveValue('4242 4242 4242 4242');
  await page.getByRole('button', { name: 'Save' }).click();

  await addButton.click();
  await page.getByRole('button', { name: 'Bank account' }).click();
  await page.getByLabel('Routing number').fill(TEST_BANK_ACCOUNT.routingNumber);
  await page.getByLabel('Account number').fill(TEST_BANK_ACCOUNT.accountNumber);
  await page.getByRole('checkbox', { name: 'I agree to this authorization' }).click();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Save' }).click();

  await page.getByRole('button', { name: 'Make default: ACH •••• 6789' }).click();
  await expect(page.getByRole('button', { name: 'Make default: Visa •••• 4242' })).toBeVisible();
  await page.getByRole('button', { name: 'Remove: ACH •••• 6789' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Remove' }).click();

  await expect(page.getByRole('button', { name: /^Remove:/ })).toHaveCount(1);
  expect((await driver.get('/payment-methods')).body.items).toMatchObject([
    { last4: '4242', isDefault: true },
  ]);
  expect(await readAppStorage(page)).not.toMatch(/4242 ?4242|000123456789/);
});

test('a receipt shows its refund and opens as a PDF', async ({ app, page, context, server }) => {
  const driver = await server.createUser();
  const { bookings, payment } = await bookStay(driver, await server.createZone(), SERIES);
  await driver.post(`/bookings/${bookings[3].id}/cancel`);
  await app.open('/payments', { session: driver });
  await expect(page.getByText('$16.54 refunded')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: payment.orderNo }).click();
  await expect(page.getByText('$49.62')).toBeVisible();
  await expectAccessible(page);

  const pdfResponse = context.waitForEvent('response', (response) =>
    response.url().includes('/downloads/receipt.pdf'),
  );
  await page.getByRole('button', { name: 'Open PDF' }).click();
  expect((await pdfResponse).headers()['content-type']).toBe('application/pdf');
});

test("a dispatcher downloads the month's statement", async ({ app, page, server }) => {
  const dispatcher = await server.createUser({ role: 'dispatcher' });
  await bookStay(dispatcher, await server.createZone(), { reference: 'LOAD-17' });
  await app.open('/statement', { session: dispatcher });
  await expect(page.getByText('Pier Lot · LOAD-17')).toBeVisible();
  await expectAccessible(page);

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Download CSV' }).click();

  expect(await readText(await (await download).createReadStream())).toMatch(/LOAD-17.*,16\.54/);
});

test('a restart after a lost reply finds the one order', async ({ app, page, server }) => {
  const driver = await server.createUser();
  const zone = await server.createZone({ totalSpaces: 2 });
  const query = new URLSearchParams({
    ...STAY,
    equipment: 'chassis40',
    power: 'none',
    plate: '8ABC123',
  });
  await app.open(`/zones/${zone.id}/checkout?${query}`, { session: driver });
  await fillCard(page);
  await page.route(`${server.url}/api/bookings`, async (route) => {
    await route.fetch();
    await app.disconnectApi();
    await route.abort();
  });

  await page.getByRole('button', { name: 'Pay $16.54' }).click();
  await expect(page.getByText('Confirming payment…')).toBeVisible();
  expect(await readAppStorage(page)).not.toMatch(/4242 ?4242/);
  await page.goto('/');
  await app.reconnectApi();

  const bookEntries = await server.processor.listBookEntries();
  await expect(page.getByRole('alertdialog')).toContainText(
    `$16.54 for order ${bookEntries[0].orderNo}`,
  );
  expect(await server.processor.listBookEntries()).toHaveLength(1);
  expect((await driver.get('/bookings')).body.items).toHaveLength(1);
});
