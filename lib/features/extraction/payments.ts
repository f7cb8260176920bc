import { THOUSANDTHS_PER_UNIT } from '@/lib/foundation/values/money';

import type { AmountEntry } from './amountEntries';
import type { AmountRole } from './amountLabels';

// Cash is rounded to a multiple of 0.05 or 0.10.
const ROUNDING_THOUSANDTHS = 50;

/** The payment entries of a page. */
export interface Payments {
  entries: AmountEntry[];
  hasChange: boolean;
  /** The possible paid amounts, in thousandths: each payment and their sum, minus the change. */
  paidValues: number[];
}

export function listRoleValues(entries: readonly AmountEntry[], ...roles: AmountRole[]): number[] {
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
  const values = listRoleValues(laterEntries, 'payment');
  const [change] = listRoleValues(laterEntries, 'change');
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

function differsByOneDigit(first: number, second: number): boolean {
  const firstDigits = String(first);
  const secondDigits = String(second);
  return (
    firstDigits.length === secondDigits.length &&
    [...firstDigits].filter((digit, index) => digit !== secondDigits[index]).length === 1
  );
}

/** True if `paidValues` indicate that OCR misread them or `total`, which is in thousandths. */
export function isContradicted(total: number, { hasChange, paidValues }: Payments): boolean {
  if (paidValues.some((value) => value === total || isRoundedFrom(value, total))) return false;
  // Without change, a payment can be a partial one, or a round amount of cash.
  return paidValues.some(
    (value) => hasChange || (value % THOUSANDTHS_PER_UNIT !== 0 && differsByOneDigit(value, total)),
  );
}
