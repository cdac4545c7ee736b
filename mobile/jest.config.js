const preset = require('jest-expo/android/jest-preset');

/** Runs as Android, the phone that partners carry. A test of an iOS branch sets `Platform.OS`. */
module.exports = {
  ...preset,
  watchPlugins: undefined,
  testMatch: ['<rootDir>/**/*.test.ts?(x)'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1', ...preset.moduleNameMapper },
  testTimeout: 60_000,
};
