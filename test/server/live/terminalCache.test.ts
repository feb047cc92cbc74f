import { beforeEach, describe, expect, test } from 'vitest';
import { createFeedKey } from '@/server/features/feeds/keys';
import {
  addCamera,
  addReadings,
  addTerminal,
  buildShifts,
  setSnapshot,
} from '@/test/support/liveData';
import { parsePortTime, TEST_NOW } from '@/test/support/parking';
import { setUpTestServer } from '@/test/support/setUpTestServer';

const server = setUpTestServer();
const gateHours = buildShifts([1, 2, 3, 4, 5], '07:00', '17:00');
let terminal;

beforeEach(async () => {
  terminal = await addTerminal(server, { gateHours });
  await addReadings(server, terminal, [['2027-05-31 11:50', 5, 15]]);
});

describe.each([
  ['list', () => '/terminals'],
  ['detail', () => `/terminals/${terminal.id}`],
])('the cached %s', (_name, getPath) => {
  let entityTag;

  beforeEach(async () => {
    entityTag = (await server.guest.get(getPath())).headers.get('etag');
  });

  const revalidate = () => server.guest.get(getPath(), {}, { 'if-none-match': entityTag });

  async function getRevalidatedTerminal() {
    const { body, headers } = await revalidate();
    entityTag = headers.get('etag');
    return body.items?.[0] ?? body;
  }

  test('is a 304 while the data is unchanged', async () => {
    await server.setClock(parsePortTime('2027-05-31 12:03'));

    expect((await revalidate()).status).toBe(304);
  });

  test('shows a feed delivery', async () => {
    const { key } = await createFeedKey(server.context, { kind: 'terminal-times', name: 'Gate' });
    const reading = { observedAt: TEST_NOW, pregateWaitMin: 15, turnTimeMin: 40 };

    await server.guest.post('/feeds/terminal-times', [{ terminal: terminal.name, ...reading }], {
      authorization: `Bearer ${key}`,
    });

    expect((await getRevalidatedTerminal()).totalMin).toBe(55);
  });

  test('shows an edit that bypassed this process', async () => {
    await server.context.db.$client.query(`update terminals set name = 'Pier 400'`);

    expect((await getRevalidatedTerminal()).name).toBe('Pier 400');
  });

  test.each(['17:00', '06:59'])('is closed once the clock moves to %s', async (time) => {
    await server.setClock(parsePortTime(`2027-05-31 ${time}`));

    expect((await getRevalidatedTerminal()).status).toBe('closed');
  });

  test('drops a notice that expires within the same minute', async () => {
    const staff = await server.createUser({ role: 'staff' });
    const expiresAt = '2027-05-31T12:00:30-07:00';
    await staff.put(`/terminals/${terminal.id}/notice`, { status: 'closed', expiresAt });
    expect((await getRevalidatedTerminal()).status).toBe('closed');

    await server.setClock(expiresAt);

    expect(await getRevalidatedTerminal()).toMatchObject({ status: 'normal', notice: null });
  });

  test('is sent uncompressed to a client that does not accept gzip', async () => {
    const { status, headers } = await server.guest.get(
      getPath(),
      {},
      { 'accept-encoding': 'identity' },
    );

    expect([status, headers.get('content-encoding')]).toEqual([200, null]);
  });
});

test('the cached detail shows a new camera snapshot', async () => {
  const getImageUrl = async () =>
    (await server.guest.get(`/terminals/${terminal.id}`)).body.cameras[0].imageUrl;
  const camera = await addCamera(server, { terminalId: terminal.id });
  await setSnapshot(server, camera, 'first');
  const firstUrl = await getImageUrl();

  await setSnapshot(server, camera, 'second');

  expect(await getImageUrl()).not.toBe(firstUrl);
});

test('a list of 40 terminals is under 5 kB compressed', async () => {
  for (let index = 1; index < 40; index++) {
    const fields = { name: `Container Terminal ${index}`, code: `CT${index}`, gateHours };
    await addReadings(server, await addTerminal(server, fields), [
      [`2027-05-31 11:${index + 10}`, index, index * 3],
    ]);
  }

  const { headers } = await server.guest.get('/terminals');

  expect(Number.parseInt(headers.get('content-length'))).toBeLessThan(5000);
});
