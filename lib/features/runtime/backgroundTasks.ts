export interface BackgroundTasks {
  /** Tracks `task` and drops its rejection. */
  add(task: Promise<unknown>): void;
  /** Resolves when no task is left, including those that other tasks have added meanwhile. */
  waitUntilIdle(): Promise<void>;
}

export function createBackgroundTasks(): BackgroundTasks {
  const tasks = new Set<Promise<unknown>>();
  return {
    add(task) {
      const trackedTask: Promise<unknown> = task
        .catch(() => undefined)
        .finally(() => tasks.delete(trackedTask));
      tasks.add(trackedTask);
    },
    async waitUntilIdle() {
      while (tasks.size > 0) await Promise.all(tasks);
    },
  };
}
