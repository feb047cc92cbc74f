import { createStaffAccount } from '@/server/features/accounts/staffMembers';
import { STAY_TOTAL_CENTS } from '@/test/support/parking';
import { expect, expectAccessible, test } from '../support';
import { clickButton, fillFields, signUpInApp } from '../support/accounts';
import { getPass } from '../support/bookings';
import { chooseStay, fillCard, openZone } from '../support/parking';

const FIRST_STAFF = { name: 'Lee Park', email: 'lee@example.com', password: 'harbor-lights-27' };
const CORNER_POSITIONS = [
  { x: 60, y: 80 },
  { x: 220, y: 80 },
  { x: 220, y: 220 },
  { x: 60, y: 220 },
];

async function addTerminal(page) {
  await clickButton(page, 'Manage terminals');
  await clickButton(page, 'Add terminal');
  await fillFields(page, { Name: 'Pier 300' });
  await clickButton(page, 'Save');
  await expect(page.getByRole('button', { name: 'Edit, Pier 300' })).toBeVisible();
  await clickButton(page, 'Back');
}

async function addZone(page) {
  await clickButton(page, 'Zones');
  await clickButton(page, 'Add zone');
  await fillFields(page, {
    Name: 'Harbor Lot',
    'Number of spaces': '40',
    'Hourly rate ($)': '$5',
    'Daily cap ($)': '30,00',
  });
  await page.getByRole('checkbox', { name: '40 ft chassis' }).click();
  for (const position of CORNER_POSITIONS) {
    await page.getByRole('region', { name: 'Outline' }).click({ position });
  }
  await expectAccessible(page);
  await clickButton(page, 'Save');
  await expect(page.getByRole('button', { name: /Harbor Lot/ })).toContainText('40spaces');
}

test('the first staff member sets up an empty port, and a new driver books', async ({
  app,
  page,
  server,
}) => {
  await createStaffAccount(server.context, FIRST_STAFF);
  await app.open('/sign-in');
  await fillFields(page, { 'E-mail': FIRST_STAFF.email, Password: FIRST_STAFF.password });
  await clickButton(page, 'Sign in');
  await page.getByRole('tab', { name: 'Account' }).click();
  await addTerminal(page);
  await addZone(page);

  await app.open('/terminals');
  await expect(page.getByText('Pier 300')).toBeVisible();
  await page.getByRole('tab', { name: 'Parking' }).click();
  await chooseStay(page);
  await openZone(page, { name: 'Harbor Lot' });
  await clickButton(page, 'Book');
  await signUpInApp(page, server);
  await fillFields(page, { 'Truck plate': '8ABC123' });
  await fillCard(page);
  await clickButton(page, 'Pay $16.54');

  await expect(getPass(page)).toContainText(/Harbor Lot.*Confirmed.*8ABC123/);
  expect(await server.processor.listBookEntries()).toMatchObject([
    { status: 'succeeded', amountCents: STAY_TOTAL_CENTS },
  ]);
});
