import type { Clock } from '@/lib/services/clock';

/**
 * Resolves in a new macrotask. A loop that awaits only resolved promises blocks input and
 * rendering.
 */
export function yieldToEventLoop(clock: Clock): Promise<void> {
  return new Promise((resolve) => void clock.schedule(resolve, 0));
}
