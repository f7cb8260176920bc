import {
  addCodabarGuards,
  createCode,
  getCheckDigit,
  type EncodedCode,
} from '@/lib/features/codes/createCode';
import { ImportError } from '@/lib/features/drafts/importError';
import type { CodeFormat } from '@/lib/services/codeDetector';

import { encodeText } from './characterSets';
import type { BarcodeJson, PassJson } from './passJson';

const FORMATS_BY_NAME = new Map<string, CodeFormat>([
  ['pkbarcodeformatqr', 'qr'],
  ['pkbarcodeformatpdf417', 'pdf417'],
  ['pkbarcodeformataztec', 'aztec'],
  ['pkbarcodeformatcode128', 'code128'],
  ['pkbarcodeformatcode39', 'code39'],
  ['pkbarcodeformatcodabar', 'codabar'],
  ['pkbarcodeformatean13', 'ean13'],
  ['pkbarcodeformati2of5', 'itf'],
]);

/**
 * Adds to `message` what `format` requires and an issuer can omit: guards, a check digit or a
 * leading zero.
 */
function completeValue(format: CodeFormat, message: string): string {
  if (format === 'codabar') return addCodabarGuards(message.toUpperCase());
  if (format === 'ean13' && message.length === 12) return message + getCheckDigit(message);
  return format === 'itf' && message.length % 2 === 1 ? `0${message}` : message;
}

async function encodeBarcode({
  format: formatName = '',
  message = '',
  messageEncoding = 'iso-8859-1',
}: BarcodeJson): Promise<EncodedCode | null> {
  const format = FORMATS_BY_NAME.get(formatName.trim().toLowerCase());
  if (!format) return null;
  const value = completeValue(format, message);
  // The symbol gets no ECI, which would change the data that a gate's scanner transmits.
  return createCode(format, value, encodeText(value, messageEncoding));
}

/**
 * Returns the first encodable code of `barcodes` and `barcode`, or null if the pass has no code.
 * Rejects with `ImportError` if none is encodable, because a ticket is unusable without its code.
 */
export async function readPassCode({
  barcodes,
  barcode,
}: PassJson): Promise<{ code: EncodedCode; altText: string | undefined } | null> {
  const candidates = [...barcodes.slice(0, FORMATS_BY_NAME.size), ...barcode.slice(0, 1)].filter(
    ({ message }) => message,
  );
  for (const candidate of candidates) {
    const code = await encodeBarcode(candidate);
    if (code) return { code, altText: candidate.altText };
  }
  if (candidates.length > 0) throw new ImportError('unsupportedPassCode');
  return null;
}
