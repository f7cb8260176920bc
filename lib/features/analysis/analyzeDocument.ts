import type { Transaction } from '@/lib/database/database';
import { storeMissingMatrices } from '@/lib/features/codes/storedMatrices';
import { storePassDates } from '@/lib/features/passes/storePassDates';
import { storeSuggestedTitle } from '@/lib/features/titles/suggestTitle';

import { storeDetails } from './storeDetails';

/**
 * Stores the values derived from the text and codes of `documentId`. `regionCode` is the phone's.
 */
export async function analyzeDocument(
  transaction: Transaction,
  documentId: string,
  regionCode: string | null,
): Promise<void> {
  await storeDetails(transaction, documentId, regionCode);
  // After `storeDetails`: a ticket's pass can use the extracted date, and a pass's date replaces
  // it.
  await storePassDates(transaction, documentId);
  await storeMissingMatrices(transaction, documentId);
  await storeSuggestedTitle(transaction, documentId);
}
