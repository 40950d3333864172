import { defineConfig } from '@playwright/test';

import { getChromiumOptions } from './support/chromium';

const PORT = Number(process.env.PREVIEW_PORT ?? 8090);

export default defineConfig({
  outputDir: '../test-results',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/Chicago',
    actionTimeout: 20_000,
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: getChromiumOptions(),
  },
  projects: [
    { name: 'browser', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots.ts' },
  ],
  webServer: {
    command: `npm run build:preview && serve dev/dist --single --no-clipboard --no-request-logging --listen tcp://localhost:${PORT}`,
    cwd: '..',
    port: PORT,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', NO_UPDATE_CHECK: '1' },
    reuseExistingServer: !process.env.CI,
    timeout: 600_000,
  },
});
