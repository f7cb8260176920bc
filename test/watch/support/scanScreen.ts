import { decodeImage } from '@/test/support/zxingReader';

const BLUR_SIGMA = 0.8;
const BLUR_OFFSETS = [-3, -2, -1, 0, 1, 2, 3];

/** Returns the fraction of each pixel that `rectangles` cover, as antialiasing computes it. */
function getCoverage(rectangles, { width, height }) {
  const coverage = new Float32Array(width * height);
  const getOverlap = (pixel, start, length) =>
    Math.min(pixel + 1, start + length) - Math.max(pixel, start);

  for (const rectangle of rectangles) {
    for (let y = Math.floor(rectangle.y); y < rectangle.y + rectangle.height; y++) {
      for (let x = Math.floor(rectangle.x); x < rectangle.x + rectangle.width; x++) {
        coverage[y * width + x] +=
          getOverlap(x, rectangle.x, rectangle.width) *
          getOverlap(y, rectangle.y, rectangle.height);
      }
    }
  }
  return coverage;
}

/** Applies a Gaussian blur along one axis. `stride` is 1 for rows and the width for columns. */
function blurAxis(values: Float32Array, stride: number) {
  const weights = BLUR_OFFSETS.map((offset) => Math.exp(-(offset ** 2) / (2 * BLUR_SIGMA ** 2)));
  const weightSum = weights.reduce((sum, weight) => sum + weight);
  const blurred = new Float32Array(values.length);
  BLUR_OFFSETS.forEach((offset, offsetIndex) => {
    const weight = weights[offsetIndex] / weightSum;
    for (let index = 0; index < values.length; index++) {
      blurred[index] += weight * (values[index + offset * stride] ?? 0);
    }
  });
  return blurred;
}

/** Draws black `rectangles` on a white screen, blurs it by 0.8 px and reads it with zxing-cpp. */
export function scanScreen(rectangles, screen) {
  const coverage = blurAxis(blurAxis(getCoverage(rectangles, screen), 1), screen.width);
  const data = new Uint8ClampedArray(coverage.length * 4).fill(255);
  coverage.forEach((value, index) => data.fill(255 * (1 - value), index * 4, index * 4 + 3));
  return decodeImage({ ...screen, data });
}
