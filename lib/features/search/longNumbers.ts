import { DIGIT_GROUP_SPACE as SPACE } from './amounts';
import type { Token } from './tokens';

const MIN_LENGTH = 6;
const MAX_LENGTH = 40;

/**
 * A private-use character that starts each joined number in the index. Only a query of at least
 * `MIN_LENGTH` characters gets it too, so `1020` does not find the row "10 20 30 40".
 */
export const JOINED_NUMBER_MARKER = '\ue001';

const DASH = '[-\\u2010-\\u2013]';
const SEPARATOR = `(?:\\)${DASH}|${SPACE}?(?:${DASH}|[/()])${SPACE}?|${SPACE}|\\.)`;
const NUMBER_PATTERN = new RegExp(`\\d[\\da-z]*(?:${SEPARATOR}[a-z]{0,4}\\d[\\da-z]*)*`, 'gi');
const LETTER_PREFIX_PATTERN = new RegExp(`\\b[a-z]{1,4}${SEPARATOR}?$`, 'i');
const LETTER_PREFIX_CONTEXT_LENGTH = 8;
// Unlike other numbers, an IBAN can have groups without a digit.
const IBAN_PATTERN = new RegExp(
  `\\b[a-z]{2}\\d\\d(?:${SEPARATOR}[\\da-z]{4}){1,7}(?:${SEPARATOR}[\\da-z]{1,3})?\\b`,
  'gi',
);
const DECIMAL_AMOUNT_PATTERN = /(?=\d)(?<!\d[.,]?)\d+(?:[.,'’]\d{3})*[.,]\d\d?(?![.,]?\d)/g;
const GROUP_PATTERN = /[\da-z]+/gi;
const TRUNK_PREFIX = '(0)';

interface NumberSource {
  source: string;
  start: number;
}

/** Yields each run of digit groups, also with the letters before it, as in "DE 123 456". */
function* iterateNumbers(text: string): Generator<NumberSource> {
  // An amount is no part of a longer number, and `123456` must not find "1234.56".
  const maskedText = text.replace(DECIMAL_AMOUNT_PATTERN, (amount) => '\n'.repeat(amount.length));
  for (const { 0: source, index: start } of maskedText.matchAll(NUMBER_PATTERN)) {
    yield { source, start };
    // "+49 (0)30" is dialed without the zero.
    if (source.includes(TRUNK_PREFIX)) yield { source: source.replace(TRUNK_PREFIX, '( )'), start };
    const leadingText = text.slice(Math.max(0, start - LETTER_PREFIX_CONTEXT_LENGTH), start);
    const prefix = LETTER_PREFIX_PATTERN.exec(leadingText)?.[0];
    if (prefix) yield { source: prefix + source, start: start - prefix.length };
  }
  for (const { 0: source, index } of text.matchAll(IBAN_PATTERN)) yield { source, start: index };
}

function joinGroups({ source, start }: NumberSource): Token {
  const value = (source.match(GROUP_PATTERN) ?? []).join('').slice(0, MAX_LENGTH).toLowerCase();
  return { value, start, end: start + source.length };
}

function isLongNumber({ value }: Token): boolean {
  return value.length >= MIN_LENGTH;
}

/** Lists each long number of `query` without its separators, and without the marker. */
export function listQueryNumbers(query: string): Token[] {
  return Array.from(iterateNumbers(query), joinGroups).filter(isLongNumber);
}

/**
 * Lists each long number of `text` without its separators, once from each of its groups on: a
 * country code, or an unrelated number, can precede what the user types.
 */
export function listLongNumberTokens(text: string): Token[] {
  const tokens: Token[] = [];
  for (const { source, start } of iterateNumbers(text)) {
    if (source.length < MIN_LENGTH) continue;
    for (const { index } of source.matchAll(GROUP_PATTERN)) {
      const suffix = source.slice(index, index + 2 * MAX_LENGTH);
      tokens.push(joinGroups({ source: suffix, start: start + index }));
    }
  }
  // A single group is already a token, unless it ends a word such as "RE20240815".
  const isWrittenToken = ({ value, start, end }: Token): boolean =>
    value.length === end - start && !/[a-z]/i.test(text.charAt(start - 1));
  return tokens
    .filter((token) => isLongNumber(token) && !isWrittenToken(token))
    .map((token) => ({ ...token, value: JOINED_NUMBER_MARKER + token.value }));
}
