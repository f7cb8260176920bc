import type { Locator } from '@playwright/test';

import { expect, isolatedTest, test } from './support/test';

/** Runs `action`, and returns the distinct vertical positions that `selector` takes meanwhile. */
async function recordPositions(root: Locator, selector: string, action: () => Promise<void>) {
  const positions = await root.evaluateHandle((rootElement, elementSelector) => {
    const tops = new Set<number>();
    function recordFrame() {
      const element = rootElement.querySelector(elementSelector);
      if (element) tops.add(element.getBoundingClientRect().top);
      requestAnimationFrame(recordFrame);
    }
    recordFrame();
    return tops;
  }, selector);
  await action();
  return positions.evaluate((tops) => [...tops]);
}

test('the theme follows the system while the app runs', async ({ app, page }) => {
  const heading = app.getByRole('heading', 'Wristfolio');
  await expect(heading).toHaveCSS('color', 'rgb(15, 23, 42)');

  await page.emulateMedia({ colorScheme: 'dark' });

  await expect(heading).toHaveCSS('color', 'rgb(248, 250, 252)');
});

test('content stays clear of the status bar and the home indicator', async ({ app, page }) => {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 59, bottom: 34 } });

  await app.launch('/backup');

  const backButton = await app.getByRole('button', 'Back').boundingBox();
  const restoreButton = await app.getByRole('button', 'Restore from backup').boundingBox();
  expect(backButton.y).toBeGreaterThanOrEqual(59);
  expect(restoreButton.y + restoreButton.height).toBeLessThanOrEqual(844 - 34);
});

test('a control dims while it is pressed', async ({ app, page }) => {
  const button = app.getByRole('button', 'Import');
  await button.hover();

  await page.mouse.down();

  await expect(button).toHaveCSS('opacity', '0.65');
});

test('a sheet does not slide with Reduce Motion', async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await app.launch();

  const positions = await recordPositions(page.locator('body'), '[role="dialog"]', async () => {
    await app.tap('Import');
    await app.getByRole('button', 'Files').hover();
  });

  expect(positions).toHaveLength(1);
});

isolatedTest.describe('in a German locale', () => {
  isolatedTest.use({ locale: 'de-DE' });

  isolatedTest('dates and numbers follow the locale', async ({ app, device, inputFiles }) => {
    await device.shareFiles([await inputFiles.createPdf(1)]);

    await app.tap('Sichern');

    await expect(app.getByTestId('title-input')).toHaveValue(/^Scan \d+\. .+ \d{4} \d+:\d\d$/);
    await expect(app.getByText('0 / 2.000')).toBeVisible();
  });
});
