import type { RecognizedLine } from '@/lib/services/textRecognizer';

import { getMedianHeight, getRight, type TextLine } from './lineGeometry';

// Relative to the smaller line's width and height.
const MIN_OVERLAP_RATIO = 0.5;
// A watermark's bounds cover unrelated lines.
const MAX_HEIGHT_RATIO = 3;
const MAX_BAND_COUNT = 2000;

/** The overlapping lines of both readings. Engines split a row into lines differently. */
export interface LineGroup<Line> {
  embeddedLines: Line[];
  ocrLines: RecognizedLine[];
}

function isSameArea({ bounds: first }: TextLine, { bounds: second }: TextLine): boolean {
  const width = Math.min(getRight(first), getRight(second)) - Math.max(first.x, second.x);
  const height =
    Math.min(first.y + first.height, second.y + second.height) - Math.max(first.y, second.y);
  const minHeight = Math.min(first.height, second.height);
  return (
    width >= MIN_OVERLAP_RATIO * Math.min(first.width, second.width) &&
    height >= MIN_OVERLAP_RATIO * minHeight &&
    Math.max(first.height, second.height) <= MAX_HEIGHT_RATIO * minHeight
  );
}

/** Indexes `lines` by horizontal bands, so that a look-up compares only the lines of its row. */
function createOverlapFinder(lines: readonly TextLine[]): (line: TextLine) => TextLine[] {
  const bottom = Math.max(1, ...lines.map(({ bounds }) => bounds.y + bounds.height));
  const bandHeight = Math.max(getMedianHeight(lines), bottom / MAX_BAND_COUNT);
  const bands = Array.from({ length: Math.floor(bottom / bandHeight) + 1 }, (): TextLine[] => []);
  const listBands = ({ bounds: { y, height } }: TextLine): TextLine[][] =>
    bands.slice(Math.max(0, Math.floor(y / bandHeight)), Math.floor((y + height) / bandHeight) + 1);

  for (const line of lines) {
    for (const band of listBands(line)) band.push(line);
  }
  return (line) => [...new Set(listBands(line).flat())].filter((other) => isSameArea(line, other));
}

/**
 * Groups `embeddedLines` and `ocrLines` into the connected components of their overlaps. Lines keep
 * their order within a group.
 */
export function groupLines<Line extends TextLine>(
  embeddedLines: readonly Line[],
  ocrLines: readonly RecognizedLine[],
): LineGroup<Line>[] {
  const findOverlappingLines = createOverlapFinder(embeddedLines);
  const neighbors = new Map<TextLine, TextLine[]>(embeddedLines.map((line) => [line, []]));
  for (const ocrLine of ocrLines) {
    const overlappingLines = findOverlappingLines(ocrLine);
    neighbors.set(ocrLine, overlappingLines);
    for (const line of overlappingLines) neighbors.get(line)?.push(ocrLine);
  }

  const groupsByLine = new Map<TextLine, LineGroup<Line>>();
  for (const firstLine of neighbors.keys()) {
    if (groupsByLine.has(firstLine)) continue;
    const group = { embeddedLines: [], ocrLines: [] };
    // Iterating a set also visits the elements that are added during the iteration.
    const connectedLines = new Set([firstLine]);
    for (const line of connectedLines) {
      groupsByLine.set(line, group);
      for (const neighbor of neighbors.get(line) ?? []) connectedLines.add(neighbor);
    }
  }
  for (const line of embeddedLines) groupsByLine.get(line)?.embeddedLines.push(line);
  for (const line of ocrLines) groupsByLine.get(line)?.ocrLines.push(line);
  return [...new Set(groupsByLine.values())];
}
