import fs from 'node:fs';
import { prepareZXingModule } from 'zxing-wasm/reader';

import { readZxingPasses } from '@/dev/engines/readZxingPasses';

const MODULE_SIZE = 3;
const MARGIN_MODULE_COUNT = 12;
const BAR_MODULE_COUNT = 20;

prepareZXingModule({
  overrides: {
    wasmBinary: fs.readFileSync(require.resolve('zxing-wasm/reader/zxing_reader.wasm')),
  },
});

export function rasterizeMatrix({ columnCount, rows }) {
  const drawnRows = rows.length === 1 ? Array(BAR_MODULE_COUNT).fill(rows[0]) : rows;
  const width = (columnCount + 2 * MARGIN_MODULE_COUNT) * MODULE_SIZE;
  const height = (drawnRows.length + 2 * MARGIN_MODULE_COUNT) * MODULE_SIZE;
  const data = new Uint8ClampedArray(width * height * 4).fill(255);
  for (let y = 0; y < height; y++) {
    const row = drawnRows[Math.floor(y / MODULE_SIZE) - MARGIN_MODULE_COUNT];
    for (let x = 0; row && x < width; x++) {
      const offset = (y * width + x) * 4;
      const isDark = row[Math.floor(x / MODULE_SIZE) - MARGIN_MODULE_COUNT] === '1';
      if (isDark) data.fill(0, offset, offset + 3);
    }
  }
  return { width, height, data };
}

/** Returns the code in the RGBA `image`, or null. It uses the passes of the phone's detector. */
export async function decodeImage(image) {
  const detections = await readZxingPasses(image);
  // A dense symbol can also yield a false linear result. The real symbol is the longer one.
  const [detection] = detections.sort(
    (first, second) => second.payloadBytes.length - first.payloadBytes.length,
  );
  if (!detection) return null;
  const { format, value, payloadBytes, symbologyIdentifier, eciMarkers } = detection;
  const payloadBase64 = Buffer.from(payloadBytes).toString('base64');
  const hasEci = eciMarkers !== undefined;
  return { format, value, payloadBase64, symbologyIdentifier, eciMarkers, hasEci };
}

export function decodeMatrix(matrix) {
  return decodeImage(rasterizeMatrix(matrix));
}
