import type { Transaction } from '@/lib/database/database';

/** Adds the vocabulary and the categories' tokens, and queues everything to be indexed again. */
export function addSearchWords(transaction: Transaction): Promise<void> {
  return transaction.execute(`
    -- The name in the form of a search_text row. Version 1 had it in each document's row.
    ALTER TABLE categories ADD search_tokens TEXT NOT NULL DEFAULT '';

    -- The distinct words of the index. A word that no row holds stays until the next erasure.
    CREATE TABLE search_words (word TEXT PRIMARY KEY) STRICT, WITHOUT ROWID;

    -- The categories, documents and pages to index again in the background, the highest id first.
    CREATE TABLE stale_search_rows (
      id INTEGER PRIMARY KEY,
      category_id TEXT,
      document_row_id INTEGER,
      page_row_id INTEGER
    ) STRICT;
    INSERT INTO stale_search_rows (page_row_id) SELECT row_id FROM pages ORDER BY row_id;
    INSERT INTO stale_search_rows (document_row_id) SELECT row_id FROM documents ORDER BY row_id;
    INSERT INTO stale_search_rows (category_id) SELECT id FROM categories;
  `);
}
