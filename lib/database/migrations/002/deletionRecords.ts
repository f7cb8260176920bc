import type { Transaction } from '@/lib/database/database';

const REQUEST_ERASURE = 'UPDATE erasure_requests SET request_count = request_count + 1;';

// An exported PDF or backup can contain the deleted content.
const RECORD_EXPORTS = `
  INSERT INTO file_deletions SELECT 'temporary/exports'
  WHERE NOT EXISTS (SELECT 1 FROM file_deletions WHERE path = 'temporary/exports');`;

// A damaged database that a recovery retained can contain the deleted content.
const RECORD_DAMAGED_DATABASES = `
  INSERT INTO file_deletions SELECT 'damaged-databases'
  WHERE NOT EXISTS (SELECT 1 FROM file_deletions WHERE path = 'damaged-databases');`;

/**
 * Adds the triggers that record, in the deleting transaction, the files to delete and an erasure
 * request. No writer can omit either.
 */
export function addDeletionRecords(transaction: Transaction): Promise<void> {
  return transaction.execute(`
    -- Paths to delete, unless a row refers to them again or still. A path can repeat.
    CREATE TABLE file_deletions (path TEXT NOT NULL) STRICT;
    CREATE INDEX file_deletions_by_path ON file_deletions (path);
    CREATE INDEX draft_files_by_path ON draft_files (path);
    CREATE INDEX draft_pages_by_source ON draft_pages (page_json ->> '$.sourcePath');

    -- One row: the deletions since the last erasure. A version 1 library can hold deleted text.
    CREATE TABLE erasure_requests (request_count INTEGER NOT NULL) STRICT;
    INSERT INTO erasure_requests SELECT EXISTS (SELECT 1 FROM documents);

    -- An erasure rebuilds the index, so a write need not erase tokens one by one.
    INSERT INTO search_text (search_text, rank) VALUES ('secure-delete', 0);
    INSERT INTO search_titles (search_titles, rank) VALUES ('secure-delete', 0);

    CREATE TRIGGER record_deleted_page AFTER DELETE ON pages BEGIN
      INSERT INTO file_deletions VALUES (old.source_path), ('derived/' || old.id);
      ${RECORD_DAMAGED_DATABASES}
      ${REQUEST_ERASURE}
    END;

    -- Exports are recorded when content leaves the Library. No later export holds it, so expiry from
    -- Recently Deleted, which runs in the background, must not delete one that is being shared.
    CREATE TRIGGER record_exports_of_removed_page AFTER DELETE ON pages
    WHEN EXISTS (SELECT 1 FROM documents WHERE id = old.document_id) BEGIN
      ${RECORD_EXPORTS}
    END;

    CREATE TRIGGER record_exports_of_deleted_document AFTER DELETE ON documents
    WHEN old.deleted_at IS NULL BEGIN
      ${RECORD_EXPORTS}
    END;

    CREATE TRIGGER record_exports_of_trashed_document AFTER UPDATE OF deleted_at ON documents
    WHEN new.deleted_at IS NOT NULL BEGIN
      ${RECORD_EXPORTS}
    END;

    CREATE TRIGGER record_cropped_page AFTER UPDATE OF corners_json ON pages
    WHEN new.corners_json IS NOT old.corners_json BEGIN
      ${RECORD_EXPORTS}
      ${RECORD_DAMAGED_DATABASES}
      ${REQUEST_ERASURE}
    END;

    CREATE TRIGGER record_deleted_original AFTER DELETE ON documents
    WHEN old.original_path IS NOT NULL BEGIN
      INSERT INTO file_deletions VALUES (old.original_path);
    END;

    CREATE TRIGGER record_replaced_original AFTER UPDATE OF original_path ON documents
    WHEN old.original_path IS NOT NULL AND new.original_path IS NOT old.original_path BEGIN
      INSERT INTO file_deletions VALUES (old.original_path);
    END;

    -- Text that was only extended, or a replaced default title, requires no erasure.
    CREATE TRIGGER record_removed_info AFTER UPDATE OF title, notes ON documents
    WHEN instr(new.notes, old.notes) = 0
      OR (instr(new.title, old.title) = 0 AND NOT old.has_default_title) BEGIN
      ${RECORD_EXPORTS}
      ${RECORD_DAMAGED_DATABASES}
      ${REQUEST_ERASURE}
    END;

    CREATE TRIGGER record_deleted_code AFTER DELETE ON codes BEGIN
      ${REQUEST_ERASURE}
    END;

    CREATE TRIGGER record_deleted_category AFTER DELETE ON categories BEGIN
      ${RECORD_EXPORTS}
      ${RECORD_DAMAGED_DATABASES}
      ${REQUEST_ERASURE}
    END;

    CREATE TRIGGER record_renamed_category AFTER UPDATE OF name ON categories
    WHEN instr(new.name, old.name) = 0 BEGIN
      ${RECORD_EXPORTS}
      ${RECORD_DAMAGED_DATABASES}
      ${REQUEST_ERASURE}
    END;

    CREATE TRIGGER record_deleted_draft_file AFTER DELETE ON draft_files BEGIN
      INSERT INTO file_deletions VALUES (old.path);
    END;

    -- Saving a draft deletes its rows too. Only a page that was not saved is a deletion.
    CREATE TRIGGER record_deleted_draft_page AFTER DELETE ON draft_pages
    WHEN NOT EXISTS (SELECT 1 FROM pages WHERE id = old.id) BEGIN
      INSERT INTO file_deletions VALUES (old.page_json ->> '$.sourcePath'), ('derived/' || old.id);
      ${REQUEST_ERASURE}
    END;

    -- A page that is saved with a crop leaves the rest of its text layer in the draft's row.
    CREATE TRIGGER record_cropped_draft_page AFTER DELETE ON draft_pages
    WHEN old.text_layer_json IS NOT NULL
      AND EXISTS (SELECT 1 FROM pages WHERE id = old.id AND corners_json IS NOT NULL) BEGIN
      ${REQUEST_ERASURE}
    END;

    CREATE TRIGGER record_removed_draft_info AFTER UPDATE OF info_json ON drafts
    WHEN instr(coalesce(new.info_json ->> '$.notes', ''), old.info_json ->> '$.notes') = 0 BEGIN
      ${REQUEST_ERASURE}
    END;
  `);
}
