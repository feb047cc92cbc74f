import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import {
  createHyperswitchProcessor,
  hyperswitchSettingsSchema,
} from '@/server/adapters/hyperswitch';
import { createLogger } from '@/server/logger';
import { readSettings } from '@/server/settings';
import {
  BANK_SOURCE,
  buildChargeRequest,
  buildRefundRequest,
} from '@/test/support/hyperswitch/processorRequests';
import {
  buildErrorReply,
  signWebhook,
  startHyperswitchServer,
} from '@/test/support/hyperswitch/server';
import { TEST_NOW } from '@/test/support/parking';

const clock = { now: () => new Date(TEST_NOW) };
let hyperswitch, processor, request, logLines;

function readAdapterSettings(environment = {}) {
  return readSettings(hyperswitchSettingsSchema, { ...hyperswitch.environment, ...environment });
}

function createProcessor(environment = {}) {
  const logger = createLogger('warn', { write: (line) => logLines.push(line) });
  return createHyperswitchProcessor(readAdapterSettings(environment), { clock, logger });
}

function parseEvent(content) {
  const { body, headers } = signWebhook({ content });
  return processor.parseWebhook(Buffer.from(body), headers);
}

beforeAll(async () => {
  hyperswitch = await startHyperswitchServer({ clock });
});
afterAll(() => hyperswitch.stop());
beforeEach(() => {
  hyperswitch.reset();
  logLines = [];
  processor = createProcessor();
  request = buildChargeRequest();
});

test.each([
  ['a 500', 'error'],
  ['a dropped connection', 'disconnect'],
  ['a lock', buildErrorReply(422, 'HE_00', 'The resource is busy')],
  ["a proxy's error page", { status: 403, body: '<h1>Forbidden</h1>' }],
  ['a body without a status', { status: 200, body: {} }],
])('%s leaves the outcome of a charge unknown', async (_name, mode) => {
  hyperswitch.addFaults({ operation: 'createPayment', mode });

  await expect(processor.chargePayment(request)).rejects.toThrow();
});

test('a call that hangs times out', async () => {
  hyperswitch.addFaults({ operation: 'deleteMethod', mode: 'hang' });

  await expect(
    createProcessor({ HYPERSWITCH_TIMEOUT_MS: '200' }).removeMethod('pm_1'),
  ).rejects.toThrow(/timeout/);
});

test('a redirect is not followed', async () => {
  hyperswitch.addFaults({
    operation: 'createPayment',
    mode: { status: 307, body: '', headers: { location: '/payments' } },
  });

  await expect(processor.chargePayment(request)).rejects.toThrow();
  expect(hyperswitch.books.listBookEntries()).toEqual([]);
});

test('a wrong API key is reported by its code', async () => {
  await expect(
    createProcessor({ HYPERSWITCH_API_KEY: 'wrong' }).chargePayment(request),
  ).rejects.toThrow('401 (IR_01)');
});

test('a 404 for an unknown URL does not mean that the payment is unknown', async () => {
  const misconfigured = createProcessor({
    HYPERSWITCH_URL: `${hyperswitch.environment.HYPERSWITCH_URL}/v9`,
  });

  await expect(misconfigured.findPayment(request.paymentId)).rejects.toThrow('404 (IR_02)');
});

test('a request that Hyperswitch refuses fails and logs the code', async () => {
  hyperswitch.addFaults({
    operation: 'createPayment',
    mode: buildErrorReply(400, 'IR_04', 'Missing billing'),
  });

  expect((await processor.chargePayment(request)).status).toBe('failed');
  expect(logLines.join()).toContain('POST /payments with status 400 (IR_04)');
});

test('a locked refund is not reported as failed', async () => {
  await processor.chargePayment(request);
  hyperswitch.addFaults({
    operation: 'createRefund',
    mode: buildErrorReply(422, 'HE_00', 'The resource is busy'),
  });

  await expect(processor.refundPayment(buildRefundRequest(request, 500))).rejects.toThrow('HE_00');
});

test.each([
  'requires_merchant_action',
  'conflicted',
  'review',
  'partially_authorized_and_requires_capture',
  'a_future_status',
])('a payment in status %s is pending', async (status) => {
  await processor.chargePayment(request);
  hyperswitch.books.getPayment(request.paymentId).status = status;

  expect(await processor.findPayment(request.paymentId)).toEqual({ status: 'pending' });
});

test.each(['pending', 'review'])('a refund in status %s is pending', async (status) => {
  hyperswitch.addFaults({ operation: 'createRefund', mode: { status: 200, body: { status } } });

  expect(await processor.refundPayment(buildRefundRequest(request, 500))).toEqual({
    status: 'pending',
  });
});

test('an unconfirmed payment is cancelled before it is reported as unpaid', async () => {
  await processor.authorizePayment(request);
  hyperswitch.books.getPayment(request.paymentId).status = 'requires_confirmation';

  expect(await processor.findPayment(request.paymentId)).toEqual({ status: 'voided' });
  expect(hyperswitch.books.getPayment(request.paymentId).status).toBe('cancelled');
});

test('a debit carries the consent and the business profile', async () => {
  await createProcessor({ HYPERSWITCH_PROFILE_ID: 'pro_parking' }).chargePayment({
    ...request,
    source: BANK_SOURCE,
  });

  expect(hyperswitch.requests.at(-1).body).toMatchObject({
    profile_id: 'pro_parking',
    customer_acceptance: { accepted_at: TEST_NOW, online: { ip_address: '203.0.113.7' } },
  });
});

test.each([
  ['payment_details', { payment_id: 'pay_1' }, { paymentId: 'pay_1' }],
  ['dispute_details', { payment_id: 'pay_1', dispute_id: 'dp_1' }, { paymentId: 'pay_1' }],
  ['refund_details', { payment_id: 'pay_1', refund_id: 'ref_1' }, { refundId: 'ref_1' }],
  ['mandate_details', { mandate_id: 'man_1' }, {}],
])('a signed %s webhook names its subject', (type, object, expectedSubject) => {
  expect(parseEvent({ type, object })).toEqual(expectedSubject);
});

test('a webhook whose body was changed is rejected', () => {
  const { body, headers } = signWebhook({ content: { object: { payment_id: 'pay_1' } } });

  expect(processor.parseWebhook(Buffer.from(body.replace('pay_1', 'pay_2')), headers)).toBeNull();
});

test('an unencrypted address on another machine is refused', () => {
  expect(() => readAdapterSettings({ HYPERSWITCH_URL: 'http://switch.example' })).toThrow(
    /HYPERSWITCH_URL is invalid .*https/,
  );
});
