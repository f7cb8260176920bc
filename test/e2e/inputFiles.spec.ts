import type { Locator, Page } from '@playwright/test';
import fs from 'node:fs';
import path from 'node:path';

import { createPdf } from '@/dev/samples/papers/drawing';

import { loadTestFont } from './support/fonts';
import { expect, test } from './support/test';

// Generated with Pillow. Shown upright and on white, each is `UPRIGHT_PICTURE`.
const IMAGE_DIRECTORY = 'test/fixtures/images';
const UPRIGHT_PICTURE = { aspectRatio: 2, quadrants: ['black', 'gray', 'white', 'white'] };

function createFile(name: string, buffer: Buffer) {
  return { name, mimeType: 'application/octet-stream', buffer };
}

/** Describes the image in `tile`. The quadrants are in reading order. */
function describePicture(tile: Locator) {
  return tile.locator('img').evaluate(async (image: HTMLImageElement) => {
    await image.decode();
    const context = new OffscreenCanvas(8, 8).getContext('2d');
    context.drawImage(image, 0, 0, 8, 8);
    const getShade = (x, y) =>
      ['black', 'gray', 'white'][Math.round(context.getImageData(x, y, 1, 1).data[1] / 128)];
    return {
      aspectRatio: image.naturalWidth / image.naturalHeight,
      quadrants: [getShade(1, 1), getShade(6, 1), getShade(1, 6), getShade(6, 6)],
    };
  });
}

/** Returns a white JPEG of `size`, with `lines` evenly spaced over its height. */
async function createPhoto(page: Page, size: { width: number; height: number }, lines: string[]) {
  await loadTestFont(page);
  const bytes = await page.evaluate(
    async ({ width, height, texts }) => {
      const context = new OffscreenCanvas(width, height).getContext('2d');
      context.fillStyle = 'white';
      context.fillRect(0, 0, width, height);
      context.fillStyle = 'black';
      context.font = `${width / 16}px TestFont`;
      for (const [index, text] of texts.entries()) {
        context.fillText(text, width / 12, ((index + 0.5) * height) / texts.length);
      }
      const blob = await context.canvas.convertToBlob({ type: 'image/jpeg' });
      return new Uint8Array(await blob.arrayBuffer());
    },
    { ...size, texts: lines },
  );
  return createFile('photo.jpg', Buffer.from(bytes));
}

test('every image format and EXIF orientation is upright, unmirrored and on white', async ({
  app,
}) => {
  const names = fs.readdirSync(IMAGE_DIRECTORY);

  await app.importFiles(
    names.map((name) => createFile(name, fs.readFileSync(path.join(IMAGE_DIRECTORY, name)))),
  );

  const tiles = app.getByTestId('page-tile');
  await expect(tiles).toHaveCount(names.length);
  for (const [index, name] of names.entries()) {
    expect(await describePicture(tiles.nth(index)), name).toEqual(UPRIGHT_PICTURE);
  }
});

test('a 48-megapixel photo imports', async ({ app, page }) => {
  await app.importFiles([await createPhoto(page, { width: 8000, height: 6000 }, [])]);

  expect((await describePicture(app.getByTestId('page-tile'))).aspectRatio).toBe(4 / 3);
});

test('a receipt ten times as long as wide is recognized from top to bottom', async ({
  app,
  page,
}) => {
  const lines = Array.from({ length: 20 }, (_, index) => `Coffee beans ${index + 11}.50`);

  await app.createDocument('Till', [await createPhoto(page, { width: 400, height: 4000 }, lines)]);
  await app.waitForRecognition();

  await expect(app.getByTestId('page-text')).toHaveText(lines.join(' '));
});

const PDF_PAGES: Record<string, Parameters<typeof createPdf>[0]> = {
  rotated(pdf) {
    pdf.addPage({ size: [100, 200] }).page.dictionary.data.Rotate = 90;
    pdf.rect(0, 100, 50, 100).fill('black').rect(0, 0, 50, 100).fill('gray');
  },
  cropped(pdf) {
    pdf.addPage({ size: [300, 300] }).page.dictionary.data.CropBox = [100, 0, 300, 100];
    pdf.rect(100, 200, 100, 50).fill('black').rect(200, 200, 100, 50).fill('gray');
  },
  transparent(pdf) {
    pdf.addPage({ size: [200, 100] });
    pdf.rect(0, 0, 100, 50).fill('black').rect(100, 0, 100, 50).fillOpacity(0.5).fill('black');
  },
  'poster-size'(pdf) {
    pdf.addPage({ size: [14_400, 7200] });
    pdf.rect(0, 0, 7200, 3600).fill('black').rect(7200, 0, 7200, 3600).fill('gray');
  },
};

for (const [description, drawPage] of Object.entries(PDF_PAGES)) {
  test(`a ${description} PDF page looks as it does in a viewer`, async ({ app }) => {
    await app.importFiles([createFile('page.pdf', await createPdf(drawPage))]);

    expect(await describePicture(app.getByTestId('page-tile'))).toEqual(UPRIGHT_PICTURE);
  });
}

function drawSignedPage(pdf) {
  const signature = pdf.ref({
    Type: 'Sig',
    Filter: 'Adobe.PPKLite',
    SubFilter: 'adbe.pkcs7.detached',
    ByteRange: [0, 0, 0, 0],
    Contents: Buffer.alloc(64),
  });
  signature.end();
  pdf.addPage({ size: 'A8' }).initForm();
  pdf.formAnnotation('Signature', null, 10, 10, 80, 20, { FT: 'Sig', V: signature });
}

test('a PDF opens with an owner password, a signature or bytes before its header', async ({
  app,
}) => {
  const drawPage = (pdf) => void pdf.addPage({ size: 'A8' });
  const restrictions = { ownerPassword: 'secret', permissions: {}, pdfVersion: '1.7' };
  const prefix = Buffer.from('\ufeffContent-Type: application/pdf\r\n\r\n');

  await app.importFiles([
    createFile('restricted.pdf', await createPdf(drawPage, restrictions)),
    createFile('signed.pdf', await createPdf(drawSignedPage)),
    createFile('mail attachment', Buffer.concat([prefix, await createPdf(drawPage)])),
  ]);

  await expect(app.getByTestId('page-tile')).toHaveCount(3);
});

test('a truncated PDF is named and skipped, and the next file imports', async ({
  app,
  inputFiles,
}) => {
  const file = await inputFiles.createPdf(1);

  await app.importFiles([createFile('50% #1 é 🧾.pdf', file.buffer.subarray(0, 200)), file]);

  await expect(app.getByText('50% #1 é 🧾.pdf is damaged or incomplete.')).toBeVisible();
  await expect(app.getByTestId('page-tile')).toHaveCount(1);
});
