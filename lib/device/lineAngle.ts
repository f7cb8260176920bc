import type { Point } from '@/lib/services/geometry';

/** Returns the clockwise angle in degrees of the line from `start` to `end`, in image pixels. */
export function getLineAngle(start: Point, end: Point): number {
  return (Math.atan2(end.y - start.y, end.x - start.x) * 180) / Math.PI;
}
