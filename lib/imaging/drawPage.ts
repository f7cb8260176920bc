'worklet';

import type { Rectangle, Size } from '@/lib/services/geometry';
import type { DrawingRow, PageDrawing, PageLayout } from '@/lib/services/pageDrawer';

import { measureItem, type Alignment, type Box, type PageFonts } from './drawingBoxes';
import { createSurface, runStep, type Context, type SkiaLibrary } from './skiaContext';

const MIN_CELL_GAP = 36;
const ITEM_GAP = 2;
const JPEG_QUALITY = 92;
// Below the 16,384 px at which bitmaps and GPU textures fail.
const MAX_SIDE_LENGTH = 16_000;
const MAX_PIXEL_COUNT = 16e6;

interface PositionedBox extends Box {
  x: number;
  y: number;
}

/** Narrows the widest of `naturalWidths` until they fit into `totalWidth`. */
function fitWidths(naturalWidths: readonly number[], totalWidth: number): number[] {
  let remainingWidth = totalWidth;
  let maxWidth = totalWidth;
  const sortedWidths = [...naturalWidths].sort((first, second) => first - second);
  for (const [index, width] of sortedWidths.entries()) {
    maxWidth = remainingWidth / (naturalWidths.length - index);
    if (width > maxWidth) break;
    remainingWidth -= width;
  }
  return naturalWidths.map((width) => Math.min(width, maxWidth));
}

function getAlignment({ cells, isCentered }: DrawingRow, cellIndex: number): Alignment {
  if (isCentered) return 'center';
  return cellIndex > 0 && cellIndex === cells.length - 1 ? 'right' : 'start';
}

function layOutRow(
  context: Context,
  fonts: PageFonts,
  row: DrawingRow,
  area: Omit<Rectangle, 'height'>,
): PositionedBox[] {
  const cells = row.cells.map((items, index) =>
    items.flatMap(
      (item) => measureItem(context, fonts, item, getAlignment(row, index), area.width) ?? [],
    ),
  );
  const gapCount = cells.length - 1;
  const naturalWidths = cells.map((items) =>
    Math.max(0, ...items.map((item) => item.naturalWidth)),
  );
  const widths =
    gapCount === 0 ? [area.width] : fitWidths(naturalWidths, area.width - gapCount * MIN_CELL_GAP);
  const gap = (area.width - widths.reduce((sum, width) => sum + width, 0)) / gapCount;

  const boxes: PositionedBox[] = [];
  let x = area.x;
  for (const [index, width] of widths.entries()) {
    let y = area.y;
    for (const item of cells[index] ?? []) {
      const box = item.layOut(width);
      boxes.push({ ...box, x, y });
      y += box.height + ITEM_GAP;
    }
    x += width + gap;
  }
  return boxes;
}

function layOutSections(
  context: Context,
  fonts: PageFonts,
  { width, sections }: PageDrawing,
): { boxes: PositionedBox[]; backgrounds: { color: string; bounds: Rectangle }[]; size: Size } {
  const boxes: PositionedBox[] = [];
  const backgrounds: { color: string; bounds: Rectangle }[] = [];
  let top = 0;
  for (const { color, padding, rowGap, rows } of sections) {
    let y = top + padding;
    for (const row of rows) {
      const rowBoxes = layOutRow(context, fonts, row, {
        x: padding,
        y,
        width: width - 2 * padding,
      });
      boxes.push(...rowBoxes);
      y = Math.max(y, ...rowBoxes.map((box) => box.y + box.height)) + rowGap;
    }
    const bottom = y - rowGap + padding;
    backgrounds.push({ color, bounds: { x: 0, y: top, width, height: bottom - top } });
    top = bottom;
  }
  return { boxes, backgrounds, size: { width, height: top } };
}

function convertToPageFractions(
  bounds: Rectangle,
  box: PositionedBox,
  { width, height }: Size,
): Rectangle {
  return {
    x: (box.x + bounds.x) / width,
    y: (box.y + bounds.y) / height,
    width: bounds.width / width,
    height: bounds.height / height,
  };
}

/** Returns `drawing` as a JPEG, with the bounds of its text and its code. It blocks its thread. */
export function drawPage(
  library: SkiaLibrary,
  fonts: PageFonts,
  drawing: PageDrawing,
): PageLayout & { jpegBytes: Uint8Array } {
  return runStep(library, (context) => {
    const { Skia, ImageFormat, registerResource } = context;
    const { boxes, backgrounds, size } = layOutSections(context, fonts, drawing);
    const scale = Math.min(
      1,
      MAX_SIDE_LENGTH / Math.max(size.width, size.height),
      Math.sqrt(MAX_PIXEL_COUNT / (size.width * size.height)),
    );
    const outputSize = {
      width: Math.floor(scale * size.width),
      height: Math.floor(scale * size.height),
    };
    const surface = createSurface(context, outputSize);
    const canvas = surface.getCanvas();
    canvas.scale(scale, scale);

    const paint = registerResource(Skia.Paint(), 'paint');
    paint.setAntiAlias(false);
    for (const { color, bounds } of backgrounds) {
      paint.setColor(Skia.Color(color));
      canvas.drawRect(bounds, paint);
    }
    const lines: PageLayout['lines'] = [];
    let codeBounds: Rectangle | null = null;
    for (const box of boxes) {
      canvas.save();
      canvas.translate(box.x, box.y);
      box.paint(canvas);
      canvas.restore();
      for (const { text, bounds } of box.lines) {
        lines.push({ text, bounds: convertToPageFractions(bounds, box, size) });
      }
      if (box.codeBounds) codeBounds = convertToPageFractions(box.codeBounds, box, size);
    }

    const page = registerResource(surface.makeImageSnapshot(), 'snapshot');
    const jpegBytes = page.encodeToBytes(ImageFormat.JPEG, JPEG_QUALITY);
    return { size: outputSize, lines, codeBounds, jpegBytes };
  });
}
