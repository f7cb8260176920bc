import type { LibraryFilter } from '@/lib/database/libraryFilter';
import { mentionsWarranty, type Expiry } from '@/lib/features/details/details';
import { foldText } from '@/lib/features/search/foldText';
import { addDays, countDays, type CalendarDate } from '@/lib/foundation/values/calendarDate';

const MAX_EXPIRING_DAY_COUNT = 30;

export type ExpiryStatus =
  | { kind: 'expired' }
  | { kind: 'expiring'; remainingDayCount: number }
  | { kind: 'warranty'; endDate: CalendarDate };

/** Returns null if `expiry` is more than `MAX_EXPIRING_DAY_COUNT` days ahead and not a warranty's. */
export function getExpiryStatus(expiry: Expiry, today: CalendarDate): ExpiryStatus | null {
  const remainingDayCount = countDays(today, expiry.date);
  if (remainingDayCount < 0) return { kind: 'expired' };
  if (remainingDayCount <= MAX_EXPIRING_DAY_COUNT) return { kind: 'expiring', remainingDayCount };
  const isWarranty = mentionsWarranty(foldText(expiry.wording ?? ''));
  return isWarranty ? { kind: 'warranty', endDate: expiry.date } : null;
}

/** Returns the filter for the documents whose `ExpiryStatus` on `today` is `expiring`. */
export function createExpiringFilter(today: CalendarDate): LibraryFilter {
  return { kind: 'expiring', firstDate: today, lastDate: addDays(today, MAX_EXPIRING_DAY_COUNT) };
}
