import type { Page, PageImage } from '@/lib/features/pages/page';
import { clipToPage } from '@/lib/features/pages/pageBounds';
import { getEditedSize } from '@/lib/features/pages/pageGeometry';
import { getEnclosingBounds, getMedianHeight } from '@/lib/features/recognition/lineGeometry';
import { clamp } from '@/lib/foundation/math/clamp';
import { getBoundingBox } from '@/lib/foundation/math/quadrilateral';
import type { Point, Rectangle } from '@/lib/services/geometry';

import { groupIntoParagraphs } from './rowBreaks';
import { listLocatedRows } from './textRows';

// Every area and point in this file is in fractions of the edited page.

export type AreaEdge = 'top' | 'right' | 'bottom' | 'left';

// In line heights. More would reach into the next paragraph.
const PARAGRAPH_PADDING = 0.2;
const MAX_PADDING = 0.01;
// A tap this far from a paragraph, in page widths, still selects it.
const MAX_TAP_DISTANCE = 0.04;
const EDGE_STEP = 0.025;
const MIN_SIDE_PIXELS = 12;

function getAspectRatio(page: PageImage): number {
  const { width, height } = getEditedSize(page);
  return width / height;
}

/** Lists the area of each paragraph, list item and table row of `page`, in reading order. */
export function listParagraphAreas(page: Page): Rectangle[] {
  const aspectRatio = getAspectRatio(page);
  const paddingY = Math.min(PARAGRAPH_PADDING * getMedianHeight(page.lines), MAX_PADDING);
  const paddingX = (2 * paddingY) / aspectRatio;
  return groupIntoParagraphs(listLocatedRows(page)).map((rows) => {
    const { x, y, width, height } = getEnclosingBounds(rows.flatMap((row) => row.lines));
    return clipToPage({
      x: x - paddingX,
      y: y - paddingY,
      width: width + 2 * paddingX,
      height: height + 2 * paddingY,
    });
  });
}

/** Returns the index of the one of `areas` that is nearest to `point`, or -1 if none is near. */
export function findAreaIndex(page: PageImage, areas: readonly Rectangle[], point: Point): number {
  const aspectRatio = getAspectRatio(page);
  const distances = areas.map(({ x, y, width, height }) =>
    Math.hypot(
      point.x - clamp(point.x, x, x + width),
      (point.y - clamp(point.y, y, y + height)) / aspectRatio,
    ),
  );
  return distances.indexOf(Math.min(MAX_TAP_DISTANCE, ...distances));
}

/** Returns the rectangle from `firstCorner` to the opposite `secondCorner`, clipped to the page. */
export function getAreaBetween(firstCorner: Point, secondCorner: Point): Rectangle {
  return clipToPage(getBoundingBox([firstCorner, secondCorner]));
}

export function isAreaLargeEnough(page: PageImage, area: Rectangle): boolean {
  const { width, height } = getEditedSize(page);
  return Math.min(area.width * width, area.height * height) >= MIN_SIDE_PIXELS;
}

/** Moves `edge` one step right or down for a `direction` of 1, and left or up for -1. */
export function moveEdge(area: Rectangle, edge: AreaEdge, direction: 1 | -1): Rectangle {
  const { x, y, width, height } = area;
  const edges = { top: y, right: x + width, bottom: y + height, left: x };
  edges[edge] += direction * EDGE_STEP;
  const { top, right, bottom, left } = edges;
  return clipToPage({ x: left, y: top, width: right - left, height: bottom - top });
}
