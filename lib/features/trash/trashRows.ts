import type { SqlReader, Transaction } from '@/lib/database/database';
import { queryIds } from '@/lib/database/queryIds';
import type { WatchItem } from '@/lib/features/watch/watchItem';
import { deleteWatchItem, getWatchItem } from '@/lib/features/watch/watchItemRows';

import { RETENTION_MS } from './retention';

const INPUT_IDS = '(SELECT value FROM json_each(?1))';

export async function isInTrash(reader: SqlReader, documentId: string): Promise<boolean> {
  const rows = await reader.query('SELECT 1 FROM trash_entries WHERE document_id = ?', [
    documentId,
  ]);
  return rows.length > 0;
}

/**
 * Moves `documentIds` to Recently Deleted at `time`, and deletes their watch items. Unknown and
 * already deleted ids are ignored. The caller emits `documentsChanged` after the commit.
 */
export async function moveToTrash(
  transaction: Transaction,
  documentIds: readonly string[],
  time: number,
): Promise<void> {
  const idsJson = JSON.stringify(documentIds);
  const condition = `id IN ${INPUT_IDS} AND +deleted_at IS NULL`;
  await transaction.run(
    `INSERT INTO trash_entries (document_id, remaining_ms, checked_at)
     SELECT id, ?2, ?3 FROM documents WHERE ${condition} ORDER BY created_at, row_id`,
    [idsJson, RETENTION_MS, time],
  );
  await transaction.run(`UPDATE documents SET deleted_at = ?2 WHERE ${condition}`, [idsJson, time]);

  const syncedIds = await queryIds(
    transaction,
    `SELECT document_id AS id FROM watch_items WHERE document_id IN ${INPUT_IDS}`,
    [idsJson],
  );
  for (const documentId of syncedIds) {
    await transaction.run('UPDATE trash_entries SET watch_item_json = ? WHERE document_id = ?', [
      JSON.stringify(await getWatchItem(transaction, documentId)),
      documentId,
    ]);
    await deleteWatchItem(transaction, documentId);
  }
}

/**
 * Restores `documentIds` to the Library, and returns their former watch items without resending
 * them. The caller emits `documentsChanged` after the commit.
 */
export async function restoreFromTrash(
  transaction: Transaction,
  documentIds: readonly string[],
): Promise<WatchItem[]> {
  const parameters = [JSON.stringify(documentIds)];
  await transaction.run(
    `UPDATE documents SET deleted_at = NULL WHERE id IN ${INPUT_IDS}`,
    parameters,
  );
  const rows = await transaction.query<{ itemJson: string | null }>(
    `DELETE FROM trash_entries WHERE document_id IN ${INPUT_IDS}
     RETURNING watch_item_json AS itemJson`,
    parameters,
  );
  return rows.flatMap(({ itemJson }) =>
    itemJson === null ? [] : (JSON.parse(itemJson) as WatchItem),
  );
}
