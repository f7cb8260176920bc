import type { CodeFormat } from '@/lib/services/codeDetector';

/** The names that the watch app supports. It rejects an item that has any other. */
export const WATCH_CODE_FORMATS = [
  'qr',
  'ean13',
  'ean8',
  'upc_a',
  'upc_e',
  'code128',
  'code39',
  'pdf417',
  'aztec',
  'datamatrix',
] as const;

type WatchCodeFormat = (typeof WATCH_CODE_FORMATS)[number];

/**
 * Returns a known name with the layout of `format`. The watch draws the phone's module matrix, and
 * uses the name only for the layout.
 */
export function getWatchCodeFormat(format: CodeFormat): WatchCodeFormat {
  const hasCode128Layout = format === 'itf' || format === 'codabar' || format === 'code93';
  return hasCode128Layout ? 'code128' : format;
}
