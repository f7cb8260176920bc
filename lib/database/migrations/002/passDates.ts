import type { Transaction } from '@/lib/database/database';

// What was read from removed content must go in the same transaction, before the erasure.
const CLEAR_PASS_DATES = 'DELETE FROM pass_dates WHERE document_id = old.document_id;';

/** Adds the index of Up next. The analyzer fills it. */
export function addPassDates(transaction: Transaction): Promise<void> {
  return transaction.execute(`
    -- Each day, as YYYY-MM-DD, on which a document has a pass.
    CREATE TABLE pass_dates (
      date TEXT NOT NULL,
      document_id TEXT NOT NULL REFERENCES documents (id) ON DELETE CASCADE,
      PRIMARY KEY (date, document_id)
    ) STRICT, WITHOUT ROWID;
    CREATE INDEX pass_dates_by_document ON pass_dates (document_id);

    CREATE TRIGGER clear_pass_dates_of_deleted_page AFTER DELETE ON pages BEGIN
      ${CLEAR_PASS_DATES}
    END;
    CREATE TRIGGER clear_pass_dates_of_cropped_page AFTER UPDATE OF corners_json ON pages
    WHEN new.corners_json IS NOT old.corners_json BEGIN
      ${CLEAR_PASS_DATES}
    END;
  `);
}
