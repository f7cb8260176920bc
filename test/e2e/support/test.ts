import { test as baseTest, expect, type BrowserContext } from '@playwright/test';

import { App } from './app';
import { Device } from './device';
import { InputFiles } from './inputFiles';
import { launchWorkerContext, resetWorkerContext } from './workerContext';

interface Fixtures {
  /** The app after a fresh install, on the Library. */
  app: App;
  device: Device;
  inputFiles: InputFiles;
}

/**
 * Gives each test a new browser context. Use it to change what belongs to the context: an option in
 * `test.use`, the clock, a route or a listener.
 */
export const isolatedTest = baseTest.extend<Fixtures>({
  app: async ({ page }, runTest) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    const app = new App(page);
    await app.launch();

    await runTest(app);

    expect(uncaughtErrors).toEqual([]);
  },
  device: ({ app }, runTest) => runTest(new Device(app.page)),
  inputFiles: ({ context }, runTest) => runTest(new InputFiles(context)),
});

/**
 * Gives each test a new tab and empty storage in its worker's context. That context keeps
 * Chromium's code cache, which halves the cost of a launch.
 */
export const test = isolatedTest.extend<object, { workerContext: BrowserContext }>({
  workerContext: [
    async ({ playwright }, runTests, workerInfo) => {
      const context = await launchWorkerContext(playwright.chromium, workerInfo.project.use);
      await runTests(context);
      await context.close();
    },
    { scope: 'worker' },
  ],
  context: async ({ workerContext }, runTest) => {
    await runTest(workerContext);
    await resetWorkerContext(workerContext);
  },
});

export { expect };
