/** The localStorage entries of the browser stand-ins, which browser tests also read and write. */
export const STORAGE_KEYS = {
  apiOrigin: 'dev.apiOrigin',
  token: 'dev.token',
  pushPermission: 'dev.push.permission',
  /** The answer that the permission prompt gets. Defaults to `granted`. */
  pushPromptAnswer: 'dev.push.promptAnswer',
  pushToken: 'dev.push.token',
  /** The JSON data of the notification that launches the app at the next page load. */
  pushLaunchData: 'dev.push.launchData',
};

/** Window events that drive the push stand-in. `detail` is the notification's data or the token. */
export const PUSH_EVENTS = {
  tap: 'dev.push.tap',
  receive: 'dev.push.receive',
  token: 'dev.push.token',
};
