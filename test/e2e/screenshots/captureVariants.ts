import type { Page } from '@playwright/test';

import { waitUntilSettled } from '../scenarios/support/waitUntilSettled';
import { getScreenshotPath } from './outputPaths';
import { setTextScale } from './setTextScale';

const LARGE_TEXT_SCALE = 2;

// The last size is the viewport of the scenarios, which continue after a capture.
const PHONES = [
  { width: 320, height: 568, insets: { top: 20, bottom: 0 }, hasLargeText: true },
  { width: 430, height: 932, insets: { top: 59, bottom: 34 }, hasLargeText: false },
  { width: 390, height: 844, insets: { top: 47, bottom: 34 }, hasLargeText: true },
];

/** Saves `page` as `stateName` at each size of `PHONES`: dark, light, and light with large text. */
export async function captureVariants(page: Page, stateName: string) {
  const session = await page.context().newCDPSession(page);

  for (const { width, height, insets, hasLargeText } of PHONES) {
    const captureVariant = async (suffix: string) => {
      await waitUntilSettled(page);
      await page.screenshot({ path: getScreenshotPath(`${width}x${height}-${suffix}`, stateName) });
    };

    await page.setViewportSize({ width, height });
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await captureVariant(colorScheme);
    }
    if (!hasLargeText) continue;
    await setTextScale(page, LARGE_TEXT_SCALE);
    await captureVariant('large-text');
    await setTextScale(page, 1);
  }
}
