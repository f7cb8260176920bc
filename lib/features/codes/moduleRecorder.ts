import type { DrawingContext } from 'bwip-js/generic';

import type { ModuleMatrix } from './moduleMatrix';

/** `edges` has a 1 at each module that differs from its left neighbor. */
function fillRow(edges: Uint8Array, columnCount: number): string {
  let row = '';
  let moduleValue = 0;
  for (const edge of edges.subarray(0, columnCount)) {
    moduleValue ^= edge;
    row += moduleValue;
  }
  return row;
}

/**
 * Returns a drawing context of bwip-js that records the symbol's modules. At scale 1, bwip-js draws
 * a linear symbol as one line for each bar, and any other as the outlines of its dark areas.
 */
export function createModuleRecorder(): DrawingContext<ModuleMatrix> {
  let moduleSize = 1;
  let columnCount = 0;
  let edgeRows: Uint8Array[] = [];
  let isLinear = false;

  function toggleEdge(columnIndex: number, startRowIndex: number, endRowIndex: number): void {
    for (const edges of edgeRows.slice(startRowIndex, endRowIndex)) {
      edges[columnIndex] = edges[columnIndex] ? 0 : 1;
    }
  }

  return {
    scale(scaleX) {
      moduleSize = scaleX;
      return null;
    },
    init(width, height) {
      columnCount = width / moduleSize;
      edgeRows = Array.from({ length: height / moduleSize }, () => new Uint8Array(columnCount + 1));
    },
    line(centerX, _startY, _endX, _endY, width) {
      isLinear = true;
      const left = centerX - Math.ceil(width / 2);
      toggleEdge(left, 0, 1);
      toggleEdge(left + width, 0, 1);
    },
    polygon(points) {
      for (const [index, [x, y]] of points.entries()) {
        const previousY = points.at(index - 1)?.[1] ?? y;
        toggleEdge(
          x / moduleSize,
          Math.min(y, previousY) / moduleSize,
          Math.max(y, previousY) / moduleSize,
        );
      }
    },
    end() {
      if (!isLinear) return { columnCount, rows: edgeRows.map((row) => fillRow(row, columnCount)) };
      const row = fillRow(edgeRows[0] ?? new Uint8Array(), columnCount).replace(/0+$/, '');
      return { columnCount: row.length, rows: [row] };
    },
    // None of the app's formats has these shapes, and no text is requested.
    measure: () => ({ width: 0, ascent: 0, descent: 0 }),
    hexagon() {},
    ellipse() {},
    fill() {},
    text() {},
  };
}
