import type { Transaction } from '@/lib/database/database';

import { readDocumentCodes } from './documentCodes';

/** Stores the dates of the document's passes for Up next. The first becomes its read date. */
export async function storePassDates(transaction: Transaction, documentId: string): Promise<void> {
  const { passDates } = await readDocumentCodes(transaction, documentId);
  await transaction.run('DELETE FROM pass_dates WHERE document_id = ?', [documentId]);
  const [firstDate] = passDates;
  if (!firstDate) return;
  await transaction.run(
    'INSERT INTO pass_dates (date, document_id) SELECT value, ? FROM json_each(?)',
    [documentId, JSON.stringify(passDates)],
  );
  await transaction.run(
    'UPDATE documents SET document_date = ? WHERE id = ? AND NOT is_date_manual',
    [firstDate, documentId],
  );
}
