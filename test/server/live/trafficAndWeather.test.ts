import { expect, test } from 'vitest';
import { roadSegments } from '@/server/features/traffic/tables';
import { weatherObservations } from '@/server/features/weather/tables';
import { toDate } from '@/test/support/liveData';
import { parsePortTime } from '@/test/support/parking';
import { setUpTestServer } from '@/test/support/setUpTestServer';

const server = setUpTestServer();
const geometry = {
  type: 'LineString',
  coordinates: [
    [-118.26, 33.75],
    [-118.25, 33.76],
  ],
};

async function getTrafficWith(segments) {
  const rows = segments.map((fields, index) => ({
    code: String(index),
    geometry,
    observedAt: toDate('2027-05-31 11:55'),
    ...fields,
  }));
  await server.context.db.insert(roadSegments).values(rows);
  return (await server.guest.get('/traffic')).body;
}

test.each([
  [70, 100, 'free'],
  [69, 100, 'slow'],
  [39, 100, 'jammed'],
  [39, 50, 'free'],
  [40, null, 'slow'],
  [0, null, 'jammed'],
  [null, 100, 'unknown'],
])('%s km/h with a free-flow speed of %s is %s', async (speedKph, freeFlowKph, flow) => {
  const { items } = await getTrafficWith([{ speedKph, freeFlowKph }]);

  expect(items).toMatchObject([{ geometry, speedKph, flow }]);
});

test('a reading that lags the feed by over an hour is not shown as a jam', async () => {
  const traffic = await getTrafficWith([
    { speedKph: 90 },
    { speedKph: 3, observedAt: toDate('2027-05-31 10:54') },
  ]);

  expect(traffic).toMatchObject({
    items: [{ flow: 'free' }, { flow: 'unknown' }],
    updatedAt: parsePortTime('2027-05-31 11:55'),
  });
});

test('traffic is empty before the first delivery', async () => {
  expect((await server.guest.get('/traffic')).body).toEqual({ items: [], updatedAt: null });
});

test('weather is the newest observation, and its missing values stay null', async () => {
  await server.context.db.insert(weatherObservations).values([
    { observedAt: toDate('2027-05-31 11:53'), tempC: 0, condition: 'Fog' },
    { observedAt: toDate('2027-05-31 10:53'), tempC: 18, windKph: 12, visibilityKm: 16 },
  ]);

  expect((await server.guest.get('/weather')).body).toEqual({
    tempC: 0,
    condition: 'Fog',
    windKph: null,
    visibilityKm: null,
    observedAt: parsePortTime('2027-05-31 11:53'),
  });
});

test('weather has null values before the first observation', async () => {
  const { body } = await server.guest.get('/weather');

  expect(body).toMatchObject({ tempC: null, observedAt: null });
});
