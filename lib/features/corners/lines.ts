import type { Point } from '@/lib/services/geometry';

export interface Line {
  origin: Point;
  /** A unit vector. */
  direction: Point;
}

export interface Segment extends Line {
  length: number;
}

export function createSegment(start: Point, end: Point): Segment {
  const length = Math.hypot(end.x - start.x, end.y - start.y);
  const direction = { x: (end.x - start.x) / length, y: (end.y - start.y) / length };
  return { origin: start, direction, length };
}

/** A positive `offset` is to the left of `direction`, which is outside a clockwise outline. */
export function getLinePoint({ origin, direction }: Line, position: number, offset = 0): Point {
  return {
    x: origin.x + direction.x * position + direction.y * offset,
    y: origin.y + direction.y * position - direction.x * offset,
  };
}

/** Returns the signed distance of `point` from `line`, with the sign of `getLinePoint`'s offset. */
export function getOffset({ origin, direction }: Line, point: Point): number {
  return (point.x - origin.x) * direction.y - (point.y - origin.y) * direction.x;
}

/** Returns the sine of the clockwise angle from `first` to `second`. */
export function getSine(first: Line, second: Line): number {
  return first.direction.x * second.direction.y - first.direction.y * second.direction.x;
}

/** Returns the position on `line` at which `other` crosses it. It is not finite for parallels. */
export function getCrossingPosition(line: Line, other: Line): number {
  return getOffset(other, line.origin) / getSine(other, line);
}

export function getIntersection(line: Line, other: Line): Point {
  return getLinePoint(line, getCrossingPosition(line, other));
}

/** Fits `points` by total least squares. The direction is within 90 degrees of `reference`. */
export function fitLine(points: readonly Point[], reference: Point): Line {
  const origin = {
    x: points.reduce((sum, { x }) => sum + x, 0) / points.length,
    y: points.reduce((sum, { y }) => sum + y, 0) / points.length,
  };
  let covariance = 0;
  let varianceDifference = 0;
  for (const { x, y } of points) {
    covariance += (x - origin.x) * (y - origin.y);
    varianceDifference += (x - origin.x) ** 2 - (y - origin.y) ** 2;
  }
  const angle = Math.atan2(2 * covariance, varianceDifference) / 2;
  const sign = Math.cos(angle) * reference.x + Math.sin(angle) * reference.y < 0 ? -1 : 1;
  return { origin, direction: { x: sign * Math.cos(angle), y: sign * Math.sin(angle) } };
}
