import { toBuffer } from 'bwip-js/node';

import { createPdf, drawCode } from '@/dev/samples/papers/drawing';

import type { App } from './support/app';
import { TEST_FONTS, type TestFont } from './support/fonts';
import { dragBy, scanCodes } from './support/gestures';
import { expect, isolatedTest, test } from './support/test';

const CODES = [
  { name: 'QR', bcid: 'qrcode', text: 'qr value', width: 60 },
  { name: 'Aztec', bcid: 'azteccode', text: 'aztec value', width: 60 },
  { name: 'Data Matrix', bcid: 'datamatrix', text: 'matrix value', width: 60 },
  { name: 'PDF417', bcid: 'pdf417', text: 'stacked value', width: 140 },
  { name: 'EAN-13', bcid: 'ean13', text: '4006381333931', width: 100 },
  { name: 'EAN-8', bcid: 'ean8', text: '96385074', width: 70 },
  { name: 'UPC-A', bcid: 'upca', text: '036000291452', width: 100 },
  { name: 'UPC-E', bcid: 'upce', text: '04252614', width: 55 },
  { name: 'Code 128', bcid: 'code128', text: 'Order 42', width: 120 },
  { name: 'Code 39', bcid: 'code39', text: 'LAB/PC/A17', width: 180 },
  { name: 'ITF', bcid: 'interleaved2of5', text: '4471002093', width: 100 },
  { name: 'Codabar', bcid: 'rationalizedCodabar', text: 'A21234B', width: 90 },
];

async function createPdfFile(draw: Parameters<typeof createPdf>[0]) {
  return { name: 'document.pdf', mimeType: 'application/pdf', buffer: await createPdf(draw) };
}

/** Shows the entry of `CODES` at `codeIndex` full screen, and expects it to decode to its text. */
async function expectFullScreenCode(app: App, codeIndex: number) {
  await app.getByRole('button', 'Show').nth(codeIndex).click();
  await app.getByText(`Code ${codeIndex + 1} of ${CODES.length}`).waitFor();
  await expect.poll(() => scanCodes(app.page.locator('body'))).toEqual([CODES[codeIndex].text]);
  await app.tap('Close');
}

isolatedTest.describe('on a screen that fits twelve cards', () => {
  isolatedTest.use({ viewport: { width: 390, height: 3000 }, deviceScaleFactor: 2 });

  isolatedTest(
    'a code of each format is found, and scans once redrawn',
    { tag: '@slow' },
    async ({ app, device }) => {
      await device.stubTextRecognizer();
      const file = await createPdfFile(async (pdf) => {
        pdf.addPage({ size: [300, 1250] });
        for (const [index, { bcid, text, width }] of CODES.entries()) {
          await drawCode(pdf, { bcid, text }, { y: 30 + index * 100, width });
        }
      });

      await app.createDocument('Many codes', [file]);
      await app.tap(/^Codes/, 'tab');

      await expect(app.getByTestId('code-format')).toHaveText(CODES.map((code) => code.name));
      for (const codeIndex of CODES.keys()) await expectFullScreenCode(app, codeIndex);
    },
  );
});

test('a QR code on a transparent background is found', async ({ app, device }) => {
  await device.stubTextRecognizer();
  const buffer = await toBuffer({ bcid: 'qrcode', text: 'On glass', scale: 6, padding: 20 });

  await app.createDocument('Sticker', [{ name: 'code.png', mimeType: 'image/png', buffer }]);
  await app.tap(/^Codes/, 'tab');

  await expect(app.getByTestId('code-value')).toHaveText('On glass');
});

test('a code that cannot be redrawn scans from its area of the page', async ({
  app,
  device,
  inputFiles,
}) => {
  await device.stubTextRecognizer();
  const rune = await inputFiles.createCodeImage('123', { bcid: 'aztecrune' });

  await app.createDocument('Rune', [rune]);
  await app.tap(/^Codes/, 'tab');

  const area = app.getByRole('img', 'Aztec code, as it appears on the page');
  await expect.poll(() => scanCodes(area)).toEqual(['123']);
});

const LEASE_TEXT = 'The tenant pays the rent\non the first day of each month';

