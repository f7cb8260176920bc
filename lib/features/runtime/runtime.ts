import {
  createRecognitionQueue,
  type RecognitionQueue,
} from '@/lib/features/recognition/recognitionQueue';
import { createWatchSync, type WatchSync } from '@/lib/features/watch/watchSync';
import type { Services } from '@/lib/services/services';

import { createDependencies, type AllDependencies } from './dependencies';

/** The dependencies, plus the long-lived workers that are built on them. */
export interface Runtime extends AllDependencies {
  recognitionQueue: RecognitionQueue;
  watchSync: WatchSync;
  /** Starts the workers. The app calls it after its first frame. */
  startBackgroundWork(): Promise<void>;
  /** Resolves when the workers have finished their current step. */
  stopBackgroundWork(): Promise<void>;
}

export async function createRuntime(services: Services): Promise<Runtime> {
  const dependencies = await createDependencies(services);
  const recognitionQueue = createRecognitionQueue(dependencies);
  const watchSync = createWatchSync(dependencies);
  const workers = [recognitionQueue, watchSync];

  return {
    ...dependencies,
    recognitionQueue,
    watchSync,
    async startBackgroundWork() {
      await Promise.all(workers.map((worker) => worker.start()));
    },
    async stopBackgroundWork() {
      await Promise.all(workers.map((worker) => worker.stop()));
    },
  };
}
