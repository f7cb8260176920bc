import { isLinearFormat } from '@/lib/features/codes/moduleMatrix';
import type { CodeFormat } from '@/lib/services/codeDetector';
import type { Size } from '@/lib/services/geometry';

const WIDE_FORMAT_ASPECT_RATIO = 1.6;

/** Returns the largest frame within `maxSize` that suits the shape of `format`. */
export function getImageSize(format: CodeFormat, { width, height }: Size): Size {
  if (isLinearFormat(format) || format === 'pdf417') {
    return { width, height: Math.min(height, width / WIDE_FORMAT_ASPECT_RATIO) };
  }
  const sideLength = Math.min(width, height);
  return { width: sideLength, height: sideLength };
}
