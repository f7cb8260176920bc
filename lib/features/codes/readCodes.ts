import type { CodeDetection } from '@/lib/services/codeDetector';

import { mapZxingResult, ZXING_PASSES, type ZxingPass, type ZxingResult } from './zxing';

const EAN_13_MODULE_COUNT = 95;
const EAN_13_DIGIT_COUNT = 13;
// zxing-cpp reads an add-on across a gap of 10 modules, and the standard allows 12. The middle
// third of such a gap is therefore removed.
const CUT_MODULE_COUNT = 4;

/** Reads one image once per pass. */
export type ReadPasses = (passes: readonly ZxingPass[]) => Promise<ZxingResult[]>;

/** `payloadBytes` of UPC-A are the equivalent EAN-13, followed by any add-on digits. */
function hasAddOn({ payloadBytes }: CodeDetection): boolean {
  return payloadBytes.length > EAN_13_DIGIT_COUNT;
}

/** Returns a pass for each end of `bounds`, because the code can be rotated by 180 degrees. */
function listAddOnPasses({ bounds }: CodeDetection): ZxingPass[] {
  const isHorizontal = bounds.width > bounds.height;
  const [start, length] = isHorizontal ? [bounds.x, bounds.width] : [bounds.y, bounds.height];
  const cutLength = Math.round((CUT_MODULE_COUNT * length) / EAN_13_MODULE_COUNT);
  return [start + length + cutLength, Math.max(0, start - 2 * cutLength)].map((offset) => ({
    formats: ['EAN13', 'UPCA'],
    isInverted: false,
    cut: isHorizontal
      ? { x: offset, y: 0, width: cutLength, height: 0 }
      : { x: 0, y: offset, width: 0, height: cutLength },
  }));
}

/**
 * Lists the codes that `readPasses` finds. A code can be listed both without and with its add-on.
 */
export async function readCodes(readPasses: ReadPasses): Promise<CodeDetection[]> {
  const listDetections = async (passes: readonly ZxingPass[]): Promise<CodeDetection[]> =>
    (await readPasses(passes)).flatMap((result) => mapZxingResult(result) ?? []);

  const detections = await listDetections(ZXING_PASSES);
  const codesWithoutAddOn = detections.filter(
    (code) => (code.format === 'ean13' || code.format === 'upc_a') && !hasAddOn(code),
  );
  if (!codesWithoutAddOn[0]) return detections;

  const cutDetections = await listDetections(listAddOnPasses(codesWithoutAddOn[0]));
  return detections.concat(
    cutDetections.filter(
      (code) => hasAddOn(code) && codesWithoutAddOn.some(({ value }) => value === code.value),
    ),
  );
}
