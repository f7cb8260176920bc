'worklet';

import type { Size } from '@/lib/services/geometry';

import { closeGaps, getLuma, getValue, type Plane } from './grid';

/** The pixels along each side of a cell. */
export const CELL_SIDE_LENGTH = 4;

/** A page's color without its text and thin lines. Values are from 0 to 255. */
export interface BackgroundCells extends Size {
  red: Plane;
  green: Plane;
  blue: Plane;
  luma: Plane;
  /** With the text and the lines. */
  meanLuma: Plane;
}

/** `pixels` is RGBA, and has `CELL_SIDE_LENGTH` times the width and the height of `size`. */
export function measureBackground(pixels: ArrayLike<number>, size: Size): BackgroundCells {
  const { width, height } = size;
  const rowLength = width * CELL_SIDE_LENGTH;
  const pixelOffsets = Array.from(
    { length: CELL_SIDE_LENGTH ** 2 },
    (_, index) =>
      4 * (Math.floor(index / CELL_SIDE_LENGTH) * rowLength + (index % CELL_SIDE_LENGTH)),
  );
  /** The mean luma including the text and the lines. */
  const meanLuma = new Float32Array(width * height);
  const red = new Float32Array(width * height);
  const green = new Float32Array(width * height);
  const blue = new Float32Array(width * height);

  for (let cellIndex = 0; cellIndex < meanLuma.length; cellIndex++) {
    const start =
      4 * CELL_SIDE_LENGTH * (Math.floor(cellIndex / width) * rowLength + (cellIndex % width));
    const lumas = pixelOffsets.map((offset) =>
      getLuma(
        getValue(pixels, start + offset),
        getValue(pixels, start + offset + 1),
        getValue(pixels, start + offset + 2),
      ),
    );
    const cellMeanLuma = lumas.reduce((sum, luma) => sum + luma) / lumas.length;
    // The brighter pixels are the background. The margin keeps all of a cell without ink.
    const minLuma = Math.max(cellMeanLuma, 0.9 * Math.max(...lumas)) - 2;
    const brightOffsets = pixelOffsets.filter((_, index) => getValue(lumas, index) >= minLuma);
    const getChannelMean = (channel: number): number =>
      brightOffsets.reduce((sum, offset) => sum + getValue(pixels, start + offset + channel), 0) /
      brightOffsets.length;
    meanLuma[cellIndex] = cellMeanLuma;
    red[cellIndex] = getChannelMean(0);
    green[cellIndex] = getChannelMean(1);
    blue[cellIndex] = getChannelMean(2);
  }

  // Large letters cover entire cells.
  const colors = {
    red: closeGaps(red, size, 1),
    green: closeGaps(green, size, 1),
    blue: closeGaps(blue, size, 1),
  };
  const luma = colors.red.map((value, cellIndex) =>
    Math.max(
      1,
      getLuma(value, getValue(colors.green, cellIndex), getValue(colors.blue, cellIndex)),
    ),
  );
  return { width, height, ...colors, luma, meanLuma };
}
