import { MAX_ITEM_BYTES, MAX_TOTAL_BYTES } from './messages';
import type { BudgetError } from './watchItem';

/** Returns the budget that an item of `byteCount` would exceed beside the other items, if any. */
export function findBudgetError(
  byteCount: number,
  otherItemsByteCount: number,
): BudgetError | null {
  if (byteCount > MAX_ITEM_BYTES) return 'itemOverBudget';
  if (byteCount + otherItemsByteCount > MAX_TOTAL_BYTES) return 'totalOverBudget';
  return null;
}
