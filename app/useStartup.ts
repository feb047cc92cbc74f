import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useLayoutEffect, useState } from 'react';
import { FONTS } from '@/src/constants/typography';
import type { Device } from '@/src/device/types';
import { applyLanguage } from '@/src/i18n';
import { connectStore } from '@/src/store/connectStore';
import { createStore, type AppStore } from '@/src/store/createStore';
import { restoreSession } from '@/src/store/sessionThunks';

const FONT_SOURCES = {
  [FONTS.regular]: Inter_400Regular,
  [FONTS.semibold]: Inter_600SemiBold,
  [FONTS.bold]: Inter_700Bold,
  ...Ionicons.font,
};

async function loadStore(device: Device): Promise<AppStore> {
  const store = await createStore(device);
  applyLanguage(store.getState().settings.language);
  await store.dispatch(restoreSession());
  return store;
}

/** Holds the splash screen until the fonts, session and cache have loaded, then returns the store. */
export function useStartup(device: Device): AppStore | undefined {
  const [store, setStore] = useState<AppStore>();
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  // The app remains usable in the system font.
  const isReady = store !== undefined && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void loadStore(device).then(setStore);
  }, [device]);

  // A layout effect runs before the effects in which screens send their first requests.
  useLayoutEffect(() => store && connectStore(store, device), [store, device]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return isReady ? store : undefined;
}
