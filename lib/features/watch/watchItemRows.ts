import type { SqlReader, Transaction } from '@/lib/database/database';

import type { WatchItem, WatchItemState, WatchSelection } from './watchItem';

export const ITEM_STATE_COLUMNS = `
  watch_items.id, watch_items.document_id AS documentId, status, error, revision,
  payload_bytes AS payloadBytes, last_synced_at AS lastSyncedAt`;

export const ITEM_COLUMNS = `${ITEM_STATE_COLUMNS},
  quality, include_text AS includeText, include_notes AS includeNotes,
  (SELECT json_group_array(page_id) FROM watch_item_pages WHERE item_id = watch_items.id)
    AS pageIdsJson,
  (SELECT json_group_array(code_id) FROM watch_item_codes WHERE item_id = watch_items.id)
    AS codeIdsJson`;

export interface WatchItemRow extends WatchItemState, Pick<WatchSelection, 'quality'> {
  includeText: number;
  includeNotes: number;
  pageIdsJson: string;
  codeIdsJson: string;
}

export function parseItemRow({ pageIdsJson, codeIdsJson, ...columns }: WatchItemRow): WatchItem {
  return {
    ...columns,
    includeText: columns.includeText === 1,
    includeNotes: columns.includeNotes === 1,
    pageIds: JSON.parse(pageIdsJson) as string[],
    codeIds: JSON.parse(codeIdsJson) as string[],
  };
}

export async function getWatchItem(
  reader: SqlReader,
  documentId: string,
): Promise<WatchItem | null> {
  const [row] = await reader.query<WatchItemRow>(
    `SELECT ${ITEM_COLUMNS} FROM watch_items WHERE document_id = ?`,
    [documentId],
  );
  return row ? parseItemRow(row) : null;
}

/** Returns the size of all items except the one of `documentId`. */
export async function getOtherItemsByteCount(
  reader: SqlReader,
  documentId: string,
): Promise<number> {
  const [row] = await reader.query<{ byteCount: number }>(
    'SELECT total(payload_bytes) AS byteCount FROM watch_items WHERE document_id != ?',
    [documentId],
  );
  return row?.byteCount ?? 0;
}

/**
 * Stores the selection of a document, in its existing item or in a new one with the id `newItemId`.
 * A new item has no revision until the reducer sees its content. Ids that are not the document's
 * are ignored: a page or a code can be deleted while the owner chooses.
 */
export async function saveSelection(
  transaction: Transaction,
  item: { newItemId: string; documentId: string; estimatedByteCount: number },
  selection: WatchSelection,
): Promise<void> {
  const { newItemId, documentId, estimatedByteCount } = item;
  const [row] = await transaction.query<{ id: string }>(
    `INSERT INTO watch_items (
       id, document_id, include_text, include_notes, quality, payload_bytes, status, revision,
       fingerprint, is_queued
     ) VALUES (?, ?, ?, ?, ?, ?, 'pending', 0, '', 0)
     ON CONFLICT (document_id) DO UPDATE SET
       include_text = excluded.include_text, include_notes = excluded.include_notes,
       quality = excluded.quality,
       payload_bytes = iif(is_queued, payload_bytes, excluded.payload_bytes)
     RETURNING id`,
    [
      newItemId,
      documentId,
      Number(selection.includeText),
      Number(selection.includeNotes),
      selection.quality,
      estimatedByteCount,
    ],
  );
  const itemId = row?.id ?? newItemId;

  for (const [table, ids] of [
    ['pages', selection.pageIds],
    ['codes', selection.codeIds],
  ] as const) {
    await transaction.run(`DELETE FROM watch_item_${table} WHERE item_id = ?`, [itemId]);
    await transaction.run(
      `INSERT INTO watch_item_${table} SELECT id, ? FROM ${table}
       WHERE document_id = ? AND id IN (SELECT value FROM json_each(?))`,
      [itemId, documentId, JSON.stringify(ids)],
    );
  }
}

export async function deleteWatchItem(transaction: Transaction, documentId: string): Promise<void> {
  await transaction.run('DELETE FROM watch_items WHERE document_id = ?', [documentId]);
}
