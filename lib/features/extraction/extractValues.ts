import type { DetailValues } from '@/lib/features/details/details';
import type { CalendarDate } from '@/lib/foundation/values/calendarDate';

import { resolveCurrency } from './currencies';
import { detectDateOrder, getRegionOrder } from './dateOrder';
import { findDocumentDate } from './documentDate';
import { findExpiry } from './expiry';
import { detectOrigin } from './origin';
import { hasCheckoutAmount, isTicket } from './pageKinds';
import { parsePage, type PageText } from './parsedPage';
import { joinFoldedText } from './textRows';
import { findTotal } from './total';

const FIRST_PAGE_COUNT = 8;
const LAST_PAGE_COUNT = 4;

export interface ExtractionOptions {
  /** The region in the phone's settings. */
  regionCode: string | null;
  /** The day on which the document was saved. It completes dates that have no year. */
  referenceDate: CalendarDate;
  /** The date that the user set, which is then the start of a warranty period. */
  manualDate?: CalendarDate | null;
}

/** Selects the first `FIRST_PAGE_COUNT` and the last `LAST_PAGE_COUNT` of `pages`. */
export function selectReadPages<Page>(pages: readonly Page[]): Page[] {
  return pages.filter(
    (_page, index) => index < FIRST_PAGE_COUNT || index >= pages.length - LAST_PAGE_COUNT,
  );
}

/** Reads the date, the total and the expiry of the document that consists of `pageTexts`. */
export function extractValues(
  pageTexts: readonly PageText[],
  { regionCode, referenceDate, manualDate = null }: ExtractionOptions,
): DetailValues {
  const readPages = selectReadPages(pageTexts).filter(({ ocrText }) => ocrText.trim() !== '');
  const pages = readPages.map(parsePage);
  const origin = detectOrigin(
    joinFoldedText(pages[0]?.rows ?? []),
    readPages[0]?.ocrLanguage ?? null,
  );

  const total = findTotal(pages);
  const currencyMarks = pages.flatMap((page) => page.currencyMarks);
  const currency = resolveCurrency(total?.mark ?? null, currencyMarks, origin, regionCode);

  const dates = pages.flatMap((page) => page.dates);
  const dateContext = {
    documentOrder: detectDateOrder(dates, origin, currency),
    regionOrder: getRegionOrder(regionCode),
    referenceDate,
  };
  const date = findDocumentDate(pages, dateContext);
  const expiry = findExpiry(pages, {
    ...dateContext,
    documentDate: manualDate ?? date,
    isDateManual: manualDate !== null,
    hasTotal: total !== null,
  });
  return { date, amount: total && { thousandths: total.thousandths, currency }, expiry };
}

/** True if `pageText` is a receipt or an invoice: it has a total or a payment, and is no ticket. */
export function isReceipt(pageText: PageText): boolean {
  const page = parsePage(pageText);
  return (hasCheckoutAmount(page) || findTotal([page]) !== null) && !isTicket(page);
}
