import { STAY } from '@/test/support/parking';
import { expect, test } from '../support';
import { clickButton, fillFields } from '../support/accounts';
import { createBooking, getPass } from '../support/bookings';

test('changes the plate before arrival', async ({ app, page, server }) => {
  const { driver, path } = await createBooking(server);
  await app.open(path, { session: driver });

  await clickButton(page, 'Change plate');
  await fillFields(page, { 'New plate': '9xyz-456' });
  await clickButton(page, 'Save');

  await expect(getPass(page)).toContainText('9XYZ456');
});

test('leaves early without a refund, then books the zone again', async ({ app, page, server }) => {
  const { driver, zone, path } = await createBooking(server);
  await server.setClock(STAY.start);
  await app.open(path, { session: driver });

  await clickButton(page, /^Leave early/);
  await expect(page.getByRole('alertdialog')).toContainText("isn't refunded");
  await clickButton(page, 'End stay');
  await expect(getPass(page)).toContainText('Completed');
  await clickButton(page, 'Book again');

  await expect(page).toHaveURL(new RegExp(`/zones/${zone.id}.*plate=8ABC123`));
  expect(await server.processor.listBookEntries()).toMatchObject([{ refundedCents: 0 }]);
});
