import type { CodeDetection, CodeFormat, EciMarker } from '@/lib/services/codeDetector';
import type { Point, Rectangle } from '@/lib/services/geometry';

import { getCode39Value } from './code39';
import { parseEciMarkers } from './eciMarkers';
import { toByteString } from './payload';
import { isRetailFormat } from './printedDigits';

/** The fields of a zxing-cpp result that the app reads. A zxing-wasm `ReadResult` has them all. */
export interface ZxingResult {
  /** The name of the `ZXing::BarcodeFormat`, in any wrapper's spelling: `UPCA`, `UPC-A` or `UPC_A`. */
  format: string;
  text: string;
  bytes: Uint8Array;
  /** The symbology identifier and the payload with its ECIs, as a scanner transmits them. */
  bytesECI: Uint8Array;
  symbologyIdentifier: string;
  position: Record<'topLeft' | 'topRight' | 'bottomRight' | 'bottomLeft', Point>;
  /** A `ZxingExtra` as JSON, or `''`. */
  extra: string;
}

interface ZxingExtra {
  /** The 8 printed digits of a UPC-E symbol. */
  UPCE?: string;
  EanAddOn?: string;
}

/** One read of an image. */
export interface ZxingPass {
  /** Names of `ZXing::BarcodeFormat` enumerators. */
  formats: readonly ZxingFormatName[];
  /** True if the pixels are inverted before the read. */
  isInverted: boolean;
  /**
   * Removed before the read, in whole pixels: `width` columns from `x` on, or `height` rows from `y`
   * on. The other two values are 0.
   */
  cut?: Rectangle;
}

const SELF_INVERTING_FORMATS = ['QRCode', 'Aztec', 'DataMatrix'] as const;

// `Code39` would reinterpret plain characters as Full ASCII, Code 32 or PZN.
const OTHER_FORMATS = [
  'PDF417',
  'EAN13',
  'EAN8',
  'UPCA',
  'UPCE',
  'Code128',
  'Code39Std',
  'Code93',
  'ITF',
  'Codabar',
] as const;

type ZxingFormatName = (typeof SELF_INVERTING_FORMATS | typeof OTHER_FORMATS)[number];

/** `tryInvert` does not cover `OTHER_FORMATS`, so their light-on-dark symbols need a second pass. */
export const ZXING_PASSES: readonly ZxingPass[] = [
  { formats: [...SELF_INVERTING_FORMATS, ...OTHER_FORMATS], isInverted: false },
  { formats: OTHER_FORMATS, isInverted: true },
];

// Keyed by the result's format in lowercase letters and digits. Variants such as Micro QR are
// excluded, because the app cannot redraw them exactly.
const CODE_FORMATS_BY_ZXING_NAME: Record<string, CodeFormat> = {
  qrcode: 'qr',
  qrcodemodel1: 'qr',
  qrcodemodel2: 'qr',
  aztec: 'aztec',
  azteccode: 'aztec',
  datamatrix: 'datamatrix',
  pdf417: 'pdf417',
  compactpdf417: 'pdf417',
  ean13: 'ean13',
  isbn: 'ean13',
  ean8: 'ean8',
  upca: 'upc_a',
  upce: 'upc_e',
  code128: 'code128',
  code39: 'code39',
  code39std: 'code39',
  code39standard: 'code39',
  code93: 'code93',
  itf: 'itf',
  itf14: 'itf',
  codabar: 'codabar',
};

// UTF-16 and UTF-32, in which a zero byte is a part of other characters.
const WIDE_CHARACTER_ECIS = [25, 33, 34, 35];

function getBoundingRectangle(points: readonly Point[]): Rectangle {
  const xCoordinates = points.map((point) => point.x);
  const yCoordinates = points.map((point) => point.y);
  const x = Math.min(...xCoordinates);
  const y = Math.min(...yCoordinates);
  return { x, y, width: Math.max(...xCoordinates) - x, height: Math.max(...yCoordinates) - y };
}

/** In `text`, zxing-cpp expands UPC-A and UPC-E to EAN-13, and appends any add-on digits. */
function getRetailContent(
  format: CodeFormat,
  { text, extra }: ZxingResult,
): Pick<CodeDetection, 'format' | 'value'> {
  const { UPCE: upcEDigits, EanAddOn: addOn = '' } = JSON.parse(extra || '{}') as ZxingExtra;
  const digits = upcEDigits ?? text.slice(0, text.length - addOn.length);
  const isUpcA = format === 'upc_a' || (format === 'ean13' && digits.startsWith('0'));
  return isUpcA ? { format: 'upc_a', value: digits.slice(-12) } : { format, value: digits };
}

/** The Android wrapper truncates `text` at the first NUL. Such a payload is read from `bytes`. */
function getText({ text, bytes }: ZxingResult, eciMarkers: readonly EciMarker[] = []): string {
  const hasNul =
    bytes.includes(0) && !eciMarkers.some(({ eci }) => WIDE_CHARACTER_ECIS.includes(eci));
  return hasNul && !text.includes('\0') ? toByteString(bytes) : text;
}

/** Returns null if `result.format` is not supported. */
export function mapZxingResult(result: ZxingResult): CodeDetection | null {
  const format = CODE_FORMATS_BY_ZXING_NAME[result.format.toLowerCase().replace(/[^a-z\d]/g, '')];
  if (!format) return null;
  const eciMarkers = parseEciMarkers(result.bytesECI, result.symbologyIdentifier);
  const value = format === 'code39' ? getCode39Value(result.text) : getText(result, eciMarkers);
  return {
    ...(isRetailFormat(format) ? getRetailContent(format, result) : { format, value }),
    payloadBytes: result.bytes,
    symbologyIdentifier: result.symbologyIdentifier || null,
    eciMarkers,
    bounds: getBoundingRectangle(Object.values(result.position)),
  };
}
