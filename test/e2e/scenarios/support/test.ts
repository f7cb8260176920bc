import type { Page } from '@playwright/test';
import fs from 'node:fs/promises';

import type { ScenarioOptions } from '../../../../playwright.config';
import { checkAccessibility } from '../../accessibility/checkAccessibility';
import { captureTranslation } from '../../screenshots/captureTranslation';
import { captureVariants } from '../../screenshots/captureVariants';
import { expect, isolatedTest } from '../../support/test';
import { SEEDED_PROFILE_DIRECTORY } from './profile';
import { Simulator } from './simulator';

const INSPECTORS = {
  accessibility: checkAccessibility,
  screenshots: captureVariants,
  translation: captureTranslation,
};

interface Fixtures {
  /** False starts from a fresh install. */
  isSeeded: boolean;
  profileDirectory: string;
  page: Page;
  simulator: Simulator;
  /** Waits until `expectedText` is visible, then runs the inspector on the state `stateName`. */
  inspect: (stateName: string, expectedText: string | RegExp) => Promise<void>;
}

export const test = isolatedTest.extend<ScenarioOptions & Fixtures>({
  inspector: ['accessibility', { option: true }],
  isSeeded: [true, { option: true }],

  profileDirectory: async ({ isSeeded }, runTest, testInfo) => {
    const directory = testInfo.outputPath('profile');
    if (isSeeded) await fs.cp(SEEDED_PROFILE_DIRECTORY, directory, { recursive: true });
    await runTest(directory);
    await fs.rm(directory, { recursive: true, maxRetries: 3 });
  },
  context: async ({ playwright, launchOptions, profileDirectory }, runTest) => {
    const context = await playwright.chromium.launchPersistentContext(profileDirectory, {
      ...launchOptions,
      reducedMotion: 'reduce',
    });
    await runTest(context);
    await context.close();
  },
  page: ({ context }, runTest) => runTest(context.pages()[0]),

  simulator: ({ app }, runTest) => runTest(new Simulator(app.page)),
  inspect: ({ app, inspector }, runTest) =>
    runTest((stateName, expectedText) =>
      isolatedTest.step(stateName, async () => {
        const matches = app.page.getByText(expectedText).or(app.page.getByLabel(expectedText));
        const match = matches.filter({ visible: true }).first();
        await expect(match).toBeVisible();
        await INSPECTORS[inspector](app.page, stateName);
        await expect(
          match,
          `${stateName} must still be visible after its inspection`,
        ).toBeVisible();
      }),
    ),
});

export { expect };
