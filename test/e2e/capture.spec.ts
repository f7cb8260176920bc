import { dragTile } from './support/gestures';
import { expect, test } from './support/test';
import { holdTimers } from './support/timers';

const MIN_TOAST_DURATION_MS = 2500;

async function listSavedHeadings(page) {
  const rows = await page.evaluate(() =>
    window.preview.runtime.database.query(
      'SELECT embedded_text AS text FROM pages ORDER BY order_index',
    ),
  );
  return rows.map(({ text }) => text.match(/Sheet \d+/)[0]);
}

test.beforeEach(({ device }) => device.stallTextRecognizer());

test('saves several files as separate documents', async ({ app, inputFiles }) => {
  await app.importFiles([
    await inputFiles.createPdf(2, { name: 'Lease.pdf' }),
    await inputFiles.createPdf(1, { name: 'Ticket.pdf' }),
  ]);
  await app.tap('Save');

  await app.tap('Save as separate documents', 'switch');
  await app.tap('Use file names as titles', 'switch');
  await app.tap('Save');

  await expect(app.getDocumentCard('Lease')).toContainText('2 pages');
  await expect(app.getDocumentCard('Ticket')).toContainText('1 page');
});

test('restores a deleted page at its index on Undo', async ({ app, inputFiles, page }) => {
  await app.importFiles([await inputFiles.createPdf(3)]);
  await app.tap('Page 2', 'checkbox');
  await holdTimers(page, MIN_TOAST_DURATION_MS);
  await app.tap('Delete');
  await expect(app.getByText('1 page deleted')).toBeVisible();
  await expect(app.getByRole('button', 'Save')).toBeEnabled();

  await app.tap('Undo');
  await app.saveDraft('Manual');

  expect(await listSavedHeadings(page)).toEqual(['Sheet 1', 'Sheet 2', 'Sheet 3']);
});

test('offers the draft with its typed title after a restart', async ({ app, inputFiles, page }) => {
  await app.importFiles([await inputFiles.createPdf(2)]);
  await app.tap('Save');
  await app.getByTestId('title-input').fill('Half typed');
  // The query waits for the write that stores the title.
  await page.evaluate(() => window.preview.runtime.database.query('SELECT 1'));

  await app.launch();
  await app.tap('Continue');
  await expect(app.getByTestId('page-tile')).toHaveCount(2);
  await app.tap('Save');

  await expect(app.getByTestId('title-input')).toHaveValue('Half typed');
});

test('saves the retained draft once storage is available', async ({ app, device, inputFiles }) => {
  await app.importFiles([await inputFiles.createPdf(1)]);
  await app.tap('Save');
  await device.setState({ isStorageFull: true });
  await app.tap('Save');
  await expect(app.getByText('Not enough storage')).toBeVisible();

  await device.setState({ isStorageFull: false });
  await app.tap('Save');

  await expect(app.getByRole('button', 'Edit Pages')).toBeVisible();
});

test('imports a scan on Retry once storage is available', async ({ app, device }) => {
  await device.setState({ cameraPermission: 'granted', isStorageFull: true });
  await app.tap('Scan');
  await device.capturePages(2);
  await expect(app.getByText('Not enough storage')).toBeVisible();

  await device.setState({ isStorageFull: false });
  await app.tap('Retry');

  await expect(app.getByTestId('page-tile')).toHaveCount(2);
});

test('opens a share that arrived during Edit Pages afterwards', async ({
  app,
  device,
  inputFiles,
}) => {
  await app.createDocument('Manual', [await inputFiles.createPdf(3)]);
  await app.tap('Edit Pages');
  await app.tap('Page 1', 'checkbox');
  await app.tap('Delete');
  await device.shareFiles([await inputFiles.createPdf(1)]);
  await expect(app.getByText('File received')).toBeVisible();

  await app.tap('Save');
  await app.getByRole('heading', 'Review pages').waitFor();
  await app.saveDraft('Ticket');
  await app.tap('Back');

  await expect(app.getDocumentCard('Manual')).toContainText('2 pages');
  await expect(app.getDocumentCard('Ticket')).toContainText('1 page');
});

test('opens a share that arrived over unsaved text once that is saved', async ({
  app,
  device,
  inputFiles,
}) => {
  await app.createDocument('Manual', [await inputFiles.createPdf(1)]);
  await app.tap('Info', 'tab');
  await app.getByTestId('title-input').fill('Oven manual');
  await device.shareFiles([await inputFiles.createPdf(1)]);
  await expect(app.getByText('File received')).toBeVisible();

  await app.tap('Save changes');

  await expect(app.getByRole('heading', 'Review pages')).toBeVisible();
});

test('opens the document although Back is tapped while it is saved', async ({
  app,
  inputFiles,
  page,
}) => {
  await app.importFiles([await inputFiles.createPdf(1)]);
  await app.tap('Save');
  await page.evaluate(() => window.preview.runtime.storageMutex.acquire());
  await app.tap('Save');

  await app.tap('Back');
  await page.evaluate(() => window.preview.runtime.storageMutex.release());

  await expect(app.getByRole('button', 'Edit Pages')).toBeVisible();
});

test('offers a scan that failed on full storage after a restart', async ({ app, device }) => {
  await device.setState({ cameraPermission: 'granted', isStorageFull: true });
  await app.tap('Scan');
  await device.capturePages(2);
  await expect(app.getByText('Nothing was lost')).toBeVisible();
  await app.tap('Close');
  await app.tap('Finish later');

  await app.launch();
  await device.setState({ isStorageFull: false });
  await app.tap('Continue');

  await expect(app.getByTestId('page-tile')).toHaveCount(2);
});

test('moves a page that is dragged while an import adds more', async ({ app, inputFiles }) => {
  await app.importFiles([await inputFiles.createPdf(60)]);
  const movedTile = app.getByRole('checkbox', 'Page 2');
  const imageUri = await movedTile.locator('img').getAttribute('src');

  await dragTile(movedTile, app.getByRole('checkbox', 'Page 1'));

  const firstImage = app.getByRole('checkbox', 'Page 1').locator('img');
  await expect(firstImage).toHaveAttribute('src', imageUri);
});

test(
  'imports every picked photo after a kill at "Importing"',
  { tag: '@slow' },
  async ({ app, inputFiles, page }) => {
    await app.importFiles(Array(30).fill(await inputFiles.createTextImage('Receipt')));
    await page.waitForFunction(() => document.body.innerText.includes('Importing'));

    await app.launch();
    await app.tap('Continue');

    await expect(app.getByTestId('page-tile')).toHaveCount(30);
  },
);
