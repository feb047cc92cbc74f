import { expect, test } from '../support';
import { clickButton } from '../support/accounts';
import { createBooking } from '../support/bookings';

test('shares only the order number, zone, times, plate and equipment', async ({
  app,
  page,
  server,
}) => {
  const { driver, booking, path } = await createBooking(server, { reference: 'PO-1182' });
  await app.open(path, { session: driver });

  await clickButton(page, 'Share');

  await expect(app.shareSheet.getByRole('paragraph')).toHaveText(
    [
      `Parking order ${booking.orderNo}`,
      'Zone: Pier Lot',
      'Times: Tue, Jun 1, 08:00 – 11:00',
      'Plate: 8ABC123',
      'Equipment: 40 ft chassis',
    ].join('\n'),
  );
});
