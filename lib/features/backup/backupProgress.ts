import { yieldToEventLoop } from '@/lib/foundation/async/yieldToEventLoop';
import { throwIfCancelled } from '@/lib/foundation/errors/cancellation';
import type { Clock } from '@/lib/services/clock';

const MAX_BLOCKING_MS = 40;

export type BackupStep = 'packing' | 'checking' | 'copying' | 'merging';

export interface BackupProgress {
  step: BackupStep;
  /** From 0 to 1, within `step`. */
  fraction: number;
}

export interface BackupOptions {
  signal: AbortSignal;
  onProgress: (progress: BackupProgress) => void;
}

/**
 * Reports progress and yields between units of work. Rejects with `CancellationError` after an
 * abort.
 */
export type ProgressReporter = (step: BackupStep, fraction: number) => Promise<void>;

export function createProgressReporter(
  clock: Clock,
  { signal, onProgress }: BackupOptions,
): ProgressReporter {
  let lastStep: BackupStep | null = null;
  let lastYieldTime = 0;

  return async (step, fraction) => {
    if (step !== lastStep || clock.getTime() - lastYieldTime >= MAX_BLOCKING_MS) {
      onProgress({ step, fraction });
      await yieldToEventLoop(clock);
      lastStep = step;
      lastYieldTime = clock.getTime();
    }
    throwIfCancelled(signal);
  };
}
