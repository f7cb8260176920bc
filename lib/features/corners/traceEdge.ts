import { getColor, getColorDistance, type ColorImage } from './colorImage';
import { getLinePoint } from './lines';
import type { Side } from './outline';

/** A point of an edge, in the coordinates of `getLinePoint`. */
export interface TracePoint {
  position: number;
  offset: number;
  contrast: number;
}

const POINT_COUNT = 32;
// A folded or curled paper's edge is this far from the straight line between its corners.
const MAX_OFFSET = 8;
const SATURATED_CONTRAST = 40;
const OFFSET_PENALTY = 1.5;
const STEP_PENALTY = 6;

/** Lists the color change across `side` at each offset from `-MAX_OFFSET` to `MAX_OFFSET`. */
function measureContrasts(image: ColorImage, side: Side, position: number): number[] {
  const colors: number[] = [];
  for (let offset = -MAX_OFFSET - 1; offset <= MAX_OFFSET + 1; offset++) {
    colors.push(getColor(image, getLinePoint(side, position, offset)));
  }
  return colors.slice(2).map((color, index) => getColorDistance(color, colors[index] ?? 0));
}

/** Returns whichever of `index` and its neighbors has the best of `scores` after `STEP_PENALTY`. */
function findBestStep(scores: readonly number[], index: number): { index: number; score: number } {
  const score = scores[index] ?? 0;
  const before = (scores[index - 1] ?? -Infinity) - STEP_PENALTY;
  const after = (scores[index + 1] ?? -Infinity) - STEP_PENALTY;
  if (score >= before && score >= after) return { index, score };
  return before > after ? { index: index - 1, score: before } : { index: index + 1, score: after };
}

/** Traces the strongest continuous edge near `side`, excluding its corners (Viterbi algorithm). */
export function traceEdge(image: ColorImage, side: Side): TracePoint[] {
  const rows: { position: number; contrasts: number[]; scores: number[] }[] = [];
  let scores: number[] = [];
  for (let pointIndex = 0; pointIndex < POINT_COUNT; pointIndex++) {
    const position = (side.length * (pointIndex + 1.5)) / (POINT_COUNT + 2);
    const contrasts = measureContrasts(image, side, position);
    const previousScores = scores;
    scores = contrasts.map(
      (contrast, index) =>
        findBestStep(previousScores, index).score +
        Math.min(contrast, SATURATED_CONTRAST) -
        OFFSET_PENALTY * Math.abs(index - MAX_OFFSET),
    );
    rows.push({ position, contrasts, scores });
  }

  let index = scores.indexOf(Math.max(...scores));
  return rows.reverse().map(({ position, contrasts, scores: rowScores }) => {
    index = findBestStep(rowScores, index).index;
    const contrast = contrasts[index] ?? 0;
    const before = contrasts[index - 1] ?? 0;
    const after = contrasts[index + 1] ?? 0;
    const subpixelOffset = (after - before) / (before + contrast + after + 1);
    return { position, offset: index - MAX_OFFSET + subpixelOffset, contrast };
  });
}
