import fs from 'node:fs/promises';

import { loadSkia } from '@/dev/engines/loadSkia';
import { loadPageFonts } from '@/dev/engines/pageFonts';
import { listTypedCodes } from '@/lib/features/codes/typedValue';
import { createCodeItem } from '@/lib/features/wallet/drawnPage';
import { drawPage } from '@/lib/imaging/drawPage';
import { createFakeClock } from '@/test/fakes/fakeClock';
import { isolateWorklet } from '@/test/support/worklet';
import { decodeImage } from '@/test/support/zxingReader';

let library;
let fonts;
beforeAll(async () => {
  library = await loadSkia();
  fonts = await loadPageFonts(library, (modulePath) => fs.readFile(`node_modules/${modulePath}`));
});

function createText(text, fontSize = 40) {
  return { kind: 'text', text, fontSize, isBold: false, color: '#ffffff' };
}

function createDrawing(cells) {
  const section = { color: '#1d4ed8', padding: 56, rowGap: 20, rows: [{ cells }] };
  return { width: 1080, sections: [section] };
}

function drawCells(...cells) {
  return drawPage(library, fonts, createDrawing(cells));
}

function readPixels({ jpegBytes, size }) {
  const { Skia, AlphaType, ColorType } = library;
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(jpegBytes));
  const info = { ...size, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
  return { ...size, data: new Uint8ClampedArray(image.readPixels(0, 0, info)) };
}

/** Counts the white pixels of `page` inside and outside `bounds`. */
function countWhitePixels(page, bounds) {
  const { width, height, data } = readPixels(page);
  const counts = { inside: 0, outside: 0 };
  for (let index = 0; index < width * height; index++) {
    if (data[4 * index] < 160) continue;
    const x = (index % width) / width - bounds.x;
    const y = Math.floor(index / width) / height - bounds.y;
    counts[x >= 0 && x <= bounds.width && y >= 0 && y <= bounds.height ? 'inside' : 'outside']++;
  }
  return counts;
}

it.each([
  ['Zoë 🎫 Łódź '.repeat(12).trim(), ' '],
  ['東京から大阪まで'.repeat(10), ''],
  ['بطاقة صعود الطائرة '.repeat(10).trim(), ' '],
])('returns each wrapped line of text %# exactly', (text, separator) => {
  const { lines } = drawCells([createText(text)]);

  expect(lines.length).toBeGreaterThan(1);
  expect(lines.map((line) => line.text).join(separator)).toBe(text);
});

it.each(['Gate B12', 'שער 12', '搭乗口'])('returns the bounds in which it draws "%s"', (text) => {
  const page = drawCells([createText(text)]);

  const counts = countWhitePixels(page, page.lines[0].bounds);

  expect(counts.inside).toBeGreaterThan(200);
  expect(counts.outside).toBe(0);
});

it('wraps a long cell, and does not wrap a short one beside it', () => {
  const { lines } = drawCells([createText('Very long name '.repeat(8))], [createText('Seat 14A')]);

  const seat = lines.at(-1);
  const nameRights = lines.slice(0, -1).map(({ bounds }) => bounds.x + bounds.width);
  expect(seat.text).toBe('Seat 14A');
  expect(Math.max(...nameRights)).toBeLessThan(seat.bounds.x);
});

it('omits an image that cannot be decoded', () => {
  const image = { kind: 'image', bytes: new Uint8Array(20), maxHeight: 100 };

  expect(drawCells([image, createText('A')]).size).toEqual(drawCells([createText('A')]).size);
});

it('scales a page down to a height of 16,000 pixels', () => {
  expect(drawCells([createText('A\n'.repeat(250), 200)]).size.height).toBe(16_000);
});

it('draws a code that decodes, in every format that can encode a number', async () => {
  const codes = await listTypedCodes(createFakeClock(), '036000291452');

  const reads = [];
  for (const code of codes) {
    reads.push(await decodeImage(readPixels(drawCells([createCodeItem(code)]))));
  }

  const getContent = ({ format, payloadBase64 }) => [format, payloadBase64];
  expect(reads.map(getContent)).toEqual(codes.map(getContent));
});

it("draws the same as a worklet, which has none of its module's scope", async () => {
  const [code] = await listTypedCodes(createFakeClock(), 'Zoë');
  const image = { kind: 'image', bytes: drawCells([createText('A')]).jpegBytes, maxHeight: 40 };
  const drawing = createDrawing([[createText('שער'), image], [createCodeItem(code)]]);

  const { jpegBytes } = isolateWorklet(drawPage)(library, fonts, drawing);

  expect(Buffer.compare(jpegBytes, drawPage(library, fonts, drawing).jpegBytes)).toBe(0);
});
