import type { CalendarDate } from '@/lib/foundation/values/calendarDate';
import { THOUSANDTHS_PER_UNIT, type Money } from '@/lib/foundation/values/money';

import { createDateFormat, createNumberFormat } from './locale';

// A `CalendarDate` parses as midnight UTC.
const DAY_OPTIONS = { day: 'numeric', month: 'short', timeZone: 'UTC' } as const;
const dayFormat = createDateFormat(DAY_OPTIONS);
const dateFormat = createDateFormat({ ...DAY_OPTIONS, year: 'numeric' });
const monthFormat = createDateFormat({
  month: 'long',
  year: 'numeric',
  timeZone: 'UTC',
});
const moneyFormats = new Map<string | null, Intl.NumberFormat>();

/** Omits the year if `today` is given and is in the year of `date`. */
export function formatCalendarDate(date: CalendarDate, today?: CalendarDate): string {
  const isCurrentYear = date.slice(0, 4) === today?.slice(0, 4);
  return (isCurrentYear ? dayFormat : dateFormat).format(new Date(date));
}

/** `month` is `YYYY-MM`. */
export function formatMonth(month: string): string {
  return monthFormat.format(new Date(`${month}-01`));
}

function createMoneyFormat(currency: string | null): Intl.NumberFormat {
  const options: Intl.NumberFormatOptions =
    currency === null ? { minimumFractionDigits: 2 } : { style: 'currency', currency };
  return createNumberFormat({ ...options, maximumFractionDigits: 3 });
}

export function formatMoney({ thousandths, currency }: Money): string {
  const moneyFormat = moneyFormats.get(currency) ?? createMoneyFormat(currency);
  moneyFormats.set(currency, moneyFormat);
  return moneyFormat.format(thousandths / THOUSANDTHS_PER_UNIT);
}

export function formatExampleAmount(): string {
  return formatMoney({ thousandths: 12.5 * THOUSANDTHS_PER_UNIT, currency: null });
}

/** Lists `sums` of different currencies. A line can break only after a plus sign. */
export function formatSums(sums: readonly Money[]): string {
  return sums.map(formatMoney).join('\u00a0+ ');
}
