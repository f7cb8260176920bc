import { isPunctuation, listTokenValues } from './tokens';

export const MAX_QUERY_LENGTH = 200;

/** Token values that must be adjacent and in order. The last one matches as a prefix. */
export type Phrase = readonly string[];

function trimPunctuation(phrase: Phrase): Phrase {
  const wordFlags = phrase.map((value) => !isPunctuation(value));
  return phrase.slice(wordFlags.indexOf(true), wordFlags.lastIndexOf(true) + 1);
}

/**
 * Returns one phrase for each space-separated word of `query`. Punctuation inside a word must match.
 * Punctuation around words is ignored, unless `query` holds nothing else.
 */
export function parseQuery(query: string): Phrase[] {
  const words = new Set(query.slice(0, MAX_QUERY_LENGTH).split(/\s+/));
  const phrases = [...words].map(listTokenValues).filter((phrase) => phrase.length > 0);
  const trimmedPhrases = phrases.map(trimPunctuation).filter((phrase) => phrase.length > 0);
  return trimmedPhrases.length > 0 ? trimmedPhrases : phrases;
}
