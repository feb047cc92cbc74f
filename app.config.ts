// Lets this file import other TypeScript files.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { PUSH_CHANNEL_ID } from './contract/push';
import { version } from './package.json';
import { APP_NAME, APP_SCHEME } from './src/constants/app';
import { PALETTES } from './src/constants/colors';

const BUNDLE_ID = process.env.APP_BUNDLE_ID ?? 'com.drayside.app';

const LOCATION_PERMISSION_TEXT = {
  en: 'Drayside uses your location only to center the map on you.',
  es: 'Drayside usa tu ubicación solo para centrar el mapa en ti.',
};

export default {
  name: APP_NAME,
  slug: APP_SCHEME,
  scheme: APP_SCHEME,
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: {
    en: { ios: { NSLocationWhenInUseUsageDescription: LOCATION_PERMISSION_TEXT.en } },
    es: { ios: { NSLocationWhenInUseUsageDescription: LOCATION_PERMISSION_TEXT.es } },
  },
  ios: {
    bundleIdentifier: BUNDLE_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: BUNDLE_ID,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    // The offline cache holds bookings and contact details.
    allowBackup: false,
    // Expo's template requests these, and the app uses none of them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: PALETTES.light.primary,
    },
  },
  plugins: [
    '@react-native-community/datetimepicker',
    ['expo-localization', { supportedLocales: Object.keys(LOCATION_PERMISSION_TEXT) }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_PERMISSION_TEXT.en,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-notifications',
      {
        icon: './assets/notification-icon.png',
        color: PALETTES.light.primary,
        defaultChannel: PUSH_CHANNEL_ID,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 160,
        backgroundColor: PALETTES.light.background,
        dark: { image: './assets/splash-dark.png', backgroundColor: PALETTES.dark.background },
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_API_KEY }],
  ],
} satisfies ExpoConfig;
