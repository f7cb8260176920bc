import { addDays, getLocalTime, type CalendarDate } from '@/lib/foundation/values/calendarDate';

const REMINDER_HOUR = 9;
const LEAD_DAY_COUNTS = [180, 90, 30, 7, 1, 0];
const DEFAULT_LEAD_DAY_COUNT = 30;

/** Returns `REMINDER_HOUR` in the phone's time zone, `dayCount` days before `expiryDate`. */
export function getReminderTime(expiryDate: CalendarDate, dayCount: number): number {
  return getLocalTime(addDays(expiryDate, -dayCount), REMINDER_HOUR);
}

/** Lists the lead times, in days and longest first, that fall after `currentTime`. */
export function listLeadDayCounts(expiryDate: CalendarDate, currentTime: number): number[] {
  return LEAD_DAY_COUNTS.filter((dayCount) => getReminderTime(expiryDate, dayCount) > currentTime);
}

/**
 * Returns the longest lead time of at most `maxDayCount` that falls after `currentTime`, or null if
 * there is none.
 */
export function chooseLeadDayCount(
  expiryDate: CalendarDate,
  currentTime: number,
  maxDayCount = DEFAULT_LEAD_DAY_COUNT,
): number | null {
  const dayCounts = listLeadDayCounts(expiryDate, currentTime);
  return dayCounts.find((dayCount) => dayCount <= maxDayCount) ?? null;
}
