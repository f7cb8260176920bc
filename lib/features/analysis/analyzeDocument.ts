import type { Transaction } from '@/lib/database/database';
import { storeMissingMatrices } from '@/lib/features/codes/storedMatrices';
import { storeSuggestedTitle } from '@/lib/features/titles/suggestTitle';

import { storeDetails } from './storeDetails';

/** Stores what the text and codes of the document say about it. `regionCode` is the phone's. */
export async function analyzeDocument(
  transaction: Transaction,
  documentId: string,
  regionCode: string | null,
): Promise<void> {
  await storeDetails(transaction, documentId, { regionCode, passDate: null });
  await storeMissingMatrices(transaction, documentId);
  await storeSuggestedTitle(transaction, documentId);
}
