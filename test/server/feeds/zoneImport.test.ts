import { expect, test } from 'vitest';
import { importRows } from '@/server/features/feeds/importRows';
import { createZonesKind } from '@/server/features/feeds/kinds/zones';
import { parseZoneDefaults } from '@/server/features/feeds/kinds/zoneSettings';
import { createBufferSource } from '@/server/features/feeds/parsing/source';
import { zones } from '@/server/features/zones/tables';
import { bookStay, STAY_TOTAL_CENTS } from '@/test/support/parking';
import { setUpTestServer } from '@/test/support/setUpTestServer';

const RING = [
  [-118.25, 33.75, 0],
  [-118.24, 33.75, 0],
  [-118.24, 33.76, 0],
  [-118.25, 33.75, 0],
];
const FLAGS = { sizes: 'Bobtail, chassis 40', hourlyRate: '$5', dailyCap: '30.00' };

const server = setUpTestServer();
const listZones = () => server.context.db.select().from(zones).orderBy(zones.name);

function buildLot(properties = {}, geometry = { type: 'MultiPolygon', coordinates: [[RING]] }) {
  return {
    type: 'Feature',
    geometry,
    properties: {
      NAME: 'Dock St',
      Name: 'DOCK ST LOT',
      CAPACITY: '36',
      RATE: '$4/HR',
      ...properties,
    },
  };
}

function importZones(features, flags = FLAGS) {
  const source = createBufferSource(Buffer.from(JSON.stringify({ name: 'lots', features })));
  const kind = createZonesKind(parseZoneDefaults(flags), flags.overwrite);
  return importRows(server.context, kind, source, { mapping: { columns: { name: 'NAME' } } });
}

test('a GIS export takes what it lacks from the flags', async () => {
  await importZones([
    buildLot(),
    buildLot({ NAME: 'Reefer Row', power: 'reefer480V', hourly_rate: 8.5 }),
  ]);
  expect(await listZones()).toMatchObject([
    {
      name: 'Dock St',
      totalSpaces: 36,
      sizes: ['bobtail', 'chassis40'],
      power: ['none'],
      hourlyRateCents: 500,
      dailyCapCents: 3000,
    },
    { name: 'Reefer Row', power: ['reefer480V'], hourlyRateCents: 850 },
  ]);
});

test('an imported zone can be booked', async () => {
  await importZones([buildLot()]);
  const { booking } = await bookStay(await server.createUser(), (await listZones())[0]);
  expect(booking).toMatchObject({ status: 'confirmed', totalCents: STAY_TOTAL_CENTS });
});

test('importing twice changes nothing', async () => {
  await importZones([buildLot()]);
  expect(await importZones([buildLot()])).toMatchObject({
    acceptedCount: 1,
    changedCount: 0,
    rejectedCount: 0,
  });
});

test.each([
  [false, 500],
  [true, 900],
])(
  'with overwrite %s, a new export updates the spaces and leaves the rate at %d',
  async (overwrite, hourlyRateCents) => {
    await importZones([buildLot()]);
    await importZones([buildLot({ CAPACITY: 40 })], { hourlyRate: '9', overwrite });
    expect(await listZones()).toMatchObject([{ totalSpaces: 40, hourlyRateCents }]);
  },
);

test('a change that would strand a booking rejects only that zone', async () => {
  await importZones([buildLot()]);
  await bookStay(await server.createUser(), (await listZones())[0]);
  const report = await importZones([
    buildLot({ sizes: ['reefer53'] }),
    buildLot({ NAME: 'Other' }),
  ]);
  expect(report).toMatchObject({ acceptedCount: 1, changedCount: 1, rejections: [{ item: 1 }] });
});

test('missing settings name their flags', async () => {
  const { rejections } = await importZones([buildLot({ CAPACITY: null })], { sizes: 'bobtail' });
  expect(rejections[0].reason).toMatch(/--spaces .* --hourly-rate .* --daily-cap/);
});

test.each([
  [{ type: 'Point', coordinates: [-118.25, 33.75] }, 'a zone needs a polygon'],
  [{ type: 'Polygon', coordinates: [RING.map(([x, y]) => [x * 1e5, y * 1e5])] }, 'EPSG:4326'],
])('unusable geometry %# is rejected with the cause', async (geometry, message) => {
  const { rejections } = await importZones([buildLot({}, geometry)]);
  expect(rejections[0].reason).toContain(message);
});
