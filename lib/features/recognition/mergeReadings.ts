import type { RecognizedLine } from '@/lib/services/textRecognizer';

import { arrangeInFileOrder } from './fileOrder';
import { hasLabel, isFragment, isNoise } from './fragments';
import { sortFromLeft, type MergedLine, type TextLine } from './lineGeometry';
import { groupLines, type LineGroup } from './lineGroups';
import { addAlternateText, mergeWords } from './mergeWords';
import { arrangeLines, type ArrangedLine } from './readingOrder';
import { getComparisonKey, getSimilarity, hasNonLatinScript, splitAtSpaces } from './words';
import { createWrongScriptTest, type ReadingPair } from './wrongScript';

// The minimum OCR confidence to index a line, to add it, to override embedded text, and to accept
// it on a page in a script that the engine does not support.
const MIN_ALTERNATE_CONFIDENCE = 0.5;
const MIN_ADDED_CONFIDENCE = 0.65;
const MIN_OVERRIDE_CONFIDENCE = 0.8;
const MIN_CERTAIN_CONFIDENCE = 0.88;

const MIN_SIMILARITY = 0.4;
// A shorter line can differ entirely by misreading, as "10.00" does from "IO.OO".
const MIN_OVERRIDE_LENGTH = 6;
// Glyph ids yield one wrong character for each correct one.
const MAX_GARBLED_LENGTH_RATIO = 1.6;
const MIN_DUPLICATE_RATIO = 0.6;

/** How a group's two readings relate. */
type Relation =
  | 'equal'
  | 'similar'
  /** The embedded text is in a script that OCR did not read. */
  | 'foreign'
  /** OCR is confident of different text of a similar length. */
  | 'garbled'
  /** Like `garbled`, but short enough to be a misreading. */
  | 'ambiguous'
  /** OCR is confident of different text of a different length. */
  | 'unrelated'
  | 'lowConfidence';

interface IndexedLine extends MergedLine {
  /** The position in the file's order. */
  fileIndex: number;
}

interface ComparedGroup extends LineGroup<IndexedLine> {
  relation: Relation;
}

/** One font of a page can lack its Unicode map while the others have theirs. */
interface LayerDamage {
  hasGarbledLine: boolean;
  /** True if most of the text is garbled. */
  isLayerGarbled: boolean;
}

/** Returns the lowest confidence of `lines`. A missing one counts as `MIN_OVERRIDE_CONFIDENCE`. */
function getConfidence(lines: readonly RecognizedLine[]): number {
  return Math.min(...lines.map((line) => line.confidence ?? MIN_OVERRIDE_CONFIDENCE));
}

function joinLines(lines: readonly TextLine[]): string {
  return lines.map((line) => line.text).join(' ');
}

function listKeys(lines: readonly TextLine[]): string[] {
  return splitAtSpaces(joinLines(lines)).map(getComparisonKey);
}

function joinReadings({ embeddedLines, ocrLines }: LineGroup<TextLine>): ReadingPair {
  return { embeddedText: joinLines(embeddedLines), ocrText: joinLines(ocrLines) };
}

function compareReadings(group: LineGroup<TextLine>): Relation {
  const { embeddedText, ocrText } = joinReadings(group);
  if (embeddedText === ocrText) return 'equal';

  const embeddedKey = getComparisonKey(embeddedText);
  const ocrKey = getComparisonKey(ocrText);
  const isSimilar = getSimilarity(embeddedKey, ocrKey) >= MIN_SIMILARITY;
  if (hasNonLatinScript(embeddedText) && !(isSimilar && hasNonLatinScript(ocrText))) {
    return 'foreign';
  }
  if (isSimilar) return 'similar';

  const isConfident = getConfidence(group.ocrLines) >= MIN_OVERRIDE_CONFIDENCE;
  if (!isConfident) return 'lowConfidence';
  if (ocrKey.length < MIN_OVERRIDE_LENGTH) {
    return ocrText.length === embeddedText.length ? 'ambiguous' : 'lowConfidence';
  }
  const lengthRatio = ocrKey.length / embeddedKey.length;
  return Math.max(lengthRatio, 1 / lengthRatio) <= MAX_GARBLED_LENGTH_RATIO
    ? 'garbled'
    : 'unrelated';
}

function compareGroups(groups: readonly LineGroup<IndexedLine>[]): ComparedGroup[] {
  const hasWrongScript = createWrongScriptTest(
    groups
      .filter(({ ocrLines }) => getConfidence(ocrLines) >= MIN_CERTAIN_CONFIDENCE)
      .map(joinReadings),
  );
  return groups.map((group) => {
    const relation = compareReadings(group);
    const isWronglyMapped = relation === 'foreign' && hasWrongScript(joinReadings(group));
    return { ...group, relation: isWronglyMapped ? 'garbled' : relation };
  });
}

/** Counts, by key, the embedded words of `groups` that OCR did not read at the same position. */
function countUnmatchedWords(groups: readonly LineGroup<TextLine>[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const { embeddedLines, ocrLines } of groups) {
    const ocrKeys = new Set(listKeys(ocrLines));
    for (const key of listKeys(embeddedLines)) {
      if (!ocrKeys.has(key)) counts.set(key, (counts.get(key) ?? 0) + 1);
    }
  }
  return counts;
}

/**
 * True if most of `line` is in `unmatchedCounts`, which is then decremented. A PDF's invisible OCR
 * layer is often offset from the printed text.
 */
