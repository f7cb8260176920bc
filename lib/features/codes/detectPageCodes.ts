import { fromByteArray } from 'base64-js';

import { parseWebUrl } from '@/lib/features/links/parseWebUrl';
import { clamp } from '@/lib/foundation/math/clamp';
import type { Page } from '@/lib/features/pages/page';
import { getEditedSize } from '@/lib/features/pages/pageGeometry';
import {
  withEngineImage,
  type EngineImageDependencies,
} from '@/lib/features/recognition/engineImage';
import type { Dependencies } from '@/lib/foundation/dependencies';
import type { CodeDetection } from '@/lib/services/codeDetector';
import type { Rectangle, Size } from '@/lib/services/geometry';

import type { DetectedCode } from './detectedCode';
import { isLinearFormat } from './moduleMatrix';
import { hasSamePayload } from './payload';

export type FoundCode = Omit<DetectedCode, 'id' | 'documentId' | 'pageId'>;

const MAX_ENLARGED_PIXEL_COUNT = 1e6;
// Of the code's length.
const MIN_RETRY_THICKNESS_RATIO = 0.1;

/** Enlarging separates modules of about one pixel. Reducing averages out noise and blur. */
function listScales(page: Page): number[] {
  const { width, height } = getEditedSize(page);
  return width * height <= MAX_ENLARGED_PIXEL_COUNT ? [1, 2, 0.5] : [1, 0.5];
}

/** In a hard image, a linear code that only a few scan lines agree on is often misread. */
function isReliableRetry({ format, bounds: { width, height } }: CodeDetection): boolean {
  const thicknessRatio = Math.min(width, height) / Math.max(width, height);
  return !isLinearFormat(format) || thicknessRatio >= MIN_RETRY_THICKNESS_RATIO;
}

function containsCenter(outer: Rectangle, inner: Rectangle): boolean {
  const x = inner.x + inner.width / 2 - outer.x;
  const y = inner.y + inner.height / 2 - outer.y;
  return x > 0 && x < outer.width && y > 0 && y < outer.height;
}

/** A row of a dense two-dimensional code can happen to be a valid linear code. */
function isFalsePositive(code: FoundCode, codes: readonly FoundCode[]): boolean {
  return (
    isLinearFormat(code.format) &&
    codes.some(
      ({ format, bounds }) => !isLinearFormat(format) && containsCenter(bounds, code.bounds),
    )
  );
}

function toFoundCode({ payloadBytes, bounds, ...fields }: CodeDetection, size: Size): FoundCode {
  const x = clamp(bounds.x / size.width, 0, 1);
  const y = clamp(bounds.y / size.height, 0, 1);
  const width = clamp((bounds.x + bounds.width) / size.width, 0, 1) - x;
  const height = clamp((bounds.y + bounds.height) / size.height, 0, 1) - y;
  return {
    ...fields,
    payloadBase64: payloadBytes && fromByteArray(payloadBytes),
    isUrl: parseWebUrl(fields.value) !== null,
    bounds: { x, y, width, height },
  };
}

function listDistinctCodes(detections: readonly CodeDetection[], size: Size): FoundCode[] {
  return detections
    .map((detection) => toFoundCode(detection, size))
    .filter((code, _index, codes) => !isFalsePositive(code, codes))
    .sort((first, second) => first.bounds.y - second.bounds.y || first.bounds.x - second.bounds.x)
    .filter(
      (code, index, codes) => !codes.slice(0, index).some((other) => hasSamePayload(other, code)),
    );
}

/** Returns each distinct code of the page once, from top to bottom. */
export async function detectPageCodes(
  dependencies: EngineImageDependencies & Dependencies<'codeDetector'>,
  page: Page,
): Promise<FoundCode[]> {
  for (const scale of listScales(page)) {
    const codes = await withEngineImage(dependencies, page, scale, async (uri, size) => {
      const detections = await dependencies.codeDetector.detectCodes(uri);
      return listDistinctCodes(scale === 1 ? detections : detections.filter(isReliableRetry), size);
    });
    if (codes.length > 0) return codes;
  }
  return [];
}
