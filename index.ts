import { registerRootComponent } from 'expo';
import { createApp } from '@/app/createApp';
import { phoneDevice } from '@/src/device/phone';

const apiOrigin = process.env.EXPO_PUBLIC_API_URL;
if (!apiOrigin) throw new Error('EXPO_PUBLIC_API_URL was not set when the app was built.');

registerRootComponent(createApp(phoneDevice, { apiOrigin }));
