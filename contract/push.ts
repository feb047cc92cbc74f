/** The Android notification channel that the app creates and every FCM message names. */
export const PUSH_CHANNEL_ID = 'default';
