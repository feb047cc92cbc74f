import { fireEventAsync, screen } from '@testing-library/react-native';
import { PORT } from '@/test/mock/replies/port';
import { ZONE, ZONE_RESULT } from '@/test/mock/replies/zones';
import { DRIVER } from '@/test/mock/users';
import { mockApi, renderApp } from '../support';

const path = '/parking';

test('shows a skeleton until the results arrive', async () => {
  const releaseReplies = mockApi.holdReplies('searchZones');
  await renderApp({ path });
  expect(screen.getByRole('progressbar')).toBeOnTheScreen();

  releaseReplies();

  expect(await screen.findByText('12 spaces free')).toBeOnTheScreen();
});

test("searches for tonight with the user's default equipment", async () => {
  await renderApp({ path, user: { ...DRIVER, defaultEquipment: 'bobtail' } });
  await screen.findByTestId('zone-card');

  expect(mockApi.getRequests('searchZones')[0].query).toEqual({
    start: '2027-06-02T01:00:00.000Z',
    end: '2027-06-02T13:00:00.000Z',
    equipment: 'bobtail',
    power: 'none',
  });
});

test('says how far away a distant zone is', async () => {
  const zone = { ...ZONE_RESULT, lat: PORT.lat + 1, lon: PORT.lon };
  mockApi.setReply('searchZones', { items: [zone] });
  await renderApp({ path });

  expect(await screen.findByText('69.1 mi from the port')).toBeOnTheScreen();
});

test('retries a search that failed', async () => {
  mockApi.setError('searchZones', 'internal_error');
  await renderApp({ path });
  const retryButton = await screen.findByText('Try again');
  mockApi.restoreReply('searchZones');

  await fireEventAsync.press(retryButton);

  expect(await screen.findByText(ZONE.name)).toBeOnTheScreen();
});

test('offers the waitlist when every zone is full', async () => {
  mockApi.setReply('searchZones', {
    items: [{ ...ZONE_RESULT, freeSpaces: 0, fullDates: ['2027-06-01'] }],
  });
  await renderApp({ path });

  expect(await screen.findByText('No spaces for these filters')).toBeOnTheScreen();
  expect(screen.getByText('Join waitlist')).toBeOnTheScreen();
});

test('says when no zone takes the equipment and power', async () => {
  mockApi.setReply('searchZones', { items: [] });
  await renderApp({ path });

  expect(await screen.findByText(/^No zone takes this equipment and power/)).toBeOnTheScreen();
  expect(screen.getByText('Join waitlist')).toBeOnTheScreen();
});

test('opens a listed zone offline, with booking disabled', async () => {
  await renderApp({ path });
  const zoneName = await screen.findByText(ZONE.name);
  mockApi.dropConnection('*');

  await fireEventAsync.press(zoneName);

  expect(await screen.findByText(/^Offline — updated/)).toBeOnTheScreen();
  expect(screen.getByText(ZONE.rules)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Book' })).toBeDisabled();
});

test("shows a zone's Spanish rules in Spanish", async () => {
  await renderApp({ path: `/zones/${ZONE.id}`, settings: { language: 'es' } });

  expect(await screen.findByText(ZONE.rulesEs)).toBeOnTheScreen();
});
