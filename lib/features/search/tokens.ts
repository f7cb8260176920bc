import { foldText } from './foldText';

/** Offsets in UTF-16 code units. `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

/** `value` is folded. The range refers to the text before folding. */
export interface Token extends TextRange {
  value: string;
}

// Thai, Lao, Myanmar, Khmer, kana, Han and Hangul. Their words are not delimited by spaces, so each
// character is a token and a substring is a phrase.
const UNSPACED_SCRIPTS =
  '\\u0e00-\\u0eff\\u1000-\\u109f\\u1780-\\u17ff\\u2e80-\\u9fff\\uac00-\\ud7a3\\uf900-\\ufaff' +
  '\\uff66-\\uff9d\\u{20000}-\\u{3ffff}';
const WORD_CHARACTER = `(?![${UNSPACED_SCRIPTS}])[\\p{L}\\p{N}]`;
const WORD = `(?:${WORD_CHARACTER}[\\p{M}\\p{Cf}]*)+`;
// U+FF9E and U+FF9F, the half-width voicing marks, are classified as letters.
const SINGLE_CHARACTER = '[\\p{L}\\p{N}\\p{P}\\p{S}][\\p{M}\\uff9e\\uff9f]*';
const TOKEN_PATTERN = new RegExp(`${WORD}|${SINGLE_CHARACTER}`, 'gu');

/** Yields each word, and each punctuation mark, symbol and unspaced-script character by itself. */
export function* iterateTokens(text: string): Generator<Token> {
  for (const { 0: source, index: start } of text.matchAll(TOKEN_PATTERN)) {
    const end = start + source.length;
    const foldedSource = foldText(source);
    // Folding can split a token: "½" becomes "1⁄2".
    const values = foldedSource === source ? [source] : (foldedSource.match(TOKEN_PATTERN) ?? []);
    for (const value of values) yield { value, start, end };
  }
}

export function listTokenValues(text: string): string[] {
  return Array.from(iterateTokens(text), (token) => token.value);
}

export function isPunctuation(tokenValue: string): boolean {
  return /^\p{P}/u.test(tokenValue);
}
