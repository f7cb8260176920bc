import { fromByteArray } from 'base64-js';

import { parseWebUrl } from '@/lib/features/links/parseWebUrl';
import type { CodeFormat, EciMarker } from '@/lib/services/codeDetector';

import { encodeCode } from './encodeCode';
import type { ModuleMatrix } from './moduleMatrix';
import type { CodeContent } from './payload';

/** A typed or imported code with its module matrix. */
export interface EncodedCode extends CodeContent {
  isUrl: boolean;
  matrix: ModuleMatrix;
}

// The capacity of each format's largest symbol, in digits. The encoder is slow to reject more.
const MAX_BYTE_COUNTS: Partial<Record<CodeFormat, number>> = {
  qr: 7089,
  aztec: 3832,
  datamatrix: 3116,
  pdf417: 2710,
};
const MAX_LINEAR_BYTE_COUNT = 500;

const CODABAR_GUARD_PATTERN = /^[A-D].*[A-D]$/;

/** Returns the GS1 check digit that follows `digits`. */
export function getCheckDigit(digits: string): string {
  const sum = [...digits]
    .reverse()
    .reduce((total, digit, index) => total + Number(digit) * (index % 2 === 0 ? 3 : 1), 0);
  return String((10 - (sum % 10)) % 10);
}

/** Adds start and stop letters unless `value` has them. Cards and most scanners omit them. */
export function addCodabarGuards(value: string): string {
  return CODABAR_GUARD_PATTERN.test(value) ? value : `A${value}A`;
}

/** Encodes exactly `bytes` and `eciMarkers`. Returns null if `format` cannot encode them. */
export async function createCode(
  format: CodeFormat,
  value: string,
  bytes: Uint8Array,
  eciMarkers: EciMarker[] = [],
): Promise<EncodedCode | null> {
  if (bytes.length > (MAX_BYTE_COUNTS[format] ?? MAX_LINEAR_BYTE_COUNT)) return null;
  const payloadBase64 = fromByteArray(bytes);
  const content = { format, value, payloadBase64, symbologyIdentifier: null, eciMarkers };
  const matrix = await encodeCode(content);
  return matrix && { ...content, isUrl: parseWebUrl(value) !== null, matrix };
}
