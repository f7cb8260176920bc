import { Mutex } from 'async-mutex';

import type { UpgradeListener } from '@/lib/database/openDatabase';
import { createAnalyzer } from '@/lib/features/analysis/analyzer';
import { recordLibraryUsage } from '@/lib/features/diagnostics/diagnostics';
import { createEraser } from '@/lib/features/erasure/eraser';
import { createAppLock, type AppLock } from '@/lib/features/lock/appLock';
import { storeLockEnabled } from '@/lib/features/lock/lockSetting';
import {
  createRecognitionQueue,
  type RecognitionQueue,
} from '@/lib/features/recognition/recognitionQueue';
import { recoverLibrary } from '@/lib/features/recovery/recoverLibrary';
import {
  createReminderScheduler,
  type ReminderScheduler,
} from '@/lib/features/reminders/reminderScheduler';
import { deleteAllData, resumeDeleteAllData } from '@/lib/features/reset/deleteAllData';
import { createReindexer } from '@/lib/features/search/staleIndexRows';
import { deleteOrphanedFiles } from '@/lib/features/storage/deleteOrphanedFiles';
import { createTrashExpiry } from '@/lib/features/trash/trashExpiry';
import { createWatchSync, type WatchSync } from '@/lib/features/watch/watchSync';
import type { AllDependencies } from '@/lib/foundation/dependencies';
import { logError } from '@/lib/services/logger';
import type { Services } from '@/lib/services/services';

import { createDependencies } from './createDependencies';
import { wrapSystemScreens } from './systemScreens';

/** The dependencies, plus the long-lived objects that are built on them. */
export interface Runtime extends AllDependencies {
  appLock: AppLock;
  recognitionQueue: RecognitionQueue;
  reminderScheduler: ReminderScheduler;
  watchSync: WatchSync;
  /** Deletes orphaned files, then starts the workers. The app calls it after its first frame. */
  startBackgroundWork(): Promise<void>;
  /** Resolves when the workers have finished their current step. */
  stopBackgroundWork(): Promise<void>;
  deleteAllData(): Promise<void>;
  /** Replaces a damaged database. Resolves with the number of documents that were salvaged. */
  recoverLibrary(): Promise<number>;
}

export async function createRuntime(
  services: Services,
  onUpgradeProgress?: UpgradeListener,
): Promise<Runtime> {
  await resumeDeleteAllData(services);
  const dependencies = await createDependencies(services, onUpgradeProgress);
  const { database, events, storageMutex } = dependencies;
  recordLibraryUsage(dependencies);

  const appLock = await createAppLock(dependencies);
  const recognitionQueue = createRecognitionQueue(dependencies);
  const reminderScheduler = createReminderScheduler(dependencies, appLock);
  const watchSync = createWatchSync(dependencies);
  const eraser = createEraser(dependencies);
  const workers = [
    recognitionQueue,
    createAnalyzer(dependencies),
    reminderScheduler,
    watchSync,
    eraser,
    createTrashExpiry(dependencies),
    createReindexer(dependencies),
  ];
  // A start can be requested while a stop is still waiting for a worker, and the reverse.
  const workerMutex = new Mutex();

  function startBackgroundWork(): Promise<void> {
    return workerMutex.runExclusive(async () => {
      // A failure is only logged, because the next launch repeats the deletion.
      await deleteOrphanedFiles(dependencies).catch((error) =>
        logError(dependencies.logger, 'deleteOrphanedFiles', error),
      );
      await Promise.all(workers.map((worker) => worker.start()));
    });
  }

  function stopBackgroundWork(): Promise<void> {
    return workerMutex.runExclusive(async () => {
      await Promise.all(workers.map((worker) => worker.stop()));
    });
  }

  /** Runs `replaceFiles` while nothing else uses the database or the files. */
  async function replaceDatabase<Result>(replaceFiles: () => Promise<Result>): Promise<Result> {
    await stopBackgroundWork();
    try {
      return await storageMutex.runExclusive(() => database.runExclusive(replaceFiles));
    } finally {
      await startBackgroundWork();
    }
  }

  return {
    ...dependencies,
    ...wrapSystemScreens(dependencies, appLock, eraser),
    appLock,
    recognitionQueue,
    reminderScheduler,
    watchSync,
    startBackgroundWork,
    stopBackgroundWork,
    deleteAllData: () =>
      replaceDatabase(() =>
        deleteAllData(services, () => events.emit('databaseReplaced', { cause: 'deletion' })),
      ),
    async recoverLibrary() {
      const documentCount = await replaceDatabase(async () => {
        const salvagedCount = await recoverLibrary(services);
        // Emitted while the mutexes are held: a queued write would otherwise store a draft of the
        // previous database.
        events.emit('databaseReplaced', { cause: 'recovery' });
        return salvagedCount;
      });
      // The recovery can have lost the row of the lock flag.
      if (appLock.getState().isEnabled) await storeLockEnabled(dependencies, true);
      return documentCount;
    },
  };
}
