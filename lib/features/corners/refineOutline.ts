import type { Quadrilateral, Point } from '@/lib/services/geometry';

import type { ColorImage } from './colorImage';
import { createSegment, getIntersection, getLinePoint, getOffset, type Line } from './lines';
import { listSides, type Side } from './outline';
import { traceEdge } from './traceEdge';

const MIN_CONTRAST = 8;
const MIN_POINT_COUNT = 16;
// An edge further inside is more likely print than the paper's edge.
const MIN_OFFSET = -3;
// The cost of a pixel of paper outside the side, in pixels of background inside it.
const LOSS_WEIGHT = 12;
// About the error of a traced edge.
const SAFETY_MARGIN = 0.4;

/** Sums the weighted distances of `points` from `line`, and stops at `maxCost`. */
function getFitCost(line: Line, points: readonly Point[], maxCost: number): number {
  let cost = 0;
  for (const point of points) {
    const offset = getOffset(line, point);
    cost += offset > 0 ? LOSS_WEIGHT * offset : -offset;
    if (cost >= maxCost) break;
  }
  return cost;
}

/** Returns the line through two edge points near `side` that best encloses a curled paper. */
function refineSide(image: ColorImage, side: Side): Line {
  if (side.isOnFrame) return side;
  const points = traceEdge(image, side)
    .filter(({ contrast, offset }) => contrast >= MIN_CONTRAST && offset >= MIN_OFFSET)
    .sort((first, second) => first.position - second.position)
    .map(({ position, offset }) => getLinePoint(side, position, offset));
  if (points.length < MIN_POINT_COUNT) return side;

  const anchors = points.filter((_, index) => index % 2 === 0);
  let bestFit: { line: Line; cost: number } = { line: side, cost: Infinity };
  for (const start of anchors.slice(0, anchors.length / 2)) {
    for (const end of anchors.slice(anchors.length / 2)) {
      const line = createSegment(start, end);
      const cost = getFitCost(line, points, bestFit.cost);
      if (cost < bestFit.cost) bestFit = { line, cost };
    }
  }
  return { ...bestFit.line, origin: getLinePoint(bestFit.line, 0, SAFETY_MARGIN) };
}

function refineSides(image: ColorImage, corners: Quadrilateral): Quadrilateral {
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

/** Moves each side of the clockwise `corners` onto the edge near it. */
export function refineOutline(image: ColorImage, corners: Quadrilateral): Quadrilateral {
  // After one pass, the far end of a bent side can still be outside the range of `traceEdge`.
  return refineSides(image, refineSides(image, corners));
}
