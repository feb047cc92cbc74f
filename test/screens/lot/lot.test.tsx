import { fireEventAsync, screen } from '@testing-library/react-native';
import { GATE_BOOKING } from '@/test/mock/replies/lot';
import { STAFF } from '@/test/mock/users';
import { mockApi, renderApp } from '../support';

const renderAsStaff = (path) => renderApp({ path, user: STAFF });

test('explains a request that was already decided', async () => {
  mockApi.setError('approveRequest', 'already_decided');
  await renderAsStaff('/staff/approvals');

  await fireEventAsync.press(await screen.findByRole('button', { name: /^Approve,/ }));

  expect(await screen.findByText('No longer pending')).toBeOnTheScreen();
});

describe('a gate lookup', () => {
  async function lookUpPlate() {
    await renderAsStaff('/staff/gate');
    await fireEventAsync.changeText(screen.getByLabelText('Plate or order number'), 'zzz999');
  }

  test('answers "No booking" for an unknown plate', async () => {
    mockApi.setReply('lookUpAtGate', { items: [] });
    await lookUpPlate();

    expect(await screen.findByText('No booking')).toBeOnTheScreen();
  });

  test('gives no verdict when the request fails', async () => {
    mockApi.setError('lookUpAtGate', 'internal_error');
    await lookUpPlate();

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
    expect(screen.queryByTestId('verdict')).toBeNull();
  });
});

test("calls a booking's customer", async () => {
  const { device } = await renderAsStaff(`/staff/bookings/${GATE_BOOKING.id}`);

  await fireEventAsync.press(await screen.findByRole('button', { name: 'Call' }));

  expect(device.openUrl).toHaveBeenCalledWith(`tel:${GATE_BOOKING.user.phone}`);
});

test('says when nothing is owed', async () => {
  await renderAsStaff('/staff/owed');

  expect(await screen.findByText('Nothing is owed')).toBeOnTheScreen();
});

test('does not create a zone without an outline', async () => {
  await renderAsStaff('/staff/zones/edit');

  await fireEventAsync.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText('The outline needs at least 3 corners.')).toBeOnTheScreen();
  expect(mockApi.getRequests('createZone')).toEqual([]);
});
