import { countDays, type CalendarDate } from '@/lib/foundation/values/calendarDate';

import { commonStrings } from './strings';
import { formatCalendarDate } from './values';

/** Returns the word for `today` or the day before it, or else the formatted `date`. */
export function formatRecentDate(date: CalendarDate, today: CalendarDate): string {
  if (date === today) return commonStrings.today;
  return countDays(date, today) === 1 ? commonStrings.yesterday : formatCalendarDate(date, today);
}
