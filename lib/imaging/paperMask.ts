'worklet';

import type { BackgroundCells } from './backgroundCells';
import {
  closeGaps,
  floodFill,
  foldNeighborhoods,
  getValue,
  isBorderCell,
  type Plane,
} from './grid';

// Illumination changes gradually between neighboring cells, unlike a printed edge.
const MAX_LUMA_STEP = 0.05;
const MAX_TINT_STEP = 0.04;

// Relative to the number of cells.
const MIN_PAPER_AREA_RATIO = 0.08;
const MIN_SHADOW_AREA_RATIO = 0.005;

const MIN_PAPER_LUMA = 60;
// The ratio of blue to red. Lamps and cream paper lower it more than shade raises it.
const MIN_PAPER_BLUE_RATIO = 0.5;
const MAX_PAPER_BLUE_RATIO = 1.4;
const MAX_PAPER_GREEN_CAST = 0.15;

// Relative to the paper's luma. Anything darker is print.
const MIN_SHADOW_LUMA_RATIO = 0.3;
// A shadow has different light sources than the lit paper, so its tint drifts as it darkens.
const MAX_TINT_DIFFERENCE = 0.1;
const MAX_TINT_DRIFT = 0.3;
const MAX_PENUMBRA_CELL_COUNT = 4;

// Print that is too fine to show the paper between its letters appears as a local luma minimum.
const FINE_PRINT_RADIUS = 4;
const FINE_PRINT_LUMA_RATIO = 0.96;

const LIGHT_PRINT_LUMA_RATIO = 1.15;
const MAX_LIGHT_PRINT_AREA_RATIO = 0.005;

interface Color {
  red: number;
  green: number;
  blue: number;
  luma: number;
}

/** Connected cells without an edge between them. */
interface Region {
  cellIndexes: number[];
  color: Color;
}

export interface Paper {
  /** 1 for a cell that shows paper, lit or in shadow, and 0 for a picture or a printed area. */
  mask: Plane;
  color: Color;
}

function getMeanColor(background: BackgroundCells, cellIndexes: number[]): Color {
  const getMean = (plane: Plane): number =>
    cellIndexes.reduce((sum, cellIndex) => sum + getValue(plane, cellIndex), 0) /
    cellIndexes.length;
  const { red, green, blue, luma } = background;
  return { red: getMean(red), green: getMean(green), blue: getMean(blue), luma: getMean(luma) };
}

function getTintDifference(first: Color, second: Color): number {
  return Math.max(
    Math.abs(first.red / first.luma - second.red / second.luma),
    Math.abs(first.blue / first.luma - second.blue / second.luma),
  );
}

function getCellColor({ red, green, blue, luma }: BackgroundCells, cellIndex: number): Color {
  return {
    red: getValue(red, cellIndex),
    green: getValue(green, cellIndex),
    blue: getValue(blue, cellIndex),
    luma: getValue(luma, cellIndex),
  };
}

/** Lists the regions of `background` of at least `MIN_SHADOW_AREA_RATIO`, the brightest first. */
function listRegions(background: BackgroundCells): Region[] {
  const isVisited = new Uint8Array(background.luma.length);
  const isGradual = (fromIndex: number, toIndex: number): boolean => {
    const fromColor = getCellColor(background, fromIndex);
    const toColor = getCellColor(background, toIndex);
    return (
      Math.abs(fromColor.luma - toColor.luma) <=
        MAX_LUMA_STEP * Math.max(fromColor.luma, toColor.luma) &&
      getTintDifference(fromColor, toColor) <= MAX_TINT_STEP
    );
  };
  const regions: Region[] = [];
  for (let seed = 0; seed < isVisited.length; seed++) {
    const cellIndexes = isVisited[seed] ? [] : floodFill([seed], background, isVisited, isGradual);
    if (cellIndexes.length >= MIN_SHADOW_AREA_RATIO * isVisited.length) {
      regions.push({ cellIndexes, color: getMeanColor(background, cellIndexes) });
    }
  }
  return regions.sort((first, second) => second.color.luma - first.color.luma);
}

/** True if `cellIndexes` enclose lighter cells, and so are a printed background, not paper. */
function hasEnclosedLightPrint(background: BackgroundCells, { cellIndexes }: Region): boolean {
  const { luma } = background;
  const isReached = new Uint8Array(luma.length);
  for (const cellIndex of cellIndexes) isReached[cellIndex] = 1;
  const seeds = [...luma.keys()].filter(
    (cellIndex) => !isReached[cellIndex] && isBorderCell(cellIndex, background),
  );
  floodFill(seeds, background, isReached, () => true);
  const maxLuma = cellIndexes.reduce(
    (maxValue, cellIndex) => Math.max(maxValue, getValue(luma, cellIndex)),
    0,
  );
  const lightValues = luma.filter(
    (value, cellIndex) => !isReached[cellIndex] && value > LIGHT_PRINT_LUMA_RATIO * maxLuma,
  );
  return lightValues.length > MAX_LIGHT_PRINT_AREA_RATIO * cellIndexes.length;
}

