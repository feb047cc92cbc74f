import { beforeEach, describe, expect, test } from 'vitest';
import {
  expectError,
  getEntry,
  joinWaitlist,
  listNoticePayloads,
  postCancellation,
  postCheckIn,
  postCheckOut,
  postClosure,
  postRejection,
  postStaffCancellation,
  setUpLot,
} from '@/test/support/lot';
import {
  bookStay,
  buildBankPayment,
  buildStay,
  buildZoneInput,
  parsePortTime,
  postCheckout,
  postWaitlistEntry,
  STAY,
} from '@/test/support/parking';

const { server, faults, driver, otherDriver, staff, zone, setPortTime } = setUpLot();

const fillZone = async (fields = {}) => (await bookStay(otherDriver, zone, fields)).booking;
const patchZone = (fields) => staff.patch(`/zones/${zone.id}`, fields);

async function fillWithRequest(fields = {}) {
  await patchZone({ mode: 'approval' });
  return fillZone(fields);
}

async function fillWithUnresolvedCheckout() {
  faults.inject('chargePayment', 'before');
  faults.inject('findPayment', 'before', 1);
  await postCheckout(otherDriver, zone);
}

async function fillWithActiveStay(fields = {}) {
  const booking = await fillZone(fields);
  await server.setClock(booking.start);
  return booking;
}

async function fillWithOverstay() {
  const booking = await fillWithActiveStay(buildStay('2027-06-01', '05:00', '07:00'));
  await postCheckIn(staff, booking);
  await setPortTime('2027-06-01 07:30');
  return booking;
}

test.each([
  ['a cancellation', fillZone, (booking) => postCancellation(otherDriver, booking)],
  ['a staff cancellation', fillZone, (booking) => postStaffCancellation(staff, booking)],
  ['a rejection', fillWithRequest, (booking) => postRejection(staff, booking)],
  ['a withdrawal', fillWithRequest, (booking) => postCancellation(otherDriver, booking)],
  [
    'an expired request',
    () => fillWithRequest(buildStay('2027-06-01', '07:00', '09:00')),
    (booking) => server.setClock(booking.start),
  ],
  ['a failed checkout', fillWithUnresolvedCheckout, () => setPortTime('2027-05-31 12:01')],
  [
    'an unpaid stay',
    () => fillZone({ payment: buildBankPayment() }),
    async (booking) => {
      await server.resolveAchDebit(booking.orderNo, 'return');
      await server.setClock(booking.start);
    },
  ],
  [
    'an early departure',
    fillWithActiveStay,
    (booking) => otherDriver.post(`/bookings/${booking.id}/leave`),
  ],
  ['the end of an overstay', fillWithOverstay, (booking) => postCheckOut(staff, booking)],
  ['a larger zone', fillZone, () => patchZone({ totalSpaces: 2 })],
  [
    'a lifted closure',
    () => postClosure(staff, zone, STAY),
    ({ body }) => staff.delete(`/closures/${body.id}`),
  ],
  ['a new zone', fillZone, () => staff.post('/zones', buildZoneInput({ name: 'Rail Lot' }))],
  ['a reopened zone', () => patchZone({ retired: true }), () => patchZone({ retired: false })],
  [
    'an added size',
    () => patchZone({ sizes: ['bobtail'] }),
    () => patchZone({ sizes: ['chassis40'] }),
  ],
])('%s makes an offer', async (_name, takeSpace, freeSpace) => {
  const holder = await takeSpace();
  const entry = await joinWaitlist(driver, undefined);

  await freeSpace(holder);

  expect((await getEntry(driver, entry)).status).toBe('offered');
  expect(await listNoticePayloads(server, driver, 'waitlist_offer')).toMatchObject([
    { waitlistEntryId: entry.id },
  ]);
});

test('an older entry that does not fit is passed over', async () => {
  const booking = await fillZone();
  await fillZone(buildStay('2027-06-01', '11:00', '13:00'));
  const longEntry = await joinWaitlist(driver, zone, buildStay('2027-06-01', '08:00', '12:00'));
  const shortEntry = await joinWaitlist(driver, zone);

  await postCancellation(otherDriver, booking);

  expect((await getEntry(driver, longEntry)).status).toBe('waiting');
  expect((await getEntry(driver, shortEntry)).status).toBe('offered');
});

test('an entry for one zone is not offered another', async () => {
  await fillZone();
  const entry = await joinWaitlist(driver, zone);

  await server.createZone({ name: 'Rail Lot' });

  expect((await getEntry(driver, entry)).status).toBe('waiting');
});

test('a space freed at 09:15 is not offered for a stay from 08:00', async () => {
  const booking = await fillZone();
  const entry = await joinWaitlist(driver, zone);
  await setPortTime('2027-06-01 09:15');

  await postStaffCancellation(staff, booking);

  expect(await getEntry(driver, entry)).toMatchObject({ status: 'expired', offeredZoneId: null });
});

test('retiring a zone expires its entries', async () => {
  await postClosure(staff, zone, STAY);
  const entry = await joinWaitlist(driver, zone);

  await patchZone({ retired: true });

  expect((await getEntry(driver, entry)).status).toBe('expired');
});

test('nobody joins for a stay that can be booked', async () => {
  expectError(await postWaitlistEntry(driver, undefined), 'space_available', {
    details: { zoneId: zone.id },
  });
});

describe('in a zone that is full for a week', () => {
  const buildDayStay = (day) => buildStay(`2027-06-0${day}`, '08:00', '11:00');

  async function joinFiveDays() {
    for (let day = 1; day <= 5; day++) await joinWaitlist(driver, zone, buildDayStay(day));
  }

  beforeEach(async () => {
    await fillZone({ end: parsePortTime('2027-06-08 08:00') });
  });

  test('the position counts only older entries for overlapping times', async () => {
    await joinWaitlist(otherDriver, zone);
    await joinWaitlist(otherDriver, zone, buildDayStay(2));

    expect((await joinWaitlist(driver, zone)).position).toBe(2);
  });

  test('the same stay cannot be joined twice', async () => {
    await joinWaitlist(driver, zone);

    expectError(await postWaitlistEntry(driver, zone), 'waitlist_duplicate');
  });

  test('offered entries count toward the limit of five', async () => {
    await joinFiveDays();
    await patchZone({ totalSpaces: 2 });

    expectError(
      await postWaitlistEntry(driver, zone, buildStay('2027-06-01', '09:00', '10:00')),
      'waitlist_limit_reached',
    );
  });

  test('an expired entry is outside the limit', async () => {
    await joinFiveDays();
    await setPortTime('2027-06-01 09:15');

    expect((await postWaitlistEntry(driver, zone, buildDayStay(6))).status).toBe(201);
  });
});
