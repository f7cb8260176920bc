import { getEncoderInput } from './encoderInput';
import type { ModuleMatrix } from './moduleMatrix';
import type { CodeContent } from './payload';

/** `sbs` has the widths of a linear symbol's bars and spaces. `pixs` has modules, row by row. */
type RawSymbol = { sbs: number[] } | { pixs: number[]; pixx: number; pixy: number };

// The default gap of 12 modules is the standard's maximum, and zxing-cpp reads across only 10.
const RETAIL_OPTIONS = [{ addongap: 9, permitaddon: true }];

/** Each encoder's options in order of preference. A later entry holds a longer payload. */
const SYMBOL_OPTIONS: Record<string, object[]> = {
  qrcode: [{ eclevel: 'M' }, { eclevel: 'L' }],
  azteccode: [{ eclevel: 23 }, { eclevel: 5 }],
  // By default, a short payload would get a size of ordinary Data Matrix.
  datamatrixrectangularextension: [{ version: '20x36' }, { version: '26x64' }],
  // The default is about three times as wide as high, which leaves tiny modules on a watch.
  pdf417: [3, 4, 6, 8, 12, 16].map((columns) => ({ columns })),
  code93ext: [{ includecheck: true }],
  ean13: RETAIL_OPTIONS,
  ean8: RETAIL_OPTIONS,
  upca: RETAIL_OPTIONS,
  upce: RETAIL_OPTIONS,
};

/** The encoder's wide ITF elements have 2 modules, which is too few for modules under 0.5 mm. */
function widenItfElements(symbol: RawSymbol): RawSymbol {
  return 'sbs' in symbol ? { sbs: symbol.sbs.map((width) => (width === 2 ? 3 : width)) } : symbol;
}

function toModuleMatrix(symbol: RawSymbol): ModuleMatrix {
  if ('sbs' in symbol) {
    const row = symbol.sbs
      .map((width, index) => (index % 2 === 0 ? '1' : '0').repeat(width))
      .join('')
      .replace(/0+$/, '');
    return { columnCount: row.length, rows: [row] };
  }
  // `pixs` has each PDF417 row once, while `pixy` counts the 3 modules of its height.
  const { pixs: modules, pixx: columnCount, pixy: rowCount } = symbol;
  const rowHeight = (rowCount * columnCount) / modules.length;
  const rows = Array.from({ length: rowCount }, (_, rowIndex) => {
    const offset = Math.floor(rowIndex / rowHeight) * columnCount;
    return modules.slice(offset, offset + columnCount).join('');
  });
  return { columnCount, rows };
}

/** Encodes the code's exact payload. Returns null where that is unknown or cannot be encoded. */
export async function encodeCode(code: CodeContent): Promise<ModuleMatrix | null> {
  const input = getEncoderInput(code);
  if (!input) return null;
  // The encoder is about 2 MB of code, which must not be evaluated at launch.
  const { default: bwipJs } = await import('bwip-js/generic');

  for (const options of SYMBOL_OPTIONS[input.bcid] ?? [{}]) {
    try {
      const symbols: RawSymbol[] = bwipJs.raw({ ...input, ...options });
      const [matrix] = (code.format === 'itf' ? symbols.map(widenItfElements) : symbols).map(
        toModuleMatrix,
      );
      if (matrix && matrix.rows.length <= matrix.columnCount) return matrix;
    } catch {
      // The encoder throws if the payload is invalid for the format or too long for `options`.
    }
  }
  return null;
}
