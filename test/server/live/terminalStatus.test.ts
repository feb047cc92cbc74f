import { expect, test } from 'vitest';
import { addReadings, addTerminal, buildShifts, getListedTerminal } from '@/test/support/liveData';
import { parsePortTime } from '@/test/support/parking';
import { setUpTestServer } from '@/test/support/setUpTestServer';

// The clock starts on Monday 2027-05-31 at 12:00.
const server = setUpTestServer();

async function getTerminalWith(readings, fields = {}) {
  await addReadings(server, await addTerminal(server, fields), readings);
  return getListedTerminal(server.guest);
}

test.each([
  [0, 0, 0, 'normal'],
  [20, 40, 60, 'normal'],
  [21, 40, 61, 'busy'],
  [60, 60, 120, 'busy'],
  [60, 61, 121, 'severe'],
  [null, 40, null, null],
  [null, 130, null, 'severe'],
])('wait %s and turn %s give total %s and status %s', async (wait, turn, totalMin, status) => {
  const terminal = await getTerminalWith([['2027-05-31 11:58', wait, turn]]);

  expect(terminal).toMatchObject({ pregateWaitMin: wait, turnTimeMin: turn, totalMin, status });
});

test("the status follows the terminal's own thresholds", async () => {
  const thresholds = { busyAboveMin: 20, severeAboveMin: 45 };

  const terminal = await getTerminalWith([['2027-05-31 11:58', 10, 40]], thresholds);

  expect(terminal.status).toBe('severe');
});

test('a terminal without readings has null values', async () => {
  await addTerminal(server);

  expect(await getListedTerminal(server.guest)).toMatchObject({
    pregateWaitMin: null,
    turnTimeMin: null,
    status: null,
    updatedAt: null,
  });
});

test('the newest observation is served, whatever the order of delivery', async () => {
  const terminal = await getTerminalWith([
    ['2027-05-31 10:00', 15, 40],
    ['2027-05-31 09:00', 99, 99],
  ]);

  expect(terminal).toMatchObject({ totalMin: 55, updatedAt: parsePortTime('2027-05-31 10:00') });
});

test('outside gate hours a terminal is closed and names its next opening', async () => {
  const gateHours = buildShifts([1, 2, 3, 4], '18:00', '03:00');

  expect(await getTerminalWith([['2027-05-31 11:58', 90, 90]], { gateHours })).toMatchObject({
    status: 'closed',
    hours: 'Mon–Thu 18:00–03:00',
    opensAt: parsePortTime('2027-05-31 18:00'),
  });
});

test('the trend has the known turn times of the last 12 hours, one for each 5 minutes', async () => {
  const { id } = await getTerminalWith([
    ['2027-05-30 23:55', 10, 31],
    ['2027-05-31 00:05', 10, 32],
    ['2027-05-31 06:00', 10, null],
    ['2027-05-31 11:51', 10, 33],
    ['2027-05-31 11:54', 10, 34],
  ]);

  expect((await server.guest.get(`/terminals/${id}`)).body.samples).toEqual([
    { at: parsePortTime('2027-05-31 00:05'), turnTimeMin: 32 },
    { at: parsePortTime('2027-05-31 11:54'), turnTimeMin: 34 },
  ]);
});

test.each(['00000000-0000-4000-8000-000000000000', 'pier'])('terminal %s is a 404', async (id) => {
  expect((await server.guest.get(`/terminals/${id}`)).status).toBe(404);
});
