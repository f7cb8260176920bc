import type { Clock } from '@/lib/services/clock';

/** Lets taps and rendering through. A loop that awaits only resolved promises would block them. */
export function yieldToEventLoop(clock: Clock): Promise<void> {
  return new Promise((resolve) => void clock.schedule(resolve, 0));
}
