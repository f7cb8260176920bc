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

/** Reduces each cell's square neighborhood of `radius` with `combine`. The edges are clamped. */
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
        const previousIndex = index - stride * Math.min(distance, position);
        const nextIndex = index + stride * Math.min(distance, length - 1 - position);
        result = combine(
          combine(result, getValue(input, previousIndex)),
          getValue(input, nextIndex),
        );
      }
      return result;
    });
  return foldAxis(foldAxis(plane, 1, width), width, height);
}

/** Applies a morphological closing, which fills dark gaps up to twice `radius` cells wide. */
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
  const cellIndexes = [...seeds];
  for (const seed of seeds) isVisited[seed] = 1;
  const visitCell = (fromIndex: number, toIndex: number): void => {
    if (isVisited[toIndex] || !canStep(fromIndex, toIndex)) return;
    isVisited[toIndex] = 1;
    cellIndexes.push(toIndex);
  };
  for (const index of cellIndexes) {
    if (index % width > 0) visitCell(index, index - 1);
    if (index % width < width - 1) visitCell(index, index + 1);
    if (index >= width) visitCell(index, index - width);
    if (index < width * (height - 1)) visitCell(index, index + width);
  }
  return cellIndexes;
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
  const accumulateLine = (start: number, stride: number, length: number): void => {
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
    accumulateLine(y * width, 1, width);
    accumulateLine((y + 1) * width - 1, -1, width);
  }
  for (let x = 0; x < width; x++) {
    accumulateLine(x, width, height);
    accumulateLine((height - 1) * width + x, -width, height);
  }
  const restoreKnownCells = (estimates: Plane): Plane =>
    estimates.map((estimate, index) => (isKnown[index] ? getValue(plane, index) : estimate));
  const filledPlane = restoreKnownCells(sums.map((sum, index) => sum / getValue(weights, index)));
  return restoreKnownCells(blurPlane(filledPlane, size, 2));
}
