import type { Point, Quadrilateral } from '@/lib/services/geometry';

/** A projective mapping of the plane, as a 3x3 matrix in row-major order. */
export type Homography = [number, number, number, number, number, number, number, number, number];

/** Returns the mapping of the unit square to `corners`, which must be convex. */
export function createHomography(corners: Quadrilateral): Homography {
  const [p0, p1, p2, p3] = corners;
  const skewX = p0.x - p1.x + p2.x - p3.x;
  const skewY = p0.y - p1.y + p2.y - p3.y;
  const determinant = (p1.x - p2.x) * (p3.y - p2.y) - (p3.x - p2.x) * (p1.y - p2.y);
  const g = (skewX * (p3.y - p2.y) - skewY * (p3.x - p2.x)) / determinant;
  const h = (skewY * (p1.x - p2.x) - skewX * (p1.y - p2.y)) / determinant;
  // prettier-ignore
  return [
    p1.x - p0.x + g * p1.x, p3.x - p0.x + h * p3.x, p0.x,
    p1.y - p0.y + g * p1.y, p3.y - p0.y + h * p3.y, p0.y,
    g, h, 1,
  ];
}

/** Returns the adjugate of `matrix`, which is the same projective mapping as its inverse. */
export function invertHomography(matrix: Homography): Homography {
  const [a, b, c, d, e, f, g, h, i] = matrix;
  // prettier-ignore
  return [
    e * i - f * h, c * h - b * i, b * f - c * e,
    f * g - d * i, a * i - c * g, c * d - a * f,
    d * h - e * g, b * g - a * h, a * e - b * d,
  ];
}

export function applyHomography(matrix: Homography, { x, y }: Point): Point {
  const [a, b, c, d, e, f, g, h, i] = matrix;
  const divisor = g * x + h * y + i;
  return { x: (a * x + b * y + c) / divisor, y: (d * x + e * y + f) / divisor };
}
