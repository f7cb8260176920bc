import type { Transaction } from '@/lib/database/database';

// The first three columns are the sort order. The amount columns make the index cover a month's
// total.
const DATE_COLUMNS = 'document_date, created_at, row_id, amount_thousandths, amount_currency';

/** Adds an index for the Document date sort in each Library filter, and one for Expiring. */
export function addDateIndexes(transaction: Transaction): Promise<void> {
  return transaction.execute(`
    CREATE INDEX documents_by_date ON documents (${DATE_COLUMNS}) WHERE deleted_at IS NULL;
    CREATE INDEX favorites_by_date ON documents (is_favorite, ${DATE_COLUMNS})
      WHERE is_favorite = 1 AND deleted_at IS NULL;
    CREATE INDEX category_by_date ON documents (category_id, deleted_at, ${DATE_COLUMNS});

    CREATE INDEX documents_by_expiry ON documents (expiry_date)
      WHERE expiry_date IS NOT NULL AND deleted_at IS NULL;
  `);
}
