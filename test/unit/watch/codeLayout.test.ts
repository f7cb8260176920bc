import fc from 'fast-check';

import { isLinearFormat, QUIET_ZONE_MODULE_COUNTS } from '@/lib/features/codes/moduleMatrix';
import {
  computeCodeLayout,
  listDarkRectangles,
  WATCH_SCREENS,
} from '@/lib/features/watch/codeLayout';
import { CODE_FORMATS } from '@/lib/services/codeDetector';
import vectors from '@/test/fixtures/watch/codeLayouts.json';

// Assumed bounds of the system's controls and the display's corners, in fractions of the screen.
const CORNER_RADIUS = 0.27;
const CONTROL_HEIGHT = 0.2;
const CONTROL_WIDTH = 0.35;

function createCode(format, columnCount, rowCount) {
  const rows = Array(isLinearFormat(format) ? 1 : rowCount).fill('1'.repeat(columnCount));
  return { format, moduleMatrix: { columnCount, rows } };
}

/** Returns the edges of `code` on `screen`, including its quiet zone. */
function getOuterEdges(code, screen) {
  const { frame, moduleSize, isRotated } = computeCodeLayout(code, screen);
  const margin = QUIET_ZONE_MODULE_COUNTS[code.format] * moduleSize;
  const marginX = isLinearFormat(code.format) && isRotated ? 0 : margin;
  const marginY = isLinearFormat(code.format) && !isRotated ? 0 : margin;
  return {
    left: frame.x - marginX,
    right: frame.x + frame.width + marginX,
    top: frame.y - marginY,
    bottom: frame.y + frame.height + marginY,
  };
}

function assertForAnyCode(check) {
  const moduleCount = fc.integer({ min: 8, max: 400 });
  const code = fc
    .tuple(fc.constantFrom(...CODE_FORMATS), moduleCount, moduleCount)
    .map((values) => createCode(...values));
  fc.assert(fc.property(code, fc.constantFrom(...WATCH_SCREENS), check), { seed: 1, numRuns: 500 });
}

it.each(vectors)('matches the vector: $name', ({ format, columnCount, rowCount, ...vector }) => {
  const layout = computeCodeLayout(
    createCode(format, columnCount, rowCount),
    vector.screen,
    vector.hasSecondLine,
  );

  expect(layout).toEqual(vector.expected);
});

it('keeps the quiet zone inside the rounded corners, to within a pixel', () => {
  assertForAnyCode((code, screen) => {
    const { left, right, top, bottom } = getOuterEdges(code, screen);

    const radius = CORNER_RADIUS * screen.width;
    const depthX = Math.max(0, radius - Math.min(left, screen.width - right));
    const depthY = Math.max(0, radius - Math.min(top, screen.height - bottom));
    expect(Math.hypot(depthX, depthY)).toBeLessThanOrEqual(radius + 1);
  });
});

it('keeps the quiet zone clear of the clock and the back button, to within a pixel', () => {
  assertForAnyCode((code, screen) => {
    const { left, right, top } = getOuterEdges(code, screen);

    const isBelowControls = top + 1 >= CONTROL_HEIGHT * screen.height;
    const isBetweenControls = Math.min(left, screen.width - right) >= CONTROL_WIDTH * screen.width;
    expect(isBelowControls || isBetweenControls).toBe(true);
  });
});

it('does not shrink modules of 4 px or less for a second line', () => {
  assertForAnyCode((code, screen) => {
    const fullSize = computeCodeLayout(code, screen).moduleSize;

    const { moduleSize } = computeCodeLayout(code, screen, true);

    expect(moduleSize).toBeGreaterThanOrEqual(Math.min(fullSize, 4));
  });
});

it('turns a rotated symbol clockwise without mirroring it', () => {
  const code = { format: 'datamatrix', moduleMatrix: { columnCount: 3, rows: ['110', '001'] } };
  const layout = { moduleSize: 1, isRotated: true, frame: { x: 0, y: 0, width: 2, height: 3 } };

  expect(listDarkRectangles(code, layout)).toEqual([
    { x: 1, y: 0, width: 1, height: 2 },
    { x: 0, y: 2, width: 1, height: 1 },
  ]);
});
