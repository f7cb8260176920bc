import type { Quadrilateral, Point } from '@/lib/services/geometry';

import { containsPoint, getColor, getColorDistance, type ColorImage } from './colorImage';
import { fitLine, getIntersection, getLinePoint, getOffset, type Line } from './lines';
import { listSides, type Side } from './outline';

const PROBE_COUNT = 32;
const SEARCH_DISTANCE = 4;
const MIN_CONTRAST = 8;
const MAX_INLIER_DISTANCE = 1.5;
// A curled paper bulges. The side moves out until this fraction of its edge is inside.
const ENCLOSED_FRACTION = 0.85;

/** Lists evenly spaced positions on `side`, clear of its corners. */
export function listProbePositions({ length }: Side): number[] {
  return Array.from(
    { length: PROBE_COUNT },
    (_, index) => (length * (index + 1.5)) / (PROBE_COUNT + 2),
  );
}

export function getQuantile(values: readonly number[], fraction: number): number {
  const sortedValues = [...values].sort((first, second) => first - second);
  return sortedValues[Math.floor(fraction * (values.length - 1))] ?? 0;
}

/** Returns the point of the steepest color change across `side`, to a fraction of a pixel. */
function findEdgePoint(image: ColorImage, side: Side, position: number): Point[] {
  const colors: number[] = [];
  for (let offset = -SEARCH_DISTANCE - 2; offset <= SEARCH_DISTANCE + 2; offset++) {
    colors.push(getColor(image, getLinePoint(side, position, offset)));
  }
  const contrasts = colors.slice(2).map((color, index) => getColorDistance(color, colors[index] ?? 0));
  const peak = Math.max(...contrasts.slice(1, -1));
  const peakIndex = contrasts.indexOf(peak, 1);
  const before = contrasts[peakIndex - 1] ?? 0;
  const after = contrasts[peakIndex + 1] ?? 0;
  const offset = peakIndex - SEARCH_DISTANCE - 1 + (after - before) / (before + peak + after);
  const point = getLinePoint(side, position, offset);
  return peak >= MIN_CONTRAST && containsPoint(image, point) ? [point] : [];
}

function refineSide(image: ColorImage, side: Side): Line {
  if (side.isOnFrame) return side;
  const points = listProbePositions(side).flatMap((position) =>
    findEdgePoint(image, side, position),
  );
  if (points.length < PROBE_COUNT / 2) return side;
  const firstFit = fitLine(points, side.direction);
  const inliers = points.filter((point) => Math.abs(getOffset(firstFit, point)) < MAX_INLIER_DISTANCE);
  const line = inliers.length < PROBE_COUNT / 2 ? firstFit : fitLine(inliers, side.direction);
  const offsets = points.map((point) => getOffset(line, point));
  return { ...line, origin: getLinePoint(line, 0, getQuantile(offsets, ENCLOSED_FRACTION)) };
}

/** Moves each side of the clockwise `corners` onto the edge near it. */
export function refineOutline(image: ColorImage, corners: Quadrilateral): Quadrilateral {
  const sides = listSides(corners, image);
  const top = refineSide(image, sides[0]);
  const right = refineSide(image, sides[1]);
  const bottom = refineSide(image, sides[2]);
  const left = refineSide(image, sides[3]);
  return [
    getIntersection(left, top),
    getIntersection(top, right),
    getIntersection(right, bottom),
    getIntersection(bottom, left),
  ];
}
