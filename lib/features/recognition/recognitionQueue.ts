import type { Dependencies } from '@/lib/features/runtime/dependencies';
import type { Worker } from '@/lib/features/runtime/worker';

export type RecognitionQueue = Worker;

export function createRecognitionQueue(_dependencies: Dependencies<'database'>): RecognitionQueue {
  return { async start() {}, async stop() {} };
}
