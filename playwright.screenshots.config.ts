import { defineConfig } from '@playwright/test';

import baseConfig, { seedProject, type ScenarioOptions } from './playwright.config';

export default defineConfig<ScenarioOptions>({
  ...baseConfig,
  workers: '50%',
  fullyParallel: true,
  timeout: 600_000,
  globalTeardown: './test/e2e/screenshots/writeContactSheets.ts',
  projects: [
    seedProject,
    {
      name: 'screenshots',
      testMatch: '*.scenarios.ts',
      dependencies: [seedProject.name],
      use: { inspector: 'screenshots' },
    },
  ],
});
