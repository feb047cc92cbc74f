import { addReadings } from '@/test/support/liveData';
import { buildStay } from '@/test/support/parking';
import { expect, test } from '../support';
import { addMeasuredTerminal, getOfflineBanner, getTerminalCard } from '../support/livePort';

test('airplane mode keeps the cached terminals and shows the banner', async ({
  app,
  page,
  context,
  server,
}) => {
  await addMeasuredTerminal(server);
  await app.open('/');
  await expect(getTerminalCard(page)).toBeVisible();

  await context.setOffline(true);

  await expect(getOfflineBanner(page)).toContainText('Offline — updated 12:00');
  await expect(getTerminalCard(page)).toContainText('55 min');
});

test('airplane mode disables checkout', async ({ app, page, context, server }) => {
  const zone = await server.createZone();
  const stay = buildStay('2027-06-01', '08:00', '11:00');
  const query = new URLSearchParams({ ...stay, equipment: 'chassis40', power: 'none' });
  await app.open(`/zones/${zone.id}/checkout?${query}`, { session: await server.createUser() });
  const payButton = page.getByRole('button', { name: 'Pay $16.54' });
  await expect(payButton).toBeEnabled();

  await context.setOffline(true);

  await expect(getOfflineBanner(page)).toBeVisible();
  await expect(payButton).toBeDisabled();
});

test('cached terminals survive a restart, then update with no tap', async ({
  app,
  page,
  server,
}) => {
  const terminal = await addMeasuredTerminal(server);
  await app.open('/');
  await page.waitForFunction(() => localStorage.getItem('drayside.cache')?.includes('Pier 300'));
  await app.disconnectApi();
  await addReadings(server, terminal, [['2027-05-31 12:00', 50, 40]]);

  await page.reload();
  await expect(getOfflineBanner(page)).toBeVisible();
  await expect(getTerminalCard(page)).toContainText('55 min');

  await app.reconnectApi();
  await expect(getTerminalCard(page)).toContainText('90 min');
  await expect(getOfflineBanner(page)).toBeHidden();
});
