import { expect, test } from 'vitest';
import { SERVER_TIME_HEADER } from '@/contract/endpoint';
import { allEndpoints } from '@/contract/endpoints';
import { allRoutes } from '@/server/routes';
import { TEST_NOW } from '@/test/support/parking';
import { setUpTestServer } from '@/test/support/setUpTestServer';

const server = setUpTestServer();

test('the health check answers', async () => {
  expect((await server.guest.get('/health')).body).toEqual({ status: 'ok' });
});

test('an unknown route gets the standard error shape', async () => {
  const response = await server.guest.get('/unknown');

  expect(response.status).toBe(404);
  expect(response.body.error.code).toBe('not_found');
});

test('responses carry security headers', async () => {
  const { headers } = await server.guest.get('/port');

  expect(headers.get('x-content-type-options')).toBe('nosniff');
  expect(headers.get('x-powered-by')).toBeNull();
});

test('responses carry the time of the injected clock', async () => {
  expect((await server.guest.get('/port')).headers.get(SERVER_TIME_HEADER)).toBe(TEST_NOW);
});

test("a user's responses may not be cached", async () => {
  const driver = await server.createUser();

  expect((await driver.get('/bookings')).headers.get('cache-control')).toBe('no-store');
});

test('a JSON syntax error does not quote the request body', async () => {
  const driver = await server.createUser();

  const response = await driver.post('/bookings', '{"number": 4242424242424242x}');

  expect(response.body.error.code).toBe('malformed_request');
  expect(JSON.stringify(response.body)).not.toContain('4242');
});

test('every contract endpoint has exactly one route', () => {
  const formatRoute = ({ method, path }) => `${method} ${path}`;

  expect(allRoutes.map(({ endpoint }) => formatRoute(endpoint)).sort()).toEqual(
    Object.values(allEndpoints).map(formatRoute).sort(),
  );
});

test('the OpenAPI document lists every endpoint', async () => {
  const { body } = await server.guest.get('/openapi.json');

  const operations = Object.values(body.paths).flatMap((methods) => Object.values(methods));
  expect(operations.map(({ operationId }) => operationId).sort()).toEqual(
    Object.keys(allEndpoints).sort(),
  );
});

test('the OpenAPI document requires the idempotency key for checkout', async () => {
  const { body } = await server.guest.get('/openapi.json');

  expect(body.paths['/bookings'].post.parameters).toMatchObject([
    { name: 'idempotency-key', in: 'header', required: true },
  ]);
});
