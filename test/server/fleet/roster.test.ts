import { beforeEach, expect, test } from 'vitest';
import { MAX_ROSTER_SIZE } from '@/contract/fleet';
import { rosterTrucks } from '@/server/features/fleet/tables';
import { setUpTestServer } from '@/test/support/setUpTestServer';

const TRUCK = { plate: '8ABC123', equipment: 'chassis40' };
const server = setUpTestServer();
let dispatcher;

beforeEach(async () => {
  dispatcher = await server.createUser({ role: 'dispatcher' });
});

const getRoster = async (client = dispatcher) => (await client.get('/fleet')).body;
const postDriver = (fields = {}) =>
  dispatcher.post('/fleet/drivers', { name: 'José Peña', ...fields });
const postTruck = (fields = {}) => dispatcher.post('/fleet/trucks', { ...TRUCK, ...fields });

test.each([
  ['(310) 555-0100', '+13105550100'],
  [' ', null],
  [undefined, null],
])('the phone number %j is stored as %j', async (phone, expected) => {
  expect((await postDriver({ phone })).body.phone).toBe(expected);
});

test('an impossible phone number is a field error', async () => {
  expect((await postDriver({ phone: '555' })).body.error.fields).toEqual({
    phone: 'invalid_phone',
  });
});

test('a plate in another spelling is a duplicate', async () => {
  await postTruck();

  expect((await postTruck({ plate: '8abc-123' })).body.error.fields).toEqual({
    plate: 'plate_in_roster',
  });
});

test('a name without its accents is a duplicate', async () => {
  await postDriver();

  expect((await postDriver({ name: 'jose pena' })).body.error.fields).toEqual({
    name: 'driver_in_roster',
  });
});

test("a truck's driver name resolves to the existing driver", async () => {
  await postDriver();
  await postTruck({ driverName: 'jose pena' });

  expect(await getRoster()).toMatchObject({
    drivers: [{ name: 'José Peña' }],
    trucks: [{ driverName: 'José Peña' }],
  });
});

test("a truck's unknown driver is added to the roster", async () => {
  await postTruck({ driverName: 'Dara Sok' });

  expect((await getRoster()).drivers).toMatchObject([{ name: 'Dara Sok', phone: null }]);
});

test('a refused truck adds no driver', async () => {
  await postTruck();
  await postTruck({ driverName: 'Dara Sok' });

  expect((await getRoster()).drivers).toEqual([]);
});

test('renaming a driver renames the usual driver of their truck', async () => {
  const { body: driver } = await postDriver();
  await postTruck({ driverName: driver.name });

  await dispatcher.put(`/fleet/drivers/${driver.id}`, { name: 'José A. Peña' });

  expect((await getRoster()).trucks).toMatchObject([{ driverName: 'José A. Peña' }]);
});

test('removing a driver keeps their truck', async () => {
  const { body: driver } = await postDriver();
  await postTruck({ driverName: driver.name });

  await dispatcher.delete(`/fleet/drivers/${driver.id}`);

  expect(await getRoster()).toMatchObject({
    drivers: [],
    trucks: [{ ...TRUCK, driverName: null }],
  });
});

test('an update replaces every field of a truck', async () => {
  const { body: truck } = await postTruck({ driverName: 'Dara Sok' });

  await dispatcher.put(`/fleet/trucks/${truck.id}`, {
    plate: '9XYZ',
    equipment: 'bobtail',
    driverName: '',
  });

  expect((await getRoster()).trucks).toEqual([
    { id: truck.id, plate: '9XYZ', equipment: 'bobtail', driverName: null },
  ]);
});

test('a removed truck leaves the roster', async () => {
  const { body: truck } = await postTruck();

  await dispatcher.delete(`/fleet/trucks/${truck.id}`);

  expect((await getRoster()).trucks).toEqual([]);
});

test('a dispatcher with the same company name sees none of the roster', async () => {
  await postTruck({ driverName: 'Dara Sok' });
  const otherDispatcher = await server.createUser({
    role: 'dispatcher',
    company: dispatcher.user.company,
  });

  expect(await getRoster(otherDispatcher)).toEqual({ drivers: [], trucks: [] });
});

test.each(['put', 'delete'])("%s on another dispatcher's entries gets 404", async (method) => {
  const { body: driver } = await postDriver();
  const { body: truck } = await postTruck();
  const otherDispatcher = await server.createUser({ role: 'dispatcher' });

  expect((await otherDispatcher[method](`/fleet/drivers/${driver.id}`, driver)).status).toBe(404);
  expect((await otherDispatcher[method](`/fleet/trucks/${truck.id}`, truck)).status).toBe(404);
});

test.each(['driver', 'staff'])('the %s role has no roster', async (role) => {
  const client = await server.createUser({ role });

  expect((await client.get('/fleet')).status).toBe(403);
});

test('concurrent additions stop at the size limit', async () => {
  const trucks = Array.from({ length: MAX_ROSTER_SIZE - 1 }, (_, index) => ({
    ...TRUCK,
    userId: dispatcher.user.id,
    plate: `T${index}`,
  }));
  await server.context.db.insert(rosterTrucks).values(trucks);

  const responses = await Promise.all([postTruck({ plate: 'AA' }), postTruck({ plate: 'BB' })]);

  expect(responses.map(({ body }) => body.error?.code).sort()).toEqual([
    'roster_limit_reached',
    undefined,
  ]);
});
