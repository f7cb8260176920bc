import { readBarcodes, type ReaderOptions } from 'zxing-wasm/reader';

import { mapZxingResult, ZXING_PASSES } from '@/lib/features/codes/zxing';
import type { CodeDetection } from '@/lib/services/codeDetector';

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

/** Reads `image` as the phone's module does. The caller prepares the WebAssembly module. */
export async function readZxingPasses(image: ImageData): Promise<CodeDetection[]> {
  const detections = [];
  for (const { formats, isInverted } of ZXING_PASSES) {
    const options = { ...READER_OPTIONS, formats: [...formats], tryInvert: !isInverted };
    const results = await readBarcodes(isInverted ? invertPixels(image) : image, options);
    detections.push(...results.flatMap((result) => mapZxingResult(result) ?? []));
  }
  return detections;
}
