import type { SyncQuality } from '@/lib/features/settings/settings';
import type { Dependencies } from '@/lib/foundation/dependencies';

import { createSendRequest, isSelectionEmpty, resolveSelection } from './selection';
import { estimatePayloadBytes } from './sizeEstimate';
import { getSyncOptions, isFindingCodes, type SyncOptions } from './syncOptions';
import { findBudgetError } from './watchBudget';
import type { BudgetError } from './watchItem';
import type { WatchSync } from './watchSync';

export const MAX_SENT_DOCUMENT_COUNT = 200;

type SendDependencies = Dependencies<'database'> & {
  watchSync: Pick<WatchSync, 'deferTransfers' | 'sendItem'>;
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

async function sendDefaultSelection(
  { watchSync }: SendDependencies,
  options: SyncOptions,
  quality: SyncQuality,
): Promise<SendOutcome> {
  if (options.item) return 'hasItem';
  const selection = resolveSelection(options, quality, {});
  const isScanning = isFindingCodes(options);
  if (isSelectionEmpty(selection)) return isScanning ? 'stillScanning' : 'needsSelection';

  const byteCount = estimatePayloadBytes(options, selection);
  const budgetError = findBudgetError(byteCount, options.otherItemsByteCount);
  if (budgetError) return budgetError;
  const request = createSendRequest(options, selection, isScanning);
  await watchSync.sendItem(options.libraryDocument.id, request, byteCount);
  return isScanning ? 'awaitingCodes' : 'queued';
}

/**
 * Sends each of `documentIds` with its default selection. A document that has an item keeps that
 * item's selection, so a call that rejects can be repeated. A deleted document has no result.
 */
export function sendDocuments(
  dependencies: SendDependencies,
  documentIds: readonly string[],
  quality: SyncQuality,
): Promise<SendResult[]> {
  return dependencies.watchSync.deferTransfers(async () => {
    const results: SendResult[] = [];
    for (const documentId of documentIds) {
      const options = await dependencies.database.runTransaction((transaction) =>
        getSyncOptions(transaction, documentId),
      );
      if (!options) continue;
      const outcome = await sendDefaultSelection(dependencies, options, quality);
      results.push({ documentId, title: options.libraryDocument.title, outcome });
    }
    return results;
  });
}
