import type { AmountEntry } from './amountEntries';
import { hasIncludedSurcharge, REFUND_WORD_PATTERN, type AmountRole } from './amountLabels';
import { getUnanimousItem, listHighestScoring } from './candidates';
import { listCurrencyWords } from './currencies';
import { getFoldedText } from './labels';
import { isBankStatement, isMeasurementTable, isRefund, isSale } from './pageKinds';
import type { ParsedPage } from './parsedPage';
import {
  findPayments,
  isContradicted,
  isCorroborated,
  isRoundedFrom,
  listRoleValues,
  type Payments,
} from './payments';
import { compileWords } from './vocabulary';

const ROLE_SCORES: Partial<Record<AmountRole, number>> = {
  finalTotal: 3,
  total: 2,
  possibleTotal: 1,
};
const PAID_SCORE = 3;
// An amount after the payment is a remaining balance or part of a tax table.
const AFTER_PAYMENT_SCORE = -2;
// Relative to the subtotal, or else to the largest amount on the page.
const MAX_TAX_RATIO = 0.3;
// A payment with such a label is the billed amount, not the cash tendered.
const SETTLEMENT_PATTERN = compileWords(['total|amount|betrag|gesamt|importe|montant']);

export interface Total {
  /** Negative for a refund. */
  thousandths: number;
  /** The currency's code or symbol beside the total or in its label. */
  mark: string | null;
}

interface PageTotal extends Total {
  score: number;
  /** True if the page's payments add up to the total. */
  isPaid: boolean;
  /** The text of the page's first date that has a time, as a cash register prints it. */
  timestampDate: string | null;
}

function getRoleScore({ role }: AmountEntry): number {
  return (role && ROLE_SCORES[role]) ?? 0;
}

function isLabeledTotal({ role }: AmountEntry): boolean {
  return role === 'total' || role === 'finalTotal';
}

/** True if `amounts` have an insurer's share and a final total. Other totals then include that share. */
function isInsuredBill({ amounts }: ParsedPage): boolean {
  const roles = amounts.map(({ role }) => role);
  return roles.includes('coverage') && roles.includes('finalTotal');
}

/** Lists the entries of `page` that can be its total. */
function listCandidates(page: ParsedPage, { hasChange, paidValues }: Payments): AmountEntry[] {
  const entries = page.amounts.filter(({ thousandths }) => thousandths > 0);
  // A bank's totals are sums of credits or debits.
  if (isBankStatement(page) || isInsuredBill(page)) {
    return entries.filter(({ role }) => role === 'finalTotal');
  }
  const charges = entries.filter(({ role }) => role !== 'payment' && role !== 'change');
  const maxCharge = Math.max(...charges.map(({ thousandths }) => thousandths));
  const hasTotal = entries.some(isLabeledTotal);
  const subtotals = listRoleValues(entries, 'subtotal');
  const surcharges = new Set(listRoleValues(entries, 'surcharge'));
  const maxTax = MAX_TAX_RATIO * (subtotals[0] ?? maxCharge);
  const isSalePage = entries.length > 0 && isSale(page);

  return entries.filter((entry) => {
    const { role, label, thousandths } = entry;
    const isPaid = paidValues.includes(thousandths);
    // OCR can misread the word "total".
    const isSum = !hasTotal && subtotals.some((subtotal) => surcharges.has(thousandths - subtotal));
    switch (role) {
      case 'finalTotal':
      case 'total':
        return isPaid || !hasIncludedSurcharge(label) || thousandths > maxTax;
      case 'possibleTotal':
        return isPaid || (isSalePage && thousandths === maxCharge);
      case 'payment':
        return (
          !hasTotal &&
          !hasChange &&
          (isSum || (thousandths >= maxCharge && SETTLEMENT_PATTERN.test(label)))
        );
      case 'subtotal':
      case null:
        return (
          isSum || (isPaid && (hasChange || (!hasTotal && isSalePage && thousandths === maxCharge)))
        );
      default:
        return false;
    }
  });
}

