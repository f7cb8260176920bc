// Detects the text that OCR produces from logos, stamps and image noise, without a dictionary.

import { getWordKey, MINOR_WORDS } from './titleLabels';

const MIN_WORD_CHARACTER_RATIO = 0.75;
const MAX_INITIALS_LENGTH = 4;

const WORD_PATTERN = /^[("“¡¿]?[\p{L}\p{N}][\p{L}\p{M}\p{N}'’&.,+@/·-]*[)"”:!?]?$/u;
const CONNECTOR_PATTERN = /^[&+@/–—-]$/;
// "McDonald's", "eBay" and "FamilyMart" match neither: a capital inside them starts a lowercase run.
const MIXED_CASE_PATTERN = /\p{Ll}\p{Lu}(?!\p{Ll}{2})|\p{Lu}{2}\p{Ll}(?!\p{Ll}{2})/u;
const REPEATED_LETTER_PATTERN = /([a-z])\1\1/;
// Four letters in a row, or two ideographs.
const LONG_WORD_PATTERN = /[\p{L}\p{M}]{4}|[\u3040-\u9fff\uac00-\ud7af]{2}/u;

function isPlausibleWord(word: string): boolean {
  if (CONNECTOR_PATTERN.test(word)) return true;
  if (!WORD_PATTERN.test(word) || MIXED_CASE_PATTERN.test(word)) return false;
  const key = getWordKey(word);
  if (!/^[a-z]+$/.test(key)) return true;
  if (key.length <= MAX_INITIALS_LENGTH && word === word.toUpperCase()) return true;
  return !REPEATED_LETTER_PATTERN.test(key) && (key.length <= 2 || /[aeiouy]/.test(key));
}

/**
 * True if `word` cannot start or end a title. If `isUppercaseLine`, a short lowercase word cannot.
 */
function isEdgeNoise(word: string, isUppercaseLine: boolean): boolean {
  if (CONNECTOR_PATTERN.test(word) || !isPlausibleWord(word)) return true;
  const isFragment = word.length <= 3 && /\p{Ll}/u.test(word);
  return isUppercaseLine ? isFragment : /^\p{Ll}[.,:]?$/u.test(word);
}

/** Removes a quotation mark or a bracket that `text` opens or closes, but not both. */
function removeUnpairedMarks(text: string): string {
  return text.match(/["“”()]/g)?.length === 1 ? text.replace(/["“”()]/, '') : text;
}

/** True if `text` has a word that is too long to be OCR noise. */
export function hasLongWord(text: string): boolean {
  return LONG_WORD_PATTERN.test(text);
}

/** Removes the noise at both ends of `text`. Returns null if what remains is mostly noise. */
export function removeOcrNoise(text: string): string | null {
  const words = text.split(' ').filter((word) => word !== '');
  const longWords = words.filter(hasLongWord);
  const isUppercaseLine = longWords.length > 0 && !/\p{Ll}/u.test(longWords.join(''));
  const noiseFlags = words.map((word) => isEdgeNoise(word, isUppercaseLine));
  const keptWords = words.slice(noiseFlags.indexOf(false), noiseFlags.lastIndexOf(false) + 1);
  if (keptWords.join('').length <= words.join('').length / 2) return null;

  const plausibleWords = keptWords.filter(isPlausibleWord);
  const fragmentCount = keptWords.filter(
    (word) => /^\p{L}{1,2}$/u.test(word) && !MINOR_WORDS.has(getWordKey(word)),
  ).length;
  const isReadable =
    plausibleWords.join('').length >= MIN_WORD_CHARACTER_RATIO * keptWords.join('').length &&
    (fragmentCount < 2 || fragmentCount <= keptWords.length / 2);
  if (!isReadable) return null;
  // An initial keeps its full stop.
  return removeUnpairedMarks(plausibleWords.join(' ')).replace(/[,:!-]+$|(?<=\p{L}{3})\.$/u, '');
}
