'worklet';

import type { SkCanvas, SkTypefaceFontProvider } from '@shopify/react-native-skia';

import type { Rectangle } from '@/lib/services/geometry';
import type { CodeItem, DrawingItem, ImageItem, TextItem } from '@/lib/services/pageDrawer';

import type { Context } from './skiaContext';

/** Each character is drawn in the first of `families` that has it, or else in a system font. */
export interface PageFonts {
  provider: SkTypefaceFontProvider;
  families: string[];
}

export type Alignment = 'start' | 'center' | 'right';

/** An item at its final width. All bounds are in pixels from the top left corner of its cell. */
export interface Box {
  height: number;
  lines: { text: string; bounds: Rectangle }[];
  codeBounds: Rectangle | null;
  paint(canvas: SkCanvas): void;
}

export interface MeasuredItem {
  /** The width at which the item neither wraps nor shrinks, up to the row's width. */
  naturalWidth: number;
  layOut(width: number): Box;
}

const LINE_HEIGHT_RATIO = 1.3;
const CODE_CORNER_RADIUS = 28;

function getLeft(alignment: Alignment, freeWidth: number): number {
  return Math.round({ start: 0, center: freeWidth / 2, right: freeWidth }[alignment]);
}

function measureText(
  { Skia, FontWeight, TextAlign, TextDirection, registerResource }: Context,
  fonts: PageFonts,
  { text, fontSize, isBold, color }: TextItem,
  alignment: Alignment,
  maxWidth: number,
): MeasuredItem {
  const isRightToLeft = /^[^\p{L}]*[\u0590-\u08ff]/u.test(text);
  const textAlign = { start: TextAlign.Start, center: TextAlign.Center, right: TextAlign.Right };
  const paragraphStyle = {
    textAlign: textAlign[alignment],
    textDirection: isRightToLeft ? TextDirection.RTL : TextDirection.LTR,
  };
  const builder = Skia.ParagraphBuilder.Make(paragraphStyle, fonts.provider);
  builder.pushStyle({
    color: Skia.Color(color),
    fontFamilies: fonts.families,
    fontSize,
    fontStyle: { weight: isBold ? FontWeight.Bold : FontWeight.Normal },
    heightMultiplier: LINE_HEIGHT_RATIO,
  });
  builder.addText(text);
  const paragraph = registerResource(builder.build(), 'paragraph');
  paragraph.layout(maxWidth);
  return {
    naturalWidth: Math.min(maxWidth, Math.ceil(paragraph.getLongestLine()) + 1),
    layOut(width) {
      paragraph.layout(width);
      // The indexes of the metrics count UTF-16 units, as JavaScript's do.
      const lines = paragraph.getLineMetrics().map((line) => ({
        text: text.slice(line.startIndex, line.endExcludingWhitespaces),
        bounds: {
          x: line.left,
          y: line.baseline - fontSize,
          width: line.width,
          height: LINE_HEIGHT_RATIO * fontSize,
        },
      }));
      const height = Math.ceil(paragraph.getHeight());
      return { height, lines, codeBounds: null, paint: (canvas) => paragraph.paint(canvas, 0, 0) };
    },
  };
}

function measureImage(
  { Skia, FilterMode, MipmapMode, registerResource }: Context,
  { bytes, maxHeight }: ImageItem,
  alignment: Alignment,
  maxWidth: number,
): MeasuredItem | null {
  const image = Skia.Image.MakeImageFromEncoded(
    registerResource(Skia.Data.fromBytes(bytes), 'image data'),
  );
  if (!image) return null;
  registerResource(image, 'image');
  const sourceBounds = { x: 0, y: 0, width: image.width(), height: image.height() };
  const naturalWidth = Math.min(maxWidth, (maxHeight * sourceBounds.width) / sourceBounds.height);
  return {
    naturalWidth,
    layOut(cellWidth) {
      const width = Math.min(naturalWidth, cellWidth);
      const height = Math.ceil((width * sourceBounds.height) / sourceBounds.width);
      const targetBounds = { x: getLeft(alignment, cellWidth - width), y: 0, width, height };
      return {
        height,
        lines: [],
        codeBounds: null,
        paint: (canvas) =>
          canvas.drawImageRectOptions(
            image,
            sourceBounds,
            targetBounds,
            FilterMode.Linear,
            MipmapMode.Linear,
          ),
      };
    },
  };
}

function measureCode(
  { Skia, registerResource }: Context,
  { rows, moduleSize, margin }: CodeItem,
  alignment: Alignment,
): MeasuredItem {
  const width = (rows[0]?.length ?? 0) * moduleSize.width;
  const height = rows.length * moduleSize.height;
  const cardSize = { width: width + 2 * margin, height: height + 2 * margin };
  return {
    naturalWidth: cardSize.width,
    layOut(cellWidth) {
      const card = { x: getLeft(alignment, cellWidth - cardSize.width), y: 0, ...cardSize };
      const codeBounds = { x: card.x + margin, y: margin, width, height };
      function paintCode(canvas: SkCanvas): void {
        const paint = registerResource(Skia.Paint(), 'paint');
        paint.setColor(Skia.Color('white'));
        canvas.drawRRect({ rect: card, rx: CODE_CORNER_RADIUS, ry: CODE_CORNER_RADIUS }, paint);
        paint.setColor(Skia.Color('black'));
        paint.setAntiAlias(false);
        for (const [rowIndex, row] of rows.entries()) {
          const y = codeBounds.y + rowIndex * moduleSize.height;
          for (const run of row.matchAll(/1+/g)) {
            const x = codeBounds.x + run.index * moduleSize.width;
            const runWidth = run[0].length * moduleSize.width;
            canvas.drawRect({ x, y, width: runWidth, height: moduleSize.height }, paint);
          }
        }
      }
      return { height: cardSize.height, lines: [], codeBounds, paint: paintCode };
    },
  };
}

/** Returns null if `item` is an image that Skia cannot decode. */
export function measureItem(
  context: Context,
  fonts: PageFonts,
  item: DrawingItem,
  alignment: Alignment,
  maxWidth: number,
): MeasuredItem | null {
  if (item.kind === 'text') return measureText(context, fonts, item, alignment, maxWidth);
  if (item.kind === 'image') return measureImage(context, item, alignment, maxWidth);
  return measureCode(context, item, alignment);
}
