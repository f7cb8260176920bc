import { listAmountTokens } from './amounts';
import { foldText } from './foldText';
import { listDehyphenatedTokens } from './hyphenation';
import { listLongNumberTokens } from './longNumbers';
import { normalizeNumbers } from './normalizeNumbers';
import type { Phrase } from './parseQuery';
import { listTokens, type TextRange, type Token } from './tokens';

const CHARACTER_PATTERN = /\P{M}\p{M}*/gu;
// Group 1 matches complete ASCII words, over any number of lines. The alternative is the rest of a
// line.
const BLOCK_PATTERN = /([ -~\n]*(?:[ \n]|$))|.+/g;
const ASCII_WORD_PATTERN = /^[a-z\d]+$/;
const WORD_INTERIOR_PATTERN = /^[a-z\d]{2}/;
// An upper bound on the length of a derived token's source text.
const MAX_DERIVED_SOURCE_LENGTH = 200;

/** A range of a text that no token crosses. */
interface Block extends TextRange {
  foldedText: string;
  /** True if each character has the same offset in `foldedText` as in the block. */
  isAligned: boolean;
}

export interface PhraseMatch extends TextRange {
  phrase: Phrase;
}

function countLettersAndDigits(text: string): number {
  return text.replace(/[^\p{L}\p{N}]/gu, '').length;
}

/** Returns the offset in `text` at which `prefix`, the start of the value of `token`, ends. */
function getPrefixEnd(text: string, token: Token, prefix: string): number {
  if (prefix.length === token.value.length) return token.end;
  const source = text.slice(token.start, token.end);
  const isAligned = ASCII_WORD_PATTERN.test(token.value) && source.toLowerCase() === token.value;
  if (isAligned) return token.start + prefix.length;

  let remainingCount = countLettersAndDigits(prefix);
  let end = token.start;
  for (const character of source.match(CHARACTER_PATTERN) ?? []) {
    end += character.length;
    remainingCount -= countLettersAndDigits(foldText(character));
    if (remainingCount <= 0) break;
  }
  return end;
}

/** Returns the match of `phrase` that starts at `tokens[firstIndex]`, or null. */
function matchPhrase(
  text: string,
  tokens: readonly Token[],
  firstIndex: number,
  phrase: Phrase,
): PhraseMatch | null {
  const { values, isPrefix } = phrase;
  const firstToken = tokens[firstIndex];
  const lastToken = tokens[firstIndex + values.length - 1];
  const lastValue = values[values.length - 1] ?? '';
  if (!firstToken || !lastToken?.value.startsWith(lastValue)) return null;

  const exactValueCount = isPrefix ? values.length - 1 : values.length;
  for (let index = 0; index < exactValueCount; index++) {
    if (tokens[firstIndex + index]?.value !== values[index]) return null;
  }
  return { phrase, start: firstToken.start, end: getPrefixEnd(text, lastToken, lastValue) };
}

/** Lists the matches of `phrase` that start in `range`. */
function listRangeMatches(text: string, range: TextRange, phrase: Phrase): PhraseMatch[] {
  const tokens = listTokens(text, range, phrase.values.length - 1);
  const matches: PhraseMatch[] = [];
  for (let index = 0; index < tokens.length; index++) {
    const match = matchPhrase(text, tokens, index, phrase);
    if (match) matches.push(match);
  }
  return matches;
}

/** Returns the first block at or after `offset`, or null at the end of `text`. */
function readBlock(text: string, offset: number): Block | null {
  BLOCK_PATTERN.lastIndex = offset;
  const match = BLOCK_PATTERN.exec(text);
  if (!match?.[0]) return null;
  const isAligned = match[1] !== undefined;
  const foldedText = isAligned ? match[0].toLowerCase() : foldText(match[0]);
  return { start: match.index, end: match.index + match[0].length, foldedText, isAligned };
}

/**
 * Lists the matches of `phrase` that start in `block`, and can stop after `maxCount`. Folding and
 * `indexOf` cost far less than tokenizing, so `text` is tokenized only at candidate offsets.
 */
function listBlockMatches(
  text: string,
  block: Block,
  phrase: Phrase,
  maxCount: number,
): PhraseMatch[] {
  const { foldedText, isAligned } = block;
  const firstValue = phrase.values[0] ?? '';
  let offset = foldedText.indexOf(firstValue);
  if (!isAligned) return offset < 0 ? [] : listRangeMatches(text, block, phrase);

  const matches: PhraseMatch[] = [];
  while (offset >= 0 && matches.length < maxCount) {
    if (offset === 0 || !WORD_INTERIOR_PATTERN.test(foldedText.slice(offset - 1, offset + 1))) {
      const start = block.start + offset;
      matches.push(...listRangeMatches(text, { start, end: start + 1 }, phrase));
    }
    offset = foldedText.indexOf(firstValue, offset + 1);
  }
  return matches;
}

/** Lists the matches of `phrases` among the literal tokens of `text`. Can stop after `maxCount`. */
function listLiteralMatches(
  text: string,
  phrases: readonly Phrase[],
  maxCount = Infinity,
): PhraseMatch[] {
  const matches: PhraseMatch[] = [];
  for (let block = readBlock(text, 0); block; block = readBlock(text, block.end)) {
    for (const phrase of phrases) {
      for (const match of listBlockMatches(text, block, phrase, maxCount)) matches.push(match);
    }
    if (matches.length >= maxCount) break;
  }
  return matches;
}

/** Lists the derived tokens of the amounts and long numbers in `text`. */
export function listNumberTokens(text: string): Token[] {
  const normalizedText = normalizeNumbers(text);
  if (!/\d/.test(normalizedText)) return [];
  return listAmountTokens(normalizedText).concat(listLongNumberTokens(normalizedText));
}

function listDerivedMatches(text: string, phrases: readonly Phrase[]): PhraseMatch[] {
  const hasDigit = phrases.some(({ values }) => /\d/.test(values[0] ?? ''));
  return listDehyphenatedTokens(text)
    .concat(hasDigit ? listNumberTokens(text) : [])
    .flatMap((token) => phrases.flatMap((phrase) => matchPhrase(text, [token], 0, phrase) ?? []));
}

/** Lists every match of `phrases` in `text`, unsorted. Matches can overlap. */
export function listPhraseMatches(text: string, phrases: readonly Phrase[]): PhraseMatch[] {
  if (phrases.length === 0) return [];
  return listLiteralMatches(text, phrases).concat(listDerivedMatches(text, phrases));
}

/** Returns the first match of `phrases` in `text`, merged with those that overlap it, or null. */
export function findFirstMatch(text: string, phrases: readonly Phrase[]): TextRange | null {
  const literalMatches = listLiteralMatches(text, phrases, 1);
  const searchedLength = (literalMatches[0]?.end ?? text.length) + MAX_DERIVED_SOURCE_LENGTH;
  const derivedMatches = listDerivedMatches(text.slice(0, searchedLength), phrases);
  return mergeRanges(literalMatches.concat(derivedMatches))[0] ?? null;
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
