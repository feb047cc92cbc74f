import { listNearbyCoordinates } from '@/src/features/parking/distance';

const CENTER = { lat: 33.75, lon: -118.25 };

test('the map leaves out a distant zone', () => {
  const distantZone = { lat: 35.37, lon: -119.02 };

  expect(listNearbyCoordinates([distantZone, CENTER], CENTER)).toEqual([CENTER]);
});

test('the map fits the eight nearest of many zones', () => {
  const zones = Array.from({ length: 12 }, (_, index) => ({
    ...CENTER,
    lat: CENTER.lat + index / 1000,
  }));

  expect(listNearbyCoordinates([...zones].reverse(), CENTER)).toEqual(zones.slice(0, 8));
});
