import { DIGIT_GROUP_SPACE as SPACE } from './amounts';
import type { Token } from './tokens';

const MIN_NUMBER_LENGTH = 6;
const MAX_NUMBER_LENGTH = 40;

/**
 * A private-use character that prefixes each joined number in the index. A query is prefixed only
 * from `MIN_NUMBER_LENGTH` characters, so `1020` does not match the row "10 20 30 40".
 */
export const JOINED_NUMBER_MARKER = '\ue001';

const DASH = '[-\\u2010-\\u2013]';
const SEPARATOR = `(?:\\)${DASH}|${SPACE}?(?:${DASH}|[/()])${SPACE}?|${SPACE}|\\.)`;
const DIGIT_GROUP = '[a-z]{0,4}\\d[\\da-z]*';
const NUMBER_PATTERN = new RegExp(`\\d[\\da-z]*(?:${SEPARATOR}${DIGIT_GROUP})*`, 'gi');
// Also matches groups of one or two letters, as in "RR 123 456 785 GB".
const LETTERED_NUMBER_PATTERN = new RegExp(
  `\\d[\\da-z]*(?:${SEPARATOR}(?:${DIGIT_GROUP}|[a-z]{1,2}\\b))*`,
  'gi',
);
const LETTER_PREFIX_PATTERN = new RegExp(`\\b[a-z]{1,4}${SEPARATOR}?$`, 'i');
const LETTER_PREFIX_CONTEXT_LENGTH = 8;
// An IBAN and a card number have fixed group lengths, so they are joined across cells and lines.
const WIDE_SEPARATOR = `(?:\\s{1,3}|${SEPARATOR})`;
const IBAN = `[a-z]{2}\\d\\d(?:${WIDE_SEPARATOR}[\\da-z]{4}){1,7}(?:${WIDE_SEPARATOR}[\\da-z]{1,3})?`;
const CARD_NUMBER = '\\d{4}(?:(?:\\s{1,3}\\d{4}){3}|\\s{1,3}\\d{6}\\s{1,3}\\d{5})';
const ACCOUNT_NUMBER_PATTERN = new RegExp(`\\b(?:${IBAN}|${CARD_NUMBER})\\b`, 'gi');
// Without its separators, 1/12/2026 would equal 11/2/2026.
const UNPADDED_DATE_PATTERN = /^(?:\d[./-]\d\d?|\d\d[./-]\d)[./-]\d{4}$/;
const COUNTRY_CODE_LENGTHS = [1, 2, 3];
const DECIMAL_AMOUNT_PATTERN = /(?=\d)(?<!\d[.,]?)\d+(?:[.,'’]\d{3})*[.,]\d\d?(?![.,]?\d)/g;
const GROUP_PATTERN = /[\da-z]+/gi;
const TRUNK_PREFIX = '(0)';

interface NumberSource {
  source: string;
  start: number;
}

/**
 * Yields each match of `numberPattern` in `text`, also with its letter prefix, as in "DE 123 456".
 */
function* iterateNumbers(text: string, numberPattern: RegExp): Generator<NumberSource> {
  // Amounts are masked, so that `123456` does not match "1234.56".
  const maskedText = text.replace(DECIMAL_AMOUNT_PATTERN, (amount) => '\n'.repeat(amount.length));
  for (const { 0: source, index: start } of maskedText.matchAll(numberPattern)) {
    yield { source, start };
    // "+49 (0)30" is dialed without the zero.
    if (source.includes(TRUNK_PREFIX)) yield { source: source.replace(TRUNK_PREFIX, '( )'), start };
    const leadingText = text.slice(Math.max(0, start - LETTER_PREFIX_CONTEXT_LENGTH), start);
    const prefix = LETTER_PREFIX_PATTERN.exec(leadingText)?.[0];
    if (prefix) yield { source: prefix + source, start: start - prefix.length };
  }
  for (const { 0: source, index } of text.matchAll(ACCOUNT_NUMBER_PATTERN)) {
    yield { source, start: index };
  }
}

function joinGroups({ source, start }: NumberSource): Token {
  const value = (source.match(GROUP_PATTERN) ?? [])
    .join('')
    .slice(0, MAX_NUMBER_LENGTH)
    .toLowerCase();
  return { value, start, end: start + source.length };
}

function isLongNumber({ value }: Token): boolean {
  return value.length >= MIN_NUMBER_LENGTH;
}

/** Lists each long number of `query` without its separators or `JOINED_NUMBER_MARKER`. */
export function listQueryNumbers(query: string): Token[] {
  // A short word next to a number is ambiguous, so the number is listed with and without it.
  return [NUMBER_PATTERN, LETTERED_NUMBER_PATTERN]
    .flatMap((numberPattern) => [...iterateNumbers(query, numberPattern)])
    .filter(({ source }) => !UNPADDED_DATE_PATTERN.test(source))
    .map(joinGroups)
    .filter(isLongNumber);
}

/**
 * Lists each long number of `text` without its separators, and each suffix of it that starts at a
 * group: a country code or an unrelated number can precede the digits of a query.
 */
export function listLongNumberTokens(text: string): Token[] {
  const tokens: Token[] = [];
  for (const { source, start } of iterateNumbers(text, LETTERED_NUMBER_PATTERN)) {
    if (source.length < MIN_NUMBER_LENGTH) continue;
    const groupOffsets = Array.from(source.matchAll(GROUP_PATTERN), ({ index }) => index);
    // In "+15550100199", no separator marks the end of the country code.
    const hasJoinedCountryCode = text[start - 1] === '+' && /^\d{4}/.test(source);
    for (const index of groupOffsets.concat(hasJoinedCountryCode ? COUNTRY_CODE_LENGTHS : [])) {
      const suffix = source.slice(index, index + 2 * MAX_NUMBER_LENGTH);
      tokens.push(joinGroups({ source: suffix, start: start + index }));
    }
  }
  // A single group is already a token, unless it ends a word such as "RE20240815".
  const isLiteralToken = ({ value, start, end }: Token): boolean =>
    value.length === end - start && !/[\da-z]/i.test(text.charAt(start - 1));
  return tokens
    .filter((token) => isLongNumber(token) && !isLiteralToken(token))
    .map((token) => ({ ...token, value: JOINED_NUMBER_MARKER + token.value }));
}
