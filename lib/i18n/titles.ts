import type { WalletPass } from '@/lib/features/pages/walletPass';
import type { TitleSuggestion } from '@/lib/features/titles/suggestionRows';
import { getLocalDate } from '@/lib/foundation/values/calendarDate';

import { joinFields } from './format';
import { formatCalendarDate, formatMoney } from './values';

/** Shows the day of `createdAt` if `date` is null, as the Library does. */
export function formatSuggestionDetails({ date, createdAt, amount }: TitleSuggestion): string {
  const dateText = formatCalendarDate(date ?? getLocalDate(createdAt));
  return joinFields([dateText, amount && formatMoney(amount)]);
}

/** Adds `heading` and `date` to the `title` of a pass with a `route`, like `getBoardingPassTitle`. */
export function formatWalletPassTitle({ title, route, heading, date }: WalletPass): string {
  if (!route) return title;
  return joinFields([title, heading, date && formatCalendarDate(date, date)]);
}
