import { toByteArray } from 'base64-js';

import type { DetectedCode } from './detectedCode';

/** The fields that determine what a code says and how it is drawn. */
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
