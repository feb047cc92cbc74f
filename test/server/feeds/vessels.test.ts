import { beforeEach, expect, test } from 'vitest';
import { addTerminal, createFeed, joinLines, listItems } from '@/test/support/feeds';
import { setUpTestServer } from '@/test/support/setUpTestServer';

const CALL = {
  name: 'Cabo Dawn',
  voyage: '12E',
  terminal: 'PA',
  eta: '2027-06-01T10:00:00Z',
  ata: null,
};

const server = setUpTestServer({ now: '2027-06-01T15:00:00Z' });
const listVessels = () => listItems(server, '/vessels');
let feed;

beforeEach(async () => {
  await addTerminal(server, 'Pier A', 'PA');
  feed = await createFeed(server, 'vessels');
});

test("a key's mapping reads a port's own headers and time zone", async () => {
  const mappedFeed = await createFeed(server, 'vessels', {
    columns: { name: 'Buque', eta: 'Fecha+Hora' },
    timeZone: 'America/New_York',
  });
  await mappedFeed.deliver('Buque,TERMINAL,Berth,Fecha,Hora\nCabo Dawn,pier a,B6, 06/17/27,13:00');
  expect(await listVessels()).toMatchObject([
    { name: 'Cabo Dawn', terminalName: 'Pier A', berth: 'B6', eta: '2027-06-17T17:00:00.000Z' },
  ]);
});

test('an unquoted comma rejects a row only when it shifts a used column', async () => {
  const { body } = await feed.deliver(
    joinLines(
      'name,terminal,operator,in_voyage,eta_date,eta_time,berth,line',
      'Cabo Dawn,PA,CABO,12E, 06/17/27,13:00,B6,CABO LINES, INC',
      'Cabo Jade,PA,CABO, INC,13E, 06/18/27,07:00,B7,CABO',
    ),
  );
  expect(body).toMatchObject({
    acceptedCount: 1,
    rejections: [{ line: 3, reason: expect.stringContaining('unquoted separator') }],
  });
});

test('an unambiguous date settles the order of the others, which are in port time', async () => {
  await feed.deliver('name,terminal,eta\nAlder,PA,03/06/2027 09:00\nBoreal,PA,17/06/2027 09:00');
  expect((await listVessels())[0].eta).toBe('2027-06-03T16:00:00.000Z');
});

test('dates in both orders leave an ambiguous one rejected, with its line, value and flag', async () => {
  const { body } = await feed.deliver(
    'name,terminal,eta\nA,PA,17/06/2027 9:00\nB,PA,06/17/2027 9:00\nC,PA,03/06/2027 9:00',
  );
  expect(body.rejections).toEqual([
    { line: 4, reason: expect.stringMatching(/"03\/06\/2027 9:00".*--date-order/) },
  ]);
});

test('a date without a time is accepted with a note', async () => {
  const { body } = await feed.deliver({ ...CALL, eta: '2027-06-17' });
  expect(body.notes).toEqual([{ text: expect.stringContaining('midnight'), rowCount: 1 }]);
});

test('headers that match no field are reported', async () => {
  const { body } = await feed.deliver({ ...CALL, Sailed: '' });
  expect(body.ignoredColumns).toEqual(['Sailed']);
});

test('an unknown terminal names the flag that adds it', async () => {
  const { status, body } = await feed.deliver({ ...CALL, terminal: 'GCT' });
  expect([status, body.error.message]).toEqual([400, expect.stringContaining('--add-terminals')]);
});

test('only accepted rows add terminals, once each', async () => {
  const addingFeed = await createFeed(server, 'vessels', { addTerminals: true });
  await addingFeed.deliver([
    { ...CALL, terminal: 'GCT' },
    { ...CALL, terminal: 'gct', voyage: '13E' },
    { ...CALL, terminal: 'Typo', eta: 'soon' },
  ]);
  expect((await listItems(server, '/terminals')).map(({ name }) => name)).toEqual([
    'GCT',
    'Pier A',
  ]);
});

test('a repeated delivery changes nothing but confirms the schedule', async () => {
  await feed.deliver(CALL);
  const items = await listVessels();
  await server.setClock('2027-06-01T15:30:00Z');

  expect((await feed.deliver(CALL)).body.changedCount).toBe(0);
  expect((await server.guest.get('/vessels')).body).toEqual({
    items,
    updatedAt: '2027-06-01T15:30:00.000Z',
  });
});

test('a schedule from before the arrival does not undo it', async () => {
  await feed.deliver({ ...CALL, ata: '2027-06-01T10:20:00Z' });
  await feed.deliver(CALL);
  expect(await listVessels()).toMatchObject([{ phase: 'at_port' }]);
});

test('a schedule that was issued earlier does not replace a later one', async () => {
  await feed.deliver({ ...CALL, berth: 'B7', observedAt: '2027-06-01T14:00:00Z' });
  await feed.deliver({ ...CALL, berth: 'B6', observedAt: '2027-06-01T13:00:00Z' });
  expect(await listVessels()).toMatchObject([{ berth: 'B7' }]);
});

test('an actual time in the future is refused', async () => {
  const { body } = await feed.deliver({ ...CALL, ata: '2027-06-01T16:00:00Z' });
  expect(body.error.message).toContain('is in the future');
});

test.each([
  ['arriving', CALL],
  ['at_port', { ...CALL, ata: undefined }],
])(
  'an overdue vessel is %s, depending on whether its feed has actual times',
  async (phase, call) => {
    await feed.deliver(call);
    expect(await listVessels()).toMatchObject([{ phase }]);
  },
);

test('a second call that cannot be told from the first is rejected', async () => {
  const { body } = await feed.deliver([CALL, { ...CALL, eta: '2027-06-08T10:00:00Z' }]);
  expect(body.rejections).toEqual([{ item: 2, reason: expect.stringContaining('as item 1') }]);
});

test('a complete list removes omitted calls at its own terminals only', async () => {
  await addTerminal(server, 'Pier B');
  await feed.deliver([
    { ...CALL, name: 'Cancelled' },
    { ...CALL, name: 'Elsewhere', terminal: 'Pier B' },
  ]);
  await (await createFeed(server, 'vessels', { replace: true })).deliver(CALL);
  expect((await listVessels()).map(({ name }) => name)).toEqual(['Cabo Dawn', 'Elsewhere']);
});

test('a complete list with a rejected row removes nothing', async () => {
  await feed.deliver({ ...CALL, name: 'Kept' });
  await (
    await createFeed(server, 'vessels', { replace: true })
  ).deliver([CALL, { ...CALL, name: 'Kept', eta: 'soon' }]);
  expect(await listVessels()).toHaveLength(2);
});
