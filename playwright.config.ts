import { defineConfig } from '@playwright/test';

import { findChromium } from './dev/scripts/findChromium';

// PREVIEW_URL names a preview that is already running. Without it, dev/dist is served on E2E_PORT.
const previewUrl = process.env.PREVIEW_URL;
const port = process.env.E2E_PORT ?? '8091';
const baseURL = previewUrl ?? `http://127.0.0.1:${port}`;

// The workers inherit LC_ALL, so `@/lib/i18n/strings` has the browser's language in the tests too.
const locale = process.env.E2E_LOCALE ?? 'en-US';
process.env.LC_ALL = locale;

/** `inspector` chooses what the scenarios in test/e2e/scenarios do with each screen state. */
export interface ScenarioOptions {
  inspector: 'accessibility' | 'screenshots' | 'translation';
}

export const seedProject = { name: 'seed', testMatch: 'seed.setup.ts' };

export default defineConfig<ScenarioOptions>({
  testDir: 'test/e2e',
  fullyParallel: true,
  workers: '100%',
  timeout: 180_000,
  expect: { timeout: 60_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    locale,
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 60_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu'] },
  },
  projects: [
    {
      name: 'features',
      testMatch: '*.spec.ts',
      testIgnore: 'accessibility/**',
      grepInvert: /@slow/,
    },
    { name: 'slow', testMatch: '*.spec.ts', grep: /@slow/ },
    seedProject,
    {
      name: 'accessibility',
      testMatch: ['scenarios/*.scenarios.ts', 'accessibility/*.spec.ts'],
      dependencies: [seedProject.name],
      // The narrowest phone has the smallest targets. The height brings scrolled content into view.
      use: { inspector: 'accessibility', viewport: { width: 320, height: 1200 } },
    },
  ],
  webServer: previewUrl
    ? undefined
    : {
        command: 'node --import tsx dev/scripts/serveExport.ts',
        url: baseURL,
        env: { PORT: port },
      },
});
