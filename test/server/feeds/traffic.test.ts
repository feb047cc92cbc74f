import { beforeEach, expect, test } from 'vitest';
import { createFeed, listItems } from '@/test/support/feeds';
import { setUpTestServer } from '@/test/support/setUpTestServer';

const POSITIONS = [1, 2, 3, 4, 5, 6].map((step) => [-118.20751, Number(`33.78${step}01`)]);
const PATH = POSITIONS.map(([lon, lat]) => `${lat},${lon}`).join(' ');
const SEGMENT = {
  id: 'a',
  name: 'I-710',
  path: PATH,
  speedKph: 80,
  observedAt: '2027-06-01T14:50:00Z',
};

const server = setUpTestServer({ now: '2027-06-01T15:00:00Z' });
const listSegments = () => listItems(server, '/traffic');
let feed;

beforeEach(async () => {
  feed = await createFeed(server, 'traffic');
});

test('a quoted TSV in mph and local time is converted', async () => {
  const mappedFeed = await createFeed(server, 'traffic', { columns: { speedMph: 'Speed' } });
  await mappedFeed.deliver(
    `"id"\t"Speed"\t"DataAsOf"\t"linkPoints"\r\n"1"\t"1.86"\t"5/31/2027 15:54:11"\t"${PATH} "\r\n`,
  );
  expect(await listSegments()).toMatchObject([
    {
      speedKph: 2.99,
      observedAt: '2027-05-31T22:54:11.000Z',
      geometry: { coordinates: POSITIONS },
    },
  ]);
});

test('a speed column without a unit is refused', async () => {
  const { body } = await feed.deliver('id,speed,observedAt\n1,40,2027-06-01T14:50Z');
  expect(body.error.message).toContain('one of speedKph, speedMph');
});

test('GeoJSON lines are read without their altitudes', async () => {
  const geometry = {
    type: 'MultiLineString',
    coordinates: [POSITIONS.map((position) => [...position, 3])],
  };
  const properties = { speedKph: 80, observedAt: SEGMENT.observedAt };
  await feed.deliver({ features: [{ type: 'Feature', id: 7, geometry, properties }] });
  expect(await listSegments()).toMatchObject([
    { code: '7', geometry: { coordinates: [POSITIONS] } },
  ]);
});

test.each([
  ['cut off in a latitude', `${PATH} 33.7`],
  ['cut off in the degrees of a longitude', `${PATH} 33.78701,-11`],
  ['cut off in the decimals of a longitude', `${PATH} 33.78701,-118.2`],
  ['with a distant first point', `33.78001,-118.91 ${PATH}`],
  ['with two fused points', PATH.replace(' ', ' 33.7815,-118.207533.7816,-118.2075 ')],
])('a path %s keeps only its intact points', async (_description, path) => {
  const { body } = await feed.deliver({ ...SEGMENT, path });
  expect((await listSegments())[0].geometry.coordinates).toEqual(POSITIONS);
  expect(body.notes).toHaveLength(1);
});

test.each([
  ['a negative status', { speedKph: 0, status: '-101' }],
  ['a negative status in brackets', { speedKph: 0, status: '(101)' }],
  ['a placeholder date', { speedKph: 0, observedAt: '1/1/1978 00:00:00' }],
  ['an empty speed', { speedKph: '' }],
])('a segment with %s has no reading', async (_description, fields) => {
  await feed.deliver({ ...SEGMENT, ...fields });
  expect(await listSegments()).toMatchObject([{ speedKph: null, flow: 'unknown' }]);
});

test('a known segment needs only its speed', async () => {
  await feed.deliver(SEGMENT);
  await feed.deliver({ id: 'a', speedKph: 0, observedAt: '2027-06-01T14:55:00Z' });
  expect(await listSegments()).toMatchObject([
    { name: 'I-710', flow: 'jammed', geometry: { coordinates: POSITIONS } },
  ]);
});

test('an older reading replaces a newer one neither in one delivery nor in the next', async () => {
  const olderSegment = { ...SEGMENT, speedKph: 10, observedAt: '2027-06-01T14:40:00Z' };
  await feed.deliver([SEGMENT, olderSegment]);
  await feed.deliver(olderSegment);
  expect(await listSegments()).toMatchObject([{ speedKph: 80 }]);
});

test('a complete list removes the segments that it omits', async () => {
  await feed.deliver({ ...SEGMENT, id: 'retired' });
  await (await createFeed(server, 'traffic', { replace: true })).deliver(SEGMENT);
  expect(await listSegments()).toMatchObject([{ code: 'a' }]);
});
