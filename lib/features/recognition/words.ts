// Chinese, Japanese and Thai have no spaces, so two of their characters count as one word.
const UNSPACED_LETTER = String.raw`[\u0e00-\u0e7f\u3040-\u9fff]`;
const WORD_PATTERN = new RegExp(
  String.raw`${UNSPACED_LETTER}{1,2}|(?:(?!${UNSPACED_LETTER})[\p{L}\p{M}]){2,}`,
  'gu',
);

/** Counts runs of two or more letters. Numbers and symbols are not words. */
export function countWords(text: string): number {
  return text.match(WORD_PATTERN)?.length ?? 0;
}

export function countAlphanumerics(text: string): number {
  return text.match(/[\p{L}\p{M}\p{N}]/gu)?.length ?? 0;
}
