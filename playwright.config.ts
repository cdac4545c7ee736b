import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { defineConfig } from '@playwright/test';

/** CHROMIUM_PATH, else the system's Chromium, else the one from `npx playwright install chromium`. */
const executablePath =
  process.env.CHROMIUM_PATH ??
  (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((folder) => ['chromium', 'chromium-browser'].map((name) => join(folder, name)))
    .find((file) => existsSync(file));

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.e2e.ts',
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: { executablePath },
    actionTimeout: 30_000,
    viewport: { width: 1440, height: 900 },
    locale: 'en-IN',
    // Not India, so that a time shown in the browser's own zone fails a test.
    timezoneId: 'America/New_York',
    screenshot: 'only-on-failure',
  },
});
