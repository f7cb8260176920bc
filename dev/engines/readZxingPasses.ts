import { readBarcodes, type ReaderOptions } from 'zxing-wasm/reader';

import { readCodes } from '@/lib/features/codes/readCodes';
import type { CodeDetection } from '@/lib/services/codeDetector';
import type { Rectangle } from '@/lib/services/geometry';

// modules/code-detector sets the same options on both platforms.
const READER_OPTIONS: ReaderOptions = {
  tryHarder: true,
  tryRotate: true,
  tryDownscale: true,
  eanAddOnSymbol: 'Read',
  // The default mode rewrites control characters and GS1 data for display.
  textMode: 'Plain',
};

function invertPixels({ width, height, colorSpace, data }: ImageData): ImageData {
  const invertedData = new Uint8ClampedArray(data.length);
  const pixels = new Uint32Array(data.buffer, data.byteOffset, width * height);
  const invertedPixels = new Uint32Array(invertedData.buffer);
  // The high byte is the alpha channel.
  pixels.forEach((pixel, index) => (invertedPixels[index] = pixel ^ 0xffffff));
  return { width, height, colorSpace, data: invertedData };
}

function cutPixels({ width, height, colorSpace, data }: ImageData, cut: Rectangle): ImageData {
  const cutData = data.slice();
  const offset = (cut.height * width + cut.width) * 4;
  for (let y = cut.y; y < height - cut.height; y++) {
    const start = (y * width + cut.x) * 4;
    const end = ((y + 1) * width - cut.width) * 4;
    cutData.copyWithin(start, start + offset, end + offset);
  }
  return { width, height, colorSpace, data: cutData };
}

/** Reads `image` as the phone's module does. The caller prepares the WebAssembly module. */
export function readZxingPasses(image: ImageData): Promise<CodeDetection[]> {
  return readCodes(async (passes) => {
    const results = [];
    for (const { formats, isInverted, cut } of passes) {
      const options = { ...READER_OPTIONS, formats: [...formats], tryInvert: !isInverted };
      const pixels = isInverted ? invertPixels(image) : image;
      results.push(...(await readBarcodes(cut ? cutPixels(pixels, cut) : pixels, options)));
    }
    return results;
  });
}
