import type { SqlReader, Transaction } from '@/lib/database/database';

import { UNKNOWN_ITEMS_ID } from './syncState';
import { readSyncState } from './syncStateRows';

/** The sync state that a new database inherits from the previous one, without document content. */
export interface WatchHandover {
  lastRevision: number;
  /** The items that the watch may hold. */
  items: { itemId: string; storedBytes: number }[];
}

const UNKNOWN_HANDOVER: WatchHandover = {
  lastRevision: 0,
  items: [{ itemId: UNKNOWN_ITEMS_ID, storedBytes: 0 }],
};

/** Call it while the sync engine is stopped. */
export async function readWatchHandover(reader: SqlReader): Promise<WatchHandover> {
  const { lastRevision, items, removals } = await readSyncState(reader);
  return {
    lastRevision,
    items: [
      ...items
        .filter((item) => item.mayBeOnWatch)
        .map(({ id, storedBytes }) => ({ itemId: id, storedBytes })),
      ...removals.map(({ itemId, storedBytes }) => ({ itemId, storedBytes })),
    ],
  };
}

/**
 * Records in a new database that the previous one's items must leave the watch. `handover` is null
 * if that database could not be read. Call it before the sync engine starts. It is idempotent.
 */
export async function applyWatchHandover(
  transaction: Transaction,
  handover: WatchHandover | null,
): Promise<void> {
  const { lastRevision, items } = handover ?? UNKNOWN_HANDOVER;
  await transaction.run('UPDATE watch_counter SET revision = max(revision, ?)', [lastRevision]);
  for (const { itemId, storedBytes } of items) {
    await transaction.run(
      'INSERT OR IGNORE INTO watch_removals (item_id, stored_bytes) VALUES (?, ?)',
      [itemId, storedBytes],
    );
  }
}
