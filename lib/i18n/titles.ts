import type { WalletPass } from '@/lib/features/pages/walletPass';
import type { TitleSuggestion } from '@/lib/features/titles/suggestionRows';
import { getLocalDate } from '@/lib/foundation/values/calendarDate';

import { formatCount } from './format';
import { formatCalendarDate, formatMoney } from './values';

export const titleStrings = {
  formatBanner: (count: number) => formatCount(count, 'suggested title', 'suggested titles'),
  stillReading: 'Still reading more…',
  review: 'Review',
  reviewLabel: 'Review suggested titles',
  dismissLabel: 'Dismiss suggested titles',

  screenTitle: 'Suggested titles',
  stillReadingMessage: 'More documents are still being read. Their titles will appear here.',
  formatEditLabel: (title: string) => `Edit “${title}”`,
  editTitle: 'Edit title',
  discardTitleMessage: 'The title that you typed hasn’t been saved.',
  discardEditsMessage: 'The titles that you edited haven’t been used.',
  formatUseTitles: (count: number) => `Use ${formatCount(count, 'title', 'titles')}`,
  keepTitles: 'Keep the current titles',
  emptyTitle: 'No suggested titles',
  emptyMessage: 'When you save a document without naming it, a title is suggested from its page.',

  formatRenamed: (count: number) => formatCount(count, 'document renamed', 'documents renamed'),
  formatDismissed: (count: number) =>
    count === 1 ? 'Suggestion dismissed' : 'Suggestions dismissed',
} as const;

/** A document without a date shows the day on which it was saved, as in the Library. */
export function formatSuggestionDetails({ date, createdAt, amount }: TitleSuggestion): string {
  const dateText = formatCalendarDate(date ?? getLocalDate(createdAt));
  return amount ? `${dateText} · ${formatMoney(amount)}` : dateText;
}

/** A journey is named by its route, service and day, as a printed boarding pass is. */
export function formatWalletPassTitle({ title, route, heading, date }: WalletPass): string {
  if (!route) return title;
  return [title, heading, date && formatCalendarDate(date, date)].filter(Boolean).join(' · ');
}
