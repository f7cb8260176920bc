import { isValidQuadrilateral } from '@/lib/features/pages/pageCorners';
import { clamp } from '@/lib/foundation/math/clamp';
import { mapCorners } from '@/lib/foundation/math/quadrilateral';
import type { Point, Quadrilateral, Rotation, Size } from '@/lib/services/geometry';

export const CORNER_INDEXES = [0, 1, 2, 3] as const;

export type CornerIndex = (typeof CORNER_INDEXES)[number];

// Enough steps for a precision of one pixel on the largest image.
const BISECTION_STEP_COUNT = 16;

/** Rotates `vector` clockwise by `rotation`. The y axis points down. */
export function rotateVector(vector: Point, rotation: Rotation): Point {
  const { x, y } = vector;
  const vectorsByRotation = {
    0: { x, y },
    90: { x: -y, y: x },
    180: { x: -x, y: -y },
    270: { x: y, y: -x },
  };
  return vectorsByRotation[rotation];
}

/** Maps `vector` from the image after `rotation` to the source image. */
export function unrotateVector(vector: Point, rotation: Rotation): Point {
  return rotateVector(vector, ((360 - rotation) % 360) as Rotation);
}

/** Returns the index of the source corner that is at `displayedIndex` after `rotation`. */
export function getSourceIndex(displayedIndex: CornerIndex, rotation: Rotation): CornerIndex {
  return ((displayedIndex + 4 - rotation / 90) % 4) as CornerIndex;
}

/**
 * Moves the corner at `cornerIndex` by `offset` pixels, or by the largest fraction of `offset` for
 * which `isValidQuadrilateral` holds.
 */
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
