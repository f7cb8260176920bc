import {
  addDays,
  createCalendarDate,
  type CalendarDate,
} from '@/lib/foundation/values/calendarDate';

import { getUnanimous } from './candidates';
import type { DateEntry } from './dateEntries';
import type { DateReading } from './dateFormats';
import { getFoldedText } from './labels';
import type { Origin } from './origin';

const MONTH_FIRST_REGIONS = ['US', 'CA', 'PH', 'PR', 'GU', 'VI', 'AS', 'MP', 'FM', 'MH', 'PA'];
const MONTH_FIRST_CURRENCIES = ['USD', 'CAD', 'PHP'];
// A paper without a year is rarely saved later than this after its day.
const MAX_PAST_DAY_COUNT = 90;

export type DateOrder = 'dayFirst' | 'monthFirst';

/** What settles a date that is ambiguous or incomplete. */
export interface DateContext {
  /** The order that the document itself indicates. */
  documentOrder: DateOrder | null;
  regionOrder: DateOrder | null;
  referenceDate: CalendarDate;
}

function getReadingOrder({ order }: DateReading): DateOrder {
  return order.startsWith('d') ? 'dayFirst' : 'monthFirst';
}

function selectOrder(isMonthFirst: boolean): DateOrder {
  return isMonthFirst ? 'monthFirst' : 'dayFirst';
}

export function getRegionOrder(regionCode: string | null): DateOrder | null {
  return regionCode === null ? null : selectOrder(MONTH_FIRST_REGIONS.includes(regionCode));
}

/** Returns the order of the dates that have only one valid reading, or that are repeated in words. */
function findOrderOfDates(dates: readonly DateEntry[]): DateOrder | null {
  const getKey = ({ year, month, day }: DateReading): string => [year, month, day].join();
  const certainDates = dates.filter(({ format }) => !format.needsLabel);
  const fixedKeys = new Set(
    certainDates.flatMap(({ format, readings }) =>
      format.orders.length > 1 ? [] : readings.map(getKey),
    ),
  );
  const orders = certainDates
    .filter(({ format }) => format.orders.length > 1)
    .map(({ readings }) =>
      readings.length === 1
        ? readings
        : readings.filter((reading) => fixedKeys.has(getKey(reading))),
    )
    .flatMap((readings) => (readings.length === 1 ? readings.map(getReadingOrder) : []));
  return getUnanimous(orders, (order) => order);
}

/** Settles the order by the document's dates, its country, its language and then its currency. */
export function detectDateOrder(
  dates: readonly DateEntry[],
  { language, regionCode, hasValueAddedTax }: Origin,
  currency: string | null,
): DateOrder | null {
  const isForeign = language !== null && language !== 'en';
  const hasDottedDate = dates.some(
    (date) => !date.format.needsLabel && /^\d\d?\. ?\d/.test(getFoldedText(date)),
  );
  return (
    findOrderOfDates(dates) ??
    // Canada writes both orders, by language.
    (regionCode === 'CA' ? null : getRegionOrder(regionCode)) ??
    (isForeign ? 'dayFirst' : null) ??
    (currency === null ? null : selectOrder(MONTH_FIRST_CURRENCIES.includes(currency))) ??
    (hasDottedDate || hasValueAddedTax ? 'dayFirst' : null)
  );
}

/** Returns the reading of `entry` that has a day, or null if it has two and `context` no order. */
function chooseReading(
  { readings }: DateEntry,
  { documentOrder, regionOrder }: DateContext,
): DateReading | null {
  const dayReadings = readings.filter(({ day }) => day !== null);
  return (
    getUnanimous(dayReadings, ({ month }) => month) ??
    dayReadings.find((reading) => getReadingOrder(reading) === (documentOrder ?? regionOrder)) ??
    null
  );
}

/** Returns the day of `reading`. Without a year, it is the first such day from `earliestDate` on. */
function completeReading(
  { year, month, day }: DateReading,
  earliestDate: CalendarDate,
): CalendarDate | null {
  if (day === null) return null;
  if (year !== null) return createCalendarDate(year, month, day);
  const firstYear = Number(earliestDate.slice(0, 4));
  const dates = [firstYear, firstYear + 1].map((next) => createCalendarDate(next, month, day));
  return dates.find((date) => date !== null && date >= earliestDate) ?? null;
}

/** Returns the day of `entry`. One without a year is on or after `startDate`, if that is known. */
export function resolveDate(
  entry: DateEntry,
  context: DateContext,
  startDate: CalendarDate | null = null,
): CalendarDate | null {
  const reading = chooseReading(entry, context);
  const earliestDate = startDate ?? addDays(context.referenceDate, -MAX_PAST_DAY_COUNT);
  return reading && completeReading(reading, earliestDate);
}
