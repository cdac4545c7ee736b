const preset = require('jest-expo/android/jest-preset');

/** Components are compiled as in the app's build. */
const compiled = ([name, options]) => [
  name,
  { ...options, caller: { ...options.caller, supportsReactCompiler: true } },
];
const SOURCE = '\\.[jt]sx?$';

/** Runs as Android, the phone that partners carry. A test of an iOS branch sets `Platform.OS`. */
module.exports = {
  ...preset,
  watchPlugins: undefined,
  transform: { ...preset.transform, [SOURCE]: compiled(preset.transform[SOURCE]) },
  testMatch: ['<rootDir>/**/*.test.ts?(x)'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1', ...preset.moduleNameMapper },
  testTimeout: 60_000,
};
