import type { FlightLeg } from '@/lib/features/codes/boardingPass';
import { listDateEntries, type DateEntry } from '@/lib/features/extraction/dateEntries';
import { listTextRows } from '@/lib/features/extraction/textRows';
import {
  addDays,
  countDays,
  createCalendarDate,
  type CalendarDate,
} from '@/lib/foundation/values/calendarDate';

import type { CodePage } from './codePages';

// In `11JAN 23A` or `11JAN 26 14A`, the apparent two-digit year is a seat or a gate.
const FIELD_AS_YEAR_PATTERN = /^ \d\d ?\w/;
// Airlines sell no flight that is further ahead.
const MAX_BOOKING_DAY_COUNT = 365;

/** Lists the dates that `page` prints. */
export function listPrintedDates(page: CodePage): DateEntry[] {
  return listDateEntries(listTextRows(page)).filter(
    ({ row, end }) => !FIELD_AS_YEAR_PATTERN.test(row.foldedText.slice(end - 3)),
  );
}

/** Lists every reading of `entries` that has a year and a day. */
function listCompleteDates(entries: readonly DateEntry[]): CalendarDate[] {
  return entries
    .flatMap(({ readings }) => readings)
    .flatMap(({ year, month, day }) =>
      year === null || day === null ? [] : (createCalendarDate(year, month, day) ?? []),
    );
}

/**
 * A code contains only the day of the year. The one of `printedDates` on that day determines the
 * year, so that last year's pass is not dated next week. Without one, the year is that of
 * `leg.date`, unless that is over `MAX_BOOKING_DAY_COUNT` days after the page was booked or printed.
 */
export function getFlightDate(
  leg: FlightLeg,
  printedDates: readonly DateEntry[],
): CalendarDate | null {
  if (leg.date === null) return null;
  const inferredDate = new Date(leg.date).toISOString().slice(0, 10);
  const dayIndex = countDays(`${inferredDate.slice(0, 4)}-01-01`, inferredDate);
  const getDateInYearOf = (date: CalendarDate): CalendarDate =>
    addDays(`${date.slice(0, 4)}-01-01`, dayIndex);

  const matchingDates = listCompleteDates(printedDates).filter(
    (date) => date === getDateInYearOf(date),
  );
  if (matchingDates.includes(inferredDate)) return inferredDate;
  if (matchingDates[0]) return matchingDates[0];

  const bookingEntries = printedDates.filter(
    ({ role, isInSentence }) => role === 'purchase' && !isInSentence,
  );
  const bookingDate = listCompleteDates(bookingEntries).sort().at(-1);
  if (!bookingDate) return inferredDate;
  const latestDate = addDays(bookingDate, MAX_BOOKING_DAY_COUNT);
  if (inferredDate <= latestDate) return inferredDate;
  const sameYearDate = getDateInYearOf(bookingDate);
  return sameYearDate >= bookingDate ? sameYearDate : getDateInYearOf(latestDate);
}

/**
 * True if `boardingTime` is late on the day before `departureTime`, both `HH:MM`. A card then shows
 * the departure first, because "Boards 23:40" under the flight's date would be 24 hours late.
 */
export function isBoardingBeforeMidnight(
  boardingTime: string,
  departureTime: string | null | undefined,
): boolean {
  if (!departureTime) return false;
  return boardingTime >= '21:00' && departureTime < '03:00';
}
