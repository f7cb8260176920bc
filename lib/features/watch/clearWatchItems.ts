import type { Transaction } from '@/lib/database/database';

/** Keeps the revision counter, so that the next, empty manifest outranks every item on the watch. */
export async function clearWatchItems(transaction: Transaction): Promise<void> {
  await transaction.execute('DELETE FROM watch_items; DELETE FROM watch_removals');
}
