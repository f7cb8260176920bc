import type { Database, SqlReader, Transaction } from '@/lib/database/database';
import { queryIds } from '@/lib/database/queryIds';
import { updateRow } from '@/lib/database/rowWrites';
import type { Page, RecognitionStatus } from '@/lib/features/pages/page';
import { getEditKey } from '@/lib/features/pages/pageGeometry';
import { getPage } from '@/lib/features/pages/pageRows';

import type { RecognizedText } from './recognizePageText';

/** A step whose progress and failure the screens show. */
export type RecognitionStep = 'codeScan' | 'ocr';

/** A background step reprocesses a page that already has a result. */
export type QueueStep = RecognitionStep | 'backgroundCodeScan' | 'backgroundOcr';

export const STATUS_COLUMNS: Record<QueueStep, string> = {
  codeScan: 'code_scan_status',
  ocr: 'ocr_status',
  backgroundCodeScan: 'background_code_scan_status',
  backgroundOcr: 'background_ocr_status',
};

export interface Priority {
  /** The order within a document. Codes come first, because sending to the watch waits for them. */
  steps: readonly QueueStep[];
  documentOrder: string;
}

/** Shortest first, so that a long document does not delay a one-page ticket. */
export const FOREGROUND: Priority = {
  steps: ['codeScan', 'ocr'],
  documentOrder: 'page_count, updated_at DESC',
};

/** Newest first, so that the pages of an upgraded library do not delay a new document. */
export const BACKGROUND: Priority = {
  steps: ['backgroundCodeScan', 'backgroundOcr'],
  documentOrder: 'updated_at DESC',
};

export interface PageStep {
  page: Page;
  step: QueueStep;
}

/**
 * Repeats the condition of the partial index of `step`, so that SQLite uses it. A step that is
 * still `running` when the queue selects work was interrupted.
 */
function getOutstandingCondition(step: QueueStep): string {
  return `${STATUS_COLUMNS[step]} IN ('pending', 'running')`;
}

export function listOutstandingDocumentIds(
  reader: SqlReader,
  { steps, documentOrder }: Priority,
): Promise<string[]> {
  const selects = steps.map(
    (step) => `SELECT document_id FROM pages WHERE ${getOutstandingCondition(step)}`,
  );
  return queryIds(
    reader,
    `SELECT id FROM documents WHERE id IN (${selects.join(' UNION ALL ')})
       AND +deleted_at IS NULL ORDER BY ${documentOrder}`,
  );
}

/** Lists the pages whose text may be available without OCR. */
export function listOutstandingPdfPageIds(reader: SqlReader): Promise<string[]> {
  return queryIds(
    reader,
    `SELECT id FROM pages WHERE ${getOutstandingCondition('ocr')} AND embedded_text <> ''
     ORDER BY document_id, order_index`,
  );
}

export interface RunningStep {
  documentId: string;
  pageId: string;
  step: QueueStep;
}

export function listRunningSteps(reader: SqlReader): Promise<RunningStep[]> {
  const selects = [...FOREGROUND.steps, ...BACKGROUND.steps].map(
    (step) =>
      `SELECT document_id AS documentId, id AS pageId, '${step}' AS step FROM pages
       WHERE ${getOutstandingCondition(step)} AND ${STATUS_COLUMNS[step]} = 'running'`,
  );
  return reader.query<RunningStep>(selects.join(' UNION ALL '));
}

export async function setStepStatuses(
  transaction: Transaction,
  pageId: string,
  statuses: Partial<Record<QueueStep, RecognitionStatus>>,
): Promise<void> {
  const steps = Object.keys(statuses) as QueueStep[];
  await transaction.run(
    `UPDATE pages SET ${steps.map((step) => `${STATUS_COLUMNS[step]} = ?`).join(', ')} WHERE id = ?`,
    [...Object.values(statuses), pageId],
  );
}

/** Marks the first outstanding one of the `steps` of `documentId` as running, or returns null. */
export function claimNextStep(
  database: Database,
  documentId: string,
  { steps }: Priority,
): Promise<PageStep | null> {
  return database.runTransaction(async (transaction) => {
    for (const step of steps) {
      const [row] = await transaction.query<{ id: string }>(
        `SELECT id FROM pages WHERE document_id = ? AND ${getOutstandingCondition(step)}
         ORDER BY order_index LIMIT 1`,
        [documentId],
      );
      const page = row && (await getPage(transaction, row.id));
      if (!page) continue;
      await setStepStatuses(transaction, page.id, { [step]: 'running' });
      return { page, step };
    }
    return null;
  });
}

/** False if `page` was deleted or its pixels changed since `step` was claimed. */
export async function isStepCurrent(reader: SqlReader, { page, step }: PageStep): Promise<boolean> {
  const currentPage = await getPage(reader, page.id);
  return (
    currentPage?.[`${step}Status`] === 'running' && getEditKey(currentPage) === getEditKey(page)
  );
}

export function storePageText(
  transaction: Transaction,
  pageId: string,
  pageText: RecognizedText,
): Promise<void> {
  return updateRow(transaction, 'pages', {
    id: pageId,
    ocr_text: pageText.ocrText,
    ocr_language: pageText.ocrLanguage,
    alternate_text: pageText.alternateText,
    lines_json: JSON.stringify(pageText.lines),
    upright_rotation: pageText.uprightRotation,
  });
}
