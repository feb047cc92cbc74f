import { describe, expect, test } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/contract/rules/portTime';
import {
  getNetChargedCents,
  postApproval,
  postCancellation,
  postExtension,
  postRejection,
  postRepayment,
  setUpLot,
} from '@/test/support/lot';
import { bookStay, buildBankPayment, buildStay, postCheckout } from '@/test/support/parking';
import { postWebhook } from '@/test/support/processorFaults';

const { server, faults, driver, staff, zone } = setUpLot();

// Far enough ahead for an authorization to lapse and for recovery to finish.
const LATE_STAY = buildStay('2027-06-20', '08:00', '11:00');
const BY_BANK = { payment: buildBankPayment() };

const advanceClock = (durationMs) => server.setClock(server.clock.now().getTime() + durationMs);
const createApprovalZone = () => server.createZone({ name: 'Approval Lot', mode: 'approval' });
const createBooking = async (target, fields = {}) =>
  (await bookStay(driver, target, { ...LATE_STAY, ...fields })).booking;

function prepareCheckout(target, fields = {}) {
  return () => postCheckout(driver, target, { ...LATE_STAY, ...fields }, 'key-1');
}

async function prepareDecision(postDecision, fields = {}) {
  const booking = await createBooking(await createApprovalZone(), fields);
  return () => postDecision(staff, booking);
}

/**
 * `prepare` resolves with the user's action, and `calls` are the processor calls that it causes.
 * `status`, `netCents` and `heldCents` describe the end state once the action has succeeded.
 */
const FLOWS = {
  'card checkout': {
    calls: ['chargePayment'],
    prepare: () => prepareCheckout(zone),
    status: 'confirmed',
    netCents: 1654,
  },
  'ACH checkout': {
    calls: ['chargePayment'],
    prepare: () => prepareCheckout(zone, BY_BANK),
    status: 'confirmed',
    netCents: 1654,
  },
  'card request': {
    calls: ['authorizePayment'],
    prepare: async () => prepareCheckout(await createApprovalZone()),
    status: 'pending_approval',
    heldCents: 1654,
  },
  'ACH request': {
    calls: ['saveMethod'],
    prepare: async () => prepareCheckout(await createApprovalZone(), BY_BANK),
    status: 'pending_approval',
  },
  'card approval': {
    calls: ['capturePayment', 'removeMethod'],
    prepare: () => prepareDecision(postApproval),
    status: 'confirmed',
    netCents: 1654,
  },
  'ACH approval': {
    calls: ['chargePayment'],
    prepare: () => prepareDecision(postApproval, BY_BANK),
    status: 'confirmed',
    netCents: 1654,
  },
  'approval after a lapse': {
    calls: ['capturePayment', 'chargePayment'],
    async prepare() {
      const approveRequest = await prepareDecision(postApproval);
      await advanceClock(8 * DAY_MS);
      return approveRequest;
    },
    status: 'confirmed',
    netCents: 1654,
  },
  rejection: {
    calls: ['voidPayment'],
    prepare: () => prepareDecision(postRejection),
    status: 'rejected',
  },
  'card refund': {
    calls: ['findRefund', 'refundPayment'],
    async prepare() {
      const booking = await createBooking(zone);
      return () => postCancellation(driver, booking);
    },
    status: 'cancelled',
  },
  'deferred ACH refund': {
    calls: ['findPayment', 'refundPayment'],
    async prepare() {
      const booking = await createBooking(zone, BY_BANK);
      await postCancellation(driver, booking);
      return () => server.resolveAchDebit(booking.orderNo, 'settle');
    },
    status: 'cancelled',
  },
  repayment: {
    calls: ['chargePayment'],
    async prepare() {
      const booking = await createBooking(zone, BY_BANK);
      await server.resolveAchDebit(booking.orderNo, 'return');
      return () => postRepayment(driver, booking);
    },
    status: 'confirmed',
    netCents: 1654,
  },
  extension: {
    calls: ['chargePayment'],
    async prepare() {
      const booking = await createBooking(zone);
      return () => postExtension(driver, booking, '2027-06-20 12:00');
    },
    status: 'confirmed',
    netCents: 2205,
  },
};

