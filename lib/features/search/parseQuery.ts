import { findPriceRange, hasSeparator, iterateAmounts } from './amounts';
import { JOINED_NUMBER_MARKER, listQueryNumbers } from './longNumbers';
import { normalizeNumbers } from './normalizeNumbers';
import {
  hasLetterOrDigit,
  isPunctuation,
  listTokens,
  trimPunctuation,
  type TextRange,
  type Token,
} from './tokens';

export const MAX_QUERY_LENGTH = 200;

export interface Phrase {
  /** Token values that must be adjacent and in order. */
  values: readonly string[];
  /** Whether the last value also matches the start of a token. */
  isPrefix: boolean;
}

/** A space-separated word of a query, which matches if any phrase does. The first is as typed. */
export type QueryWord = readonly Phrase[];

/** A number of the query in the form of the index. It stands for each word in its range. */
interface NumberPhrase extends TextRange {
  phrase: Phrase;
}

function createNumberPhrase(value: string, { start, end }: TextRange): NumberPhrase {
  return { phrase: { values: [value], isPrefix: true }, start, end };
}

function listAmountPhrases(query: string): NumberPhrase[] {
  return [...iterateAmounts(query)].flatMap((amount) => {
    const { integer, fraction } = amount;
    const priceRange = findPriceRange(query, amount);
    if (!priceRange && !hasSeparator(amount)) return [];
    const value = priceRange || fraction !== '' ? `${integer}.${fraction}` : integer;
    return createNumberPhrase(value, priceRange ?? amount);
  });
}

function listLongNumberPhrases(query: string): NumberPhrase[] {
  return listQueryNumbers(query).flatMap((token) => [
    createNumberPhrase(token.value, token),
    createNumberPhrase(JOINED_NUMBER_MARKER + token.value, token),
  ]);
}

function containsTokens(range: TextRange, tokens: readonly Token[]): boolean {
  return tokens.every(({ start, end }) => start >= range.start && end <= range.end);
}

/** Drops the "€" of `18,40 €`: the page can have "EUR" or no currency. `5 €` needs it to be specific. */
function dropCurrencyWords(query: string, words: readonly Token[][]): Token[][] {
  const currencyRanges = [...iterateAmounts(query)].filter(hasSeparator).flatMap((amount) => {
    const { start, end } = findPriceRange(query, amount) ?? amount;
    return [
      { start, end: amount.start },
      { start: amount.end, end },
    ];
  });
  return words.filter((tokens) => !currencyRanges.some((range) => containsTokens(range, tokens)));
}

/** Returns the phrase for the compound token of `listDehyphenatedTokens`, if `values` could be one. */
function listCompoundPhrases(values: readonly string[]): Phrase[] {
  const value = values.join('');
  return values.some(isPunctuation) && /\p{L}{2}/u.test(value)
    ? [{ values: [value], isPrefix: true }]
    : [];
}

function splitWords(query: string): Token[][] {
  const words = Array.from(query.matchAll(/\S+/g), ({ 0: source, index }) =>
    listTokens(query, { start: index, end: index + source.length }),
  ).filter((tokens) => tokens.length > 0);
  const trimmedWords = words.map(trimPunctuation).filter((tokens) => tokens.length > 0);
  return trimmedWords.length > 0 ? trimmedWords : words;
}

/** Keeps the first of each group of `items` that are equal as JSON. */
function removeDuplicates<Item>(items: readonly Item[]): Item[] {
  const keys = new Set<string>();
  return items.filter((item) => {
    const key = JSON.stringify(item);
    return !keys.has(key) && keys.add(key);
  });
}

/**
 * Lists the words of `typedQuery` in order. Punctuation inside a word must match, and punctuation
 * around words is ignored unless there is nothing else. The words of one number share its phrases.
 */
export function listQueryWords(typedQuery: string): QueryWord[] {
  const query = typedQuery.slice(0, MAX_QUERY_LENGTH);
  const normalizedQuery = normalizeNumbers(query);
  const numberPhrases = [
    ...listAmountPhrases(normalizedQuery),
    ...listLongNumberPhrases(normalizedQuery),
  ];

  return dropCurrencyWords(normalizedQuery, splitWords(query)).map((tokens) => {
    // A sign, as in `+49` or `2.5%`, is outside its number's range.
    const alphanumericTokens = tokens.filter(({ value }) => hasLetterOrDigit(value));
    const requiredTokens = alphanumericTokens.length > 0 ? alphanumericTokens : tokens;
    const values = tokens.map(({ value }) => value);
    return removeDuplicates([
      { values, isPrefix: true },
      ...listCompoundPhrases(values),
      ...numberPhrases
        .filter((numberPhrase) => containsTokens(numberPhrase, requiredTokens))
        .map(({ phrase }) => phrase),
    ]);
  });
}

/** Lists the distinct words of `query`. */
export function parseQuery(query: string): QueryWord[] {
  return removeDuplicates(listQueryWords(query));
}
