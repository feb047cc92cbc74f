import { fireEvent, screen } from '@testing-library/react-native';
import { createId } from '@/test/mock/ids';
import { BOOKING } from '@/test/mock/replies/bookings';
import { DRIVER } from '@/test/mock/users';
import { mockApi, renderScreen } from '../support';
import { BookingListScreen } from './BookingListScreen';

const renderList = () => renderScreen(BookingListScreen, { user: DRIVER });

test('shows a skeleton until the reply arrives', async () => {
  const releaseReplies = mockApi.holdReplies('listBookings');
  await renderList();
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();

  releaseReplies();

  expect(await screen.findByText(BOOKING.orderNo)).toBeOnTheScreen();
});

test('shows the empty state for a list without items', async () => {
  mockApi.setReply('listBookings', { items: [] });
  await renderList();
  expect(await screen.findByText('Nothing here')).toBeOnTheScreen();
});

test('loads the list when a failed request is retried', async () => {
  mockApi.setError('listBookings', 'internal_error');
  await renderList();
  const retryButton = await screen.findByRole('button', { name: 'Try again' });

  mockApi.restoreReply('listBookings');
  fireEvent.press(retryButton);

  expect(await screen.findByText(BOOKING.orderNo)).toBeOnTheScreen();
});

test('appends the next page at the end of the list', async () => {
  mockApi.setReply('listBookings', ({ query }) =>
    query.cursor === 'page-2'
      ? { items: [{ ...BOOKING, id: createId(201), orderNo: 'SECOND' }] }
      : { items: [BOOKING], nextCursor: 'page-2' },
  );
  await renderList();

  fireEvent(await screen.findByText(BOOKING.orderNo), 'endReached');

  expect(await screen.findByText('SECOND')).toBeOnTheScreen();
  expect(screen.getByText(BOOKING.orderNo)).toBeOnTheScreen();
});
