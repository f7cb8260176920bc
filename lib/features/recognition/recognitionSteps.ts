import type { Database, SqlReader, Transaction } from '@/lib/database/database';
import { queryIds } from '@/lib/database/queryIds';
import type { Page, RecognitionStatus } from '@/lib/features/pages/page';
import { getEditKey } from '@/lib/features/pages/pageGeometry';
import { getPage } from '@/lib/features/pages/pageRows';

export type RecognitionStep = 'codeScan' | 'ocr';

export const STATUS_COLUMNS: Record<RecognitionStep, string> = {
  codeScan: 'code_scan_status',
  ocr: 'ocr_status',
};

// Codes come first: sending a ticket to the watch waits for them.
const STEP_ORDER: readonly RecognitionStep[] = ['codeScan', 'ocr'];

export type RecognizedText = Pick<Page, 'ocrText' | 'ocrLanguage'>;

export interface PageStep {
  page: Page;
  step: RecognitionStep;
}

/**
 * Repeats the condition of the step's partial index, so that SQLite uses it. A step that is still
 * `running` when the queue looks for work was interrupted.
 */
function getOutstandingCondition(step: RecognitionStep): string {
  return `${STATUS_COLUMNS[step]} IN ('pending', 'running')`;
}

/** Lists the shortest documents first, so that a ticket does not wait for a manual. */
export function listOutstandingDocumentIds(reader: SqlReader): Promise<string[]> {
  return queryIds(
    reader,
    `SELECT id FROM documents WHERE id IN (
       SELECT document_id FROM pages WHERE ${getOutstandingCondition('codeScan')}
       UNION ALL
       SELECT document_id FROM pages WHERE ${getOutstandingCondition('ocr')}
     ) ORDER BY page_count, updated_at DESC`,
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
  step: RecognitionStep;
}

export function listRunningSteps(reader: SqlReader): Promise<RunningStep[]> {
  const selects = STEP_ORDER.map(
    (step) =>
      `SELECT document_id AS documentId, id AS pageId, '${step}' AS step FROM pages
       WHERE ${getOutstandingCondition(step)} AND ${STATUS_COLUMNS[step]} = 'running'`,
  );
  return reader.query<RunningStep>(selects.join(' UNION ALL '));
}

export async function setStepStatus(
  transaction: Transaction,
  pageId: string,
  step: RecognitionStep,
  status: RecognitionStatus,
): Promise<void> {
  await transaction.run(`UPDATE pages SET ${STATUS_COLUMNS[step]} = ? WHERE id = ?`, [
    status,
    pageId,
  ]);
}

/** Marks the document's next outstanding step as running. Returns null if there is none. */
export function claimNextStep(database: Database, documentId: string): Promise<PageStep | null> {
  return database.runTransaction(async (transaction) => {
    for (const step of STEP_ORDER) {
      const [row] = await transaction.query<{ id: string }>(
        `SELECT id FROM pages WHERE document_id = ? AND ${getOutstandingCondition(step)}
         ORDER BY order_index LIMIT 1`,
        [documentId],
      );
      const page = row && (await getPage(transaction, row.id));
      if (!page) continue;
      await setStepStatus(transaction, page.id, step, 'running');
      return { page, step };
    }
    return null;
  });
}

/** Returns false if the page was deleted or its pixels changed since the step was claimed. */
export async function isStepCurrent(reader: SqlReader, { page, step }: PageStep): Promise<boolean> {
  const currentPage = await getPage(reader, page.id);
  return (
    currentPage?.[`${step}Status`] === 'running' && getEditKey(currentPage) === getEditKey(page)
  );
}

export async function storePageText(
  transaction: Transaction,
  pageId: string,
  { ocrText, ocrLanguage }: RecognizedText,
): Promise<void> {
  await transaction.run('UPDATE pages SET ocr_text = ?, ocr_language = ? WHERE id = ?', [
    ocrText,
    ocrLanguage,
    pageId,
  ]);
}