function isDuplicate(line: TextLine, unmatchedCounts: Map<string, number>): boolean {
  const keys = listKeys([line]);
  const knownKeys = keys.filter((key) => (unmatchedCounts.get(key) ?? 0) > 0);
  if (knownKeys.join('').length < MIN_DUPLICATE_RATIO * keys.join('').length) return false;
  for (const key of knownKeys) unmatchedCounts.set(key, (unmatchedCounts.get(key) ?? 0) - 1);
  return true;
}

function keepEmbeddedLines(
  { embeddedLines, ocrLines }: ComparedGroup,
  minConfidence: number,
): IndexedLine[] {
  const ocrText = getConfidence(ocrLines) >= minConfidence ? joinLines(ocrLines) : '';
  return embeddedLines.map((line, index) => addAlternateText(line, index === 0 ? [ocrText] : []));
}

function indexOcrLines({ embeddedLines, ocrLines }: ComparedGroup): IndexedLine[] {
  /** The line's index in the file's order. */
  const fileIndex = embeddedLines[0]?.fileIndex ?? 0;
  return sortFromLeft(ocrLines).map((line) => ({ ...line, fileIndex }));
}

function keepOcrLines(group: ComparedGroup): IndexedLine[] {
  const embeddedText = joinLines(group.embeddedLines);
  return indexOcrLines(group).map((line, index) =>
    addAlternateText(line, index === 0 ? [embeddedText] : []),
  );
}

function mergeGroup(
  group: ComparedGroup,
  { isLayerGarbled, hasGarbledLine }: LayerDamage,
  unmatchedCounts: ReadonlyMap<string, number>,
): IndexedLine[] {
  const { embeddedLines, ocrLines } = group;
  switch (group.relation) {
    case 'equal':
      return keepEmbeddedLines(group, 1);
    case 'foreign':
      return keepEmbeddedLines(group, MIN_CERTAIN_CONFIDENCE);
    case 'garbled':
      return keepOcrLines(group);
    case 'unrelated':
      return isLayerGarbled ? keepOcrLines(group) : [...embeddedLines, ...indexOcrLines(group)];
    case 'ambiguous':
      return hasGarbledLine
        ? keepOcrLines(group)
        : keepEmbeddedLines(group, MIN_ALTERNATE_CONFIDENCE);
    case 'lowConfidence':
      return isLayerGarbled
        ? keepOcrLines(group)
        : keepEmbeddedLines(group, MIN_ALTERNATE_CONFIDENCE);
    case 'similar': {
      const confidence = getConfidence(ocrLines);
      const canAddWord = (key: string): boolean =>
        confidence >= MIN_ADDED_CONFIDENCE && !unmatchedCounts.has(key);
      return mergeWords(sortFromLeft(embeddedLines), sortFromLeft(ocrLines), canAddWord);
    }
  }
}

/** False if `line` is likely OCR output for a picture, a code or an unsupported script. */
function isPlausibleLine(
  line: RecognizedLine,
  pageLines: readonly TextLine[],
  hasForeignScript: boolean,
): boolean {
  if (isNoise(line.text) || (isFragment(line.text) && !hasLabel(line, pageLines))) return false;
  const { length } = getComparisonKey(line.text);
  const needsCertainty = hasForeignScript || length <= 2;
  const minConfidence = needsCertainty ? MIN_CERTAIN_CONFIDENCE : MIN_ADDED_CONFIDENCE;
  return length > 0 && getConfidence([line]) >= minConfidence;
}

/**
 * Returns the better reading of each line once, and the lines that only one reading has.
 * `embeddedLines` are in the file's order. All bounds are in pixels of one image.
 */
export function mergeReadings(
  embeddedLines: readonly TextLine[],
  ocrLines: readonly RecognizedLine[],
): ArrangedLine<MergedLine>[] {
  const allGroups = groupLines(
    embeddedLines.map((line, fileIndex) => ({ ...line, fileIndex })),
    ocrLines,
  );
  const groups = compareGroups(allGroups.filter((group) => group.embeddedLines.length > 0));
  const measureOcrLength = (...relations: Relation[]): number =>
    joinLines(groups.flatMap((group) => (relations.includes(group.relation) ? group.ocrLines : [])))
      .length;
  const isLayerGarbled =
    measureOcrLength('garbled') > measureOcrLength('equal', 'similar', 'foreign');
  const layerDamage = { isLayerGarbled, hasGarbledLine: measureOcrLength('garbled') > 0 };
  const hasForeignScript =
    measureOcrLength('foreign') > measureOcrLength('equal', 'similar', 'garbled');
  const unmatchedCounts = countUnmatchedWords(
    groups.filter(({ relation }) => relation !== 'equal'),
  );

  const mergedLines = groups
    .flatMap((group) => {
      if (group.ocrLines.length > 0) return mergeGroup(group, layerDamage, unmatchedCounts);
      return isLayerGarbled ? [] : keepEmbeddedLines(group, 1);
    })
    .sort((first, second) => first.fileIndex - second.fileIndex);
  const ocrOnlyLines = allGroups
    .flatMap((group) => (group.embeddedLines.length === 0 ? group.ocrLines : []))
    .filter((line) => isLayerGarbled || !isDuplicate(line, unmatchedCounts));
  const pageLines = [...mergedLines, ...ocrOnlyLines];
  const addedLines = ocrOnlyLines.filter((line) =>
    isPlausibleLine(line, pageLines, hasForeignScript),
  );

  // A scan with a typed footer is ordered like any other scan, and keeps its low-confidence lines.
  const isScan = joinLines(addedLines).length > joinLines(mergedLines).length;
  if (!isScan) return arrangeInFileOrder<MergedLine>(mergedLines, addedLines);
  return arrangeLines(pageLines);
}
