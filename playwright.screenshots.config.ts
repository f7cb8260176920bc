import { defineConfig } from '@playwright/test';

import baseConfig, { seedProject, type ScenarioOptions } from './playwright.config';

const isEnglish = baseConfig.use?.locale === 'en-US';

export default defineConfig<ScenarioOptions>({
  ...baseConfig,
  timeout: 600_000,
  globalTeardown: './test/e2e/screenshots/writeContactSheets.ts',
  projects: [
    seedProject,
    isEnglish
      ? {
          name: 'screenshots',
          testMatch: '*.scenarios.ts',
          dependencies: [seedProject.name],
          use: { inspector: 'screenshots' },
        }
      : {
          name: 'translation',
          testMatch: 'scenarios/*.scenarios.ts',
          dependencies: [seedProject.name],
          // The narrowest phone has the least room for a longer label.
          use: { inspector: 'translation', viewport: { width: 320, height: 700 } },
        },
  ],
});
