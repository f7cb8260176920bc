import { defineConfig } from '@playwright/test';

import { findChromium } from './dev/scripts/findChromium';

// PREVIEW_URL names a preview that is already running. Without it, dev/dist is served on E2E_PORT.
const previewUrl = process.env.PREVIEW_URL;
const port = process.env.E2E_PORT ?? '8091';
const baseURL = previewUrl ?? `http://127.0.0.1:${port}`;

export default defineConfig({
  testDir: 'test/e2e',
  // One test keeps two cores busy: the app on one, text recognition on the other.
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu'] },
  },
  webServer: previewUrl
    ? undefined
    : {
        command: 'node --import tsx dev/scripts/serveExport.ts',
        url: baseURL,
        env: { PORT: port },
      },
});
