import { fireEventAsync, screen } from '@testing-library/react-native';
import { BOOKING, BOOKING_DETAIL } from '@/test/mock/replies/bookings';
import { DISPATCHER, DRIVER } from '@/test/mock/users';
import { mockApi, renderApp } from '../support';

describe('the dashboard', () => {
  const renderDashboard = (user = DRIVER) => renderApp({ path: '/bookings', user });

  test('shows a skeleton until the bookings arrive', async () => {
    const releaseReplies = mockApi.holdReplies('listBookings');
    await renderDashboard();
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();

    releaseReplies();

    expect(await screen.findByText(BOOKING.orderNo)).toBeOnTheScreen();
  });

  test('offers a search when there are no bookings', async () => {
    mockApi.setReply('listBookings', { items: [] });
    await renderDashboard();

    expect(await screen.findByText('No bookings yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Search' })).toBeOnTheScreen();
  });

  test.each([
    ['Active', [{ ...BOOKING, status: 'active' }]],
    ['Upcoming', []],
  ])('opens on %s according to the active stays', async (expectedTab, activeBookings) => {
    mockApi.setReply('listBookings', ({ query }) => ({
      items: query.tab === 'active' ? activeBookings : [BOOKING],
    }));
    await renderDashboard();
    await screen.findByText(BOOKING.orderNo);

    expect(await screen.findByRole('tab', { name: expectedTab, selected: true })).toBeOnTheScreen();
  });

  test("a dispatcher's search covers every tab", async () => {
    const pastBooking = { ...BOOKING, status: 'completed', driverName: 'Luis Mora' };
    mockApi.setReply('listBookings', ({ query }) => ({
      items: query.search === 'mora' && !query.tab ? [pastBooking] : [],
    }));
    await renderDashboard(DISPATCHER);

    await fireEventAsync.changeText(screen.getByLabelText('Search bookings'), ' mora ');

    expect(await screen.findByText('Luis Mora')).toBeOnTheScreen();
  });
});

describe('a booking', () => {
  const renderBooking = () => renderApp({ path: `/bookings/${BOOKING.id}`, user: DRIVER });

  test('keeps its pass when the detail fails to load', async () => {
    mockApi.setError('getBooking', 'internal_error');
    await renderBooking();

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
    expect(await screen.findByText(BOOKING.plate)).toBeOnTheScreen();
  });

  test('closes cancellation by server time, even with a preview from before the deadline', async () => {
    mockApi.setTime(new Date(Date.parse(BOOKING.cancelDeadline) + 60_000).toISOString());
    await renderBooking();
    await screen.findByText('Timeline');

    expect(screen.getByRole('button', { name: 'Cancellation window closed' })).toBeDisabled();
  });

  test('gains its space number once the stay starts', async () => {
    mockApi.setTime(BOOKING.start);
    await renderBooking();
    await screen.findByText('Timeline');
    expect(screen.getByText('Ask for your space at the gate')).toBeOnTheScreen();

    mockApi.setReply('getBooking', { ...BOOKING_DETAIL, status: 'active', spaceNo: '17' });

    expect(await screen.findByText('17', {}, { timeout: 30_000 })).toBeOnTheScreen();
  });

  test('warns while its truck overstays', async () => {
    mockApi.setTime(BOOKING.end);
    mockApi.setReply('listBookings', { items: [] });
    mockApi.setReply('getBooking', {
      ...BOOKING_DETAIL,
      status: 'completed',
      checkedInAt: BOOKING.start,
    });
    await renderBooking();

    expect(await screen.findByText('Your time is up')).toBeOnTheScreen();
  });
});
