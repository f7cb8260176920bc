import type { CalendarDate } from '@/lib/foundation/values/calendarDate';
import { MONTH_NAMES } from '@/lib/foundation/values/monthNames';

import type { QueryWord } from './parseQuery';

/** A GLOB pattern for a `CalendarDate`, with `?` for each unspecified digit: `????-03-??`. */
export type DatePattern = string;

// As in "21 de marzo de 2026".
const MAX_DATE_WORD_COUNT = 5;

const DAY = '(?<day>0?[1-9]|[12]\\d|3[01])';
const ORDINAL_DAY = `${DAY}(?:st|nd|rd|th|er|o)?`;
const MONTH = '(?<month>0?[1-9]|1[0-2])';
const MONTH_NAME = '(?<monthName>[a-z]{3,})';
const YEAR = '(?<year>(?:19|20)\\d\\d)';
const SHORT_OR_FULL_YEAR = '(?<year>(?:19|20)?\\d\\d)';
const GAP = '(?:[-/.,]| (?:(?:de|del|of) )?)';

// A single day or month number is not a date, nor is `12.03`, which is usually an amount.
const DATE_FORMATS = [
  `${YEAR}(?:[-/.]${MONTH}(?:[-/.]${DAY})?)?`,
  `${MONTH}[-/.]${YEAR}`,
  `${DAY}[-/.]${MONTH}[-/.]${SHORT_OR_FULL_YEAR}`,
  `${MONTH}[-/]${DAY}[-/]${SHORT_OR_FULL_YEAR}`,
  `${DAY}/${MONTH}`,
  `${MONTH}/${DAY}`,
  `${ORDINAL_DAY}${GAP}${MONTH_NAME}(?:${GAP}${SHORT_OR_FULL_YEAR})?`,
  `${MONTH_NAME}(?:${GAP}${ORDINAL_DAY})?(?:${GAP}${YEAR})?`,
  `${YEAR}${GAP}${MONTH_NAME}(?:${GAP}${DAY})?`,
].map((source) => new RegExp(`^${source}$`));

/** Lists the numbers of the months that have a name that starts with `prefix`. */
function listMonthNumbers(prefix: string): string[] {
  return MONTH_NAMES.flatMap((names, index) =>
    names.some((name) => name.startsWith(prefix)) ? String(index + 1) : [],
  );
}

/** Lists each interpretation of the folded `text` as a date: `03/04/2026` has two. */
function parseDatePatterns(text: string): DatePattern[] {
  return DATE_FORMATS.flatMap((format) => {
    const groups = format.exec(text)?.groups;
    if (!groups) return [];
    const { year = '', month = '??', monthName, day = '??' } = groups;
    return (monthName ? listMonthNumbers(monthName) : [month]).map(
      (monthNumber) =>
        `${year.padStart(4, '?')}-${monthNumber.padStart(2, '0')}-${day.padStart(2, '0')}`,
    );
  });
}

/** Finds the longest date at the start of `texts`. Without one, `wordCount` is 1. */
function findLeadingDate(texts: readonly string[]): { wordCount: number; patterns: DatePattern[] } {
  for (let wordCount = Math.min(MAX_DATE_WORD_COUNT, texts.length); wordCount > 0; wordCount--) {
    const patterns = parseDatePatterns(texts.slice(0, wordCount).join(' '));
    if (patterns.length > 0) return { wordCount, patterns };
  }
  return { wordCount: 1, patterns: [] };
}

/**
 * Returns, for each of `words`, the patterns of the date that it is a part of. The words of one date
 * share its patterns, so `march 2026` matches neither March 2025 nor April 2026.
 */
export function listDatePatterns(words: readonly QueryWord[]): DatePattern[][] {
  const texts = words.map(([typedPhrase]) => typedPhrase?.values.join('') ?? '');
  const patternsByWord: DatePattern[][] = [];
  while (patternsByWord.length < texts.length) {
    const { wordCount, patterns } = findLeadingDate(texts.slice(patternsByWord.length));
    patternsByWord.push(...Array.from({ length: wordCount }, () => patterns));
  }
  return patternsByWord;
}

export function matchesDatePattern(date: CalendarDate, pattern: DatePattern): boolean {
  return [...pattern].every((character, index) => character === '?' || character === date[index]);
}
