import type { Transaction } from '@/lib/database/database';

const SELECTED_PAGE_COUNT =
  '(SELECT count(*) FROM watch_item_pages WHERE item_id = watch_items.id)';
const SELECTED_CODE_COUNT =
  '(SELECT count(*) FROM watch_item_codes WHERE item_id = watch_items.id)';
const PAGE_COUNT = '(SELECT count(*) FROM pages WHERE document_id = watch_items.document_id)';
const CODE_COUNT = '(SELECT count(*) FROM codes WHERE document_id = watch_items.document_id)';

/** Adds an item's selection mode and stored state on the watch, and unconfirmed removals. */
export function addWatchSyncState(transaction: Transaction): Promise<void> {
  return transaction.execute(`
    ALTER TABLE watch_items ADD COLUMN is_whole INTEGER NOT NULL DEFAULT 0;
    ALTER TABLE watch_items ADD COLUMN is_awaiting_codes INTEGER NOT NULL DEFAULT 0;
    ALTER TABLE watch_items ADD COLUMN declined_code_ids_json TEXT NOT NULL DEFAULT '[]';
    ALTER TABLE watch_items ADD COLUMN had_codes INTEGER NOT NULL DEFAULT 0;
    ALTER TABLE watch_items ADD COLUMN part_hashes TEXT NOT NULL DEFAULT '';
    ALTER TABLE watch_items ADD COLUMN may_be_on_watch INTEGER NOT NULL DEFAULT 0;
    ALTER TABLE watch_items ADD COLUMN has_removed_content INTEGER NOT NULL DEFAULT 0;
    ALTER TABLE watch_items ADD COLUMN stored_bytes INTEGER NOT NULL DEFAULT 0;

    UPDATE watch_items SET
      is_whole = ${SELECTED_PAGE_COUNT} = ${PAGE_COUNT} AND ${SELECTED_CODE_COUNT} = ${CODE_COUNT},
      had_codes = ${SELECTED_CODE_COUNT} > 0,
      may_be_on_watch = is_queued OR last_synced_at IS NOT NULL,
      stored_bytes = iif(last_synced_at IS NULL, 0, payload_bytes),
      -- Version 1 sent the text of unselected pages, and left an outdated copy after a failure.
      has_removed_content = last_synced_at IS NOT NULL AND (
        status != 'sent' OR (include_text AND ${SELECTED_PAGE_COUNT} BETWEEN 1 AND ${PAGE_COUNT} - 1)
      );

    -- The engine runs these two queries for each item that it sends.
    CREATE INDEX due_watch_items ON watch_items (revision)
      WHERE status = 'pending' AND is_queued = 0;
    CREATE INDEX watch_item_sizes ON watch_items (payload_bytes);

    -- A removal's row now stays until the watch confirms it. Revision 0 is not issued yet.
    ALTER TABLE watch_removals ADD COLUMN revision INTEGER NOT NULL DEFAULT 0;
    ALTER TABLE watch_removals ADD COLUMN is_queued INTEGER NOT NULL DEFAULT 0;
    ALTER TABLE watch_removals ADD COLUMN stored_bytes INTEGER NOT NULL DEFAULT 0;

    DROP TRIGGER record_watch_removal;
    CREATE TRIGGER record_watch_removal AFTER DELETE ON watch_items WHEN old.may_be_on_watch BEGIN
      DELETE FROM watch_removals WHERE item_id = old.id;
      INSERT INTO watch_removals (item_id, stored_bytes) VALUES (old.id, old.stored_bytes);
    END;

    -- With no selected page, include_text means the text of all pages, which the user did not
    -- select.
    CREATE TRIGGER deselect_text_with_last_page AFTER DELETE ON watch_item_pages
    WHEN NOT EXISTS (SELECT 1 FROM watch_item_pages WHERE item_id = old.item_id) BEGIN
      UPDATE watch_items SET include_text = 0 WHERE id = old.item_id AND NOT is_whole;
    END;
  `);
}
