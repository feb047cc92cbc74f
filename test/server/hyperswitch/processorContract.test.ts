import { beforeEach, describe, expect, test } from 'vitest';
import { TEST_CARDS } from '@/dev/server/testCards';
import { createProcessorId } from '@/server/features/payments/processorIds';
import {
  BANK_SOURCE,
  buildCardSource,
  buildChargeRequest,
  buildRefundRequest,
} from '@/test/support/hyperswitch/processorRequests';
import { setUpWithHyperswitch } from '@/test/support/hyperswitch/setUpWithHyperswitch';
import { parsePortTime } from '@/test/support/parking';

const { server, hyperswitch } = setUpWithHyperswitch();

describe.each([
  ['the Hyperswitch adapter', () => [server.context.payments, hyperswitch.books]],
  ['the fake processor', () => [server.processor, server.processor]],
])('%s', (_name, getSubject) => {
  let processor, books, request;

  beforeEach(() => {
    [processor, books] = getSubject();
    request = buildChargeRequest();
  });

  function chargeSavedMethod(methodRef) {
    return processor.chargePayment(
      buildChargeRequest({ source: { type: 'saved', methodRef }, consent: null }),
    );
  }

  test('a charge takes the amount', async () => {
    expect(await processor.chargePayment(request)).toEqual({ status: 'succeeded' });
    expect(await books.listBookEntries()).toMatchObject([
      { orderNo: 'DS-100001', status: 'succeeded', amountCents: 2000 },
    ]);
  });

  test("a decline resolves with the processor's reason", async () => {
    const result = await processor.chargePayment({
      ...request,
      source: buildCardSource(TEST_CARDS.declined),
    });

    expect(result).toEqual({
      status: 'failed',
      refusal: { kind: 'declined', reason: 'Your card was declined.' },
    });
  });

  test('a card that demands 3-D Secure is refused with that reason', async () => {
    const result = await processor.chargePayment({
      ...request,
      source: buildCardSource(TEST_CARDS.needsAuthentication),
    });

    expect(result).toMatchObject({
      status: 'failed',
      refusal: { kind: 'authentication_required' },
    });
  });

  test('a repeated payment id returns the first result and charges once', async () => {
    await processor.chargePayment(request);

    expect(await processor.chargePayment(request)).toEqual({ status: 'succeeded' });
    expect(await books.listBookEntries()).toHaveLength(1);
  });

  test('unknown ids are not found', async () => {
    expect(await processor.findPayment(createProcessorId('pay'))).toBeNull();
    expect(await processor.findRefund(createProcessorId('ref'))).toBeNull();
  });

  test.each([2000, 1500])('a repeated capture of %i cents takes them once', async (amountCents) => {
    expect(await processor.authorizePayment(request)).toEqual({ status: 'authorized' });
    await processor.capturePayment(request.paymentId, amountCents);

    expect(await processor.capturePayment(request.paymentId, amountCents)).toEqual({
      status: 'succeeded',
    });
    expect(await books.listBookEntries()).toMatchObject([{ status: 'succeeded', amountCents }]);
  });

  test('a voided authorization cannot be captured', async () => {
    await processor.authorizePayment(request);

    expect(await processor.voidPayment(request.paymentId)).toEqual({ status: 'voided' });
    expect(await processor.capturePayment(request.paymentId, 2000)).toEqual({ status: 'voided' });
  });

  test('voiding a charge reports that it succeeded', async () => {
    await processor.chargePayment(request);

    expect(await processor.voidPayment(request.paymentId)).toEqual({ status: 'succeeded' });
  });

  test('an authorization lapses after a week', async () => {
    await processor.authorizePayment(request);
    await server.setClock(parsePortTime('2027-06-08 12:00'));

    expect(await processor.findPayment(request.paymentId)).toEqual({ status: 'voided' });
    expect((await processor.capturePayment(request.paymentId, 2000)).status).toMatch(
      /^(voided|failed)$/,
    );
  });

  test.each([500, 2000])('a repeated refund of %i cents pays once', async (amountCents) => {
    await processor.chargePayment(request);
    const refund = buildRefundRequest(request, amountCents);
    await processor.refundPayment(refund);

    expect(await processor.refundPayment(refund)).toEqual({ status: 'succeeded' });
    expect(await processor.findRefund(refund.refundId)).toEqual({ status: 'succeeded' });
    expect(await books.listBookEntries()).toMatchObject([{ refundedCents: amountCents }]);
  });

  test('a refund above the remaining amount fails', async () => {
    await processor.chargePayment(request);
    await processor.refundPayment(buildRefundRequest(request, 1500));

    expect(await processor.refundPayment(buildRefundRequest(request, 501))).toEqual({
      status: 'failed',
    });
  });

  test('a processing debit cannot be refunded', async () => {
    expect(await processor.chargePayment({ ...request, source: BANK_SOURCE })).toEqual({
      status: 'processing',
    });

    expect(await processor.refundPayment(buildRefundRequest(request, 2000))).toEqual({
      status: 'failed',
    });
  });

  test.each([
    [['settle'], 'succeeded'],
    [['return'], 'failed'],
    [['settle', 'return'], 'failed'],
  ])('a debit after %j is %s', async (outcomes, expectedStatus) => {
    await processor.chargePayment({ ...request, source: BANK_SOURCE });
    for (const outcome of outcomes) await books.resolveAchDebits(request.orderNo, outcome);

    expect((await processor.findPayment(request.paymentId)).status).toBe(expectedStatus);
  });

  test.each([
    ['card', buildCardSource(), 'succeeded'],
    ['bank account', BANK_SOURCE, 'processing'],
  ])('a %s is saved without a charge and can then be charged', async (_type, source, status) => {
    const { methodRef } = await processor.saveMethod({
      paymentId: request.paymentId,
      customerId: request.customerId,
      consent: request.consent,
      source,
    });

    expect(await books.listBookEntries()).toEqual([]);
    expect(await chargeSavedMethod(methodRef)).toEqual({ status });
  });

  test('one card keeps one reference', async () => {
    const first = await processor.chargePayment(buildChargeRequest({ keepMethod: true }));
    const second = await processor.authorizePayment(buildChargeRequest({ keepMethod: true }));

    expect(first.methodRef).toBeDefined();
    expect(second.methodRef).toBe(first.methodRef);
  });

  test('a method can be removed twice and is then refused', async () => {
    const { methodRef } = await processor.chargePayment({ ...request, keepMethod: true });
    await processor.removeMethod(methodRef);
    await processor.removeMethod(methodRef);

    expect(await chargeSavedMethod(methodRef)).toMatchObject({
      status: 'failed',
      refusal: { kind: 'processor_error' },
    });
  });

  test('an unsigned webhook is rejected', () => {
    expect(processor.parseWebhook(Buffer.from('{}'), {})).toBeNull();
  });
});
