import type { EciMarker } from '@/lib/services/codeDetector';

import { toByteString } from './payload';

const IDENTIFIER_LENGTH = 3;
// A backslash and six digits are an ECI. Two backslashes are one payload byte, as is any other byte.
const TOKEN_PATTERN = /\\(\d{6})|\\\\|[^]/g;

/**
 * Reads the ECIs from `transmittedBytes`, the data as a scanner transmits it. Its identifier
 * differs from `symbologyIdentifier` only if the symbol has an ECI.
 */
export function parseEciMarkers(
  transmittedBytes: Uint8Array,
  symbologyIdentifier: string,
): EciMarker[] | undefined {
  const transmission = toByteString(transmittedBytes);
  if (transmission.startsWith(symbologyIdentifier)) return undefined;

  const markers: EciMarker[] = [];
  let offset = 0;
  for (const [, digits] of transmission.slice(IDENTIFIER_LENGTH).matchAll(TOKEN_PATTERN)) {
    if (digits === undefined) offset++;
    else markers.push({ offset, eci: Number(digits) });
  }
  return markers.length > 0 ? markers : undefined;
}
