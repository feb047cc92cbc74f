import { parsePortTime } from '@/test/support/parking';
import { expect, expectAccessible, test } from '../support';
import { createBooking } from '../support/bookings';

test('Cancel is disabled one hour before the start, with a two-hour window', async ({
  app,
  page,
  server,
}) => {
  const { driver, path } = await createBooking(server, {}, { cancelWindowHours: 2 });
  await server.setClock(parsePortTime('2027-06-01 07:00'));

  await app.open(path, { session: driver });

  await expect(page.getByRole('button', { name: 'Cancellation window closed' })).toBeDisabled();
  await expect(page.getByText('The deadline was Tue, Jun 1, 06:00')).toBeVisible();
  await expectAccessible(page);
});
