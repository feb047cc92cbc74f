import { expect } from '@playwright/test';
import { TEST_CARDS } from '@/dev/server/testCards';
import { buildCardPayment } from '@/test/support/parking';
import { clickButton, fillFields } from './accounts';

/** The editor's values for `STAY`. */
export const STAY_FIELDS = { Date: '2027-06-01', 'Start time': '08:00', 'End time': '11:00' };

/** A user with a default plate and a saved card. */
export async function createReturningUser(server, fields = {}) {
  const session = await server.createUser({ defaultPlate: '7XYZ890', ...fields });
  await session.post('/payment-methods', buildCardPayment());
  return session;
}

export function openStayEditor(page) {
  return clickButton(page, /^Dates and times/);
}

export async function chooseStay(page, valuesByLabel = STAY_FIELDS, kind = undefined) {
  await openStayEditor(page);
  const editor = page.getByRole('dialog', { name: 'Dates and times' });
  if (kind) await clickButton(editor, kind);
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await editor.getByLabel(label, { exact: true }).fill(value);
  }
  await clickButton(editor, 'Apply');
  await expect(editor).toBeHidden();
}

export async function chooseOption(page, label, optionName) {
  await clickButton(page, new RegExp(`^${label}`));
  await page.getByRole('radio', { name: optionName }).click();
}

export function openZone(page, zone) {
  return page.getByTestId('zone-card').filter({ hasText: zone.name }).click();
}

export function fillCard(page, number = TEST_CARDS.pays) {
  return fillFields(page, {
    'Card number': number,
    'Expiry date': '12/34',
    'Security code': '123',
    'Name on card': 'Ana Reyes',
  });
}

/** Waits for the booking that a checkout opens, then goes back to its list. */
export async function returnToBookings(page, expectedTab) {
  await expect(page.getByRole('heading', { name: 'Booking', exact: true })).toBeVisible();
  await clickButton(page, 'Back');
  await expect(page.getByRole('tab', { name: expectedTab, selected: true })).toBeVisible();
}
