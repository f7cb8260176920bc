import { clamp } from '@/lib/foundation/math/clamp';
import { getBoundingBox, getImageCorners } from '@/lib/foundation/math/quadrilateral';
import type { Rectangle, Size } from '@/lib/services/geometry';
import type { ImageTransform } from '@/lib/services/imageProcessor';

// A 24-megapixel photo decodes at full size, into 100 MB. A 48-megapixel photo decodes at half its width.
const MAX_DECODED_PIXEL_COUNT = 25e6;

/** An `ImageTransform` reordered so that the rotation comes last, on the smallest bitmap. */
export interface TransformPlan {
  /** A power of two that divides each side of the source while it is decoded. */
  sampleSize: number;
  /** In pixels of the source, before rotation. */
  crop: Rectangle;
  /** The output's size before rotation. */
  scaledSize: Size;
}

function getSampleSize(source: Size, crop: Size, scaledSize: Size): number {
  const reduction = Math.min(crop.width / scaledSize.width, crop.height / scaledSize.height);
  const minimumReduction = Math.sqrt((source.width * source.height) / MAX_DECODED_PIXEL_COUNT);
  const exponent = Math.max(
    0,
    Math.floor(Math.log2(reduction)),
    Math.ceil(Math.log2(minimumReduction)),
  );
  return 2 ** exponent;
}

export function planTransform(source: Size, transform: ImageTransform): TransformPlan {
  const { rotation, outputSize } = transform;
  const crop = getBoundingBox(transform.corners ?? getImageCorners(source));
  const scaledSize =
    rotation % 180 === 0 ? outputSize : { width: outputSize.height, height: outputSize.width };
  return { sampleSize: getSampleSize(source, crop, scaledSize), crop, scaledSize };
}

/** Returns `crop` in integer pixels of the `decoded` bitmap: inside it, and at least 1 by 1. */
export function scaleCrop(crop: Rectangle, source: Size, decoded: Size): Rectangle {
  const scaleX = decoded.width / source.width;
  const scaleY = decoded.height / source.height;
  const x = Math.min(Math.round(crop.x * scaleX), decoded.width - 1);
  const y = Math.min(Math.round(crop.y * scaleY), decoded.height - 1);
  return {
    x,
    y,
    width: clamp(Math.round(crop.width * scaleX), 1, decoded.width - x),
    height: clamp(Math.round(crop.height * scaleY), 1, decoded.height - y),
  };
}
