import { yieldToEventLoop } from '@/lib/foundation/async/yieldToEventLoop';
import type { Clock } from '@/lib/services/clock';
import type { CodeFormat } from '@/lib/services/codeDetector';

import { addCodabarGuards, createCode, getCheckDigit, type EncodedCode } from './createCode';
import type { CodeContent } from './payload';
import { getPrintedDigits } from './printedDigits';

// A longer value is more likely from a matrix code than from a linear one.
const MAX_LIKELY_LINEAR_LENGTH = 30;
const UTF8_ECI = 26;

// Arabic-Indic, Persian and full-width digits. The low four bits of each are its value.
const NON_ASCII_DIGIT_PATTERN = /[\u0660-\u0669\u06f0-\u06f9\uff10-\uff19]/g;
const SEPARATOR_PATTERN = /[\s\u2010-\u2015\u2212-]/g;
// Copying a number from a web page or a contact can add direction marks around it.
const INVISIBLE_PATTERN = /[\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;

// In order of likelihood. Scanners read at most 80 characters. The encoder verifies check digits.
const LINEAR_PATTERNS: [CodeFormat, RegExp][] = [
  ['ean13', /^\d{13}$/],
  ['upc_a', /^\d{12}$/],
  ['ean8', /^\d{8}$/],
  ['upc_e', /^[01]\d{7}$/],
  ['code128', /^[ -~]{1,80}$/],
  ['itf', /^(\d\d){2,40}$/],
  ['code39', /^([\dA-Z .$/+%-]{1,80}|\*[\dA-Z .$/+%-]{1,80}\*)$/],
  ['codabar', /^([\d$:/.+-]{2,80}|[A-D][\d$:/.+-]{2,80}[A-D])$/],
  ['code93', /^[ -~]{1,80}$/],
];
const MATRIX_FORMATS: CodeFormat[] = ['qr', 'aztec', 'pdf417', 'datamatrix'];
const RETAIL_FORMATS_BY_LENGTH: Partial<Record<number, CodeFormat>> = {
  8: 'ean8',
  12: 'upc_a',
  13: 'ean13',
};

export interface TypedValue {
  value: string;
  /** True if the text is a number that is printed in groups, such as `4012 3456-78`. */
  hasSeparators: boolean;
}

/** Trims `text`. If it is a number, its spaces and dashes are removed unless `keepsSeparators`. */
export function parseTypedValue(text: string, keepsSeparators: boolean): TypedValue {
  const trimmedText = text.replace(INVISIBLE_PATTERN, '').trim();
  const asciiText = trimmedText.replace(NON_ASCII_DIGIT_PATTERN, (digit) =>
    String(digit.charCodeAt(0) & 0xf),
  );
  const digits = asciiText.replace(SEPARATOR_PATTERN, '');
  if (!/^\d+$/.test(digits)) return { value: trimmedText, hasSeparators: false };
  return { value: keepsSeparators ? asciiText : digits, hasSeparators: digits !== asciiText };
}

/** Lists the formats whose characters and lengths allow `value`, the likeliest first. */
function listCandidateFormats(value: string): CodeFormat[] {
  if (value === '') return [];
  const linearFormats = LINEAR_PATTERNS.flatMap(([format, pattern]) =>
    pattern.test(value) ? [format] : [],
  );
  const isLikelyLinear = value.length <= MAX_LIKELY_LINEAR_LENGTH && !value.includes('://');
  return isLikelyLinear
    ? [...linearFormats, ...MATRIX_FORMATS]
    : [...MATRIX_FORMATS, ...linearFormats];
}

/** Returns the retail format of the length of `value` if its check digit is wrong, or null. */
export function findFailedCheckFormat(value: string): CodeFormat | null {
  const format = /^\d+$/.test(value) ? RETAIL_FORMATS_BY_LENGTH[value.length] : undefined;
  return format && getCheckDigit(value.slice(0, -1)) !== value.at(-1) ? format : null;
}

function getSymbolValue(format: CodeFormat, value: string): string {
  if (format === 'codabar') return addCodabarGuards(value);
  // Cards print the start and stop character of Code 39 as an asterisk.
  return format === 'code39' ? value.replaceAll('*', '') : value;
}

/** `format` is one of `listCandidateFormats(typedValue)`. Returns null if encoding fails. */
function createTypedCode(format: CodeFormat, typedValue: string): Promise<EncodedCode | null> {
  const value = getSymbolValue(format, typedValue);
  // As a detector reports it, the payload of UPC-A is the equivalent EAN-13.
  const bytes = new TextEncoder().encode(format === 'upc_a' ? `0${value}` : value);
  // Without an ECI, the standards of the matrix formats make a scanner assume Latin-1.
  const eciMarkers = /[^\0-\x7f]/.test(value) ? [{ offset: 0, eci: UTF8_ECI }] : [];
  return createCode(format, value, bytes, eciMarkers);
}

/**
 * Encodes `value` in each format that supports it, the likeliest first, and calls `onCode` with
 * each. The result is incomplete if `signal` aborts.
 */
export async function listTypedCodes(
  clock: Clock,
  value: string,
  { signal, onCode }: { signal?: AbortSignal; onCode?: (code: EncodedCode) => void } = {},
): Promise<EncodedCode[]> {
  const codes: EncodedCode[] = [];
  for (const format of listCandidateFormats(value)) {
    await yieldToEventLoop(clock);
    if (signal?.aborted) break;
    const code = await createTypedCode(format, value);
    if (!code) continue;
    codes.push(code);
    onCode?.(code);
  }
  return codes;
}

/** Formats the value of `code` as it is printed on a card. */
export function getPrintedValue(code: CodeContent): string {
  const value = code.format === 'codabar' ? code.value.slice(1, -1) : code.value;
  const groups = /^\d{5,}$/.test(value) ? value.match(/\d{1,4}/g) : null;
  return getPrintedDigits(code) || (groups?.join(' ') ?? value);
}
