import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from '../scripts/chromium';

const port = process.env.PORT ?? '8099';
const baseURL = `http://127.0.0.1:${port}`;

export default defineConfig({
  testMatch: ['flows/*.spec.ts', 'screens/*.spec.ts'],
  outputDir: '../build/e2e',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL,
    actionTimeout: 20_000,
    launchOptions: getChromiumLaunchOptions(),
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
  },
  webServer: {
    command: 'npm run dev',
    env: { PORT: port },
    // Requesting the bundle makes the first build finish before any test starts.
    url: `${baseURL}/dev/browser/index.bundle?platform=web&dev=true&minify=false`,
    reuseExistingServer: !process.env.CI,
    timeout: 600_000,
  },
});
