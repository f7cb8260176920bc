import { getEncoderInput, type EncoderName } from './encoderInput';
import type { ModuleMatrix } from './moduleMatrix';
import { createModuleRecorder } from './moduleRecorder';
import type { CodeContent } from './payload';

// One pixel for the narrowest element, and bars at their full width.
const DRAWING_OPTIONS = { scale: 1, inkspread: 0 };

// The default gap of 12 modules is the standard's maximum, and zxing-cpp reads across only 10.
const RETAIL_OPTIONS = [{ addongap: 9, permitaddon: true }];

/** Each encoder's options in order of preference. A later entry has a greater capacity. */
const SYMBOL_OPTIONS: Partial<Record<EncoderName, object[]>> = {
  qrcode: [{ eclevel: 'M' }, { eclevel: 'L' }],
  azteccode: [{ eclevel: 23 }, { eclevel: 5 }],
  // By default, a short payload would be encoded in a standard Data Matrix size.
  datamatrixrectangularextension: [{ version: '20x36' }, { version: '26x64' }],
  // The default aspect ratio is about 3:1, which makes the modules too small on a watch.
  pdf417: [3, 4, 6, 8, 12, 16].map((columns) => ({ columns })),
  code93ext: [{ includecheck: true }],
  ean13: RETAIL_OPTIONS,
  ean8: RETAIL_OPTIONS,
  upca: RETAIL_OPTIONS,
  upce: RETAIL_OPTIONS,
};

/** Encodes the exact payload of `code`. Returns null if it is unknown or cannot be encoded. */
export async function encodeCode(code: CodeContent): Promise<ModuleMatrix | null> {
  const input = getEncoderInput(code);
  if (!input) return null;
  // The encoders are half a megabyte of code, which must not be evaluated at launch.
  const encode = (await import('./encoders'))[input.bcid];

  for (const options of SYMBOL_OPTIONS[input.bcid] ?? [{}]) {
    try {
      const matrix = encode({ ...input, ...options, ...DRAWING_OPTIONS }, createModuleRecorder());
      if (matrix.rows.length <= matrix.columnCount) return matrix;
    } catch {
      // The encoder throws if the payload is invalid for the format or too long for `options`.
    }
  }
  return null;
}
