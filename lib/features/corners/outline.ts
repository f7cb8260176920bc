import { getImageCorners, shiftCorners } from '@/lib/foundation/math/quadrilateral';
import type { Quadrilateral, Point, Size } from '@/lib/services/geometry';

import { createSegment, getOffset, type Segment } from './lines';

export interface Side extends Segment {
  /** True if the side runs along the image's border, where the paper leaves the frame. */
  isOnFrame: boolean;
}

const FRAME_TOLERANCE = 2.5;

export type Sides<Value = Side> = [Value, Value, Value, Value];

export function listSegments([first, second, third, fourth]: Quadrilateral): Sides<Segment> {
  return [
    createSegment(first, second),
    createSegment(second, third),
    createSegment(third, fourth),
    createSegment(fourth, first),
  ];
}

export function listSides(corners: Quadrilateral, size: Size): Sides {
  const borders = listSegments(getImageCorners(size));
  const createSide = (start: Point, end: Point): Side => ({
    ...createSegment(start, end),
    isOnFrame: borders.some(
      (border) => Math.min(getOffset(border, start), getOffset(border, end)) > -FRAME_TOLERANCE,
    ),
  });
  const [first, second, third, fourth] = corners;
  return [
    createSide(first, second),
    createSide(second, third),
    createSide(third, fourth),
    createSide(fourth, first),
  ];
}

/** Positive for clockwise `points`. */
export function getSignedArea(points: readonly Point[]): number {
  return points.reduce((area, { x, y }, index) => {
    const next = points[(index + 1) % points.length] ?? { x, y };
    return area + (x * next.y - next.x * y) / 2;
  }, 0);
}

/** Orders the convex `corners` clockwise, starting with the side that is nearest to horizontal. */
export function orderCorners(corners: Quadrilateral): Quadrilateral {
  const [first, second, third, fourth] = corners;
  if (getSignedArea(corners) < 0) return orderCorners([fourth, third, second, first]);
  const [top, right, bottom, left] = listSegments(corners);
  const isTopFirst =
    top.direction.x - bottom.direction.x >= Math.abs(right.direction.x - left.direction.x);
  return isTopFirst ? corners : orderCorners(shiftCorners(corners, 1));
}