function startOutage() {
  faults.inject('findPayment', 'before');
  faults.inject('findRefund', 'before');
  throw new Error('Injected outage');
}

const FAULTS = [
  { name: 'fails once before taking effect', timing: 'before', callCount: 1 },
  { name: 'fails once after taking effect', timing: 'after', callCount: 1 },
  { name: 'fails before taking effect and lookups fail', timing: startOutage },
  {
    name: 'fails after taking effect and lookups fail',
    timing: (call) => call().then(startOutage),
  },
  { name: 'times out and takes effect after the retry', timing: 'delayed', callCount: 1 },
];

/** Settles every debit at the processor and lets the scheduled lookups run. */
async function recoverPayments() {
  for (const { orderNo } of await server.processor.listBookEntries())
    await server.processor.resolveAchDebits(orderNo, 'settle');
  await advanceClock(HOUR_MS);
}

async function sendDuplicateWebhooks() {
  for (const { id } of await server.processor.listBookEntries())
    await Promise.all([postWebhook(server, id), postWebhook(server, id)]);
}

/** The lookup, unlike the books, shows a lapsed authorization as voided. */
async function getHeldCents() {
  let heldCents = 0;
  for (const { id, amountCents } of await server.processor.listBookEntries()) {
    if ((await server.processor.findPayment(id)).status === 'authorized') heldCents += amountCents;
  }
  return heldCents;
}

async function readEndState() {
  const { items } = (await driver.get('/bookings')).body;
  return {
    statuses: items.map(({ status }) => status),
    paidForCents: items
      .filter(({ status }) => status === 'confirmed')
      .reduce((sum, { totalCents, owedCents }) => sum + totalCents - owedCents, 0),
    netCents: await getNetChargedCents(server),
    heldCents: await getHeldCents(),
  };
}

describe.each(Object.entries(FLOWS))('%s', (_name, flow) => {
  const { calls, prepare, status, netCents = 0, heldCents = 0 } = flow;
  const cases = calls.flatMap((method) => FAULTS.map((fault) => [method, fault.name, fault]));

  test.each(cases)(
    'charges only for what is booked when %s %s',
    async (method, _faultName, fault) => {
      const sendAction = await prepare();
      faults.reset();
      faults.inject(method, fault.timing, fault.callCount);

      expect((await sendAction()).status).not.toBe(500);
      // Longer than a checkout keeps its space.
      await advanceClock(20 * MINUTE_MS);
      expect(faults.countCalls(method)).toBeGreaterThan(0);

      // Polling alone must restore the balance: no webhook has been sent yet.
      faults.clear();
      await recoverPayments();
      const recovered = await readEndState();
      expect(recovered.netCents).toBe(recovered.paidForCents);

      await sendAction();
      await faults.deliverDelayedCalls();
      await sendDuplicateWebhooks();
      await recoverPayments();
      expect(await readEndState()).toEqual({
        statuses: [status],
        paidForCents: netCents,
        netCents,
        heldCents,
      });
    },
  );
});

test('a charge that arrives after its refusal is refunded without a webhook', async () => {
  faults.inject('chargePayment', 'delayed');
  expect((await postCheckout(driver, zone)).status).toBe(402);

  await faults.deliverDelayedCalls();
  await recoverPayments();

  expect(await server.processor.listBookEntries()).toMatchObject([
    { amountCents: 1654, refundedCents: 1654 },
  ]);
});

test('a refund that the processor refuses is retried', async () => {
  faults.inject('refundPayment', () => ({ status: 'failed' }), 1);
  await postCancellation(driver, await createBooking(zone));
  await server.runDueWork();

  await recoverPayments();

  expect(faults.countCalls('refundPayment')).toBe(2);
  expect(await getNetChargedCents(server)).toBe(0);
});
