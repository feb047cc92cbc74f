import { parse } from 'csv-parse/sync';
import { beforeEach, expect, test } from 'vitest';
import { TEST_CARDS } from '@/dev/server/testCards';
import { sumRows } from '@/server/db/rows';
import {
  bookStay,
  buildBankPayment,
  buildCardPayment,
  parsePortTime,
  postCheckout,
  SERIES,
} from '@/test/support/parking';
import { setUpTestServer } from '@/test/support/setUpTestServer';

const server = setUpTestServer();
let dispatcher, zone;

beforeEach(async () => {
  dispatcher = await server.createUser({ role: 'dispatcher' });
  zone = await server.createZone({ totalSpaces: 25 });
});

function bookFleet(truckCount, truckFields = {}) {
  const trucks = Array.from({ length: truckCount }, (_, index) => ({
    plate: `TRK${index}`,
    driverName: 'Iñaki Peña',
    reference: `LOAD-${index}`,
    ...truckFields,
  }));
  return bookStay(dispatcher, zone, { plate: undefined, trucks });
}

async function getStatement(month, query?) {
  return (await dispatcher.get(`/statements/${month}`, query)).body;
}

async function getCsvRecords(month) {
  return parse((await dispatcher.get(`/statements/${month}.csv`)).body, {
    bom: true,
    columns: true,
  });
}

test('the CSV has a line for a charge and a negative line for its refund', async () => {
  const { booking } = await bookFleet(1);
  await dispatcher.post(`/bookings/${booking.id}/cancel`);

  const description = {
    Date: '2027-05-31 12:00',
    Order: booking.orderNo,
    Zone: 'Pier Lot',
    Plate: 'TRK0',
    Driver: 'Iñaki Peña',
    Reference: 'LOAD-0',
    Start: '2027-06-01 08:00',
    End: '2027-06-01 11:00',
    Method: 'Visa •••• 4242',
  };
  expect(await getCsvRecords('2027-05')).toEqual([
    { ...description, Type: 'Charge', Tax: '1.54', Amount: '16.54' },
    { ...description, Type: 'Refund', Tax: '-1.54', Amount: '-16.54' },
  ]);
});

test("the lines, the totals and the processor's books agree to the cent", async () => {
  const { bookings } = await bookFleet(10);
  for (const { id } of bookings.slice(0, 2)) {
    await dispatcher.post(`/bookings/${id}/extend`, {
      end: parsePortTime('2027-06-01 12:00'),
      payment: buildCardPayment(),
    });
  }
  await dispatcher.post(`/bookings/${bookings[0].id}/cancel`);
  const debit = await bookStay(dispatcher, zone, { ...SERIES, payment: buildBankPayment() });
  await dispatcher.post(`/bookings/${debit.bookings[3].id}/cancel`);
  await server.resolveAchDebit(debit.payment.orderNo, 'return');
  await dispatcher.post(`/bookings/${debit.booking.id}/pay`, { payment: buildCardPayment() });
  await server.runDueWork();

  const entries = (await server.processor.listBookEntries()).filter(
    ({ status }) => status === 'succeeded',
  );
  const netCents = sumRows(entries, (entry) => entry.amountCents - entry.refundedCents);
  const { totals, items } = await getStatement('2027-05');
  expect(totals).toEqual({
    chargedCents: 29220,
    refundedCents: 2205,
    returnedCents: 6616,
    netCents,
  });
  expect(sumRows(items, (line) => line.amountCents)).toBe(netCents);
  expect(sumRows(await getCsvRecords('2027-05'), (record) => Math.round(record.Amount * 100))).toBe(
    netCents,
  );
});

test('a month follows port time, and a refund counts in its own month', async () => {
  await server.setClock(parsePortTime('2027-05-31 23:59'));
  const { booking } = await bookFleet(1);
  await server.setClock(parsePortTime('2027-06-01 00:00'));
  await dispatcher.post(`/bookings/${booking.id}/cancel`);

  expect((await getStatement('2027-05')).totals.netCents).toBe(1654);
  expect((await getStatement('2027-06')).totals.netCents).toBe(-1654);
});

