import type { Size } from '@/lib/services/geometry';

import { containsCenter, getThicknessRatio, hasSamePosition } from './codeBounds';
import type { FoundCode } from './detectedCode';
import { isLinearFormat } from './moduleMatrix';
import { getPayloadBytes, hasSamePayload, toByteString } from './payload';
import { isRetailFormat } from './printedDigits';

// In a low-quality image, a linear code that only a few scan lines decode is often misread.
const MIN_RETRY_THICKNESS_RATIO = 0.1;
// A scan line that exits a skewed ITF symbol early can end on a false stop pattern.
const MIN_ITF_THICKNESS_RATIO = 0.04;

function getPayloadText(code: FoundCode): string {
  return toByteString(getPayloadBytes(code) ?? new Uint8Array());
}

/** True if `partialRead` is `completeRead` without a retail add-on, or without an end of an ITF. */
function isPartOf(partialRead: FoundCode, completeRead: FoundCode): boolean {
  return (
    partialRead.format === completeRead.format &&
    (partialRead.format === 'itf' || isRetailFormat(partialRead.format)) &&
    !hasSamePayload(partialRead, completeRead) &&
    getPayloadText(completeRead).includes(getPayloadText(partialRead))
  );
}

/**
 * True unless `read` is linear and either thin or in conflict with one of `earlierReads`. The other
 * formats have error correction.
 */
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

/** True if the linear `read` is inside a matrix code of `reads`, whose rows can decode as bars. */
function isInsideMatrixCode(read: FoundCode, reads: readonly FoundCode[]): boolean {
  return (
    isLinearFormat(read.format) &&
    reads.some(
      ({ format, bounds }) => !isLinearFormat(format) && containsCenter(bounds, read.bounds),
    )
  );
}

/**
 * Returns each distinct code once, from top to bottom. `readsByScale` starts with scale 1, and a
 * later scale replaces only a partial read of an earlier one.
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
