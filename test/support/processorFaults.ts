import { FAKE_WEBHOOK_HEADERS } from '@/dev/server/fakeProcessor';

const REMOTE_METHODS = [
  'chargePayment',
  'authorizePayment',
  'capturePayment',
  'voidPayment',
  'findPayment',
  'refundPayment',
  'findRefund',
  'saveMethod',
  'removeMethod',
];

/** Wraps the fake processor so that chosen calls reject. */
export function createProcessorFaults() {
  const faults = new Map();
  const delayedCalls = [];
  const calledMethods = [];

  async function interceptCall(method, call) {
    calledMethods.push(method);
    const fault = faults.get(method);
    if (!fault || fault.remainingCount-- <= 0) return call();
    if (typeof fault.timing === 'function') return fault.timing(call);
    if (fault.timing === 'after') await call();
    if (fault.timing === 'delayed') delayedCalls.push(call);
    throw new Error(`Injected ${method} failure`);
  }

  return {
    replaceAdapters({ payments }) {
      const wrappers = REMOTE_METHODS.map((method) => [
        method,
        (...parameters) => interceptCall(method, () => payments[method](...parameters)),
      ]);
      return { payments: { ...payments, ...Object.fromEntries(wrappers) } };
    },
    /**
     * `timing` is `before` (the call has no effect), `after` (its reply is lost), `delayed` (it
     * takes effect in `deliverDelayedCalls`), or a function that is given the call to make.
     */
    inject(method, timing, callCount = Infinity) {
      faults.set(method, { timing, remainingCount: callCount });
    },
    /** Leaves the outcome of `method` unknown: it takes effect, and replies and lookups fail. */
    hideOutcome(method) {
      this.inject(method, 'after');
      this.inject('findPayment', 'before');
    },
    clear: () => faults.clear(),
    countCalls: (method) => calledMethods.filter((name) => name === method).length,
    async deliverDelayedCalls() {
      for (const call of delayedCalls.splice(0)) await call();
    },
    reset() {
      faults.clear();
      delayedCalls.length = 0;
      calledMethods.length = 0;
    },
  };
}

export function postWebhook(server, paymentId) {
  return server.guest.post('/webhooks/payments', { paymentId }, FAKE_WEBHOOK_HEADERS);
}
