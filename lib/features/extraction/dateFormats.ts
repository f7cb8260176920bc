import type { TextRange } from '@/lib/features/search/tokens';
import { createCalendarDate } from '@/lib/foundation/values/calendarDate';
import { MONTH_NAMES, parseMonthName } from '@/lib/foundation/values/monthNames';

import { getMatchRange } from './textRows';

const FIRST_SHORT_YEAR = 1970;
const LEAP_YEAR = 2000;

/** The fields of a format, in the order of its capture groups: day, month and year. */
export type FieldOrder = 'dmy' | 'mdy' | 'ymd' | 'dm' | 'md' | 'my' | 'ym';

export interface DateReading {
  order: FieldOrder;
  year: number | null;
  month: number;
  day: number | null;
}

interface DateFormat {
  pattern: RegExp;
  orders: FieldOrder[];
  /** True if other numbers, such as versions and references, can have this format too. */
  needsLabel: boolean;
}

export interface DateMatch extends TextRange {
  format: DateFormat;
  /** One for each of `format.orders` that yields a valid date. Never empty. */
  readings: DateReading[];
}

const NAME = `(?:${MONTH_NAMES.flat().join('|')})`;
// A passport names the month twice, as in `12 JAN/JANV 2031`.
const MONTH = `(?<![a-z])(${NAME})(?![a-z])(?: ?/ ?${NAME}(?![a-z]))?`;
const NUMBER = '(\\d\\d?)';
const DAY = `${NUMBER}(?:st|nd|rd|th|er|°)?`;
const YEAR = '((?:19|20)\\d\\d)';
const GAP = "[ .,/'-]{0,3}(?:(?:of|del?) )?";
const START = '(?=\\d)(?<!\\d[.,/:]?)';
// OCR can lose the space before a time.
const END = '(?=\\d\\d?:\\d\\d|(?![./]?\\d))';
const SHORT_YEAR = '(\\d\\d)(?=\\d\\d:\\d\\d|(?![.,/:h]?\\d| ?(?:[ap]m|uhr|h)\\b))';

function defineFormat(source: string, orders: FieldOrder[], needsLabel = false): DateFormat {
  return { pattern: new RegExp(source, 'g'), orders, needsLabel };
}

// In each table, the characters that a format matches are masked for the later formats.
const WORD_FORMATS = [
  defineFormat(`${START}${DAY}${GAP}${MONTH}${GAP}${YEAR}${END}`, ['dmy']),
  defineFormat(`${MONTH}${GAP}${DAY}(?!\\d)${GAP}${YEAR}${END}`, ['mdy']),
  // `January 9-11, 2027` is read as its first day.
  defineFormat(`${MONTH}\\.? ${DAY} ?- ?\\d\\d?(?:st|nd|rd|th)?,? ${YEAR}${END}`, ['mdy']),
  defineFormat(`${START}${YEAR}[ ./-]${MONTH}[ ./-]${NUMBER}(?![\\d:])`, ['ymd']),
  defineFormat(`${START}${DAY}[ ./-]{0,2}${MONTH}\\.?[ /-]?'?${SHORT_YEAR}`, ['dmy']),
  defineFormat(`${MONTH}[ ./-]{0,2}${DAY}(?:,? ?'|, |[/-])${SHORT_YEAR}`, ['mdy']),
  defineFormat(`${MONTH}${GAP}${YEAR}(?!\\d)`, ['my'], true),
  defineFormat(`${START}${DAY}[ .-]{0,2}(?:(?:of|de) )?${MONTH}`, ['dm']),
  defineFormat(`${MONTH}\\.? ?${DAY}(?![\\d:a-z]|[.,]\\d)`, ['md']),
];
const NUMERIC_FORMATS = [
  defineFormat(`${START}${NUMBER} ?[./-] ?${NUMBER} ?[./-] ?${YEAR}${END}`, ['dmy', 'mdy']),
  defineFormat(`${START}(?<![a-z]-?)${YEAR}[./-]${NUMBER}[./-]${NUMBER}${END}`, ['ymd']),
  defineFormat(`${START}(?<![a-z]-)${NUMBER}/${NUMBER}/${SHORT_YEAR}`, ['dmy', 'mdy']),
  defineFormat(`${START}(?<![a-z])(\\d\\d)\\.(\\d\\d)\\.${SHORT_YEAR}`, ['dmy', 'mdy']),
  defineFormat(`${START}(?<![a-z-])(\\d\\d)-(\\d\\d)-${SHORT_YEAR}(?!-)`, ['dmy', 'mdy']),
  defineFormat(`${START}${NUMBER}[.-]${NUMBER}[.-]${SHORT_YEAR}(?!-)`, ['dmy', 'mdy'], true),
  defineFormat(`${START}(\\d\\d) ?(\\d\\d) ?${YEAR}(?!\\d)`, ['dmy', 'mdy'], true),
  defineFormat(`${START}${YEAR}(\\d\\d)(\\d\\d)(?!\\d)`, ['ymd'], true),
  defineFormat(`${START}${NUMBER} ?[./-] ?${YEAR}${END}`, ['my'], true),
  defineFormat(`${START}${YEAR}[/-](\\d\\d)(?![./-]?\\d)`, ['ym'], true),
  defineFormat(`${START}${NUMBER} ?/ ?${NUMBER}(?![./]?\\d)`, ['dm', 'md', 'my'], true),
  defineFormat(`${START}${NUMBER}\\.${NUMBER}\\.(?!\\d)`, ['dm'], true),
];

