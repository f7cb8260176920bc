import { toByteArray } from 'base64-js';

import type { CodeFormat } from '@/lib/services/codeDetector';

import type { DetectedCode } from './detectedCode';

/** The fields that determine a code's data and symbol. */
export type CodeContent = Pick<
  DetectedCode,
  'format' | 'value' | 'payloadBase64' | 'symbologyIdentifier' | 'eciMarkers'
>;

// Control characters and U+FFFD, except whitespace and the separators of GS1 and ISO/IEC 15434.
const BINARY_CHARACTER_PATTERN = /(?![\t\n\r\x04\x1c-\x1e])[\p{Cc}\ufffd]/u;

export function getPayloadBytes({ payloadBase64 }: CodeContent): Uint8Array | null {
  return payloadBase64 === null ? null : toByteArray(payloadBase64);
}

/** A detector returns an empty `value` for bytes that are in no known character set. */
export function isBinaryValue(value: string): boolean {
  return value === '' || BINARY_CHARACTER_PATTERN.test(value);
}

/** Returns one character per byte, which is also the Latin-1 decoding of `bytes`. */
export function toByteString(bytes: Uint8Array): string {
  return Array.from(bytes, (byte) => String.fromCharCode(byte)).join('');
}

export function hasSamePayload(first: CodeContent, second: CodeContent): boolean {
  return (
    first.format === second.format &&
    first.value === second.value &&
    first.payloadBase64 === second.payloadBase64
  );
}

const EAN_13_FORMATS: readonly CodeFormat[] = ['ean13', 'upc_a'];

/**
 * True if `first` and `second` have the same data and symbology. A detector can decode bytes in a
 * different character set than the issuer's, and reads an EAN-13 that starts with 0 as UPC-A.
 */
export function isSameCode(first: CodeContent, second: CodeContent): boolean {
  const isSameSymbology =
    first.format === second.format ||
    [first, second].every(({ format }) => EAN_13_FORMATS.includes(format));
  const hasSameBytes = first.payloadBase64 !== null && first.payloadBase64 === second.payloadBase64;
  return isSameSymbology && (hasSameBytes || first.value === second.value);
}
