import { expect, test } from 'vitest';
import { setUpTestServer } from '@/test/support/setUpTestServer';
import { driverOperations } from './driverOperations';
import {
  assertCapacityInvariants,
  assertMoneyInvariants,
  assertNothingOverdue,
} from './invariants';
import { readLotState } from './lotState';
import { createRandom } from './random';
import { staffOperations } from './staffOperations';

const SEED = process.env.MODEL_SEED ?? '1';
const ROUND_COUNT = 100;
const CONCURRENT_ROUND_COUNT = 15;
const OPERATIONS_PER_ROUND = 20;
const ROUNDS_PER_MONEY_CHECK = 25;
const TIMEOUT_MS = 600_000;

const server = setUpTestServer({ environment: { PAYMENTS_PER_TEN_MINUTES: '1000000' } });

async function planDebitOutcome({ random }, outcome) {
  const debits = (await server.processor.listBookEntries()).filter(
    ({ isAch, status }) => isAch && status !== 'failed',
  );
  const debit = random.drawItem(debits.slice(-8));
  return debit && { send: () => server.resolveAchDebit(debit.orderNo, outcome), refusals: {} };
}

const OPERATIONS = {
  ...driverOperations,
  ...staffOperations,
  settleDebit: (model) => planDebitOutcome(model, 'settle'),
  returnDebit: (model) => planDebitOutcome(model, 'return'),
};

/** Every other operation has the weight 1. */
const WEIGHTS = {
  bookStay: 6,
  requestStay: 3,
  joinWaitlist: 4,
  claimOffer: 3,
  cancelBooking: 4,
  extendBooking: 3,
  approveRequest: 2,
  checkIn: 3,
  checkOut: 2,
  resizeZone: 2,
};
const WEIGHTED_NAMES = Object.keys(OPERATIONS).flatMap((name) =>
  Array(WEIGHTS[name] ?? 1).fill(name),
);

async function createModel() {
  const zones = [
    { totalSpaces: 3 },
    { totalSpaces: 2, sizes: ['chassis40'], cancelWindowHours: 0 },
    { totalSpaces: 3, mode: 'approval' },
  ];
  for (const [index, fields] of zones.entries()) {
    // Zones are processed in id order, so fixed ids keep a run reproducible.
    await server.createZone({
      ...fields,
      id: `00000000-0000-4000-8000-00000000000${index}`,
      name: `Zone ${index}`,
    });
  }
  const notifyPrefs = { waitlist: false, bookingStatus: false, reminders: false };
  const clients = new Map();
  for (let index = 0; index < 4; index++) {
    const client = await server.createUser({ role: 'dispatcher', notifyPrefs });
    clients.set(client.user.id, client);
  }
  return {
    clients,
    staff: await server.createUser({ role: 'staff', notifyPrefs }),
    random: createRandom(SEED),
  };
}

async function drawOperation(model, state) {
  for (;;) {
    const name = model.random.drawItem(WEIGHTED_NAMES);
    const operation = await OPERATIONS[name]({ ...model, state });
    if (operation) return { name, ...operation };
  }
}

/** Runs the due work at `instant`, checks the invariants and returns the new state. */
async function advanceClock(instant) {
  await server.setClock(instant);
  const state = await readLotState(server);
  assertCapacityInvariants(state);
  assertNothingOverdue(state);
  return state;
}

test(
  `random operations get the predicted answers and keep the invariants (MODEL_SEED=${SEED})`,
  { timeout: TIMEOUT_MS },
  async () => {
    const model = await createModel();
    const acceptedNames = new Set();
    let state = await readLotState(server);

    for (let round = 1; round <= ROUND_COUNT; round++) {
      for (let index = 0; index < OPERATIONS_PER_ROUND; index++) {
        const { name, send, refusals } = await drawOperation(model, state);
        const expectedCodes = Object.keys(refusals).filter((code) => refusals[code]);

        const outcome = (await send()).body.error?.code ?? 'accepted';

        expect(
          expectedCodes.length > 0 ? expectedCodes : ['accepted'],
          `${name} in round ${round}`,
        ).toContain(outcome);
        if (outcome === 'accepted') acceptedNames.add(name);
        state = await readLotState(server);
        assertCapacityInvariants(state);
      }
      state = await advanceClock(state.now + model.random.drawDuration(0, 6));
      if (round % ROUNDS_PER_MONEY_CHECK === 0) await assertMoneyInvariants(server);
    }

    expect(acceptedNames).toEqual(new Set(Object.keys(OPERATIONS)));
  },
);

test(
  `operations that race each other and the sweeps keep the invariants (MODEL_SEED=${SEED})`,
  { timeout: TIMEOUT_MS },
  async () => {
    const model = await createModel();
    let state = await readLotState(server);

    for (let round = 1; round <= CONCURRENT_ROUND_COUNT; round++) {
      const operations = [];
      while (operations.length < OPERATIONS_PER_ROUND)
        operations.push(await drawOperation(model, state));
      const nextInstant = state.now + model.random.drawDuration(0, 3);
      await server.clock.moveTo(new Date(nextInstant));

      const [, ...responses] = await Promise.all([
        server.runDueWork(),
        ...operations.map(({ send }) => send()),
      ]);

      expect(responses.filter(({ status }) => status >= 500)).toEqual([]);
      state = await advanceClock(nextInstant);
    }

    await assertMoneyInvariants(server);
  },
);
