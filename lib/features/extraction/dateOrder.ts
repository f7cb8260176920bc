import {
  addDays,
  createCalendarDate,
  type CalendarDate,
} from '@/lib/foundation/values/calendarDate';

import { getUnanimousItem } from './candidates';
import type { DateEntry } from './dateEntries';
import type { DateReading } from './dateFormats';
import { getFoldedText } from './labels';
import type { Origin } from './origin';

const MONTH_FIRST_REGIONS = ['US', 'CA', 'PH', 'PR', 'GU', 'VI', 'AS', 'MP', 'FM', 'MH', 'PA'];
const MONTH_FIRST_CURRENCIES = ['USD', 'CAD', 'PHP'];
// A document whose date has no year is rarely saved more than this many days after it.
const MAX_PAST_DAY_COUNT = 90;

export type DateOrder = 'dayFirst' | 'monthFirst';

/** The inputs that resolve an ambiguous or incomplete date. */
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

/** Returns the common order of the `dates` that have one valid reading or are repeated in words. */
function findOrderOfDates(dates: readonly DateEntry[]): DateOrder | null {
  const getKey = ({ year, month, day }: DateReading): string => [year, month, day].join();
  const reliableDates = dates.filter(({ format }) => !format.needsLabel);
  const unambiguousKeys = new Set(
    reliableDates.flatMap(({ format, readings }) =>
      format.orders.length > 1 ? [] : readings.map(getKey),
    ),
  );
  const orders = reliableDates
    .filter(({ format }) => format.orders.length > 1)
    .map(({ readings }) =>
      readings.length === 1
        ? readings
        : readings.filter((reading) => unambiguousKeys.has(getKey(reading))),
    )
    .flatMap((readings) => (readings.length === 1 ? readings.map(getReadingOrder) : []));
  return getUnanimousItem(orders, (order) => order);
}

/** Determines the order from `dates`, then `regionCode`, then `language`, then `currency`. */
export function detectDateOrder(
  dates: readonly DateEntry[],
  { language, regionCode, hasValueAddedTax }: Origin,
  currency: string | null,
): DateOrder | null {
  const isNonEnglish = language !== null && language !== 'en';
  const hasDottedDate = dates.some(
    (date) => !date.format.needsLabel && /^\d\d?\. ?\d/.test(getFoldedText(date)),
  );
  return (
    findOrderOfDates(dates) ??
    // Canada uses both orders, depending on the language.
    (regionCode === 'CA' ? null : getRegionOrder(regionCode)) ??
    (isNonEnglish ? 'dayFirst' : null) ??
    (currency === null ? null : selectOrder(MONTH_FIRST_CURRENCIES.includes(currency))) ??
    (hasDottedDate || hasValueAddedTax ? 'dayFirst' : null)
  );
}

/**
 * Returns the one of `readings` that has a day. Of two, `documentOrder` or else `regionOrder`
 * selects one. Returns null without either.
 */
function chooseReading(
  { readings }: DateEntry,
  { documentOrder, regionOrder }: DateContext,
): DateReading | null {
  const dayReadings = readings.filter(({ day }) => day !== null);
  return (
    getUnanimousItem(dayReadings, ({ month }) => month) ??
    dayReadings.find((reading) => getReadingOrder(reading) === (documentOrder ?? regionOrder)) ??
    null
  );
}

/** Returns the date. If `year` is null, it is the first one on or after `earliestDate`. */
function completeReading(
  { year, month, day }: DateReading,
  earliestDate: CalendarDate,
): CalendarDate | null {
  if (day === null) return null;
  if (year !== null) return createCalendarDate(year, month, day);
  const firstYear = Number(earliestDate.slice(0, 4));
  const dates = [firstYear, firstYear + 1].map((candidateYear) =>
    createCalendarDate(candidateYear, month, day),
  );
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
