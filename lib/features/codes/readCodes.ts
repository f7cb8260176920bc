import type { CodeDetection } from '@/lib/services/codeDetector';

import { mapZxingResult, ZXING_PASSES, type ZxingPass, type ZxingResult } from './zxing';

const EAN_13_MODULE_COUNT = 95;
const EAN_13_DIGIT_COUNT = 13;
// zxing-cpp reads an add-on across 10 modules, and the standard allows 12. The middle third of such a
// gap is therefore cut out.
const CUT_MODULE_COUNT = 4;

/** Reads one image once per pass. */
export type ReadPasses = (passes: readonly ZxingPass[]) => Promise<ZxingResult[]>;

/** The payload of UPC-A is the equivalent EAN-13, and an add-on's digits follow it. */
function hasAddOn({ payloadBytes }: CodeDetection): boolean {
  return payloadBytes.length > EAN_13_DIGIT_COUNT;
}

/** Returns a pass for each end of the code, which can be upside down. */
function listAddOnPasses({ bounds }: CodeDetection): ZxingPass[] {
  const isHorizontal = bounds.width > bounds.height;
  const [start, length] = isHorizontal ? [bounds.x, bounds.width] : [bounds.y, bounds.height];
  const size = Math.round((CUT_MODULE_COUNT * length) / EAN_13_MODULE_COUNT);
  return [start + length + size, Math.max(0, start - 2 * size)].map((offset) => ({
    formats: ['EAN13', 'UPCA'],
    isInverted: false,
    cut: isHorizontal
      ? { x: offset, y: 0, width: size, height: 0 }
      : { x: 0, y: offset, width: 0, height: size },
  }));
}

/** Lists the codes of an image. A code can be listed both without and with its add-on. */
export async function readCodes(readPasses: ReadPasses): Promise<CodeDetection[]> {
  const listDetections = async (passes: readonly ZxingPass[]): Promise<CodeDetection[]> =>
    (await readPasses(passes)).flatMap((result) => mapZxingResult(result) ?? []);

  const detections = await listDetections(ZXING_PASSES);
  const bareCodes = detections.filter(
    (code) => (code.format === 'ean13' || code.format === 'upc_a') && !hasAddOn(code),
  );
  if (!bareCodes[0]) return detections;

  const cutDetections = await listDetections(listAddOnPasses(bareCodes[0]));
  return detections.concat(
    cutDetections.filter(
      (code) => hasAddOn(code) && bareCodes.some(({ value }) => value === code.value),
    ),
  );
}
