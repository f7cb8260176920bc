import type { CalendarDate } from '@/lib/foundation/values/calendarDate';

import { createDateFormat, createNumberFormat } from './locale';

// `PKDateStyleShort` uses the medium format, because a numeric day and month are ambiguous.
const DATE_OPTIONS = new Map<string | undefined, Intl.DateTimeFormatOptions>([
  ['PKDateStyleLong', { month: 'long' }],
  ['PKDateStyleFull', { month: 'long', weekday: 'long' }],
]);

const NUMBER_OPTIONS = new Map<string | undefined, Intl.NumberFormatOptions>([
  ['PKNumberStylePercent', { style: 'percent', maximumFractionDigits: 2 }],
  ['PKNumberStyleScientific', { notation: 'scientific' }],
]);

/** Formats `date` and `time` (`HH:MM`), where not null, without a time zone conversion. */
export function formatFieldDate(
  { date, time }: { date: CalendarDate | null; time: string | null },
  dateStyle: string | undefined,
): string {
  return createDateFormat({
    ...(date && {
      day: 'numeric',
      month: 'short',
      year: 'numeric',
      ...DATE_OPTIONS.get(dateStyle),
    }),
    ...(time && { hour: 'numeric', minute: '2-digit' }),
    timeZone: 'UTC',
  }).format(Date.parse(`${date ?? '2000-01-01'}T${time ?? '00:00'}Z`));
}

/** Formats an offset of `minuteCount` from UTC, as in `UTC+5:30`. */
export function formatUtcOffset(minuteCount: number): string {
  if (minuteCount === 0) return 'UTC';
  const hours = Math.floor(Math.abs(minuteCount) / 60);
  const minutes = Math.abs(minuteCount) % 60;
  return `UTC${minuteCount < 0 ? '−' : '+'}${hours}${minutes === 0 ? '' : `:${minutes}`}`;
}

export function formatZonedTime(time: string, zoneName: string | undefined): string {
  return zoneName ? `${time} ${zoneName}` : time;
}

export function formatFieldNumber(
  value: number,
  numberStyle: string | undefined,
  currencyCode = '',
): string {
  if (/^[a-z]{3}$/i.test(currencyCode)) {
    const options = { style: 'currency', currency: currencyCode.toUpperCase() } as const;
    return createNumberFormat(options).format(value);
  }
  const numberText = createNumberFormat(NUMBER_OPTIONS.get(numberStyle)).format(value);
  return `${numberText} ${currencyCode}`.trim();
}
