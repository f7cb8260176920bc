import { foldText } from '@/lib/features/search/foldText';

import {
  listWordKeys,
  NUMBERED_ADDRESS_WORDS,
  STREET_PREFIXES,
  STREET_SUFFIXES,
  TRADE_WORDS,
} from './titleLabels';

// Five digits beside a town or a state, or a British postcode.
const POSTCODE_PATTERN =
  /(?:^|[ ,-])\d{5},? [a-z]|[a-z][.,]? \d{5}\b|\b[a-z]{1,2}\d[a-z\d]? \d[a-z]{2}\b/;
const GERMAN_STREET_PATTERN = /(?:strasse|str|weg|platz|allee|gasse|damm|ring)\.? ?\d|strasse$/;
const SPANISH_STREET_PATTERN = /^c\//;

export function hasPostcode(text: string): boolean {
  return POSTCODE_PATTERN.test(foldText(text));
}

/** True if `text` has a street, a postcode or a unit's number. */
export function isAddress(text: string): boolean {
  const foldedText = foldText(text);
  const patterns = [POSTCODE_PATTERN, GERMAN_STREET_PATTERN, SPANISH_STREET_PATTERN];
  if (patterns.some((pattern) => pattern.test(foldedText))) return true;

  const keys = listWordKeys(text);
  const isStreetWord = (key: string): boolean =>
    STREET_PREFIXES.has(key) || STREET_SUFFIXES.has(key);
  if (/\d/.test(text) && keys.some((key) => NUMBERED_ADDRESS_WORDS.has(key))) return true;
  // "5th Avenue Deli" and "Avenue Cafe" are names.
  if (TRADE_WORDS.has(keys.at(-1) ?? '')) return false;
  if (/\d/.test(text)) return keys.some(isStreetWord);
  return STREET_PREFIXES.has(keys[0] ?? '') || STREET_SUFFIXES.has(keys.at(-1) ?? '');
}
