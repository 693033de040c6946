const ESM_PACKAGES = [
  '.pnpm',
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'nativewind',
  '@shopify/flash-list',
  '@reduxjs/toolkit',
  'react-redux',
  'immer',
  'p-limit',
  'p-timeout',
  'yocto-queue',
];

const sharedOptions = {
  moduleNameMapper: { '\\.css$': '<rootDir>/test/support/empty-module.js', '^@/(.*)$': '<rootDir>/$1' },
  transformIgnorePatterns: [`/node_modules/(?!(${ESM_PACKAGES.join('|')}))`],
};

module.exports = {
  // With a cold transform cache, the first render of the routes takes over a minute.
  testTimeout: 180_000,
  maxWorkers: '100%',
  projects: [
    {
      ...sharedOptions,
      displayName: 'unit',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/unit/**/*.test.ts'],
    },
    {
      ...sharedOptions,
      displayName: 'screens',
      preset: 'jest-expo',
      resolver: 'react-native-reanimated/jest/resolver',
      setupFiles: ['react-native-gesture-handler/jestSetup.js', '<rootDir>/test/support/set-up-screens.js'],
      testMatch: ['<rootDir>/test/screens/**/*.test.tsx'],
    },
  ],
};
