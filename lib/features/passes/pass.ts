import { MAX_EVENT_DAY_COUNT } from '@/lib/features/extraction/dateRanges';
import type { WalletPass } from '@/lib/features/pages/walletPass';
import { addDays, countDays, type CalendarDate } from '@/lib/foundation/values/calendarDate';

/** What a pass card shows. It comes from a Wallet file, or from a code and the labels on its page. */
export interface Pass extends Omit<WalletPass, 'organization'> {
  isFromWallet: boolean;
}

export type PassField = Pass['otherFields'][number];
export type PassRoute = NonNullable<Pass['route']>;

/** Lists the days from `date` to `endDate`. The result is empty if `date` is null. */
export function listPassDays({ date, endDate }: Pass): CalendarDate[] {
  if (date === null) return [];
  const dayCount = Math.min(countDays(date, endDate ?? date) + 1, MAX_EVENT_DAY_COUNT);
  return Array.from({ length: dayCount }, (_value, index) => addDays(date, index));
}

/** Returns the first day of `pass` that is not before `today`, or null if it has none. */
export function findNextPassDay(pass: Pass, today: CalendarDate): CalendarDate | null {
  return listPassDays(pass).find((date) => date >= today) ?? null;
}

export function createPass(fields: Pick<Pass, 'style' | 'title'> & Partial<Pass>): Pass {
  return {
    heading: null,
    route: null,
    date: null,
    time: null,
    passenger: null,
    gate: null,
    seat: null,
    otherFields: [],
    colors: null,
    expiryDate: null,
    isVoided: false,
    isFromWallet: false,
    ...fields,
  };
}
