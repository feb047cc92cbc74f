/** `testMatch` runs under jest-expo's preset for `platform`. */
function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test/screens'],
    testMatch: [testMatch],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/screens/support/setup.ts'],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/test/screens/support/emptyModule.ts',
      // Jest has no XMLHttpRequest, so the REST mock is reached through Node's HTTP client.
      '^axios$': require.resolve('axios'),
      // The React Native builds of these are ES modules, which Jest would have to transform.
      '^immer$': require.resolve('immer'),
      '^react-redux$': require.resolve('react-redux'),
    },
  };
}

module.exports = {
  // The first render transforms React Native's lazily loaded modules when the cache is cold.
  testTimeout: 120_000,
  maxWorkers: 2,
  // A worker's heap grows by about 150 MB with each test file.
  workerIdleMemoryLimit: '1.5GB',
  projects: [
    createProject('ios', '**/*.test.{ts,tsx}'),
    createProject('android', '**/device/*.test.{ts,tsx}'),
  ],
};