/** Returns the later one of `entries` that equals `total` plus a tip or a tax, or rounded. */
function findAdjustedTotal(
  total: AmountEntry,
  entries: readonly AmountEntry[],
  { hasChange, paidValues }: Payments,
): AmountEntry | undefined {
  const laterEntries = entries
    .slice(entries.indexOf(total) + 1)
    .filter(({ thousandths }) => thousandths !== total.thousandths);
  const additions = listRoleValues(laterEntries, 'tip', 'surcharge');
  const totals = laterEntries.filter((entry) => getRoleScore(entry) > 0);
  const exactPayments = hasChange ? [] : laterEntries.filter(({ role }) => role === 'payment');
  // The rounded total can be labelled "Rounding", like the difference.
  const paidEntries = laterEntries.filter(
    ({ role, thousandths }) => role !== 'payment' && paidValues.includes(thousandths),
  );
  return (
    [...totals, ...exactPayments].find(({ thousandths }) =>
      additions.includes(thousandths - total.thousandths),
    ) ??
    [...totals, ...paidEntries].find(({ thousandths }) =>
      isRoundedFrom(thousandths, total.thousandths),
    )
  );
}

function findPageTotal(page: ParsedPage): PageTotal | null {
  const entries = page.amounts;
  const payments = findPayments(entries);
  const [firstPayment] = payments.entries;
  const paymentIndex = firstPayment ? entries.indexOf(firstPayment) : entries.length;
  const isTotalFirst = entries.slice(0, paymentIndex).some(isLabeledTotal);
  const entriesAfterPayment = new Set(isTotalFirst ? entries.slice(paymentIndex) : []);
  const getScore = (entry: AmountEntry): number =>
    getRoleScore(entry) +
    (payments.paidValues.includes(entry.thousandths) ? PAID_SCORE : 0) +
    (entriesAfterPayment.has(entry) ? AFTER_PAYMENT_SCORE : 0);

  const bestEntry = listHighestScoring(listCandidates(page, payments), getScore).at(-1);
  if (!bestEntry || isMeasurementTable(page)) return null;
  const total = findAdjustedTotal(bestEntry, entries, payments) ?? bestEntry;
  // OCR can lose a decimal point, or the digits after it.
  const lacksDecimals = !total.hasDecimals && entries.some(({ hasDecimals }) => hasDecimals);
  const isUnreliable = lacksDecimals || isContradicted(total.thousandths, payments);
  if (isUnreliable && !isCorroborated(total, entries)) return null;

  const isSigned = total.isNegative || REFUND_WORD_PATTERN.test(total.label);
  const isNegative = isSigned || isRefund(page);
  // With a refund heading and a payment with change, the sign is ambiguous.
  if (isNegative && !isSigned && payments.hasChange) return null;
  const timestamp = page.dates.find(({ hasTime }) => hasTime);
  return {
    thousandths: isNegative ? -total.thousandths : total.thousandths,
    mark: total.mark ?? listCurrencyWords(total.label)[0] ?? null,
    score: getScore(bestEntry),
    isPaid: payments.paidValues.includes(bestEntry.thousandths),
    timestampDate: timestamp ? getFoldedText(timestamp) : null,
  };
}

/** Returns null if `pages` have no total, or if they are several receipts with different ones. */
export function findTotal(pages: readonly ParsedPage[]): Total | null {
  const totals = pages.flatMap((page) => findPageTotal(page) ?? []);
  const dayCount = new Set(totals.flatMap(({ timestampDate }) => timestampDate ?? [])).size;
  const receiptTotals = totals.filter(
    ({ isPaid, timestampDate }) => isPaid || (dayCount > 1 && timestampDate !== null),
  );
  const bestTotals =
    receiptTotals.length > 1 ? receiptTotals : listHighestScoring(totals, ({ score }) => score);
  return getUnanimousItem(bestTotals, ({ thousandths }) => thousandths);
}
