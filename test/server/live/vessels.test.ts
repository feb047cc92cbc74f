import { beforeEach, expect, test } from 'vitest';
import { addTerminal, addVesselCall, toDate } from '@/test/support/liveData';
import { TEST_NOW } from '@/test/support/parking';
import { setUpTestServer } from '@/test/support/setUpTestServer';

const server = setUpTestServer();
let terminal;

async function listNames(query?) {
  const { body } = await server.guest.get('/vessels', query);
  return body.items.map((vessel) => vessel.name);
}

beforeEach(async () => {
  terminal = await addTerminal(server);
  const ata = toDate('2027-05-30 06:00');
  const calls = {
    'SÃO PAULO EXPRESS': { voyage: '627E', eta: toDate('2027-06-04 08:00') },
    'Cabo Frío': { eta: toDate('2027-05-31 20:00') },
    'North Star': { ata, etd: toDate('2027-06-02 08:00') },
    'Alder Bay': { ata, etd: toDate('2027-05-31 18:00'), berth: '302' },
    Kestrel: { ata, atd: toDate('2027-05-31 09:00') },
  };
  for (const [name, fields] of Object.entries(calls)) {
    await addVesselCall(server, terminal, name, fields);
  }
});

test('the list omits departed vessels and is ordered by next movement', async () => {
  expect(await listNames()).toEqual(['Alder Bay', 'Cabo Frío', 'North Star', 'SÃO PAULO EXPRESS']);
});

test('a vessel carries its terminal, berth and phase', async () => {
  const { body } = await server.guest.get('/vessels');

  expect(body.items[0]).toMatchObject({
    terminalId: terminal.id,
    terminalName: 'Pier 300',
    berth: '302',
    phase: 'departing',
  });
});

test.each([
  ['en_route', 'SÃO PAULO EXPRESS'],
  ['arriving', 'Cabo Frío'],
  ['AT_PORT', 'North Star'],
  ['departing', 'Alder Bay'],
])('phase=%s lists %s', async (phase, name) => {
  expect(await listNames({ phase })).toEqual([name]);
});

test.each([
  ['sao paulo', ['SÃO PAULO EXPRESS']],
  [' express  são ', ['SÃO PAULO EXPRESS']],
  ['627e', ['SÃO PAULO EXPRESS']],
  ['FRIO', ['Cabo Frío']],
  ['%', []],
])('search=%j lists %j', async (search, expected) => {
  expect(await listNames({ search })).toEqual(expected);
});

test('empty parameters filter nothing', async () => {
  expect(await listNames({ phase: '', search: '' })).toHaveLength(4);
});

test('an unknown phase is refused', async () => {
  const { body } = await server.guest.get('/vessels', { phase: 'sunk' });

  expect(body.error).toMatchObject({ code: 'validation_failed', fields: { phase: 'invalid' } });
});

test('updatedAt is the time of the last delivery', async () => {
  await server.setClock(toDate('2027-05-31 15:00'));

  expect((await server.guest.get('/vessels')).body.updatedAt).toBe(TEST_NOW);
});

test('a long-overdue call is listed only while deliveries include it', async () => {
  await server.setClock(toDate('2027-06-20 12:00'));
  await addVesselCall(server, terminal, 'At Anchor', { eta: toDate('2027-06-01 08:00') });

  expect(await listNames()).toEqual(['At Anchor']);
});

test('an unchanged list is a 304', async () => {
  const { headers } = await server.guest.get('/vessels');

  const { status } = await server.guest.get(
    '/vessels',
    {},
    { 'if-none-match': headers.get('etag') },
  );

  expect(status).toBe(304);
});
