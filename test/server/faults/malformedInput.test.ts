import { gzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { buildPath } from '@/contract/endpoint';
import { allEndpoints } from '@/contract/endpoints';
import { FEED_KINDS } from '@/contract/feeds';
import { createFeedKey } from '@/server/features/feeds/keys';
import { SAMPLE_PARAMS } from '../access/routeTable';
import { setUpCluster } from './cluster';

const { server, startProcess } = setUpCluster();

const HEAP_LIMIT = { NODE_OPTIONS: '--max-old-space-size=160' };
const NESTING_DEPTH = 100_000;

const BAD_BODIES = {
  oversized: { body: JSON.stringify({ name: 'x'.repeat(2_000_000) }) },
  nested: { body: '['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH) },
  truncated: { body: '{"name": "Pier' },
  binary: { body: Buffer.from([0xff, 0xd8, 0xff, 0x00, 0x01, 0x80]) },
  highlyCompressed: {
    body: gzipSync(Buffer.alloc(200_000_000, 'x')),
    headers: { 'content-encoding': 'gzip' },
  },
  wronglyEncoded: { body: '{}', headers: { 'content-encoding': 'gzip' } },
};

const BAD_VALUES = [null, -1, 1e99, '', '\u0000', '\ud800', 'x'.repeat(1000), [], { nested: {} }];

async function createClients(target) {
  const dispatcher = target.connectAs(await server.createUser({ role: 'dispatcher' }));
  return {
    guest: target.guest,
    user: dispatcher,
    dispatcher,
    staff: target.connectAs(await server.createUser({ role: 'staff' })),
  };
}

async function expectBadBodiesRefused(client, method, path, query = {}) {
  for (const [bodyName, { body, headers }] of Object.entries(BAD_BODIES)) {
    const { status } = await client.sendRequest(method, path, {
      query,
      body,
      headers: { 'idempotency-key': 'key', ...headers },
    });
    expect(`${method} ${path} with ${bodyName}: ${status}`).toMatch(/: 4\d\d$/);
  }
}

function fillFields(schema, value) {
  if (!schema) return undefined;
  const { properties = {} } = z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });
  return Object.fromEntries(Object.keys(properties).map((name) => [name, value]));
}

test('every route with a body refuses bad bodies with a 4xx, within a heap limit', async () => {
  const clients = await createClients(await startProcess(HEAP_LIMIT));

  for (const { method, path, access, body, rawRequestTypes } of Object.values(allEndpoints)) {
    if (body || rawRequestTypes)
      await expectBadBodiesRefused(clients[access], method, buildPath(path, SAMPLE_PARAMS));
  }
});

test('every feed refuses bad bodies and images with a 4xx, within a heap limit', async () => {
  const target = await startProcess(HEAP_LIMIT);
  const clients = {};
  for (const kind of FEED_KINDS) {
    clients[kind] = target.connectAs({
      token: (await createFeedKey(server.context, { kind, name: kind })).key,
    });
  }
  await clients.cameras.post('/feeds/cameras', [
    { id: 'C1', name: 'Bridge', lat: 33.75, lon: -118.23 },
  ]);

  for (const kind of FEED_KINDS)
    await expectBadBodiesRefused(clients[kind], 'post', `/feeds/${kind}`, { camera: 'C1' });
});

test('no route answers a 5xx when its fields hold bad values', async () => {
  const clients = await createClients(await startProcess(HEAP_LIMIT));

  for (const { method, path, access, query, body } of Object.values(allEndpoints)) {
    for (const value of query || body ? BAD_VALUES : []) {
      const input = {
        query: fillFields(query, value),
        body: fillFields(body, value),
        headers: { 'idempotency-key': 'key' },
      };
      const { status } = await clients[access].sendRequest(
        method,
        buildPath(path, SAMPLE_PARAMS),
        input,
      );
      expect(status, `${method} ${path} with ${JSON.stringify(value)}`).toBeLessThan(500);
    }
  }
});
