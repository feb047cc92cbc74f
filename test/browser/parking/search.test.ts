import { parsePortTime } from '@/test/support/parking';
import { expect, expectAccessible, test } from '../support';
import { clickButton } from '../support/accounts';
import { getOfflineBanner } from '../support/livePort';
import { chooseStay, openStayEditor } from '../support/parking';

test("a map pin brings its zone's card into view", async ({ app, page, server }) => {
  await server.createZone();
  await server.createZone({ name: 'North Lot', lat: 33.78, dailyCapCents: 4000 });
  await app.open('/parking');
  await clickButton(page, 'Map');

  await page.getByTitle('North Lot').click();

  const card = page.getByTestId('zone-card').filter({ hasText: 'North Lot' });
  await expect(card).toBeInViewport({ ratio: 1 });
  await expectAccessible(page);
});

test.describe("tonight's results at 02:50, once the start has moved on by an hour", () => {
  // Playwright's fake Date cannot be subclassed, so date-fns's UTCDate reads the browser's zone.
  test.use({ timezoneId: 'UTC' });

  async function advanceClock(page, server) {
    await server.setClock(parsePortTime('2027-06-01 03:50'));
    await page.clock.fastForward('01:00:00');
  }

  test.beforeEach(async ({ app, page, server }) => {
    await server.setClock(parsePortTime('2027-06-01 02:50'));
    await server.createZone();
    await page.clock.install();
    await app.open('/parking');
    await expect(page.getByTestId('zone-card')).toContainText('$16.54');
  });

  test('stay on screen offline', async ({ app, page, server }) => {
    await app.disconnectApi();

    await advanceClock(page, server);

    await expect(page.getByRole('button', { name: /04:00 – 06:00/ })).toBeVisible();
    await expect(getOfflineBanner(page)).toContainText('updated 02:50');
    await expect(page.getByTestId('zone-card')).toContainText('Pier Lot');
  });

  test('are priced anew online', async ({ page, server }) => {
    await advanceClock(page, server);

    await expect(page.getByTestId('zone-card')).toContainText('$11.03');
  });
});

test.describe('a phone in New York at 02:30 on 2 June', () => {
  test.use({ timezoneId: 'America/New_York' });

  test('can still pick 1 June, in port time', async ({ app, page, server }) => {
    await server.setClock(parsePortTime('2027-06-01 23:30'));
    await server.createZone();
    await app.open('/parking');

    await chooseStay(page, { Date: '2027-06-01', 'Start time': '23:30', 'End time': '02:30' });

    await expect(
      page.getByRole('button', { name: 'Tue, Jun 1, 23:30 – Wed, Jun 2, 02:30' }),
    ).toBeVisible();
    await expect(page.getByTestId('zone-card')).toContainText('$16.54');
    await expect(page.getByText('Times are in port time (Los Angeles, UTC−7).')).toBeVisible();
    await openStayEditor(page);
    await expect(page.getByLabel('Date', { exact: true })).toHaveAttribute('min', '2027-06-01');
    await expectAccessible(page);
  });
});
