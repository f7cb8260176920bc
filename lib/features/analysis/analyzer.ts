import type { SqlReader, Transaction } from '@/lib/database/database';
import { queryIds } from '@/lib/database/queryIds';
import {
  createBackgroundLoop,
  type BackgroundLoop,
  type ShouldContinue,
} from '@/lib/foundation/async/backgroundLoop';
import type { Dependencies } from '@/lib/foundation/dependencies';
import { isStorageFullError } from '@/lib/foundation/errors/storageFull';
import { logError } from '@/lib/services/logger';

import { analyzeDocument } from './analyzeDocument';

// Each batch refetches the Library's list once.
const BATCH_DOCUMENT_COUNT = 20;

type AnalyzerDependencies = Dependencies<'clock' | 'database' | 'events' | 'locale' | 'logger'>;

/** Lists queued documents, newest first, except those that are deleted or being recognized. */
function listReadyDocumentIds(reader: SqlReader): Promise<string[]> {
  return queryIds(
    reader,
    `SELECT documents.id FROM unanalyzed_documents AS queue
     CROSS JOIN documents ON documents.id = queue.document_id
     WHERE deleted_at IS NULL AND NOT EXISTS (
       SELECT 1 FROM pages WHERE pages.document_id = documents.id
         AND (ocr_status IN ('pending', 'running') OR code_scan_status IN ('pending', 'running')))
     ORDER BY queue.row_id DESC LIMIT ${BATCH_DOCUMENT_COUNT}`,
  );
}

async function dequeueDocument(transaction: Transaction, documentId: string): Promise<void> {
  await transaction.run('DELETE FROM unanalyzed_documents WHERE document_id = ?', [documentId]);
}

/**
 * Dequeues `documentId` even if its analysis throws, unless storage is full, so it blocks no other.
 */
async function analyzeQueuedDocument(
  { database, locale, logger }: AnalyzerDependencies,
  documentId: string,
): Promise<void> {
  try {
    await database.runTransaction(async (transaction) => {
      await analyzeDocument(transaction, documentId, locale.getRegionCode());
      await dequeueDocument(transaction, documentId);
    });
  } catch (error) {
    if (isStorageFullError(error)) throw error;
    logError(logger, 'analyzeDocument', error);
    await database.runTransaction((transaction) => dequeueDocument(transaction, documentId));
  }
}

/** Analyzes the documents that triggers have queued, until `shouldContinue` resolves to false. */
export async function analyzeQueuedDocuments(
  dependencies: AnalyzerDependencies,
  shouldContinue: ShouldContinue,
): Promise<void> {
  const { database, events } = dependencies;
  while (true) {
    const readyIds = await listReadyDocumentIds(database);
    const analyzedIds: string[] = [];
    try {
      for (const documentId of readyIds) {
        if (!(await shouldContinue())) return;
        await analyzeQueuedDocument(dependencies, documentId);
        analyzedIds.push(documentId);
      }
    } finally {
      if (analyzedIds.length > 0) {
        events.emit('detailsChanged', { documentIds: analyzedIds, source: 'analyzer' });
      }
    }
    if (readyIds.length < BATCH_DOCUMENT_COUNT) return;
  }
}

export function createAnalyzer(dependencies: AnalyzerDependencies): BackgroundLoop {
  const loop = createBackgroundLoop(dependencies, 'analyzeQueuedDocuments', (shouldContinue) =>
    analyzeQueuedDocuments(dependencies, shouldContinue),
  );
  dependencies.events.on('documentsChanged', loop.requestPass);
  dependencies.events.on('detailsChanged', loop.requestPass);
  dependencies.events.on('recognitionChanged', loop.requestPass);
  return loop;
}
