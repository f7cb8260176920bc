import type { FlightLeg } from '@/lib/features/codes/boardingPass';
import { findDates, type DateReading } from '@/lib/features/extraction/dateFormats';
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

/** Lists every possible reading of the dates that `page` prints. */
export function listPrintedDates(page: CodePage): DateReading[] {
  return listTextRows(page).flatMap(({ foldedText }) =>
    findDates(foldedText)
      .filter(({ end }) => !FIELD_AS_YEAR_PATTERN.test(foldedText.slice(end - 3)))
      .flatMap(({ readings }) => readings),
  );
}

/**
 * A code contains only the day of the year. The one of `printedDates` on that day determines the
 * year, so that last year's pass is not dated next week. Without one, the year is that of
 * `leg.date`.
 */
export function getFlightDate(
  leg: FlightLeg,
  printedDates: readonly DateReading[],
): CalendarDate | null {
  if (leg.date === null) return null;
  const inferredDate = new Date(leg.date).toISOString().slice(0, 10);
  const dayIndex = countDays(`${inferredDate.slice(0, 4)}-01-01`, inferredDate);
  const matchingDates = printedDates.flatMap(({ year, month, day }) => {
    const date = year === null || day === null ? null : createCalendarDate(year, month, day);
    return date !== null && date === addDays(`${year}-01-01`, dayIndex) ? [date] : [];
  });
  return matchingDates.includes(inferredDate) ? inferredDate : (matchingDates[0] ?? inferredDate);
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
