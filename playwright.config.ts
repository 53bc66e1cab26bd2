import { defineConfig } from '@playwright/test';

import { findChromium } from './dev/testing/findChromium';

const BASE_URL = 'http://localhost:5183';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  workers: 2,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // With a cold cache, the first page load waits for Vite to bundle the dependencies.
  timeout: 120_000,
  use: {
    baseURL: BASE_URL,
    actionTimeout: 15_000,
    // Tall enough for the full 892 dp display.
    viewport: { width: 1280, height: 920 },
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-domain-reliability',
        '--disable-sync',
        '--no-pings',
      ],
    },
  },
  webServer: {
    command: 'npm run dev -- --strictPort',
    url: BASE_URL,
    // Vite runs one server per project, so the tests share a preview that is already open.
    reuseExistingServer: !process.env.CI,
  },
});
