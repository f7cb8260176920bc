import {
  containsPoint,
  getColorDistance,
  getLuma,
  type ColorImage,
  type PhotoSample,
} from './colorImage';
import { getFraction, getQuantile, isPaperColor, probeEdge, type Paper } from './findPaper';
import { isOnUniformSurface } from './ink';
import { getLinePoint, getSine, type Line } from './lines';
import { getSignedArea, type Side } from './outline';

const MIN_AREA_FRACTION = 0.08;
const MAX_AREA_FRACTION = 0.92;
const MAX_CORNER_OVERHANG = 2;
const MAX_PARALLEL_SINE = 0.02;
const MAX_SCAN_SKEW_SINE = 0.05;
const MAX_FRAME_SKEW_SINE = 0.17;
const MIN_EDGE_CONTRAST = 12;
const MIN_EDGE_FRACTION = 0.8;
const MIN_BACKGROUND_RATIO = 0.85;
const MIN_SECOND_PAPER_RATIO = 1.15;
const CONTINUATION_DISTANCES = [5, 7, 9, 11];
const MIN_LIT_RATIO = 0.6;
const MIN_SHADED_INK_CONTRAST = 0.2;
const MIN_BOLD_INK_CONTRAST = 0.3;
const MAX_OUTER_INK_FRACTION = 0.02;
const MAX_OUTER_INK_RATIO = 0.25;

function hasUsableSize({ surface }: PhotoSample, { corners }: Paper): boolean {
  const fraction = getSignedArea(corners) / (surface.width * surface.height);
  return fraction >= MIN_AREA_FRACTION && fraction <= MAX_AREA_FRACTION;
}

function getTiltSine({ direction }: Line): number {
  return Math.min(Math.abs(direction.x), Math.abs(direction.y));
}

/** False if `sides` form a nearly axis-aligned rectangle, as in a screenshot or a flatbed scan. */
function isPhotographed(_sample: PhotoSample, { sides }: Paper): boolean {
  const [top, right, bottom, left] = sides;
  const isConverging = (first: Side, second: Side): boolean =>
    !first.isOnFrame && !second.isOnFrame && Math.abs(getSine(first, second)) > MAX_PARALLEL_SINE;
  return (
    isConverging(top, bottom) ||
    isConverging(left, right) ||
    sides.some((side) => getTiltSine(side) > MAX_SCAN_SKEW_SINE)
  );
}

/**
 * True if all `corners` are inside the image. At most two `sides` can be on the image's border, and
 * only if the paper is nearly axis-aligned, because the warp would otherwise shear the print.
 */
function fitsFrame({ surface }: PhotoSample, { corners, sides }: Paper): boolean {
  const isInside = corners.every(
    ({ x, y }) => Math.min(x, y, surface.width - x, surface.height - y) > -MAX_CORNER_OVERHANG,
  );
  const frameSideCount = sides.filter((side) => side.isOnFrame).length;
  const isAxisAligned = sides.every((side) => getTiltSine(side) < MAX_FRAME_SKEW_SINE);
  return isInside && (frameSideCount === 0 || (frameSideCount <= 2 && isAxisAligned));
}

function hasDistinctSides(_sample: PhotoSample, { edgeProbes }: Paper): boolean {
  return edgeProbes.every(
    (probes) =>
      getFraction(
        probes,
        ([inner, outer]) => getColorDistance(inner, outer) >= MIN_EDGE_CONTRAST,
      ) >= MIN_EDGE_FRACTION,
  );
}

/** Lists the median ratio of inner to outer luma for each side in `edgeProbes`. */
function listBackgroundRatios({ edgeProbes }: Paper): number[] {
  return edgeProbes.map((probes) => Math.exp(getQuantile(probes.map(getLumaRatio), 0.5)));
}

/** False if `paper` is darker than its surroundings, as a picture or a tinted box on a page is. */
function isLighterThanBackground(_sample: PhotoSample, paper: Paper): boolean {
  return getQuantile(listBackgroundRatios(paper), 0.5) >= MIN_BACKGROUND_RATIO;
}

