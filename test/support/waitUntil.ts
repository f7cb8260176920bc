import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 5;

export async function waitUntil(condition: () => unknown, timeoutMs = 20_000) {
  const deadline = performance.now() + timeoutMs;
  while (!(await condition())) {
    if (performance.now() > deadline) {
      throw new Error(`Condition is still false after ${timeoutMs} ms: ${condition}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
}
