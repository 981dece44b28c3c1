// Logic runs once in Node. Screens and adapters run under both the iOS and the Android preset.

// A zone east of UTC exposes code that confuses the UTC date with the local day.
process.env.TZ = 'Asia/Taipei';

const sharedOptions = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/build/'],
};

function createPlatformProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver',
    testMatch: ['<rootDir>/test/{acceptance,app,services}/**/*.test.js'],
    testPathIgnorePatterns: ['\\.node\\.test\\.js$'],
    setupFiles: ['react-native-gesture-handler/jestSetup', './test/support/nativeMocks.js'],
    setupFilesAfterEnv: ['./test/support/testLifecycle.js'],
  };
}

module.exports = {
  testTimeout: 120_000,
  // Screen tests grow a worker's heap past 1 GB, and such a worker is too slow to exit.
  workerIdleMemoryLimit: '500MB',
  projects: [
    {
      ...sharedOptions,
      displayName: 'node',
      testMatch: [
        '<rootDir>/test/{constants,database,domain,locales,operations,scripts}/**/*.test.js',
        '<rootDir>/test/services/*.node.test.js',
      ],
      setupFilesAfterEnv: ['./test/support/testLifecycle.js'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
