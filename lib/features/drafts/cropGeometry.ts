import { clamp } from '@/lib/foundation/math/clamp';
import type { Rectangle, Size } from '@/lib/services/geometry';

export type CropEdge = 'left' | 'top' | 'right' | 'bottom';

/** The smallest crop, as a fraction of the image's shorter side. */
const MIN_SIDE_FRACTION = 0.1;

export function getFullCrop(imageSize: Size): Rectangle {
  return { x: 0, y: 0, ...imageSize };
}

/** Returns `crop` in whole pixels inside the image, or null if that is the whole image. */
export function normalizeCrop(crop: Rectangle, imageSize: Size): Rectangle | null {
  const x = clamp(Math.round(crop.x), 0, imageSize.width - 1);
  const y = clamp(Math.round(crop.y), 0, imageSize.height - 1);
  const width = clamp(Math.round(crop.width), 1, imageSize.width - x);
  const height = clamp(Math.round(crop.height), 1, imageSize.height - y);
  return width === imageSize.width && height === imageSize.height ? null : { x, y, width, height };
}

/** Moves `edges` by `deltaX` and `deltaY` pixels, within the image and above the minimum size. */
export function moveCropEdges(
  crop: Rectangle,
  imageSize: Size,
  edges: readonly CropEdge[],
  deltaX: number,
  deltaY: number,
): Rectangle {
  const minSide = Math.min(
    MIN_SIDE_FRACTION * Math.min(imageSize.width, imageSize.height),
    crop.width,
    crop.height,
  );
  let left = crop.x;
  let top = crop.y;
  let right = crop.x + crop.width;
  let bottom = crop.y + crop.height;
  if (edges.includes('left')) left = clamp(left + deltaX, 0, right - minSide);
  if (edges.includes('top')) top = clamp(top + deltaY, 0, bottom - minSide);
  if (edges.includes('right')) right = clamp(right + deltaX, left + minSide, imageSize.width);
  if (edges.includes('bottom')) bottom = clamp(bottom + deltaY, top + minSide, imageSize.height);
  return { x: left, y: top, width: right - left, height: bottom - top };
}

/** Moves `edge` toward the center by `fraction` of the image. A negative `fraction` moves it out. */
export function insetCropEdge(
  crop: Rectangle,
  imageSize: Size,
  edge: CropEdge,
  fraction: number,
): Rectangle {
  const offset = edge === 'left' || edge === 'top' ? fraction : -fraction;
  return moveCropEdges(
    crop,
    imageSize,
    [edge],
    offset * imageSize.width,
    offset * imageSize.height,
  );
}

/** Returns the fraction of the image that `crop` cuts off at each edge. */
export function getCropInsets(crop: Rectangle, imageSize: Size): Record<CropEdge, number> {
  return {
    left: crop.x / imageSize.width,
    top: crop.y / imageSize.height,
    right: Math.max(0, 1 - (crop.x + crop.width) / imageSize.width),
    bottom: Math.max(0, 1 - (crop.y + crop.height) / imageSize.height),
  };
}

export function translateCrop(
  crop: Rectangle,
  imageSize: Size,
  deltaX: number,
  deltaY: number,
): Rectangle {
  return {
    ...crop,
    x: clamp(crop.x + deltaX, 0, imageSize.width - crop.width),
    y: clamp(crop.y + deltaY, 0, imageSize.height - crop.height),
  };
}
