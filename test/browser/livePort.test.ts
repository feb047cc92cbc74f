import sharp from 'sharp';
import {
  addCamera,
  addReadings,
  addVesselCall,
  setSnapshot,
  toDate,
} from '@/test/support/liveData';
import { expect, expectAccessible, test } from './support';
import { addMeasuredTerminal, getTerminalCard } from './support/livePort';

test('only the visible terminal screen polls, every 60 seconds', async ({ app, page, server }) => {
  const terminal = await addMeasuredTerminal(server);
  await page.clock.install();
  await app.open('/');
  await getTerminalCard(page).click();
  await expect(page.getByRole('img', { name: 'Turn time, last 12 hours' })).toBeVisible();
  await expectAccessible(page);
  await addReadings(server, terminal, [['2027-05-31 12:00', 50, 40]]);
  const requestedUrls = [];
  page.on('request', (request) => requestedUrls.push(request.url()));

  await page.clock.fastForward(60_000);

  await expect(page.getByText('90 min')).toBeVisible();
  expect(requestedUrls).not.toContain(`${server.url}/api/terminals`);
});

test('a camera pin opens a sheet whose snapshot loads', async ({ app, page, server }) => {
  const position = { lat: 33.75, lon: -118.24 };
  const camera = await addCamera(server, { kind: 'traffic', name: 'Bridge', ...position });
  const image = sharp({ create: { width: 160, height: 90, channels: 3, background: 'gray' } });
  const jpeg = await image.jpeg().toBuffer();
  await setSnapshot(server, camera, jpeg, jpeg);
  await app.open('/traffic');

  await page.getByRole('button', { name: 'Camera: Bridge' }).click();

  await expect(page.getByAltText('Snapshot from Bridge')).toHaveJSProperty('naturalWidth', 160);
  await expectAccessible(page);
});

test('the four vessel segments fit a narrow phone in Spanish', async ({ app, page, server }) => {
  const terminal = await addMeasuredTerminal(server);
  await addVesselCall(server, terminal, 'North Star', { ata: toDate('2027-05-31 06:00') });

  await app.open('/vessels', { language: 'es', width: 360 });

  await expect(page.getByText('North Star')).toBeVisible();
  for (const name of ['En ruta', 'En puerto', 'Por llegar', 'Por salir']) {
    const label = page.getByText(name, { exact: true });
    await expect(label).toBeInViewport({ ratio: 1 });
    expect(await label.evaluate((element) => element.scrollWidth - element.clientWidth)).toBe(0);
  }
  await expectAccessible(page);
});

test('staff add a terminal with a night shift, and its card names the opening', async ({
  app,
  page,
  server,
}) => {
  await app.open('/', { session: await server.createUser({ role: 'staff' }) });
  await page.getByRole('button', { name: 'Add terminal' }).click();
  await page.getByLabel('Name').fill('Pier 300');
  await page.getByRole('button', { name: 'Add shift' }).click();
  await page.getByLabel('Opens').fill('18:00');
  await page.getByLabel('Closes').fill('03:00');
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Save' }).click();

  await expect(getTerminalCard(page)).toContainText(/Closed.*Opens 18:00/);
});

test('staff close a terminal with a notice, then clear it', async ({ app, page, server }) => {
  await addMeasuredTerminal(server);
  await app.open('/staff/terminals', { session: await server.createUser({ role: 'staff' }) });
  await page.getByRole('button', { name: 'Post notice, Pier 300' }).click();
  await page.getByLabel('Message', { exact: true }).fill('High winds');
  await page.getByRole('radio', { name: 'Closed' }).click();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Post notice', exact: true }).click();
  await expect(page.getByRole('main')).toContainText(/Closed.*High winds/);

  await page.getByRole('button', { name: 'Edit notice, Pier 300' }).click();
  await page.getByRole('button', { name: 'Clear notice' }).click();
  await expect(page.getByRole('main')).toContainText(/NormalUpdated 11:58EditPost notice/);
});
