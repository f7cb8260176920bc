import type { Transaction } from '@/lib/database/database';

/** Adds the vocabulary for similar matches, and queues each index row for the new kinds of token. */
export function addSearchWords(transaction: Transaction): Promise<void> {
  return transaction.execute(`
    -- The distinct words of search_text. A word that no row holds stays until the next erasure.
    CREATE TABLE search_words (word TEXT PRIMARY KEY) STRICT, WITHOUT ROWID;

    -- The documents and pages to index again in the background, the highest id first.
    CREATE TABLE stale_search_rows (
      id INTEGER PRIMARY KEY,
      document_row_id INTEGER,
      page_row_id INTEGER
    ) STRICT;
    INSERT INTO stale_search_rows (page_row_id) SELECT row_id FROM pages ORDER BY row_id;
    INSERT INTO stale_search_rows (document_row_id) SELECT row_id FROM documents ORDER BY row_id;
  `);
}
