import NetInfo from '@react-native-community/netinfo';
import { Linking, Platform, Share } from 'react-native';
import type { Device } from '../types';
import { getLocation } from './location';
import { PhoneDateTimePicker } from './PhoneDateTimePicker';
import { PhoneMap } from './PhoneMap';
import { push } from './push';
import { tokenStore } from './tokenStore';

async function openUrl(url: string): Promise<void> {
  await Linking.openURL(url);
}

export const phoneDevice: Device = {
  Map: PhoneMap,
  DateTimePicker: PhoneDateTimePicker,
  push,
  tokenStore,
  getLocation,
  openUrl,

  async shareText({ title, message }) {
    await Share.share({ title, message }, { subject: title, dialogTitle: title });
  },

  openInMaps({ lat, lon, name }) {
    // Parentheses delimit the label in a geo URI, and encodeURIComponent leaves them unescaped.
    const label = encodeURIComponent(name.replace(/[()]/g, ''));
    return openUrl(
      Platform.OS === 'ios'
        ? `https://maps.apple.com/?ll=${lat},${lon}&q=${label}`
        : `geo:${lat},${lon}?q=${lat},${lon}(${label})`,
    );
  },

  openSettings: () => Linking.openSettings(),

  addNetworkListener(listener) {
    // `isConnected` is null while the state is unknown.
    return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
  },
};

// By default NetInfo polls a Google host on iOS. The API client detects reachability itself.
NetInfo.configure({ reachabilityShouldRun: () => false });
