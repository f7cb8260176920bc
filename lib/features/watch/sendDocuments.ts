import type { SyncQuality } from '@/lib/features/settings/settings';
import type { Dependencies } from '@/lib/foundation/dependencies';

import { createSendRequest, isSelectionEmpty, resolveSelection } from './selection';
import { estimatePayloadBytes } from './sizeEstimate';
import { getSyncOptions, isFindingCodes, type SyncOptions } from './syncOptions';
import { findBudgetError } from './watchBudget';
import type { BudgetError } from './watchItem';
import type { ItemRequest, WatchSync } from './watchSync';

export const MAX_SENT_DOCUMENT_COUNT = 200;

type SendDependencies = Dependencies<'database'> & {
  watchSync: Pick<WatchSync, 'sendItems'>;
};

/** Only `queued` and `awaitingCodes` create an item. */
export type SendOutcome =
  | 'queued'
  | 'awaitingCodes'
  | 'hasItem'
  // The document is too long for a default selection, and has no ticket, or none that is found yet.
  | 'needsSelection'
  | 'stillScanning'
  | BudgetError;

export interface SendResult {
  documentId: string;
  title: string;
  outcome: SendOutcome;
}

interface SendPlan {
  outcome: SendOutcome;
  itemRequest?: ItemRequest;
}

/** `plannedByteCount` is the size of the items that precede this one and are not stored yet. */
function planDefaultSelection(
  options: SyncOptions,
  quality: SyncQuality,
  plannedByteCount: number,
): SendPlan {
  if (options.item) return { outcome: 'hasItem' };
  const selection = resolveSelection(options, quality, {});
  const isScanning = isFindingCodes(options);
  if (isSelectionEmpty(selection)) {
    return { outcome: isScanning ? 'stillScanning' : 'needsSelection' };
  }

  const estimatedByteCount = estimatePayloadBytes(options, selection);
  const otherItemsByteCount = options.otherItemsByteCount + plannedByteCount;
  const budgetError = findBudgetError(estimatedByteCount, otherItemsByteCount);
  if (budgetError) return { outcome: budgetError };
  const request = createSendRequest(options, selection, isScanning);
  return {
    outcome: isScanning ? 'awaitingCodes' : 'queued',
    itemRequest: { documentId: options.libraryDocument.id, request, estimatedByteCount },
  };
}

/**
 * Sends each of `documentIds` with its default selection, or none if it rejects. A document that has
 * an item keeps that item's selection. A deleted document has no result.
 */
export async function sendDocuments(
  { database, watchSync }: SendDependencies,
  documentIds: readonly string[],
  quality: SyncQuality,
): Promise<SendResult[]> {
  const results: SendResult[] = [];
  const itemRequests: ItemRequest[] = [];
  await database.runTransaction(async (transaction) => {
    let plannedByteCount = 0;
    for (const documentId of documentIds) {
      const options = await getSyncOptions(transaction, documentId);
      if (!options) continue;
      const { outcome, itemRequest } = planDefaultSelection(options, quality, plannedByteCount);
      results.push({ documentId, title: options.libraryDocument.title, outcome });
      if (!itemRequest) continue;
      itemRequests.push(itemRequest);
      plannedByteCount += itemRequest.estimatedByteCount;
    }
  });
  await watchSync.sendItems(itemRequests);
  return results;
}
