import { expect, test } from './support/test';

/** Runs in the page. Returns every row of the library, and the hash of each source file. */
async function readLibrary() {
  const { database, fileStore } = window.preview.runtime;
  const library = {};
  for (const table of ['documents', 'pages', 'codes', 'categories']) {
    const rows = await database.query(`SELECT * FROM ${table} ORDER BY id`);
    library[table] = rows.map((row) => ({ ...row, row_id: null }));
  }
  for (const name of await fileStore.list('sources')) {
    const hash = await crypto.subtle.digest(
      'SHA-256',
      await fileStore.readBytes(`sources/${name}`),
    );
    library[name] = new Uint8Array(hash).join();
  }
  return library;
}

test.beforeEach(({ device }) => device.stubTextRecognizer());

test('A backup restored into an empty app equals the original', async ({
  app,
  device,
  inputFiles,
  page,
}) => {
  await app.createDocument('Lease', [await inputFiles.createPdf(2)]);
  await app.tap('Back');
  await app.createDocument('Ticket', [await inputFiles.createCodeImage('SEAT-14A')]);
  await app.tap('Info', 'tab');
  await app.tap('New category…');
  await app.getByRole('textbox', 'Name').fill('Travel');
  await app.getByRole('textbox', 'Name').press('Enter');
  await app.tap('Save changes');
  await app.waitForRecognition();
  await app.launch('/settings');
  const expectedLibrary = await page.evaluate(readLibrary);
  await app.tap('Backup and restore');
  const archive = await device.receiveSharedFile(() => app.tap('Export backup'));
  await app.tap('Back');
  await app.tap('Delete All Data');
  await app.tapInSheet('Delete All Data');
  await expect(app.getByText('All data deleted')).toBeVisible();
  await app.tap('Backup and restore');

  await device.pickFiles([archive], () => app.tap('Restore from backup'));

  await expect(app.getByText('2 documents added.')).toBeVisible();
  expect(expectedLibrary).toMatchObject({
    categories: [{ name: 'Travel' }],
    codes: [{ format: 'qr' }],
  });
  expect(await page.evaluate(readLibrary)).toEqual(expectedLibrary);
});
