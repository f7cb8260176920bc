import { getBOMEncoding, normalizeEncoding, TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { createMultibyteEncoder } from '@exodus/bytes/multi-byte.js';
import { createSinglebyteEncoder } from '@exodus/bytes/single-byte.js';

const MULTIBYTE_PATTERN = /^(gbk|gb18030|big5|euc-jp|iso-2022-jp|shift_jis|euc-kr)$/;

/** Detects UTF-16 by the zero byte of the first character of `bytes`, which is ASCII in a pass. */
function detectUtf16Encoding(bytes: Uint8Array): string | null {
  if (bytes[0] === 0) return 'utf-16be';
  return bytes[1] === 0 ? 'utf-16le' : null;
}

/**
 * Decodes `bytes` as UTF-8 or UTF-16, with or without a byte order mark, or else as Windows-1252.
 */
export function decodeText(bytes: Uint8Array): string {
  const encoding = getBOMEncoding(bytes) ?? detectUtf16Encoding(bytes);
  if (encoding) return new TextDecoder(encoding).decode(bytes);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return new TextDecoder('windows-1252').decode(bytes);
  }
}

function encodeUtf16(text: string, isLittleEndian: boolean): Uint8Array {
  const view = new DataView(new ArrayBuffer(2 * text.length));
  for (let index = 0; index < text.length; index++) {
    view.setUint16(2 * index, text.charCodeAt(index), isLittleEndian);
  }
  return new Uint8Array(view.buffer);
}

/**
 * Encodes `text` in the IANA character set `label`. Falls back to UTF-8 if `label` is unknown or
 * cannot represent `text`.
 */
export function encodeText(text: string, label: string): Uint8Array {
  const name = label.trim().toLowerCase();
  // Foundation writes UTF-16 without a stated order as little-endian, after a byte order mark.
  if (name === 'utf-16') return encodeUtf16(`\ufeff${text}`, true);
  const encoding = normalizeEncoding(name) ?? 'utf-8';
  if (encoding.startsWith('utf-16')) return encodeUtf16(text, encoding === 'utf-16le');
  if (encoding === 'utf-8') return new TextEncoder().encode(text);

  // The Encoding Standard reads the labels of Latin-1 as Windows-1252, which lacks the C1 controls.
  const isLatin1 = encoding === 'windows-1252' && !name.includes('1252');
  const createEncoder = MULTIBYTE_PATTERN.test(encoding)
    ? createMultibyteEncoder
    : createSinglebyteEncoder;
  try {
    return createEncoder(isLatin1 ? 'iso-8859-1' : encoding)(text);
  } catch {
    return new TextEncoder().encode(text);
  }
}
