import type { Transaction } from '@/lib/database/database';
import { writeDetails } from '@/lib/features/details/detailRows';
import { extractDetails } from '@/lib/features/extraction/extractDetails';

/** Reads the date, amount and expiry of `documentId`, and stores those that are not manual. */
export async function storeDetails(
  transaction: Transaction,
  documentId: string,
  regionCode: string | null,
): Promise<void> {
  const details = await extractDetails(transaction, documentId, regionCode);
  if (details) await writeDetails(transaction, documentId, details);
}
