import { detailStrings } from '@/lib/i18n/strings';

// File systems allow 255 bytes. The rest is for the extension and a recipient's " (2)".
const MAX_BASE_NAME_BYTE_COUNT = 200;

// Reserved by a file system or a URI, control characters, and bidirectional controls, which can
// disguise the extension.
const UNSAFE_CHARACTERS_PATTERN =
  /[\\/:*?"<>|%#\s\u0000-\u001f\u007f-\u009f\u200e\u200f\u202a-\u202e\u2066-\u2069]+/g;
const WINDOWS_DEVICE_NAME_PATTERN = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;

function truncateToByteCount(text: string, maxByteCount: number): string {
  const encoder = new TextEncoder();
  let truncatedText = '';
  let byteCount = 0;
  for (const codePoint of text) {
    byteCount += encoder.encode(codePoint).length;
    if (byteCount > maxByteCount) break;
    truncatedText += codePoint;
  }
  return truncatedText;
}

/**
 * Returns one path segment, made from `title`, that iOS, Android and Windows accept. `extension`
 * has no leading dot. Without it, the result names a directory.
 */
export function getSafeFileName(title: string, extension?: string): string {
  const cleanTitle = title
    .normalize('NFC')
    // With the u flag, the range matches unpaired surrogates only, which a URI cannot encode.
    .replace(/[\ud800-\udfff]/gu, '')
    .replace(/\.{2,}/g, ' ')
    .replace(UNSAFE_CHARACTERS_PATTERN, ' ')
    .replace(/^[. ]+/, '');
  const baseName =
    truncateToByteCount(cleanTitle, MAX_BASE_NAME_BYTE_COUNT)
      .replace(/[. ]+$/, '')
      .replace(WINDOWS_DEVICE_NAME_PATTERN, '$1_') || detailStrings.title;
  return extension === undefined ? baseName : `${baseName}.${extension}`;
}

/** Returns a function that creates safe, case-insensitively distinct names with `extension`. */
export function createFileNamer(extension: string): (title: string) => string {
  const foldCase = (name: string): string => name.toLowerCase().toUpperCase().normalize('NFC');
  const usedNames = new Set<string>();
  const lastCopyNumbers = new Map<string, number>();
  return (title) => {
    const baseName = getSafeFileName(title);
    let copyNumber = lastCopyNumbers.get(foldCase(baseName)) ?? 1;
    let name = baseName;
    while (usedNames.has(foldCase(name))) {
      copyNumber++;
      name = `${baseName} (${copyNumber})`;
    }
    usedNames.add(foldCase(name));
    lastCopyNumbers.set(foldCase(baseName), copyNumber);
    return `${name}.${extension}`;
  };
}
