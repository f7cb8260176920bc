import type { Point, Quadrilateral } from '@/lib/services/geometry';

import {
  getColor,
  getLuma,
  getTintDistance,
  type ColorImage,
  type PhotoSample,
} from './colorImage';
import type { InkPoint } from './ink';
import { getLinePoint, getOffset, type Line } from './lines';
import { getSignedArea, listSides, type Side, type Sides } from './outline';
import { traceEdge } from './traceEdge';

/** An outline whose interior is classified as paper. Lengths are in pixels of the sample. */
export interface Paper {
  corners: Quadrilateral;
  sides: Sides;
  /** For each side that is not on the frame, the colors just inside and outside along its edge. */
  edgeProbes: [number, number][][];
  color: number;
  innerInkCount: number;
  outerInk: InkPoint[];
}

const GRID_SIZE = 20;
const MARGIN_OFFSET = 2.5;
const MIN_PAPER_LUMA = 70;
const MAX_TINT_DISTANCE = 0.13;
const MIN_SHADOW_RATIO = 0.4;
const MIN_PAPER_FRACTION = 0.6;
const MIN_MARGIN_FRACTION = 0.7;
const MIN_INK_FRACTION = 0.003;

export function getFraction<Value>(
  values: readonly Value[],
  predicate: (value: Value) => boolean,
): number {
  return values.filter(predicate).length / values.length;
}

export function getQuantile(values: readonly number[], fraction: number): number {
  const sortedValues = [...values].sort((first, second) => first - second);
  return sortedValues[Math.floor(fraction * (values.length - 1))] ?? 0;
}

function interpolatePoint(start: Point, end: Point, fraction: number): Point {
  return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}

function listInnerColors(image: ColorImage, corners: Quadrilateral): number[] {
  const [topLeft, topRight, bottomRight, bottomLeft] = corners;
  const fractions = Array.from({ length: GRID_SIZE }, (_, index) => (index + 0.5) / GRID_SIZE);
  return fractions.flatMap((rowFraction) => {
    const start = interpolatePoint(topLeft, bottomLeft, rowFraction);
    const end = interpolatePoint(topRight, bottomRight, rowFraction);
    return fractions.map((fraction) => getColor(image, interpolatePoint(start, end, fraction)));
  });
}

/** Returns the colors just inside and just outside `line`. */
export function probeEdge(
  image: ColorImage,
  line: Line,
  position: number,
  offset = 0,
): [number, number] {
  return [
    getColor(image, getLinePoint(line, position, offset - MARGIN_OFFSET - 1)),
    getColor(image, getLinePoint(line, position, offset + MARGIN_OFFSET)),
  ];
}

function probeSide(image: ColorImage, side: Side): [number, number][] {
  return traceEdge(image, side).map(({ position, offset }) =>
    probeEdge(image, side, position, offset),
  );
}

/** True if `color` can be `paperColor`, either lit or in a shadow. */
export function isPaperColor(color: number, paperColor: number): boolean {
  return (
    getLuma(color) >= MIN_SHADOW_RATIO * getLuma(paperColor) &&
    getTintDistance(color, paperColor) < MAX_TINT_DISTANCE
  );
}

/**
 * Returns null unless one light color covers most of the interior of `corners` and of each margin,
 * and some of `ink` is inside. A blank outline is a wall, a door or a window.
 */
export function findPaper(
  { surface }: PhotoSample,
  ink: readonly InkPoint[],
  corners: Quadrilateral,
): Paper | null {
  const colors = listInnerColors(surface, corners);
  const color = getQuantile(colors, 0.7);
  const hasPaperColor =
    getLuma(color) >= MIN_PAPER_LUMA &&
    getFraction(colors, (inner) => isPaperColor(inner, color)) >= MIN_PAPER_FRACTION;
  if (!hasPaperColor) return null;

  const sides = listSides(corners, surface);
  const edgeProbes: Paper['edgeProbes'] = [];
  for (const side of sides) {
    const probes = probeSide(surface, side);
    const paperFraction = getFraction(probes, ([inner]) => isPaperColor(inner, color));
    if (paperFraction < MIN_MARGIN_FRACTION) return null;
    if (!side.isOnFrame) edgeProbes.push(probes);
  }

  const [top, right, bottom, left] = sides;
  const outerInk: InkPoint[] = [];
  let innerInkCount = 0;
  for (const point of ink) {
    const offset = Math.max(
      getOffset(top, point),
      getOffset(right, point),
      getOffset(bottom, point),
      getOffset(left, point),
    );
    if (offset > MARGIN_OFFSET) outerInk.push(point);
    else if (offset < -MARGIN_OFFSET) innerInkCount++;
  }
  const isBlank = innerInkCount < MIN_INK_FRACTION * getSignedArea(corners);
  return isBlank ? null : { corners, sides, edgeProbes, color, innerInkCount, outerInk };
}
