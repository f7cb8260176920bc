import type { EciMarker } from '@/lib/services/codeDetector';

import { isBinaryValue, toByteString } from './payload';

/** The Extended Channel Interpretation (ECI) numbers that declare a character set in a symbol. */
const ECI = { latin1: 3, shiftJis: 20, utf16BigEndian: 25, utf8: 26 } as const;

type Eci = (typeof ECI)[keyof typeof ECI];

// These patterns match byte strings.
const DOUBLE_BYTE_PATTERN = /[\x81-\x9f\xe0-\xef][\x40-\x7e\x80-\xfc]/g;
const KATAKANA_PATTERN = /[\xa1-\xdf]/g;
const C1_CONTROL_PATTERN = /[\x80-\x9f]/;

/**
 * Maps `byteString` to `D` per double-byte character, `K` per half-width katakana and `a` per ASCII
 * byte. Returns null if it is not valid Shift JIS.
 */
function classifyShiftJisCharacters(byteString: string): string | null {
  const classes = byteString
    .replace(DOUBLE_BYTE_PATTERN, '\u0100')
    .replace(/[\x00-\x7f]/g, 'a')
    .replace(KATAKANA_PATTERN, 'K')
    .replaceAll('\u0100', 'D');
  return /^[aKD]*$/.test(classes) ? classes : null;
}

function decodeUtf8(bytes: Uint8Array): string | null {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return null;
  }
}

function encodeUtf16BigEndian(text: string): string {
  return text.replace(/[^]/g, (unit) =>
    String.fromCharCode(unit.charCodeAt(0) >> 8, unit.charCodeAt(0) & 0xff),
  );
}

/** Returns the character set in which `bytes` decode to `value`, or null if it is none of `ECI`. */
function findActualEci(bytes: Uint8Array, value: string): Eci | null {
  const byteString = toByteString(bytes);
  if (decodeUtf8(bytes) === value) return ECI.utf8;
  if (byteString === value) return ECI.latin1;
  if (byteString === encodeUtf16BigEndian(value)) return ECI.utf16BigEndian;
  // Hermes cannot decode Shift JIS, so only the character classes are compared.
  const valueClasses = value.replace(/[^]/g, (character) => {
    if (character < '\x80') return 'a';
    return /[\uff61-\uff9f]/.test(character) ? 'K' : 'D';
  });
  return classifyShiftJisCharacters(byteString) === valueClasses ? ECI.shiftJis : null;
}

/** Returns the character set that zxing-cpp assumes for `bytes` without an ECI. */
function predictAssumedEci(bytes: Uint8Array): Eci {
  if (decodeUtf8(bytes) !== null) return ECI.utf8;
  const byteString = toByteString(bytes);
  const classes = classifyShiftJisCharacters(byteString);
  // Latin-1 text has no C1 controls, and rarely a run of three Shift JIS characters.
  const isShiftJis =
    classes !== null && (C1_CONTROL_PATTERN.test(byteString) || /DDD|KKK/.test(classes));
  return isShiftJis ? ECI.shiftJis : ECI.latin1;
}

/**
 * Returns the ECI markers that `bytes` need to decode to `value`, or null if no character set of
 * `ECI` does. A redundant ECI is omitted, because it changes the data that a scanner transmits.
 */
export function inferEciMarkers(bytes: Uint8Array, value: string): EciMarker[] | null {
  if (isBinaryValue(value)) return [];
  const actualEci = findActualEci(bytes, value);
  if (actualEci === null) return null;
  return actualEci === predictAssumedEci(bytes) ? [] : [{ offset: 0, eci: actualEci }];
}
