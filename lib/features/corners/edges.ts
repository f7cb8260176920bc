import type { Point, Size } from '@/lib/services/geometry';

import { getLuma, type ColorImage } from './colorImage';

export interface EdgePoint extends Point {
  /** Greater for a strong edge beside a bright surface. */
  weight: number;
}

export interface EdgeMap extends Size {
  /** For each pixel, the edge's direction in whole degrees from 0 to 179, or `NO_EDGE`. */
  angles: Uint8Array;
  /** The edge pixels, indexed by their direction. */
  pointsByAngle: EdgePoint[][];
}

export const ANGLE_COUNT = 180;
export const NO_EDGE = 255;
export const RADIANS_PER_DEGREE = Math.PI / 180;

// The color difference, in luma levels, between the pixels on either side.
const MIN_EDGE_STRENGTH = 8;
const SATURATED_EDGE_STRENGTH = 40;
// Half of a ring of radius 2. A 3x3 kernel measures the aliasing of a sharp edge, not its
// direction.
const GRADIENT_OFFSETS = [
  { x: 2, y: 0 },
  { x: 2, y: 1 },
  { x: 1, y: 2 },
  { x: 0, y: 2 },
  { x: -1, y: 2 },
  { x: -2, y: 1 },
];

/**
 * Returns the gradient magnitude of each of `pixels`, negated if the gradient is mostly vertical.
 */
function measureStrengths({ pixels, width }: ColorImage): Int16Array {
  const strengths = new Int16Array(pixels.length);
  for (let index = width; index < pixels.length - width; index++) {
    const left = pixels[index - 1] ?? 0;
    const right = pixels[index + 1] ?? 0;
    const top = pixels[index - width] ?? 0;
    const bottom = pixels[index + width] ?? 0;
    const lumaX = (right >> 16) - (left >> 16);
    const lumaY = (bottom >> 16) - (top >> 16);
    const redX = ((right >> 8) & 255) - ((left >> 8) & 255);
    const redY = ((bottom >> 8) & 255) - ((top >> 8) & 255);
    const yellowX = (right & 255) - (left & 255);
    const yellowY = (bottom & 255) - (top & 255);
    const squareX = lumaX * lumaX + 4 * (redX * redX + yellowX * yellowX);
    const squareY = lumaY * lumaY + 4 * (redY * redY + yellowY * yellowY);
    if (squareX + squareY < MIN_EDGE_STRENGTH * MIN_EDGE_STRENGTH) continue;
    strengths[index] = Math.sqrt(squareX + squareY) * (squareX > squareY ? 1 : -1);
  }
  return strengths;
}

/** Returns the direction of the edge at `index`, from the gradient of each channel. */
function measureAngle({ pixels, width }: ColorImage, index: number): number {
  let lumaX = 0;
  let lumaY = 0;
  let redX = 0;
  let redY = 0;
  let yellowX = 0;
  let yellowY = 0;
  for (const { x, y } of GRADIENT_OFFSETS) {
    const forwardColor = pixels[index + y * width + x] ?? 0;
    const backwardColor = pixels[index - y * width - x] ?? 0;
    const luma = (forwardColor >> 16) - (backwardColor >> 16);
    const red = ((forwardColor >> 8) & 255) - ((backwardColor >> 8) & 255);
    const yellow = (forwardColor & 255) - (backwardColor & 255);
    lumaX += x * luma;
    lumaY += y * luma;
    redX += x * red;
    redY += y * red;
    yellowX += x * yellow;
    yellowY += y * yellow;
  }
  const covariance = lumaX * lumaY + redX * redY + yellowX * yellowY;
  const varianceDifference =
    lumaX * lumaX +
    redX * redX +
    yellowX * yellowX -
    lumaY * lumaY -
    redY * redY -
    yellowY * yellowY;
  const gradientAngle = Math.atan2(2 * covariance, varianceDifference) / 2 / RADIANS_PER_DEGREE;
  return Math.round(gradientAngle + 90) % ANGLE_COUNT;
}

/** Finds the pixels of `image` whose gradient is a local maximum across the edge. */
export function detectEdges(image: ColorImage): EdgeMap {
  const { pixels, width, height } = image;
  const strengths = measureStrengths(image);
  const angles = new Uint8Array(pixels.length).fill(NO_EDGE);
  const pointsByAngle = Array.from({ length: ANGLE_COUNT }, (): EdgePoint[] => []);
  for (let row = 2; row < height - 2; row++) {
    for (let column = 2, index = row * width + 2; column < width - 2; column++, index++) {
      const signedStrength = strengths[index] ?? 0;
      if (signedStrength === 0) continue;
      const step = signedStrength > 0 ? 1 : width;
      const strength = Math.abs(signedStrength);
      if (strength <= Math.abs(strengths[index - step] ?? 0)) continue;
      if (strength < Math.abs(strengths[index + step] ?? 0)) continue;

      const angle = measureAngle(image, index);
      const luma = getLuma(Math.max(pixels[index - step] ?? 0, pixels[index + step] ?? 0));
      const weight = Math.min(strength, SATURATED_EDGE_STRENGTH) * luma;
      angles[index] = angle;
      pointsByAngle[angle]?.push({ x: column + 0.5, y: row + 0.5, weight });
    }
  }
  return { width, height, angles, pointsByAngle };
}
