import { fireEventAsync, screen } from '@testing-library/react-native';
import { WEATHER } from '@/test/mock/replies/live';
import { PORT } from '@/test/mock/replies/port';
import { mockApi, renderApp } from '../support';

async function renderTraffic(settings?) {
  const { device } = await renderApp({ path: '/traffic', settings });
  await screen.findByText(/^(Wind|Viento)$/);
  return device;
}

async function getLatitudeAfterLocating(device) {
  await fireEventAsync.press(screen.getByRole('button', { name: 'Center on my location' }));
  const { south, north } = screen.UNSAFE_getByType(device.Map).props.bounds;
  return (south + north) / 2;
}

test('weather is in US units by default', async () => {
  await renderTraffic();

  for (const text of ['68°F', 'Mostly Cloudy', '10 mph', '10 mi']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('missing weather values read "No data"', async () => {
  mockApi.setReply('getWeather', { ...WEATHER, tempC: null, windKph: null, visibilityKm: null });

  await renderTraffic();

  expect(screen.getAllByText('No data').length).toBeGreaterThanOrEqual(3);
  expect(screen.queryByText(/°F$|mph$|mi$/)).toBeNull();
});

test('the weather condition is translated', async () => {
  await renderTraffic({ language: 'es' });

  expect(screen.getByText('Nublado')).toBeOnTheScreen();
});

test('a camera pin opens its snapshot', async () => {
  await renderTraffic();

  await fireEventAsync.press(await screen.findByRole('button', { name: 'Camera: Bridge' }));

  expect(await screen.findByLabelText('Snapshot from Bridge')).toBeOnTheScreen();
});

test('opening the map does not prompt for location', async () => {
  const device = await renderTraffic();

  expect(device.getLocation.mock.calls).toEqual([[{ shouldPrompt: false }]]);
});

test('the map centers on a granted location', async () => {
  const device = await renderTraffic();
  device.getLocation.mockResolvedValue({ lat: 34.1, lon: -118.1 });

  expect(await getLatitudeAfterLocating(device)).toBeCloseTo(34.1);
});

test('the map centers on the port when location is denied', async () => {
  const device = await renderTraffic();

  expect(await getLatitudeAfterLocating(device)).toBeCloseTo(PORT.lat);
  expect(screen.getByText(/^Location unavailable/)).toBeOnTheScreen();
});
