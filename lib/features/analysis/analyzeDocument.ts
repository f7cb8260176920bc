import type { Transaction } from '@/lib/database/database';
import { storeMissingMatrices } from '@/lib/features/codes/storedMatrices';
import { suggestTitle } from '@/lib/features/titles/suggestTitle';

/** Stores what the text and codes of the document say about it. */
export async function analyzeDocument(transaction: Transaction, documentId: string): Promise<void> {
  await storeMissingMatrices(transaction, documentId);
  await transaction.run('UPDATE documents SET suggested_title = ? WHERE id = ?', [
    await suggestTitle(transaction, documentId),
    documentId,
  ]);
}
