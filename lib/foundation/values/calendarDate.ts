/** A day as `YYYY-MM-DD`. It is the same in every time zone, and sorts as text. */
export type CalendarDate = string;

const DAY_MS = 86_400_000;

function formatUtcDate(time: number): CalendarDate {
  return new Date(time).toISOString().slice(0, 10);
}

/** `month` is from 1 to 12. Returns null if the day does not exist, such as 30 February. */
export function createCalendarDate(year: number, month: number, day: number): CalendarDate | null {
  const date = new Date(Date.UTC(year, month - 1, day));
  const isValid = year >= 1000 && year <= 9999 && date.getUTCMonth() === month - 1;
  return isValid && date.getUTCDate() === day ? formatUtcDate(date.getTime()) : null;
}

/** Returns the day that `time` falls on in the phone's time zone. */
export function getLocalDate(time: number): CalendarDate {
  const date = new Date(time);
  return formatUtcDate(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()));
}

/** Returns the time at which `hour` starts on `date` in the phone's time zone. */
export function getLocalTime(date: CalendarDate, hour = 0): number {
  const utcDate = new Date(date);
  return new Date(
    utcDate.getUTCFullYear(),
    utcDate.getUTCMonth(),
    utcDate.getUTCDate(),
    hour,
  ).getTime();
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return formatUtcDate(Date.parse(date) + dayCount * DAY_MS);
}

/** The result is the last day of its month if that month lacks the day of `date`. */
export function addMonths(date: CalendarDate, monthCount: number): CalendarDate {
  const start = new Date(date);
  const year = start.getUTCFullYear();
  const monthIndex = start.getUTCMonth() + monthCount;
  return formatUtcDate(
    Math.min(Date.UTC(year, monthIndex, start.getUTCDate()), Date.UTC(year, monthIndex + 1, 0)),
  );
}

/** The result is negative if `endDate` is before `startDate`. */
export function countDays(startDate: CalendarDate, endDate: CalendarDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}
