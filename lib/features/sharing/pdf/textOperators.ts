import type { Point, Rectangle, Rotation } from '@/lib/services/geometry';

import { ASCENT, DESCENT, UNITS_PER_EM } from './glyphlessFont';
import { formatNumbers } from './pdfSyntax';
import type { TextFont } from './textFont';
import { convertToVisualOrder } from './visualOrder';

/** `bounds` are in points from the top left corner of the paper. */
export interface PdfTextLine {
  text: string;
  bounds: Rectangle;
  /** From upright, left-to-right text. */
  rotation: Rotation;
}

export const INVISIBLE_TEXT_MODE = '3 Tr';
export const FONT_NAME = '/Text';

// PDF readers treat narrower glyphs as overprinted, and split their words.
const MIN_HORIZONTAL_SCALE = 0.5;
// In points. A detector can report a line without any extent.
const MIN_EXTENT = 1;
const CENTER_ABOVE_BASELINE = (ASCENT + DESCENT) / 2 / UNITS_PER_EM;

// In PDF's coordinates, where y points up.
const BASELINE_DIRECTIONS: Record<Rotation, Point> = {
  0: { x: 1, y: 0 },
  90: { x: 0, y: -1 },
  180: { x: -1, y: 0 },
  270: { x: 0, y: 1 },
};

// With the u flag, the surrogate range matches unpaired surrogates only.
const BLANK_PATTERN = /[\s\u0000-\u001f\u007f-\u009f\ud800-\udfff]+/gu;

/** Returns the operators that stretch `text` over `bounds`. */
export function createTextOperators(
  font: TextFont,
  { text, bounds, rotation }: PdfTextLine,
  paperHeight: number,
): string {
  const { operand, width } = font.encodeText(
    convertToVisualOrder(text.replace(BLANK_PATTERN, ' ').trim()),
  );
  if (width === 0) return '';

  const isSideways = rotation % 180 !== 0;
  const length = Math.max(isSideways ? bounds.height : bounds.width, MIN_EXTENT);
  const thickness = Math.max(isSideways ? bounds.width : bounds.height, MIN_EXTENT);
  const fontSize = Math.min(thickness, length / width / MIN_HORIZONTAL_SCALE);
  const { x, y } = BASELINE_DIRECTIONS[rotation];
  const baselineOffset = CENTER_ABOVE_BASELINE * fontSize;
  const originX = bounds.x + bounds.width / 2 - (x * length) / 2 + y * baselineOffset;
  const originY =
    paperHeight - bounds.y - bounds.height / 2 - (y * length) / 2 - x * baselineOffset;
  return (
    `${FONT_NAME} ${formatNumbers(fontSize)} Tf ` +
    `${formatNumbers((100 * length) / width / fontSize)} Tz ` +
    `${formatNumbers(x, y, -y, x, originX, originY)} Tm ` +
    // The space keeps the last word apart from a line that starts where this one ends.
    `${operand} Tj ${font.encodeText(' ').operand} Tj`
  );
}
