import { expect, test } from 'vitest';
import {
  getNetChargedCents,
  listStatuses,
  postCancellation,
  postCheckIn,
  setUpLot,
} from '@/test/support/lot';
import { bookStay, getBooking, SERIES, STAY_TOTAL_CENTS } from '@/test/support/parking';

const { server, staff, zone, setPortTime } = setUpLot({ totalSpaces: 2 });

const TRUCKS = [
  { plate: 'TRK1', driverName: 'Ana Reyes', equipment: 'reefer53' },
  { plate: 'TRK2', driverName: 'Luis Vega', equipment: 'bobtail' },
];

/** The bookings come by start, then by plate. */
async function bookFleet(targetZone, fields = {}) {
  const dispatcher = await server.createUser({ role: 'dispatcher' });
  const order = await bookStay(dispatcher, targetZone, {
    plate: undefined,
    trucks: TRUCKS,
    ...fields,
  });
  return { dispatcher, ...order };
}

test('scope fleet cancels every truck from the chosen stay on', async () => {
  const { dispatcher, bookings } = await bookFleet(zone, SERIES);

  await postCancellation(dispatcher, bookings[3], 'fleet');

  expect(await listStatuses(dispatcher, bookings)).toEqual([
    'confirmed',
    'confirmed',
    ...Array(6).fill('cancelled'),
  ]);
});

test("scope later leaves the other truck's stays", async () => {
  const { dispatcher, bookings } = await bookFleet(zone, SERIES);

  const { body } = await postCancellation(dispatcher, bookings[3], 'later');

  expect(body.bookings.map(({ plate }) => plate)).toEqual(['TRK2', 'TRK2', 'TRK2']);
});

test('scope fleet refunds the previewed amount', async () => {
  const { dispatcher, booking } = await bookFleet(zone);
  const { cancelPreview } = await getBooking(dispatcher, booking);

  await postCancellation(dispatcher, booking, 'fleet');
  await server.runDueWork();

  expect(cancelPreview.fleet).toEqual({ bookingCount: 2, refundCents: 2 * STAY_TOTAL_CENTS });
  expect(await getNetChargedCents(server)).toBe(0);
});

test('scope fleet withdraws a whole request and voids its payment', async () => {
  const { dispatcher, booking } = await bookFleet(
    await server.createZone({ mode: 'approval', totalSpaces: 2 }),
  );

  await postCancellation(dispatcher, booking, 'fleet');

  expect((await getBooking(dispatcher, booking)).payments).toMatchObject([{ status: 'voided' }]);
});

test('the approval queue names every equipment size of a request', async () => {
  await bookFleet(await server.createZone({ mode: 'approval', totalSpaces: 2 }));

  const { body } = await staff.get('/approvals');

  expect(body.items).toMatchObject([{ equipmentSizes: ['bobtail', 'reefer53'] }]);
});

test('the action log names the truck that checked in', async () => {
  const { bookings } = await bookFleet(zone);
  await setPortTime('2027-06-01 08:00');

  await postCheckIn(staff, bookings[1]);

  expect((await staff.get('/staff/actions')).body.items[0]).toMatchObject({
    action: 'checked_in',
    plate: 'TRK2',
  });
});
