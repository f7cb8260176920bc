import type { Point } from '@/lib/services/geometry';

import {
  getCenterX,
  getCenterY,
  getMedianHeight,
  getQuantile,
  getRight,
  type TextLine,
} from './lineGeometry';

// About 6 degrees, in steps of about 0.15 degrees.
const MAX_SLOPE = 0.1;
const SLOPE_STEP = 0.0025;
// The maximum distance between the centers of one row, in line heights.
const ALIGNMENT_TOLERANCE = 0.4;
// Rows are evenly spaced, so a steeper slope can align each line with the next row. A slope must
// therefore exceed the score of slope 0 by this factor.
const MIN_SCORE_GAIN = 1.15;
// Each of these is compared with every line. The leftmost lines span the longest distances.
const MAX_ANCHOR_LINE_COUNT = 150;

/**
 * Returns the steepest slope that `lines` allow: a line's bounds are at least slope × width high.
 */
function getSlopeLimit(lines: readonly TextLine[]): number {
  const ratios = lines.map(({ bounds }) => bounds.height / bounds.width);
  return Math.min(MAX_SLOPE, getQuantile(ratios, 0));
}

/** Lists the offsets between side-by-side `lines` that a slope up to `slopeLimit` could align. */
function listCenterOffsets(lines: readonly TextLine[], slopeLimit: number): Point[] {
  const offsets: Point[] = [];
  const anchorLines = [...lines]
    .sort((first, second) => first.bounds.x - second.bounds.x)
    .slice(0, MAX_ANCHOR_LINE_COUNT);
  for (const { bounds: left } of anchorLines) {
    for (const { bounds: right } of lines) {
      if (right.x < getRight(left)) continue;
      const x = getCenterX(right) - getCenterX(left);
      const y = getCenterY(right) - getCenterY(left);
      if (Math.abs(y) <= slopeLimit * x + left.height) offsets.push({ x, y });
    }
  }
  return offsets;
}

/** Returns the slope at which the most side-by-side `lines` share a row. */
function estimateSlope(lines: readonly TextLine[]): number {
  const angles = lines.flatMap(({ angle }) => angle ?? []);
  const reportedSlope = Math.tan((getQuantile(angles, 0.5) * Math.PI) / 180);
  // An engine can report 0 for a slightly sloped line, so only a steep angle is used directly.
  if (Math.abs(reportedSlope) > MAX_SLOPE) return reportedSlope;

  const slopeLimit = getSlopeLimit(lines);
  const offsets = listCenterOffsets(lines, slopeLimit);
  const tolerance = ALIGNMENT_TOLERANCE * getMedianHeight(lines);
  const getScore = (slope: number): number =>
    offsets.reduce(
      (sum, { x, y }) => sum + Math.max(0, 1 - Math.abs(y - slope * x) / tolerance),
      0,
    );

  let bestFit = { slope: 0, score: MIN_SCORE_GAIN * getScore(0) };
  for (let magnitude = SLOPE_STEP; magnitude <= slopeLimit; magnitude += SLOPE_STEP) {
    for (const slope of [magnitude, -magnitude]) {
      const score = getScore(slope);
      if (score > bestFit.score) bestFit = { slope, score };
    }
  }
  return bestFit.slope;
}

/** A line with the skew removed from its bounds. */
export interface DeskewedLine<Line> extends TextLine {
  source: Line;
}

export function removeSkew<Line extends TextLine>(lines: readonly Line[]): DeskewedLine<Line>[] {
  const slope = estimateSlope(lines);
  return lines.map((source) => {
    const { text, bounds } = source;
    const height = Math.max(bounds.height - Math.abs(slope) * bounds.width, bounds.height / 4);
    const x = bounds.x + slope * getCenterY(bounds);
    const y = getCenterY(bounds) - slope * getCenterX(bounds) - height / 2;
    return { text, bounds: { x, y, width: bounds.width, height }, source };
  });
}
