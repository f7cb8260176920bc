import type { CodeFormat } from '@/lib/services/codeDetector';

/** A symbol as square modules, without its quiet zone. */
export interface ModuleMatrix {
  columnCount: number;
  /**
   * Each has `columnCount` characters: `1` is dark and `0` is light. A linear format has one row,
   * which is drawn at any height. A PDF417 row is 3 modules high, so it appears 3 times.
   */
  rows: string[];
}

/**
 * The light margin, in modules, that each format's standard requires: left and right of a linear
 * symbol, and on all sides of the others. Aztec requires none, but many scanners need one.
 */
export const QUIET_ZONE_MODULE_COUNTS: Record<CodeFormat, number> = {
  qr: 4,
  aztec: 1,
  datamatrix: 1,
  pdf417: 2,
  ean13: 11,
  ean8: 7,
  upc_a: 9,
  upc_e: 9,
  code128: 10,
  code39: 10,
  itf: 10,
  codabar: 10,
  code93: 10,
};

const MATRIX_FORMATS: readonly CodeFormat[] = ['qr', 'aztec', 'datamatrix', 'pdf417'];

export function isLinearFormat(format: CodeFormat): boolean {
  return !MATRIX_FORMATS.includes(format);
}
