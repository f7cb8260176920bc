import type { SqlReader, Transaction } from '@/lib/database/database';
import { updateRow } from '@/lib/database/rowWrites';

import type { Clip } from './clip';
import type { SendRequest, WatchItem, WatchItemState } from './watchItem';

export const ITEM_STATE_COLUMNS = `
  watch_items.id, watch_items.document_id AS documentId, status, error, revision,
  payload_bytes AS payloadBytes, stored_bytes AS storedBytes, last_synced_at AS lastSyncedAt,
  may_be_on_watch AS mayBeOnWatch, has_removed_content AS hasRemovedContent`;

export const ITEM_COLUMNS = `${ITEM_STATE_COLUMNS},
  quality, include_text AS includeText, include_notes AS includeNotes, is_whole AS isWhole,
  is_awaiting_codes AS isAwaitingCodes, had_codes AS hadCodes, is_pinned AS isPinned,
  declined_code_ids_json AS declinedCodeIdsJson,
  (SELECT json_group_array(page_id) FROM watch_item_pages WHERE item_id = watch_items.id)
    AS pageIdsJson,
  (SELECT json_group_array(code_id) FROM watch_item_codes WHERE item_id = watch_items.id)
    AS codeIdsJson,
  (SELECT json_group_array(
     json_object('pageId', page_id, 'corners', json(corners_json), 'kind', kind) ORDER BY order_index
   ) FROM watch_item_clips WHERE item_id = watch_items.id) AS clipsJson`;

/** SQLite returns a boolean as 0 or 1. */
export type StoredFields<Fields> = {
  [Name in keyof Fields]: Fields[Name] extends boolean ? number : Fields[Name];
};

export type WatchItemRow = StoredFields<
  Omit<WatchItem, 'pageIds' | 'codeIds' | 'clips' | 'declinedCodeIds'>
> & { pageIdsJson: string; codeIdsJson: string; clipsJson: string; declinedCodeIdsJson: string };

export function parseStateFlags(
  row: StoredFields<WatchItemState>,
): Pick<WatchItemState, 'mayBeOnWatch' | 'hasRemovedContent'> {
  return { mayBeOnWatch: row.mayBeOnWatch === 1, hasRemovedContent: row.hasRemovedContent === 1 };
}

export function parseItemRow(row: WatchItemRow): WatchItem {
  const { pageIdsJson, codeIdsJson, clipsJson, declinedCodeIdsJson, ...columns } = row;
  return {
    ...columns,
    ...parseStateFlags(columns),
    includeText: columns.includeText === 1,
    includeNotes: columns.includeNotes === 1,
    isPinned: columns.isPinned === 1,
    isWhole: columns.isWhole === 1,
    isAwaitingCodes: columns.isAwaitingCodes === 1,
    hadCodes: columns.hadCodes === 1,
    pageIds: JSON.parse(pageIdsJson) as string[],
    codeIds: JSON.parse(codeIdsJson) as string[],
    clips: JSON.parse(clipsJson) as Clip[],
    declinedCodeIds: JSON.parse(declinedCodeIdsJson) as string[],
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
    `SELECT (SELECT total(payload_bytes) FROM watch_items)
       - (SELECT total(payload_bytes) FROM watch_items WHERE document_id = ?) AS byteCount`,
    [documentId],
  );
  return row?.byteCount ?? 0;
}

export interface ItemTarget {
  documentId: string;
  /** The item's id, unless the document has an item already. */
  newItemId: string;
  estimatedByteCount: number;
}

/** Replaces the clips of the item `itemId`. A clip of another document's page is ignored. */
export async function saveClips(
  transaction: Transaction,
  itemId: string,
  clips: readonly Clip[],
): Promise<void> {
  await transaction.run('DELETE FROM watch_item_clips WHERE item_id = ?', [itemId]);
  await transaction.run(
    `INSERT INTO watch_item_clips (item_id, order_index, page_id, corners_json, kind)
     SELECT ?1, clip.key, pages.id, clip.value -> 'corners', clip.value ->> 'kind'
     FROM json_each(?2) AS clip JOIN pages ON pages.id = clip.value ->> 'pageId'
     WHERE document_id = (SELECT document_id FROM watch_items WHERE id = ?1)`,
    [itemId, JSON.stringify(clips)],
  );
}

/**
 * Stores `selection` for `documentId`. A new item has no revision until the reducer sees its
 * content. Ids of other documents are ignored, since a page or a code can be deleted while the user
 * selects.
 */
export async function saveSelection(
  transaction: Transaction,
  { newItemId, documentId, estimatedByteCount }: ItemTarget,
  selection: SendRequest,
): Promise<void> {
  const [row] = await transaction.query<{ id: string }>(
    `INSERT INTO watch_items (
       id, document_id, quality, payload_bytes, include_text, include_notes, status, revision,
       fingerprint, is_queued
     ) VALUES (?, ?, ?, ?, 0, 0, 'pending', 0, '', 0)
     ON CONFLICT (document_id) DO UPDATE SET
       quality = excluded.quality,
       payload_bytes = iif(is_queued, payload_bytes, excluded.payload_bytes)
     RETURNING id`,
    [newItemId, documentId, selection.quality, estimatedByteCount],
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

  await saveClips(transaction, itemId, selection.clips ?? []);

  // Last, because deleting the page rows clears `include_text` by trigger. It stays cleared if
  // every selected page was deleted.
  const pageRows = await transaction.query(
    'SELECT 1 FROM watch_item_pages WHERE item_id = ? LIMIT 1',
    [itemId],
  );
  const areAllPagesDeleted = selection.pageIds.length > 0 && pageRows.length === 0;
  await updateRow(transaction, 'watch_items', {
    id: itemId,
    include_text: Number(selection.includeText && !areAllPagesDeleted),
    include_notes: Number(selection.includeNotes),
    is_pinned: Number(selection.isPinned ?? false),
    is_whole: Number(selection.isWhole ?? false),
    is_awaiting_codes: Number(selection.isAwaitingCodes ?? false),
    had_codes: Number(selection.hadCodes ?? false),
    declined_code_ids_json: JSON.stringify(selection.declinedCodeIds ?? []),
  });
}

export async function deleteWatchItem(transaction: Transaction, documentId: string): Promise<void> {
  await transaction.run('DELETE FROM watch_items WHERE document_id = ?', [documentId]);
}
