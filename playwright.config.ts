import { defineConfig } from '@playwright/test';

import { findChromium } from './dev/testing/findChromium';

const HOST = '127.0.0.1';
const PORT = Number(process.env.E2E_PORT ?? 5183);
const BASE_URL = `http://${HOST}:${PORT}`;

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
    command: `npm run dev -- --host ${HOST} --port ${PORT} --strictPort`,
    url: BASE_URL,
  },
});