for (const font of Object.keys(TEST_FONTS) as TestFont[]) {
  test(
    `the text of pages in ${font} rotated by 90, 180 and 270 degrees is found`,
    { tag: '@slow' },
    async ({ app, inputFiles }) => {
      const { buffer } = await inputFiles.createTextImage(LEASE_TEXT, 'text.png', font);
      const file = await createPdfFile((pdf) => {
        for (const angle of [90, 180, 270]) {
          pdf.addPage({ size: [300, 300] }).rotate(angle, { origin: [150, 150] });
          pdf.image(buffer, 0, 0, { height: 300 });
        }
      });

      await app.createDocument('Turned', [file]);
      await app.waitForRecognition();

      await expect(app.getByTestId('page-text')).toHaveText(Array(3).fill(LEASE_TEXT));
    },
  );
}

test('a typed page shows its letter-spaced heading, form value and picture once each', async ({
  app,
  inputFiles,
}) => {
  const { buffer } = await inputFiles.createTextImage('Taxi fare 18.40');
  const file = await createPdfFile((pdf) => {
    pdf.addPage({ size: 'A5' }).font('Helvetica').initForm();
    pdf.fontSize(18).text('INVOICE', 40, 40, { characterSpacing: 3 });
    pdf.fontSize(12).text('Müller Versicherung für Reisende', 40, 90).text('Company', 40, 120);
    pdf.formText('company', 110, 116, 150, 18, { value: 'Marigold', fontSize: 12 });
    pdf.image(buffer, 18, 150, { width: 250 });
    pdf.text('Thank you for your order', 40, 500);
  });

  await app.createDocument('Invoice', [file]);
  await app.waitForRecognition();

  await expect(app.getByTestId('page-text')).toHaveText(
    'INVOICE Müller Versicherung für Reisende Company Marigold Taxi fare 18.40 Thank you for your order',
  );
});

test('text outside the crop is not recognized', async ({ app, inputFiles }) => {
  const text = `Confidential header${'\n'.repeat(10)}Public footer`;
  await app.importFiles([await inputFiles.createTextImage(text)]);
  await app.tap('Crop');

  await dragBy(app.getByTestId('corner-handle-0'), 0, 120);
  await dragBy(app.getByTestId('corner-handle-1'), 0, 120);
  await app.tap('Done');
  await app.saveDraft('Notice');

  await expect(app.getByTestId('page-text')).toContainText('Public footer');
  await expect(app.getByTestId('page-text')).not.toContainText('Confidential');
});

test('a scan on a page of one inch is read', async ({ app, inputFiles }) => {
  const { buffer } = await inputFiles.createTextImage(LEASE_TEXT);
  const file = await createPdfFile((pdf) => {
    pdf.addPage({ size: [54, 72] }).image(buffer, 0, 0, { height: 18 });
  });

  await app.createDocument('Tiny', [file]);
  await app.waitForRecognition();

  await expect(app.getByTestId('page-text')).toHaveText(LEASE_TEXT);
});

/** Returns a matcher that accepts a deviation of 0.05 in each field of `bounds`. */
function matchBounds(bounds: Record<string, number>) {
  return Object.fromEntries(
    Object.entries(bounds).map(([name, value]) => [name, expect.closeTo(value, 1)]),
  );
}

test('a rotated PDF page has its line on the upright page, and its link on the source image', async ({
  app,
  page,
}) => {
  const file = await createPdfFile((pdf) => {
    pdf.addPage({ size: [200, 400], margin: 0 }).page.dictionary.data.Rotate = 90;
    pdf.font('Helvetica').fontSize(20).text('Manage booking', 20, 40);
    pdf.link(20, 40, 140, 20, 'https://example.com/booking');
  });

  await app.createDocument('Booking', [file]);
  await app.waitForRecognition();

  const [row] = await page.evaluate(() =>
    window.preview.runtime.database.query('SELECT lines_json, link_annotations_json FROM pages'),
  );
  const lineBounds = matchBounds({ x: 0.1, y: 0.1, width: 0.7, height: 0.05 });
  const linkBounds = matchBounds({ x: 0.85, y: 0.1, width: 0.05, height: 0.7 });
  expect(Object.values(row).map((json) => JSON.parse(json))).toEqual([
    [{ text: 'Manage booking', bounds: lineBounds }],
    [{ url: 'https://example.com/booking', bounds: linkBounds }],
  ]);
});
