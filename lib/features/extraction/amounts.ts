import type { TextRange } from '@/lib/features/search/tokens';
import { parseAmount, type DecimalSeparator } from '@/lib/foundation/values/parseAmount';

import { getMostFrequentValue } from './candidates';
import { CURRENCY_MARK, hasThreeDecimals } from './currencies';
import { getMatchRange } from './textRows';

const GROUP = "(?:,\\d\\d){0,3},\\d{3}|[.' ]\\d{3}";
const INTEGER = `[1-9]\\d{0,2}(?:${GROUP}){1,3}(?!\\d)|\\d{1,9}`;
// OCR can insert one or two spaces next to the separator. A dash means zero cents, as in `49,-`.
const FRACTION = '[.,]\\d{1,3}|(?: {1,2}[.,]|[.,] {1,2})\\d\\d|[.,]--?';
// The lookarounds exclude the parts of a date, a time or a longer number.
const NUMBER_PATTERN = new RegExp(
  `(?=\\d)(?<!\\d[.,:/]?)(${INTEGER})(${FRACTION})?(?![.,:/]?\\d)`,
  'g',
);
const PREFIX_PATTERN = new RegExp(`(-|\\()?(?:(?<![a-z])(${CURRENCY_MARK})[.):]{0,2} {0,2})?(-)?$`);
const SUFFIX_PATTERN = new RegExp(`^(-(?![\\d-])|\\))?(?: {0,2}(${CURRENCY_MARK})(?![a-z\\d]))?`);
const UNIT_PATTERN = /^ ?(?:%|(?:k?g|mg|lbs?|oz|[cmk]m|ml|ltr|gal|kwh?|hrs?|hours|std|uhr)\b)/;
const CONTEXT_LENGTH = 10;

export interface AmountMatch extends TextRange {
  /** Never negative. */
  thousandths: number;
  isNegative: boolean;
  hasDecimals: boolean;
  /** The currency's code or symbol beside the number, folded. */
  mark: string | null;
}

export function detectDecimalSeparator(foldedText: string): DecimalSeparator | null {
  const separators = foldedText.match(/[.,](?<=\d.)(?=\d\d(?![.,]?\d))/g) ?? [];
  return getMostFrequentValue(separators.map((separator) => (separator === ',' ? ',' : '.')));
}

/**
 * A `numberText` such as `1.250` has decimals only if `mark` has three or `pageSeparator` is `.`.
 */
function chooseSeparator(
  numberText: string,
  mark: string | null,
  pageSeparator: DecimalSeparator | null,
): DecimalSeparator {
  if (hasThreeDecimals(mark)) return numberText.includes('.') ? '.' : ',';
  return pageSeparator ?? (numberText.includes('.') ? ',' : '.');
}

/** Returns null unless `match` has two decimals or a currency. Its prefix starts after `minStart`. */
function parseMatch(
  match: RegExpExecArray,
  minStart: number,
  pageSeparator: DecimalSeparator | null,
): AmountMatch | null {
  const { 1: integer = '', 2: fraction = '', input } = match;
  const { start, end } = getMatchRange(match);
  const leadingText = input.slice(Math.max(minStart, start - CONTEXT_LENGTH), start);
  const trailingText = input.slice(end, end + CONTEXT_LENGTH);
  if (UNIT_PATTERN.test(trailingText)) return null;

  const [prefix = '', outerSign, leadingMark, innerSign] = PREFIX_PATTERN.exec(leadingText) ?? [];
  const [suffix = '', trailingSign, trailingMark] = SUFFIX_PATTERN.exec(trailingText) ?? [];
  /** The folded currency code or symbol next to the number. */
  const mark = leadingMark ?? trailingMark ?? null;
  const hasDecimals = /^\D+(?:\d\d|-)$/.test(fraction);
  if (mark === null && !hasDecimals) return null;

  const numberText = integer + fraction.replace(/[ -]/g, '');
  /** The absolute value. */
  const thousandths = parseAmount(numberText, chooseSeparator(numberText, mark, pageSeparator));
  if (thousandths === null) return null;
  // A dash after a letter, a period or another dash is a leader line, not a minus sign.
  const isLeader = /[a-z.-]$/.test(leadingText.slice(0, leadingText.length - prefix.length));
  const isNegative =
    (outerSign === '-' && !isLeader) ||
    (outerSign === '(' && trailingSign === ')') ||
    (innerSign === '-' && leadingMark !== undefined) ||
    trailingSign === '-';
  return {
    start: start - prefix.length,
    end: end + (leadingMark ? 0 : suffix.length),
    thousandths,
    isNegative,
    hasDecimals,
    mark,
  };
}

/** Finds the numbers of a row's `foldedText` that have two decimals or a currency. */
export function findAmounts(
  foldedText: string,
  pageSeparator: DecimalSeparator | null,
): AmountMatch[] {
  const amounts: AmountMatch[] = [];
  for (const match of foldedText.matchAll(NUMBER_PATTERN)) {
    const amount = parseMatch(match, amounts.at(-1)?.end ?? 0, pageSeparator);
    if (amount) amounts.push(amount);
  }
  return amounts;
}
