import type { Transaction } from '@/lib/database/database';
import { detectPageCodes } from '@/lib/features/codes/detectPageCodes';
import { storePageCodes } from '@/lib/features/codes/storePageCodes';
import { getPage } from '@/lib/features/pages/pageRows';
import { createBackgroundLoop, type ShouldContinue } from '@/lib/foundation/async/backgroundLoop';
import type { Dependencies } from '@/lib/foundation/dependencies';
import type { Worker } from '@/lib/foundation/async/worker';
import { indexPage } from '@/lib/features/search/searchIndex';

import { failRepeatedlyInterruptedSteps } from './crashGuard';
import { getUsableEmbeddedText } from './embeddedText';
import {
  claimNextStep,
  isStepCurrent,
  listOutstandingDocumentIds,
  listOutstandingPdfPageIds,
  setStepStatus,
  storePageText,
  type PageStep,
} from './recognitionSteps';
import { recognizePageText } from './recognizePageText';

type QueueDependencies = Dependencies<
  | 'appLifecycle'
  | 'clock'
  | 'logger'
  | 'codeDetector'
  | 'database'
  | 'events'
  | 'fileStore'
  | 'idGenerator'
  | 'imageProcessor'
  | 'textRecognizer'
>;

export interface RecognitionQueue extends Worker {
  /** Resolves when the queue has no step left that it can run now. */
  waitUntilIdle(): Promise<void>;
}

/** Commits a step's status with its result, unless the page was edited or deleted meanwhile. */
async function finishStep(
  { database, events }: QueueDependencies,
  pageStep: PageStep,
  status: 'done' | 'failed',
  storeResult?: (transaction: Transaction) => Promise<void>,
): Promise<void> {
  const { page, step } = pageStep;
  const isCommitted = await database.runTransaction(async (transaction) => {
    if (!(await isStepCurrent(transaction, pageStep))) return false;
    await storeResult?.(transaction);
    await setStepStatus(transaction, page.id, step, status);
    await indexPage(transaction, page.id);
    return true;
  });
  if (isCommitted) {
    events.emit('recognitionChanged', { documentId: page.documentId, pageId: page.id });
  }
}

async function runStep(dependencies: QueueDependencies, pageStep: PageStep): Promise<void> {
  const { page, step } = pageStep;
  if (step === 'codeScan') {
    const codes = await detectPageCodes(dependencies, page);
    await finishStep(dependencies, pageStep, 'done', (transaction) =>
      storePageCodes(transaction, dependencies.idGenerator, page, codes),
    );
  } else {
    const pageText = getUsableEmbeddedText(page) ?? (await recognizePageText(dependencies, page));
    await finishStep(dependencies, pageStep, 'done', (transaction) =>
      storePageText(transaction, page.id, pageText),
    );
  }
}

async function storeEmbeddedTexts(
  { database, events }: QueueDependencies,
  shouldContinue: ShouldContinue,
): Promise<void> {
  for (const pageId of await listOutstandingPdfPageIds(database)) {
    if (!(await shouldContinue())) return;
    const documentId = await database.runTransaction(async (transaction) => {
      const page = await getPage(transaction, pageId);
      const pageText = page && getUsableEmbeddedText(page);
      if (!pageText) return null;
      await storePageText(transaction, pageId, pageText);
      await setStepStatus(transaction, pageId, 'ocr', 'done');
      await indexPage(transaction, pageId);
      return page.documentId;
    });
    if (documentId) events.emit('recognitionChanged', { documentId, pageId });
  }
}

/**
 * Works off the page statuses in the database, so it resumes wherever it was interrupted. Embedded
 * PDF text has a loop of its own, because one image step can take seconds.
 */
export function createRecognitionQueue(dependencies: QueueDependencies): RecognitionQueue {
  const { appLifecycle, clock, database, events } = dependencies;
  let isInBackground = false;
  let wasStepInBackground = false;
  let isFirstPass = true;

  async function runImageSteps(shouldContinue: ShouldContinue): Promise<void> {
    if (isFirstPass) {
      isFirstPass = false;
      for (const { documentId, pageId } of await failRepeatedlyInterruptedSteps(database)) {
        events.emit('recognitionChanged', { documentId, pageId });
      }
    }
    for (const documentId of await listOutstandingDocumentIds(database)) {
      while (true) {
        if (!(await shouldContinue())) return;
        const pageStep = await claimNextStep(database, documentId);
        if (!pageStep) break;
        wasStepInBackground = isInBackground;
        try {
          await runStep(dependencies, pageStep);
        } catch (error) {
          // iOS can abort the work of a background app. That step stays outstanding.
          if (wasStepInBackground) throw error;
          await finishStep(dependencies, pageStep, 'failed');
        }
      }
    }
  }

  const loops = [
    createBackgroundLoop(dependencies, 'storeEmbeddedTexts', (shouldContinue) =>
      storeEmbeddedTexts(dependencies, shouldContinue),
    ),
    createBackgroundLoop(dependencies, 'runImageSteps', runImageSteps),
  ];
  const wakeLoops = (): void => loops.forEach((loop) => loop.wake());
  let unsubscribeFromLifecycle: (() => void) | null = null;

  events.on('documentsChanged', wakeLoops);

  return {
    async start() {
      isInBackground = false;
      unsubscribeFromLifecycle ??= appLifecycle.subscribe((state) => {
        isInBackground = state === 'background';
        if (isInBackground) wasStepInBackground = true;
        if (state === 'active') wakeLoops();
      });
      await Promise.all(loops.map((loop) => loop.start()));
    },
    async stop() {
      unsubscribeFromLifecycle?.();
      unsubscribeFromLifecycle = null;
      await Promise.all(loops.map((loop) => loop.stop()));
    },
    async waitUntilIdle() {
      await Promise.all(loops.map((loop) => loop.waitUntilIdle()));
    },
  };
}
