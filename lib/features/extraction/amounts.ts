import type { TextRange } from '@/lib/features/search/tokens';
import { parseAmount, type DecimalSeparator } from '@/lib/foundation/values/parseAmount';

import { getMostFrequent } from './candidates';
import { CURRENCY_MARK, hasThreeDecimals } from './currencies';

const INTEGER = "[1-9]\\d{0,2}(?:(?:,\\d\\d)*,\\d{3}|[.' ]\\d{3}){1,3}(?!\\d)|\\d{1,9}";
// OCR can add a space beside the separator. A dash stands for no cents, as in `49,-`.
const FRACTION = '[.,]\\d{1,3}|(?: [.,]|[.,] )\\d\\d|[.,]--?';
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
  /** The currency's code or symbol beside the number, folded. */
  mark: string | null;
}

export function detectDecimalSeparator(foldedText: string): DecimalSeparator | null {
  const separators = foldedText.match(/[.,](?<=\d.)(?=\d\d(?![.,]?\d))/g) ?? [];
  return getMostFrequent(separators.map((separator) => (separator === ',' ? ',' : '.')));
}

/** `1.250` has decimals only if its currency has three, or if the page's other amounts use `.`. */
function chooseSeparator(
  number: string,
  mark: string | null,
  pageSeparator: DecimalSeparator | null,
): DecimalSeparator {
  if (hasThreeDecimals(mark)) return number.includes('.') ? '.' : ',';
  return pageSeparator ?? (number.includes('.') ? ',' : '.');
}

/** Finds the numbers of a row's `foldedText` that have two decimals or a currency. */
export function findAmounts(
  foldedText: string,
  pageSeparator: DecimalSeparator | null,
): AmountMatch[] {
  return [...foldedText.matchAll(NUMBER_PATTERN)].flatMap((match) => {
    const { 0: source, 1: integer = '', 2: fraction = '', index: start } = match;
    const end = start + source.length;
    const leadingText = foldedText.slice(Math.max(0, start - CONTEXT_LENGTH), start);
    const trailingText = foldedText.slice(end, end + CONTEXT_LENGTH);
    if (UNIT_PATTERN.test(trailingText)) return [];

    const [prefix = '', outerSign, leadingMark, innerSign] = PREFIX_PATTERN.exec(leadingText) ?? [];
    const [suffix = '', trailingSign, trailingMark] = SUFFIX_PATTERN.exec(trailingText) ?? [];
    const mark = leadingMark ?? trailingMark ?? null;
    if (mark === null && !/^\D+(?:\d\d|-)$/.test(fraction)) return [];

    const number = integer + fraction.replace(/[ -]/g, '');
    const thousandths = parseAmount(number, chooseSeparator(number, mark, pageSeparator));
    if (thousandths === null) return [];
    // A dash that follows a letter or another dash leads from the label to the amount.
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
      mark,
    };
  });
}
