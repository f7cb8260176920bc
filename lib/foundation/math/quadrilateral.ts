import type { Point, Quadrilateral, Rectangle, Rotation, Size } from '@/lib/services/geometry';

export function getRectangleCorners({ x, y, width, height }: Rectangle): Quadrilateral {
  return [
    { x, y },
    { x: x + width, y },
    { x: x + width, y: y + height },
    { x, y: y + height },
  ];
}

export function getImageCorners({ width, height }: Size): Quadrilateral {
  return getRectangleCorners({ x: 0, y: 0, width, height });
}

export function mapCorners(
  [first, second, third, fourth]: Quadrilateral,
  mapPoint: (point: Point) => Point,
): Quadrilateral {
  return [mapPoint(first), mapPoint(second), mapPoint(third), mapPoint(fourth)];
}

/** Returns `corners` shifted cyclically, so that the corner at index `stepCount` is first. */
export function shiftCorners(corners: Quadrilateral, stepCount: number): Quadrilateral {
  const [first, second, third, fourth] = corners;
  return stepCount === 0 ? corners : shiftCorners([second, third, fourth, first], stepCount - 1);
}

/** Returns `corners` shifted cyclically, so that the top left corner after `rotation` is first. */
export function rotateCorners(corners: Quadrilateral, rotation: Rotation): Quadrilateral {
  return shiftCorners(corners, (360 - rotation) / 90);
}

export function getBoundingBox(points: readonly Point[]): Rectangle {
  const xValues = points.map((point) => point.x);
  const yValues = points.map((point) => point.y);
  const x = Math.min(...xValues);
  const y = Math.min(...yValues);
  return { x, y, width: Math.max(...xValues) - x, height: Math.max(...yValues) - y };
}

export function isUprightRectangle(corners: Quadrilateral): boolean {
  const [topLeft, topRight, bottomRight, bottomLeft] = corners;
  return (
    topLeft.x < topRight.x &&
    topLeft.y < bottomLeft.y &&
    topLeft.y === topRight.y &&
    topRight.x === bottomRight.x &&
    bottomRight.y === bottomLeft.y &&
    bottomLeft.x === topLeft.x
  );
}

export function getDistance(first: Point, second: Point): number {
  return Math.hypot(second.x - first.x, second.y - first.y);
}

/** True if `corners` turn clockwise at every vertex, by an angle whose sine exceeds `minSine`. */
export function isConvex(corners: Quadrilateral, minSine = 0): boolean {
  return corners.every((_, index) => {
    const [previous, corner, next] = shiftCorners(corners, index);
    const crossProduct =
      (corner.x - previous.x) * (next.y - corner.y) - (corner.y - previous.y) * (next.x - corner.x);
    return crossProduct > minSine * getDistance(previous, corner) * getDistance(corner, next);
  });
}
