import type { Rectangle } from '@/lib/services/geometry';

import { diffWords } from './diffWords';
import { isNoise } from './fragments';
import { getEnclosingBounds, getRight, type MergedLine, type TextLine } from './lineGeometry';
import { countAlphanumerics, getComparisonKey, getSimilarity, splitAtSpaces } from './words';

const LIGATURE_PATTERNS = [/ff[il]?|f[il]/g, /ff[il]?|f[ilt]|t[it]/g];
const MAX_FRAGMENT_COUNT = 40;
// Kerning can keep two spaced letters together. "A or B is" and "x = f (y)" are not spaced.
const MIN_SINGLE_LETTER_COUNT = 3;
const MIN_SINGLE_LETTER_RATIO = 0.6;
const SPACED_LETTERS_PATTERN = /(?:^| )(?:\S ){3,}\S(?= |$)/g;

// A misreading such as "fiir" for "für" is also longer than the embedded word.
const MIN_ADDED_LENGTH = 2;
const MIN_ADDED_LENGTH_RATIO = 1.5;
const MIN_MISREADING_SIMILARITY = 0.4;
const LEADER_PATTERN = /\.{4}|…/;
const FIELD_BORDER_PATTERN = /^(?:[|_…]+|\.{2,})|(?:[|_…]+|\.{2,})$/g;

interface Word {
  text: string;
  key: string;
}

interface PositionedWord extends Word {
  lineIndex: number;
}

/** True if the OCR word with `key` may be added where the text layer has no word. */
export type CanAddWord = (key: string) => boolean;

function listWords(text: string): Word[] {
  return splitAtSpaces(text).map((word) => ({ text: word, key: getComparisonKey(word) }));
}

function joinKeys(words: readonly Word[]): string {
  return words.map((word) => word.key).join('');
}

function joinTexts(words: readonly Word[], separator = ' '): string {
  return words.map((word) => word.text).join(separator);
}

/**
 * True if `words` are mostly single letters of one line. Table cells are numbers or separate lines.
 */
function isLetterSpaced(words: readonly PositionedWord[]): boolean {
  const singleLetterCount = words.filter(({ text, key }) => text.length === 1 && key !== '').length;
  return (
    singleLetterCount >= MIN_SINGLE_LETTER_COUNT &&
    singleLetterCount > MIN_SINGLE_LETTER_RATIO * words.length &&
    words[0]?.lineIndex === words.at(-1)?.lineIndex &&
    /\D/.test(joinKeys(words))
  );
}

/**
 * Joins letter-spaced `words` ("I N V O I C E") and restores ligatures ("o ce") from `ocrWords`.
 */
function repairWords(
  words: readonly PositionedWord[],
  ocrWords: readonly Word[],
): PositionedWord[] {
  const ocrWordsByDamagedKey = new Map<string, Word>();
  for (const word of ocrWords) {
    const keys = LIGATURE_PATTERNS.map((pattern) => word.key.replace(pattern, ''));
    for (const key of [...keys, word.key]) if (key !== '') ocrWordsByDamagedKey.set(key, word);
  }

  const areAllSpaced = isLetterSpaced(words);
  const repairedWords: PositionedWord[] = [];
  let nextIndex = 0;
  for (const [startIndex, word] of words.entries()) {
    if (startIndex < nextIndex) continue;
    let repairedWord = word;
    let key = '';
    const candidates =
      word.key === '' ? [] : words.slice(startIndex, startIndex + MAX_FRAGMENT_COUNT);
    for (const [offset, fragment] of candidates.entries()) {
      key += fragment.key;
      const ocrWord = fragment.key !== '' && ocrWordsByDamagedKey.get(key);
      if (!ocrWord) continue;
      const fragments = candidates.slice(0, offset + 1);
      const lacksLigature = key !== ocrWord.key;
      if (!lacksLigature && !areAllSpaced && !isLetterSpaced(fragments)) continue;
      // Spaced letters keep their accents, which OCR can lose.
      const text = lacksLigature ? ocrWord.text : joinTexts(fragments, '');
      repairedWord = { text, key: ocrWord.key, lineIndex: word.lineIndex };
      nextIndex = startIndex + offset + 1;
    }
    repairedWords.push(repairedWord);
  }
  return repairedWords;
}

/** Lists the `ocrWords` that are not a reading of `words`, such as the value in a form's field. */
function listAddedWords(words: readonly Word[], ocrWords: readonly Word[]): Word[] {
  const key = joinKeys(words);
  const ocrKey = joinKeys(ocrWords);
  const isLonger = ocrKey.length >= MIN_ADDED_LENGTH + MIN_ADDED_LENGTH_RATIO * key.length;
  if (!isLonger && !(key === '' && /^[1-9]$/.test(ocrKey))) return [];
  const addedWords = ocrWords
    .filter((word) => countAlphanumerics(word.text) > 0)
    .filter((word) => key === '' || getSimilarity(word.key, key) < MIN_MISREADING_SIMILARITY)
    .map((word) => ({ ...word, text: word.text.replace(FIELD_BORDER_PATTERN, '') }));
  return isNoise(joinTexts(addedWords)) ? [] : addedWords;
}

