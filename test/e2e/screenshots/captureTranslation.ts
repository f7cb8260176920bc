import { expect, type Page } from '@playwright/test';

import { listClippedLabels } from '../accessibility/clippedLabels';
import { waitUntilSettled } from '../scenarios/support/waitUntilSettled';
import { getScreenshotPath } from './outputPaths';

/** Saves `page` at its current size, and asserts that no translated label is clipped. */
export async function captureTranslation(page: Page, stateName: string) {
  const { width, height } = page.viewportSize();
  const locale = await page.evaluate(() => navigator.language);
  await waitUntilSettled(page);

  await page.screenshot({ path: getScreenshotPath(`${width}x${height}-${locale}`, stateName) });

  expect.soft(await listClippedLabels(page), stateName).toEqual([]);
}
