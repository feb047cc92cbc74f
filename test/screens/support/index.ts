export { createMockDevice } from './createMockDevice';
export { mockApi } from './mockApi';
export { launchApp, renderApp, renderScreen } from './render';
