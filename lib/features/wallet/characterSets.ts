import { getBOMEncoding, normalizeEncoding, TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { createMultibyteEncoder } from '@exodus/bytes/multi-byte.js';
import { createSinglebyteEncoder } from '@exodus/bytes/single-byte.js';

const MULTIBYTE_PATTERN = /^(gbk|gb18030|big5|euc-jp|iso-2022-jp|shift_jis|euc-kr)$/;

/** Decodes UTF-8 or UTF-16, with or without a byte order mark. Other bytes are Windows-1252. */
export function decodeText(bytes: Uint8Array): string {
  // Both kinds of file start with an ASCII character, of which one byte is zero in UTF-16.
  const utf16Encoding = ['utf-16be', 'utf-16le'][bytes.subarray(0, 2).indexOf(0)];
  const encoding = getBOMEncoding(bytes) ?? utf16Encoding;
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
 * Encodes `text` in the IANA character set `label`. If that is unknown or lacks a character of
 * `text`, the result is UTF-8, which loses none.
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
