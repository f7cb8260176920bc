import type { TextRange, Token } from './tokens';

/** Matches one space character of any width. Two spaces separate table cells. */
export const DIGIT_GROUP_SPACE = '[ \\u00a0\\u2007-\\u200a\\u202f]';

const GROUP_SEPARATOR = `(?:[.,'’‘ʼ´]|${DIGIT_GROUP_SPACE})`;
const THOUSANDS = `[1-9]\\d{0,2}(?:${GROUP_SEPARATOR}\\d{3}){1,4}`;
const LAKHS = '[1-9]\\d?(?:,\\d\\d){1,4},\\d{3}';
// The lookarounds exclude the parts of a date or a version, such as 05.03.2026.
const AMOUNT_PATTERN = new RegExp(
  `(?=\\d)(?<!\\d[.,]?)(${LAKHS}|${THOUSANDS}|\\d+)(?:[.,](\\d+))?(?![.,]?\\d)`,
  'g',
);
const THREE_DECIMALS_PATTERN = /^\d+[.,]\d{3}$/;

const CURRENCY_NAMES =
  'aed|aud|brl|cad|chf|cny|czk|dkk|eur|euros?|fr|gbp|hkd|huf|idr|inr|jpy|kč|kr|krw|lei|mxn|myr|' +
  'nok|nzd|pln|rm|rmb|rp|rs|sek|sfr|sgd|thb|tl|usd|zar|zł|грн|лв|руб';
const CURRENCY = `(?<!\\p{L})(?:[a-z]{0,2}\\p{Sc}|${CURRENCY_NAMES})(?!\\p{L})`;
const CURRENCY_PREFIX_PATTERN = new RegExp(`${CURRENCY}\\.?${DIGIT_GROUP_SPACE}?$`, 'iu');
// A dash instead of the decimals, as in "49,-", also marks a price.
const CURRENCY_SUFFIX_PATTERN = new RegExp(
  `^(?:(?:[.,][-–—]{1,2})?${DIGIT_GROUP_SPACE}?${CURRENCY}|[.,][-–—])`,
  'iu',
);
const CURRENCY_CONTEXT_LENGTH = 10;

/** One interpretation of a number. The range excludes the currency. */
export interface Amount extends TextRange {
  /** Digits only. */
  integer: string;
  /** The digits after the decimal separator, or `''`. */
  fraction: string;
}

/** Yields each possible interpretation of each number in `text`. */
export function* iterateAmounts(text: string): Generator<Amount> {
  for (const match of text.matchAll(AMOUNT_PATTERN)) {
    const { 0: source, 1: groups = '', 2: fraction = '', index: start } = match;
    const end = start + source.length;

    // "2 150.00" can also be a quantity and a price.
    let groupOffset = 0;
    do {
      const integer = groups.slice(groupOffset).replace(/\D/g, '');
      yield { integer, fraction, start: start + groupOffset, end };
      groupOffset = groups.indexOf(' ', groupOffset) + 1;
    } while (groupOffset > 0);

    // "1.249" can also be a price per liter.
    if (fraction === '' && THREE_DECIMALS_PATTERN.test(source)) {
      yield { integer: source.slice(0, -4), fraction: source.slice(-3), start, end };
    }
  }
}

export function hasSeparator({ integer, start, end }: Amount): boolean {
  return end - start > integer.length;
}

/** Returns the range of `amount` together with its currency, or null if it has none. */
export function findPriceRange(text: string, { start, end }: Amount): TextRange | null {
  const leadingText = text.slice(Math.max(0, start - CURRENCY_CONTEXT_LENGTH), start);
  const trailingText = text.slice(end, end + CURRENCY_CONTEXT_LENGTH);
  const prefixLength = CURRENCY_PREFIX_PATTERN.exec(leadingText)?.[0].length ?? 0;
  const suffixLength = CURRENCY_SUFFIX_PATTERN.exec(trailingText)?.[0].length ?? 0;
  if (prefixLength + suffixLength === 0) return null;
  return { start: start - prefixLength, end: end + suffixLength };
}

/** Lists each number that has a separator or a currency as one token of the form `1249.50`. */
export function listAmountTokens(text: string): Token[] {
  return [...iterateAmounts(text)]
    .filter((amount) => hasSeparator(amount) || findPriceRange(text, amount))
    .map(({ integer, fraction, start, end }) => ({
      value: `${integer}.${fraction.padEnd(2, '0')}`,
      start,
      end,
    }));
}
