import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { QUOTE, STAY, ZONE, zoneReplies } from '@/test/mock/replies/zones';
import { DRIVER } from '@/test/mock/users';
import { mockApi, renderApp } from '../support';

function renderCheckout() {
  const query = new URLSearchParams({ ...STAY, equipment: 'chassis40', power: 'none' });
  return renderApp({ path: `/zones/${ZONE.id}/checkout?${query}`, user: DRIVER });
}

async function pressPay() {
  await screen.findByText('Visa •••• 4242');
  await fireEventAsync.press(screen.getByText('Pay $16.54'));
}

test('shows the pass when the signal drops right after paying', async () => {
  mockApi.holdReplies('getBooking');
  mockApi.holdReplies('listBookings');
  await renderCheckout();

  await pressPay();

  expect(await screen.findByText('Directions')).toBeOnTheScreen();
});

test('offers the waitlist when the space was just taken', async () => {
  mockApi.setError('createBookings', 'zone_full', { details: { fullDates: ['2027-06-01'] } });
  await renderCheckout();

  await pressPay();
  await screen.findByText('Space just taken — join waitlist?');
  await fireEventAsync.press(screen.getByText('Join waitlist'));

  expect(await screen.findByText('Book it for me')).toBeOnTheScreen();
});

test('shows the new total after the price changed', async () => {
  mockApi.setError('createBookings', 'price_changed', { details: { totalCents: 1985 } });
  await renderCheckout();
  await screen.findByText('Pay $16.54');
  mockApi.setReply('getZoneQuote', {
    ...zoneReplies.getZoneQuote,
    quote: { ...QUOTE, totalCents: 1985 },
  });

  await pressPay();

  expect(await screen.findByText('Pay $19.85')).toBeOnTheScreen();
  expect(screen.getByText(/^The price changed/)).toBeOnTheScreen();
  expect(mockApi.getRequests('createBookings')[0].body.quotedTotalCents).toBe(1654);
});

test('names the overlapping order beside the plate', async () => {
  const details = { plate: DRIVER.defaultPlate, orderNo: 'DS-4821' };
  mockApi.setError('createBookings', 'plate_overlap', { details });
  await renderCheckout();

  await pressPay();

  expect(await screen.findByText(/DS-4821/)).toBeOnTheScreen();
});

test('sends nothing while the plate is invalid', async () => {
  await renderCheckout();
  await fireEventAsync.changeText(await screen.findByLabelText('Truck plate'), '8');

  await pressPay();

  expect(await screen.findByText(/2 to 8/)).toBeOnTheScreen();
  expect(mockApi.getRequests('createBookings')).toEqual([]);
});

test('disables paying offline', async () => {
  const { device } = await renderCheckout();
  await screen.findByText('Visa •••• 4242');
  mockApi.dropConnection('*');

  await act(async () => device.emitNetworkState(false));

  expect(screen.getByRole('button', { name: 'Pay $16.54' })).toBeDisabled();
});

test("says that a booking inside the cancellation window can't be cancelled", async () => {
  mockApi.setTime('2027-06-01T14:00:00.000Z');
  await renderCheckout();

  expect(await screen.findByText(/^This booking can't be cancelled/)).toBeOnTheScreen();
});

test('moves a start that has passed to the next quarter hour', async () => {
  mockApi.setTime('2027-06-01T16:05:00.000Z');
  await renderCheckout();

  await fireEventAsync.press(await screen.findByText('Use the next start time'));

  expect(await screen.findByText('09:15')).toBeOnTheScreen();
});
