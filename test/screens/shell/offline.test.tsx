import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BOOKING } from '@/test/mock/replies/bookings';
import { PORT } from '@/test/mock/replies/port';
import { DRIVER } from '@/test/mock/users';
import { launchApp, mockApi, renderScreen } from '../support';
import { BookingListScreen } from './BookingListScreen';

function waitUntilCached(text) {
  return waitFor(async () => expect(await AsyncStorage.getItem('drayside.cache')).toContain(text));
}

async function renderCachedList() {
  const app = await renderScreen(BookingListScreen, { user: DRIVER });
  await waitUntilCached(BOOKING.orderNo);
  return app;
}

function restartApp(device) {
  screen.unmount();
  return renderScreen(BookingListScreen, { device });
}

test('shows cached data and its time after a restart without a server', async () => {
  const { device } = await renderCachedList();
  mockApi.dropConnection('*');

  await restartApp(device);

  expect(await screen.findByText(/^Offline — updated 05:0\d$/)).toBeOnTheScreen();
  expect(screen.getByText(BOOKING.orderNo)).toBeOnTheScreen();
});

test('paints cached data first, then replaces it unprompted', async () => {
  const { device } = await renderCachedList();
  mockApi.setReply('listBookings', { items: [{ ...BOOKING, orderNo: 'FRESH' }] });
  const releaseReplies = mockApi.holdReplies('*');

  await restartApp(device);
  expect(screen.getByText(BOOKING.orderNo)).toBeOnTheScreen();

  releaseReplies();
  expect(await screen.findByText('FRESH')).toBeOnTheScreen();
});

test('fetches again after the app closed during its first request', async () => {
  const releaseReplies = mockApi.holdReplies('listBookings');
  const { device } = await renderScreen(BookingListScreen, { user: DRIVER });
  await waitUntilCached(PORT.name);

  await restartApp(device);
  releaseReplies();

  expect(await screen.findByText(BOOKING.orderNo)).toBeOnTheScreen();
});

test("keeps a closed screen's data through a reconnection", async () => {
  const { device } = await renderCachedList();
  fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  mockApi.setReply('getPort', { ...PORT, name: 'Refetched port' });

  await device.emitNetworkState(false);
  await device.emitNetworkState(true);

  await waitUntilCached('Refetched port');
  expect(await AsyncStorage.getItem('drayside.cache')).toContain(BOOKING.orderNo);
});

test('recovers from a first launch without a server, with no tap', async () => {
  mockApi.dropConnection('*');
  await launchApp();
  await screen.findByText("Can't reach the port. Check your signal.");

  mockApi.restoreReply('*');

  expect(await screen.findByRole('tab', { name: 'Terminals' })).toBeOnTheScreen();
});

test.each([200, 502])('treats an HTML page with status %i as offline', async (status) => {
  const { device } = await renderCachedList();
  mockApi.setGatewayReply('*', status);

  await restartApp(device);

  expect(await screen.findByText(/^Offline/)).toBeOnTheScreen();
});

test("does not treat the server's own 503 as offline", async () => {
  mockApi.setError('listBookings', 'payment_pending');
  await renderScreen(BookingListScreen, { user: DRIVER });

  await screen.findByText(/still confirming your payment/);

  expect(screen.queryByText(/^Offline/)).toBeNull();
});
