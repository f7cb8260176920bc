import type { PageText } from '@/lib/features/extraction/parsedPage';
import { getMedianHeight, sortFromTop } from '@/lib/features/recognition/lineGeometry';

/** The minimum `scale` of a large line. */
export const MIN_LARGE_SCALE = 1.4;

export interface TitleLine {
  /** Without the characters of `DECORATION_PATTERN`. */
  text: string;
  /** The line's height, relative to the page's median. It is 1 if the page has no bounds. */
  scale: number;
}

const MAX_LINE_LENGTH = 160;
const MAX_WRAPPED_HEIGHT_RATIO = 1.35;
const MAX_WRAPPED_LENGTH = 16;

const DECORATION_PATTERN = /[\s*=_~®™©]+|-{2,}|#{2,}/g;

function removeDecoration(text: string): string {
  return text.replace(DECORATION_PATTERN, ' ').trim().slice(0, MAX_LINE_LENGTH);
}

/**
 * Computes the scale of `lines`, and joins each short, large line to an equally large one directly
 * above.
 */
function listMeasuredLines(lines: PageText['lines']): TitleLine[] {
  const medianHeight = getMedianHeight(lines);
  const titleLines: TitleLine[] = [];
  for (const [index, { text, bounds }] of lines.entries()) {
    const scale = medianHeight > 0 ? bounds.height / medianHeight : 1;
    const upperBounds = lines[index - 1]?.bounds;
    const upperLine = titleLines.at(-1);
    const isWrapped =
      upperBounds &&
      upperLine &&
      /\p{L}/u.test(upperLine.text) &&
      Math.min(scale, upperLine.scale) >= MIN_LARGE_SCALE &&
      Math.max(scale / upperLine.scale, upperLine.scale / scale) <= MAX_WRAPPED_HEIGHT_RATIO &&
      Math.max(text.length, upperLine.text.length) <= MAX_WRAPPED_LENGTH &&
      Math.abs(bounds.y - upperBounds.y - upperBounds.height) < bounds.height / 2;
    if (isWrapped) upperLine.text += ` ${text}`;
    else titleLines.push({ text, scale });
  }
  return titleLines;
}

/** Lists the non-empty `lines` top-down, or the lines of `ocrText` if the page has no line bounds. */
export function listTitleLines({ ocrText, lines }: PageText): TitleLine[] {
  const titleLines =
    lines.length > 0
      ? listMeasuredLines(sortFromTop(lines))
      : ocrText.split('\n').map((text) => ({ text, scale: 1 }));
  return titleLines
    .map(({ text, scale }) => ({ text: removeDecoration(text), scale }))
    .filter(({ text }) => text !== '');
}
