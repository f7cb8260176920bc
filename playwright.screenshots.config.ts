import { defineConfig } from '@playwright/test';

import baseConfig, { seedProject, type ScenarioOptions } from './playwright.config';

const englishOptions = { testMatch: '*.scenarios.ts', use: { inspector: 'screenshots' } } as const;
const translationOptions = {
  testMatch: 'scenarios/*.scenarios.ts',
  // The narrowest phone has the least room for a longer label.
  use: { inspector: 'translation', viewport: { width: 320, height: 700 } },
} as const;

export default defineConfig<ScenarioOptions>({
  ...baseConfig,
  timeout: 600_000,
  globalTeardown: './test/e2e/screenshots/writeContactSheets.ts',
  projects: [
    seedProject,
    {
      name: 'screenshots',
      dependencies: [seedProject.name],
      ...(baseConfig.use?.locale === 'en-US' ? englishOptions : translationOptions),
    },
  ],
});
