import { addDays, addMonths, type CalendarDate } from '@/lib/foundation/values/calendarDate';

import { listHighestScoring } from './candidates';
import type { DateEntry } from './dateEntries';
import { BIRTH_PATTERN, type DateRole } from './dateLabels';
import { resolveDate, type DateContext } from './dateOrder';
import { getRangeStart, isStandaloneRange } from './dateRanges';
import { hasCheckoutAmount, isIdentityDocument, isTicket } from './pageKinds';
import type { ParsedPage } from './parsedPage';
import { joinFoldedText } from './textRows';

type Scores = Partial<Record<DateRole | 'timestamp' | 'unlabeled', number>>;

const DOCUMENT_SCORES: Scores = {
  issue: 6,
  signing: 5,
  plain: 5,
  purchase: 4,
  timestamp: 3,
  unlabeled: 2,
  event: 1,
};
const LABELED_SCORES: Scores = { ...DOCUMENT_SCORES, unlabeled: 0 };
const TICKET_SCORES: Scores = { event: 3, validFrom: 2, plain: 1, timestamp: 1, unlabeled: 1 };
const LATER_PAGE_SCORES: Scores = { issue: 3, signing: 2, plain: 2, purchase: 1 };
const IDENTITY_SCORES: Scores = { issue: 1 };

// More dates without a label are a list, such as a schedule.
const MAX_UNLABELED_DATE_COUNT = 2;
// A later date is an OCR error. Pages can be added to a document after it was saved.
const MAX_FUTURE_MONTH_COUNT = 12;

interface Candidate {
  entry: DateEntry;
  date: CalendarDate;
  score: number;
}

function hasYear({ readings }: DateEntry): boolean {
  return readings.every(({ year }) => year !== null);
}

/** Lists the dates of `entries` that have a role in `scores`, and are not part of a sentence. */
function listCandidates(
  entries: readonly DateEntry[],
  scores: Scores,
  resolveEntry: (entry: DateEntry) => CalendarDate | null,
): Candidate[] {
  return entries.flatMap((entry) => {
    const { role, format, hasTime, isInSentence } = entry;
    const score = scores[role ?? (hasTime ? 'timestamp' : 'unlabeled')];
    if (!score || (format.needsLabel && !role) || (isInSentence && role !== 'signing')) return [];
    const date = resolveEntry(entry);
    return date ? { entry, date, score } : [];
  });
}

/**
 * Resolves `entry`. A reading that is not after `context.referenceDate` overrides `regionOrder`.
 */
function resolvePastDate(entry: DateEntry, context: DateContext): CalendarDate | null {
  if (!hasYear(entry)) return null;
  const date = resolveDate(entry, context);
  const latestDate = addDays(context.referenceDate, 1);
  if (context.documentOrder || (date !== null && date <= latestDate)) return date;
  const pastDates = (['dayFirst', 'monthFirst'] as const)
    .flatMap((documentOrder) => resolveDate(entry, { ...context, documentOrder }) ?? [])
    .filter((otherDate) => otherDate <= latestDate);
  return pastDates.length === 1 ? (pastDates[0] ?? null) : date;
}

/** Returns the first date of `page` whose label names a purchase. */
export function findPurchaseDate(page: ParsedPage, context: DateContext): CalendarDate | null {
  const resolveEntry = (entry: DateEntry): CalendarDate | null => resolvePastDate(entry, context);
  return listCandidates(page.dates, { purchase: 1 }, resolveEntry)[0]?.date ?? null;
}

/** Returns the date of `page` if it is a separate receipt, as in a merged document. */
export function findSaleDate(page: ParsedPage, context: DateContext): CalendarDate | null {
  return hasCheckoutAmount(page) ? findIssueDate([page], context) : null;
}

/** Returns the date of the event or of the first journey on `page`. */
function findTicketDate(page: ParsedPage, context: DateContext): CalendarDate | null {
  const purchaseDate = findPurchaseDate(page, context);
  // The preposition in a range does not make it part of a sentence.
  const entries = page.dates.map((entry) =>
    isStandaloneRange(entry) ? { ...entry, isInSentence: false } : entry,
  );
  const candidates = listCandidates(entries, TICKET_SCORES, (entry) => {
    const date = resolveDate(entry, context, purchaseDate);
    return date && getRangeStart(entry, date);
  });
  const bestCandidates = listHighestScoring(candidates, ({ score }) => score);
  const [first] = bestCandidates;
  if (first?.entry.role === 'event') return first.date;
  // One of these can be the day of the purchase, which is the earliest and is never in the future.
  const dates = bestCandidates.map(({ date }) => date).sort();
  return dates.find((date) => date > context.referenceDate) ?? dates.at(-1) ?? null;
}

/** True if `page` has a birth label without a date, so that any unlabelled date can be that one. */
function hasUnpairedBirthLabel(page: ParsedPage): boolean {
  return (
    !page.dates.some(({ role }) => role === 'birth') &&
    BIRTH_PATTERN.test(joinFoldedText(page.rows))
  );
}

function selectScores(page: ParsedPage, pageIndex: number): Scores {
  const canHaveBirthDate = isIdentityDocument(page) || hasUnpairedBirthLabel(page);
  // A shop also sells birthday cards and passport photos.
  if (canHaveBirthDate && !hasCheckoutAmount(page)) return IDENTITY_SCORES;
  if (pageIndex > 0) return LATER_PAGE_SCORES;
  return canHaveBirthDate ? LABELED_SCORES : DOCUMENT_SCORES;
}

function findIssueDate(pages: readonly ParsedPage[], context: DateContext): CalendarDate | null {
  const latestDate = addMonths(context.referenceDate, MAX_FUTURE_MONTH_COUNT);
  for (const [pageIndex, page] of pages.entries()) {
    if (page.dates.length === 0) continue;
    const candidates = listCandidates(page.dates, selectScores(page, pageIndex), (entry) =>
      resolvePastDate(entry, context),
    ).filter(({ date }) => date <= latestDate);
    const bestCandidates = listHighestScoring(candidates, ({ score }) => score);
    const [first] = bestCandidates;
    const dateCount = new Set(bestCandidates.map(({ date }) => date)).size;
    if (first && (first.entry.role || dateCount <= MAX_UNLABELED_DATE_COUNT)) return first.date;
  }
  return null;
}

/** Returns the date of use if `pages` are a ticket, or else the date of issue. */
export function findDocumentDate(
  pages: readonly ParsedPage[],
  context: DateContext,
): CalendarDate | null {
  const [firstPage] = pages;
  return firstPage && isTicket(firstPage)
    ? findTicketDate(firstPage, context)
    : findIssueDate(pages, context);
}
