import { foldText, isAscii } from './foldText';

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
// The same for lowercase ASCII, and several times faster without a JIT.
const ASCII_TOKEN_PATTERN = /[a-z\d]+|\S/g;

function listFoldedValues(source: string): string[] {
  const foldedSource = foldText(source);
  // Folding can split a token: "½" becomes "1⁄2".
  return foldedSource === source ? [source] : (foldedSource.match(TOKEN_PATTERN) ?? []);
}

/**
 * Lists the tokens of `text` that start in `range`, and the next `extraCount`. A token is a word,
 * or one punctuation mark, symbol or character of an unspaced script.
 */
export function listTokens(text: string, range: TextRange, extraCount = 0): Token[] {
  const tokens: Token[] = [];
  let remainingCount = extraCount;
  let end = range.start;
  while (end < range.end || remainingCount > 0) {
    TOKEN_PATTERN.lastIndex = end;
    const match = TOKEN_PATTERN.exec(text);
    if (!match) break;
    if (match.index >= range.end) {
      if (remainingCount === 0) break;
      remainingCount--;
    }
    end = TOKEN_PATTERN.lastIndex;
    for (const value of listFoldedValues(match[0])) tokens.push({ value, start: match.index, end });
  }
  return tokens;
}

function listLineValues(line: string): string[] {
  if (isAscii(line)) return line.toLowerCase().match(ASCII_TOKEN_PATTERN) ?? [];
  return (line.match(TOKEN_PATTERN) ?? []).flatMap(listFoldedValues);
}

/** Lists the value of each token of `text`. */
export function listTokenValues(text: string): string[] {
  const values: string[] = [];
  for (const line of text.split('\n')) {
    for (const value of listLineValues(line)) values.push(value);
  }
  return values;
}

export function hasLetterOrDigit(text: string): boolean {
  return /[\p{L}\p{N}]/u.test(text);
}

export function isPunctuation(tokenValue: string): boolean {
  return /^\p{P}/u.test(tokenValue);
}

export function trimPunctuation(tokens: readonly Token[]): Token[] {
  const wordFlags = tokens.map(({ value }) => !isPunctuation(value));
  return tokens.slice(wordFlags.indexOf(true), wordFlags.lastIndexOf(true) + 1);
}
