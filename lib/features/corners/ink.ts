import type { Point } from '@/lib/services/geometry';

import {
  getColor,
  getColorDistance,
  getLuma,
  type ColorImage,
  type PhotoSample,
} from './colorImage';

/** A pixel of a thin mark. */
export interface InkPoint extends Point {
  surfaceColor: number;
  /** The mark's contrast as a fraction of the surface's luma, or 1 for a light mark on dark. */
  contrast: number;
}

const MIN_DARK_CONTRAST = 0.1;
const MIN_LUMA_DIFFERENCE = 10;
const MIN_LIGHT_LUMA_DIFFERENCE = 50;
const UNIFORM_RADIUS = 4;
const MAX_UNIFORM_DISTANCE = 30;

export function listInkPoints({ original, surface }: PhotoSample): InkPoint[] {
  const { pixels, width } = original;
  const points: InkPoint[] = [];
  for (let index = 2 * width; index < pixels.length - 2 * width; index++) {
    const luma = (pixels[index] ?? 0) >> 16;
    const surfaceColor = surface.pixels[index] ?? 0;
    const difference = (surfaceColor >> 16) - luma;
    const maxSurroundLuma = luma - MIN_LIGHT_LUMA_DIFFERENCE;
    const isLight =
      (pixels[index - 2 * width] ?? 0) >> 16 < maxSurroundLuma &&
      (pixels[index + 2 * width] ?? 0) >> 16 < maxSurroundLuma;
    if (difference < MIN_LUMA_DIFFERENCE && !isLight) continue;
    const contrast = isLight ? 1 : difference / getLuma(surfaceColor);
    if (contrast < MIN_DARK_CONTRAST) continue;
    points.push({ x: index % width, y: index / width, surfaceColor, contrast });
  }
  return points;
}

/** True if `surface` is uniform around the point, as it is around print but not at object edges. */
export function isOnUniformSurface(surface: ColorImage, { x, y }: Point): boolean {
  const left = getColor(surface, { x: x - UNIFORM_RADIUS, y });
  const right = getColor(surface, { x: x + UNIFORM_RADIUS, y });
  const top = getColor(surface, { x, y: y - UNIFORM_RADIUS });
  const bottom = getColor(surface, { x, y: y + UNIFORM_RADIUS });
  const distance = getColorDistance(
    Math.min(left, right, top, bottom),
    Math.max(left, right, top, bottom),
  );
  return distance < MAX_UNIFORM_DISTANCE;
}
