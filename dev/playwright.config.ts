import { defineConfig } from '@playwright/test';

import { findChromium } from './chromium';
import { DEV_SERVER_PORT } from './devServerPort';

/** Not 8081, so that the tests can run beside `npm run dev`. */
const PREVIEW_PORT = 8082;

export default defineConfig({
  testDir: 'e2e',
  // The first test waits for Metro to bundle the app, which is slow on two cores.
  timeout: 300_000,
  expect: { timeout: 15_000 },
  workers: 1,
  reporter: 'list',
  reportSlowTests: null,
  use: {
    baseURL: `http://localhost:${PREVIEW_PORT}`,
    viewport: { width: 375, height: 667 },
    locale: 'en-US',
    actionTimeout: 60_000,
    launchOptions: { executablePath: findChromium() },
  },
  webServer: [
    { command: 'npm run start:server', port: DEV_SERVER_PORT, reuseExistingServer: true },
    {
      command: `expo start --localhost --port ${PREVIEW_PORT}`,
      port: PREVIEW_PORT,
      timeout: 180_000,
      env: { CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  ],
});
