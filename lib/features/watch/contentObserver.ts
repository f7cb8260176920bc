import { Mutex } from 'async-mutex';

import type { SqlReader, Transaction } from '@/lib/database/database';
import { queryIds } from '@/lib/database/queryIds';
import {
  getRecognitionSummary,
  isOutstanding,
  isRecognizing,
} from '@/lib/features/recognition/recognitionStatus';
import type { BackgroundTasks } from '@/lib/foundation/async/backgroundTasks';
import type { Dependencies } from '@/lib/foundation/dependencies';
import type { LibraryEventMap } from '@/lib/foundation/libraryEvents';

import { createContentEvent } from './contentHash';
import type { SyncEvent } from './syncState';
import type { SyncStore } from './syncStore';
import { refreshWatchContent } from './watchContent';
import { getWatchItem } from './watchItemRows';

/** While its pages' text keeps changing, an item is sent again at most once in this interval. */
export const RECOGNITION_RESYNC_INTERVAL_MS = 60_000;

/** Lists those of `documentIds` that have an item. The default is every document. */
function listSyncedDocumentIds(
  reader: SqlReader,
  documentIds?: readonly string[],
): Promise<string[]> {
  const sql = 'SELECT document_id AS id FROM watch_items';
  if (!documentIds) return queryIds(reader, sql);
  return queryIds(reader, `${sql} WHERE document_id IN (SELECT value FROM json_each(?))`, [
    JSON.stringify(documentIds),
  ]);
}

/**
 * Returns null if the fingerprint of `documentId` is unchanged, which saves most checks a dispatch.
 */
async function findContentChange(
  transaction: Transaction,
  documentId: string,
): Promise<SyncEvent | null> {
  const content = await refreshWatchContent(transaction, documentId);
  if (!content) return null;
  const event = createContentEvent(content);
  const matchingRows = await transaction.query(
    'SELECT 1 FROM watch_items WHERE id = ? AND fingerprint = ?',
    [event.itemId, event.fingerprint],
  );
  return matchingRows.length === 0 ? event : null;
}

/**
 * Reports changed content to `store`: now, after a change to its document, and when the app
 * returns to the foreground, in case a full disk lost a report. Returns the unsubscribe function.
 */
export function observeContent(
  {
    database,
    events,
    clock,
    appLifecycle,
  }: Dependencies<'database' | 'events' | 'clock' | 'appLifecycle'>,
  store: SyncStore,
  tasks: BackgroundTasks,
): () => void {
  const timerCancelsByDocumentId = new Map<string, () => void>();
  /** The documents that were checked at the end of their recognition, and not edited since. */
  const recognizedDocumentIds = new Set<string>();
  // Keeps a page's recognition and the analysis that follows it in order.
  const resultMutex = new Mutex();
  let isObserving = true;

  async function checkDocument(documentId: string): Promise<void> {
    timerCancelsByDocumentId.get(documentId)?.();
    timerCancelsByDocumentId.delete(documentId);
    const event = await database.runTransaction((transaction) =>
      findContentChange(transaction, documentId),
    );
    if (event) await store.dispatch(event);
  }

  async function checkDocuments(documentIds?: readonly string[]): Promise<void> {
    for (const documentId of await listSyncedDocumentIds(database, documentIds)) {
      if (isObserving) await checkDocument(documentId);
    }
  }

  /**
   * Skips those of `documentIds` that have a scheduled check, since each recognized page changes
   * the details.
   */
  function checkAnalyzedDocuments(documentIds: readonly string[]): Promise<void> {
    return checkDocuments(documentIds.filter((id) => !timerCancelsByDocumentId.has(id)));
  }

  async function checkRecognizedDocument(documentId: string): Promise<void> {
    const item = await getWatchItem(database, documentId);
    if (!item) return;
    const summary = await getRecognitionSummary(database, documentId);
    const hasRecognitionEnded = !isRecognizing(summary) && !recognizedDocumentIds.has(documentId);
    const hasWaitEnded = item.isAwaitingCodes && !isOutstanding(summary.codeScanStatus);
    if (hasRecognitionEnded) recognizedDocumentIds.add(documentId);
    if (hasRecognitionEnded || hasWaitEnded) return checkDocument(documentId);

    if (!isObserving || timerCancelsByDocumentId.has(documentId)) return;
    const cancelTimer = clock.schedule(
      () => tasks.add(checkDocument(documentId)),
      RECOGNITION_RESYNC_INTERVAL_MS,
    );
    timerCancelsByDocumentId.set(documentId, cancelTimer);
  }

  const handleDocumentsChanged = ({ documentIds }: LibraryEventMap['documentsChanged']): void => {
    documentIds.forEach((documentId) => recognizedDocumentIds.delete(documentId));
    tasks.add(checkDocuments(documentIds));
  };
  const handleRecognitionChanged = ({ documentId }: LibraryEventMap['recognitionChanged']): void =>
    tasks.add(resultMutex.runExclusive(() => checkRecognizedDocument(documentId)));
  const handleRecognitionRetried = ({ documentId }: LibraryEventMap['recognitionRetried']): void =>
    handleDocumentsChanged({ documentIds: [documentId] });
  const handleDetailsChanged = ({
    documentIds,
    source,
  }: LibraryEventMap['detailsChanged']): void => {
    if (source === 'user') tasks.add(checkDocuments(documentIds));
    else tasks.add(resultMutex.runExclusive(() => checkAnalyzedDocuments(documentIds)));
  };

  events.on('documentsChanged', handleDocumentsChanged);
  events.on('recognitionChanged', handleRecognitionChanged);
  events.on('recognitionRetried', handleRecognitionRetried);
  events.on('detailsChanged', handleDetailsChanged);
  const unsubscribeFromLifecycle = appLifecycle.subscribe((state) => {
    if (state === 'active') tasks.add(checkDocuments());
  });
  tasks.add(checkDocuments());

  return () => {
    isObserving = false;
    events.off('documentsChanged', handleDocumentsChanged);
    events.off('recognitionChanged', handleRecognitionChanged);
    events.off('recognitionRetried', handleRecognitionRetried);
    events.off('detailsChanged', handleDetailsChanged);
    unsubscribeFromLifecycle();
    timerCancelsByDocumentId.forEach((cancelTimer) => cancelTimer());
  };
}
