import { listDehyphenatedTokens } from './hyphenation';
import { listQueryWords, parseQuery, type QueryWord } from './parseQuery';
import { listPhraseMatches, mergeRanges, type PhraseMatch } from './phraseMatches';
import { createSimilarityTest, createWordPhrase, getSingleValue } from './similarWords';
import { hasLetterOrDigit, listTokenValues, type TextRange } from './tokens';

const MAX_WORD_GAP_LENGTH = 32;

/** Returns the ranges of `text` that match any of `words`, sorted and disjoint. */
export function findWordMatches(text: string, words: readonly QueryWord[]): TextRange[] {
  return mergeRanges(listPhraseMatches(text, words.flat()));
}

/** Returns the ranges of `text` that match any word of `query`, sorted and disjoint. */
export function findMatches(text: string, query: string): TextRange[] {
  return findWordMatches(text, parseQuery(query));
}

/**
 * Returns `findMatches(text, query)`, plus the words of `text` that are similar to a query word.
 */
export function findSimilarMatches(text: string, query: string): TextRange[] {
  const words = parseQuery(query);
  const isSimilar = createSimilarityTest(words.flatMap((word) => getSingleValue(word) ?? []));
  const dehyphenatedValues = listDehyphenatedTokens(text).map(({ value }) => value);
  const values = new Set(listTokenValues(text).concat(dehyphenatedValues));
  return findWordMatches(text, [...words, [...values].filter(isSimilar).map(createWordPhrase)]);
}

/** Extends each of `runs` by a match of `word` that follows it without a letter or digit between. */
function extendRuns(text: string, runs: readonly PhraseMatch[], word: QueryWord): PhraseMatch[] {
  const runsByEnd = new Map(runs.map((run) => [run.end, run]));
  const extendedRuns = listPhraseMatches(text, word).flatMap((match) => {
    for (let end = match.start; end > match.start - MAX_WORD_GAP_LENGTH; end--) {
      const run = runsByEnd.get(end);
      if (run) return { ...match, start: run.start };
      if (hasLetterOrDigit(text.charAt(end - 1))) break;
    }
    return [];
  });
  // The match of a number that was typed as several words covers each of them.
  return extendedRuns.concat(runs.filter(({ phrase }) => word.includes(phrase)));
}

/** Returns the sorted, disjoint ranges of `text` that match the words of `query` consecutively. */
export function findPhraseMatches(text: string, query: string): TextRange[] {
  const [firstWord = [], ...otherWords] = listQueryWords(query);
  let runs = listPhraseMatches(text, firstWord);
  for (const word of otherWords) {
    if (runs.length > 0) runs = extendRuns(text, runs, word);
  }
  return mergeRanges(runs);
}
