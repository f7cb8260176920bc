import type { Page } from '@playwright/test';

/**
 * Defers the callback of each timer of at least `minDelayMs` that `page` sets from now on, until the
 * returned function is called. A test can then act in a transient state on a machine of any speed.
 */
export async function holdTimers(page: Page, minDelayMs: number) {
  const release = await page.evaluateHandle((minHeldDelayMs) => {
    const { setTimeout } = window;
    const { promise: released, resolve } = Promise.withResolvers();
    window.setTimeout = (callback, delayMs, ...parameters) =>
      setTimeout(() => {
        if (delayMs >= minHeldDelayMs) void released.then(() => callback(...parameters));
        else callback(...parameters);
      }, delayMs);
    return resolve;
  }, minDelayMs);
  return () => release.evaluate((resolve) => resolve());
}
