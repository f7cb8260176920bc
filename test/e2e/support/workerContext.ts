import { expect, type BrowserContext, type BrowserType, type FullProject } from '@playwright/test';

/** A URL of the preview's origin that does not start the app. */
export const IDLE_URL = '/favicon.svg';

/** Launches Chromium on a temporary profile. Its first tab stays open, for `resetWorkerContext`. */
export async function launchWorkerContext(
  chromium: BrowserType,
  { launchOptions, baseURL, locale, permissions, viewport }: FullProject['use'],
) {
  const options = { ...launchOptions, baseURL, locale, permissions, viewport };
  const context = await chromium.launchPersistentContext('', options);
  await context.pages()[0].goto(IDLE_URL);
  return context;
}

/** Closes the tabs that a test opened in `context`, and deletes all that the app stored. */
export async function resetWorkerContext(context: BrowserContext) {
  const [idlePage, ...testPages] = context.pages();
  await Promise.all(testPages.map((page) => page.close()));
  // The database's worker can write until it has terminated, which releases its lock.
  await expect
    .poll(() => idlePage.evaluate(() => navigator.locks.query()))
    .toEqual({ held: [], pending: [] });

  const session = await context.newCDPSession(idlePage);
  const { origin } = new URL(idlePage.url());
  await session.send('Storage.clearDataForOrigin', { origin, storageTypes: 'all' });
  await session.detach();
}
