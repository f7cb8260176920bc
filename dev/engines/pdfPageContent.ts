import type * as Pdfjs from 'pdfjs-dist';
import type { TextItem } from 'pdfjs-dist/types/src/display/api';

import { convertToVisualOrder } from '@/lib/features/sharing/pdf/visualOrder';
import type { Point, Rectangle } from '@/lib/services/geometry';
import type { PdfPageContent } from '@/lib/services/pdfRenderer';

// All in font sizes.
const ASCENT = 0.85;
const DESCENT = 0.25;
const MAX_BASELINE_OFFSET = 0.6;
const MAX_WORD_GAP = 2;
const MAX_BACKWARD_STEP = 1.5;

/** A text item's position in PDF coordinates. `direction` is the unit vector of its baseline. */
interface Run {
  text: string;
  /** The whitespace items that follow `text`. */
  separator: string;
  isRightToLeft: boolean;
  start: Point;
  direction: Point;
  length: number;
  fontSize: number;
}

interface Annotation {
  url?: string;
  rect: [number, number, number, number];
}

function createRun({ str, transform, width, height, dir }: TextItem): Run {
  const [axisX = 1, axisY = 0, , , x = 0, y = 0] = transform as number[];
  const scale = Math.hypot(axisX, axisY);
  const direction = { x: axisX / scale, y: axisY / scale };
  const fields = { text: str, separator: '', isRightToLeft: dir === 'rtl', start: { x, y } };
  if (dir !== 'ttb') return { ...fields, direction, length: width, fontSize: height };
  const downward = { x: direction.y, y: -direction.x };
  return { ...fields, direction: downward, length: height, fontSize: width };
}

/** Compares `run` with `previousRun` by position: pdf.js omits `hasEOL` after some lines and cells. */
function isOnSameLine(previousRun: Run, run: Run): boolean {
  const { start, direction, length } = previousRun;
  const x = run.start.x - start.x;
  const y = run.start.y - start.y;
  const startOffset = x * direction.x + y * direction.y;
  const fontSize = Math.max(previousRun.fontSize, run.fontSize);
  return (
    Math.abs(y * direction.x - x * direction.y) <= MAX_BASELINE_OFFSET * fontSize &&
    startOffset - length <= MAX_WORD_GAP * fontSize &&
    // Right-to-left text and separate accents step backward.
    startOffset + run.length >= -MAX_BACKWARD_STEP * fontSize
  );
}

function groupIntoLines(items: readonly TextItem[]): Run[][] {
  const lines: Run[][] = [];
  for (const item of items) {
    const previousRun = lines.at(-1)?.at(-1);
    if (item.str.trim() === '') {
      if (previousRun) previousRun.separator += item.str;
      continue;
    }
    const run = createRun(item);
    if (previousRun && isOnSameLine(previousRun, run)) lines.at(-1)?.push(run);
    else lines.push([run]);
  }
  return lines;
}

/** Returns true if the right-to-left entries of `runs` advance from left to right. */
function isInVisualOrder(runs: readonly Run[]): boolean {
  const [firstRun, ...otherRuns] = runs.filter((run) => run.isRightToLeft);
  const lastRun = otherRuns.at(-1);
  if (!firstRun || !lastRun) return false;
  const { start, direction } = firstRun;
  return (lastRun.start.x - start.x) * direction.x + (lastRun.start.y - start.y) * direction.y > 0;
}

/** Joins `runs` in logical order. pdf.js restores that order only inside each run. */
function joinRuns(runs: readonly Run[]): string {
  if (!isInVisualOrder(runs)) return runs.map((run) => run.text + run.separator).join('');
  // `convertToVisualOrder` is its own inverse.
  return convertToVisualOrder(
    runs.map((run) => convertToVisualOrder(run.text) + run.separator).join(''),
  );
}

function listCorners({ start, direction, length, fontSize }: Run): Point[] {
  return [0, length].flatMap((baselineOffset) =>
    [-DESCENT * fontSize, ASCENT * fontSize].map((verticalOffset) => ({
      x: start.x + baselineOffset * direction.x - verticalOffset * direction.y,
      y: start.y + baselineOffset * direction.y + verticalOffset * direction.x,
    })),
  );
}

/** Returns the bounds of `pdfPoints` in fractions of the rendered page. */
function getBounds(viewport: Pdfjs.PageViewport, pdfPoints: readonly Point[]): Rectangle {
  const points = pdfPoints.map(({ x, y }) => viewport.convertToViewportPoint(x, y) as number[]);
  const xValues = points.map(([x = 0]) => x / viewport.width);
  const yValues = points.map(([, y = 0]) => y / viewport.height);
  const x = Math.min(...xValues);
  const y = Math.min(...yValues);
  return { x, y, width: Math.max(...xValues) - x, height: Math.max(...yValues) - y };
}

export async function readPageContent(page: Pdfjs.PDFPageProxy): Promise<PdfPageContent> {
  const viewport = page.getViewport({ scale: 1 });
  const { items } = await page.getTextContent();
  const annotations = (await page.getAnnotations()) as Annotation[];
  return {
    lines: groupIntoLines(items.filter((item) => 'str' in item)).map((runs) => ({
      text: joinRuns(runs),
      bounds: getBounds(viewport, runs.flatMap(listCorners)),
    })),
    links: annotations.flatMap(({ url, rect: [left, bottom, right, top] }) => {
      const corners = [
        { x: left, y: bottom },
        { x: right, y: top },
      ];
      return url ? [{ url, bounds: getBounds(viewport, corners) }] : [];
    }),
  };
}
