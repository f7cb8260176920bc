import { isValidQuadrilateral } from '@/lib/features/pages/pageCorners';
import { clamp } from '@/lib/foundation/math/clamp';
import { mapCorners } from '@/lib/foundation/math/quadrilateral';
import type { Point, Quadrilateral, Rotation, Size } from '@/lib/services/geometry';

export const CORNER_INDEXES = [0, 1, 2, 3] as const;

export type CornerIndex = (typeof CORNER_INDEXES)[number];

// Finds the limit of a move across the largest image to within a pixel.
const BISECTION_STEP_COUNT = 16;

/** Rotates `vector` clockwise. The y axis points down. */
export function rotateVector({ x, y }: Point, rotation: Rotation): Point {
  return { 0: { x, y }, 90: { x: -y, y: x }, 180: { x: -x, y: -y }, 270: { x: y, y: -x } }[
    rotation
  ];
}

/** Maps `vector` from the image as `rotation` shows it to the source image. */
export function unrotateVector(vector: Point, rotation: Rotation): Point {
  return rotateVector(vector, ((360 - rotation) % 360) as Rotation);
}

/** Returns the index of the source corner that `rotation` shows at `shownIndex`. */
export function getSourceIndex(shownIndex: CornerIndex, rotation: Rotation): CornerIndex {
  return ((shownIndex + 4 - rotation / 90) % 4) as CornerIndex;
}

/** Moves one corner by `offset` pixels, or as far that way as `isValidQuadrilateral` allows. */
export function moveCorner(
  corners: Quadrilateral,
  cornerIndex: CornerIndex,
  offset: Point,
  imageSize: Size,
): Quadrilateral {
  const start = corners[cornerIndex];
  function moveByFraction(fraction: number): Quadrilateral {
    const x = clamp(Math.round(start.x + fraction * offset.x), 0, imageSize.width);
    const y = clamp(Math.round(start.y + fraction * offset.y), 0, imageSize.height);
    return mapCorners(corners, (corner) => (corner === start ? { x, y } : corner));
  }
  if (isValidQuadrilateral(moveByFraction(1), imageSize)) return moveByFraction(1);

  let validFraction = 0;
  for (let stepNumber = 1; stepNumber <= BISECTION_STEP_COUNT; stepNumber++) {
    const fraction = validFraction + 0.5 ** stepNumber;
    if (isValidQuadrilateral(moveByFraction(fraction), imageSize)) validFraction = fraction;
  }
  return moveByFraction(validFraction);
}
