import { act, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { AppText, Screen } from '@/src/components/common';
import { DRIVER } from '@/test/mock/users';
import { createMockDevice, renderApp } from '../support';

function RouteScreen({ route }) {
  return (
    <Screen title="Destination">
      <AppText>{describeRoute(route.name, route.params)}</AppText>
    </Screen>
  );
}

export function describeRoute(name, params = {}) {
  return `${name} ${JSON.stringify(params)}`;
}

/** Replaces the screens that notices open with one that prints `describeRoute`. */
const DESTINATION_SCREENS = Object.fromEntries(
  ['Approvals', 'BookingDetail', 'SignIn', 'StaffBooking', 'Waitlist', 'ZoneDetail'].map((name) => [
    name,
    { component: RouteScreen, path: `destination/${name}`, access: 'guest' },
  ]),
);

/** Resolves once the app-wide effects have mounted, which can be later than the first screen. */
export async function renderInbox({ device = createMockDevice(), ...options } = {}) {
  const addTapListener = jest.spyOn(device.push, 'addTapListener');
  await renderApp({
    path: '/notices',
    user: DRIVER,
    extraScreens: DESTINATION_SCREENS,
    device,
    ...options,
  });
  await waitFor(() => expect(addTapListener).toHaveBeenCalled());
  return { device };
}

export function createDeviceWithPermission(permission) {
  const device = createMockDevice();
  device.push.getPermission.mockResolvedValue(permission);
  return device;
}

/** Call before rendering. Returns a function that brings the app to the foreground. */
export function mockAppState() {
  const listeners = new Set();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return () => act(async () => [...listeners].forEach((listener) => listener('active')));
}
