import { beforeEach, describe, expect, test } from 'vitest';
import {
  expectError,
  getNetChargedCents,
  listNoticePayloads,
  postCheckIn,
  postCheckOut,
  postClosure,
  postStaffCancellation,
  REASON,
  setUpLot,
} from '@/test/support/lot';
import {
  bookStay,
  buildStay,
  getBooking,
  getFreeSpaces,
  postCheckout,
  STAY,
  STAY_TOTAL_CENTS,
} from '@/test/support/parking';

const { server, driver, otherDriver, staff, zone, setPortTime } = setUpLot();
const NEXT_STAY = buildStay('2027-06-01', '11:00', '14:00');
let booking;

beforeEach(async () => {
  ({ booking } = await bookStay(driver, zone));
});

const lookUpBookings = async (search) => (await staff.get('/gate/lookup', { search })).body.items;
const bookOtherTruck = async (stay, plate = 'OTHER1') =>
  (await bookStay(otherDriver, zone, { ...stay, plate })).booking;

async function checkInAt(time) {
  await setPortTime(`2027-06-01 ${time}`);
  return postCheckIn(staff, booking);
}

async function listNonEmptyLists() {
  const names = [];
  for (const list of ['expected', 'present', 'overstaying']) {
    if ((await staff.get('/gate/bookings', { list })).body.items.length > 0) names.push(list);
  }
  return names;
}

test('a lookup accepts typed forms of the plate and the order number', async () => {
  const { orderNo } = booking;
  for (const search of ['8abc-123', orderNo, orderNo.toLowerCase(), `#${orderNo.slice(3)}`]) {
    expect(await lookUpBookings(search), search).toMatchObject([{ id: booking.id }]);
  }
});

test('a lookup of an unknown plate finds nothing', async () => {
  expect(await lookUpBookings("%' or 1=1")).toEqual([]);
});

test.each([
  ['06:59', 'early'],
  ['07:00', 'admit'],
  ['10:59', 'admit'],
  ['11:00', 'ended'],
])('the verdict at %s is %s', async (time, verdict) => {
  await setPortTime(`2027-06-01 ${time}`);

  expect(await lookUpBookings('8ABC123')).toMatchObject([{ verdict }]);
});

test('a truck moves from expected to present to overstaying to no list', async () => {
  await setPortTime('2027-06-01 06:00');
  expect(await listNonEmptyLists()).toEqual(['expected']);
  await checkInAt('08:00');
  expect(await listNonEmptyLists()).toEqual(['present']);
  await setPortTime('2027-06-01 11:01');
  expect(await listNonEmptyLists()).toEqual(['overstaying']);
  await postCheckOut(staff, booking);
  expect(await listNonEmptyLists()).toEqual([]);
});

describe('an early check-in', () => {
  test('starts the stay and takes the space from then', async () => {
    expect((await checkInAt('07:00')).body).toMatchObject({
      status: 'active',
      spaceNo: '1',
      verdict: 'present',
    });
    expect(await getFreeSpaces(driver, zone, buildStay('2027-06-01', '07:00', '08:00'))).toBe(0);
  });

  test('is refused more than an hour ahead', async () => {
    expectError(await checkInAt('06:59'), 'check_in_too_early');
  });

  test('is refused while another truck has the number', async () => {
    await bookOtherTruck(buildStay('2027-06-01', '06:00', '08:00'));

    expectError(await checkInAt('07:30'), 'no_space_number');
  });

  test('is refused when the space is needed before the start', async () => {
    await postClosure(staff, zone, buildStay('2027-06-01', '07:30', '08:00'));

    expectError(await checkInAt('07:00'), 'zone_full');
  });

  test('needs a free space only until the start', async () => {
    await staff.patch(`/zones/${zone.id}`, { totalSpaces: 2 });
    await bookOtherTruck(STAY);
    const overstaying = await bookOtherTruck(buildStay('2027-06-01', '05:00', '06:00'), 'LATE1');
    await setPortTime('2027-06-01 05:00');
    await postCheckIn(staff, overstaying);

    expect((await checkInAt('07:30')).body).toMatchObject({ verdict: 'present', spaceNo: '2' });
  });
});

test('a second check-in is refused', async () => {
  await checkInAt('08:00');

  expectError(await postCheckIn(staff, booking), 'invalid_booking_state');
});

test('a check-out without a check-in is refused', async () => {
  expectError(await postCheckOut(staff, booking), 'invalid_booking_state');
});

test('a check-out before the end completes the stay and frees the space', async () => {
  await checkInAt('08:00');

  expect((await postCheckOut(staff, booking)).body.status).toBe('completed');
  expect(await getFreeSpaces(driver, zone)).toBe(1);
});

describe('an overstay', () => {
  beforeEach(() => checkInAt('08:00'));

  test('takes a space for the next hour only', async () => {
    await setPortTime('2027-06-01 11:30');

    expectError(
      await postCheckout(otherDriver, zone, buildStay('2027-06-01', '12:15', '14:00')),
      'zone_full',
    );
    expect(await getFreeSpaces(driver, zone, buildStay('2027-06-01', '12:30', '14:00'))).toBe(1);
  });

  test('leaves the next stay without a number and alerts staff once', async () => {
    const next = await bookOtherTruck(NEXT_STAY);

    await setPortTime('2027-06-01 11:00');
    await setPortTime('2027-06-01 11:05');

    expect(await getBooking(otherDriver, next)).toMatchObject({ status: 'active', spaceNo: null });
    expect(await listNoticePayloads(server, staff, 'staff_no_space_number')).toHaveLength(1);
  });

  test('passes its number on at check-out', async () => {
    const next = await bookOtherTruck(NEXT_STAY);
    await setPortTime('2027-06-01 11:10');

    await postCheckOut(staff, booking);
    await server.runDueWork();

    expect((await getBooking(otherDriver, next)).spaceNo).toBe('1');
  });

  test('does not arise when the same truck has the next stay', async () => {
    const next = (await bookStay(driver, zone, NEXT_STAY)).booking;

    await setPortTime('2027-06-01 11:00');

    expect(await lookUpBookings('8ABC123')).toMatchObject([
      { id: next.id, verdict: 'present', spaceNo: '1' },
      { id: booking.id, verdict: 'ended' },
    ]);
  });
});

describe('a staff cancellation', () => {
  test('refunds in full after the window has closed', async () => {
    await setPortTime('2027-06-01 09:00');

    const { body } = await postStaffCancellation(staff, booking);
    await server.runDueWork();

    expect(body).toMatchObject({ booking: { status: 'cancelled' }, refundCents: STAY_TOTAL_CENTS });
    expect(await getNetChargedCents(server)).toBe(0);
  });

  test('tells the driver the reason', async () => {
    await postStaffCancellation(staff, booking);

    expect(await listNoticePayloads(server, driver, 'booking_cancelled_by_staff')).toMatchObject([
      REASON,
    ]);
  });

  test('is refused the second time', async () => {
    await postStaffCancellation(staff, booking);

    expectError(await postStaffCancellation(staff, booking), 'invalid_booking_state');
  });

  test('keeps the space of a truck that is still on site', async () => {
    await checkInAt('08:00');

    expect((await postStaffCancellation(staff, booking)).body.booking.verdict).toBe('overstaying');
    expect(await getFreeSpaces(driver, zone)).toBe(0);
  });
});
