import { SERIES, STAY_TOTAL_CENTS } from '@/test/support/parking';
import { expect, expectAccessible, test } from '../support';
import { clickButton } from '../support/accounts';
import { createBooking, getPass } from '../support/bookings';

test('"This and later" on the third of four stays cancels and refunds two', async ({
  app,
  page,
  server,
}) => {
  const { driver } = await createBooking(server, SERIES);
  await app.open('/bookings', { session: driver });
  const cards = page.getByTestId('booking-card');
  await cards.filter({ hasText: 'Jun 17' }).click();

  await clickButton(page, 'Cancel booking');
  await page.getByRole('radio', { name: 'This and later' }).click();
  await expect(page.getByRole('dialog')).toContainText(/Thu, Jun 17, 16:00.*Refund\$33\.08/);
  await expectAccessible(page);
  await clickButton(page, 'Cancel 2 stays');

  await expect(getPass(page)).toContainText('Cancelled');
  await expect(page.getByTestId('payment-card')).toContainText(/Partly refunded.*-\$33\.08/);
  await clickButton(page, 'Back');
  await expect(cards).toHaveText([/Confirmed.*Jun 3,/, /Confirmed.*Jun 10,/]);
  await page.getByRole('tab', { name: 'Past' }).click();
  await expect(cards).toHaveText([/Cancelled.*Jun 24,/, /Cancelled.*Jun 17,/]);
  await expectAccessible(page);
  await server.runDueWork();
  expect(await server.processor.listBookEntries()).toMatchObject([
    { amountCents: 4 * STAY_TOTAL_CENTS, refundedCents: 2 * STAY_TOTAL_CENTS },
  ]);
});
