import { expect, test } from '@playwright/test';

test.describe('in an Austrian browser', () => {
  test.use({ locale: 'de-AT' });

  test('the Library is in German', async ({ page }) => {
    await page.goto('/');

    await expect(page.getByText('Scanne oder importiere dein erstes Dokument')).toBeVisible();
  });
});

test.describe('in a browser whose language has no dictionary', () => {
  test.use({ locale: 'it-IT' });

  test('the Library is in English', async ({ page }) => {
    await page.goto('/');

    await expect(page.getByText('Scan or import your first document')).toBeVisible();
  });
});
