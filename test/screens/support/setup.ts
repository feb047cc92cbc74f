import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import { persistStore } from 'redux-persist';
import { mockApi } from './mockApi';

jest.mock('@gorhom/bottom-sheet', () => ({
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
  BottomSheetModal: jest.requireActual('./MockBottomSheetModal').MockBottomSheetModal,
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-reanimated', () => jest.requireActual('react-native-reanimated/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
);
jest.mock('redux-persist', () => {
  const actual = jest.requireActual('redux-persist');
  return { ...actual, persistStore: jest.fn(actual.persistStore) };
});

// React's development build captures a stack trace for each element. Jest's limit is 100 frames.
Error.stackTraceLimit = 10;

configure({ asyncUtilTimeout: 30_000 });

// Replies, Redux batches and list timers update the app at any time, as on a phone, and tests wait
// for the outcome with `findBy…`. Testing Library still turns this on around each event it fires.
beforeAll(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

beforeAll(() => mockApi.start());
afterAll(() => mockApi.stop());

beforeEach(async () => {
  mockApi.reset();
  await AsyncStorage.clear();
});

// An unmounted app's store still gets late replies, and would write them into the next test's storage.
afterEach(async () => {
  for (const { value: persistor } of jest.mocked(persistStore).mock.results) {
    persistor.pause();
    await persistor.flush();
  }
  jest.mocked(persistStore).mockClear();
});

afterEach(() => {
  expect(mockApi.contractViolations).toEqual([]);
});
