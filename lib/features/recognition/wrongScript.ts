// A font with a wrong Unicode map can yield Greek or Cyrillic letters for Latin glyphs. A
// Latin-only engine can also have high confidence for real Greek or Cyrillic, but then it reads
// each letter as the Latin one of the same shape: "МОСКВА" as "MOCKBA".

const GREEK_OR_CYRILLIC_PATTERN = /[\u0370-\u052f]/;
// Each pair is a Cyrillic or Greek letter and the lowercase Latin letter that OCR reads it as.
const LATIN_LOOKALIKES = new Map(
  [
    'аa еe оo рp сc уy хx Аa Вb Еe Кk Мm Нh Оo Рp Сc Тt Хx',
    'αa ηn κk νv οo ρp χx Αa Βb Εe Ζz Ηh Κk Μm Νn Οo Ρp Τt Υy Χx',
  ]
    .flatMap((pairs) => pairs.split(' '))
    .map((pair) => [pair.charAt(0), pair.charAt(1)]),
);

// A shorter line has too few repeated letters to show that its substitution is consistent.
const MIN_PAIR_COUNT = 12;
const MIN_CONTRADICTION_COUNT = 3;
const MIN_CONTRADICTION_RATIO = 1 / 3;
const MIN_DECODED_RATIO = 0.75;

export interface ReadingPair {
  embeddedText: string;
  ocrText: string;
}

/** Pairs each Greek or Cyrillic letter of `embeddedText` with OCR's character at its index. */
function listLetterPairs({ embeddedText, ocrText }: ReadingPair): [string, string][] {
  if (embeddedText.length !== ocrText.length || GREEK_OR_CYRILLIC_PATTERN.test(ocrText)) return [];
  return embeddedText
    .split('')
    .map((letter, index): [string, string] => [letter, ocrText.charAt(index)])
    .filter(([letter]) => GREEK_OR_CYRILLIC_PATTERN.test(letter));
}

/** True if `pairs` are a one-to-one substitution that contradicts the letters' shapes. */
function isWrongMapping(pairs: readonly [string, string][]): boolean {
  const substitutions = new Map(pairs);
  const isOneToOne =
    pairs.every(([letter, ocrLetter]) => substitutions.get(letter) === ocrLetter) &&
    new Set(substitutions.values()).size === substitutions.size;
  const lookalikePairs = pairs.filter(([letter]) => LATIN_LOOKALIKES.has(letter));
  const contradictionCount = lookalikePairs.filter(
    ([letter, ocrLetter]) => LATIN_LOOKALIKES.get(letter) !== ocrLetter.toLowerCase(),
  ).length;
  return (
    pairs.length >= MIN_PAIR_COUNT &&
    isOneToOne &&
    contradictionCount >= MIN_CONTRADICTION_COUNT &&
    contradictionCount >= MIN_CONTRADICTION_RATIO * lookalikePairs.length
  );
}

/**
 * Derives a page's wrong mapping from `certainReadings`, and returns a predicate for whether it
 * converts a line's embedded text to its OCR text, also for lines under `MIN_PAIR_COUNT` letters.
 */
export function createWrongScriptTest(
  certainReadings: readonly ReadingPair[],
): (readings: ReadingPair) => boolean {
  const mapping = new Map(certainReadings.map(listLetterPairs).filter(isWrongMapping).flat());
  return (readings) => {
    const pairs = listLetterPairs(readings);
    const decodedPairs = pairs.filter(([letter, ocrLetter]) => mapping.get(letter) === ocrLetter);
    return pairs.length > 0 && decodedPairs.length >= MIN_DECODED_RATIO * pairs.length;
  };
}