/** True if `cellIndexes` border lighter cells that are not near `paperMask`, unlike a shadow. */
function hasAdjacentLightPrint(
  background: BackgroundCells,
  { cellIndexes }: Region,
  paperMask: Plane,
): boolean {
  const { luma } = background;
  const regionLuma = new Float32Array(luma.length);
  for (const cellIndex of cellIndexes) regionLuma[cellIndex] = getValue(luma, cellIndex);
  const nearbyLuma = foldNeighborhoods(regionLuma, background, 2, Math.max);
  const isNearPaper = foldNeighborhoods(
    paperMask,
    background,
    2 * MAX_PENUMBRA_CELL_COUNT,
    Math.max,
  );
  const lightValues = nearbyLuma.filter(
    (value, cellIndex) =>
      value > 0 &&
      !isNearPaper[cellIndex] &&
      getValue(luma, cellIndex) > LIGHT_PRINT_LUMA_RATIO * value,
  );
  return lightValues.length > MAX_LIGHT_PRINT_AREA_RATIO * cellIndexes.length;
}

function isPaperColor({ red, green, blue, luma }: Color): boolean {
  return (
    luma >= MIN_PAPER_LUMA &&
    blue >= MIN_PAPER_BLUE_RATIO * red &&
    blue <= MAX_PAPER_BLUE_RATIO * red &&
    Math.abs(green - (red + blue) / 2) <= MAX_PAPER_GREEN_CAST * luma
  );
}

function isShadeOf(color: Color, paperColor: Color): boolean {
  const lumaRatio = Math.min(1, color.luma / paperColor.luma);
  return (
    lumaRatio >= MIN_SHADOW_LUMA_RATIO &&
    getTintDifference(color, paperColor) <= MAX_TINT_DIFFERENCE + MAX_TINT_DRIFT * (1 - lumaRatio)
  );
}

/** Extends `mask` by the edges of shadows: the cells with both lighter and darker paper nearby. */
function addPenumbras(background: BackgroundCells, mask: Plane): Plane {
  const foldPaperLuma = (combine: typeof Math.max, emptyValue: number): Plane => {
    const values = background.luma.map((value, cellIndex) =>
      mask[cellIndex] ? value : emptyValue,
    );
    return foldNeighborhoods(values, background, MAX_PENUMBRA_CELL_COUNT, combine);
  };
  const minLuma = foldPaperLuma(Math.min, Infinity);
  const maxLuma = foldPaperLuma(Math.max, 0);
  return background.luma.map((value, cellIndex) =>
    Number(value >= getValue(minLuma, cellIndex) && value <= getValue(maxLuma, cellIndex)),
  );
}

function createFinePrintTest(background: BackgroundCells): (cellIndex: number) => boolean {
  const { luma, meanLuma } = background;
  const surroundingLuma = closeGaps(luma, background, FINE_PRINT_RADIUS);
  return (cellIndex) =>
    getValue(luma, cellIndex) < FINE_PRINT_LUMA_RATIO * getValue(surroundingLuma, cellIndex) &&
    getValue(meanLuma, cellIndex) < FINE_PRINT_LUMA_RATIO * getValue(luma, cellIndex);
}

/** Returns null if `background` has no paper, as for a photograph or a dark card. */
export function findPaper(background: BackgroundCells): Paper | null {
  const regions = listRegions(background);
  const litRegion = regions.find(
    (region) =>
      region.cellIndexes.length >= MIN_PAPER_AREA_RATIO * background.luma.length &&
      isPaperColor(region.color) &&
      !hasEnclosedLightPrint(background, region),
  );
  if (!litRegion) return null;

  const { color } = litRegion;
  const regionMask = new Float32Array(background.luma.length);
  // A shadow reaches the border of the page. A gray area inside the page is printed.
  const isShadow = (region: Region): boolean =>
    isShadeOf(region.color, color) &&
    region.cellIndexes.some((cellIndex) => isBorderCell(cellIndex, background)) &&
    !hasEnclosedLightPrint(background, region) &&
    (region.color.luma > color.luma || !hasAdjacentLightPrint(background, region, regionMask));
  for (const region of regions) {
    if (region !== litRegion && !isShadow(region)) continue;
    for (const cellIndex of region.cellIndexes) regionMask[cellIndex] = 1;
  }
  const isFinePrint = createFinePrintTest(background);
  const mask = addPenumbras(background, regionMask).map((isPaper, cellIndex) =>
    Number(
      isPaper === 1 &&
        !isFinePrint(cellIndex) &&
        isShadeOf(getCellColor(background, cellIndex), color),
    ),
  );
  return { mask, color };
}
