import { getDistance, getImageCorners, isConvex } from '@/lib/foundation/math/quadrilateral';
import type { Quadrilateral } from '@/lib/services/geometry';

import { containsPoint } from './colorImage';
import { ANGLE_COUNT, NO_EDGE, RADIANS_PER_DEGREE, type EdgeMap } from './edges';
import { getCrossingPosition, getIntersection, getLinePoint, getSine, type Line } from './lines';
import { listSegments, orderCorners } from './outline';

interface ProfiledLine extends Line {
  /** The running count of the positions that lie on an edge. Null for a border of the image. */
  edgeCounts: Int16Array | null;
}

type LinePair = [ProfiledLine, ProfiledLine];

const EDGE_OFFSETS = [0, -1, 1, -2, 2];
const EDGE_ANGLE_TOLERANCE = 14;
const MAX_OPPOSITE_SINE = 0.6;
const MIN_CORNER_SINE = 0.68;
const MIN_SIDE_LENGTH = 28;
const MIN_EDGE_FRACTION = 0.4;
const GAP_PENALTY = 1.5;
// An edge that continues past a corner suggests that the paper does too.
const OVERSHOOT_LENGTH = 12;
const MAX_OUTLINE_COUNT = 12;
const MIN_CORNER_DISTANCE = 10;

function profileLine(edges: EdgeMap, line: Line): ProfiledLine {
  const { angles, width, height } = edges;
  const { x: stepX, y: stepY } = line.direction;
  const lineAngle = Math.atan2(stepY, stepX) / RADIANS_PER_DEGREE + 2 * ANGLE_COUNT;
  const halfLength = Math.ceil(Math.hypot(width, height));
  const edgeCounts = new Int16Array(2 * halfLength);
  const origin = getLinePoint(line, -halfLength);
  for (let position = 0, edgeCount = 0; position < edgeCounts.length; position++) {
    const x = origin.x + stepX * position;
    const y = origin.y + stepY * position;
    const isOnEdge =
      containsPoint(edges, { x, y }) &&
      EDGE_OFFSETS.some((offset) => {
        const angle = angles[((y - stepX * offset) | 0) * width + ((x + stepY * offset) | 0)];
        if (angle === undefined || angle === NO_EDGE) return false;
        return (lineAngle - angle + EDGE_ANGLE_TOLERANCE) % ANGLE_COUNT < 2 * EDGE_ANGLE_TOLERANCE;
      });
    if (isOnEdge) edgeCount++;
    edgeCounts[position] = edgeCount;
  }
  return { origin, direction: line.direction, edgeCounts };
}

/**
 * Scores the part of `line` between `first` and `second`, or returns -Infinity if it is no side.
 */
function scoreSide(line: ProfiledLine, [first, second]: LinePair): number {
  const firstPosition = getCrossingPosition(line, first);
  const secondPosition = getCrossingPosition(line, second);
  const start = Math.round(Math.min(firstPosition, secondPosition));
  const end = Math.round(Math.max(firstPosition, secondPosition));
  const { edgeCounts } = line;
  // The comparisons are negated so that NaN, from parallel lines or a missing count, fails them.
  if (!(end - start >= MIN_SIDE_LENGTH)) return -Infinity;
  if (!edgeCounts) return 0;

  const edgeLength = (edgeCounts[end] ?? NaN) - (edgeCounts[start] ?? NaN);
  if (!(edgeLength >= MIN_EDGE_FRACTION * (end - start))) return -Infinity;
  const extendedLength =
    (edgeCounts[end + OVERSHOOT_LENGTH] ?? edgeCounts[end] ?? 0) -
    (edgeCounts[start - OVERSHOOT_LENGTH] ?? 0);
  return edgeLength - GAP_PENALTY * (end - start - edgeLength) - (extendedLength - edgeLength);
}

function listOppositePairs(lines: readonly ProfiledLine[]): LinePair[] {
  return lines.flatMap((first, index) =>
    lines
      .slice(index + 1)
      .filter((second) => Math.abs(getSine(first, second)) < MAX_OPPOSITE_SINE)
      .map((second): LinePair => [first, second]),
  );
}

function intersectPairs([top, bottom]: LinePair, [left, right]: LinePair): Quadrilateral {
  return [
    getIntersection(top, left),
    getIntersection(top, right),
    getIntersection(bottom, right),
    getIntersection(bottom, left),
  ];
}

function isConvexInEitherOrder(corners: Quadrilateral): boolean {
  const [first, second, third, fourth] = corners;
  return (
    isConvex(corners, MIN_CORNER_SINE) || isConvex([fourth, third, second, first], MIN_CORNER_SINE)
  );
}

/** Removes near-duplicates from `candidates`, which a thick or curved edge produces. */
function listDistinctOutlines(candidates: readonly Quadrilateral[]): Quadrilateral[] {
  const outlines: Quadrilateral[] = [];
  for (const corners of candidates) {
    const isDuplicate = outlines.some((outline) =>
      corners.every((corner) =>
        outline.some((other) => getDistance(corner, other) < MIN_CORNER_DISTANCE),
      ),
    );
    if (!isDuplicate) outlines.push(orderCorners(corners));
    if (outlines.length === MAX_OUTLINE_COUNT) break;
  }
  return outlines;
}

/** Lists quadrilaterals of `lines` and the image's borders, by descending overlap with `edges`. */
export function proposeOutlines(edges: EdgeMap, lines: readonly Line[]): Quadrilateral[] {
  const allLines = [
    ...lines.map((line) => profileLine(edges, line)),
    ...listSegments(getImageCorners(edges)).map((border) => ({ ...border, edgeCounts: null })),
  ];
  const pairs = listOppositePairs(allLines);
  const candidates: { corners: Quadrilateral; score: number }[] = [];
  pairs.forEach((pair, pairIndex) => {
    const crossScores = new Map<ProfiledLine, number>();
    for (const line of allLines) {
      const isCrossing = Math.abs(getSine(line, pair[0])) > MIN_CORNER_SINE;
      const score = isCrossing ? scoreSide(line, pair) : -Infinity;
      if (score > -Infinity) crossScores.set(line, score);
    }
    if (crossScores.size < 2) return;
    for (const crossPair of pairs.slice(pairIndex + 1)) {
      const crossScore =
        (crossScores.get(crossPair[0]) ?? -Infinity) + (crossScores.get(crossPair[1]) ?? -Infinity);
      if (crossScore === -Infinity) continue;
      const score = crossScore + scoreSide(pair[0], crossPair) + scoreSide(pair[1], crossPair);
      if (score <= 0) continue;
      const corners = intersectPairs(pair, crossPair);
      if (isConvexInEitherOrder(corners)) candidates.push({ corners, score });
    }
  });
  candidates.sort((first, second) => second.score - first.score);
  return listDistinctOutlines(candidates.map(({ corners }) => corners));
}
