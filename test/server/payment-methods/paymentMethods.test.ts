import { beforeEach, expect, test } from 'vitest';
import { MAX_PAYMENT_METHODS } from '@/contract/paymentMethods';
import { TEST_CARDS } from '@/dev/server/testCards';
import { setUpWithHyperswitch } from '@/test/support/hyperswitch/setUpWithHyperswitch';
import {
  bookStay,
  buildBankPayment,
  buildCardPayment,
  postWaitlistEntry,
} from '@/test/support/parking';

const { server, hyperswitch } = setUpWithHyperswitch();
const MASTERCARD = buildCardPayment('5555555555554444');
let driver;

beforeEach(async () => {
  driver = await server.createUser();
});

async function addMethod(input = buildCardPayment()) {
  return (await driver.post('/payment-methods', input)).body;
}

async function listMethods() {
  return (await driver.get('/payment-methods')).body.items;
}

test('the first saved method is the default', async () => {
  await addMethod(buildCardPayment('4242 4242 4242 4242'));
  await addMethod(buildBankPayment());

  expect(await listMethods()).toMatchObject([
    { type: 'card', label: 'Visa', last4: '4242', isDefault: true },
    { type: 'ach', label: 'ACH', last4: '6789', isDefault: false },
  ]);
});

test('a saved method pays for a booking', async () => {
  const method = await addMethod(MASTERCARD);

  const { payment } = await bookStay(driver, await server.createZone(), {
    payment: { methodId: method.id },
  });

  expect(payment).toMatchObject({ status: 'succeeded', method: 'Mastercard •••• 4444' });
});

test('saving one card twice at once keeps one method', async () => {
  await Promise.all([addMethod(), addMethod()]);

  expect(await listMethods()).toHaveLength(1);
});

test('a declined card is not saved', async () => {
  const { error } = await addMethod(buildCardPayment(TEST_CARDS.declined));

  expect(error).toMatchObject({
    code: 'payment_refused',
    details: { reason: 'Your card was declined.' },
  });
  expect(await listMethods()).toEqual([]);
});

test('repeated declines are rate limited', async () => {
  for (let index = 0; index < 20; index++) await addMethod(buildCardPayment(TEST_CARDS.declined));

  expect((await addMethod()).error.code).toBe('rate_limited');
});

test.each([
  [{}, { card: 'required' }],
  [{ ...MASTERCARD, ...buildBankPayment() }, { bank: 'invalid' }],
  [buildCardPayment('4242424242424241'), { 'card.number': 'invalid_card_number' }],
  [{ card: { ...MASTERCARD.card, expMonth: 4, expYear: 27 } }, { 'card.expMonth': 'card_expired' }],
  [
    { bank: { ...buildBankPayment().bank, consent: false } },
    { 'bank.consent': 'consent_required' },
  ],
])('invalid input %# names its field', async (input, expectedFields) => {
  expect((await addMethod(input)).error.fields).toEqual(expectedFields);
});

test('a method is saved when only the reply was lost', async () => {
  hyperswitch.addFaults({ operation: 'createPayment', mode: 'disconnect', timing: 'after' });

  expect(await addMethod()).toMatchObject({ last4: '4242' });
});

test('an unreachable switch saves nothing', async () => {
  hyperswitch.addFaults({ operation: 'createPayment', mode: 'error' });

  expect((await addMethod()).error.code).toBe('method_not_saved');
  expect(await listMethods()).toEqual([]);
});

test('a setup without a reference from the vault is refused', async () => {
  hyperswitch.addFaults({
    operation: 'createPayment',
    mode: { status: 200, body: { status: 'succeeded', payment_method_id: null } },
  });

  expect((await addMethod()).error.details.kind).toBe('processor_error');
});

test('the number of methods is limited', async () => {
  for (let index = 0; index < MAX_PAYMENT_METHODS; index++) {
    await addMethod({ bank: { ...buildBankPayment().bank, accountNumber: String(5000 + index) } });
  }

  expect((await addMethod()).error.code).toBe('method_limit_reached');
});

test('another method can be made the default', async () => {
  await addMethod();
  const second = await addMethod(MASTERCARD);

  await driver.post(`/payment-methods/${second.id}/default`);

  expect(await listMethods()).toMatchObject([{ isDefault: false }, { isDefault: true }]);
});

test('removing the default promotes the newest method', async () => {
  const first = await addMethod();
  await addMethod(buildBankPayment());
  await addMethod(MASTERCARD);

  await driver.delete(`/payment-methods/${first.id}`);

  expect(await listMethods()).toMatchObject([
    { isDefault: false },
    { last4: '4444', isDefault: true },
  ]);
});

test('a removed method is deleted at the switch, also after a failure', async () => {
  const method = await addMethod();
  hyperswitch.addFaults({ operation: 'deleteMethod', mode: 'error' });

  await driver.delete(`/payment-methods/${method.id}`);
  await server.runDueWork();
  await server.runDueWork();

  expect(hyperswitch.books.methods.size).toBe(0);
});

test('a method stays until its pending request is withdrawn', async () => {
  const method = await addMethod();
  const { booking } = await bookStay(driver, await server.createZone({ mode: 'approval' }), {
    payment: { methodId: method.id },
  });

  expect((await driver.delete(`/payment-methods/${method.id}`)).body.error).toMatchObject({
    code: 'method_in_use',
    details: { orderNos: [booking.orderNo], waitlistEntryIds: [] },
  });
  await driver.post(`/bookings/${booking.id}/cancel`);
  expect((await driver.delete(`/payment-methods/${method.id}`)).status).toBe(204);
});

test('a method stays until its "Book it for me" entry is left', async () => {
  const method = await addMethod();
  const zone = await server.createZone();
  await bookStay(await server.createUser(), zone);
  const autoBook = { methodId: method.id, plate: '8ABC123', maxTotalCents: 5000 };
  const { body: entry } = await postWaitlistEntry(driver, zone, { autoBook });

  expect((await driver.delete(`/payment-methods/${method.id}`)).body.error.details).toEqual({
    orderNos: [],
    waitlistEntryIds: [entry.id],
  });
  await driver.delete(`/waitlist/${entry.id}`);
  expect((await driver.delete(`/payment-methods/${method.id}`)).status).toBe(204);
});

test("another user's method cannot be seen or changed", async () => {
  const method = await addMethod();
  const otherUser = await server.createUser();

  expect((await otherUser.get('/payment-methods')).body.items).toEqual([]);
  expect((await otherUser.post(`/payment-methods/${method.id}/default`)).status).toBe(404);
  expect((await otherUser.delete(`/payment-methods/${method.id}`)).status).toBe(404);
});
