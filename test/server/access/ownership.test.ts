import { expect, test } from 'vitest';
import { buildPath } from '@/contract/endpoint';
import {
  buildCardPayment,
  parsePortTime,
  postCheckout,
  postWaitlistEntry,
} from '@/test/support/parking';
import { setUpTestServer } from '@/test/support/setUpTestServer';
import { ROUTES_BY_ACCESS } from './routeTable';

const server = setUpTestServer();
const OWN_ROUTES = [...ROUTES_BY_ACCESS.user, ...ROUTES_BY_ACCESS.dispatcher];
const ROUTES_WITH_ID = OWN_ROUTES.filter((route) => /:(id|key)/.test(route));
const IDEMPOTENCY_KEY = 'owner-key';

/** Valid for every route, so that no refusal is a validation error. */
const VALID_INPUT = {
  end: parsePortTime('2027-06-01 13:00'),
  plate: 'NEW123',
  name: 'Luis Ortega',
  equipment: 'chassis40',
  payment: buildCardPayment(),
};

/** Creates one resource of each kind for another user, and returns their ids by path prefix. */
async function createOwnedResources() {
  const owner = await server.createUser({ role: 'dispatcher' });
  const zone = await server.createZone();
  const checkout = (await postCheckout(owner, zone, {}, IDEMPOTENCY_KEY)).body;
  return {
    '/bookings': checkout.bookings[0].id,
    '/checkouts': IDEMPOTENCY_KEY,
    '/payments': checkout.payment.id,
    '/waitlist': (await postWaitlistEntry(owner, zone)).body.id,
    '/notices': (await owner.get('/notices')).body.items[0].id,
    '/payment-methods': (await owner.post('/payment-methods', buildCardPayment())).body.id,
    '/fleet/drivers': (await owner.post('/fleet/drivers', VALID_INPUT)).body.id,
    '/fleet/trucks': (await owner.post('/fleet/trucks', VALID_INPUT)).body.id,
  };
}

test("every route with an id answers 404 for another user's resource", async () => {
  const ids = await createOwnedResources();
  const otherUser = await server.createUser({ role: 'dispatcher' });

  for (const route of ROUTES_WITH_ID) {
    const [method, path] = route.split(' ');
    const id = ids[path.split('/:')[0]];
    const input = method === 'get' ? { query: { end: VALID_INPUT.end } } : { body: VALID_INPUT };
    const { status } = await otherUser.sendRequest(method, buildPath(path, { id, key: id }), input);
    expect({ route, id, status }).toEqual({ route, id: expect.any(String), status: 404 });
  }
});

test.each([
  '/bookings',
  '/waitlist',
  '/notices',
  '/payment-methods',
  '/payments',
  '/statements/2027-05',
])("%s omits another user's items", async (path) => {
  await createOwnedResources();
  const otherUser = await server.createUser({ role: 'dispatcher' });

  expect((await otherUser.get(path)).body.items).toEqual([]);
});

test("checkout refuses another user's saved method", async () => {
  const ids = await createOwnedResources();
  const zone = await server.createZone({ name: 'Second Lot' });

  const response = await postCheckout(await server.createUser(), zone, {
    payment: { methodId: ids['/payment-methods'] },
  });

  expect(response.status).toBe(404);
});
