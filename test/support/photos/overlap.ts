import { getIntersection, createSegment, getOffset } from '@/lib/features/corners/lines';
import { getSignedArea, listSegments } from '@/lib/features/corners/outline';
import type { Point, Quadrilateral } from '@/lib/services/geometry';

/** Clips `first` by `second` (Sutherland-Hodgman). Both are convex and clockwise. */
function intersectOutlines(first: Quadrilateral, second: Quadrilateral) {
  let points: readonly Point[] = first;
  for (const side of listSegments(second)) {
    points = points.flatMap((point, index, polygon) => {
      const next = polygon[(index + 1) % polygon.length]!;
      const isInside = getOffset(side, point) <= 1e-9;
      const isCrossing = isInside !== getOffset(side, next) <= 1e-9;
      return [
        ...(isInside ? [point] : []),
        ...(isCrossing ? [getIntersection(createSegment(point, next), side)] : []),
      ];
    });
  }
  return points;
}

/** `lostFraction` is the part of `paper` that is outside `crop`. */
export function measureOverlap(paper: Quadrilateral, crop: Quadrilateral) {
  const commonArea = getSignedArea(intersectOutlines(paper, crop));
  const paperArea = getSignedArea(paper);
  return {
    intersectionOverUnion: commonArea / (paperArea + getSignedArea(crop) - commonArea),
    lostFraction: 1 - commonArea / paperArea,
  };
}
