import { addDays, type CalendarDate } from '@/lib/foundation/values/calendarDate';

import { RANGE_PATTERN, type DateEntry } from './dateEntries';
import type { DateReading } from './dateFormats';
import { getFoldedText } from './labels';
import { isProse } from './vocabulary';

/** A longer range is a season or a period of validity, and not the days of one event. */
export const MAX_EVENT_DAY_COUNT = 14;

const DAY = '(\\d\\d?)(?:\\.|st|nd|rd|th|er)?';
// The first day in `9-11 January` or `du 9 au 11 janvier`. With spaces around the dash, a word
// before the number makes it that word's value, as in `Hall 2 - 11 January`.
const LEADING_DAY_PATTERNS = [
  new RegExp(`(?:^| )${DAY}-$`),
  new RegExp(`(?:^| {2}|(?:\\D[:,]|\\b(?:from|vom|du|del)) )${DAY} (?:-|to|bis|au|al) $`),
];
// The last day in `January 9-11, 2027`.
const TRAILING_DAY_PATTERN = new RegExp(`^[a-z]+\\.? ${DAY} ?- ?${DAY},? \\d{4}$`);

function findLeadingDay({ row, start, readings }: DateEntry): number | null {
  if (!readings.some(({ order }) => order.startsWith('d'))) return null;
  const precedingText = row.foldedText.slice(0, start);
  const day = LEADING_DAY_PATTERNS.map((pattern) => pattern.exec(precedingText)?.[1]).find(Boolean);
  return day === undefined ? null : Number(day);
}

function hasDate(readings: readonly DateReading[], date: CalendarDate): boolean {
  const [dateYear, dateMonth, dateDay] = date.split('-').map(Number);
  return readings.some(
    ({ year, month, day }) =>
      (year ?? dateYear) === dateYear && month === dateMonth && day === dateDay,
  );
}

/** True if `entry` ends a range such as `du 9 au 11 janvier`, in a row that is not prose. */
export function isStandaloneRange(entry: DateEntry): boolean {
  return findLeadingDay(entry) !== null && !isProse(entry.row.foldedText);
}

/** Returns the first day if `entry`, which is on `date`, ends a range such as `9-11 January`. */
export function getRangeStart(entry: DateEntry, date: CalendarDate): CalendarDate {
  const leadingDay = findLeadingDay(entry);
  const offset = leadingDay ? Number(date.slice(-2)) - leadingDay : 0;
  return offset > 0 && offset < MAX_EVENT_DAY_COUNT ? addDays(date, -offset) : date;
}

/** Lists the readings of the last day of a range that starts on `startDate`, at `entry`. */
function listEndReadings(
  entry: DateEntry,
  nextEntry: DateEntry | undefined,
  startDate: CalendarDate,
): DateReading[] {
  const { row, end, readings } = entry;
  const leadingDay = findLeadingDay(entry);
  const startReadings = readings.map((reading) => ({ ...reading, day: leadingDay }));
  if (hasDate(startReadings, startDate)) return readings;
  if (!hasDate(readings, startDate)) return [];

  const trailingDay = TRAILING_DAY_PATTERN.exec(getFoldedText(entry))?.[2];
  if (trailingDay) return readings.map((reading) => ({ ...reading, day: Number(trailingDay) }));
  const isJoined =
    nextEntry?.row === row && RANGE_PATTERN.test(row.foldedText.slice(end, nextEntry.start));
  return isJoined ? nextEntry.readings : [];
}

/**
 * Returns the last day of the range in `entries` that starts on `startDate`, or undefined if none
 * ends within `MAX_EVENT_DAY_COUNT` days.
 */
export function findRangeEnd(
  entries: readonly DateEntry[],
  startDate: CalendarDate,
): CalendarDate | undefined {
  const readings = entries.flatMap((entry, index) =>
    listEndReadings(entry, entries[index + 1], startDate),
  );
  if (readings.length === 0) return undefined;
  return Array.from({ length: MAX_EVENT_DAY_COUNT - 1 }, (_value, index) =>
    addDays(startDate, index + 1),
  ).find((date) => hasDate(readings, date));
}
