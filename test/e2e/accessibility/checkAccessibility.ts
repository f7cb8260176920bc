import { expect, test, type Page } from '@playwright/test';

import { waitUntilSettled } from '../scenarios/support/waitUntilSettled';
import { auditScreen } from './auditScreen';

const NO_FAILURES = {
  unnamedControls: [],
  smallTargets: [],
  lowContrastTexts: [],
  lowContrastGradientTexts: [],
  clippedLabels: [],
};

/** Asserts that `auditScreen` reports no failure for `page` in either theme. */
export async function checkAccessibility(page: Page, stateName: string) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await waitUntilSettled(page);

    const { controlCount, passingTextCount, failures } = await auditScreen(page);

    const label = `${stateName}, ${colorScheme}`;
    expect.soft(failures, label).toEqual(NO_FAILURES);
    // An audit of a blank page would pass. The upgrade screen has text, but no control.
    expect.soft(passingTextCount, label).toBeGreaterThan(0);
    test.info().annotations.push({ type: label, description: `${controlCount} controls` });
  }
}
