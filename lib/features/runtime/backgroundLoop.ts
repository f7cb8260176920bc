import type { Clock } from '@/lib/services/clock';

import type { Worker } from './worker';
import { yieldToEventLoop } from './yieldToEventLoop';

export const RETRY_DELAY_MS = 30_000;

export interface BackgroundLoop extends Worker {
  /** Ends the current pass after its current step, and starts a new pass. */
  wake(): void;
  waitUntilIdle(): Promise<void>;
}

/** Yields to the event loop, then resolves to false if the pass must end. Await it before a step. */
export type ShouldContinue = () => Promise<boolean>;

/** Runs one pass at a time. A pass that rejects runs again on `wake` or after `RETRY_DELAY_MS`. */
export function createBackgroundLoop(
  clock: Clock,
  runPass: (shouldContinue: ShouldContinue) => Promise<void>,
): BackgroundLoop {
  let isStarted = false;
  let isPassRequested = false;
  let activeRun: Promise<void> | null = null;
  let cancelRetry = (): void => {};

  async function shouldContinue(): Promise<boolean> {
    await yieldToEventLoop(clock);
    return isStarted && !isPassRequested;
  }

  async function runRequestedPasses(): Promise<void> {
    do {
      isPassRequested = false;
      cancelRetry();
      await runPass(shouldContinue).catch(() => {
        cancelRetry = clock.schedule(wake, RETRY_DELAY_MS);
      });
    } while (isStarted && isPassRequested);
    activeRun = null;
  }

  function wake(): void {
    if (!isStarted) return;
    isPassRequested = true;
    activeRun ??= runRequestedPasses();
  }

  return {
    wake,
    async start() {
      isStarted = true;
      wake();
    },
    async stop() {
      isStarted = false;
      await activeRun;
      cancelRetry();
    },
    async waitUntilIdle() {
      await activeRun;
    },
  };
}
