import type { Size } from '@/lib/services/geometry';

import { containsCenter, getThicknessRatio, hasSamePosition } from './codeBounds';
import type { FoundCode } from './detectedCode';
import { isLinearFormat } from './moduleMatrix';
import { getPayloadBytes, hasSamePayload, toByteString } from './payload';
import { isRetailFormat } from './printedDigits';

// In a hard image, a linear code that only a few scan lines agree on is often misread.
const MIN_RETRY_THICKNESS_RATIO = 0.1;
// A scan line that leaves a skewed ITF symbol early can end on what looks like its stop pattern.
const MIN_ITF_THICKNESS_RATIO = 0.04;

function getPayloadText(code: FoundCode): string {
  return toByteString(getPayloadBytes(code) ?? new Uint8Array());
}

/** A scan line can miss a retail code's add-on, or either end of an ITF symbol. */
function isPartOf(part: FoundCode, whole: FoundCode): boolean {
  return (
    part.format === whole.format &&
    (part.format === 'itf' || isRetailFormat(part.format)) &&
    !hasSamePayload(part, whole) &&
    getPayloadText(whole).includes(getPayloadText(part))
  );
}

/** Only a linear code can be misread: the other formats have error correction. */
function isReliableRetry(
  read: FoundCode,
  earlierReads: readonly FoundCode[],
  pageSize: Size,
): boolean {
  if (!isLinearFormat(read.format)) return true;
  const isContradiction = (earlierRead: FoundCode): boolean =>
    isLinearFormat(earlierRead.format) &&
    hasSamePosition(read.bounds, earlierRead.bounds, pageSize) &&
    !isPartOf(earlierRead, read);
  return (
    getThicknessRatio(read.bounds, pageSize) >= MIN_RETRY_THICKNESS_RATIO &&
    !earlierReads.some(isContradiction)
  );
}

function isThinItfRead({ format, bounds }: FoundCode, pageSize: Size): boolean {
  return format === 'itf' && getThicknessRatio(bounds, pageSize) < MIN_ITF_THICKNESS_RATIO;
}

function isPartialRead(read: FoundCode, reads: readonly FoundCode[], pageSize: Size): boolean {
  return reads.some(
    (other) => isPartOf(read, other) && hasSamePosition(read.bounds, other.bounds, pageSize),
  );
}

/** A row of a dense two-dimensional code can happen to be a valid linear code. */
function isInsideMatrixCode(read: FoundCode, reads: readonly FoundCode[]): boolean {
  return (
    isLinearFormat(read.format) &&
    reads.some(
      ({ format, bounds }) => !isLinearFormat(format) && containsCenter(bounds, read.bounds),
    )
  );
}

/**
 * Returns each distinct code once, from top to bottom. `readsByScale` starts with the page's own
 * scale, and a later scale never replaces a code of an earlier one, except to complete it.
 */
export function mergeReads(readsByScale: readonly FoundCode[][], pageSize: Size): FoundCode[] {
  const [firstReads = [], ...retries] = readsByScale;
  const reads = firstReads.filter((read) => !isThinItfRead(read, pageSize));
  for (const retryReads of retries) {
    reads.push(...retryReads.filter((read) => isReliableRetry(read, reads, pageSize)));
  }
  return reads
    .filter((read) => !isPartialRead(read, reads, pageSize) && !isInsideMatrixCode(read, reads))
    .sort((first, second) => first.bounds.y - second.bounds.y || first.bounds.x - second.bounds.x)
    .filter(
      (code, index, codes) => codes.findIndex((other) => hasSamePayload(other, code)) === index,
    );
}
