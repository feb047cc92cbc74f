import { describe, expect, test } from 'vitest';
import { TEST_CARDS } from '@/dev/server/testCards';
import { buildCardPayment, parsePortTime, postCheckout } from '@/test/support/parking';
import { setUpTestServer } from '@/test/support/setUpTestServer';

describe('the limit by address', () => {
  const server = setUpTestServer({
    environment: { REQUESTS_PER_MINUTE: '2', TRUST_PROXY_HOPS: '1' },
  });
  const getPortFrom = (address) => server.guest.get('/port', {}, { 'x-forwarded-for': address });

  test('refuses a request past the limit and says when to retry', async () => {
    await getPortFrom('192.0.2.1');
    await getPortFrom('192.0.2.1');

    const response = await getPortFrom('192.0.2.1');

    expect(response.status).toBe(429);
    expect(Number(response.headers.get('retry-after'))).toBeGreaterThan(0);
  });

  test('counts each client behind the proxy separately', async () => {
    await getPortFrom('192.0.2.2');
    await getPortFrom('192.0.2.2');

    expect((await getPortFrom('192.0.2.3')).status).toBe(200);
  });
});

describe('the payment limit', () => {
  const server = setUpTestServer();
  const declined = { payment: buildCardPayment(TEST_CARDS.declined) };

  async function createLimitedDriver(zone) {
    const driver = await server.createUser();
    for (let index = 0; index < 20; index++) await postCheckout(driver, zone, declined);
    return driver;
  }

  test('lets a dispatcher book 50 trucks in one minute', async () => {
    const dispatcher = await server.createUser({ role: 'dispatcher' });
    const zone = await server.createZone({ totalSpaces: 50 });

    const responses = await Promise.all(
      Array.from({ length: 50 }, (_, index) =>
        postCheckout(dispatcher, zone, { plate: `TRK${index}` }),
      ),
    );

    expect(responses.map(({ status }) => status)).toEqual(Array(50).fill(201));
  });

  test('stops a user after 20 refused payments', async () => {
    const zone = await server.createZone();
    const driver = await createLimitedDriver(zone);

    expect((await postCheckout(driver, zone)).status).toBe(429);
  });

  test('resets after ten minutes', async () => {
    const zone = await server.createZone();
    const driver = await createLimitedDriver(zone);

    await server.setClock(parsePortTime('2027-05-31 12:10'));

    expect((await postCheckout(driver, zone)).status).toBe(201);
  });
});
