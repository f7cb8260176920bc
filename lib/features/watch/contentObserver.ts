import type { SqlReader } from '@/lib/database/database';
import { queryIds } from '@/lib/database/queryIds';
import { getRecognitionSummary, isRecognizing } from '@/lib/features/recognition/recognitionStatus';
import type { BackgroundTasks } from '@/lib/foundation/async/backgroundTasks';
import type { Dependencies } from '@/lib/foundation/dependencies';
import type { LibraryEventMap } from '@/lib/foundation/libraryEvents';

import type { SyncEvent } from './syncState';
import type { SyncStore } from './syncStore';
import { getFingerprint, readWatchContent } from './watchContent';

/** While a document is being recognized, its item is sent again at most once in this interval. */
export const RECOGNITION_RESYNC_INTERVAL_MS = 60_000;

function listSyncedDocumentIds(reader: SqlReader): Promise<string[]> {
  return queryIds(reader, 'SELECT document_id AS id FROM watch_items');
}

/** Compares here, because a dispatch reads every item and most checks find no change. */
async function findContentChange(reader: SqlReader, documentId: string): Promise<SyncEvent | null> {
  const content = await readWatchContent(reader, documentId);
  if (!content) return null;
  const { itemId } = content;
  const fingerprint = getFingerprint(content);
  const matchingRows = await reader.query(
    'SELECT 1 FROM watch_items WHERE id = ? AND fingerprint = ?',
    [itemId, fingerprint],
  );
  return matchingRows.length === 0 ? { type: 'contentRead', itemId, fingerprint } : null;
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
    for (const documentId of await listSyncedDocumentIds(database)) {
      const isAffected = documentIds?.includes(documentId) ?? true;
      if (isAffected && isObserving) await checkDocument(documentId);
    }
  }

  async function checkRecognizedDocument(documentId: string): Promise<void> {
    if (!(await listSyncedDocumentIds(database)).includes(documentId)) return;
    const summary = await getRecognitionSummary(database, documentId);
    if (!isRecognizing(summary)) return checkDocument(documentId);
    if (!isObserving || timerCancelsByDocumentId.has(documentId)) return;
    const cancelTimer = clock.schedule(
      () => tasks.add(checkDocument(documentId)),
      RECOGNITION_RESYNC_INTERVAL_MS,
    );
    timerCancelsByDocumentId.set(documentId, cancelTimer);
  }

  const handleDocumentsChanged = ({ documentIds }: LibraryEventMap['documentsChanged']): void =>
    tasks.add(checkDocuments(documentIds));
  const handleRecognitionChanged = ({ documentId }: LibraryEventMap['recognitionChanged']): void =>
    tasks.add(checkRecognizedDocument(documentId));

  events.on('documentsChanged', handleDocumentsChanged);
  events.on('recognitionChanged', handleRecognitionChanged);
  const unsubscribeFromLifecycle = appLifecycle.subscribe((state) => {
    if (state === 'active') tasks.add(checkDocuments());
  });
  tasks.add(checkDocuments());

  return () => {
    isObserving = false;
    events.off('documentsChanged', handleDocumentsChanged);
    events.off('recognitionChanged', handleRecognitionChanged);
    unsubscribeFromLifecycle();
    timerCancelsByDocumentId.forEach((cancelTimer) => cancelTimer());
  };
}
