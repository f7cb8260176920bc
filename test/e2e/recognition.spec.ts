import { toBuffer } from 'bwip-js/node';

import { createPdf, drawCode } from '@/dev/samples/papers/drawing';

import { scanCodes } from './support/gestures';
import { expect, test } from './support/test';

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
  { name: 'Code 39', bcid: 'code39', text: 'GATE-12', width: 140 },
];

async function createPdfFile(draw: Parameters<typeof createPdf>[0]) {
  return { name: 'document.pdf', mimeType: 'application/pdf', buffer: await createPdf(draw) };
}

test.describe('on a screen that fits ten cards', () => {
  test.use({ viewport: { width: 390, height: 2600 }, deviceScaleFactor: 2 });

  test('each of the ten formats is found and scans once redrawn', async ({ app }) => {
    const file = await createPdfFile(async (pdf) => {
      pdf.addPage({ size: [300, 1050] });
      for (const [index, { bcid, text, width }] of CODES.entries()) {
        await drawCode(pdf, { bcid, text }, { y: 30 + index * 100, width });
      }
    });

    await app.createDocument('Ten codes', [file]);
    await app.tap(/^Codes/, 'tab');

    await expect(app.getByTestId('code-format')).toHaveText(CODES.map((code) => code.name));
    for (const [index, { text }] of CODES.entries()) {
      await app.getByRole('button', /^Show/).nth(index).click();
      await expect.poll(() => scanCodes(app.getByTestId('code-image').last())).toEqual([text]);
      await app.tap('Close');
    }
  });
});

test('a QR code on a transparent background is found', async ({ app }) => {
  const buffer = await toBuffer({ bcid: 'qrcode', text: 'On glass', scale: 6, padding: 20 });

  await app.createDocument('Sticker', [{ name: 'code.png', mimeType: 'image/png', buffer }]);
  await app.tap(/^Codes/, 'tab');

  await expect(app.getByTestId('code-value')).toHaveText('On glass');
});

test('a code that cannot be redrawn scans from its area of the page', async ({
  app,
  inputFiles,
}) => {
  const rune = await inputFiles.createCodeImage('123', { bcid: 'aztecrune' });

  await app.createDocument('Rune', [rune]);
  await app.tap(/^Codes/, 'tab');

  const area = app.getByRole('img', 'Aztec code, as it appears on the page');
  await expect.poll(() => scanCodes(area)).toEqual(['123']);
});

for (const angle of [90, 180]) {
  test(`the text of a page turned by ${angle} degrees is found`, async ({ app, inputFiles }) => {
    const text = 'The tenant pays the rent\non the first day of each month';
    const { buffer } = await inputFiles.createTextImage(text);
    const file = await createPdfFile((pdf) => {
      pdf.addPage({ size: [300, 300] }).rotate(angle, { origin: [150, 150] });
      pdf.image(buffer, 0, 0, { height: 300 });
    });

    await app.createDocument('Turned', [file]);
    await app.waitForRecognition();

    await expect(app.getByTestId('page-text')).toHaveText(text);
  });
}
