import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { AppProviders } from '@/app/AppProviders';
import { RootNavigator } from '@/app/RootNavigator';
import { STACK_SCREENS } from '@/app/screens';
import { setApiOrigin } from '@/src/api/client';
import { APP_SCHEME } from '@/src/constants/app';
import { PERSISTED_STATE_KEY, serializeAppState } from '@/test/mock/appState';
import { createToken } from '@/test/mock/users';
import { createMockDevice } from './createMockDevice';
import { mockApi } from './mockApi';

/** Mounts the whole app at `path` without waiting for it. Storage from an earlier mount is kept. */
export async function launchApp({
  path = '/',
  user = undefined,
  token = user && createToken(user),
  settings = undefined,
  device = createMockDevice(),
  extraScreens = {},
} = {}) {
  if (token) await device.tokenStore.writeToken(token);
  if (user || settings) {
    const state = serializeAppState({ user, settings, clockOffsetMs: mockApi.clockOffsetMs });
    await AsyncStorage.setItem(PERSISTED_STATE_KEY, state);
  }
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`${APP_SCHEME}:/${path}`);
  setApiOrigin(mockApi.origin);

  render(
    <AppProviders device={device}>
      <RootNavigator screens={{ ...STACK_SCREENS, ...extraScreens }} />
    </AppProviders>,
  );
  return { device };
}

/** Like `launchApp`, and waits for the first screen's header. */
export async function renderApp(options = {}) {
  const app = await launchApp(options);
  await screen.findAllByRole('heading');
  return app;
}

/** Renders a component that has no route as a screen above the tabs. It must include a heading. */
export function renderScreen(component, { access = 'guest', extraScreens = {}, ...options } = {}) {
  return renderApp({
    ...options,
    path: '/subject',
    extraScreens: { ...extraScreens, Subject: { component, path: 'subject', access } },
  });
}