/** Widens the line at `index` of a row to the extent of `ocrLines`, but not over its neighbors. */
function widenBounds(
  embeddedLines: readonly TextLine[],
  index: number,
  ocrLines: readonly TextLine[],
): Rectangle {
  const ownLines = embeddedLines.slice(index, index + 1);
  const ownBounds = getEnclosingBounds(ownLines);
  const rowBounds = getEnclosingBounds([...ownLines, ...ocrLines]);
  const x = index === 0 ? rowBounds.x : ownBounds.x;
  const nextX = embeddedLines[index + 1]?.bounds.x ?? getRight(rowBounds);
  return { ...rowBounds, x, width: Math.max(nextX, getRight(ownBounds)) - x };
}

/** Joins the spaced letters of `text`, so that search finds the word if OCR also read it spaced. */
function collapseSpacedLetters(text: string): string {
  return text.replace(SPACED_LETTERS_PATTERN, (letters) => ` ${letters.replaceAll(' ', '')}`);
}

function getWordsKey(text: string): string {
  return splitAtSpaces(text).map(getComparisonKey).filter(Boolean).join(' ');
}

/**
 * Returns `line` with `alternateText` set to the `readings` whose words differ from `line.text`.
 */
export function addAlternateText<Line extends MergedLine>(
  line: Line,
  readings: readonly string[],
): Line {
  const differentReadings = [...readings, collapseSpacedLetters(line.text).trim()].filter(
    (reading) => reading !== '' && reading !== line.text,
  );
  if (differentReadings.length === 0) return line;
  const key = getWordsKey(line.text);
  const alternateTexts = new Set(
    differentReadings.filter((reading) => getWordsKey(reading) !== key),
  );
  return alternateTexts.size > 0
    ? { ...line, alternateText: [...alternateTexts].join('\n') }
    : line;
}

/**
 * Merges `ocrLines` word by word into `embeddedLines`, a similar reading of the same area. An
 * embedded word is kept unless it is damaged.
 */
export function mergeWords<Line extends MergedLine>(
  embeddedLines: readonly Line[],
  ocrLines: readonly TextLine[],
  canAddWord: CanAddWord,
): Line[] {
  const embeddedWords = embeddedLines.flatMap(({ text }, lineIndex) =>
    listWords(text).map((word) => ({ ...word, lineIndex })),
  );
  const ocrWords = ocrLines.flatMap((line) => listWords(line.text));
  const embeddedKeys = new Set(embeddedWords.map((word) => word.key));
  const hasLeader = LEADER_PATTERN.test(joinTexts(embeddedWords, ''));
  // OCR reads a row of dots as lowercase letters.
  const isLeaderReading = (text: string): boolean => hasLeader && !/[\p{Lu}\d]/u.test(text);
  const readings = embeddedLines.map(() => ({
    shownWords: [] as Word[],
    ocrWords: [] as Word[],
    hasAddedWords: false,
  }));

  let lineIndex = 0;
  for (const { isEqual, firstWords, secondWords } of diffWords(embeddedWords, ocrWords)) {
    const words = isEqual ? firstWords : repairWords(firstWords, secondWords);
    for (const word of words) readings[word.lineIndex]?.shownWords.push(word);
    lineIndex = words[0]?.lineIndex ?? lineIndex;
    const reading = readings[lineIndex];
    if (!reading) continue;

    reading.ocrWords.push(...secondWords);
    const addedWords = (isEqual ? [] : listAddedWords(words, secondWords)).filter(
      ({ text, key }) => !embeddedKeys.has(key) && !isLeaderReading(text) && canAddWord(key),
    );
    reading.shownWords.push(...addedWords);
    reading.hasAddedWords ||= addedWords.length > 0;
    lineIndex = words.at(-1)?.lineIndex ?? lineIndex;
  }

  return embeddedLines.flatMap((line, index) => {
    const { shownWords = [], ocrWords: lineOcrWords = [], hasAddedWords } = readings[index] ?? {};
    if (shownWords.length === 0) return [];
    const text = joinTexts(shownWords);
    const isUnchanged = text === splitAtSpaces(line.text).join(' ');
    const bounds = hasAddedWords ? widenBounds(embeddedLines, index, ocrLines) : line.bounds;
    const otherReadings = [joinTexts(lineOcrWords), hasAddedWords ? '' : line.text];
    return addAlternateText(isUnchanged ? line : { ...line, text, bounds }, otherReadings);
  });
}
