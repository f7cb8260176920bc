'worklet';

import type { PageFilter } from '@/lib/services/imageProcessor';

import type { BackgroundCells } from './backgroundCells';
import {
  blurPlane,
  closeGaps,
  foldNeighborhoods,
  getLuma,
  getValue,
  interpolateGaps,
  type Plane,
} from './grid';
import type { Paper } from './paperMask';

// Relative to the paper's color. Grain and creases are above it, and faint pencil is below it.
const WHITE_POINT = 0.93;

// A cell whose neighbors differ by more is on the edge of a hard shadow.
const HARD_EDGE_RATIO = 0.75;

// Black points are fractions of the white point.
const PICTURE_BLACK_POINT = 0.05;
const INK_BLACK_POINT = 0.38;
// In B&W the black point follows the local ink density, so that pencil darkens and a code's gaps
// stay white.
const BLACK_AND_WHITE_OFFSET = 0.2;
const MIN_BLACK_AND_WHITE_POINT = 0.4;
const MAX_BLACK_AND_WHITE_POINT = 0.75;

// In cells. A picture is over twice this wide, which the strokes of a headline are not.
const PICTURE_RADIUS = 2;
const PICTURE_MARGIN = 3;

/** Opaque RGBA images with one pixel for each cell, which are stretched over the page. */
export interface FilterMaps {
  /** One minus the white point. Color dodge with it divides the page by the white point. */
  dodgeMap: Uint8Array;
  /** One minus the black point. Color burn with it stretches the black point to black. */
  burnMap: Uint8Array;
}

/** `channels` are the red, green and blue values from 0 to 255. */
function packComplements(channels: [Plane, Plane, Plane]): Uint8Array {
  const pixels = new Uint8Array(4 * channels[0].length).fill(255);
  channels.forEach((plane, channel) => {
    plane.forEach((value, cellIndex) => {
      pixels[4 * cellIndex + channel] = 255 - Math.round(value);
    });
  });
  return pixels;
}

/** Erodes `paperColors` at hard shadow edges, where a partly lit cell would leave a dark line. */
function widenHardShadows(paperColors: Plane, background: BackgroundCells): Plane {
  const minColors = foldNeighborhoods(paperColors, background, 1, Math.min);
  const maxColors = foldNeighborhoods(paperColors, background, 1, Math.max);
  return paperColors.map((value, cellIndex) => {
    const minValue = getValue(minColors, cellIndex);
    return minValue < HARD_EDGE_RATIO * getValue(maxColors, cellIndex) ? minValue : value;
  });
}

/** Returns 1 for a cell of a picture, which is outside `mask`, and 0 for one far from any. */
function getPictureWeights(background: BackgroundCells, { mask }: Paper): Plane {
  const gaplessMask = closeGaps(mask, background, PICTURE_RADIUS);
  const innerMask = foldNeighborhoods(gaplessMask, background, PICTURE_MARGIN, Math.min);
  return blurPlane(innerMask, background, 1).map((paperWeight) => 1 - paperWeight);
}

export function createFilterMaps(
  background: BackgroundCells,
  paper: Paper,
  filter: PageFilter,
): FilterMaps {
  const getWhitePoints = (channel: 'red' | 'green' | 'blue'): Plane => {
    const colors = interpolateGaps(
      background[channel],
      paper.mask,
      background,
      paper.color[channel],
    );
    return widenHardShadows(colors, background).map((value) => WHITE_POINT * value);
  };
  const red = getWhitePoints('red');
  const green = getWhitePoints('green');
  const blue = getWhitePoints('blue');

  const meanLuma = blurPlane(background.meanLuma, background, 1);
  const getInkBlackPoint = (cellIndex: number): number => {
    if (filter !== 'blackAndWhite') return INK_BLACK_POINT;
    const whiteLuma = getLuma(
      getValue(red, cellIndex),
      getValue(green, cellIndex),
      getValue(blue, cellIndex),
    );
    const blackPoint =
      (WHITE_POINT * getValue(meanLuma, cellIndex)) / whiteLuma - BLACK_AND_WHITE_OFFSET;
    return Math.min(MAX_BLACK_AND_WHITE_POINT, Math.max(MIN_BLACK_AND_WHITE_POINT, blackPoint));
  };
  const blackPoints = getPictureWeights(background, paper).map(
    (weight, cellIndex) =>
      255 * (weight * PICTURE_BLACK_POINT + (1 - weight) * getInkBlackPoint(cellIndex)),
  );
  return {
    dodgeMap: packComplements([red, green, blue]),
    burnMap: packComplements([blackPoints, blackPoints, blackPoints]),
  };
}
