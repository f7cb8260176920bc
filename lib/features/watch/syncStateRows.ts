import type { SqlReader, Transaction } from '@/lib/database/database';
import { updateRow } from '@/lib/database/rowWrites';
import type { TransferMetadata } from '@/lib/services/watchLink';

import type { Removal, StoredSyncState, SyncItem } from './syncState';
import { ITEM_STATE_COLUMNS, parseStateFlags, type StoredFields } from './watchItemRows';

export function listTransfers(reader: SqlReader): Promise<TransferMetadata[]> {
  return reader.query('SELECT item_id AS itemId, revision FROM watch_transfers');
}

export async function listRemovals(reader: SqlReader): Promise<Removal[]> {
  const rows = await reader.query<StoredFields<Removal>>(
    `SELECT item_id AS itemId, revision, is_queued AS isQueued, stored_bytes AS storedBytes
     FROM watch_removals`,
  );
  return rows.map((row) => ({ ...row, isQueued: row.isQueued === 1 }));
}

export async function readSyncState(reader: SqlReader): Promise<StoredSyncState> {
  const [counter] = await reader.query<{ revision: number }>('SELECT revision FROM watch_counter');
  const rows = await reader.query<StoredFields<SyncItem>>(
    `SELECT ${ITEM_STATE_COLUMNS}, fingerprint, part_hashes AS partHashes, is_queued AS isQueued
     FROM watch_items ORDER BY revision`,
  );
  return {
    lastRevision: counter?.revision ?? 0,
    items: rows.map((row) => ({ ...row, ...parseStateFlags(row), isQueued: row.isQueued === 1 })),
    removals: await listRemovals(reader),
    transfers: await listTransfers(reader),
  };
}

/** Returns the entries of `entries` that are not in `others`. The reducer reuses unchanged ones. */
function subtractEntries<Entry>(entries: readonly Entry[], others: readonly Entry[]): Entry[] {
  const otherEntries = new Set(others);
  return entries.filter((entry) => !otherEntries.has(entry));
}

interface SyncStateChanges {
  isChanged: boolean;
  /** True if an item or a removal changed. */
  isListChanged: boolean;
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
  const endedRemovals = subtractEntries(previousState.removals, state.removals);
  const addedRemovals = subtractEntries(state.removals, previousState.removals);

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
  for (const { itemId } of endedRemovals) {
    await transaction.run('DELETE FROM watch_removals WHERE item_id = ?', [itemId]);
  }
  for (const { itemId, revision, isQueued, storedBytes } of addedRemovals) {
    await transaction.run(
      'INSERT INTO watch_removals (item_id, revision, is_queued, stored_bytes) VALUES (?, ?, ?, ?)',
      [itemId, revision, Number(isQueued), storedBytes],
    );
  }
  const isListChanged = changedItems.length + endedRemovals.length + addedRemovals.length > 0;
  return {
    isChanged: isCounterChanged || isListChanged || endedTransfers.length > 0,
    isListChanged,
    documentIds: changedItems.map((item) => item.documentId),
  };
}

function updateSyncItem(transaction: Transaction, item: SyncItem): Promise<void> {
  return updateRow(transaction, 'watch_items', {
    id: item.id,
    status: item.status,
    error: item.error,
    revision: item.revision,
    fingerprint: item.fingerprint,
    part_hashes: item.partHashes,
    is_queued: Number(item.isQueued),
    may_be_on_watch: Number(item.mayBeOnWatch),
    has_removed_content: Number(item.hasRemovedContent),
    payload_bytes: item.payloadBytes,
    stored_bytes: item.storedBytes,
    last_synced_at: item.lastSyncedAt,
  });
}
