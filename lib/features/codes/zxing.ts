import type { CodeDetection, CodeFormat } from '@/lib/services/codeDetector';
import type { Point, Rectangle } from '@/lib/services/geometry';

import { parseEciMarkers } from './eciMarkers';

/** The fields of a zxing-cpp result that the app reads. A zxing-wasm `ReadResult` has them all. */
export interface ZxingResult {
  /** The name of the `ZXing::BarcodeFormat` enumerator, such as `QRCode` or `UPCA`. */
  format: string;
  text: string;
  bytes: Uint8Array;
  /** The symbology identifier and the payload with its ECIs, as a scanner transmits them. */
  bytesECI: Uint8Array;
  symbologyIdentifier: string;
  position: Record<'topLeft' | 'topRight' | 'bottomRight' | 'bottomLeft', Point>;
  /** A JSON object, or `''`. Its `UPCE` member has the 8 printed digits of a UPC-E symbol. */
  extra: string;
}

// Variants such as Micro QR and Code 32 are left out: the app could not redraw them as they are.
const CODE_FORMATS_BY_ZXING_NAME = {
  QRCode: 'qr',
  Aztec: 'aztec',
  DataMatrix: 'datamatrix',
  PDF417: 'pdf417',
  EAN13: 'ean13',
  EAN8: 'ean8',
  UPCA: 'upc_a',
  UPCE: 'upc_e',
  Code128: 'code128',
  Code39: 'code39',
  Code39Std: 'code39',
  Code39Ext: 'code39',
  QRCodeModel1: 'qr',
  QRCodeModel2: 'qr',
  AztecCode: 'aztec',
  CompactPDF417: 'pdf417',
  ISBN: 'ean13',
} as const satisfies Record<string, CodeFormat>;

type ZxingFormatName = keyof typeof CODE_FORMATS_BY_ZXING_NAME;

const REQUESTED_FORMATS: ZxingFormatName[] = [
  'QRCode',
  'Aztec',
  'DataMatrix',
  'PDF417',
  'EAN13',
  'EAN8',
  'UPCA',
  'UPCE',
  'Code128',
  'Code39',
];

/** Named as in `ZXing::ReaderOptions`. Every other option keeps its default. */
export const ZXING_READER_OPTIONS = {
  formats: REQUESTED_FORMATS,
  tryHarder: true,
  tryRotate: true,
  tryInvert: true,
  tryDownscale: true,
  // The default mode rewrites control characters and GS1 data for display.
  textMode: 'Plain' as const,
};

function getBoundingRectangle(points: readonly Point[]): Rectangle {
  const xCoordinates = points.map((point) => point.x);
  const yCoordinates = points.map((point) => point.y);
  const x = Math.min(...xCoordinates);
  const y = Math.min(...yCoordinates);
  return { x, y, width: Math.max(...xCoordinates) - x, height: Math.max(...yCoordinates) - y };
}

/** zxing-cpp expands UPC-A and UPC-E to the 13 digits of the equivalent EAN-13. */
function getPrintedForm(
  format: CodeFormat,
  { text, extra }: ZxingResult,
): Pick<CodeDetection, 'format' | 'value'> {
  if (format === 'upc_e') return { format, value: (JSON.parse(extra) as { UPCE: string }).UPCE };
  const isUpcA = format === 'upc_a' || (format === 'ean13' && text.startsWith('0'));
  return isUpcA ? { format: 'upc_a', value: text.slice(-12) } : { format, value: text };
}

/** Returns null for a format that the app does not support. */
export function mapZxingResult(result: ZxingResult): CodeDetection | null {
  if (!(result.format in CODE_FORMATS_BY_ZXING_NAME)) return null;
  return {
    ...getPrintedForm(CODE_FORMATS_BY_ZXING_NAME[result.format as ZxingFormatName], result),
    payloadBytes: result.bytes,
    symbologyIdentifier: result.symbologyIdentifier || null,
    eciMarkers: parseEciMarkers(result.bytesECI, result.symbologyIdentifier),
    bounds: getBoundingRectangle(Object.values(result.position)),
  };
}
