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

const MAX_ENLARGED_PIXEL_COUNT = 1e6;

/** Enlarging separates modules of about one pixel. Reducing averages out noise and blur. */
function listScales(page: Page): number[] {
  const { width, height } = getEditedSize(page);
  return width * height <= MAX_ENLARGED_PIXEL_COUNT ? [1, 2, 0.5] : [1, 0.5];
}

function toFoundCode({ payloadBytes, bounds, ...fields }: CodeDetection, size: Size): FoundCode {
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

/** Returns each distinct code of the page once, from top to bottom, with its matrix. */
export async function detectPageCodes(
  dependencies: EngineImageDependencies & Dependencies<'codeDetector'>,
  page: Page,
): Promise<FoundCode[]> {
  const readsByScale: FoundCode[][] = [];
  // Codes are read without the filter, so that the choice of one never changes what is found.
  const unfilteredPage = { ...page, filter: 'original' } as const;
  for (const scale of listScales(page)) {
    const reads = await withEngineImage(dependencies, unfilteredPage, scale, async (uri, size) => {
      const detections = await dependencies.codeDetector.detectCodes(uri);
      return detections.map((detection) => toFoundCode(detection, size));
    });
    readsByScale.push(reads);
  }
  const codes: FoundCode[] = [];
  for (const code of mergeReads(readsByScale, getEditedSize(page))) {
    codes.push({ ...code, matrix: await encodeCode(code) });
  }
  return codes;
}
