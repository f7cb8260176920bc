import type { Transaction } from '@/lib/database/database';

import { readDocumentCodes } from './documentCodes';

/** Stores the pass dates of `documentId`. The first becomes its date, unless that is manual. */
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
