import { addDays, getLocalDate } from '@/lib/foundation/values/calendarDate';

const dateFormat = new Intl.DateTimeFormat('en-GB', { dateStyle: 'medium', timeZone: 'UTC' });

/** Returns midnight UTC of the day that is `dayOffset` days from today. */
export function getSampleDate(dayOffset: number): Date {
  return new Date(addDays(getLocalDate(Date.now()), dayOffset));
}

export function formatSampleDate(dayOffset: number): string {
  return dateFormat.format(getSampleDate(dayOffset));
}
