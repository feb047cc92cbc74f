import * as Location from 'expo-location';
import { MINUTE_MS } from '@/contract/rules/portTime';
import type { Device } from '../types';

const MAX_POSITION_AGE_MS = 2 * MINUTE_MS;

export const getLocation: Device['getLocation'] = async ({ shouldPrompt }) => {
  const permission = shouldPrompt
    ? await Location.requestForegroundPermissionsAsync()
    : await Location.getForegroundPermissionsAsync();
  if (!permission.granted) return null;

  try {
    const { coords } =
      (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
      (await Location.getCurrentPositionAsync({ mayShowUserSettingsDialog: shouldPrompt }));
    return { lat: coords.latitude, lon: coords.longitude };
  } catch {
    // expo-location rejects when location services are off or no fix is available.
    return null;
  }
};
