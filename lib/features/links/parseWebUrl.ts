import { toASCII } from 'punycode';

// The URL parser alone would accept `https:example.com` and would delete line breaks.
const WEB_URL_PATTERN = /^https?:\/\/[^\p{Cc}]+$/iu;

/** Returns the normalized URL, or null if `value` is not an http(s) URL. */
export function parseWebUrl(value: string): string | null {
  const trimmedValue = value.trim();
  if (!WEB_URL_PATTERN.test(trimmedValue)) return null;
  try {
    const url = new URL(trimmedValue);
    // Expo's URL keeps a Unicode host, which allows homographs: Cyrillic "а" in "аpple.com".
    url.hostname = toASCII(url.hostname.normalize('NFKC').toLowerCase());
    return url.href;
  } catch {
    // The parser throws for text that is not a URL, which is an expected input.
    return null;
  }
}
