import type { Database, Transaction } from '@/lib/database/database';
import { createBackgroundLoop, type ShouldContinue } from '@/lib/foundation/async/backgroundLoop';
import type { Worker } from '@/lib/foundation/async/worker';
import type { Dependencies } from '@/lib/foundation/dependencies';

import { indexCategory, indexDocumentsInfo, indexPage } from './searchIndex';

// Tokenizing a page takes about 4 ms without a JIT, and a batch blocks concurrent reads.
export const REINDEX_BATCH_ROW_COUNT = 20;

interface StaleRow {
  /** A row has one of the ids, or none if its document or page has been deleted. */
  categoryId: string | null;
  documentId: string | null;
  pageId: string | null;
}

const SELECT_NEXT_BATCH = `SELECT * FROM stale_search_rows ORDER BY id DESC LIMIT ${REINDEX_BATCH_ROW_COUNT}`;

async function reindexNextBatch(transaction: Transaction): Promise<void> {
  const rows = await transaction.query<StaleRow>(
    `SELECT batch.category_id AS categoryId, documents.id AS documentId, pages.id AS pageId
     FROM (${SELECT_NEXT_BATCH}) AS batch
     LEFT JOIN documents ON documents.row_id = document_row_id
     LEFT JOIN pages ON pages.row_id = page_row_id`,
  );
  await indexDocumentsInfo(
    transaction,
    rows.flatMap(({ documentId }) => documentId ?? []),
  );
  for (const { categoryId, pageId } of rows) {
    if (categoryId !== null) await indexCategory(transaction, categoryId);
    if (pageId !== null) await indexPage(transaction, pageId);
  }
  await transaction.run(
    `DELETE FROM stale_search_rows WHERE id IN (SELECT id FROM (${SELECT_NEXT_BATCH}))`,
  );
}

/**
 * Rewrites the index rows that a migration has listed in `stale_search_rows`. Until then they match
 * by their old tokens. Resolves to false if `shouldContinue` interrupts it.
 */
export async function reindexStaleRows(
  database: Database,
  shouldContinue: ShouldContinue,
): Promise<boolean> {
  while ((await database.query('SELECT 1 FROM stale_search_rows LIMIT 1')).length > 0) {
    if (!(await shouldContinue())) return false;
    await database.runTransaction(reindexNextBatch);
  }
  return true;
}

export function createReindexer(
  dependencies: Dependencies<'clock' | 'database' | 'logger'>,
): Worker {
  return createBackgroundLoop(dependencies, 'reindexStaleRows', async (shouldContinue) => {
    await reindexStaleRows(dependencies.database, shouldContinue);
  });
}
