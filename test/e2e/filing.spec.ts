import { strFromU8, unzipSync } from 'fflate';

import { expect, test } from './support/test';

const MAX_TAP_COUNT = 15;
const RECOGNITION_TIMEOUT_MS = 120_000;
const CSV_NAME = 'Wristfolio documents.csv';

const SHOP_NAMES = ['Harbor', 'Ridge', 'Maple', 'Corner', 'Summit', 'Garden'];
const TRADES = ['Hardware', 'Bakery', 'Market', 'Books', 'Coffee'];

const RECEIPTS = SHOP_NAMES.flatMap((name) => TRADES.map((trade) => `${name} ${trade}`)).map(
  (shop, index) => ({
    shop,
    day: index + 1,
    date: `2026-03-${String(index + 1).padStart(2, '0')}`,
    total: `${20 + index}.50`,
  }),
);

function formatReceipt({ shop, day, total }) {
  return [
    `${shop.toUpperCase()} LLC`,
    '120 Main Street',
    `Date: March ${day}, 2026`,
    `TOTAL $${total}`,
    'Cash $60.00',
  ].join('\n');
}

test(
  'names, dates, totals and shares 30 receipts in at most 15 taps',
  { tag: '@slow' },
  async ({ app, device, inputFiles, page }) => {
    test.slow();
    await app.createDocument('Lease', [await inputFiles.createPdf(1)]);
    await app.tap('Back');
    const photos = await inputFiles.createReceiptPhotos(RECEIPTS.map(formatReceipt));
    await page.evaluate(() => {
      window.tapCount = 0;
      addEventListener('pointerdown', () => window.tapCount++, { capture: true });
    });

    await app.tap('Import');
    await device.pickFiles(photos, () => app.tap('Photos'));
    await app.tap('Save');
    await app.tap('Save as separate documents', 'switch');
    await app.tap('New category…');
    await expect(page.getByLabel('Name', { exact: true })).toBeFocused();
    await page.keyboard.type('Expenses');
    await app.tap('Add category');
    await expect(app.getByRole('radio', 'Expenses')).toBeChecked();
    await app.tap('Save');
    await expect(app.getByText('30 suggested titles')).toBeVisible({
      timeout: RECOGNITION_TIMEOUT_MS,
    });
    await app.tap('Review suggested titles');
    await app.tap('Use 30 titles');
    await expect(app.getByText('30 documents renamed')).toBeVisible();
    await app.tap('Expenses', 'radio');
    await app.tap('Select documents');
    await app.tap('Select all');
    await expect(app.getByText('$1,050.00')).toBeVisible();
    await app.tap('Share');
    const zip = await device.receiveSharedFile(() => app.getByTestId('share-submit').click());

    const { [CSV_NAME]: csv, ...pdfs } = unzipSync(zip.buffer);
    expect(await page.evaluate(() => window.tapCount)).toBeLessThanOrEqual(MAX_TAP_COUNT);
    expect(Object.keys(pdfs).sort()).toEqual(
      RECEIPTS.map(({ date, shop }) => `${date} ${shop}.pdf`),
    );
    expect(strFromU8(csv).trim().split('\r\n').slice(1)).toEqual(
      RECEIPTS.map(
        ({ date, shop, total }) =>
          `${date},"${shop}","Expenses",${total},USD,"${date} ${shop}.pdf"`,
      ),
    );
  },
);
