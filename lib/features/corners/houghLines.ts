import { ANGLE_COUNT, RADIANS_PER_DEGREE, type EdgeMap, type EdgePoint } from './edges';
import { fitLine, getOffset, getSine, type Line } from './lines';

interface Peak {
  angle: number;
  offset: number;
  voteCount: number;
}

const ANGLE_STEP = 2;
const VOTE_ANGLE_TOLERANCE = 5;
const MEMBER_ANGLE_TOLERANCE = 10;
const MEMBER_DISTANCE = 2;
const MIN_MEMBER_COUNT = 18;
const MIN_VOTE_COUNT = 15_000;
const MAX_PEAK_COUNT = 90;
const MAX_LINE_COUNT = 24;
// Planks and stripes would otherwise fill `MAX_LINE_COUNT`.
const MAX_PARALLEL_COUNT = 7;
const MAX_PARALLEL_SINE = 0.07;

function listPointGroups(edges: EdgeMap, angle: number, tolerance: number): EdgePoint[][] {
  return Array.from(
    { length: 2 * tolerance + 1 },
    (_, index) =>
      edges.pointsByAngle[(angle + index - tolerance + ANGLE_COUNT) % ANGLE_COUNT] ?? [],
  );
}

/** Lists the local maxima of the Hough transform's row for `angle`. */
function listPeaks(edges: EdgeMap, angle: number): Peak[] {
  const maxOffset = edges.width + edges.height;
  const votesByOffset = new Int32Array(2 * maxOffset);
  const sine = Math.sin(angle * RADIANS_PER_DEGREE);
  const cosine = Math.cos(angle * RADIANS_PER_DEGREE);
  for (const points of listPointGroups(edges, angle, VOTE_ANGLE_TOLERANCE)) {
    for (const { x, y, weight } of points) {
      // An edge that is up to half a step off `angle` spreads over two bins.
      const bin = (x * sine - y * cosine + maxOffset) | 0;
      votesByOffset[bin] = (votesByOffset[bin] ?? 0) + weight;
      votesByOffset[bin + 1] = (votesByOffset[bin + 1] ?? 0) + weight;
    }
  }
  const peaks: Peak[] = [];
  for (let bin = 1; bin < votesByOffset.length - 1; bin++) {
    const voteCount = votesByOffset[bin] ?? 0;
    if (voteCount < MIN_VOTE_COUNT) continue;
    if (voteCount > (votesByOffset[bin - 1] ?? 0) && voteCount >= (votesByOffset[bin + 1] ?? 0)) {
      peaks.push({ angle, offset: bin - maxOffset, voteCount });
    }
  }
  return peaks;
}

function createPeakLine({ angle, offset }: Peak): Line {
  const x = Math.cos(angle * RADIANS_PER_DEGREE);
  const y = Math.sin(angle * RADIANS_PER_DEGREE);
  return { origin: { x: y * offset, y: -x * offset }, direction: { x, y } };
}

/**
 * Lists the `edges` points along the line. `getOffset` is inlined, as its calls dominated the time.
 */
function listNearPoints(edges: EdgeMap, angle: number, { origin, direction }: Line): EdgePoint[] {
  const { x: originX, y: originY } = origin;
  const { x: stepX, y: stepY } = direction;
  const nearPoints: EdgePoint[] = [];
  for (const points of listPointGroups(edges, angle, MEMBER_ANGLE_TOLERANCE)) {
    for (const point of points) {
      const offset = (point.x - originX) * stepY - (point.y - originY) * stepX;
      if (offset < MEMBER_DISTANCE && offset > -MEMBER_DISTANCE) nearPoints.push(point);
    }
  }
  return nearPoints;
}

/** Lists the lines of `edges`, strongest first. Each edge point belongs to at most one line. */
export function detectLines(edges: EdgeMap): Line[] {
  const peaks = Array.from({ length: ANGLE_COUNT / ANGLE_STEP }, (_, index) =>
    listPeaks(edges, index * ANGLE_STEP),
  )
    .flat()
    .sort((first, second) => second.voteCount - first.voteCount);

  const lines: Line[] = [];
  const usedPoints = new Set<EdgePoint>();
  let examinedPeakCount = 0;
  for (const peak of peaks) {
    const peakLine = createPeakLine(peak);
    const parallels = lines.filter((line) => Math.abs(getSine(line, peakLine)) < MAX_PARALLEL_SINE);
    if (parallels.length >= MAX_PARALLEL_COUNT) continue;
    if (parallels.some(({ origin }) => Math.abs(getOffset(peakLine, origin)) < MEMBER_DISTANCE)) {
      continue;
    }
    const members = listNearPoints(edges, peak.angle, peakLine).filter(
      (point) => !usedPoints.has(point),
    );
    if (members.length >= MIN_MEMBER_COUNT) {
      members.forEach((point) => usedPoints.add(point));
      lines.push(fitLine(members, peakLine.direction));
    }
    examinedPeakCount++;
    if (lines.length === MAX_LINE_COUNT || examinedPeakCount === MAX_PEAK_COUNT) break;
  }
  return lines;
}
