import {
  createHomography,
  invertHomography,
  type Homography,
} from '@/lib/foundation/math/homography';
import {
  getBoundingBox,
  getDistance,
  getImageCorners,
  getRectangleCorners,
  isUprightRectangle,
  mapCorners,
  rotateCorners,
} from '@/lib/foundation/math/quadrilateral';
import type { Quadrilateral, Size } from '@/lib/services/geometry';
import type { ImageEdits, ImageTransform } from '@/lib/services/imageProcessor';

/** The limit for a warp's input and for its output: 64 MB as a bitmap. */
export const MAX_WARP_PIXEL_COUNT = 16e6;

export interface Warp extends Omit<ImageTransform, 'corners' | 'rotation'> {
  /** Maps pixels of the input image to pixels of the output. */
  matrix: Homography;
}

/** An `ImageTransform` in two steps: the platform decodes, crops and scales, then Skia draws. */
export interface WarpPlan {
  /** Produces the input of `warp`: the bounding box of the corners, no larger than the output needs. */
  inputTransform: ImageTransform;
  warp: Warp;
}

/** False if `corners` and `filter` need only a crop, which the platform does faster than Skia. */
export function needsWarp({ corners, filter }: ImageEdits): boolean {
  return filter !== 'original' || (corners !== null && !isUprightRectangle(corners));
}

/** Returns the factor by which the output enlarges the most distant edge of `corners`. */
function getMaxScale(corners: Quadrilateral, { width, height }: Size): number {
  const [topLeft, topRight, bottomRight, bottomLeft] = corners;
  return Math.max(
    width / Math.min(getDistance(topLeft, topRight), getDistance(bottomLeft, bottomRight)),
    height / Math.min(getDistance(topLeft, bottomLeft), getDistance(topRight, bottomRight)),
  );
}

function createMatrix(corners: Quadrilateral, { width, height }: Size): Homography {
  const [a, b, c, d, e, f, g, h, i] = invertHomography(createHomography(corners));
  // Skia's matrices are single precision, so the entries are scaled for a divisor of 1 at a corner.
  const scale = 1 / (g * corners[0].x + h * corners[0].y + i);
  const xScale = width * scale;
  const yScale = height * scale;
  // prettier-ignore
  return [
    a * xScale, b * xScale, c * xScale,
    d * yScale, e * yScale, f * yScale,
    g * scale, h * scale, i * scale,
  ];
}

export function planWarp(
  sourceSize: Size,
  { corners, rotation, ...output }: ImageTransform,
): WarpPlan {
  const outputCorners = rotateCorners(corners ?? getImageCorners(sourceSize), rotation);
  const box = getBoundingBox(outputCorners);
  const scale = Math.min(
    1,
    getMaxScale(outputCorners, output.outputSize),
    Math.sqrt(MAX_WARP_PIXEL_COUNT / (box.width * box.height)),
  );
  const inputSize = {
    width: Math.max(1, Math.round(box.width * scale)),
    height: Math.max(1, Math.round(box.height * scale)),
  };
  const inputCorners = mapCorners(outputCorners, ({ x, y }) => ({
    x: ((x - box.x) * inputSize.width) / box.width,
    y: ((y - box.y) * inputSize.height) / box.height,
  }));
  return {
    inputTransform: {
      corners: getRectangleCorners(box),
      rotation: 0,
      filter: 'original',
      outputSize: inputSize,
      // The filters distinguish paper from pictures by color.
      isGrayscale: false,
      // Encoding a PNG of this size takes seconds.
      encoding: { format: 'jpeg', quality: 1 },
    },
    warp: { ...output, matrix: createMatrix(inputCorners, output.outputSize) },
  };
}
