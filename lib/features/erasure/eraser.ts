import {
  deleteRecordedFiles,
  type DeletionDependencies,
} from '@/lib/features/storage/fileDeletions';
import { getDatabaseByteCount } from '@/lib/features/storage/storageUsage';
import { createBackgroundLoop, type ShouldContinue } from '@/lib/foundation/async/backgroundLoop';
import type { Worker } from '@/lib/foundation/async/worker';
import type { Dependencies } from '@/lib/foundation/dependencies';

import { eraseDeletedContent, getErasureRequestCount } from './eraseDeletedContent';

// An erasure rewrites the entire database, so the delay that batches deletions grows with its size.
export const MIN_ERASURE_DELAY_MS = 1000;
const DATABASE_BYTES_PER_DELAY_MS = 5000;

/** Processes the deletion records: it deletes files immediately, and erases rows after a delay. */
export interface Eraser extends Worker {
  /**
   * Runs `presentScreen` and postpones erasures until it settles. VACUUM holds a copy of the
   * database in memory, which can make Android kill the app while a picker or the scanner is in the
   * foreground.
   */
  pauseDuring<Result>(presentScreen: () => Promise<Result>): Promise<Result>;
  /** Resolves when no pass is running. An erasure can still be scheduled. */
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
    runScheduledErasure,
  );
  const openScreens = new Set<() => Promise<unknown>>();
  let isErasureScheduled = false;
  let cancelDelay = (): void => {};

  async function runScheduledErasure(shouldContinue: ShouldContinue): Promise<void> {
    if (!isErasureScheduled || openScreens.size > 0) return;
    await eraseDeletedContent(
      database,
      async () => (await shouldContinue()) && openScreens.size === 0,
    );
    isErasureScheduled = false;
    checkLoop.requestPass();
  }

  async function checkDeletions(): Promise<void> {
    await deleteRecordedFiles(dependencies);
    if (isErasureScheduled || (await getErasureRequestCount(database)) === 0) return;
    const delayMs = (await getDatabaseByteCount(database)) / DATABASE_BYTES_PER_DELAY_MS;
    isErasureScheduled = true;
    cancelDelay();
    cancelDelay = clock.schedule(erasureLoop.requestPass, Math.max(MIN_ERASURE_DELAY_MS, delayMs));
  }

  events.on('documentsChanged', checkLoop.requestPass);
  events.on('categoriesChanged', checkLoop.requestPass);
  events.on('recognitionChanged', checkLoop.requestPass);
  events.on('filesDeleted', checkLoop.requestPass);
  appLifecycle.subscribe((state) => {
    // The system suspends timers in the background, which would postpone the erasure until the next
    // foreground.
    if (state === 'background') erasureLoop.requestPass();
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
      // The workers stop when Android destroys the activity, after which its `presentScreen` calls
      // never settle.
      openScreens.clear();
    },
    async pauseDuring(presentScreen) {
      openScreens.add(presentScreen);
      try {
        return await presentScreen();
      } finally {
        openScreens.delete(presentScreen);
        erasureLoop.requestPass();
      }
    },
    async waitUntilIdle() {
      await erasureLoop.waitUntilIdle();
      await checkLoop.waitUntilIdle();
    },
  };
}
