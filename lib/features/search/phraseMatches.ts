import { listAmountTokens } from './amounts';
import { foldText } from './foldText';
import { listDehyphenatedTokens } from './hyphenation';
import { listLongNumberTokens } from './longNumbers';
import { normalizeNumbers } from './normalizeNumbers';
import type { Phrase } from './parseQuery';
import { iterateTokens, type TextRange, type Token } from './tokens';

const CHARACTER_PATTERN = /\P{M}\p{M}*/gu;

export interface PhraseMatch extends TextRange {
  phrase: Phrase;
}

function countLettersAndDigits(text: string): number {
  return text.replace(/[^\p{L}\p{N}]/gu, '').length;
}

/** Returns the offset in `text` at which `prefix`, the start of the value of `token`, ends. */
function getPrefixEnd(text: string, token: Token, prefix: string): number {
  if (prefix.length === token.value.length) return token.end;
  let remainingCount = countLettersAndDigits(prefix);
  let end = token.start;
  for (const character of text.slice(token.start, token.end).match(CHARACTER_PATTERN) ?? []) {
    end += character.length;
    remainingCount -= countLettersAndDigits(foldText(character));
    if (remainingCount <= 0) break;
  }
  return end;
}

/** Returns the match of `phrase` that ends at the last of `tokens`, or null. */
function matchPhraseAtEnd(text: string, tokens: Token[], phrase: Phrase): PhraseMatch | null {
  const { values, isPrefix } = phrase;
  const firstIndex = tokens.length - values.length;
  const firstToken = tokens[firstIndex];
  const lastToken = tokens[tokens.length - 1];
  const lastValue = values[values.length - 1] ?? '';
  if (!firstToken || !lastToken?.value.startsWith(lastValue)) return null;

  const wholeValues = isPrefix ? values.slice(0, -1) : values;
  if (!wholeValues.every((value, index) => tokens[firstIndex + index]?.value === value))
    return null;
  return { phrase, start: firstToken.start, end: getPrefixEnd(text, lastToken, lastValue) };
}

/** Yields the matches among the tokens as written, and reads only as much of `text` as is consumed. */
function* iterateWrittenMatches(text: string, phrases: readonly Phrase[]): Generator<PhraseMatch> {
  const firstValues = phrases.map(({ values }) => values[0] ?? '');
  const maxPhraseLength = Math.max(...phrases.map(({ values }) => values.length));
  const tokens: Token[] = [];
  // A phrase can continue on the next lines, up to this length of `tokens`.
  let requiredTokenCount = 0;

  for (const { 0: line, index } of text.matchAll(/.+/g)) {
    // Folding a whole line costs far less than tokenizing it.
    const foldedLine = foldText(line);
    const hasPhraseStart = firstValues.some((value) => foldedLine.includes(value));
    if (!hasPhraseStart && tokens.length >= requiredTokenCount) continue;

    for (const token of iterateTokens(line, index)) {
      tokens.push(token);
      for (const phrase of phrases) {
        const match = matchPhraseAtEnd(text, tokens, phrase);
        if (match) yield match;
      }
    }
    if (hasPhraseStart) requiredTokenCount = tokens.length + maxPhraseLength - 1;
  }
}

/** Lists the tokens that the index holds for the numbers of `text`, besides those as written. */
export function listNumberTokens(text: string): Token[] {
  const normalizedText = normalizeNumbers(text);
  return listAmountTokens(normalizedText).concat(listLongNumberTokens(normalizedText));
}

function listDerivedMatches(text: string, phrases: readonly Phrase[]): PhraseMatch[] {
  const hasDigit = phrases.some(({ values }) => /\d/.test(values[0] ?? ''));
  return listDehyphenatedTokens(text)
    .concat(hasDigit ? listNumberTokens(text) : [])
    .flatMap((token) => phrases.flatMap((phrase) => matchPhraseAtEnd(text, [token], phrase) ?? []));
}

/** Lists every match of `phrases` in `text`, in no order. Matches can overlap. */
export function listPhraseMatches(text: string, phrases: readonly Phrase[]): PhraseMatch[] {
  if (phrases.length === 0) return [];
  return [...iterateWrittenMatches(text, phrases), ...listDerivedMatches(text, phrases)];
}

/** Returns the earliest match of `phrases` in `text`, the longest of several, or null. */
export function findFirstMatch(text: string, phrases: readonly Phrase[]): TextRange | null {
  const [writtenMatch] = iterateWrittenMatches(text, phrases);
  const matches = listDerivedMatches(text, phrases).concat(writtenMatch ?? []);
  return mergeRanges(matches)[0] ?? null;
}

/** Returns the union of `ranges` as sorted and disjoint ranges. */
export function mergeRanges(ranges: readonly TextRange[]): TextRange[] {
  const mergedRanges: TextRange[] = [];
  for (const { start, end } of [...ranges].sort((first, second) => first.start - second.start)) {
    const previousRange = mergedRanges[mergedRanges.length - 1];
    if (previousRange && start < previousRange.end) {
      previousRange.end = Math.max(previousRange.end, end);
    } else {
      mergedRanges.push({ start, end });
    }
  }
  return mergedRanges;
}
