import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { setTimeout as delay } from 'node:timers/promises';
import express from 'express';
import { z } from 'zod';
import { SERVER_TIME_HEADER, type Endpoint } from '@/contract/endpoint';
import { allEndpoints } from '@/contract/endpoints';
import { ERROR_STATUS, type ErrorCode } from '@/contract/errors';
import { MOCK_NOW } from './clock';
import { CANNED_REPLIES } from './replies';

type EndpointName = keyof typeof allEndpoints;

/** `*` selects every endpoint. */
type Target = EndpointName | '*';

const REQUEST_PARTS = ['params', 'query', 'headers', 'body'];

function sendError(response, code: ErrorCode, extraFields = {}) {
  response.status(ERROR_STATUS[code]).json({ error: { code, message: code, ...extraFields } });
}

/** An HTTP server with the contract's routes. It returns canned replies and applies no rules. */
export function createMockApi() {
  const responders = new Map();
  const waits = new Map();
  let requests = [];
  let contractViolations: string[] = [];
  let clockOffsetMs = 0;

  function checkSchema(schema: z.ZodType | undefined, value: unknown, description: string) {
    const error = schema?.safeParse(value).error;
    if (error) contractViolations.push(`${description}: ${z.prettifyError(error)}`);
  }

  function createReplyResponder(name: EndpointName, reply) {
    const endpoint: Endpoint = allEndpoints[name];
    return (response, request) => {
      if (!endpoint.response)
        return response.status(endpoint.status ?? (reply ? 200 : 204)).send(reply);
      if (reply === undefined) return sendError(response, 'not_found');
      const body = typeof reply === 'function' ? reply(request) : reply;
      checkSchema(endpoint.response, body, `${name} response`);
      return response.status(endpoint.status ?? 200).json(body);
    };
  }

  async function handleRequest(
    name: EndpointName,
    { params, query, headers, body = {} },
    response,
  ) {
    const request = { params: { ...params }, query: { ...query }, headers, body };
    requests.push({ name, request });
    for (const part of REQUEST_PARTS) {
      checkSchema(allEndpoints[name][part], request[part], `${name} ${part}`);
    }

    await (waits.get(name) ?? waits.get('*'))?.();
    const sendResponse =
      responders.get(name) ??
      responders.get('*') ??
      createReplyResponder(name, CANNED_REPLIES[name]);
    response.set(SERVER_TIME_HEADER, new Date(Date.now() + clockOffsetMs).toISOString());
    // `reset` closes every socket, and a client that reused one would see a network error.
    response.set('connection', 'close');
    sendResponse(response, request);
  }

  function setResponder(target: Target, responder) {
    if (target === '*') responders.clear();
    responders.set(target, responder);
  }

  function setTime(instant: string) {
    clockOffsetMs = Date.parse(instant) - Date.now();
  }

  const app = express().use(express.json());
  for (const [name, { method, path }] of Object.entries(allEndpoints)) {
    app[method](`/api${path}`, (request, response) =>
      handleRequest(name as EndpointName, request, response),
    );
  }
  const server = createServer(app);

  return {
    get origin() {
      return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
    },
    /** Requests and replies that did not match their schemas. */
    get contractViolations() {
      return contractViolations;
    },
    get clockOffsetMs() {
      return clockOffsetMs;
    },
    setTime,

    start: () => once(server.listen(0, '127.0.0.1'), 'listening'),

    stop() {
      server.close().closeAllConnections();
      return once(server, 'close');
    },

    reset() {
      server.closeAllConnections();
      responders.clear();
      waits.clear();
      requests = [];
      contractViolations = [];
      setTime(MOCK_NOW);
    },

    /** `reply` is a body, or a function from `{ params, query, headers, body }` to one. */
    setReply: (name: EndpointName, reply) => setResponder(name, createReplyResponder(name, reply)),

    /** `extraFields` holds the error's `fields` or `details`. */
    setError: (target: Target, code: ErrorCode, extraFields = {}) =>
      setResponder(target, (response) => sendError(response, code, extraFields)),

    /** Answers with an HTML page, as a proxy or a captive portal does. */
    setGatewayReply: (target: Target, status: number) =>
      setResponder(target, (response) => response.status(status).send('<html></html>')),

    dropConnection: (target: Target) => setResponder(target, (response) => response.destroy()),

    restoreReply: (target: Target) => setResponder(target, undefined),

    setDelay: (target: Target, delayMs: number) =>
      void waits.set(target, () => delay(delayMs, undefined, { ref: false })),

    /** Withholds replies until the returned function is called. */
    holdReplies(target: Target) {
      let releaseReplies;
      const released = new Promise((resolve) => (releaseReplies = resolve));
      waits.set(target, () => released);
      return releaseReplies;
    },

    getRequests: (name: EndpointName) =>
      requests.filter((entry) => entry.name === name).map((entry) => entry.request),
  };
}
