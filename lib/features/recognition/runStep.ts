import type { Transaction } from '@/lib/database/database';
import { detectPageCodes } from '@/lib/features/codes/detectPageCodes';
import { mergePageCodes, storePageCodes } from '@/lib/features/codes/storePageCodes';
import { getPage } from '@/lib/features/pages/pageRows';
import { indexPage } from '@/lib/features/search/searchIndex';
import type { Dependencies } from '@/lib/foundation/dependencies';

import { isOutstanding } from './recognitionStatus';
import { isStepCurrent, setStepStatuses, storePageText, type PageStep } from './recognitionSteps';
import { readEmbeddedText, recognizePageText, type RecognizedText } from './recognizePageText';
import type { OcrDependencies } from './recognizeUprightLines';
import { rotateUpright } from './rotateUpright';

export type StepDependencies = OcrDependencies &
  Dependencies<'codeDetector' | 'database' | 'events'>;

/** Commits `storeResult`, unless the page of `pageStep` was edited or deleted in the meantime. */
async function finishStep(
  { database, events }: StepDependencies,
  pageStep: PageStep,
  storeResult: (transaction: Transaction) => Promise<void>,
): Promise<void> {
  const { page } = pageStep;
  const isCommitted = await database.runTransaction(async (transaction) => {
    if (!(await isStepCurrent(transaction, pageStep))) return false;
    await storeResult(transaction);
    await indexPage(transaction, page.id);
    return true;
  });
  if (isCommitted) {
    events.emit('recognitionChanged', { documentId: page.documentId, pageId: page.id });
  }
}

async function storeTextAndQueueOcr(
  transaction: Transaction,
  pageId: string,
  embeddedText: RecognizedText,
): Promise<void> {
  await storePageText(transaction, pageId, embeddedText);
  await setStepStatuses(transaction, pageId, { ocr: 'done', backgroundOcr: 'pending' });
}

/** Stores the embedded text of `pageId`, if it is readable, and queues background OCR. */
export async function storeEmbeddedText(
  { database, events }: StepDependencies,
  pageId: string,
): Promise<void> {
  const documentId = await database.runTransaction(async (transaction) => {
    const page = await getPage(transaction, pageId);
    const embeddedText = page && isOutstanding(page.ocrStatus) && readEmbeddedText(page);
    if (!embeddedText) return null;
    await storeTextAndQueueOcr(transaction, pageId, embeddedText);
    await indexPage(transaction, pageId);
    return page.documentId;
  });
  if (documentId) events.emit('recognitionChanged', { documentId, pageId });
}

/** Runs `pageStep`. A result completes both the foreground and the background step of its kind. */
export async function runStep(dependencies: StepDependencies, pageStep: PageStep): Promise<void> {
  const { page, step } = pageStep;
  if (step === 'codeScan' || step === 'backgroundCodeScan') {
    const codes = await detectPageCodes(dependencies, page);
    // The page is unchanged, so a code that another detector found is still on it.
    const storeCodes = step === 'codeScan' ? storePageCodes : mergePageCodes;
    return finishStep(dependencies, pageStep, async (transaction) => {
      await storeCodes(transaction, dependencies.idGenerator, page, codes);
      await setStepStatuses(transaction, page.id, { codeScan: 'done', backgroundCodeScan: 'done' });
    });
  }

  const embeddedText = step === 'ocr' && readEmbeddedText(page);
  if (embeddedText) {
    return finishStep(dependencies, pageStep, (transaction) =>
      storeTextAndQueueOcr(transaction, page.id, embeddedText),
    );
  }

  const pageText = await recognizePageText(dependencies, page);
  let isRotated = false;
  await finishStep(dependencies, pageStep, async (transaction) => {
    await storePageText(transaction, page.id, pageText);
    await setStepStatuses(transaction, page.id, { ocr: 'done', backgroundOcr: 'done' });
    isRotated = await rotateUpright(transaction, pageStep);
  });
  if (isRotated) dependencies.events.emit('documentsChanged', { documentIds: [page.documentId] });
}

export function failStep(dependencies: StepDependencies, pageStep: PageStep): Promise<void> {
  return finishStep(dependencies, pageStep, (transaction) =>
    setStepStatuses(transaction, pageStep.page.id, { [pageStep.step]: 'failed' }),
  );
}
