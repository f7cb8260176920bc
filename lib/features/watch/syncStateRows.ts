import type { SqlReader, Transaction } from '@/lib/database/database';
import { queryIds } from '@/lib/database/queryIds';
import type { TransferMetadata } from '@/lib/services/watchLink';

import type { StoredSyncState, SyncItem } from './syncState';
import { ITEM_STATE_COLUMNS } from './watchItemRows';

export function listTransfers(reader: SqlReader): Promise<TransferMetadata[]> {
  return reader.query('SELECT item_id AS itemId, revision FROM watch_transfers');
}

export async function readSyncState(reader: SqlReader): Promise<StoredSyncState> {
  const [counter] = await reader.query<{ revision: number }>('SELECT revision FROM watch_counter');
  const rows = await reader.query<Omit<SyncItem, 'isQueued'> & { isQueued: number }>(
    `SELECT ${ITEM_STATE_COLUMNS}, fingerprint, is_queued AS isQueued
     FROM watch_items ORDER BY revision`,
  );
  return {
    lastRevision: counter?.revision ?? 0,
    items: rows.map((row) => ({ ...row, isQueued: row.isQueued === 1 })),
    transfers: await listTransfers(reader),
  };
}

/** Returns the entries of `entries` that are not in `others`. The reducer reuses unchanged ones. */
function subtractEntries<Entry>(entries: readonly Entry[], others: readonly Entry[]): Entry[] {
  return entries.filter((entry) => !others.includes(entry));
}

interface SyncStateChanges {
  isChanged: boolean;
  /** The documents whose items changed. */
  documentIds: string[];
}

/** Writes the difference between the two states. */
export async function writeSyncState(
  transaction: Transaction,
  previousState: StoredSyncState,
  state: StoredSyncState,
): Promise<SyncStateChanges> {
  const isCounterChanged = state.lastRevision !== previousState.lastRevision;
  const changedItems = subtractEntries(state.items, previousState.items);
  const endedTransfers = subtractEntries(previousState.transfers, state.transfers);
  const startedTransfers = subtractEntries(state.transfers, previousState.transfers);

  if (isCounterChanged) {
    await transaction.run('UPDATE watch_counter SET revision = ?', [state.lastRevision]);
  }
  for (const item of changedItems) await updateSyncItem(transaction, item);
  for (const { itemId, revision } of endedTransfers) {
    await transaction.run('DELETE FROM watch_transfers WHERE item_id = ? AND revision = ?', [
      itemId,
      revision,
    ]);
  }
  for (const { itemId, revision } of startedTransfers) {
    await transaction.run('INSERT INTO watch_transfers VALUES (?, ?)', [itemId, revision]);
  }
  return {
    isChanged: isCounterChanged || changedItems.length > 0 || endedTransfers.length > 0,
    documentIds: changedItems.map((item) => item.documentId),
  };
}

async function updateSyncItem(transaction: Transaction, item: SyncItem): Promise<void> {
  await transaction.run(
    `UPDATE watch_items SET status = ?, error = ?, revision = ?, fingerprint = ?, is_queued = ?,
       payload_bytes = ?, last_synced_at = ?
     WHERE id = ?`,
    [
      item.status,
      item.error,
      item.revision,
      item.fingerprint,
      Number(item.isQueued),
      item.payloadBytes,
      item.lastSyncedAt,
      item.id,
    ],
  );
}

export function listRemovedItemIds(reader: SqlReader): Promise<string[]> {
  return queryIds(reader, 'SELECT item_id AS id FROM watch_removals');
}

export async function deleteRemovals(
  transaction: Transaction,
  itemIds: readonly string[],
): Promise<void> {
  await transaction.run(
    'DELETE FROM watch_removals WHERE item_id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(itemIds)],
  );
}
