import { beforeEach, describe, expect, test } from 'vitest';
import { TEST_CARDS } from '@/dev/server/testCards';
import {
  expectError,
  getEntry,
  getNetChargedCents,
  joinWaitlist,
  listNoticePayloads,
  postCancellation,
  postClosure,
  queryRows,
  setUpLot,
} from '@/test/support/lot';
import {
  bookStay,
  buildCardPayment,
  buildStay,
  getBooking,
  getFreeSpaces,
  parsePortTime,
  postCheckout,
  STAY,
  STAY_TOTAL_CENTS,
} from '@/test/support/parking';

const { server, faults, driver, otherDriver, staff, zone, setPortTime } = setUpLot();
let closure;

beforeEach(async () => {
  closure = (await postClosure(staff, zone, STAY)).body;
});

async function freeSpaceAt(portTime) {
  await setPortTime(portTime);
  await staff.delete(`/closures/${closure.id}`);
}

describe('with two entries and a space freed at 05:00', () => {
  let first, second;
  const postClaim = (fields = {}) =>
    postCheckout(driver, zone, { waitlistEntryId: first.id, ...fields });

  beforeEach(async () => {
    first = await joinWaitlist(driver, zone);
    second = await joinWaitlist(otherDriver, zone);
    await freeSpaceAt('2027-06-01 05:00');
  });

  test('only the older entry is offered', async () => {
    expect(await getEntry(driver, first)).toMatchObject({
      status: 'offered',
      offerExpiresAt: parsePortTime('2027-06-01 05:15'),
    });
    expect(await getEntry(otherDriver, second)).toMatchObject({ status: 'waiting', position: 1 });
  });

  test('the public cannot book the offered space', async () => {
    expect(await getFreeSpaces(server.guest, zone)).toBe(0);
    expectError(await postCheckout(otherDriver, zone), 'zone_full');
  });

  test('an unclaimed offer passes to the next entry at 05:15', async () => {
    await setPortTime('2027-06-01 05:15');

    expect((await getEntry(driver, first)).status).toBe('expired');
    expect((await getEntry(otherDriver, second)).status).toBe('offered');
  });

  test('an expired offer cannot be claimed before the sweep has run', async () => {
    await server.clock.moveTo(new Date(parsePortTime('2027-06-01 05:15')));

    expectError(await postClaim(), 'offer_unavailable');
  });

  test('a claim cancelled at 05:08 stays claimed, and the next offer lasts until 05:23', async () => {
    await setPortTime('2027-06-01 05:02');
    const [booking] = (await postClaim()).body.bookings;
    await setPortTime('2027-06-01 05:08');

    await postCancellation(driver, booking);

    expect(await getEntry(driver, first)).toMatchObject({
      status: 'claimed',
      bookingId: booking.id,
    });
    expect(await getEntry(otherDriver, second)).toMatchObject({
      status: 'offered',
      offerExpiresAt: parsePortTime('2027-06-01 05:23'),
    });
  });

  test('a declined claim keeps the offer for another card', async () => {
    expectError(
      await postClaim({ payment: buildCardPayment(TEST_CARDS.declined) }),
      'payment_refused',
    );

    expect(await getEntry(driver, first)).toMatchObject({ status: 'offered', bookingId: null });
    expect((await postClaim()).status).toBe(201);
  });

  test('a claim for other times is refused', async () => {
    const response = await postClaim(buildStay('2027-06-01', '08:00', '12:00'));

    expectError(response, 'validation_failed', { fields: { waitlistEntryId: 'invalid' } });
  });

  test("another user's offer cannot be claimed", async () => {
    expectError(await postCheckout(otherDriver, zone, { waitlistEntryId: first.id }), 'not_found');
  });

  test('declining an offer passes it on', async () => {
    await driver.delete(`/waitlist/${first.id}`);

    expect((await getEntry(otherDriver, second)).status).toBe('offered');
  });
});

test('an offer stays claimable past the hour in which its stay starts', async () => {
  const entry = await joinWaitlist(driver, zone);
  await freeSpaceAt('2027-06-01 08:55');
  await setPortTime('2027-06-01 09:09');

  expect((await postCheckout(driver, zone, { waitlistEntryId: entry.id })).status).toBe(201);
});

test('a claim in an approval zone makes a request', async () => {
  await staff.patch(`/zones/${zone.id}`, { mode: 'approval' });
  const entry = await joinWaitlist(driver, zone);
  await freeSpaceAt('2027-06-01 05:00');

  const { booking, payment } = await bookStay(driver, zone, { waitlistEntryId: entry.id });

  expect([booking.status, payment.status]).toEqual(['pending_approval', 'authorized']);
});

describe('"Book it for me"', () => {
  /** Saves the card by paying for another stay, which charges STAY_TOTAL_CENTS. */
  async function joinWithAutoBook(cardNumber, maxTotalCents) {
    const payment = { ...buildCardPayment(cardNumber), save: true };
    await bookStay(driver, zone, { ...buildStay('2027-06-09', '08:00', '11:00'), payment });
    const [{ id: methodId }] = await queryRows(server, 'select id from payment_methods');
    return joinWaitlist(driver, zone, { autoBook: { methodId, plate: 'AUTO1', maxTotalCents } });
  }

  test('books the offer with the saved method', async () => {
    const entry = await joinWithAutoBook(TEST_CARDS.pays, STAY_TOTAL_CENTS);

    await freeSpaceAt('2027-06-01 05:00');
    await server.runDueWork();

    const { bookingId } = await getEntry(driver, entry);
    expect(await getBooking(driver, { id: bookingId })).toMatchObject({
      status: 'confirmed',
      plate: 'AUTO1',
      ...STAY,
    });
    expect(await getNetChargedCents(server)).toBe(2 * STAY_TOTAL_CENTS);
  });

  test.each([
    ['the payment is declined', TEST_CARDS.declinedWhenSaved, STAY_TOTAL_CENTS],
    ['the price exceeds the limit', TEST_CARDS.pays, STAY_TOTAL_CENTS - 1],
  ])('leaves the ordinary offer when %s', async (_name, cardNumber, maxTotalCents) => {
    const entry = await joinWithAutoBook(cardNumber, maxTotalCents);

    await freeSpaceAt('2027-06-01 05:00');
    await server.runDueWork();

    expect((await getEntry(driver, entry)).status).toBe('offered');
    expect(await listNoticePayloads(server, driver, 'auto_book_failed')).toHaveLength(1);
    expect(await getNetChargedCents(server)).toBe(STAY_TOTAL_CENTS);
  });

  test('confirms a charge whose outcome was unknown', async () => {
    const entry = await joinWithAutoBook(TEST_CARDS.pays, STAY_TOTAL_CENTS);
    faults.hideOutcome('chargePayment');
    await freeSpaceAt('2027-06-01 05:00');
    await server.runDueWork();

    faults.clear();
    await setPortTime('2027-06-01 05:01');

    const { bookingId } = await getEntry(driver, entry);
    expect((await getBooking(driver, { id: bookingId })).status).toBe('confirmed');
  });
});
