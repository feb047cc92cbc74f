import { bookStay, buildStay } from '@/test/support/parking';
import { expect, test } from '../support';
import { clickButton } from '../support/accounts';
import { chooseStay, createReturningUser, returnToBookings } from '../support/parking';

async function openNewZone(app, server) {
  const zone = await server.createZone();
  await app.open(`/zones/${zone.id}`, { session: await createReturningUser(server) });
  return zone;
}

function chooseThursdays(page) {
  const values = {
    'Start date': '2027-06-03',
    'Repeat until': '2027-06-24',
    'Start time': '18:00',
    'End time': '21:00',
  };
  return chooseStay(page, values, 'Weekly');
}

async function fillThirdThursday(server, zone) {
  await bookStay(await server.createUser(), zone, buildStay('2027-06-17', '18:00', '21:00'));
}

async function expectOtherDatesBooked(page) {
  await returnToBookings(page, 'Upcoming');
  await expect(page.getByTestId('booking-card')).toHaveText([/Jun 3,/, /Jun 10,/, /Jun 24,/]);
}

test('a series names its full date and books the others', async ({ app, page, server }) => {
  const zone = await openNewZone(app, server);
  await fillThirdThursday(server, zone);
  await chooseThursdays(page);

  await expect(page.getByText('Full on Jun 17')).toBeVisible();
  await clickButton(page, 'Book the other 3 dates');
  await clickButton(page, 'Pay $49.62');

  await expectOtherDatesBooked(page);
});

test('a date that fills during checkout is named, and the others are offered', async ({
  app,
  page,
  server,
}) => {
  const zone = await openNewZone(app, server);
  await chooseThursdays(page);
  await clickButton(page, 'Book');
  await expect(page.getByText('$15.00 × 4 stays')).toBeVisible();
  await fillThirdThursday(server, zone);

  await clickButton(page, 'Pay $66.16');
  await clickButton(
    page.getByRole('alertdialog', { name: 'Full on Jun 17' }),
    'Continue with 3 dates',
  );
  await clickButton(page, 'Pay $49.62');

  await expectOtherDatesBooked(page);
});
