import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

export default defineConfig(
  globalIgnores([
    'dist',
    '**/.next',
    '**/.expo',
    'console/out',
    'console/next-env.d.ts',
    'mobile/android',
    'mobile/ios',
  ]),
  {
    files: ['mobile/**', 'console/**'],
    ignores: ['**/*.{json,css,png,svg,wav,ttf,html,md,txt,tsbuildinfo}'],
    extends: [expo],
    // The compiler checks imports, and these rules parse all of React Native to repeat it.
    rules: Object.fromEntries(
      [
        'no-unresolved',
        'namespace',
        'named',
        'default',
        'export',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  {
    ignores: ['mobile/**', 'console/**'],
    extends: [typescript.configs.recommended],
    rules: { '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }] },
  },
  { rules: { eqeqeq: ['error', 'smart'], 'no-var': 'error', 'prefer-const': 'error' } },
  {
    files: ['mobile/**/*.{ts,tsx}', 'console/**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
);
