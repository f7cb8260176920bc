import type { CodeFormat } from '@/lib/services/codeDetector';

import { getPayloadBytes, toByteString, type CodeContent } from './payload';

const DIGIT_GROUP_PATTERNS: Partial<Record<CodeFormat, RegExp>> = {
  ean13: /^(\d)(\d{6})(\d{6})$/,
  ean8: /^(\d{4})(\d{4})$/,
  upc_a: /^(\d)(\d{5})(\d{5})(\d)$/,
  upc_e: /^(\d)(\d{6})(\d)$/,
};

// The payload of UPC-A and UPC-E is the equivalent EAN-13.
const ADD_ON_OFFSETS: Partial<Record<CodeFormat, number>> = {
  ean13: 13,
  ean8: 8,
  upc_a: 13,
  upc_e: 13,
};

export function isRetailFormat(format: CodeFormat): boolean {
  return format in DIGIT_GROUP_PATTERNS;
}

/** Returns the 2 or 5 add-on digits of a retail `code`, or `''`. */
export function getAddOn(code: CodeContent): string {
  const bytes = isRetailFormat(code.format) && getPayloadBytes(code);
  return bytes ? toByteString(bytes.subarray(ADD_ON_OFFSETS[code.format])) : '';
}

/** Returns the digits of a retail `code` in their printed groups, or `''`. */
export function getPrintedDigits(code: CodeContent): string {
  const groups = DIGIT_GROUP_PATTERNS[code.format]?.exec(code.value)?.slice(1);
  return groups ? [...groups, getAddOn(code)].join(' ').trim() : '';
}