test('the refund of a debit appears once the debit has settled', async () => {
  const { booking } = await bookStay(dispatcher, zone, { payment: buildBankPayment() });
  await dispatcher.post(`/bookings/${booking.id}/cancel`);
  await server.setClock(parsePortTime('2027-06-03 09:00'));

  await server.resolveAchDebit(booking.orderNo, 'settle');

  expect((await getStatement('2027-05')).items).toMatchObject([{ kind: 'charge' }]);
  expect((await getStatement('2027-06')).items).toMatchObject([{ kind: 'refund' }]);
});

test('authorizations and declines are not on the statement', async () => {
  await postCheckout(dispatcher, zone, { payment: buildCardPayment(TEST_CARDS.declined) });
  await bookStay(dispatcher, await server.createZone({ name: 'Hazmat Pad', mode: 'approval' }));

  expect(await getStatement('2027-05')).toMatchObject({ items: [], totals: { netCents: 0 } });
});

test("another user's payments are not on the statement", async () => {
  await bookStay(await server.createUser({ role: 'dispatcher' }), zone);

  expect(await getCsvRecords('2027-05')).toEqual([]);
});

test('pages cover each line once', async () => {
  await bookFleet(3);

  const firstPage = await getStatement('2027-05', { limit: 2 });
  const secondPage = await getStatement('2027-05', { limit: 2, cursor: firstPage.nextCursor });

  expect([...firstPage.items, ...secondPage.items].map(({ plate }) => plate)).toEqual([
    'TRK0',
    'TRK1',
    'TRK2',
  ]);
  expect(secondPage.nextCursor).toBeUndefined();
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)'])('the reference %s stays text', async (reference) => {
  await bookFleet(1, { reference });

  expect(await getCsvRecords('2027-05')).toMatchObject([{ Reference: `'${reference}` }]);
});

test('text with a semicolon stays in one cell', async () => {
  await bookFleet(1, { reference: 'A;=1+1' });

  expect(String((await dispatcher.get('/statements/2027-05.csv')).body)).toContain(',"A;=1+1",');
});

test.each(['2027-13', '2027-6', '0000-01', 'June.csv'])(
  'the month %s is not found',
  async (month) => {
    expect((await dispatcher.get(`/statements/${month}`)).status).toBe(404);
  },
);

test('pages of charges and refunds at different times follow one another', async () => {
  for (const hour of [13, 14, 15]) {
    await server.setClock(parsePortTime(`2027-05-31 ${hour}:00`));
    const { booking } = await bookFleet(1);
    await server.setClock(parsePortTime(`2027-05-31 ${hour}:30`));
    await dispatcher.post(`/bookings/${booking.id}/cancel`, { scope: 'one' });
  }
  const expectedLines = (await getStatement('2027-05')).items;

  const pages = [await getStatement('2027-05', { limit: 1 })];
  while (pages.at(-1).nextCursor) {
    pages.push(await getStatement('2027-05', { limit: 1, cursor: pages.at(-1).nextCursor }));
  }

  expect(pages.flatMap(({ items }) => items)).toEqual(expectedLines);
  expect(pages).toHaveLength(6);
});

test('an invalid cursor is refused', async () => {
  expect((await getStatement('2027-05', { cursor: '-1' })).error.fields).toEqual({
    cursor: 'invalid',
  });
});

test('a signed link downloads the CSV', async () => {
  await bookFleet(1);

  const response = await fetch((await dispatcher.post('/statements/2027-05/link')).body.url);

  expect(response.headers.get('content-disposition')).toBe(
    'attachment; filename="drayside-2027-05.csv"',
  );
  expect(await response.text()).toContain('LOAD-0');
});
