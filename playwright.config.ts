import { defineConfig } from '@playwright/test';

import { API_PORT, API_URL, APP_PORT } from './e2e/support/addresses';
import { findChromium } from './e2e/support/chromium';

export default defineConfig({
  outputDir: 'output/playwright',
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 45_000 },
  use: {
    baseURL: `http://localhost:${APP_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'screenshots', testDir: 'e2e/screenshots', timeout: 300_000 },
    { name: 'benchmarks', testDir: 'e2e/benchmarks', timeout: 600_000, workers: 1 },
  ],
  webServer: [
    {
      command: 'scripts/python -m dev.main --temporary-database',
      env: { PORT: API_PORT, EXPO_PORT: APP_PORT },
      url: `${API_URL}/health`,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
    },
    {
      command: `serve --single --no-clipboard --listen tcp://127.0.0.1:${APP_PORT} dev/dist`,
      env: { NO_UPDATE_CHECK: '1' },
      url: `http://127.0.0.1:${APP_PORT}`,
    },
  ],
});
