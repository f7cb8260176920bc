import type { CodeFormat } from '@/lib/services/codeDetector';

import type { CodeContent } from './payload';

const DIGIT_GROUP_PATTERNS: Partial<Record<CodeFormat, RegExp>> = {
  ean13: /^(\d)(\d{6})(\d{6})$/,
  ean8: /^(\d{4})(\d{4})$/,
  upc_a: /^(\d)(\d{5})(\d{5})(\d)$/,
  upc_e: /^(\d)(\d{6})(\d)$/,
};

/** Returns a retail code's digits in the groups that are printed under it, or `''`. */
export function getPrintedDigits({ format, value }: CodeContent): string {
  return DIGIT_GROUP_PATTERNS[format]?.exec(value)?.slice(1).join(' ') ?? '';
}
