import type { Quadrilateral, Point } from '@/lib/services/geometry';

import {
  containsPoint,
  getColor,
  getColorDistance,
  getLuma,
  getTintDistance,
  type ColorImage,
  type PhotoSample,
} from './colorImage';
import { isOnPlainSurface, type InkPoint } from './ink';
import { getLinePoint, getOffset, getSine, type Line } from './lines';
import { getSignedArea, listSides, type Side, type Sides } from './outline';
import { traceEdge } from './traceEdge';

/** An outline whose inside looks like paper. Lengths are in pixels of the sample. */
export interface Paper {
  corners: Quadrilateral;
  sides: Sides;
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

const MIN_AREA_FRACTION = 0.08;
const MAX_AREA_FRACTION = 0.92;
const MAX_CORNER_OVERHANG = 2;
const MAX_PARALLEL_SINE = 0.02;
const MAX_SCAN_SKEW_SINE = 0.05;
const MAX_FRAME_SKEW_SINE = 0.17;
const MIN_EDGE_CONTRAST = 12;
const MIN_EDGE_FRACTION = 0.8;
const MIN_BACKGROUND_RATIO = 0.85;
const MIN_SECOND_PAPER_RATIO = 1.15;
const CONTINUATION_DISTANCES = [5, 7, 9, 11];
const MIN_LIT_RATIO = 0.6;
const MIN_SHADED_INK_CONTRAST = 0.2;
const MIN_BOLD_INK_CONTRAST = 0.3;
const MIN_INK_FRACTION = 0.003;
const MAX_OUTER_INK_FRACTION = 0.02;
const MAX_OUTER_INK_RATIO = 0.25;

function getFraction<Value>(values: readonly Value[], test: (value: Value) => boolean): number {
  return values.filter(test).length / values.length;
}

function getQuantile(values: readonly number[], fraction: number): number {
  const sortedValues = [...values].sort((first, second) => first - second);
  return sortedValues[Math.floor(fraction * (values.length - 1))] ?? 0;
}

function interpolate(start: Point, end: Point, fraction: number): Point {
  return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}

function listInnerColors(image: ColorImage, corners: Quadrilateral): number[] {
  const [topLeft, topRight, bottomRight, bottomLeft] = corners;
  const fractions = Array.from({ length: GRID_SIZE }, (_, index) => (index + 0.5) / GRID_SIZE);
  return fractions.flatMap((row) => {
    const start = interpolate(topLeft, bottomLeft, row);
    const end = interpolate(topRight, bottomRight, row);
    return fractions.map((column) => getColor(image, interpolate(start, end, column)));
  });
}

/** Returns the colors just inside and just outside `line`. */
function probeEdge(image: ColorImage, line: Line, position: number, offset = 0): [number, number] {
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

/** True if `color` can be the paper of `paperColor`, in the light or in a shadow. */
function isPaperColor(color: number, paperColor: number): boolean {
  return (
    getLuma(color) >= MIN_SHADOW_RATIO * getLuma(paperColor) &&
    getTintDistance(color, paperColor) < MAX_TINT_DISTANCE
  );
}

/**
 * Returns null unless one light color covers most of the outline's inside and of each margin, and
 * some of `ink` is inside. A blank outline is a wall, a door or a window.
 */
export function findPaper(
  { surface }: PhotoSample,
  ink: readonly InkPoint[],
  corners: Quadrilateral,
): Paper | null {
  const colors = listInnerColors(surface, corners);
  const color = getQuantile(colors, 0.7);
  const sides = listSides(corners, surface);
  const hasPaperColor =
    getLuma(color) >= MIN_PAPER_LUMA &&
    getFraction(colors, (inner) => isPaperColor(inner, color)) >= MIN_PAPER_FRACTION &&
    sides.every(
      (side) =>
        getFraction(probeSide(surface, side), ([inner]) => isPaperColor(inner, color)) >=
        MIN_MARGIN_FRACTION,
    );
  if (!hasPaperColor) return null;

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
  return isBlank ? null : { corners, sides, color, innerInkCount, outerInk };
}

function hasUsableSize({ surface }: PhotoSample, { corners }: Paper): boolean {
  const fraction = getSignedArea(corners) / (surface.width * surface.height);
  return fraction >= MIN_AREA_FRACTION && fraction <= MAX_AREA_FRACTION;
}

function getTiltSine({ direction }: Line): number {
  return Math.min(Math.abs(direction.x), Math.abs(direction.y));
}

/** A screenshot and a flatbed scan show an exact rectangle that is level, or nearly. */
function isPhotographed(_sample: PhotoSample, { sides }: Paper): boolean {
  const [top, right, bottom, left] = sides;
  const converges = (first: Side, second: Side): boolean =>
    !first.isOnFrame && !second.isOnFrame && Math.abs(getSine(first, second)) > MAX_PARALLEL_SINE;
  return (
    converges(top, bottom) ||
    converges(left, right) ||
    sides.some((side) => getTiltSine(side) > MAX_SCAN_SKEW_SINE)
  );
}

/**
 * A corner outside the image cannot be kept. The image's border can stand in for a side only if
 * the paper meets it squarely, because the warp would otherwise shear the print.
 */
function fitsFrame({ surface }: PhotoSample, { corners, sides }: Paper): boolean {
  const isInside = corners.every(
    ({ x, y }) => Math.min(x, y, surface.width - x, surface.height - y) > -MAX_CORNER_OVERHANG,
  );
  const frameSideCount = sides.filter((side) => side.isOnFrame).length;
  const isSquare = sides.every((side) => getTiltSine(side) < MAX_FRAME_SKEW_SINE);
  return isInside && (frameSideCount === 0 || (frameSideCount <= 2 && isSquare));
}

function hasDistinctSides({ surface }: PhotoSample, { sides }: Paper): boolean {
  return sides.every(
    (side) =>
      side.isOnFrame ||
      getFraction(
        probeSide(surface, side),
        ([inner, outer]) => getColorDistance(inner, outer) >= MIN_EDGE_CONTRAST,
      ) >= MIN_EDGE_FRACTION,
  );
}

/** Lists, for each side that is not on the frame, the median luma inside over that outside. */
function listBackgroundRatios(surface: ColorImage, { sides }: Paper): number[] {
  return sides
    .filter((side) => !side.isOnFrame)
    .map((side) => Math.exp(getQuantile(probeSide(surface, side).map(getLumaRatio), 0.5)));
}

/** A picture, a code or a tinted box is darker than the page around it. */
function isLighterThanBackground({ surface }: PhotoSample, paper: Paper): boolean {
  return getQuantile(listBackgroundRatios(surface, paper), 0.5) >= MIN_BACKGROUND_RATIO;
}

function getLumaRatio([inner, outer]: [number, number]): number {
  return Math.log((getLuma(inner) + 1) / (getLuma(outer) + 1));
}

/**
 * True if the edge of `side` goes on past its start or its end: beside the same background, or
 * with the same luma ratio, as in a shadow.
 */
function continuesPast(image: ColorImage, side: Side, end: 'start' | 'end'): boolean {
  if (side.isOnFrame) return false;
  const getPosition = (distance: number): number =>
    end === 'start' ? -distance : side.length + distance;
  const reference = probeEdge(image, side, getPosition(-5));
  const minContrast = Math.max(MIN_EDGE_CONTRAST, getColorDistance(...reference) / 6);
  const fraction = getFraction(CONTINUATION_DISTANCES.map(getPosition), (position) => {
    const probe = probeEdge(image, side, position);
    const contrast = getColorDistance(...probe);
    const hasSameBackground =
      contrast >= Math.max(minContrast, 1.5 * getColorDistance(probe[1], reference[1]));
    const ratioChange = getLumaRatio(probe) / getLumaRatio(reference);
    const hasSameRatio = contrast >= MIN_EDGE_CONTRAST / 2 && ratioChange > 0.5 && ratioChange < 2;
    return (
      containsPoint(image, getLinePoint(side, position)) && (hasSameBackground || hasSameRatio)
    );
  });
  return fraction > 0.5;
}

/** Both neighbors of a fold, a shadow's edge or a printed band continue past it. A shadow's edge
 * also continues past the paper. */
function endsAtEachSide({ surface }: PhotoSample, { sides }: Paper): boolean {
  const [top, right, bottom, left] = sides;
  const neighbors: [Side, Side][] = [
    [left, right],
    [top, bottom],
    [right, left],
    [bottom, top],
    ...sides.map((side): [Side, Side] => [side, side]),
  ];
  return !neighbors.some(
    ([before, after]) =>
      continuesPast(surface, before, 'end') && continuesPast(surface, after, 'start'),
  );
}

/** Print outside the outline belongs to a second paper, or to the same one. */
function enclosesAllInk({ surface }: PhotoSample, paper: Paper): boolean {
  const { color, corners, innerInkCount, outerInk } = paper;
  const printPoints = outerInk.filter(({ surfaceColor, contrast }) => {
    const isLit = getLuma(surfaceColor) >= MIN_LIT_RATIO * getLuma(color);
    // Only a surface that can be paper makes a faint mark print. Elsewhere it is grain or weave.
    return isPaperColor(surfaceColor, color)
      ? isLit || contrast >= MIN_SHADED_INK_CONTRAST
      : contrast >= MIN_BOLD_INK_CONTRAST && (contrast === 1 || isLit);
  });
  const printCount = printPoints.filter((point) => isOnPlainSurface(surface, point)).length;
  return (
    printCount <=
    Math.min(MAX_OUTER_INK_FRACTION * getSignedArea(corners), MAX_OUTER_INK_RATIO * innerInkCount)
  );
}

export const CONFIDENCE_RULES = [
  hasUsableSize,
  isPhotographed,
  fitsFrame,
  hasDistinctSides,
  isLighterThanBackground,
  endsAtEachSide,
  enclosesAllInk,
];

/** True if a crop to `paper` is useful and removes no content. */
export function isSafeToCrop(sample: PhotoSample, paper: Paper): boolean {
  return CONFIDENCE_RULES.every((passesRule) => passesRule(sample, paper));
}

/** True if `other`, an outline beside `paper`, is a sheet too and not a patch of the background. */
export function isSecondPaper(sample: PhotoSample, other: Paper, paper: Paper): boolean {
  return (
    getLuma(other.color) >= MIN_LIT_RATIO * getLuma(paper.color) &&
    listBackgroundRatios(sample.surface, other).every((ratio) => ratio > MIN_SECOND_PAPER_RATIO)
  );
}
