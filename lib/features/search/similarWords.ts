import type { Phrase, QueryWord } from './parseQuery';

// In characters of the query word. Below these, most similar words are unrelated: "gate", "date".
const MIN_SIMILAR_LENGTH = 4;
const MIN_TYPO_LENGTH = 5;
const MIN_PREFIX_LENGTH = 6;
const MIN_NUMBER_TYPO_LENGTH = 8;

const LOOKALIKE_GROUPS = ['0o', '1il', '2z', '5s', '8b'];
const LOOKALIKE_PAIRS = [
  ['rn', 'm'],
  ['nn', 'm'],
  ['cl', 'd'],
  ['vv', 'w'],
  ['ii', 'u'],
  ['li', 'h'],
  ['ri', 'n'],
] as const;
const OCR_REPLACEMENTS = LOOKALIKE_PAIRS.flatMap(([pair, letter]) => [
  { source: pair, replacement: letter },
  { source: letter, replacement: pair },
]);

/** Returns the only value of `typedPhrase`, or null if it has several, as `W-2` does. */
export function getSingleValue([typedPhrase]: QueryWord): string | null {
  const [value = null, ...otherValues] = typedPhrase?.values ?? [];
  return otherValues.length === 0 ? value : null;
}

/** Returns the phrase that matches only a token equal to `value`. */
export function createWordPhrase(value: string): Phrase {
  return { values: [value], isPrefix: false };
}

function buildLookalikePattern(characters: readonly string[]): string {
  return characters
    .map((character) => {
      const group = LOOKALIKE_GROUPS.find((lookalikes) => lookalikes.includes(character));
      return group ? `[${group}]` : character;
    })
    .join('');
}

/** Lists the patterns for one error at the start of `suffixCharacters`. */
function listErrorPatterns(suffixCharacters: readonly string[], allowsTypos: boolean): string[] {
  const [first = '', second = '', ...otherCharacters] = suffixCharacters;
  const suffix = suffixCharacters.join('');
  const tail = suffix.slice(first.length);
  const typoPatterns = [tail, `?${tail}`, `?${suffix}`];
  return [
    second + first + otherCharacters.join(''),
    ...OCR_REPLACEMENTS.filter(({ source }) => suffix.startsWith(source)).map(
      ({ source, replacement }) => replacement + suffix.slice(source.length),
    ),
    ...(allowsTypos ? typoPatterns : []),
  ];
}

/**
 * Lists the GLOB patterns of the tokens that are similar to the token `value`: those that contain
 * it, and those that are one typing or OCR error away.
 */
export function listSimilarPatterns(value: string): string[] {
  const characters = [...value];
  if (characters.length < MIN_SIMILAR_LENGTH) return [];

  const patterns = [buildLookalikePattern(characters)];
  // A short number gets no typo patterns: 2025 is not a typo of 2026.
  if (!/^\d+$/.test(value) || characters.length >= MIN_NUMBER_TYPO_LENGTH) {
    const allowsTypos = characters.length >= MIN_TYPO_LENGTH;
    for (const index of characters.keys()) {
      const head = characters.slice(0, index).join('');
      const tails = listErrorPatterns(characters.slice(index), allowsTypos);
      patterns.push(...tails.map((tail) => head + tail));
    }
  }
  const wildcardSuffix = characters.length >= MIN_PREFIX_LENGTH ? '*' : '';
  return [...new Set([`*${value}*`, ...patterns.map((pattern) => pattern + wildcardSuffix)])];
}

/** Returns a predicate that equals SQLite's GLOB with the similar patterns of `values`. */
export function createSimilarityTest(values: readonly string[]): (tokenValue: string) => boolean {
  const sources = values
    .flatMap(listSimilarPatterns)
    .map((pattern) => pattern.replaceAll('?', '.').replaceAll('*', '.*'));
  const expression = new RegExp(`^(?:${sources.join('|')})$`, 'u');
  return (tokenValue) =>
    expression.test(tokenValue) && !values.some((value) => tokenValue.startsWith(value));
}
