import { THOUSANDTHS_PER_UNIT } from '@/lib/foundation/values/money';

import type { AmountEntry } from './amountEntries';
import type { AmountRole } from './amountLabels';

// Cash is rounded to a multiple of 0.05 or 0.10.
const ROUNDING_THOUSANDTHS = 50;

/** What a page says about how it was paid. */
export interface Payments {
  entries: AmountEntry[];
  hasChange: boolean;
  /** What may have been paid, in thousandths: each payment and the sum of all, less the change. */
  paidValues: number[];
}

export function listValues(entries: readonly AmountEntry[], ...roles: AmountRole[]): number[] {
  return entries.flatMap(({ role, thousandths }) =>
    role && roles.includes(role) ? thousandths : [],
  );
}

/** Ignores the `entries` before the first total, where "card" or "bar" is part of an item's name. */
export function findPayments(entries: readonly AmountEntry[]): Payments {
  const totalIndex = entries.findIndex(
    ({ role }) => role === 'subtotal' || role === 'total' || role === 'finalTotal',
  );
  const laterEntries = entries.slice(totalIndex + 1);
  const values = listValues(laterEntries, 'payment');
  const [change] = listValues(laterEntries, 'change');
  const sum = values.reduce((first, second) => first + second, 0);
  return {
    entries: laterEntries.filter(({ role }) => role === 'payment'),
    hasChange: change !== undefined,
    paidValues: [...values, sum].map((value) => value - (change ?? 0)).filter((value) => value > 0),
  };
}

/** True if `roundedValue` can be `value` after the rounding of cash. Both are in thousandths. */
export function isRoundedFrom(roundedValue: number, value: number): boolean {
  return (
    roundedValue % ROUNDING_THOUSANDTHS === 0 &&
    Math.abs(roundedValue - value) <= ROUNDING_THOUSANDTHS
  );
}

/** True if `total` is printed twice, or is the sum of two other `entries`. */
export function isCorroborated(total: AmountEntry, entries: readonly AmountEntry[]): boolean {
  const values = new Set(entries.flatMap((entry) => (entry === total ? [] : entry.thousandths)));
  return [0, ...values].some((value) => values.has(total.thousandths - value));
}

function hasOneOtherDigit(first: number, second: number): boolean {
  const [firstDigits, secondDigits] = [String(first), String(second)];
  return (
    firstDigits.length === secondDigits.length &&
    [...firstDigits].filter((digit, index) => digit !== secondDigits[index]).length === 1
  );
}

/** True if `payments` indicate that OCR misread either them or `total`, which is in thousandths. */
export function isContradicted(total: number, { hasChange, paidValues }: Payments): boolean {
  if (paidValues.some((value) => value === total || isRoundedFrom(value, total))) return false;
  // Without change, a payment can be a part of the total, or banknotes.
  return paidValues.some(
    (value) => hasChange || (value % THOUSANDTHS_PER_UNIT !== 0 && hasOneOtherDigit(value, total)),
  );
}
