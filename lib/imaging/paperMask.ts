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

// Light changes gradually from one cell to the next. The edge of something printed does not.
const MAX_LUMA_STEP = 0.05;
const MAX_TINT_STEP = 0.04;

// Of all cells.
const MIN_PAPER_AREA_RATIO = 0.08;
const MIN_SHADOW_AREA_RATIO = 0.005;

const MIN_PAPER_LUMA = 60;
// Blue over red. Lamps and cream paper are far warmer than shade is cool.
const MIN_PAPER_BLUE_RATIO = 0.5;
const MAX_PAPER_BLUE_RATIO = 1.4;
const MAX_PAPER_GREEN_CAST = 0.15;

// Of the paper's luma. Anything darker is print.
const MIN_SHADOW_LUMA_RATIO = 0.3;
// A shadow is lit by other lamps than the paper is, so its tint drifts with its depth.
const MAX_TINT_DIFFERENCE = 0.1;
const MAX_TINT_DRIFT = 0.3;
const MAX_PENUMBRA_CELL_COUNT = 4;

// Print that is too fine to show the paper between its letters looks like a local minimum in the light.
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
  cells: number[];
  color: Color;
}

export interface Paper {
  /** 1 for a cell that shows paper, lit or in shadow, and 0 for a picture or a printed area. */
  mask: Plane;
  color: Color;
}

function getMeanColor(background: BackgroundCells, cells: number[]): Color {
  const getMean = (plane: Plane): number =>
    cells.reduce((sum, cell) => sum + getValue(plane, cell), 0) / cells.length;
  const { red, green, blue, luma } = background;
  return { red: getMean(red), green: getMean(green), blue: getMean(blue), luma: getMean(luma) };
}

function getTintDifference(first: Color, second: Color): number {
  return Math.max(
    Math.abs(first.red / first.luma - second.red / second.luma),
    Math.abs(first.blue / first.luma - second.blue / second.luma),
  );
}

function getCellColor({ red, green, blue, luma }: BackgroundCells, cell: number): Color {
  return {
    red: getValue(red, cell),
    green: getValue(green, cell),
    blue: getValue(blue, cell),
    luma: getValue(luma, cell),
  };
}

/** Lists the regions that are large enough for a shadow, the brightest first. */
function listRegions(background: BackgroundCells): Region[] {
  const isVisited = new Uint8Array(background.luma.length);
  const isGradual = (fromCell: number, toCell: number): boolean => {
    const from = getCellColor(background, fromCell);
    const to = getCellColor(background, toCell);
    return (
      Math.abs(from.luma - to.luma) <= MAX_LUMA_STEP * Math.max(from.luma, to.luma) &&
      getTintDifference(from, to) <= MAX_TINT_STEP
    );
  };
  const regions: Region[] = [];
  for (let seed = 0; seed < isVisited.length; seed++) {
    const cells = isVisited[seed] ? [] : floodFill([seed], background, isVisited, isGradual);
    if (cells.length >= MIN_SHADOW_AREA_RATIO * isVisited.length) {
      regions.push({ cells, color: getMeanColor(background, cells) });
    }
  }
  return regions.sort((first, second) => second.color.luma - first.color.luma);
}

/** Nothing on paper is lighter than the paper, so such a region is a printed background. */
function enclosesLightPrint(background: BackgroundCells, { cells }: Region): boolean {
  const { luma } = background;
  const isOpen = new Uint8Array(luma.length);
  for (const cell of cells) isOpen[cell] = 1;
  const seeds = [...luma.keys()].filter((cell) => !isOpen[cell] && isBorderCell(cell, background));
  floodFill(seeds, background, isOpen, () => true);
  const maxLuma = cells.reduce((max, cell) => Math.max(max, getValue(luma, cell)), 0);
  const lightValues = luma.filter(
    (value, cell) => !isOpen[cell] && value > LIGHT_PRINT_LUMA_RATIO * maxLuma,
  );
  return lightValues.length > MAX_LIGHT_PRINT_AREA_RATIO * cells.length;
}

/** A shadow lightens only towards paper. `paperMask` is the lighter paper that is known. */
function adjoinsLightPrint(
  background: BackgroundCells,
  { cells }: Region,
  paperMask: Plane,
): boolean {
  const { luma } = background;
  const regionLuma = new Float32Array(luma.length);
  for (const cell of cells) regionLuma[cell] = getValue(luma, cell);
  const nearbyLuma = foldNeighborhoods(regionLuma, background, 2, Math.max);
  const isNearPaper = foldNeighborhoods(
    paperMask,
    background,
    2 * MAX_PENUMBRA_CELL_COUNT,
    Math.max,
  );
  const lightValues = nearbyLuma.filter(
    (value, cell) =>
      value > 0 && !isNearPaper[cell] && getValue(luma, cell) > LIGHT_PRINT_LUMA_RATIO * value,
  );
  return lightValues.length > MAX_LIGHT_PRINT_AREA_RATIO * cells.length;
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

/** Adds the edges of shadows: the cells with both lighter and darker paper nearby. */
function addPenumbras(background: BackgroundCells, mask: Plane): Plane {
  const foldPaperLuma = (combine: typeof Math.max, emptyValue: number): Plane => {
    const values = background.luma.map((value, cell) => (mask[cell] ? value : emptyValue));
    return foldNeighborhoods(values, background, MAX_PENUMBRA_CELL_COUNT, combine);
  };
  const minLuma = foldPaperLuma(Math.min, Infinity);
  const maxLuma = foldPaperLuma(Math.max, 0);
  return background.luma.map((value, cell) =>
    Number(value >= getValue(minLuma, cell) && value <= getValue(maxLuma, cell)),
  );
}

function createFinePrintTest(background: BackgroundCells): (cell: number) => boolean {
  const { luma, meanLuma } = background;
  const surroundingLuma = closeGaps(luma, background, FINE_PRINT_RADIUS);
  return (cell) =>
    getValue(luma, cell) < FINE_PRINT_LUMA_RATIO * getValue(surroundingLuma, cell) &&
    getValue(meanLuma, cell) < FINE_PRINT_LUMA_RATIO * getValue(luma, cell);
}

/** Returns null for a page without paper, such as a photograph or a dark card. */
export function findPaper(background: BackgroundCells): Paper | null {
  const regions = listRegions(background);
  const litRegion = regions.find(
    (region) =>
      region.cells.length >= MIN_PAPER_AREA_RATIO * background.luma.length &&
      isPaperColor(region.color) &&
      !enclosesLightPrint(background, region),
  );
  if (!litRegion) return null;

  const { color } = litRegion;
  const regionMask = new Float32Array(background.luma.length);
  // A shadow falls across the edge of the page. A gray area inside the page is printed.
  const isShadow = (region: Region): boolean =>
    isShadeOf(region.color, color) &&
    region.cells.some((cell) => isBorderCell(cell, background)) &&
    !enclosesLightPrint(background, region) &&
    (region.color.luma > color.luma || !adjoinsLightPrint(background, region, regionMask));
  for (const region of regions) {
    if (region === litRegion || isShadow(region))
      for (const cell of region.cells) regionMask[cell] = 1;
  }
  const isFinePrint = createFinePrintTest(background);
  const mask = addPenumbras(background, regionMask).map((isPaper, cell) =>
    Number(isPaper === 1 && !isFinePrint(cell) && isShadeOf(getCellColor(background, cell), color)),
  );
  return { mask, color };
}
