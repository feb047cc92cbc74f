import { MAX_LISTED_VESSELS } from '@/contract/vessels';
import { addVesselCall, toDate } from '@/test/support/liveData';
import { bookStay } from '@/test/support/parking';
import { expect, test } from './support';
import { clickButton } from './support/accounts';
import { addMeasuredTerminal, getTerminalCard } from './support/livePort';

const MAX_RENDERED_ROWS = 80;

test('cached screens paint after a restart while every request hangs', async ({
  app,
  page,
  server,
}) => {
  const terminal = await addMeasuredTerminal(server);
  await addVesselCall(server, terminal, 'North Star', { ata: toDate('2027-05-31 06:00') });
  const zone = await server.createZone();
  const driver = await server.createUser();
  const { booking } = await bookStay(driver, zone);

  async function visitMainScreens() {
    await expect(getTerminalCard(page)).toContainText('55 min');
    await getTerminalCard(page).click();
    await expect(page.getByRole('img', { name: 'Turn time, last 12 hours' })).toBeVisible();
    await clickButton(page, 'Back');
    await page.getByRole('tab', { name: 'Vessels' }).click();
    await expect(page.getByText('North Star')).toBeVisible();
    await page.getByRole('tab', { name: 'Parking' }).click();
    await expect(page.getByTestId('zone-card')).toContainText(zone.name);
    await page.getByRole('tab', { name: 'Account' }).click();
    await clickButton(page, /^Bookings/);
    await page.getByTestId('booking-card').click();
    await expect(page.getByTestId('pass')).toContainText(booking.orderNo);
  }

  await app.open('/', { session: driver });
  await visitMainScreens();
  await page.waitForFunction(() => localStorage.getItem('drayside.cache').includes('getBooking('));
  await page.route(`${server.url}/**`, () => {});
  // Without request timeouts, a screen that waits for a failure cannot pass either.
  await page.addInitScript(() =>
    Object.defineProperty(XMLHttpRequest.prototype, 'timeout', { set() {} }),
  );

  await page.goto('/');

  await visitMainScreens();
});

test('a list of 2,000 vessels renders only the rows near the viewport', async ({
  app,
  page,
  server,
}) => {
  const terminal = await addMeasuredTerminal(server);
  const ata = toDate('2027-05-31 06:00');
  await Promise.all(
    Array.from({ length: MAX_LISTED_VESSELS }, (_, index) =>
      addVesselCall(server, terminal, `Carrier ${1000 + index}`, { ata }),
    ),
  );
  expect((await server.guest.get('/vessels')).body.items).toHaveLength(2000);
  const rows = page.getByText(/^Carrier \d+$/);
  await app.open('/vessels');
  await expect(page.getByText('Carrier 1015')).toBeAttached();
  expect(await rows.count()).toBeLessThan(MAX_RENDERED_ROWS);

  await rows.first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    expect(await page.getByText('Carrier 1150').count()).toBe(1);
  }).toPass({ intervals: [100] });

  await expect(page.getByText('Carrier 1015')).not.toBeAttached();
  expect(await rows.count()).toBeLessThan(MAX_RENDERED_ROWS);
});
