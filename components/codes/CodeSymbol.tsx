import { useMemo, type ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { usePalette } from '@/hooks/usePalette';
import {
  isLinearFormat,
  QUIET_ZONE_MODULE_COUNTS,
  type ModuleMatrix,
} from '@/lib/features/codes/moduleMatrix';
import type { CodeFormat } from '@/lib/services/codeDetector';

interface CodeSymbolProps {
  format: CodeFormat;
  matrix: ModuleMatrix;
}

const BAR_HEIGHT_RATIO = 0.45;

/**
 * Returns one SVG path for the dark modules of `rows`, each `rowHeight` tall. Separate shapes would
 * leave antialiased seams.
 */
function getPathData({ rows }: ModuleMatrix, rowHeight: number): string {
  const segments = rows.flatMap((row, rowIndex) =>
    Array.from(row.matchAll(/1+/g), (run) => {
      const moduleCount = run[0].length;
      return `M${run.index} ${rowIndex}h${moduleCount}v${rowHeight}h-${moduleCount}z`;
    }),
  );
  return segments.join('');
}

/** Draws `matrix` and its quiet zone, centered and as large as the parent allows. */
export function CodeSymbol({ format, matrix }: CodeSymbolProps): ReactNode {
  const palette = usePalette();
  const rowHeight = isLinearFormat(format) ? Math.round(matrix.columnCount * BAR_HEIGHT_RATIO) : 1;
  const pathData = useMemo(() => getPathData(matrix, rowHeight), [matrix, rowHeight]);
  const margin = QUIET_ZONE_MODULE_COUNTS[format];
  const width = matrix.columnCount + 2 * margin;
  const height = matrix.rows.length * rowHeight + 2 * margin;

  return (
    <Svg width="100%" height="100%" viewBox={`${-margin} ${-margin} ${width} ${height}`}>
      <Path d={pathData} fill={palette.ink} />
    </Svg>
  );
}
