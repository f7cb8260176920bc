import type { DocumentDetails } from '@/lib/features/details/details';
import type { DateEntry } from '@/lib/features/extraction/dateEntries';
import { resolveDate } from '@/lib/features/extraction/dateOrder';
import { findRangeEnd, getRangeStart } from '@/lib/features/extraction/dateRanges';
import { extractValues, isReceipt } from '@/lib/features/extraction/extractValues';
import { isTicket } from '@/lib/features/extraction/pageKinds';
import { parsePage, type ParsedPage } from '@/lib/features/extraction/parsedPage';
import { joinFoldedText } from '@/lib/features/extraction/textRows';
import { compileWords, countWords } from '@/lib/features/extraction/vocabulary';
import { getLocalDate, type CalendarDate } from '@/lib/foundation/values/calendarDate';

import type { CodePage } from './codePages';
import { getOnlyValue } from './pageLabels';
import { TIME_FORMAT } from './valueFormats';

/** A page that is a ticket or a card. */
export interface TicketPage extends CodePage {
  /** Null for a card, and for a ticket whose day is unknown. */
  eventDate: CalendarDate | null;
  /** The last day of a range that starts on `eventDate`. */
  endDate: CalendarDate | undefined;
  /** The time that the page prints after `eventDate`, as `HH:MM`. */
  eventTime: string | null;
}

type DocumentDate = Pick<DocumentDetails, 'date' | 'isDateManual'>;

const MAX_CARD_WORD_COUNT = 30;
const CARD_HEADING_PATTERN = compileWords([
  '(?:loyalty|rewards?|member(?:ship)?|club|gift|library) card|member(?:ship)? (?:no|number|id)',
  'kundenkarte|mitglieds(?:karte|ausweis|nummer)|bibliotheksausweis',
  'tarjeta (?:de )?(?:socio|fidelidad|regalo)|carte (?:de )?(?:fidelite|membre|cadeau)',
]);
const RECEIPT_HEADING_PATTERN =
  /^(?:\w+ )?(?:receipt|quittung|kassenbon|recibo|recu|ticket de caisse)\b/m;

// The text between a date and its time, as in `16 Jan, 19:30`, `16 Jan at 7 PM` or `16/01 à 08h04`.
const TIME_CONNECTOR_PATTERN = /^[\s,.·|@–-]*(?:(?:at|from|um|ab|von|a|a las?|de) )?$/;
// Without "Uhr", `12.50` can be a price. `1930` can be any number.
const BARE_NUMBER_PATTERN = /^[\d.]+$/;

/** Tests `headingText` and `amounts`, because a receipt for tickets also names seats and events. */
function isRegisterReceipt({ headingText, amounts }: ParsedPage): boolean {
  return RECEIPT_HEADING_PATTERN.test(headingText) || amounts.some(({ role }) => role === 'change');
}

function isCard(page: CodePage, { headingText, rows }: ParsedPage): boolean {
  const isSparse =
    page.ocrStatus === 'done' && countWords(joinFoldedText(rows)) <= MAX_CARD_WORD_COUNT;
  const isTyped = page.codes.some(({ origin }) => origin === 'typed');
  return (isSparse || isTyped || CARD_HEADING_PATTERN.test(headingText)) && !isReceipt(page);
}

/**
 * Returns a card's event date only if it is after `page.addedAt`: a parcel label also has a time.
 */
function findCardDate(
  page: CodePage,
  { dates }: ParsedPage,
  { date, isDateManual }: DocumentDate,
): CalendarDate | null {
  const referenceDate = getLocalDate(page.addedAt);
  const context = { documentOrder: null, regionOrder: null, referenceDate };
  const printedDates = dates
    .filter(({ role, hasTime }) => role === 'event' || (hasTime && (role ?? 'plain') === 'plain'))
    .map((entry) => {
      const entryDate = resolveDate(entry, context);
      return entryDate && getRangeStart(entry, entryDate);
    });
  const cardDate = isDateManual ? date : getOnlyValue(printedDates);
  return cardDate !== null && cardDate > referenceDate ? cardDate : null;
}

function findTimeAfter({ row, end }: DateEntry): string | null {
  const [match] = row.text.slice(end).matchAll(TIME_FORMAT.pattern);
  if (!match) return null;
  const startIndex = end + match.index;
  const followingText = row.text.slice(startIndex + match[0].length);
  const isNumber = BARE_NUMBER_PATTERN.test(match[0]) && !followingText.startsWith(' Uhr');
  const isJoined = TIME_CONNECTOR_PATTERN.test(row.foldedText.slice(end, startIndex));
  return isJoined && !isNumber ? TIME_FORMAT.parse(match[0], followingText) : null;
}

/** Returns the time after `eventDate`, excluding that of a purchase on the same day. */
function findEventTime({ dates }: ParsedPage, eventDate: CalendarDate | null): string | null {
  const [, eventMonth, eventDay] = eventDate?.split('-').map(Number) ?? [];
  const eventEntries = dates.filter(
    ({ role, readings }) =>
      (role === null || role === 'event' || role === 'plain') &&
      readings.some(({ month, day }) => month === eventMonth && day === eventDay),
  );
  return getOnlyValue(eventEntries.map(findTimeAfter));
}

/** Lists those of a document's `pages` that are tickets or cards. */
export function listTicketPages(
  pages: readonly CodePage[],
  documentDate: DocumentDate,
): TicketPage[] {
  return pages.flatMap((page) => {
    const parsedPage = parsePage(page);
    if (isRegisterReceipt(parsedPage)) return [];
    const createTicketPage = (eventDate: CalendarDate | null): TicketPage => ({
      ...page,
      eventDate,
      endDate: eventDate === null ? undefined : findRangeEnd(parsedPage.dates, eventDate),
      eventTime: findEventTime(parsedPage, eventDate),
    });
    if (isTicket(parsedPage)) {
      // Each page has its own day, as a return ticket does. The document's date, which was read
      // with the phone's region, resolves one that is ambiguous.
      const options = { regionCode: null, referenceDate: getLocalDate(page.addedAt) };
      return [createTicketPage(extractValues([page], options).date ?? documentDate.date)];
    }
    if (!isCard(page, parsedPage)) return [];
    return [createTicketPage(findCardDate(page, parsedPage, documentDate))];
  });
}
