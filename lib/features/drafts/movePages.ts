import type { Transaction } from '@/lib/database/database';
import type { PageImage } from '@/lib/features/pages/page';
import { moveIndexedPages } from '@/lib/features/search/searchIndex';

const STATUS_COLUMNS = [
  'ocr_status',
  'code_scan_status',
  'background_ocr_status',
  'background_code_scan_status',
];

/**
 * Resets the running steps of `documentId` to `pending`, which makes the queue discard their
 * results.
 */
export async function restartRunningSteps(
  transaction: Transaction,
  documentId: string,
): Promise<void> {
  for (const column of STATUS_COLUMNS) {
    await transaction.run(
      `UPDATE pages SET ${column} = 'pending' WHERE document_id = ? AND ${column} = 'running'`,
      [documentId],
    );
  }
}

/** Sets the `order_index` of each of `pages` to its index in that list. */
export async function orderPages(
  transaction: Transaction,
  pages: readonly PageImage[],
): Promise<void> {
  await transaction.run(
    `UPDATE pages SET order_index = input.key FROM json_each(?) AS input
     WHERE pages.id = input.value AND order_index <> input.key`,
    [JSON.stringify(pages.map(({ id }) => id))],
  );
}

/**
 * Moves `pages`, with their text and codes, to the empty document `documentId`, and removes them
 * from their watch item. The caller updates the rows of both documents.
 */
export async function movePages(
  transaction: Transaction,
  pages: readonly PageImage[],
  documentId: string,
): Promise<void> {
  const pageIds = pages.map(({ id }) => id);
  const idsJson = JSON.stringify(pageIds);
  const inputIds = '(SELECT value FROM json_each(?1))';
  for (const table of ['watch_item_pages', 'watch_item_clips']) {
    await transaction.run(`DELETE FROM ${table} WHERE page_id IN ${inputIds}`, [idsJson]);
  }
  await transaction.run(
    `DELETE FROM watch_item_codes
     WHERE code_id IN (SELECT id FROM codes WHERE page_id IN ${inputIds})`,
    [idsJson],
  );
  await moveIndexedPages(transaction, pageIds, documentId);
  await transaction.run(`UPDATE codes SET document_id = ?2 WHERE page_id IN ${inputIds}`, [
    idsJson,
    documentId,
  ]);
  await transaction.run(`UPDATE pages SET document_id = ?2 WHERE id IN ${inputIds}`, [
    idsJson,
    documentId,
  ]);
  await orderPages(transaction, pages);
  // A running step would store its codes under the old document.
  await restartRunningSteps(transaction, documentId);
}
