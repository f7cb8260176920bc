import type { SqlReader } from '@/lib/database/database';
import type { RecognitionStatus } from '@/lib/features/pages/page';
import type { Dependencies } from '@/lib/foundation/dependencies';

import { STATUS_COLUMNS, type RecognitionStep } from './recognitionSteps';

export interface RecognitionSummary {
  ocrStatus: RecognitionStatus;
  codeScanStatus: RecognitionStatus;
  pageCount: number;
  /** The pages whose step is done or has failed. */
  ocrFinishedPageCount: number;
  codeScanFinishedPageCount: number;
  ocrFailedPageCount: number;
  codeScanFailedPageCount: number;
}

interface StatusGroup extends Record<RecognitionStep, RecognitionStatus> {
  pageCount: number;
}

interface StepSummary {
  status: RecognitionStatus;
  finishedPageCount: number;
  failedPageCount: number;
}

export function isOutstanding(status: RecognitionStatus | undefined): boolean {
  return status === 'pending' || status === 'running';
}

export function isRecognizing({ ocrStatus, codeScanStatus }: RecognitionSummary): boolean {
  return isOutstanding(ocrStatus) || isOutstanding(codeScanStatus);
}

function countPages(groups: readonly StatusGroup[]): number {
  return groups.reduce((sum, group) => sum + group.pageCount, 0);
}

function summarizeStep(groups: readonly StatusGroup[], step: RecognitionStep): StepSummary {
  const countStatus = (status: RecognitionStatus): number =>
    countPages(groups.filter((group) => group[step] === status));
  const failedPageCount = countStatus('failed');
  const finishedPageCount = countStatus('done') + failedPageCount;
  const pageCount = countPages(groups);

  let status: RecognitionStatus = 'running';
  if (finishedPageCount === pageCount) status = failedPageCount > 0 ? 'failed' : 'done';
  else if (countStatus('pending') === pageCount) status = 'pending';
  return { status, finishedPageCount, failedPageCount };
}

/** A step of `documentId` is `failed` once every page is finished and at least one has failed. */
export async function getRecognitionSummary(
  reader: SqlReader,
  documentId: string,
): Promise<RecognitionSummary> {
  const groups = await reader.query<StatusGroup>(
    `SELECT code_scan_status AS codeScan, ocr_status AS ocr, count(*) AS pageCount
     FROM pages WHERE document_id = ? GROUP BY code_scan_status, ocr_status`,
    [documentId],
  );
  const ocr = summarizeStep(groups, 'ocr');
  const codeScan = summarizeStep(groups, 'codeScan');
  return {
    ocrStatus: ocr.status,
    codeScanStatus: codeScan.status,
    pageCount: countPages(groups),
    ocrFinishedPageCount: ocr.finishedPageCount,
    codeScanFinishedPageCount: codeScan.finishedPageCount,
    ocrFailedPageCount: ocr.failedPageCount,
    codeScanFailedPageCount: codeScan.failedPageCount,
  };
}

/** Resets the failed steps of `documentId` to `pending`. Other pages keep their results. */
export async function retryRecognition(
  { database, events }: Dependencies<'database' | 'events'>,
  documentId: string,
): Promise<void> {
  const pageIds = await database.runTransaction(async (transaction) => {
    const retriedPageIds = new Set<string>();
    for (const column of Object.values(STATUS_COLUMNS)) {
      const rows = await transaction.query<{ id: string }>(
        `UPDATE pages SET ${column} = 'pending' WHERE document_id = ? AND ${column} = 'failed'
         RETURNING id`,
        [documentId],
      );
      for (const { id } of rows) retriedPageIds.add(id);
    }
    return retriedPageIds;
  });
  for (const pageId of pageIds) events.emit('recognitionChanged', { documentId, pageId });
  events.emit('recognitionRetried', { documentId });
}
