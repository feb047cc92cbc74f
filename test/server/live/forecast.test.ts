import { beforeEach, expect, test } from 'vitest';
import { addReadings, addTerminal, buildShifts } from '@/test/support/liveData';
import { parsePortTime } from '@/test/support/parking';
import { setUpTestServer } from '@/test/support/setUpTestServer';

// The clock starts on Monday 2027-05-31 at 12:00.
const server = setUpTestServer();
const MONDAYS = ['2027-04-26', '2027-05-03', '2027-05-10', '2027-05-17', '2027-05-24'];
const OTHER_WEEKDAYS = ['2027-05-25', '2027-05-26', '2027-05-27', '2027-05-28'];
const WEEKEND_DAYS = ['2027-05-22', '2027-05-23', '2027-05-29', '2027-05-30'];
let terminal;

beforeEach(async () => {
  const gateHours = buildShifts([1, 2, 3, 4, 5], '10:30', '15:00');
  terminal = await addTerminal(server, { gateHours });
});

function addTotals(dates, time, totals) {
  const readings = totals.map((total, index) => [`${dates[index]} ${time}`, 10, total - 10]);
  return addReadings(server, terminal, readings);
}

async function getForecast() {
  return (await server.guest.get(`/terminals/${terminal.id}`)).body.forecast;
}

test('the forecast covers the open hours of the coming day', async () => {
  const expectedStarts = [
    '2027-05-31 12:00',
    '2027-05-31 13:00',
    '2027-05-31 14:00',
    '2027-06-01 10:30',
    '2027-06-01 11:00',
  ].map((portTime) => parsePortTime(portTime));

  expect((await getForecast()).hours.map((hour) => hour.start)).toEqual(expectedStarts);
});

test('on a closed weekend the forecast starts at the next opening', async () => {
  await server.setClock(parsePortTime('2027-06-05 09:00'));

  expect((await getForecast()).hours[0].start).toBe(parsePortTime('2027-06-07 10:30'));
});

test('an hour has the median and 90th percentile of the same hour and weekday', async () => {
  await addTotals(MONDAYS, '12:20', [40, 150, 50, 45, 60]);
  await addTotals(OTHER_WEEKDAYS, '12:20', [20, 20, 20, 20]);

  expect((await getForecast()).hours[0]).toMatchObject({ typicalMin: 50, slowMin: 150 });
});

test('with too few Mondays, other weekdays count and weekend days do not', async () => {
  await addTotals(OTHER_WEEKDAYS, '12:20', [70, 80, 80, 90]);
  await addTotals(WEEKEND_DAYS, '12:20', [20, 20, 20, 20]);

  expect((await getForecast()).hours[0]).toMatchObject({ typicalMin: 80, slowMin: 90 });
});

test('the best hour is the open hour with the lowest typical total', async () => {
  await addTotals(MONDAYS, '12:20', [80, 80, 80, 80]);
  await addTotals(MONDAYS, '14:20', [45, 45, 45, 45]);
  await addTotals(MONDAYS, '16:20', [15, 15, 15, 15]);

  expect((await getForecast()).bestStart).toBe(parsePortTime('2027-05-31 14:00'));
});

test('many readings from three days are too little history', async () => {
  for (const time of ['12:10', '12:30', '13:10', '13:30']) {
    await addTotals(MONDAYS, time, [40, 50, 60]);
  }

  const { hours, bestStart } = await getForecast();

  expect(hours[0]).toMatchObject({ typicalMin: null, slowMin: null });
  expect(bestStart).toBeNull();
});

test('readings older than six weeks do not count', async () => {
  const oldMondays = ['2027-03-22', '2027-03-29', '2027-04-05', '2027-04-12'];
  await addTotals(oldMondays, '12:20', [40, 40, 40, 40]);

  expect((await getForecast()).hours[0].typicalMin).toBeNull();
});

test('history from before a clock change keeps its port-clock hour', async () => {
  const winterMondays = ['2027-02-15', '2027-02-22', '2027-03-01', '2027-03-08'];
  await addTotals(winterMondays, '12:20', [40, 40, 40, 40]);
  await server.setClock(parsePortTime('2027-03-15 12:00'));

  expect((await getForecast()).hours[0].typicalMin).toBe(40);
});
