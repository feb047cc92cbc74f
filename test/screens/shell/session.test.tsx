import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { Button, Screen } from '@/src/components/common';
import { useSession } from '@/src/hooks/useSession';
import { useFinishSignIn, useRequireSignIn } from '@/src/navigation/signInFlow';
import { BOOKING } from '@/test/mock/replies/bookings';
import { PORT } from '@/test/mock/replies/port';
import { createToken, DRIVER } from '@/test/mock/users';
import { mockApi, renderScreen } from '../support';
import { BookingListScreen } from './BookingListScreen';

function OneTapSignInScreen() {
  const { startSession } = useSession();
  const finishSignIn = useFinishSignIn();
  const signIn = () =>
    startSession({ token: createToken(DRIVER), user: DRIVER }).then(finishSignIn);
  return <Screen title="One-tap sign-in" footer={<Button label="Continue" onPress={signIn} />} />;
}

function OriginScreen() {
  const navigateSignedIn = useRequireSignIn();
  const openTarget = () => navigateSignedIn('Target', { plate: '8ABC123' });
  return <Screen title="Origin" footer={<Button label="Open" onPress={openTarget} />} />;
}

function TargetScreen({ route }) {
  return <Screen title={`Target ${route.params.plate}`} />;
}

const extraScreens = {
  SignIn: { component: OneTapSignInScreen, path: 'sign-in', access: 'guest' },
  Target: { component: TargetScreen, path: 'target', access: 'user' },
};

function renderProtectedList(options = {}) {
  return renderScreen(BookingListScreen, {
    user: DRIVER,
    access: 'user',
    extraScreens,
    ...options,
  });
}

async function readStorage() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

async function pressButton(name) {
  await fireEventAsync.press(await screen.findByRole('button', { name }));
}

test('sign-in is replaced by the requested screen with its params', async () => {
  await renderScreen(OriginScreen, { extraScreens });

  await pressButton('Open');
  await pressButton('Continue');
  await screen.findByRole('heading', { name: 'Target 8ABC123' });
  await pressButton('Back');

  expect(await screen.findByRole('heading', { name: 'Origin' })).toBeOnTheScreen();
});

test('a guest on a protected screen signs in and returns to it', async () => {
  await renderProtectedList({ user: undefined });

  await pressButton('Sign in');
  await pressButton('Continue');

  expect(await screen.findByText(BOOKING.orderNo)).toBeOnTheScreen();
});

test('a staff screen tells a driver "Not allowed"', async () => {
  await renderProtectedList({ access: 'staff' });
  expect(screen.getByText('Not allowed')).toBeOnTheScreen();
});

test('a 403 shows "Not allowed" and keeps the session', async () => {
  mockApi.setError('listBookings', 'forbidden');
  const { device } = await renderProtectedList();

  await screen.findAllByText('Not allowed');

  expect(await device.tokenStore.readToken()).not.toBeNull();
});

test('a 401 deletes the token and opens sign-in', async () => {
  mockApi.setError('listBookings', 'unauthenticated');
  const { device } = await renderProtectedList();

  await screen.findByRole('heading', { name: 'One-tap sign-in' });

  expect(await device.tokenStore.readToken()).toBeNull();
});

test('an expired token opens sign-in at launch', async () => {
  await renderProtectedList({ token: createToken(DRIVER, '2027-04-01T00:00:00Z') });
  expect(await screen.findByRole('heading', { name: 'One-tap sign-in' })).toBeOnTheScreen();
});

test('the token is sent as a bearer token and is not written to AsyncStorage', async () => {
  await renderProtectedList();
  await waitFor(async () => expect(await readStorage()).toContain(BOOKING.orderNo));

  const token = createToken(DRIVER);
  expect(mockApi.getRequests('listBookings')[0].headers.authorization).toBe(`Bearer ${token}`);
  expect(await readStorage()).not.toContain(token);
});

test("signing out removes the user's data from storage and keeps public data", async () => {
  await renderProtectedList();
  await waitFor(async () => expect(await readStorage()).toContain(BOOKING.orderNo));

  await pressButton('End session');

  await waitFor(async () => expect(await readStorage()).not.toContain(BOOKING.orderNo));
  const storage = await readStorage();
  expect(storage).not.toContain(DRIVER.email);
  expect(storage).toContain(PORT.name);
});

test('a push unregistration that fails offline is repeated on reconnection', async () => {
  const { device } = await renderProtectedList();
  await screen.findByText(BOOKING.orderNo);
  await device.emitNetworkState(false);
  device.push.unregister.mockRejectedValueOnce(new Error('SERVICE_NOT_AVAILABLE'));

  await pressButton('End session');
  await device.emitNetworkState(true);

  expect(device.push.unregister).toHaveBeenCalledTimes(2);
});
