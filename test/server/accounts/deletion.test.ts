import { describe, expect, test } from 'vitest';
import { payments } from '@/server/features/payments/tables';
import { isSignedIn, PASSWORD, postSignIn, signInAgain, signUp } from '@/test/support/accounts';
import {
  bookStay,
  buildBankPayment,
  buildCardPayment,
  buildStay,
  buildZoneInput,
  parsePortTime,
  postWaitlistEntry,
  STAY_TOTAL_CENTS,
} from '@/test/support/parking';
import { setUpTestServer } from '@/test/support/setUpTestServer';

const server = setUpTestServer();
const AFTER_STAY = parsePortTime('2027-06-03 12:00');

async function expectRefusal(client, expectedBlockers) {
  const { status, body } = await client.delete('/me');
  expect([status, body.error.code]).toEqual([409, 'account_in_use']);
  const blockers = Object.entries(body.error.details).filter(([, value]) => value);
  expect(Object.fromEntries(blockers)).toEqual(expectedBlockers);
  expect((await client.get('/me/deletion-blockers')).body).toEqual(body.error.details);
}

/** Searches every table, so that a new table with personal details fails the erasure test. */
async function listTablesMatching(pattern) {
  const pool = server.context.db.$client;
  const { rows } = await pool.query(
    `select tablename from pg_tables where schemaname in ('public', 'graphile_worker')
     and query_to_xml(format('table %I.%I', schemaname, tablename), false, false, '')::text ~* $1
     order by tablename`,
    [pattern],
  );
  return rows.map(({ tablename }) => tablename);
}

describe('deletion is refused', () => {
  test('with an upcoming booking', async () => {
    const ana = await server.createUser();
    await bookStay(ana, await server.createZone());

    await expectRefusal(ana, { liveBookingCount: 1 });
  });

  test('with a truck that has overstayed', async () => {
    const ana = await server.createUser();
    const staff = await server.createUser({ role: 'staff' });
    const { booking } = await bookStay(ana, await server.createZone());
    await server.setClock(booking.start);
    await staff.post(`/gate/bookings/${booking.id}/check-in`);
    await server.setClock(AFTER_STAY);

    await expectRefusal(ana, { liveBookingCount: 1 });
  });

  test('with a pending request', async () => {
    const ana = await server.createUser();
    await bookStay(ana, await server.createZone({ mode: 'approval' }));

    await expectRefusal(ana, { pendingRequestCount: 1 });
  });

  test('with a returned debit', async () => {
    const ana = await server.createUser();
    const { booking } = await bookStay(ana, await server.createZone(), {
      payment: buildBankPayment(),
    });
    await server.setClock(AFTER_STAY);
    await server.resolveAchDebit(booking.orderNo, 'return');

    await expectRefusal(ana, { owedCents: STAY_TOTAL_CENTS });
  });

  test('until a debit and its refund have settled', async () => {
    const ana = await server.createUser();
    const { booking } = await bookStay(ana, await server.createZone(), {
      payment: buildBankPayment(),
    });
    await ana.post(`/bookings/${booking.id}/cancel`, { scope: 'one' });
    await expectRefusal(ana, { unsettledPaymentCount: 1, unsettledRefundCount: 1 });

    await server.resolveAchDebit(booking.orderNo, 'settle');
    await server.runDueWork();

    expect((await ana.delete('/me')).status).toBe(204);
  });

  test('for the last staff member', async () => {
    await expectRefusal(await server.createUser({ role: 'staff' }), { isLastStaffMember: true });
  });
});

test('a deleted account is signed out and cannot sign in', async () => {
  const ana = await signUp(server);

  await ana.delete('/me');

  expect(await isSignedIn(ana)).toBe(false);
  expect((await postSignIn(server, { password: PASSWORD })).status).toBe(401);
});

test('the address of a deleted account can sign up as a new account', async () => {
  const ana = await signUp(server);
  await ana.delete('/me');

  expect((await signUp(server)).user.id).not.toBe(ana.user.id);
});

