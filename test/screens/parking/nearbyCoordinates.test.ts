import { listNearbyCoordinates } from '@/src/features/parking/search/listNearbyCoordinates';

test('the map fits the zones around the selected one and leaves out a distant zone', () => {
  const selectedZone = { lat: 33.75, lon: -118.25 };
  const nearbyZone = { lat: 33.8, lon: -118.15 };
  const distantZone = { lat: 35.37, lon: -119.02 };

  expect(listNearbyCoordinates([distantZone, selectedZone, nearbyZone], selectedZone)).toEqual([
    selectedZone,
    nearbyZone,
  ]);
});
