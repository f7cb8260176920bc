import { test as baseTest, expect } from '@playwright/test';

import { App } from './app';
import { Device } from './device';
import { InputFiles } from './inputFiles';

interface Fixtures {
  /** The app after a fresh install, on the Library. */
  app: App;
  device: Device;
  inputFiles: InputFiles;
}

export const test = baseTest.extend<Fixtures>({
  app: async ({ page }, runTest) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    const app = new App(page);
    await app.launch();

    await runTest(app);

    expect(uncaughtErrors).toEqual([]);
  },
  device: ({ app }, runTest) => runTest(new Device(app.page)),
  inputFiles: ({ browser }, runTest) => runTest(new InputFiles(browser)),
});

export { expect };
