import { logError, type Logger } from '@/lib/services/logger';

export interface BackgroundTasks {
  /** Tracks `task` and logs its rejection. */
  add(task: Promise<unknown>): void;
  /** Resolves when every task has settled, including tasks that are added during the wait. */
  waitUntilIdle(): Promise<void>;
}

/** A task that rejects is logged as `operation`. */
export function createBackgroundTasks(logger: Logger, operation: string): BackgroundTasks {
  const tasks = new Set<Promise<unknown>>();
  return {
    add(task) {
      const trackedTask: Promise<unknown> = task
        .catch((error) => logError(logger, operation, error))
        .finally(() => tasks.delete(trackedTask));
      tasks.add(trackedTask);
    },
    async waitUntilIdle() {
      while (tasks.size > 0) await Promise.all(tasks);
    },
  };
}
