import bwipJs from 'bwip-js/generic';

import { readZxingPasses } from '@/dev/engines/readZxingPasses';
import { encodeCode } from '@/lib/features/codes/encodeCode';
import { mergeReads } from '@/lib/features/codes/mergeReads';
import { decodeImage, rasterizeMatrix } from '@/test/support/zxingReader';

async function drawCode(format, value) {
  const code = { format, value, payloadBase64: btoa(value), symbologyIdentifier: null };
  return rasterizeMatrix(await encodeCode(code));
}

function invertImage({ width, height, data }) {
  return { width, height, data: data.map((byte, index) => (index % 4 === 3 ? byte : 255 - byte)) };
}

/** Moves each column down by `slope` times its index. */
function skewImage({ width, height, data }, slope) {
  const skewedHeight = Math.ceil(height + width * slope);
  const skewedData = new Uint8ClampedArray(width * skewedHeight * 4).fill(255);
  for (let index = 0; index < width * height; index++) {
    const skewedIndex = index + Math.round((index % width) * slope) * width;
    skewedData.set(data.subarray(index * 4, index * 4 + 4), skewedIndex * 4);
  }
  return { width, height: skewedHeight, data: skewedData };
}

function createRead({ format, value, bounds }) {
  return { format, value, payloadBase64: btoa(value), bounds };
}

it.each([
  ['ean13', '4006381333931'],
  ['code128', 'Order 42-a'],
  ['code39', 'GATE-12'],
  ['itf', '4471002093'],
  ['codabar', 'A21234B'],
  ['code93', 'LIB0047710'],
  ['pdf417', 'Seat 14A'],
  ['qr', 'Seat 14A'],
])('finds a light-on-dark %s code', async (format, value) => {
  const image = invertImage(await drawCode(format, value));

  expect(await decodeImage(image)).toMatchObject({ format, value });
});

it.each([
  ['ean13', '9781234567897 51299'],
  ['ean13', '9771234567003 07'],
  ['upca', '036000291452 52495'],
])('reads the add-on of %s %s across the widest gap of the standard', async (bcid, text) => {
  const [{ sbs: widths }] = bwipJs.raw({ bcid, text, addongap: 12 });
  const row = widths.map((width, index) => (index % 2 === 0 ? '1' : '0').repeat(width)).join('');

  const { payloadBase64 } = await decodeImage(
    rasterizeMatrix({ columnCount: row.length, rows: [row] }),
  );

  expect(atob(payloadBase64)).toContain(text.replace(' ', ''));
});

it('lists no part of an ITF code that is too skewed for a scan line to cross', async () => {
  const image = skewImage(await drawCode('itf', '57315355423344320326'), 0.15);
  const reads = (await readZxingPasses(image)).map(createRead);

  const codes = mergeReads([reads], { width: 1, height: 1 });

  expect(reads).not.toEqual([]);
  expect(codes).toEqual([]);
});
