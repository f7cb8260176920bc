import { mergeReadings } from '@/lib/features/recognition/mergeReadings';
import { joinArrangedLines } from '@/lib/features/recognition/readingOrder';

export const PROSE = [
  'Please keep this page with your records.',
  'It lists what was agreed and who to contact.',
  'The terms apply for one year from this date.',
];
export const SCAN = [
  'Notice of boiler inspection',
  'The chimney will be swept on Thursday morning.',
];

export function createLine(text, rowIndex, { x = 0, width = text.length * 10, ...fields } = {}) {
  const bounds = { x, y: rowIndex * 26, width, height: 20 };
  return { text, bounds, confidence: 0.95, language: null, ...fields };
}

export function createLines(texts, firstRowIndex = 0, options = {}) {
  return texts.map((text, index) => createLine(text, firstRowIndex + index, options));
}

export function mergeToRows(embeddedLines, ocrLines) {
  const arrangedLines = mergeReadings(embeddedLines, ocrLines);
  return {
    rows: joinArrangedLines(arrangedLines).split(/\n+/),
    alternateTexts: arrangedLines.flatMap(({ line }) => line.alternateText ?? []),
  };
}

/** Merges two readings of the first line of a page of prose. */
export function mergeLine(embeddedText, ocrText, ocrFields = {}) {
  const { rows, alternateTexts } = mergeToRows(
    [createLine(embeddedText, 0), ...createLines(PROSE, 1)],
    [createLine(ocrText, 0, ocrFields), ...createLines(PROSE, 1)],
  );
  return { text: rows.slice(0, -PROSE.length).join('\n'), alternateTexts };
}

export function shiftLetters(text) {
  return text.replace(/\S/g, (letter) => String.fromCharCode(letter.charCodeAt(0) - 29));
}
