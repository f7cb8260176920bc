import type { CodeFormat, EciMarker } from '@/lib/services/codeDetector';

import { inferEciMarkers } from './characterSet';
import { isLinearFormat } from './moduleMatrix';
import { getPayloadBytes, toByteString, type CodeContent } from './payload';

/** The arguments of bwip-js. */
export interface EncoderInput {
  bcid: string;
  text: string;
  binarytext?: boolean;
  parsefnc?: boolean;
  includecheck?: boolean;
}

const ENCODER_NAMES: Record<CodeFormat, string> = {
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
};

const RETAIL_DIGIT_COUNTS: Partial<Record<CodeFormat, number>> = {
  ean13: 13,
  ean8: 8,
  upc_a: 12,
  upc_e: 8,
};

// ISO/IEC 15424 identifiers.
const GS1_IDENTIFIERS = [']C1', ']Q3', ']Q4', ']d2', ']d5', ']d8', ']z1', ']z4'];
// Other identifiers mark what the payload alone does not reproduce, such as a part of a sequence.
const PLAIN_IDENTIFIER_PATTERN = /^\](A[0145]|C0|Q[12]|d[147]|z[03]|L[012])$/;

// Data Matrix Rectangular Extension, which scanners report apart from Data Matrix.
const DMRE_IDENTIFIERS = [']d7', ']d8'];

const GROUP_SEPARATOR = '\x1d';

function getCode39Input(text: string, identifier: string): EncoderInput | null {
  // The detector took pairs such as "/P" for alternative spellings of plain characters.
  if (identifier === ']A4' && /^[0-9A-Z .-]*$/.test(text)) return null;
  // Full ASCII, with a check character that is computed over the shifted pairs.
  if (identifier === ']A5') {
    return { bcid: 'code39ext', text: text.slice(0, -1), includecheck: true };
  }
  const isFullAscii = identifier === ']A4' || /[^0-9A-Z .$/+%-]/.test(text);
  return { bcid: isFullAscii ? 'code39ext' : 'code39', text };
}

/** With `parsefnc`, a caret starts a function character and two carets are one literal caret. */
function formatPayload(bytes: Uint8Array, markers: readonly EciMarker[]): string {
  const formatRange = (start: number, end = bytes.length): string =>
    toByteString(bytes.subarray(start, end)).replaceAll('^', '^^');
  const segments = markers.map(
    ({ offset, eci }, index) =>
      `^ECI${String(eci).padStart(6, '0')}${formatRange(offset, markers[index + 1]?.offset)}`,
  );
  return formatRange(0, markers[0]?.offset) + segments.join('');
}

/** Returns null if the payload is not known exactly or its kind cannot be reproduced. */
export function getEncoderInput(code: CodeContent): EncoderInput | null {
  const identifier = code.symbologyIdentifier ?? '';
  const isDmre = DMRE_IDENTIFIERS.includes(identifier);
  const bcid = isDmre ? 'datamatrixrectangularextension' : ENCODER_NAMES[code.format];
  const digitCount = RETAIL_DIGIT_COUNTS[code.format];
  // The encoder would take a shorter value and append a check digit.
  if (digitCount) return code.value.length === digitCount ? { bcid, text: code.value } : null;

  const bytes = getPayloadBytes(code);
  const isGs1 = GS1_IDENTIFIERS.includes(identifier);
  const isPlain = identifier === '' || PLAIN_IDENTIFIER_PATTERN.test(identifier);
  if (!bytes?.length || !(isGs1 || isPlain)) return null;
  if (code.format === 'code39') return getCode39Input(toByteString(bytes), identifier);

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
