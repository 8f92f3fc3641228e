import { defineConfig } from '@playwright/test';
import { availableParallelism } from 'node:os';
import { getLaunchOptions } from './scripts/chromium';

const PORT = Number(process.env.PORT ?? 4173);

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  workers: Math.max(2, availableParallelism() - 1),
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only on its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 20_000,
    launchOptions: getLaunchOptions(),
  },
  webServer: { command: `sirv dev/dist --port ${PORT} --quiet`, port: PORT },
});
