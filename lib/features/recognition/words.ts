// Chinese, Japanese and Thai have no spaces, so two of their characters count as one word.
const UNSPACED_LETTER = String.raw`[\u0e00-\u0e7f\u3040-\u9fff]`;
const WORD_PATTERN = new RegExp(
  String.raw`${UNSPACED_LETTER}{1,2}|(?:(?!${UNSPACED_LETTER})[\p{L}\p{M}]){2,}`,
  'gu',
);

// The blocks of the scripts from Greek on, without Latin Extended Additional and the symbols.
const NON_LATIN_PATTERN = /[\u0370-\u1cff\u1f00-\u1fff\u2e80-\ud7ff\ufb1d-\ufdff\ufe70-\ufefc]/g;
const MIN_NON_LATIN_RATIO = 0.2;

/** Counts the runs of two or more letters in `text`. Numbers and symbols are not words. */
export function countWords(text: string): number {
  return text.match(WORD_PATTERN)?.length ?? 0;
}

export function countAlphanumerics(text: string): number {
  return text.match(/[\p{L}\p{M}\p{N}]/gu)?.length ?? 0;
}

export function hasNonLatinScript(text: string): boolean {
  const nonLatinCount = text.match(NON_LATIN_PATTERN)?.length ?? 0;
  return nonLatinCount > 0 && nonLatinCount >= MIN_NON_LATIN_RATIO * countAlphanumerics(text);
}

export function splitAtSpaces(text: string): string[] {
  return text.match(/\S+/g) ?? [];
}

/** Returns the letters and digits of `text` without case and accents, for comparing readings. */
export function getComparisonKey(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]+/gu, '');
}

/** Lists each substring of `key` of `length` characters, or `key` itself if it is shorter. */
export function listNgrams(key: string, length: number): string[] {
  if (key.length <= length) return key === '' ? [] : [key];
  return Array.from({ length: key.length - length + 1 }, (_, index) =>
    key.slice(index, index + length),
  );
}

/**
 * Returns the fraction of the bigrams of the shorter of `firstKey` and `secondKey` in the longer.
 */
export function getSimilarity(firstKey: string, secondKey: string): number {
  const [shortKey, longKey] =
    firstKey.length <= secondKey.length ? [firstKey, secondKey] : [secondKey, firstKey];
  if (longKey.includes(shortKey)) return 1;
  const longBigrams = new Set(listNgrams(longKey, 2));
  const shortBigrams = listNgrams(shortKey, 2);
  return shortBigrams.filter((bigram) => longBigrams.has(bigram)).length / shortBigrams.length;
}
