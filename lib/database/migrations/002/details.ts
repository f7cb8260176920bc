import type { Transaction } from '@/lib/database/database';

/**
 * Returns the statement that queues the document of the trigger's `row`, unless it is being
 * deleted.
 */
function buildEnqueueStatement(row: 'new' | 'old'): string {
  return `
    INSERT INTO unanalyzed_documents (document_id) SELECT id FROM documents
    WHERE id = ${row}.document_id ON CONFLICT DO NOTHING;`;
}

// Values that were extracted from removed content are cleared in the same transaction, so that the
// erasure covers them.
const CLEAR_READ_DETAILS = `
  UPDATE documents SET
    document_date = iif(is_date_manual, document_date, NULL),
    amount_thousandths = iif(is_amount_manual, amount_thousandths, NULL),
    amount_currency = iif(is_amount_manual, amount_currency, NULL),
    expiry_date = iif(is_expiry_manual, expiry_date, NULL),
    expiry_wording = NULL,
    suggested_title = NULL
  WHERE id = old.document_id;`;

/** Adds each document's date, amount and expiry, and queues every document for analysis. */
export function addDetails(transaction: Transaction): Promise<void> {
  return transaction.execute(`
    -- Dates are YYYY-MM-DD. A manual value, null included, is never replaced by a read one.
    ALTER TABLE documents ADD document_date TEXT;
    ALTER TABLE documents ADD is_date_manual INTEGER NOT NULL DEFAULT 0;
    ALTER TABLE documents ADD amount_thousandths INTEGER;
    ALTER TABLE documents ADD amount_currency TEXT;
    ALTER TABLE documents ADD is_amount_manual INTEGER NOT NULL DEFAULT 0;
    ALTER TABLE documents ADD expiry_date TEXT;
    ALTER TABLE documents ADD expiry_wording TEXT;
    ALTER TABLE documents ADD is_expiry_manual INTEGER NOT NULL DEFAULT 0;
    ALTER TABLE documents ADD reminder_day_count INTEGER;
    ALTER TABLE documents ADD suggested_title TEXT;
    ALTER TABLE documents ADD is_suggestion_dismissed INTEGER NOT NULL DEFAULT 0;
    CREATE INDEX documents_with_suggestion ON documents (created_at)
    WHERE has_default_title = 1 AND is_suggestion_dismissed = 0 AND deleted_at IS NULL
      AND suggested_title IS NOT NULL;
    CREATE INDEX documents_with_reminder ON documents (id) WHERE reminder_day_count IS NOT NULL;

    -- The documents whose text or codes changed after their last analysis.
    CREATE TABLE unanalyzed_documents (
      row_id INTEGER PRIMARY KEY,
      document_id TEXT NOT NULL UNIQUE REFERENCES documents (id) ON DELETE CASCADE
    ) STRICT;
    INSERT INTO unanalyzed_documents (document_id) SELECT id FROM documents ORDER BY created_at;

    CREATE TRIGGER analyze_inserted_page AFTER INSERT ON pages BEGIN
      ${buildEnqueueStatement('new')}
    END;
    CREATE TRIGGER analyze_updated_page
    AFTER UPDATE OF document_id, order_index, corners_json, ocr_text, lines_json ON pages BEGIN
      ${buildEnqueueStatement('old')}
      ${buildEnqueueStatement('new')}
    END;
    CREATE TRIGGER analyze_deleted_page AFTER DELETE ON pages BEGIN
      ${CLEAR_READ_DETAILS}
      ${buildEnqueueStatement('old')}
    END;
    CREATE TRIGGER clear_details_of_cropped_page AFTER UPDATE OF corners_json ON pages
    WHEN new.corners_json IS NOT old.corners_json BEGIN
      ${CLEAR_READ_DETAILS}
    END;
    CREATE TRIGGER analyze_inserted_code AFTER INSERT ON codes BEGIN
      ${buildEnqueueStatement('new')}
    END;
    CREATE TRIGGER analyze_updated_code AFTER UPDATE ON codes BEGIN
      ${buildEnqueueStatement('new')}
    END;
    CREATE TRIGGER analyze_deleted_code AFTER DELETE ON codes BEGIN
      ${buildEnqueueStatement('old')}
    END;
  `);
}
