import { getWordKey, MINOR_WORDS, TWO_LETTER_WORDS } from './titleLabels';

// A letter that follows punctuation, an elision as in "L'Atelier", or "Mc".
const INNER_CAPITAL_PATTERN =
  /([-/(@"“]|\.(?!com\b)|^\p{L}['’](?=\p{L}{2})|^mc(?=\p{L}{3}))(\p{L})/gu;

function isAbbreviation(word: string, key: string): boolean {
  if (TWO_LETTER_WORDS.has(key) || MINOR_WORDS.has(key)) return false;
  if (!/^[a-z\d]+$/.test(key)) return false;
  return key.length <= 2 || !/[aeiouy]/.test(key) || (/[\d&]/.test(word) && key.length <= 4);
}

function convertWord(word: string, isInnerWord: boolean): string {
  const key = getWordKey(word);
  if (isAbbreviation(word, key)) return word;
  const lowercaseWord = word.toLowerCase();
  if (isInnerWord && MINOR_WORDS.has(key) && key !== 'a') return lowercaseWord;
  const capitalizedWord = lowercaseWord.replace(
    INNER_CAPITAL_PATTERN,
    (_match, prefix: string, letter: string) => prefix + letter.toUpperCase(),
  );
  return capitalizedWord.replace(/^\p{Ll}/u, (letter) => letter.toUpperCase());
}

/** Converts an all-capitals `text` to title case, except for initials. Other text is unchanged. */
export function convertToReadableCase(text: string): string {
  // "ß" has no capital in most receipt printers.
  if (/\p{Ll}/u.test(text.replaceAll('ß', ''))) return text;
  const words = text.split(' ');
  return words
    .map((word, index) => convertWord(word, index > 0 && index < words.length - 1))
    .join(' ');
}
