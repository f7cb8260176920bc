import { getCenterY, getMedianHeight, getRight, sortFromTop, type TextLine } from './lineGeometry';
import { arrangeLines, getSeparator, isSameRow, type ArrangedLine } from './readingOrder';
import { countWords } from './words';

const MAX_LABEL_WORD_COUNT = 5;
// The maximum number of lines above an added line that are candidates for its predecessor.
const MAX_CANDIDATE_COUNT = 100;

function isLabelOf(label: TextLine, value: TextLine): boolean {
  return (
    label.bounds.x < value.bounds.x &&
    isSameRow(label, value) &&
    (countWords(label.text) <= MAX_LABEL_WORD_COUNT || /[:?_]$/.test(label.text))
  );
}

/** `candidates` are the lines above and next to `addedLine`, from bottom to top. */
function findPrecedingLine<Line extends TextLine>(
  candidates: readonly Line[],
  addedLine: TextLine,
): Line | undefined {
  const [label] = candidates
    .filter((line) => isLabelOf(line, addedLine))
    .sort((first, second) => second.bounds.x - first.bounds.x);
  if (label) return label;

  const { bounds } = addedLine;
  const [lowestLine] = candidates;
  const isBesideColumn = lowestLine && getCenterY(lowestLine.bounds) > bounds.y - bounds.height / 2;
  if (!isBesideColumn) return lowestLine;
  const lineOfSameColumn = candidates.find(
    (line) => line.bounds.x < getRight(bounds) && getRight(line.bounds) > bounds.x,
  );
  return lineOfSameColumn ?? lowestLine;
}

/** Groups `addedLines` by the one of `fileLines` that they follow, or by undefined for none. */
function groupByPrecedingLine<Line extends TextLine>(
  fileLines: readonly Line[],
  addedLines: readonly Line[],
): Map<Line | undefined, Line[]> {
  const sortedLines = sortFromTop(fileLines);
  const groups = new Map<Line | undefined, Line[]>();
  let endIndex = 0;
  for (const addedLine of sortFromTop(addedLines)) {
    const bottom = addedLine.bounds.y + addedLine.bounds.height;
    const isAboveBottom = (line?: Line): boolean =>
      line !== undefined && getCenterY(line.bounds) < bottom;
    while (isAboveBottom(sortedLines[endIndex])) endIndex++;
    const candidates = sortedLines.slice(Math.max(0, endIndex - MAX_CANDIDATE_COUNT), endIndex);
    const precedingLine = findPrecedingLine(candidates.reverse(), addedLine);
    groups.set(precedingLine, [...(groups.get(precedingLine) ?? []), addedLine]);
  }
  return groups;
}

/**
 * Keeps `fileLines` in the PDF's content order, which reflects its columns. Each of `addedLines` is
 * inserted after its label, or else after the line above it.
 */
export function arrangeInFileOrder<Line extends TextLine>(
  fileLines: readonly Line[],
  addedLines: readonly Line[] = [],
): ArrangedLine<Line>[] {
  const addedGroups = groupByPrecedingLine(fileLines, addedLines);
  const lineHeight = getMedianHeight(fileLines);
  const arrangedLines: ArrangedLine<Line>[] = [];

  function appendLine(line: Line, separator = ''): void {
    const previousLine = arrangedLines.at(-1)?.line;
    arrangedLines.push({
      line,
      separator: previousLine ? separator || getSeparator(previousLine, line, lineHeight) : '',
    });
  }

  function appendAddedLines(precedingLine: Line | undefined): void {
    const group = addedGroups.get(precedingLine);
    if (!group) return;
    for (const { line, separator } of arrangeLines(group)) appendLine(line, separator);
  }

  appendAddedLines(undefined);
  for (const fileLine of fileLines) {
    appendLine(fileLine);
    appendAddedLines(fileLine);
  }
  return arrangedLines;
}