function getLumaRatio([inner, outer]: [number, number]): number {
  return Math.log((getLuma(inner) + 1) / (getLuma(outer) + 1));
}

/**
 * True if the edge of `side` continues past `end`, next to the same background or with the same
 * luma ratio, as in a shadow. Null if the image ends there.
 */
function continuesPast(image: ColorImage, side: Side, end: 'start' | 'end'): boolean | null {
  if (side.isOnFrame) return false;
  const getPosition = (distance: number): number =>
    end === 'start' ? -distance : side.length + distance;
  const reference = probeEdge(image, side, getPosition(-5));
  const minContrast = Math.max(MIN_EDGE_CONTRAST, getColorDistance(...reference) / 6);
  const positions = CONTINUATION_DISTANCES.map(getPosition).filter((position) =>
    containsPoint(image, getLinePoint(side, position)),
  );
  if (positions.length < 2) return null;
  const fraction = getFraction(positions, (position) => {
    const probe = probeEdge(image, side, position);
    const contrast = getColorDistance(...probe);
    const hasSameBackground =
      contrast >= Math.max(minContrast, 1.5 * getColorDistance(probe[1], reference[1]));
    const ratioChange = getLumaRatio(probe) / getLumaRatio(reference);
    const hasSameRatio = contrast >= MIN_EDGE_CONTRAST / 2 && ratioChange > 0.5 && ratioChange < 2;
    return hasSameBackground || hasSameRatio;
  });
  return fraction > 0.5;
}

/**
 * False if one of `sides` is a fold, a shadow's edge or a printed band: both of its neighbors
 * continue past it, or the side itself continues past both corners.
 */
function endsAtEachSide({ surface }: PhotoSample, { sides }: Paper): boolean {
  const [top, right, bottom, left] = sides;
  const neighbors: [Side, Side][] = [
    [left, right],
    [top, bottom],
    [right, left],
    [bottom, top],
    ...sides.map((side): [Side, Side] => [side, side]),
  ];
  return !neighbors.some(([before, after]) => {
    const results = [continuesPast(surface, before, 'end'), continuesPast(surface, after, 'start')];
    return results.includes(true) && !results.includes(false);
  });
}

/** False if `paper.outerInk` has enough print to be another paper, or another part of this one. */
function enclosesAllInk({ surface }: PhotoSample, paper: Paper): boolean {
  const { color, corners, innerInkCount, outerInk } = paper;
  const printPoints = outerInk.filter(({ surfaceColor, contrast }) => {
    const isLit = getLuma(surfaceColor) >= MIN_LIT_RATIO * getLuma(color);
    // A low-contrast mark counts as print only on a paper-colored surface. Elsewhere it is texture.
    return isPaperColor(surfaceColor, color)
      ? isLit || contrast >= MIN_SHADED_INK_CONTRAST
      : contrast >= MIN_BOLD_INK_CONTRAST && (contrast === 1 || isLit);
  });
  const printCount = printPoints.filter((point) => isOnUniformSurface(surface, point)).length;
  return (
    printCount <=
    Math.min(MAX_OUTER_INK_FRACTION * getSignedArea(corners), MAX_OUTER_INK_RATIO * innerInkCount)
  );
}

const CONFIDENCE_RULES = [
  hasUsableSize,
  isPhotographed,
  fitsFrame,
  hasDistinctSides,
  isLighterThanBackground,
  endsAtEachSide,
  enclosesAllInk,
];

/** True if a crop to `paper` is useful and removes no content. */
export function isSafeToCrop(sample: PhotoSample, paper: Paper): boolean {
  return CONFIDENCE_RULES.every((passesRule) => passesRule(sample, paper));
}

/** True if `other`, an outline next to `paper`, is also paper and not part of the background. */
export function isSecondPaper(other: Paper, paper: Paper): boolean {
  return (
    getLuma(other.color) >= MIN_LIT_RATIO * getLuma(paper.color) &&
    listBackgroundRatios(other).every((ratio) => ratio > MIN_SECOND_PAPER_RATIO)
  );
}
