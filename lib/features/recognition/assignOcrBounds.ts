import type { TextLine } from './lineGeometry';
import { getComparisonKey, listNgrams } from './words';

const NGRAM_LENGTH = 4;
// An n-gram that occurs in more lines does not discriminate, and counting it takes quadratic time.
const MAX_LINES_PER_NGRAM = 8;
const MIN_SHARED_RATIO = 0.3;

function listDistinctNgrams(text: string): string[] {
  return [...new Set(listNgrams(getComparisonKey(text), NGRAM_LENGTH))];
}

/** Returns for each of `texts` the index of the most similar of `ocrLines`, if there is one. */
function matchByText(
  texts: readonly string[],
  ocrLines: readonly TextLine[],
): (number | undefined)[] {
  const indexesByNgram = new Map<string, number[]>();
  for (const [index, line] of ocrLines.entries()) {
    for (const ngram of listDistinctNgrams(line.text)) {
      const indexes = indexesByNgram.get(ngram);
      if (indexes) indexes.push(index);
      else indexesByNgram.set(ngram, [index]);
    }
  }

  const usedIndexes = new Set<number>();
  return texts.map((text) => {
    const candidateLists = listDistinctNgrams(text)
      .map((ngram) => indexesByNgram.get(ngram) ?? [])
      .filter((indexes) => indexes.length <= MAX_LINES_PER_NGRAM);
    const voteCounts = new Map<number, number>();
    for (const index of candidateLists.flat())
      voteCounts.set(index, (voteCounts.get(index) ?? 0) + 1);
    // Of duplicate lines, the first unused one matches.
    const [bestEntry] = [...voteCounts].sort(
      ([firstIndex, firstCount], [secondIndex, secondCount]) =>
        secondCount - firstCount ||
        Number(usedIndexes.has(firstIndex)) - Number(usedIndexes.has(secondIndex)),
    );
    if (!bestEntry) return undefined;
    const [bestIndex, voteCount] = bestEntry;
    if (voteCount < MIN_SHARED_RATIO * candidateLists.length) return undefined;
    usedIndexes.add(bestIndex);
    return bestIndex;
  });
}

/**
 * Assigns to `texts`, embedded lines stored without bounds, the bounds of `ocrLines`, which are in
 * reading order. A text without a similar OCR line gets the next unmatched one.
 */
export function assignOcrBounds(
  texts: readonly string[],
  ocrLines: readonly TextLine[],
): TextLine[] {
  const matchedIndexes = matchByText(texts, ocrLines);
  const usedIndexes = new Set(matchedIndexes);
  let index = -1;
  return texts.flatMap((text, textIndex) => {
    const isNextUnused = index + 1 < ocrLines.length && !usedIndexes.has(index + 1);
    index = matchedIndexes[textIndex] ?? (isNextUnused ? index + 1 : index);
    const ocrLine = ocrLines[Math.max(0, index)];
    return ocrLine ? { text, bounds: ocrLine.bounds } : [];
  });
}
