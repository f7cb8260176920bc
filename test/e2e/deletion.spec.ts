import { sendPreselection } from './support/syncSteps';
import { expect, test } from './support/test';

const UNIQUE_WORD = 'zanzibarqux';

/** Runs in the page. Lists the stored files that contain `word`, including the database's. */
async function listFilesWithWord(word) {
  const matchingNames = JSON.stringify(localStorage).includes(word) ? ['localStorage'] : [];
  const directories = [await navigator.storage.getDirectory()];
  for (const directory of directories) {
    for await (const entry of directory.values()) {
      if (entry.kind === 'directory') directories.push(entry);
      const text = entry.kind === 'file' ? await (await entry.getFile()).text() : '';
      if (`${entry.name} ${text}`.toLowerCase().includes(word)) matchingNames.push(entry.name);
    }
  }
  return matchingNames;
}

/** Lists the files of `page` with `UNIQUE_WORD`. A read rejects during a write, and is repeated. */
async function scanStorage(page) {
  let matchingNames;
  await expect(async () => {
    matchingNames = await page.evaluate(listFilesWithWord, UNIQUE_WORD);
  }).toPass();
  return matchingNames;
}

test.beforeEach(async ({ app, device, inputFiles, page }) => {
  await device.stubTextRecognizer();
  await app.createDocument(`Trip to ${UNIQUE_WORD}`, [
    await inputFiles.createPdf([UNIQUE_WORD], { name: `${UNIQUE_WORD}.pdf` }),
    await inputFiles.createCodeImage(UNIQUE_WORD),
  ]);
  await app.waitForRecognition();
  await app.tap('Share original');
  await device.receiveSharedFile(() => app.getByTestId('share-submit').click());
  await sendPreselection(app);
  expect(await scanStorage(page)).not.toEqual([]);
});

test('Emptying Recently Deleted leaves no byte of the document in storage', async ({
  app,
  page,
}) => {
  await app.tap('Delete');
  await app.tapInSheet('Delete');
  await app.openFromDrawer('Recently Deleted');

  await app.tap('Empty Recently Deleted');
  await app.tapInSheet('Delete permanently');

  await expect(app.getByText('Nothing deleted lately')).toBeVisible();
  await expect.poll(() => scanStorage(page)).toEqual([]);
});

test('Delete permanently leaves no byte of the document in storage', async ({ app, page }) => {
  await app.tap('Delete');
  await app.tapInSheet('Delete permanently');

  await expect(app.getByText('Scan or import your first document')).toBeVisible();
  await expect.poll(() => scanStorage(page)).toEqual([]);
});

test('Delete All Data leaves no byte of the document in storage', async ({ app, page }) => {
  await app.tap('Back');
  await app.openFromDrawer('Settings');

  await app.tap('Delete All Data');
  await app.tapInSheet('Delete All Data');

  await expect(app.getByText('All data deleted')).toBeVisible();
  expect(await scanStorage(page)).toEqual([]);
});
