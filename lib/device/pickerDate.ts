import { getLocalTime, type CalendarDate } from '@/lib/foundation/values/calendarDate';

// The pickers keep the time of day. Midnight can be skipped by daylight saving time, and noon stays
// on its day even if JavaScript and the system disagree about the UTC offset.
const NOON_HOUR = 12;

export function createPickerDate(date: CalendarDate): Date {
  return new Date(getLocalTime(date, NOON_HOUR));
}
