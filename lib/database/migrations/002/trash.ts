import type { Transaction } from '@/lib/database/database';

/**
 * Returns the statement that counts the trigger's `row`, with `sign`, in each filter that matches
 * it.
 */
function buildCountUpdate(row: 'new' | 'old', sign: '+' | '-'): string {
  const change = `${sign}(${row}.deleted_at IS NULL)`;
  return `
    INSERT INTO document_counts (filter_key, document_count)
    VALUES ('all', ${change}), ('favorites', ${change} * ${row}.is_favorite),
      (coalesce(${row}.category_id, 'uncategorized'), ${change})
    ON CONFLICT DO UPDATE SET document_count = document_count + excluded.document_count;`;
}

/** Adds Recently Deleted, and excludes its documents from the list indexes and the counts. */
export function addTrash(transaction: Transaction): Promise<void> {
  return transaction.execute(`
    -- Null unless the document has a row in trash_entries.
    ALTER TABLE documents ADD COLUMN deleted_at INTEGER;

    CREATE TABLE trash_entries (
      -- The order of deletion, which does not depend on the clock.
      row_id INTEGER PRIMARY KEY,
      document_id TEXT NOT NULL UNIQUE REFERENCES documents (id) ON DELETE CASCADE,
      -- The retention time that was left when the clock read checked_at.
      remaining_ms INTEGER NOT NULL,
      checked_at INTEGER NOT NULL,
      -- What the document had on the watch. Null if it had no watch item.
      watch_item_json TEXT
    ) STRICT;

    DROP INDEX documents_by_created;
    DROP INDEX documents_by_title;
    DROP INDEX documents_by_opened;
    CREATE INDEX documents_by_created ON documents (created_at) WHERE deleted_at IS NULL;
    CREATE INDEX documents_by_title ON documents (title_sort_key) WHERE deleted_at IS NULL;
    CREATE INDEX documents_by_opened ON documents (last_opened_at, created_at)
      WHERE deleted_at IS NULL;

    DROP INDEX favorites_by_created;
    DROP INDEX favorites_by_title;
    DROP INDEX favorites_by_opened;
    CREATE INDEX favorites_by_created ON documents (is_favorite, created_at)
      WHERE is_favorite = 1 AND deleted_at IS NULL;
    CREATE INDEX favorites_by_title ON documents (is_favorite, title_sort_key)
      WHERE is_favorite = 1 AND deleted_at IS NULL;
    CREATE INDEX favorites_by_opened ON documents (is_favorite, last_opened_at, created_at)
      WHERE is_favorite = 1 AND deleted_at IS NULL;

    -- These are not partial, because deleting a category must find its deleted documents too.
    DROP INDEX category_by_created;
    DROP INDEX category_by_title;
    DROP INDEX category_by_opened;
    CREATE INDEX category_by_created ON documents (category_id, deleted_at, created_at);
    CREATE INDEX category_by_title ON documents (category_id, deleted_at, title_sort_key);
    CREATE INDEX category_by_opened
      ON documents (category_id, deleted_at, last_opened_at, created_at);

    DROP TRIGGER count_inserted_document;
    DROP TRIGGER count_deleted_document;
    DROP TRIGGER count_updated_document;
    CREATE TRIGGER count_inserted_document AFTER INSERT ON documents BEGIN
      ${buildCountUpdate('new', '+')}
    END;
    CREATE TRIGGER count_deleted_document AFTER DELETE ON documents BEGIN
      ${buildCountUpdate('old', '-')}
    END;
    CREATE TRIGGER count_updated_document
    AFTER UPDATE OF category_id, is_favorite, deleted_at ON documents BEGIN
      ${buildCountUpdate('old', '-')}
      ${buildCountUpdate('new', '+')}
    END;
  `);
}
