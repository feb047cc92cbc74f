import { expect, test } from 'vitest';
import { buildPath } from '@/contract/endpoint';
import { allRoutes } from '@/server/routes';
import { createApiClient } from '@/test/support/apiClient';
import { setUpTestServer } from '@/test/support/setUpTestServer';
import { ROUTES_BY_ACCESS, SAMPLE_PARAMS } from './routeTable';

const server = setUpTestServer();
const { user, dispatcher, staff } = ROUTES_BY_ACCESS;
const PROTECTED_ROUTES = [...user, ...dispatcher, ...staff];

/** Each route gets a new client, because some routes end the caller's session. */
async function listRoutesAnswering(expectedStatus, createClient) {
  const routes = [];
  for (const route of PROTECTED_ROUTES) {
    const [method, path] = route.split(' ');
    const { status } = await (
      await createClient()
    ).sendRequest(method, buildPath(path, SAMPLE_PARAMS));
    if (status === expectedStatus) routes.push(route);
  }
  return routes;
}

test('the table lists every route that the server has', () => {
  const servedRoutes = allRoutes.map(({ endpoint }) => `${endpoint.method} ${endpoint.path}`);

  expect(Object.values(ROUTES_BY_ACCESS).flat().sort()).toEqual(servedRoutes.sort());
});

test('every protected route refuses a guest', async () => {
  expect(await listRoutesAnswering(401, () => server.guest)).toEqual(PROTECTED_ROUTES);
});

test('every protected route refuses a token with an altered role', async () => {
  const [header, payload, signature] = (await server.createUser()).token.split('.');
  const claims = { ...JSON.parse(Buffer.from(payload, 'base64url').toString()), role: 'staff' };
  const token = [header, Buffer.from(JSON.stringify(claims)).toString('base64url'), signature].join(
    '.',
  );

  expect(await listRoutesAnswering(401, () => createApiClient(server.url, token))).toEqual(
    PROTECTED_ROUTES,
  );
});

test.each([
  { role: 'driver', forbiddenRoutes: [...dispatcher, ...staff] },
  { role: 'dispatcher', forbiddenRoutes: staff },
  { role: 'staff', forbiddenRoutes: dispatcher },
])("a $role is refused exactly the other roles' routes", async ({ role, forbiddenRoutes }) => {
  expect(await listRoutesAnswering(403, () => server.createUser({ role }))).toEqual(
    forbiddenRoutes,
  );
});
