import { screen, waitFor } from '@testing-library/react-native';
import { mockApi, renderApp } from '../support';
import { pressTopButton, PROFILE, renderSignedIn } from './support';

test.each([
  ['driver', []],
  ['dispatcher', ['Fleet']],
  ['staff', ['Run the lot', 'Run the port']],
])('the role groups of a %s are %j', async (role, expectedGroups) => {
  await renderSignedIn('/account', { profile: { ...PROFILE, role } });

  const groups = ['Fleet', 'Run the lot', 'Run the port'].filter((name) =>
    screen.queryByRole('heading', { name }),
  );

  expect(groups).toEqual(expectedGroups);
});

test('sign-out removes the token and the push registration without waiting for the server', async () => {
  mockApi.holdReplies('signOut');
  const { device } = await renderSignedIn('/account');

  await pressTopButton('Sign out');
  await screen.findByText('Sign out?');
  await pressTopButton('Sign out');

  await screen.findByText('Sign in to book parking');
  await waitFor(() => expect(mockApi.getRequests('signOut')).toHaveLength(1));
  expect(await device.tokenStore.readToken()).toBeNull();
  expect(device.push.unregister).toHaveBeenCalled();
});

test('without a mail app, Contact support shows the address', async () => {
  const { device } = await renderApp({ path: '/account' });
  device.openUrl.mockRejectedValue(new Error('No activity found'));

  await pressTopButton(/Contact support/);

  expect(await screen.findByText('Write to parking@example.com.')).toBeOnTheScreen();
});

test('pending approvals are counted on their row and on the Account tab', async () => {
  mockApi.setReply('listApprovals', { items: [], totalCount: 7 });

  await renderSignedIn('/account', { profile: { ...PROFILE, role: 'staff' } });

  await waitFor(() => expect(screen.getAllByText('7')).toHaveLength(2));
});
