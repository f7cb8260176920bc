import type { WalletPass } from '@/lib/features/pages/walletPass';
import type { TitleSuggestion } from '@/lib/features/titles/suggestionRows';
import { getLocalDate } from '@/lib/foundation/values/calendarDate';

import { formatCalendarDate, formatMoney } from './values';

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
