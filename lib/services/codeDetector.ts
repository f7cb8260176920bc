import type { Rectangle } from './geometry';

export const CODE_FORMATS = [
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
  'itf',
  'codabar',
  'code93',
] as const;

export type CodeFormat = (typeof CODE_FORMATS)[number];

/** An Extended Channel Interpretation: it declares the character set of the payload from `offset`. */
export interface EciMarker {
  offset: number;
  eci: number;
}

export interface CodeDetection {
  format: CodeFormat;
  /** The payload as text. UPC-A has 12 digits and UPC-E has 8. An add-on is only in the bytes. */
  value: string;
  payloadBytes: Uint8Array;
  /** The ISO/IEC 15424 identifier, such as `]Q1`, or null if the engine gives none. */
  symbologyIdentifier: string | null;
  /** In payload order. Absent if the symbol has none. */
  eciMarkers?: EciMarker[];
  /** In pixels of the image. */
  bounds: Rectangle;
}

export interface CodeDetector {
  /** `uri` is an opaque image without EXIF orientation. Rejects if it cannot be read. */
  detectCodes(uri: string): Promise<CodeDetection[]>;
}
