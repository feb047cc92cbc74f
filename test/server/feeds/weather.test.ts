import { beforeEach, expect, test } from 'vitest';
import { createFeed } from '@/test/support/feeds';
import { setUpTestServer } from '@/test/support/setUpTestServer';

const OBSERVED_AT = '2027-06-01T14:53:00.000Z';

const server = setUpTestServer({ now: '2027-06-01T15:00:00Z' });
const getWeather = async () => (await server.guest.get('/weather')).body;
let feed;

beforeEach(async () => {
  feed = await createFeed(server, 'weather');
});

function buildFeature(properties = {}) {
  return {
    '@context': ['geojson-context', { '@version': '1.1' }],
    type: 'Feature',
    properties: {
      timestamp: '2027-06-01T14:53:00+00:00',
      textDescription: 'Mostly Cloudy',
      temperature: { unitCode: 'wmoUnit:degC', value: 17.2 },
      windSpeed: { unitCode: 'wmoUnit:km_h-1', value: 9.36 },
      visibility: { unitCode: 'wmoUnit:m', value: 14_480 },
      ...properties,
    },
  };
}

test('a National Weather Service observation is read', async () => {
  await feed.deliver(buildFeature());
  expect(await getWeather()).toEqual({
    tempC: 17.2,
    condition: 'Mostly Cloudy',
    windKph: 9.36,
    visibilityKm: 14.48,
    observedAt: OBSERVED_AT,
  });
});

test("an observation in the API's own shape is read", async () => {
  const observation = {
    tempC: 0,
    condition: 'Fog',
    windKph: 0,
    visibilityKm: 0.4,
    observedAt: OBSERVED_AT,
  };
  await feed.deliver(observation);
  expect(await getWeather()).toEqual(observation);
});

test('other units and numbers as text are converted', async () => {
  await feed.deliver(
    buildFeature({
      temperature: { unitCode: 'unit:degF', value: '10' },
      windSpeed: { unitCode: 'unit:m_s-1', value: '10' },
    }),
  );
  expect(await getWeather()).toMatchObject({ tempC: -12.2, windKph: 36 });
});

test('a null reading is missing, not zero', async () => {
  await feed.deliver(
    buildFeature({ temperature: { unitCode: 'unit:degC', value: null }, windSpeed: null }),
  );
  expect(await getWeather()).toMatchObject({
    tempC: null,
    windKph: null,
    condition: 'Mostly Cloudy',
  });
});

test('an older observation does not replace a newer one', async () => {
  await feed.deliver(buildFeature());
  await feed.deliver({ features: [buildFeature({ timestamp: '2027-06-01T13:53:00Z' })] });
  expect((await getWeather()).observedAt).toBe(OBSERVED_AT);
});

test.each([
  ['no timestamp', { timestamp: undefined }, 'timestamp'],
  ['a future timestamp', { timestamp: '2027-06-01T15:06:00Z' }, 'is in the future'],
  ['an unknown unit', { windSpeed: { unitCode: 'constructor', value: 3 } }, 'unitCode other than'],
  ['a number without a unit', { temperature: 70 }, '--column tempF=temperature'],
])(
  'an observation with %s is refused with the cause',
  async (_description, properties, message) => {
    const { status, body } = await feed.deliver(buildFeature(properties));
    expect([status, body.error.message]).toEqual([400, expect.stringContaining(message)]);
  },
);
