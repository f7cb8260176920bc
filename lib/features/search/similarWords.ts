import type { Phrase, QueryWord } from './parseQuery';

// In characters of the typed word. Below these, most similar words are unrelated: "gate", "date".
const MIN_LENGTH = 4;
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

/** Returns the value of a word that is one token, or null: `W-2` has no similar words. */
export function getSingleValue([typedPhrase]: QueryWord): string | null {
  const [value = null, ...otherValues] = typedPhrase?.values ?? [];
  return otherValues.length === 0 ? value : null;
}

/** Returns the phrase that matches the whole token `value` only. */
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

/** Lists the patterns for one error at the start of `rest`. */
function listErrorPatterns(rest: readonly string[], allowsTypos: boolean): string[] {
  const [first = '', second = '', ...others] = rest;
  const restText = rest.join('');
  const tail = restText.slice(first.length);
  const typos = [tail, `?${tail}`, `?${restText}`];
  return [
    second + first + others.join(''),
    ...OCR_REPLACEMENTS.filter(({ source }) => restText.startsWith(source)).map(
      ({ source, replacement }) => replacement + restText.slice(source.length),
    ),
    ...(allowsTypos ? typos : []),
  ];
}

/**
 * Lists the GLOB patterns of the tokens that are similar to the token `value`: those that contain
 * it, and those that are one typing or OCR error away.
 */
export function listSimilarPatterns(value: string): string[] {
  const characters = [...value];
  if (characters.length < MIN_LENGTH) return [];

  const patterns = [buildLookalikePattern(characters)];
  // A short number with another digit is another number: 2025 is no typo of 2026.
  if (!/^\d+$/.test(value) || characters.length >= MIN_NUMBER_TYPO_LENGTH) {
    const allowsTypos = characters.length >= MIN_TYPO_LENGTH;
    for (const index of characters.keys()) {
      const head = characters.slice(0, index).join('');
      const tails = listErrorPatterns(characters.slice(index), allowsTypos);
      patterns.push(...tails.map((tail) => head + tail));
    }
  }
  const ending = characters.length >= MIN_PREFIX_LENGTH ? '*' : '';
  return [...new Set([`*${value}*`, ...patterns.map((pattern) => pattern + ending)])];
}

/** Returns the test that SQLite's GLOB applies with the patterns of each of `values`. */
export function createSimilarityTest(values: readonly string[]): (tokenValue: string) => boolean {
  const sources = values
    .flatMap(listSimilarPatterns)
    .map((pattern) => pattern.replaceAll('?', '.').replaceAll('*', '.*'));
  const expression = new RegExp(`^(?:${sources.join('|')})$`, 'u');
  return (tokenValue) =>
    expression.test(tokenValue) && !values.some((value) => tokenValue.startsWith(value));
}
