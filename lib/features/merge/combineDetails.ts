import {
  NO_DETAILS,
  type DetailValues,
  type DocumentDetails,
} from '@/lib/features/details/details';

type ManualFlag = 'isDateManual' | 'isAmountManual' | 'isExpiryManual';

/** Prefers a value that the user set, then a read one, then one that the user cleared. */
function findSource(
  sources: readonly DocumentDetails[],
  field: keyof DetailValues,
  manualFlag: ManualFlag,
): DocumentDetails {
  return (
    sources.find((details) => details[field] !== null && details[manualFlag]) ??
    sources.find((details) => details[field] !== null) ??
    sources.find((details) => details[manualFlag]) ??
    NO_DETAILS
  );
}

/** Returns the details of the document that is merged from `sources`, until it is analyzed. */
export function combineDetails(sources: readonly DocumentDetails[]): DocumentDetails {
  const { date, isDateManual } = findSource(sources, 'date', 'isDateManual');
  const { amount, isAmountManual } = findSource(sources, 'amount', 'isAmountManual');
  const { expiry, isExpiryManual } = findSource(sources, 'expiry', 'isExpiryManual');
  const reminderSource = sources.find(({ reminderDayCount }) => reminderDayCount !== null);
  const reminderDayCount = reminderSource?.reminderDayCount ?? null;
  return { date, isDateManual, amount, isAmountManual, expiry, isExpiryManual, reminderDayCount };
}
