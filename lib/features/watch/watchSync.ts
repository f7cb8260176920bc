import type { Dependencies } from '@/lib/features/runtime/dependencies';
import type { Worker } from '@/lib/features/runtime/worker';

export type WatchSync = Worker;

export function createWatchSync(_dependencies: Dependencies<'database'>): WatchSync {
  return { async start() {}, async stop() {} };
}
