import type { BadgeProps } from '@/components/Badge';
import { getExpiryStatus } from '@/lib/features/library/expiry';
import type { LibraryItem } from '@/lib/features/library/libraryItems';
import {
  isRecognizing,
  type RecognitionSummary,
} from '@/lib/features/recognition/recognitionStatus';
import type { Snippet } from '@/lib/features/search/snippets';
import type { DisplayStatus } from '@/lib/features/watch/itemStatus';
import { getLocalDate, type CalendarDate } from '@/lib/foundation/values/calendarDate';
import { formatRecentDate } from '@/lib/i18n/days';
import { commonStrings, libraryStrings } from '@/lib/i18n/strings';
import { formatCalendarDate, formatMoney } from '@/lib/i18n/values';
import { useGetRecognitionSummaryQuery } from '@/lib/store/documentsApi';
import { useGetWatchItemStatusQuery } from '@/lib/store/watchApi';

/** The texts and states of a card, which its two layouts and its accessible name share. */
export interface CardContent {
  dateLabel: string;
  pageCountLabel: string;
  amountLabel: string | null;
  categoryName: string;
  snippetSourceLabel: string | null;
  watchStatus: DisplayStatus | null;
  /** The expiry badge and the recognition badge, where they apply. */
  statusBadges: BadgeProps[];
}

const RECOGNIZING_BADGE: BadgeProps = {
  label: commonStrings.recognizing,
  color: 'textSecondary',
  icon: 'text-recognition',
};
const RECOGNITION_FAILED_BADGE: BadgeProps = {
  label: libraryStrings.recognitionFailed,
  color: 'danger',
  icon: 'alert-circle-outline',
};

function getRecognitionBadge(summary: RecognitionSummary | undefined): BadgeProps | null {
  if (!summary) return null;
  if (isRecognizing(summary)) return RECOGNIZING_BADGE;
  const hasFailed = summary.ocrStatus === 'failed' || summary.codeScanStatus === 'failed';
  return hasFailed ? RECOGNITION_FAILED_BADGE : null;
}

function getExpiryBadge({ expiry }: LibraryItem, today: CalendarDate): BadgeProps | null {
  const status = expiry && getExpiryStatus(expiry, today);
  if (!status) return null;
  switch (status.kind) {
    case 'expired':
      return { label: libraryStrings.expired, color: 'danger', icon: 'clock-alert-outline' };
    case 'expiring': {
      const label = libraryStrings.formatExpiring(status.remainingDayCount);
      return { label, color: 'warning', icon: 'clock-alert-outline' };
    }
    case 'warranty': {
      const year = status.endDate.slice(0, 4);
      const endLabel = today.startsWith(year) ? formatCalendarDate(status.endDate, today) : year;
      const label = libraryStrings.formatWarranty(endLabel);
      return { label, color: 'textSecondary', icon: 'clock-outline' };
    }
  }
}

function formatDate(item: LibraryItem, today: CalendarDate, isGroupedByMonth: boolean): string {
  const { date, createdAt } = item;
  if (date === null) {
    // Under the "No date" header, `createdAt` needs a label that distinguishes it from `date`.
    return isGroupedByMonth
      ? libraryStrings.formatAddedDate(formatCalendarDate(getLocalDate(createdAt), today))
      : formatRecentDate(getLocalDate(createdAt), today);
  }
  if (item.isDateMatch) return libraryStrings.formatDateMatch(formatCalendarDate(date));
  // The month header shows the year, so the card omits it.
  return formatCalendarDate(date, isGroupedByMonth ? date : today);
}

function formatSnippetSource({ source }: Snippet): string {
  switch (source.kind) {
    case 'text':
      return commonStrings.formatPageNumber(source.pageNumber);
    case 'code':
      return libraryStrings.formatCodeSource(source.pageNumber);
    case 'notes':
      return commonStrings.notes;
  }
}

export function useCardContent(
  item: LibraryItem,
  today: CalendarDate,
  isGroupedByMonth: boolean,
): CardContent {
  const { recognitionBadge } = useGetRecognitionSummaryQuery(item.id, {
    selectFromResult: ({ currentData }) => ({ recognitionBadge: getRecognitionBadge(currentData) }),
  });
  const { watchStatus } = useGetWatchItemStatusQuery(item.id, {
    selectFromResult: ({ currentData }) => ({ watchStatus: currentData ?? null }),
  });

  return {
    dateLabel: formatDate(item, today, isGroupedByMonth),
    pageCountLabel: commonStrings.formatPageCount(item.pageCount),
    amountLabel: item.amount && formatMoney(item.amount),
    categoryName: item.categoryName ?? commonStrings.uncategorized,
    snippetSourceLabel: item.snippet && formatSnippetSource(item.snippet),
    watchStatus,
    statusBadges: [getExpiryBadge(item, today), recognitionBadge].filter((badge) => badge !== null),
  };
}
