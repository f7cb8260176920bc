import { scanFromURLAsync, type BarcodeScanningResult } from 'expo-camera';

import {
  CODE_FORMATS,
  type CodeDetection,
  type CodeDetector,
  type CodeFormat,
} from '@/lib/services/codeDetector';

// For a still image, `type` is one of ML Kit's `Barcode.FORMAT_*` integers, not the declared string.
const CODE_FORMATS_BY_TYPE: Record<string, CodeFormat> = {
  1: 'code128',
  2: 'code39',
  16: 'datamatrix',
  32: 'ean13',
  64: 'ean8',
  256: 'qr',
  512: 'upc_a',
  1024: 'upc_e',
  2048: 'pdf417',
  4096: 'aztec',
};

// ML Kit gives no symbology identifier, but marks GS1 data with a prefix in the raw value.
const GS1_MARKERS: Partial<Record<CodeFormat, { prefix: string; symbologyIdentifier: string }>> = {
  code128: { prefix: ']C1', symbologyIdentifier: ']C1' },
  datamatrix: { prefix: '\u001d', symbologyIdentifier: ']d2' },
};

function parseRawValue(
  format: CodeFormat,
  rawValue: string,
): Pick<CodeDetection, 'value' | 'symbologyIdentifier'> {
  const marker = GS1_MARKERS[format];
  if (!marker || !rawValue.startsWith(marker.prefix)) {
    return { value: rawValue, symbologyIdentifier: null };
  }
  const value = rawValue.slice(marker.prefix.length);
  return { value, symbologyIdentifier: marker.symbologyIdentifier };
}

/** The library returns only decoded text, which determines the bytes only if it is ASCII. */
function getExactBytes(value: string): Uint8Array | null {
  const bytes = new TextEncoder().encode(value);
  return bytes.length === value.length ? bytes : null;
}

function mapBarcode({ type, raw, data, bounds }: BarcodeScanningResult): CodeDetection[] {
  const format = CODE_FORMATS_BY_TYPE[type];
  // `data` is a display value: it drops parts of a Wi-Fi or contact payload.
  const rawValue = raw ?? data;
  if (!format || !rawValue) return [];

  const payload = parseRawValue(format, rawValue);
  const payloadBytes = raw ? getExactBytes(payload.value) : null;
  return [{ format, ...payload, payloadBytes, bounds: { ...bounds.origin, ...bounds.size } }];
}

export const codeDetector: CodeDetector = {
  detectCodes: async (uri) => (await scanFromURLAsync(uri, [...CODE_FORMATS])).flatMap(mapBarcode),
};
