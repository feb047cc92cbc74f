import '@/global.css';
import * as SplashScreen from 'expo-splash-screen';
import type { ComponentType } from 'react';
import { setApiOrigin } from '@/src/api/client';
import type { Device } from '@/src/device/types';
import { AppProviders } from './AppProviders';
import { RootNavigator } from './RootNavigator';
import { STACK_SCREENS } from './screens';

/** Returns the root component. `apiOrigin` is the server's address without `/api`. */
export function createApp(device: Device, { apiOrigin }: { apiOrigin: string }): ComponentType {
  void SplashScreen.preventAutoHideAsync();
  setApiOrigin(apiOrigin);

  return function App() {
    return (
      <AppProviders device={device}>
        <RootNavigator screens={STACK_SCREENS} />
      </AppProviders>
    );
  };
}
