import type { CodeFormat, EciMarker } from '@/lib/services/codeDetector';

import { inferEciMarkers } from './characterSet';
import { isLinearFormat } from './moduleMatrix';
import { getPayloadBytes, toByteString, type CodeContent } from './payload';
import { getAddOn } from './printedDigits';

export type EncoderName = keyof typeof import('./encoders');

/** The arguments of bwip-js. */
export interface EncoderInput {
  bcid: EncoderName;
  text: string;
  binarytext?: boolean;
  parsefnc?: boolean;
}

const ENCODER_NAMES: Record<CodeFormat, EncoderName> = {
  qr: 'qrcode',
  aztec: 'azteccode',
  datamatrix: 'datamatrix',
  pdf417: 'pdf417',
  ean13: 'ean13',
  ean8: 'ean8',
  upc_a: 'upca',
  upc_e: 'upce',
  code128: 'code128',
  code39: 'code39',
  itf: 'interleaved2of5',
  codabar: 'rationalizedCodabar',
  code93: 'code93ext',
};

const RETAIL_DIGIT_COUNTS: Partial<Record<CodeFormat, number>> = {
  ean13: 13,
  ean8: 8,
  upc_a: 12,
  upc_e: 8,
};

const FORMATS_WITHOUT_FUNCTION_CHARACTERS: readonly CodeFormat[] = [
  'code39',
  'itf',
  'codabar',
  'code93',
];

// ISO/IEC 15424 identifiers.
const GS1_IDENTIFIERS = [']C1', ']Q3', ']Q4', ']d2', ']d5', ']d8', ']z1', ']z4'];
// Other identifiers mean that the payload alone does not reproduce the symbol, as for a part of a
// sequence, or Code 39 whose shift characters version 1 removed.
const PLAIN_IDENTIFIER_PATTERN = /^\](A[01]|C0|F0|G0|I[01]|Q[12]|d[147]|z[03]|L[012])$/;

// Data Matrix Rectangular Extension, for which scanners report separate identifiers.
const DMRE_IDENTIFIERS = [']d7', ']d8'];

const GROUP_SEPARATOR = '\x1d';

/**
 * Formats `bytes` and `markers` for `parsefnc`: `^` starts a function character, `^^` is a caret.
 */
function formatPayload(bytes: Uint8Array, markers: readonly EciMarker[]): string {
  const formatRange = (start: number, end = bytes.length): string =>
    toByteString(bytes.subarray(start, end)).replaceAll('^', '^^');
  const segments = markers.map(
    ({ offset, eci }, index) =>
      `^ECI${String(eci).padStart(6, '0')}${formatRange(offset, markers[index + 1]?.offset)}`,
  );
  return formatRange(0, markers[0]?.offset) + segments.join('');
}

/** Returns null if the exact payload of `code` is unknown or its symbol cannot be reproduced. */
export function getEncoderInput(code: CodeContent): EncoderInput | null {
  const identifier = code.symbologyIdentifier ?? '';
  const isDmre = DMRE_IDENTIFIERS.includes(identifier);
  const bcid: EncoderName = isDmre ? 'datamatrixrectangularextension' : ENCODER_NAMES[code.format];
  const digitCount = RETAIL_DIGIT_COUNTS[code.format];
  // The encoder would accept a shorter value and append a check digit.
  if (digitCount) {
    const text = `${code.value} ${getAddOn(code)}`.trim();
    return code.value.length === digitCount ? { bcid, text } : null;
  }

  const bytes = getPayloadBytes(code);
  const isGs1 = GS1_IDENTIFIERS.includes(identifier);
  const isPlain = identifier === '' || PLAIN_IDENTIFIER_PATTERN.test(identifier);
  if (!bytes?.length || !(isGs1 || isPlain)) return null;
  if (FORMATS_WITHOUT_FUNCTION_CHARACTERS.includes(code.format)) {
    return { bcid, binarytext: true, text: toByteString(bytes) };
  }

  const options = { bcid, binarytext: true, parsefnc: true };
  if (isGs1) {
    const text = formatPayload(bytes, code.eciMarkers ?? []);
    // The encoder doubles "%" in a GS1 QR code, which scanners undo only in alphanumeric mode.
    if (code.format === 'qr' && text.includes('%')) return null;
    return { ...options, text: `^FNC1${text.replaceAll(GROUP_SEPARATOR, '^FNC1')}` };
  }
  // QR's Kanji and Hanzi modes imply a character set without an ECI, and the redraw uses bytes.
  const markers = isLinearFormat(code.format)
    ? []
    : (code.eciMarkers ?? inferEciMarkers(bytes, code.value));
  return markers && { ...options, text: formatPayload(bytes, markers) };
}
