import { createBackgroundLoop, type ShouldContinue } from '@/lib/foundation/async/backgroundLoop';
import type { Worker } from '@/lib/foundation/async/worker';
import type { Dependencies } from '@/lib/foundation/dependencies';
import { isStorageFullError } from '@/lib/foundation/errors/storageFull';
import { logError } from '@/lib/services/logger';

import { failRepeatedlyInterruptedSteps } from './crashGuard';
import {
  BACKGROUND,
  claimNextStep,
  FOREGROUND,
  listOutstandingDocumentIds,
  listOutstandingPdfPageIds,
  type PageStep,
  type Priority,
} from './recognitionSteps';
import { failStep, runStep, storeEmbeddedText, type StepDependencies } from './runStep';

type QueueDependencies = StepDependencies & Dependencies<'appLifecycle' | 'clock' | 'logger'>;

export interface RecognitionQueue extends Worker {
  /** Resolves when the queue has no step left that it can run now, background steps included. */
  waitUntilIdle(): Promise<void>;
}

/**
 * Runs the steps whose status in the database is outstanding, so it resumes after an interruption.
 * One image step can take seconds, so embedded text, foreground steps and background steps each
 * have a loop.
 */
export function createRecognitionQueue(dependencies: QueueDependencies): RecognitionQueue {
  const { appLifecycle, database, events, logger } = dependencies;
  let isAppInactive = false;
  let deactivationCount = 0;
  let isFirstPass = true;

  async function runOrFailStep(pageStep: PageStep, priority: Priority): Promise<void> {
    const wasAppInactive = isAppInactive;
    const previousDeactivationCount = deactivationCount;
    try {
      await runStep(dependencies, pageStep);
    } catch (error) {
      // iOS can abort the work of an app in the background. That step stays outstanding.
      if (wasAppInactive || deactivationCount > previousDeactivationCount) throw error;
      // No screen offers Retry for a background step.
      if (priority === BACKGROUND && isStorageFullError(error)) throw error;
      logError(logger, pageStep.step, error);
      await failStep(dependencies, pageStep);
    }
  }

  async function runSteps(priority: Priority, shouldContinue: ShouldContinue): Promise<void> {
    for (const documentId of await listOutstandingDocumentIds(database, priority)) {
      while (true) {
        if (!(await shouldContinue())) return;
        const pageStep = await claimNextStep(database, documentId, priority);
        if (!pageStep) break;
        await runOrFailStep(pageStep, priority);
      }
    }
  }

  async function storeEmbeddedTexts(shouldContinue: ShouldContinue): Promise<void> {
    for (const pageId of await listOutstandingPdfPageIds(database)) {
      if (!(await shouldContinue())) return;
      await storeEmbeddedText(dependencies, pageId);
    }
  }

  async function runForegroundSteps(shouldContinue: ShouldContinue): Promise<void> {
    if (isFirstPass) {
      isFirstPass = false;
      for (const { documentId, pageId } of await failRepeatedlyInterruptedSteps(database)) {
        events.emit('recognitionChanged', { documentId, pageId });
      }
    }
    await runSteps(FOREGROUND, shouldContinue);
    backgroundLoop.requestPass();
  }

  async function waitForForeground(): Promise<void> {
    await Promise.all(foregroundLoops.map((loop) => loop.waitUntilIdle()));
  }

  async function runBackgroundSteps(shouldContinue: ShouldContinue): Promise<void> {
    await waitForForeground();
    await runSteps(BACKGROUND, () => waitForForeground().then(shouldContinue));
  }

  const foregroundLoops = [
    createBackgroundLoop(dependencies, 'storeEmbeddedTexts', storeEmbeddedTexts),
    createBackgroundLoop(dependencies, 'runForegroundSteps', runForegroundSteps),
  ];
  const backgroundLoop = createBackgroundLoop(
    dependencies,
    'runBackgroundSteps',
    runBackgroundSteps,
  );
  const loops = [...foregroundLoops, backgroundLoop];
  const restartForegroundLoops = (): void => foregroundLoops.forEach((loop) => loop.requestPass());
  let unsubscribeFromLifecycle: (() => void) | null = null;

  events.on('documentsChanged', restartForegroundLoops);
  events.on('recognitionRetried', restartForegroundLoops);

  return {
    async start() {
      isAppInactive = false;
      unsubscribeFromLifecycle ??= appLifecycle.subscribe((state) => {
        isAppInactive = state === 'background';
        if (isAppInactive) deactivationCount++;
        if (state === 'active') restartForegroundLoops();
      });
      await Promise.all(loops.map((loop) => loop.start()));
    },
    async stop() {
      unsubscribeFromLifecycle?.();
      unsubscribeFromLifecycle = null;
      await Promise.all(loops.map((loop) => loop.stop()));
    },
    async waitUntilIdle() {
      await waitForForeground();
      await backgroundLoop.waitUntilIdle();
    },
  };
}
