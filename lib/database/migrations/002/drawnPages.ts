import type { Transaction } from '@/lib/database/database';

/**
 * Adds the columns for drawn pages, for typed and imported codes, and for a code's module matrix.
 */
export function addDrawnPages(transaction: Transaction): Promise<void> {
  return transaction.execute(`
    ALTER TABLE pages ADD is_drawn INTEGER NOT NULL DEFAULT 0;
    ALTER TABLE pages ADD wallet_pass_json TEXT;
    -- Reading the column itself would load each page's text first.
    CREATE INDEX wallet_pages_by_document ON pages (document_id, order_index)
      WHERE wallet_pass_json IS NOT NULL;

    ALTER TABLE codes ADD origin TEXT NOT NULL DEFAULT 'detected'
      CHECK (origin IN ('detected', 'typed', 'imported'));
    -- NULL until the code is encoded. The JSON value null means that it cannot be redrawn.
    ALTER TABLE codes ADD matrix_json TEXT;

    ALTER TABLE draft_pages ADD codes_json TEXT NOT NULL DEFAULT '[]';
  `);
}
