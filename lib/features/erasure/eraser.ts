import {
  deleteRecordedFiles,
  type DeletionDependencies,
} from '@/lib/features/storage/fileDeletions';
import { getDatabaseByteCount } from '@/lib/features/storage/storageUsage';
import { createBackgroundLoop } from '@/lib/foundation/async/backgroundLoop';
import type { Worker } from '@/lib/foundation/async/worker';
import type { Dependencies } from '@/lib/foundation/dependencies';

import { eraseDeletedContent, getErasureRequestCount } from './eraseDeletedContent';

// An erasure rewrites the whole database, so a larger one collects deletions for longer first.
export const MIN_ERASURE_DELAY_MS = 1000;
const DATABASE_BYTES_PER_DELAY_MS = 5000;

/** Carries out what deletions have recorded: it deletes files at once, and erases rows soon after. */
export interface Eraser extends Worker {
  /**
   * Runs `presentScreen` and postpones erasures until it settles. VACUUM holds a copy of the database
   * in memory, for which Android would end the app behind a picker or the scanner.
   */
  pauseDuring<Result>(presentScreen: () => Promise<Result>): Promise<Result>;
  /** Resolves when nothing is left to do but wait for the delay. */
  waitUntilIdle(): Promise<void>;
}

export function createEraser(
  dependencies: DeletionDependencies & Dependencies<'appLifecycle' | 'clock'>,
): Eraser {
  const { appLifecycle, clock, database, events } = dependencies;
  const checkLoop = createBackgroundLoop(dependencies, 'checkDeletions', checkDeletions);
  const erasureLoop = createBackgroundLoop(
    dependencies,
    'eraseDeletedContent',
    async (shouldContinue) => {
      if (!isErasureScheduled || openScreens.size > 0) return;
      await eraseDeletedContent(
        database,
        async () => (await shouldContinue()) && openScreens.size === 0,
      );
      isErasureScheduled = false;
      checkLoop.wake();
    },
  );
  let isErasureScheduled = false;
  const openScreens = new Set<() => Promise<unknown>>();
  let cancelDelay = (): void => {};

  async function checkDeletions(): Promise<void> {
    await deleteRecordedFiles(dependencies);
    if (isErasureScheduled || (await getErasureRequestCount(database)) === 0) return;
    const delayMs = (await getDatabaseByteCount(database)) / DATABASE_BYTES_PER_DELAY_MS;
    isErasureScheduled = true;
    cancelDelay();
    cancelDelay = clock.schedule(erasureLoop.wake, Math.max(MIN_ERASURE_DELAY_MS, delayMs));
  }

  events.on('documentsChanged', checkLoop.wake);
  events.on('categoriesChanged', checkLoop.wake);
  events.on('recognitionChanged', checkLoop.wake);
  events.on('filesDeleted', checkLoop.wake);
  appLifecycle.subscribe((state) => {
    // The system suspends timers in the background, so the delay could last until the next visit.
    if (state === 'background') erasureLoop.wake();
  });

  return {
    async start() {
      await erasureLoop.start();
      await checkLoop.start();
    },
    async stop() {
      await Promise.all([checkLoop.stop(), erasureLoop.stop()]);
      cancelDelay();
      isErasureScheduled = false;
      // The workers stop when Android destroys the activity, whose open screens then never settle.
      openScreens.clear();
    },
    async pauseDuring(presentScreen) {
      openScreens.add(presentScreen);
      try {
        return await presentScreen();
      } finally {
        openScreens.delete(presentScreen);
        erasureLoop.wake();
      }
    },
    async waitUntilIdle() {
      await erasureLoop.waitUntilIdle();
      await checkLoop.waitUntilIdle();
    },
  };
}
