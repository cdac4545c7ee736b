import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const project = (name: string, include: string[], globalSetup?: string) => ({
  extends: true as const,
  test: { name, include, globalSetup },
});

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('mobile', import.meta.url)) } },
  test: {
    // Loading the backend afresh for each file would take longer than most of its tests.
    isolate: false,
    maxWorkers: '100%',
    testTimeout: 600_000,
    hookTimeout: 120_000,
    projects: [
      project('domain', ['domain/**/*.spec.ts']),
      project('backend', ['backend/**/*.spec.ts']),
      // Files named *.test.ts(x) under mobile/ need React Native and run in Jest.
      project('mobile', ['mobile/**/*.spec.ts']),
      project('simulation', ['simulation/**/*.spec.ts']),
      // These two run the built command in processes of its own, and have npm scripts that build it first.
      project('built-cli', ['backend/test/cli/*.cli.ts'], 'backend/test/cli/global-setup.ts'),
      project('built-package', ['backend/test/cli/*.package.ts']),
    ],
  },
});
