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

/** A space-separated query word, which matches if any phrase does. Phrase 0 is the typed form. */
export type QueryWord = readonly Phrase[];

/** A number of the query in its indexed form. `phrase` is added to each word in the range. */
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

/**
 * Removes from `words` the currency of each amount in `query` that has a separator: for `18,40 €`,
 * the page can have "EUR" or no currency. `5 €` keeps it, because `5` alone is too unspecific.
 */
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

/** Removes each of `items` whose JSON equals that of an earlier one. */
function removeDuplicates<Item>(items: readonly Item[]): Item[] {
  const itemsByJson = new Map<string, Item>();
  for (const item of items) {
    const json = JSON.stringify(item);
    if (!itemsByJson.has(json)) itemsByJson.set(json, item);
  }
  return [...itemsByJson.values()];
}

/**
 * Lists the words of `typedQuery` in order. Punctuation inside a word must match, and surrounding
 * punctuation is ignored unless the query has only punctuation. The words of one number share its
 * phrases.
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
