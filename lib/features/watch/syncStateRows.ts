import type { SqlReader, Transaction } from '@/lib/database/database';
import { updateRow } from '@/lib/database/rowWrites';
import type { TransferMetadata } from '@/lib/services/watchLink';

import type { SyncScope } from './syncScope';
import type { Removal, StoredSyncState, SyncItem } from './syncState';
import { ITEM_STATE_COLUMNS, parseStateFlags, type StoredFields } from './watchItemRows';

/** Returns the WHERE clause that limits the item id in `column` to `scope`, and its parameters. */
function buildScopeClause(column: string, scope: SyncScope): [string, string[]] {
  if (scope === 'all') return ['', []];
  return [`WHERE ${column} IN (SELECT value FROM json_each(?))`, [JSON.stringify(scope)]];
}

export function listTransfers(
  reader: SqlReader,
  scope: SyncScope = 'all',
): Promise<TransferMetadata[]> {
  const [clause, parameters] = buildScopeClause('item_id', scope);
  return reader.query(
    `SELECT item_id AS itemId, revision FROM watch_transfers ${clause}`,
    parameters,
  );
}

export async function listRemovals(
  reader: SqlReader,
  scope: SyncScope = 'all',
): Promise<Removal[]> {
  const [clause, parameters] = buildScopeClause('item_id', scope);
  const rows = await reader.query<StoredFields<Removal>>(
    `SELECT item_id AS itemId, revision, is_queued AS isQueued, stored_bytes AS storedBytes
     FROM watch_removals ${clause}`,
    parameters,
  );
  return rows.map((row) => ({ ...row, isQueued: row.isQueued === 1 }));
}

const PART_HASH_SEPARATOR = ' ';

type SyncItemRow = StoredFields<Omit<SyncItem, 'partHashes'>> & { partHashes: string };

function parseSyncItemRow(row: SyncItemRow): SyncItem {
  const partHashes = row.partHashes === '' ? [] : row.partHashes.split(PART_HASH_SEPARATOR);
  return { ...row, ...parseStateFlags(row), partHashes, isQueued: row.isQueued === 1 };
}

async function listItems(
  reader: SqlReader,
  clause: string,
  parameters: string[] = [],
): Promise<SyncItem[]> {
  const rows = await reader.query<SyncItemRow>(
    `SELECT ${ITEM_STATE_COLUMNS}, fingerprint, part_hashes AS partHashes, is_queued AS isQueued
     FROM watch_items ${clause} ORDER BY revision`,
    parameters,
  );
  return rows.map(parseSyncItemRow);
}

/** Lists the pending items whose revision is not queued yet. An index has this condition. */
export function listDueItems(reader: SqlReader): Promise<SyncItem[]> {
  return listItems(reader, "WHERE status = 'pending' AND is_queued = 0");
}

export async function getLastRevision(reader: SqlReader): Promise<number> {
  const [counter] = await reader.query<{ revision: number }>('SELECT revision FROM watch_counter');
  return counter?.revision ?? 0;
}

export async function readSyncState(
  reader: SqlReader,
  scope: SyncScope = 'all',
): Promise<StoredSyncState> {
  return {
    lastRevision: await getLastRevision(reader),
    items: await listItems(reader, ...buildScopeClause('id', scope)),
    removals: await listRemovals(reader, scope),
    transfers: await listTransfers(reader, scope),
  };
}

/** Returns the entries of `entries` that are not in `others`. The reducer reuses unchanged ones. */
function subtractEntries<Entry>(entries: readonly Entry[], others: readonly Entry[]): Entry[] {
  const otherEntries = new Set(others);
  return entries.filter((entry) => !otherEntries.has(entry));
}

export interface SyncStateChanges {
  isChanged: boolean;
  /** True if an item or a removal changed. */
  isListChanged: boolean;
  /** The documents whose items changed. */
  documentIds: string[];
  endedTransfers: TransferMetadata[];
}

/** Writes the entries of `state` that differ from `previousState`. */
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
    endedTransfers,
  };
}

function updateSyncItem(transaction: Transaction, item: SyncItem): Promise<void> {
  return updateRow(transaction, 'watch_items', {
    id: item.id,
    status: item.status,
    error: item.error,
    revision: item.revision,
    fingerprint: item.fingerprint,
    part_hashes: item.partHashes.join(PART_HASH_SEPARATOR),
    is_queued: Number(item.isQueued),
    may_be_on_watch: Number(item.mayBeOnWatch),
    has_removed_content: Number(item.hasRemovedContent),
    payload_bytes: item.payloadBytes,
    stored_bytes: item.storedBytes,
    last_synced_at: item.lastSyncedAt,
  });
}
