import { beforeEach, expect, test } from 'vitest';
import { queryRows } from '@/test/support/lot';
import { bookStay, parsePortTime, postCheckout } from '@/test/support/parking';
import { FAULT_SIZES, setUpCluster } from './cluster';

const { server, services, startProcess } = setUpCluster();
let processes;

beforeEach(async () => {
  processes = await Promise.all([startProcess(), startProcess()]);
});

test('racing checkouts for 10 spaces give 10 bookings and 10 charges', async () => {
  const zone = await server.createZone({ totalSpaces: 10 });
  const drivers = await Promise.all(
    Array.from({ length: FAULT_SIZES.racingCheckouts }, () => server.createUser()),
  );

  const responses = await Promise.all(
    drivers.map((driver, index) => postCheckout(processes[index % 2].connectAs(driver), zone)),
  );

  const expectedStatuses = drivers.map((_driver, index) => (index < 10 ? 201 : 409));
  expect(responses.map(({ status }) => status).sort()).toEqual(expectedStatuses);
  expect(services.hyperswitch.books.listBookEntries()).toHaveLength(10);
});

test('a reminder that both processes sweep is mailed once', async () => {
  const driver = await server.createUser();
  await bookStay(processes[0].connectAs(driver), await server.createZone());
  await expect.poll(() => services.smtp.received.length, { timeout: 30_000 }).toBe(1);

  await Promise.all(processes.map(({ setClock }) => setClock(parsePortTime('2027-06-01 07:30'))));

  expect(services.smtp.received).toHaveLength(2);
  expect(await queryRows(server, 'select from notices')).toHaveLength(2);
});

test('the sign-in limit is shared', async () => {
  const guess = { email: 'ana@example.com', password: 'incorrect' };
  for (let index = 0; index < 10; index++) await processes[0].guest.post('/auth/sign-in', guess);

  expect((await processes[1].guest.post('/auth/sign-in', guess)).status).toBe(429);
});
