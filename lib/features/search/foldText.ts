const CHARACTER_FOLDS: Record<string, string> = {
  ß: 'ss',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ø: 'o',
  æ: 'ae',
  œ: 'oe',
  ς: 'σ',
};
const FOLDED_CHARACTER_PATTERN = new RegExp(`[${Object.keys(CHARACTER_FOLDS).join('')}]`, 'g');

const ASCII_PATTERN = /^[ -~]*$/;
const APOSTROPHE_PATTERN = /[‘’‚ʼ´′]/g;
const QUOTATION_MARK_PATTERN = /[“”„«»]/g;
const DASH_PATTERN = /[\u2010-\u2015\u2212]/g;
// Latin, Greek and Cyrillic accents, Hebrew and Arabic vowel points, and variation selectors. Other
// combining marks, such as kana voicing marks and Indic vowels, distinguish words and are kept.
const IGNORED_MARK_PATTERN =
  /[\u0300-\u036f\u05b0-\u05bd\u05c1\u05c2\u064b-\u065f\u0670\ufe00-\ufe0f]|\p{Cf}/gu;

/** True if `text` has only printable ASCII characters. */
export function isAscii(text: string): boolean {
  return ASCII_PATTERN.test(text);
}

/**
 * Removes from `text` the differences that search ignores: case, accents, ligatures, stroked
 * letters, invisible characters, and the typographic forms of quotation marks and dashes.
 */
export function foldText(text: string): string {
  // On Hermes, `normalize` is a call into the platform, and most words do not need it.
  if (isAscii(text)) return text.toLowerCase();
  return text
    .replace(APOSTROPHE_PATTERN, "'")
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_MARK_PATTERN, '')
    .replace(QUOTATION_MARK_PATTERN, '"')
    .replace(DASH_PATTERN, '-')
    .replace(FOLDED_CHARACTER_PATTERN, (character) => CHARACTER_FOLDS[character] ?? character)
    .normalize('NFC');
}
