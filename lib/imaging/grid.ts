'worklet';

import type { Size } from '@/lib/services/geometry';

/** One number for each cell of a grid, row by row. */
export type Plane = Float32Array;

export function getValue(values: ArrayLike<number>, index: number): number {
  return values[index] ?? 0;
}

export function getLuma(red: number, green: number, blue: number): number {
  return 0.299 * red + 0.587 * green + 0.114 * blue;
}

/** Folds each cell's square neighborhood with `combine`. Cells beyond an edge repeat that edge. */
export function foldNeighborhoods(
  plane: Plane,
  { width, height }: Size,
  radius: number,
  combine: (first: number, second: number) => number,
): Plane {
  const foldAxis = (input: Plane, stride: number, length: number): Plane =>
    input.map((value, index) => {
      const position = Math.floor(index / stride) % length;
      let result = value;
      for (let distance = 1; distance <= radius; distance++) {
        const before = index - stride * Math.min(distance, position);
        const after = index + stride * Math.min(distance, length - 1 - position);
        result = combine(combine(result, getValue(input, before)), getValue(input, after));
      }
      return result;
    });
  return foldAxis(foldAxis(plane, 1, width), width, height);
}

/** Fills each dark gap that is at most twice `radius` cells wide. */
export function closeGaps(plane: Plane, size: Size, radius: number): Plane {
  return foldNeighborhoods(
    foldNeighborhoods(plane, size, radius, Math.max),
    size,
    radius,
    Math.min,
  );
}

export function blurPlane(plane: Plane, size: Size, radius: number): Plane {
  const sums = foldNeighborhoods(plane, size, radius, (first, second) => first + second);
  return sums.map((sum) => sum / (2 * radius + 1) ** 2);
}

export function isBorderCell(index: number, { width, height }: Size): boolean {
  const x = index % width;
  return x === 0 || x === width - 1 || index < width || index >= width * (height - 1);
}

/** Lists the cells that `canStep` connects to `seeds`, and marks them in `isVisited`. */
export function floodFill(
  seeds: number[],
  { width, height }: Size,
  isVisited: Uint8Array,
  canStep: (fromIndex: number, toIndex: number) => boolean,
): number[] {
  const cells = [...seeds];
  for (const seed of seeds) isVisited[seed] = 1;
  const visitCell = (fromIndex: number, toIndex: number): void => {
    if (isVisited[toIndex] || !canStep(fromIndex, toIndex)) return;
    isVisited[toIndex] = 1;
    cells.push(toIndex);
  };
  for (const index of cells) {
    if (index % width > 0) visitCell(index, index - 1);
    if (index % width < width - 1) visitCell(index, index + 1);
    if (index >= width) visitCell(index, index - width);
    if (index < width * (height - 1)) visitCell(index, index + width);
  }
  return cells;
}

/**
 * Replaces each cell that is 0 in `isKnown` with a blend of the nearest known cell in each of the
 * four directions, or with `fallback` if there is none.
 */
export function interpolateGaps(plane: Plane, isKnown: Plane, size: Size, fallback: number): Plane {
  const { width, height } = size;
  const fallbackWeight = 0.01 / (width + height);
  const sums = plane.map(() => fallback * fallbackWeight);
  const weights = plane.map(() => fallbackWeight);
  const sweepLine = (start: number, stride: number, length: number): void => {
    let knownValue = 0;
    let distance = Infinity;
    for (let step = 0, index = start; step < length; step++, index += stride) {
      if (isKnown[index]) {
        knownValue = getValue(plane, index);
        distance = 0;
      } else {
        distance += 1;
        sums[index] = getValue(sums, index) + knownValue / distance;
        weights[index] = getValue(weights, index) + 1 / distance;
      }
    }
  };
  for (let y = 0; y < height; y++) {
    sweepLine(y * width, 1, width);
    sweepLine((y + 1) * width - 1, -1, width);
  }
  for (let x = 0; x < width; x++) {
    sweepLine(x, width, height);
    sweepLine((height - 1) * width + x, -width, height);
  }
  const keepKnown = (estimates: Plane): Plane =>
    estimates.map((estimate, index) => (isKnown[index] ? getValue(plane, index) : estimate));
  const filledPlane = keepKnown(sums.map((sum, index) => sum / getValue(weights, index)));
  return keepKnown(blurPlane(filledPlane, size, 2));
}
