import type { Dependencies } from '@/lib/foundation/dependencies';
import { logError } from '@/lib/services/logger';

import type { Worker } from './worker';
import { yieldToEventLoop } from './yieldToEventLoop';

export const RETRY_DELAY_MS = 30_000;

export interface BackgroundLoop extends Worker {
  /** Ends the current pass after its current step, and starts a new pass. */
  requestPass(): void;
  waitUntilIdle(): Promise<void>;
}

/**
 * Yields to the event loop, then resolves to false if the pass must end. Await it before each step.
 */
export type ShouldContinue = () => Promise<boolean>;

/**
 * Runs `runPass`, one call at a time. A rejection is logged as `operation`, and the pass runs again
 * on the next request or after `RETRY_DELAY_MS`.
 */
export function createBackgroundLoop(
  { clock, logger }: Dependencies<'clock' | 'logger'>,
  operation: string,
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
      await runPass(shouldContinue).catch((error) => {
        logError(logger, operation, error);
        cancelRetry = clock.schedule(requestPass, RETRY_DELAY_MS);
      });
    } while (isStarted && isPassRequested);
    activeRun = null;
  }

  function requestPass(): void {
    if (!isStarted) return;
    isPassRequested = true;
    activeRun ??= runRequestedPasses();
  }

  return {
    requestPass,
    async start() {
      isStarted = true;
      requestPass();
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
