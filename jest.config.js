const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@sentry',
  '@shopify/react-native-skia',
  '@noble',
  'uuid',
];

function createProject(displayName, platform, directories) {
  return {
    displayName,
    preset: `jest-expo/${platform}`,
    testMatch: [`<rootDir>/${directories}/**/*.test.tsx`],
    testEnvironment: '<rootDir>/test/jest/environment.ts',
    resolver: 'react-native-worklets/jest/resolver',
    // `renderRouter` installs fake timers, and Node's `clearImmediate` hangs on a fake handle.
    fakeTimers: { doNotFake: ['setImmediate', 'clearImmediate'] },
    // A global is slow to look up in Jest's sandbox, and Drizzle and React use these constantly.
    sandboxInjectedGlobals: ['Array', 'Math', 'Object'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    modulePathIgnorePatterns: ['<rootDir>/server/', '<rootDir>/dist/', '<rootDir>/dev/dist/'],
    transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`],
    setupFiles: [
      'react-native-gesture-handler/jestSetup.js',
      '@shopify/react-native-skia/jestSetup.js',
    ],
  };
}

module.exports = {
  projects: [
    createProject('android', 'android', '*'),
    createProject('ios-adapters', 'ios', 'services'),
    createProject('ios-screens', 'ios', '!(services)'),
  ],
  maxWorkers: 1,
  testTimeout: 180_000,
};
