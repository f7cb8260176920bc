import type { AmountEntry } from './amountEntries';
import type { AmountRole } from './amountLabels';
import { getUnanimous, listBest } from './candidates';
import { listCurrencyWords } from './currencies';
import { isRefund, isSale } from './pageKinds';
import type { ParsedPage } from './parsedPage';
import { compileWords } from './vocabulary';

const ROLE_SCORES: Partial<Record<AmountRole, number>> = {
  finalTotal: 3,
  total: 2,
  possibleTotal: 1,
};
const PAID_SCORE = 3;
// What follows the payment is a remaining balance or a tax table.
const AFTER_PAYMENT_SCORE = -2;
// Cash is rounded to at most 0.10.
const MAX_ROUNDING_THOUSANDTHS = 50;

const REFUND_PATTERN = compileWords([
  'refund(?:ed)?|\\w*erstattung\\w*|gutschrift\\w*|reembolso|devolucion|rembours\\w+',
]);

interface PageTotal {
  page: ParsedPage;
  entry: AmountEntry;
  score: number;
  /** True if the page's payments add up to the total. */
  isPaid: boolean;
}

function getRoleScore({ role }: AmountEntry): number {
  return (role && ROLE_SCORES[role]) ?? 0;
}

function listValues(entries: readonly AmountEntry[], role: AmountRole): number[] {
  return entries.filter((entry) => entry.role === role).map((entry) => entry.thousandths);
}

/** Lists what may have been paid: each payment and the sum of all, less the change. */
function listPaidValues(entries: readonly AmountEntry[]): number[] {
  const payments = listValues(entries, 'payment');
  const [change = 0] = listValues(entries, 'change');
  const sum = payments.reduce((first, second) => first + second, 0);
  return [...payments, sum].map((payment) => payment - change).filter((value) => value > 0);
}

function isRoundingOf(first: number, second: number): boolean {
  return Math.abs(first - second) <= MAX_ROUNDING_THOUSANDTHS;
}

/** Returns the last total after `total` that differs from it only by rounding or by a tip. */
function findAdjustedTotal(entries: readonly AmountEntry[], total: AmountEntry): AmountEntry {
  const laterEntries = entries.slice(entries.indexOf(total) + 1);
  const tips = listValues(laterEntries, 'tip');
  const adjustedTotals = laterEntries.filter(
    (entry) =>
      (getRoleScore(entry) > 0 || entry.role === 'payment') &&
      tips.includes(entry.thousandths - total.thousandths),
  );
  const roundedTotals = laterEntries.filter(
    (entry) =>
      getRoleScore(entry) > 0 &&
      entry.thousandths !== total.thousandths &&
      entry.thousandths % MAX_ROUNDING_THOUSANDTHS === 0 &&
      isRoundingOf(entry.thousandths, total.thousandths),
  );
  return adjustedTotals[0] ?? roundedTotals[0] ?? total;
}

/** Lists the entries of `page` that can be its total. */
function listCandidates(page: ParsedPage, paidValues: readonly number[]): AmountEntry[] {
  const entries = page.amounts.filter((entry) => entry.thousandths > 0);
  const hasTotal = entries.some((entry) => getRoleScore(entry) > 1);
  const isSalePage = entries.length > 0 && isSale(page);
  const hasChange = listValues(entries, 'change').length > 0;
  const maxValue = Math.max(
    ...entries.filter(({ role }) => role !== 'payment' && role !== 'change').map(getValue),
  );
  return entries.filter((entry) => {
    const isPaid = paidValues.includes(entry.thousandths);
    switch (entry.role) {
      case 'finalTotal':
      case 'total':
        return true;
      case 'possibleTotal':
        return isPaid || (isSalePage && entry.thousandths === maxValue);
      case 'subtotal':
      case null:
        return isPaid && (hasChange || (!hasTotal && entry.thousandths === maxValue));
      default:
        return false;
    }
  });
}

function getValue(entry: AmountEntry): number {
  return entry.thousandths;
}

/** True if the cash and the change give another total, and no other line repeats `total`. */
function isContradicted(entries: readonly AmountEntry[], total: AmountEntry): boolean {
  const paidValues = listPaidValues(entries);
  return (
    listValues(entries, 'change').length > 0 &&
    paidValues.length > 0 &&
    !paidValues.some((value) => isRoundingOf(value, total.thousandths)) &&
    !entries.some((entry) => entry !== total && entry.thousandths === total.thousandths)
  );
}

function findPageTotal(page: ParsedPage): PageTotal | null {
  const entries = page.amounts;
  const paidValues = listPaidValues(entries);
  const firstTotalIndex = entries.findIndex((entry) => getRoleScore(entry) > 1);
  const paymentIndex = entries.findIndex(
    ({ role }, index) => firstTotalIndex >= 0 && index > firstTotalIndex && role === 'payment',
  );
  const laterEntries = new Set(paymentIndex < 0 ? [] : entries.slice(paymentIndex));
  const getScore = (entry: AmountEntry): number =>
    getRoleScore(entry) +
    (paidValues.includes(entry.thousandths) ? PAID_SCORE : 0) +
    (laterEntries.has(entry) ? AFTER_PAYMENT_SCORE : 0);

  const best = listBest(listCandidates(page, paidValues), getScore).at(-1);
  if (!best || isContradicted(entries, best)) return null;
  const isPaid = paidValues.includes(best.thousandths);
  return { page, entry: findAdjustedTotal(entries, best), score: getScore(best), isPaid };
}

export interface Total {
  /** Negative for a refund. */
  thousandths: number;
  mark: string | null;
}

/** Returns null if `pages` have no total, or if they are several receipts with different ones. */
export function findTotal(pages: readonly ParsedPage[]): Total | null {
  const totals = pages.flatMap((page) => findPageTotal(page) ?? []);
  const paidTotals = totals.filter((total) => total.isPaid);
  const bestTotals = paidTotals.length > 1 ? paidTotals : listBest(totals, ({ score }) => score);
  const total = getUnanimous(bestTotals, ({ entry }) => entry.thousandths);
  if (!total) return null;
  const { page, entry } = total;
  const isNegative = entry.isNegative || isRefund(page) || REFUND_PATTERN.test(entry.label);
  return {
    thousandths: isNegative ? -entry.thousandths : entry.thousandths,
    mark: entry.mark ?? listCurrencyWords(entry.label)[0] ?? null,
  };
}
