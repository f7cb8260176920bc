import { mentionsWarranty, type Expiry } from '@/lib/features/details/details';
import { truncateText } from '@/lib/foundation/text/truncateText';
import {
  addDays,
  addMonths,
  createCalendarDate,
  type CalendarDate,
} from '@/lib/foundation/values/calendarDate';

import { getUnanimousItem } from './candidates';
import type { DateEntry } from './dateEntries';
import { resolveDate, type DateContext } from './dateOrder';
import { findPurchaseDate, findSaleDate } from './documentDate';
import { addDuration, findDurations } from './durations';
import { getFoldedText, type Span } from './labels';
import { isPaymentSlip } from './pageKinds';
import type { ParsedPage } from './parsedPage';
import { joinFoldedText } from './textRows';
import { compileWords } from './vocabulary';

const MAX_WORDING_LENGTH = 80;
// `03/28` is a month and a year only if that year is this close to the reference date.
const MAX_CARD_YEAR_DISTANCE = 10;
// On a coupon, `03/28` is a month and a day.
const COUPON_PATTERN = compileWords(['coupon|offer|off|sale|discount']);
// A receipt also prints when a coupon, points, a card or the right to return goods expires.
const FOOTER_PATTERN = compileWords([
  'coupons?|off|offer|promo\\w*|survey|returns?|points|rewards?|card exp\\w*',
  'rabatt\\w*|punkte|umtausch|descuento|puntos|devolucion\\w*|reduction|cagnotte|fidelite',
]);
const FOOTER_ROW_COUNT = 4;

export interface ExpiryContext extends DateContext {
  documentDate: CalendarDate | null;
  /** True if the user set `documentDate`, which then overrides a purchase date on the page. */
  isDateManual: boolean;
  hasTotal: boolean;
}

function createExpiry(date: CalendarDate, wording: string): Expiry {
  return { date, wording: truncateText(wording.replace(/\s+/g, ' '), MAX_WORDING_LENGTH) };
}

function getSpanText({ row, start, end }: Span): string {
  return row.text.slice(start, end);
}

/** Resolves `entry`. A date without a day resolves to the last day of its month. */
function resolveExpiryDate(
  page: ParsedPage,
  entry: DateEntry,
  context: ExpiryContext,
): CalendarDate | null {
  const { year, month = 0 } = entry.readings.find(({ day }) => day === null) ?? {};
  const referenceYear = Number(context.referenceDate.slice(0, 4));
  const isAmbiguous = entry.readings.length > 1;
  const isMonthOnly =
    year &&
    (!isAmbiguous ||
      (Math.abs(year - referenceYear) <= MAX_CARD_YEAR_DISTANCE &&
        !COUPON_PATTERN.test(joinFoldedText(page.rows))));
  if (!isMonthOnly) return resolveDate(entry, context, context.documentDate);

  const firstDay = createCalendarDate(year, month, 1);
  return firstDay && addDays(addMonths(firstDay, 1), -1);
}

/** True if `entry` is the expiry of the document, and not of something else on a receipt. */
function isDocumentExpiry(page: ParsedPage, entry: DateEntry, hasTotal: boolean): boolean {
  const { role, label, readings, row } = entry;
  if (!hasTotal && !isPaymentSlip(page)) return role === 'expiry' || role === 'expiryOrDue';
  if (role !== 'expiry') return false;
  if (label && mentionsWarranty(getFoldedText(label))) return true;
  const isPaymentCard = readings.some(({ day }) => day === null);
  const precedingRows = page.rows.slice(0, page.rows.indexOf(row) + 1).slice(-FOOTER_ROW_COUNT);
  return !isPaymentCard && !FOOTER_PATTERN.test(joinFoldedText(precedingRows));
}

function listLabeledExpiries(page: ParsedPage, context: ExpiryContext): Expiry[] {
  return page.dates.flatMap((entry) => {
    const isExpiry = isDocumentExpiry(page, entry, context.hasTotal);
    const date = isExpiry ? resolveExpiryDate(page, entry, context) : null;
    if (!date || !entry.label || date < (context.documentDate ?? '')) return [];
    return createExpiry(date, `${getSpanText(entry.label)} ${getSpanText(entry)}`);
  });
}

/** Returns a manual date, or a purchase on `page`, or one in `pages`, or the document's date. */
function findStartDate(
  page: ParsedPage,
  pages: readonly ParsedPage[],
  context: ExpiryContext,
): CalendarDate | null {
  if (context.isDateManual) return context.documentDate;
  return (
    findPurchaseDate(page, context) ??
    findSaleDate(page, context) ??
    pages.flatMap((otherPage) => findPurchaseDate(otherPage, context) ?? [])[0] ??
    context.documentDate
  );
}

function listPeriodExpiries(pages: readonly ParsedPage[], context: ExpiryContext): Expiry[] {
  return pages.flatMap((page) => {
    const durations = findDurations(page.rows);
    const startDate = durations.length > 0 ? findStartDate(page, pages, context) : null;
    if (!startDate) return [];
    return durations.map((duration) =>
      createExpiry(addDuration(startDate, duration), duration.wording),
    );
  });
}

/** Returns the printed expiry, or else the end of a period. Null if `pages` have several. */
export function findExpiry(pages: readonly ParsedPage[], context: ExpiryContext): Expiry | null {
  const labeledExpiries = pages.flatMap((page) => listLabeledExpiries(page, context));
  const expiries =
    labeledExpiries.length > 0 ? labeledExpiries : listPeriodExpiries(pages, context);
  return getUnanimousItem(expiries, ({ date }) => date);
}
