import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { TEST_BANK_ACCOUNT, TEST_CARDS } from '@/dev/server/testCards';
import { buildErrorReply } from '@/test/support/hyperswitch/server';
import { setUpWithHyperswitch } from '@/test/support/hyperswitch/setUpWithHyperswitch';
import {
  buildBankPayment,
  buildCardPayment,
  parsePortTime,
  postCheckout,
} from '@/test/support/parking';

const { server, hyperswitch } = setUpWithHyperswitch({ HYPERSWITCH_TIMEOUT_MS: '1500' });

const SPACED_CARD_NUMBER = '4242 4242 4242 4242';
const SECRET_NUMBERS = [
  ...Object.values(TEST_CARDS),
  ...Object.values(TEST_BANK_ACCOUNT),
  SPACED_CARD_NUMBER,
];
const SECRET_PATTERN = new RegExp([...SECRET_NUMBERS, 'cvc"'].join('|'), 'g');
const QUOTED_NUMBERS = `Cannot process ${SECRET_NUMBERS.join(', ')}`;
const NEW_METHODS = [buildCardPayment(SPACED_CARD_NUMBER), buildBankPayment()];

/** Every row of every table in every schema, which includes the job queue and the outbox. */
async function dumpDatabase() {
  const { rows } = await server.context.db.$client.query(
    `select query_to_xml(format('table %I.%I', schemaname, tablename), false, true, '') as content
     from pg_tables where schemaname not in ('pg_catalog', 'information_schema')`,
  );
  return rows.map(({ content }) => content).join('');
}

/** Sends each of `methods` to an instant checkout, a request and the saved methods. */
async function sendMethods(methods) {
  const instantZone = await server.createZone({ totalSpaces: 5 });
  const approvalZone = await server.createZone({
    name: 'Hazmat Pad',
    totalSpaces: 5,
    mode: 'approval',
  });
  const senders = methods.flatMap((method) => [
    (user) => postCheckout(user, instantZone, { payment: { ...method, save: true } }),
    (user) => postCheckout(user, approvalZone, { payment: method }),
    (user) => user.post('/payment-methods', method),
  ]);
  return Promise.all(senders.map(async (send) => send(await server.createUser())));
}

async function findLeaks(responses) {
  const dumpWithQueuedJobs = await dumpDatabase();
  await server.setClock(parsePortTime('2027-05-31 12:20'));
  const texts = [
    dumpWithQueuedJobs,
    await dumpDatabase(),
    ...server.logLines,
    JSON.stringify(responses),
  ];
  return texts.join('\n').match(SECRET_PATTERN) ?? [];
}

test('the check finds a number in the job queue', async () => {
  await server.context.db.$client.query(
    `select graphile_worker.add_job('remove_payment_method', $1)`,
    [{ userId: randomUUID(), methodRef: TEST_CARDS.pays }],
  );

  expect(await findLeaks([])).toContain(TEST_CARDS.pays);
});

test('a successful payment leaks no number', async () => {
  const responses = await sendMethods(NEW_METHODS);

  expect(JSON.stringify(hyperswitch.requests)).toContain(TEST_CARDS.pays);
  expect(await findLeaks(responses)).toEqual([]);
});

test('a refused card leaks no number', async () => {
  const methods = [TEST_CARDS.declined, TEST_CARDS.needsAuthentication].map(buildCardPayment);

  expect(await findLeaks(await sendMethods(methods))).toEqual([]);
});

test.each([
  ['a 500', { mode: 'error' }],
  ['a lost reply', { mode: 'disconnect', timing: 'after' }],
  ['a timeout', { mode: 'hang' }],
  ['an error that quotes the request', { mode: buildErrorReply(400, 'IR_06', QUOTED_NUMBERS) }],
  ['a malformed reply that quotes the request', { mode: { status: 200, body: QUOTED_NUMBERS } }],
  [
    'a decline that quotes the request',
    { mode: { status: 200, body: { status: 'failed', error_message: QUOTED_NUMBERS } } },
  ],
])('%s from the switch leaks no number', async (_name, fault) => {
  hyperswitch.addFaults(...Array(6).fill({ operation: 'createPayment', ...fault }));

  expect(await findLeaks(await sendMethods(NEW_METHODS))).toEqual([]);
});

test('an invalid or malformed request leaks no number', async () => {
  const driver = await server.createUser();
  const responses = [
    await driver.post('/payment-methods', { card: { ...buildCardPayment().card, expMonth: 13 } }),
    await driver.post('/payment-methods', JSON.stringify(buildBankPayment()).slice(0, -1)),
  ];

  expect(responses.map(({ status }) => status)).toEqual([400, 400]);
  expect(await findLeaks(responses)).toEqual([]);
});

test('a database failure leaks no number', async ({ onTestFinished }) => {
  const pool = server.context.db.$client;
  await pool.query('alter table payments add constraint always_fails check (false)');
  onTestFinished(() => pool.query('alter table payments drop constraint always_fails'));

  const responses = await sendMethods(NEW_METHODS);

  expect(responses[0].status).toBe(500);
  expect(await findLeaks(responses)).toEqual([]);
});
