import { createHmac, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { setTimeout as delay } from 'node:timers/promises';
import express, { type RequestHandler, type Response } from 'express';
import { ZodError } from 'zod';
import { systemClock, type Clock } from '@/server/adapters/clock';
import { HyperswitchBooks, HyperswitchError, type PaymentRecord, type RefundRecord } from './books';
import {
  cancelRequestSchema,
  captureRequestSchema,
  paymentRequestSchema,
  refundRequestSchema,
} from './requestSchemas';

const API_KEY = 'test_api_key';
const WEBHOOK_KEY = 'test_payment_response_hash_key';

export type Operation =
  | 'createPayment'
  | 'getPayment'
  | 'capturePayment'
  | 'cancelPayment'
  | 'createRefund'
  | 'getRefund'
  | 'deleteMethod';

interface Reply {
  status: number;
  body: unknown;
  headers?: Record<string, string>;
}

export interface Fault {
  operation: Operation;
  /** `error` answers 500, `hang` never answers and `disconnect` drops the connection. */
  mode: 'error' | 'hang' | 'disconnect' | Reply;
  /** With `after`, the call takes effect and only its reply is lost. Defaults to `before`. */
  timing?: 'before' | 'after';
}

export interface HyperswitchServerOptions {
  clock?: Clock;
  /** Added to every call. */
  delayMs?: number;
  port?: number;
}

function sendReply(response: Response, mode: Fault['mode']): void {
  if (mode === 'disconnect') response.destroy();
  else if (mode === 'error')
    sendReply(response, buildErrorReply(500, 'HE_00', 'Something went wrong'));
  else if (mode !== 'hang')
    response
      .status(mode.status)
      .set(mode.headers ?? {})
      .send(mode.body);
}

export function buildErrorReply(status: number, code: string, message: string): Reply {
  return {
    status,
    body: { error: { type: status < 500 ? 'invalid_request' : 'api', code, message } },
  };
}

function runOperation(handle: () => unknown): Reply {
  try {
    return { status: 200, body: handle() };
  } catch (error) {
    if (error instanceof ZodError) return buildErrorReply(400, 'IR_06', error.message);
    if (error instanceof HyperswitchError)
      return buildErrorReply(error.status, error.code, error.message);
    throw error;
  }
}

function describeEvent(object: PaymentRecord | RefundRecord) {
  if ('refund_id' in object)
    return { event_type: `refund_${object.status}`, content: { type: 'refund_details', object } };
  if (!object.disputes)
    return { event_type: `payment_${object.status}`, content: { type: 'payment_details', object } };
  const dispute = { ...object.disputes[0], payment_id: object.payment_id };
  return { event_type: 'dispute_lost', content: { type: 'dispute_details', object: dispute } };
}

export function signWebhook(event: object) {
  const body = JSON.stringify({
    merchant_id: 'merchant_test',
    event_id: `evt_${randomUUID()}`,
    ...event,
  });
  const signature = createHmac('sha512', WEBHOOK_KEY).update(body).digest('hex');
  return {
    body,
    headers: { 'content-type': 'application/json', 'x-webhook-signature-512': signature },
  };
}

/** An in-memory Hyperswitch on 127.0.0.1, built from its API reference. */
export async function startHyperswitchServer({
  clock = systemClock,
  delayMs = 0,
  port = 0,
}: HyperswitchServerOptions = {}) {
  const books = new HyperswitchBooks(clock);
  const faults: Fault[] = [];
  const requests: { operation: Operation; body: unknown }[] = [];

  function createHandler(
    operation: Operation,
    handle: (id: string, body: unknown) => unknown,
  ): RequestHandler<{ id: string }> {
    return async (request, response) => {
      requests.push({ operation, body: request.body });
      if (request.get('api-key') !== API_KEY) {
        sendReply(response, buildErrorReply(401, 'IR_01', 'API key not provided or invalid'));
        return;
      }
      const faultIndex = faults.findIndex((fault) => fault.operation === operation);
      const [fault] = faultIndex < 0 ? [] : faults.splice(faultIndex, 1);
      if (fault && fault.timing !== 'after') {
        sendReply(response, fault.mode);
        return;
      }
      if (delayMs > 0) await delay(delayMs);
      const reply = runOperation(() => handle(request.params.id, request.body));
      sendReply(response, fault?.mode ?? reply);
    };
  }

  const httpServer = express()
    .use(express.json())
    .post(
      '/payments',
      createHandler('createPayment', (_id, body) =>
        books.createPayment(paymentRequestSchema.parse(body)),
      ),
    )
    .get(
      '/payments/:id',
      createHandler('getPayment', (id) => books.getPayment(id)),
    )
    .post(
      '/payments/:id/capture',
      createHandler('capturePayment', (id, body) =>
        books.capturePayment(id, captureRequestSchema.parse(body).amount_to_capture),
      ),
    )
    .post(
      '/payments/:id/cancel',
      createHandler('cancelPayment', (id, body) => {
        cancelRequestSchema.parse(body);
        return books.cancelPayment(id);
      }),
    )
    .post(
      '/refunds',
      createHandler('createRefund', (_id, body) =>
        books.createRefund(refundRequestSchema.parse(body)),
      ),
    )
    .get(
      '/refunds/:id',
      createHandler('getRefund', (id) => books.getRefund(id)),
    )
    .delete(
      '/payment_methods/:id',
      createHandler('deleteMethod', (id) => books.deleteMethod(id)),
    )
    .use((_request, response) =>
      sendReply(response, buildErrorReply(404, 'IR_02', 'Unrecognized request URL')),
    )
    .listen(port, '127.0.0.1');
  await once(httpServer, 'listening');

  return {
    books,
    /** Every call received, oldest first. */
    requests,
    /** The settings that point Drayside at this server. */
    environment: {
      HYPERSWITCH_URL: `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`,
      HYPERSWITCH_API_KEY: API_KEY,
      HYPERSWITCH_WEBHOOK_KEY: WEBHOOK_KEY,
    },
    /** Each fault applies once, to the next call of its operation. */
    addFaults: (...newFaults: Fault[]) => faults.push(...newFaults),
    /** Posts a signed event for `object` to the Drayside server at `serverUrl`. */
    sendWebhook: (serverUrl: string, object: PaymentRecord | RefundRecord) =>
      fetch(new URL('/api/webhooks/payments', serverUrl), {
        method: 'POST',
        ...signWebhook(describeEvent(object)),
      }),
    reset() {
      books.clear();
      faults.length = 0;
      requests.length = 0;
    },
    async stop() {
      httpServer.close().closeAllConnections();
      await once(httpServer, 'close');
    },
  };
}
