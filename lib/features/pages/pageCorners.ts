import { clamp } from '@/lib/foundation/math/clamp';
import { createHomography } from '@/lib/foundation/math/homography';
import {
  getBoundingBox,
  getDistance,
  isConvex,
  isUprightRectangle,
  mapCorners,
  shiftCorners,
} from '@/lib/foundation/math/quadrilateral';
import type { Quadrilateral, Size } from '@/lib/services/geometry';

// The minimum side length, as a fraction of the image's shorter side.
const MIN_SIDE_RATIO = 0.05;
// Angles from 15 to 165 degrees. A flatter corner stretches a few pixels over much of the page.
const MIN_CORNER_SINE = Math.sin(Math.PI / 12);

// Focal lengths are in image diagonals, and squared. The default is a phone's 30 mm equivalent.
const DEFAULT_SQUARED_FOCAL_LENGTH = 0.7 ** 2;
const MIN_SQUARED_FOCAL_LENGTH = 0.3 ** 2;
const MAX_SQUARED_FOCAL_LENGTH = 3 ** 2;
const DEFAULT_FOCAL_LENGTH_WEIGHT = 0.001;

/**
 * True if `corners` are inside the image, clockwise and convex, and no side is below
 * `MIN_SIDE_RATIO`.
 */
export function isValidQuadrilateral(corners: Quadrilateral, { width, height }: Size): boolean {
  const minSideLength = MIN_SIDE_RATIO * Math.min(width, height);
  return (
    isConvex(corners, MIN_CORNER_SINE) &&
    corners.every(({ x, y }) => x >= 0 && y >= 0 && x <= width && y <= height) &&
    corners.every(
      (corner, index) => getDistance(corner, shiftCorners(corners, index)[1]) >= minSideLength,
    )
  );
}

/**
 * Rounds `corners` to pixels and clamps them to `imageSize`. Returns null if they cover the entire
 * image.
 */
export function normalizeCorners(corners: Quadrilateral, imageSize: Size): Quadrilateral | null {
  const pixelCorners = mapCorners(corners, ({ x, y }) => ({
    x: clamp(Math.round(x), 0, imageSize.width),
    y: clamp(Math.round(y), 0, imageSize.height),
  }));
  const { width, height } = getBoundingBox(pixelCorners);
  const coversImage =
    isUprightRectangle(pixelCorners) && width === imageSize.width && height === imageSize.height;
  return coversImage ? null : pixelCorners;
}

/**
 * Returns the aspect ratio (width / height) of the rectangle whose perspective projection is
 * `corners`.
 */
function estimateAspectRatio(corners: Quadrilateral, { width, height }: Size): number {
  const diagonal = Math.hypot(width, height);
  const [a, b, , d, e, , g, h] = createHomography(
    mapCorners(corners, ({ x, y }) => ({
      x: (x - width / 2) / diagonal,
      y: (y - height / 2) / diagonal,
    })),
  );
  // For a focal length f, the rectangle's sides are (a, d, f * g) and (b, e, f * h) in space. They
  // are perpendicular, which gives f unless two edges are parallel in the photo. A least-squares
  // fit that also weighs the default covers both cases.
  const lengthProduct = Math.hypot(a, d) * Math.hypot(b, e);
  const planeTerm = (a * b + d * e) / lengthProduct;
  const depthTerm = (g * h) / lengthProduct;
  const squaredFocalLength = clamp(
    (DEFAULT_FOCAL_LENGTH_WEIGHT * DEFAULT_SQUARED_FOCAL_LENGTH - planeTerm * depthTerm) /
      (DEFAULT_FOCAL_LENGTH_WEIGHT + depthTerm ** 2),
    MIN_SQUARED_FOCAL_LENGTH,
    MAX_SQUARED_FOCAL_LENGTH,
  );
  const focalLength = Math.sqrt(squaredFocalLength);
  return Math.hypot(a, d, focalLength * g) / Math.hypot(b, e, focalLength * h);
}

/**
 * Returns the smallest unrounded size with the paper's aspect ratio at which no edge of `corners`
 * is downsampled.
 */
export function getStraightenedSize(corners: Quadrilateral, imageSize: Size): Size {
  const [topLeft, topRight, bottomRight, bottomLeft] = corners;
  const aspectRatio = estimateAspectRatio(corners, imageSize);
  const height = Math.max(
    getDistance(topLeft, bottomLeft),
    getDistance(topRight, bottomRight),
    getDistance(topLeft, topRight) / aspectRatio,
    getDistance(bottomLeft, bottomRight) / aspectRatio,
  );
  return { width: height * aspectRatio, height };
}
