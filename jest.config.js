// Keeps Node's fetch classes, since expo/fetch needs its native module.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/dev'],
    testMatch: ['**/*.test.ts?(x)'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    // These packages are published as untranspiled source or as ES modules only.
    transformIgnorePatterns: [
      '/node_modules/(?!(react-native|@react-native|expo|@expo|@sentry|@shopify/flash-list|standard-navigation|crypto-es|react-error-boundary))',
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The first test of a file transforms and loads every route.
  testTimeout: 180_000,
  // A worker retains each test file's modules, so it is restarted at this size.
  workerIdleMemoryLimit: '1500MB',
};
