import type { Transaction } from '@/lib/database/database';

// Dates that were extracted from removed content are deleted in the same transaction, so that the
// erasure covers them.
const CLEAR_PASS_DATES = 'DELETE FROM pass_dates WHERE document_id = old.document_id;';

/** Adds `pass_dates`, which the analyzer writes and Up next reads. */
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
