import {
  MANUAL_FLAG_NAMES,
  NO_DETAILS,
  type DetailName,
  type DocumentDetails,
} from '@/lib/features/details/details';

/**
 * Returns the first of `sources` whose detail `name` is manual, else extracted, else manually
 * cleared.
 */
function findSource(sources: readonly DocumentDetails[], name: DetailName): DocumentDetails {
  const manualFlag = MANUAL_FLAG_NAMES[name];
  return (
    sources.find((details) => details[name] !== null && details[manualFlag]) ??
    sources.find((details) => details[name] !== null) ??
    sources.find((details) => details[manualFlag]) ??
    NO_DETAILS
  );
}

/**
 * Returns the initial details of a document that is merged from `sources`. The analyzer updates
 * them.
 */
export function combineDetails(sources: readonly DocumentDetails[]): DocumentDetails {
  const { date, isDateManual } = findSource(sources, 'date');
  const { amount, isAmountManual } = findSource(sources, 'amount');
  const { expiry, isExpiryManual } = findSource(sources, 'expiry');
  const reminderSource = sources.find(({ reminderDayCount }) => reminderDayCount !== null);
  const reminderDayCount = reminderSource?.reminderDayCount ?? null;
  return { date, isDateManual, amount, isAmountManual, expiry, isExpiryManual, reminderDayCount };
}
