import type { Page } from '@/lib/features/pages/page';
import type { PageLine } from '@/lib/features/pages/pageTextFields';
import { readEmbeddedText } from '@/lib/features/recognition/recognizePageText';
import type { Rectangle, Rotation } from '@/lib/services/geometry';

import { mapToPaper, type PaperLayout } from './paperLayout';
import type { PdfTextLine } from './pdf/textOperators';

// In fractions of the page, for text without bounds.
const MARGIN = 0.05;
const MAX_ROW_HEIGHT = 0.02;
const MIN_ROW_CHARACTER_COUNT = 80;

const MIN_PERPENDICULAR_RATIO = 1.5;
// Chinese, Japanese and Korean, whose vertical lines run downwards.
const VERTICAL_SCRIPT_PATTERN = /[\u2e80-\ud7a3\u{20000}-\u{3ffff}]/u;

/** Lays out `text` in rows from the top of the page, which keeps it searchable. */
function stackLines(text: string): PageLine[] {
  const texts = text.split('\n').filter((line) => line.trim() !== '');
  const extent = 1 - 2 * MARGIN;
  const rowHeight = Math.min(MAX_ROW_HEIGHT, extent / texts.length);
  return texts.map((line, index) => ({
    text: line,
    bounds: {
      x: MARGIN,
      y: MARGIN + index * rowHeight,
      width: extent * Math.min(1, line.length / MIN_ROW_CHARACTER_COUNT),
      height: 0.8 * rowHeight,
    },
  }));
}

/**
 * Returns `textRotation`, that of most of the page, unless the line's shape is perpendicular to it.
 */
function getLineRotation(
  text: string,
  { width, height }: Rectangle,
  textRotation: number,
): Rotation {
  const isVerticalScript = VERTICAL_SCRIPT_PATTERN.test(text);
  const thicknessRatio = textRotation % 180 === 0 ? height / width : width / height;
  // The bounds of an upright "11" are also higher than wide.
  const isPerpendicular =
    thicknessRatio > MIN_PERPENDICULAR_RATIO && text.length >= (isVerticalScript ? 2 : 3);
  const perpendicularRotation = isVerticalScript || textRotation === 270 ? 90 : 270;
  return ((textRotation + (isPerpendicular ? perpendicularRotation : 0)) % 360) as Rotation;
}

/** Maps the text of `page` to `layout`. Before recognition, that is its embedded text. */
export function layOutTextLines(page: Page, layout: PaperLayout): PdfTextLine[] {
  const embeddedText = page.ocrText === '' ? readEmbeddedText(page) : null;
  const { lines, ocrText } = embeddedText ?? page;
  const hasBounds = lines.length > 0;
  const textRotation = (360 + page.rotation - (page.uprightRotation ?? page.rotation)) % 360;
  return (hasBounds ? lines : stackLines(ocrText)).map(({ text, bounds: pageBounds }) => {
    const bounds = mapToPaper(layout, pageBounds);
    return { text, bounds, rotation: hasBounds ? getLineRotation(text, bounds, textRotation) : 0 };
  });
}
