const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@infinitered',
  '@reduxjs/toolkit',
  'gifted-charts-core',
  'immer',
  'nativewind',
  'react-redux',
  'standard-navigation',
];

// A zone with daylight saving time, so that date tests give the same result on every machine.
process.env.TZ = 'Europe/London';

module.exports = {
  preset: 'jest-expo/ios',
  resolver: 'react-native-worklets/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/plugins'],
  testMatch: ['**/*.test.ts?(x)'],
  testTimeout: 60_000,
  setupFilesAfterEnv: ['<rootDir>/test-support/setup.ts'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@test-support/(.*)$': '<rootDir>/test-support/$1',
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    '^react-native-reanimated/mock$': '<rootDir>/test-support/reanimatedMock.ts',
  },
  transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`],
};
