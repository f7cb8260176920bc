import { fromByteArray } from 'base64-js';

import { parseWebUrl } from '@/lib/features/links/parseWebUrl';
import { withEngineImage, type EngineImageDependencies } from '@/lib/features/pages/engineImage';
import type { Page } from '@/lib/features/pages/page';
import { getEditedSize } from '@/lib/features/pages/pageGeometry';
import type { Dependencies } from '@/lib/foundation/dependencies';
import { clamp } from '@/lib/foundation/math/clamp';
import type { CodeDetection } from '@/lib/services/codeDetector';
import type { Size } from '@/lib/services/geometry';

import type { FoundCode } from './detectedCode';
import { encodeCode } from './encodeCode';
import { mergeReads } from './mergeReads';

const MAX_UPSCALED_PIXEL_COUNT = 1e6;

/** Lists the scales at which `page` is read. 2 resolves 1-pixel modules, and 0.5 reduces noise. */
function listScales(page: Page): number[] {
  const { width, height } = getEditedSize(page);
  return width * height <= MAX_UPSCALED_PIXEL_COUNT ? [1, 2, 0.5] : [1, 0.5];
}

function createFoundCode(
  { payloadBytes, bounds, ...fields }: CodeDetection,
  size: Size,
): FoundCode {
  const x = clamp(bounds.x / size.width, 0, 1);
  const y = clamp(bounds.y / size.height, 0, 1);
  const width = clamp((bounds.x + bounds.width) / size.width, 0, 1) - x;
  const height = clamp((bounds.y + bounds.height) / size.height, 0, 1) - y;
  return {
    ...fields,
    payloadBase64: fromByteArray(payloadBytes),
    isUrl: parseWebUrl(fields.value) !== null,
    bounds: { x, y, width, height },
  };
}

/** Returns each distinct code of `page` once, from top to bottom, with its matrix. */
export async function detectPageCodes(
  dependencies: EngineImageDependencies & Dependencies<'codeDetector'>,
  page: Page,
): Promise<FoundCode[]> {
  const readsByScale: FoundCode[][] = [];
  // The unfiltered image is read, so that the results do not depend on `page.filter`.
  const unfilteredPage = { ...page, filter: 'original' } as const;
  for (const scale of listScales(page)) {
    const reads = await withEngineImage(dependencies, unfilteredPage, scale, async (uri, size) => {
      const detections = await dependencies.codeDetector.detectCodes(uri);
      return detections.map((detection) => createFoundCode(detection, size));
    });
    readsByScale.push(reads);
  }
  const codes: FoundCode[] = [];
  for (const code of mergeReads(readsByScale, getEditedSize(page))) {
    codes.push({ ...code, matrix: await encodeCode(code) });
  }
  return codes;
}
