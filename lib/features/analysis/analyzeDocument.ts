import type { Transaction } from '@/lib/database/database';
import { suggestTitle } from '@/lib/features/titles/suggestTitle';

/** Stores what the text and codes of the document say about it. */
export async function analyzeDocument(transaction: Transaction, documentId: string): Promise<void> {
  await transaction.run('UPDATE documents SET suggested_title = ? WHERE id = ?', [
    await suggestTitle(transaction, documentId),
    documentId,
  ]);
}