function parseYear(field: string): number | null {
  if (field.length !== 2) return field.length === 4 ? Number(field) : null;
  const year = 1900 + Number(field);
  return year >= FIRST_SHORT_YEAR ? year : year + 100;
}

function parseReading(fields: readonly string[], order: FieldOrder): DateReading | null {
  const dayField = fields[order.indexOf('d')];
  const monthField = fields[order.indexOf('m')] ?? '';
  const yearField = fields[order.indexOf('y')];
  const year = yearField ? parseYear(yearField) : null;
  const month = parseMonthName(monthField) ?? Number(monthField);
  const day = dayField ? Number(dayField) : null;
  if (yearField && year === null) return null;
  return createCalendarDate(year ?? LEAP_YEAR, month, day ?? 1)
    ? { order, year, month, day }
    : null;
}

/** Replaces each character in the sorted `ranges` of `text` with `#`. */
function maskRanges(text: string, ranges: readonly TextRange[]): string {
  const parts = ranges.map(
    ({ start, end }, index) => text.slice(ranges[index - 1]?.end, start) + '#'.repeat(end - start),
  );
  return parts.join('') + text.slice(ranges.at(-1)?.end);
}

/** Finds the dates in one row's `foldedText`, from left to right. Some lack a year or a day. */
export function findDates(foldedText: string): DateMatch[] {
  if (!/\d/.test(foldedText)) return [];
  const hasMonthName = foldedText.match(/[a-z]{3,}/g)?.some(parseMonthName);
  const hasNumericDate = /\d ?[ ./-] ?\d|\d{8}/.test(foldedText);
  const formats = [
    ...(hasMonthName ? WORD_FORMATS : []),
    ...(hasNumericDate ? NUMERIC_FORMATS : []),
  ];

  const dates: DateMatch[] = [];
  let maskedText = foldedText;
  for (const format of formats) {
    const formatDates = [...maskedText.matchAll(format.pattern)].flatMap((match) => {
      const readings = format.orders.flatMap((order) => parseReading(match.slice(1), order) ?? []);
      return readings.length > 0 ? { ...getMatchRange(match), format, readings } : [];
    });
    dates.push(...formatDates);
    maskedText = maskRanges(maskedText, formatDates);
  }
  return dates.sort((first, second) => first.start - second.start);
}
