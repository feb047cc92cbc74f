import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { enableScreens } from 'react-native-screens';
import { createApp } from '@/app/createApp';
import { browserDevice } from './device';
import { labelModalsByHeading } from './labelModals';
import { STORAGE_KEYS } from './storageKeys';

// Browser tests share one bundle, and each starts its own server.
const apiOrigin = localStorage.getItem(STORAGE_KEYS.apiOrigin) ?? process.env.EXPO_PUBLIC_API_URL;
if (!apiOrigin) throw new Error('EXPO_PUBLIC_API_URL is not set. Start the app with npm run dev.');

// Hides inactive tabs as on a phone. Otherwise their controls stay in the focus order.
enableScreens();
labelModalsByHeading();

registerRootComponent(createApp(browserDevice, { apiOrigin }));
