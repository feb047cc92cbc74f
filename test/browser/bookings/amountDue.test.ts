import { TEST_CARDS } from '@/dev/server/testCards';
import {
  buildBankPayment,
  buildCardPayment,
  buildStay,
  getBooking,
  parsePortTime,
} from '@/test/support/parking';
import { expect, expectAccessible, test } from '../support';
import { clickButton } from '../support/accounts';
import { createBooking } from '../support/bookings';
import { fillCard } from '../support/parking';

test('pays again after a returned debit', async ({ app, page, server }) => {
  const { driver, booking, path } = await createBooking(server, { payment: buildBankPayment() });
  await server.resolveAchDebit(booking.orderNo, 'return');
  await app.open(path, { session: driver });
  await expect(page.getByRole('alert')).toContainText('$16.54 is owed');

  await clickButton(page, 'Pay now');
  await fillCard(page);
  await expectAccessible(page);
  await clickButton(page, 'Pay $16.54');

  await expect(page.getByTestId('payment-card')).toHaveText([/Failed/, /Paid/]);
  expect((await getBooking(driver, booking)).owedCents).toBe(0);
});

test('gives a request another method after its charge failed on approval', async ({
  app,
  page,
  server,
}) => {
  const payment = buildCardPayment(TEST_CARDS.declinedWhenSaved);
  const checkoutFields = { ...buildStay('2027-06-20', '08:00', '11:00'), payment };
  const { driver, booking, path } = await createBooking(server, checkoutFields, {
    mode: 'approval',
  });
  await server.setClock(parsePortTime('2027-06-09 12:00'));
  const staff = await server.createUser({ role: 'staff' });
  await app.open('/staff/approvals', { session: staff });
  await clickButton(page, /^Approve/);
  await expect(page.getByRole('alertdialog')).toContainText('The charge failed');

  await app.open(path, { session: driver });
  await clickButton(page, 'Change payment method');
  await fillCard(page);
  await clickButton(page, 'Authorize $16.54');

  await expect(page.getByText(/The port is reviewing this request/)).toBeVisible();
  const { body } = await staff.post(`/approvals/${booking.id}/approve`);
  expect(body.payment.status).toBe('succeeded');
});