test("a deleted account's offer goes to the next waitlist entry", async () => {
  const zone = await server.createZone();
  const [holder, first, second] = [
    await server.createUser(),
    await server.createUser(),
    await server.createUser(),
  ];
  const { booking } = await bookStay(holder, zone);
  await postWaitlistEntry(first, zone);
  await postWaitlistEntry(second, zone);
  await holder.post(`/bookings/${booking.id}/cancel`, { scope: 'one' });

  await first.delete('/me');

  expect((await second.get('/waitlist')).body.items).toMatchObject([{ status: 'offered' }]);
});

test('saved methods are removed at the processor', async () => {
  const countMethods = async () =>
    (await server.context.db.$client.query('table dev.processor_methods')).rowCount;
  const ana = await server.createUser();
  await ana.post('/payment-methods', buildCardPayment());
  expect(await countMethods()).toBe(1);

  await ana.delete('/me');
  await server.runDueWork();

  expect(await countMethods()).toBe(0);
});

test('payments stay, and only an ACH debit keeps its proof of consent', async () => {
  const ana = await server.createUser();
  const zone = await server.createZone();
  await bookStay(ana, zone, { payment: { ...buildCardPayment(), save: true } });
  const { booking } = await bookStay(ana, zone, {
    ...buildStay('2027-06-02', '08:00', '11:00'),
    payment: buildBankPayment(),
  });
  await server.resolveAchDebit(booking.orderNo, 'settle');
  await server.setClock(AFTER_STAY);

  await ana.delete('/me');

  expect(await server.context.db.select().from(payments).orderBy(payments.sequence)).toMatchObject([
    { amountCents: STAY_TOTAL_CENTS, methodRef: null, consent: null },
    { amountCents: STAY_TOTAL_CENTS, methodRef: null, consent: { acceptedAt: expect.any(String) } },
  ]);
});

test('no table keeps a personal detail', async () => {
  const personalDetails = 'zebulon|5625550177|ZEB00|argon2';
  const staff = await server.createUser({ role: 'staff' });
  const owner = await signUp(server, {
    role: 'dispatcher',
    email: 'zebulon@example.com',
    name: 'Zebulon Ortiz',
    company: 'Zebulon Freight',
    phone: '+15625550177',
    defaultPlate: 'ZEB001',
  });
  const zone = await server.createZone();
  const truck = { plate: 'ZEB002', equipment: 'chassis40' };
  await owner.post('/fleet/drivers', { name: 'Zebulon Jr', phone: '+15625550177' });
  await owner.post('/fleet/trucks', truck);
  const { booking } = await bookStay(owner, zone, {
    plate: undefined,
    trucks: [{ ...truck, driverName: 'Zebulon Jr' }],
    reference: 'Zebulon load 7',
  });
  await owner.patch(`/bookings/${booking.id}`, { plate: 'ZEB003' });
  const method = (await owner.post('/payment-methods', buildCardPayment())).body;
  await postWaitlistEntry(owner, zone, {
    autoBook: { methodId: method.id, plate: 'ZEB004', maxTotalCents: 5000 },
  });
  const approvalZone = await server.createZone({ name: 'Hazmat Lot', mode: 'approval' });
  const request = (await bookStay(owner, approvalZone, { plate: 'ZEB005' })).booking;
  await staff.post(`/approvals/${request.id}/reject`, { reason: 'Zebulon has no permit' });
  await server.setClock(AFTER_STAY);
  expect(await listTablesMatching(personalDetails)).toEqual([
    'booking_events',
    'bookings',
    'notices',
    'roster_drivers',
    'roster_trucks',
    'staff_actions',
    'users',
    'waitlist_entries',
  ]);

  await owner.delete('/me');

  expect(await listTablesMatching(personalDetails)).toEqual([]);
});

test("the action log keeps a deleted staff member's actions without their name", async () => {
  const staff = await server.createUser({ role: 'staff' });
  const { user } = await signUp(server);
  await staff.post('/staff/members', { email: user.email });
  const member = await signInAgain(server);
  await member.post('/zones', buildZoneInput());

  await member.delete('/me');

  expect((await staff.get('/staff/actions')).body.items).toMatchObject([
    { action: 'zone_created', staffName: '' },
    { action: 'staff_appointed', subjectLabel: '' },
  ]);
});
