import type { CodeFormat } from '@/lib/services/codeDetector';

import { getRequiredEci } from './characterSet';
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
const GS1_IDENTIFIERS = [']C1', ']Q3', ']Q4', ']d2', ']d5', ']z1', ']z4'];
// FNC1 in the second position marks an AIM application, which the encoder cannot reproduce.
const AIM_IDENTIFIERS = [']C2', ']Q5', ']Q6', ']d3', ']d6', ']z2', ']z5'];

const GROUP_SEPARATOR = '\x1d';

function getCode39Input(text: string, identifier: string): EncoderInput {
  // Full ASCII, with a check character that is computed over the shifted pairs.
  if (identifier === ']A5') {
    return { bcid: 'code39ext', text: text.slice(0, -1), includecheck: true };
  }
  const isFullAscii = identifier === ']A4' || /[^0-9A-Z .$/+%-]/.test(text);
  return { bcid: isFullAscii ? 'code39ext' : 'code39', text };
}

/** Returns null if the payload is not known exactly or its kind cannot be reproduced. */
export function getEncoderInput(code: CodeContent): EncoderInput | null {
  const bcid = ENCODER_NAMES[code.format];
  const digitCount = RETAIL_DIGIT_COUNTS[code.format];
  // The encoder would take a shorter value and append a check digit.
  if (digitCount) return code.value.length === digitCount ? { bcid, text: code.value } : null;

  const bytes = getPayloadBytes(code);
  const identifier = code.symbologyIdentifier ?? '';
  if (!bytes?.length || AIM_IDENTIFIERS.includes(identifier)) return null;
  if (code.format === 'code39') return getCode39Input(toByteString(bytes), identifier);

  // With `parsefnc`, a caret starts a function character and two carets are one literal caret.
  const data = toByteString(bytes).replaceAll('^', '^^');
  const options = { bcid, binarytext: true, parsefnc: true };
  if (GS1_IDENTIFIERS.includes(identifier)) {
    return { ...options, text: `^FNC1${data.replaceAll(GROUP_SEPARATOR, '^FNC1')}` };
  }
  const eci = isLinearFormat(code.format) ? null : getRequiredEci(bytes, code.value);
  return { ...options, text: eci === null ? data : `^ECI${String(eci).padStart(6, '0')}${data}` };
}
