import { foldText } from './foldText';
import { parseQuery, type Phrase } from './parseQuery';
import { iterateTokens, type TextRange, type Token } from './tokens';

const CHARACTER_PATTERN = /\P{M}\p{M}*/gu;

/** Returns the offset in `text` at which the first `prefixLength` folded units of `token` end. */
function getPrefixEnd(text: string, token: Token, prefixLength: number): number {
  if (prefixLength === token.value.length) return token.end;
  let prefix = '';
  for (const character of text.slice(token.start, token.end).match(CHARACTER_PATTERN) ?? []) {
    prefix += character;
    if (foldText(prefix).length >= prefixLength) break;
  }
  return token.start + prefix.length;
}

/** Returns the range of `phrase` if it ends at the last of `tokens`, or null. */
function matchPhraseAtEnd(text: string, tokens: Token[], phrase: Phrase): TextRange | null {
  const firstIndex = tokens.length - phrase.length;
  const firstToken = tokens[firstIndex];
  const lastToken = tokens[tokens.length - 1];
  const prefix = phrase[phrase.length - 1] ?? '';
  if (!firstToken || !lastToken?.value.startsWith(prefix)) return null;

  const isMatch = phrase
    .slice(0, -1)
    .every((value, index) => tokens[firstIndex + index]?.value === value);
  if (!isMatch) return null;
  return { start: firstToken.start, end: getPrefixEnd(text, lastToken, prefix.length) };
}

/** Yields the matches of any of `phrases`, and tokenizes only as much of `text` as is consumed. */
export function* iterateMatches(text: string, phrases: readonly Phrase[]): Generator<TextRange> {
  const tokens: Token[] = [];
  for (const token of iterateTokens(text)) {
    tokens.push(token);
    for (const phrase of phrases) {
      const range = matchPhraseAtEnd(text, tokens, phrase);
      if (range) yield range;
    }
  }
}

/** Returns the ranges of `text` that search matches for any word of `query`, sorted and disjoint. */
export function findMatches(text: string, query: string): TextRange[] {
  const phrases = parseQuery(query);
  if (phrases.length === 0) return [];

  const ranges = [...iterateMatches(text, phrases)].sort(
    (first, second) => first.start - second.start,
  );
  const mergedRanges: TextRange[] = [];
  for (const range of ranges) {
    const previousRange = mergedRanges[mergedRanges.length - 1];
    if (previousRange && range.start < previousRange.end) {
      previousRange.end = Math.max(previousRange.end, range.end);
    } else {
      mergedRanges.push(range);
    }
  }
  return mergedRanges;
}
