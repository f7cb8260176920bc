import type { Page } from '@playwright/test';

import { expect, test } from './support/test';

function listWorkerUrls(page: Page) {
  return page.workers().map((worker) => worker.url());
}

/** Runs in the page. Gives every page a perspective crop and a filter, and queues its OCR again. */
async function editStoredPages() {
  const { database, events } = window.preview.runtime;
  await database.runTransaction((transaction) =>
    transaction.run(`
      UPDATE pages SET filter_name = 'blackAndWhite', ocr_status = 'pending', ocr_text = '',
        corners_json = json_array(
          json_object('x', 0, 'y', 10), json_object('x', source_width, 'y', 0),
          json_object('x', source_width, 'y', source_height), json_object('x', 10, 'y', source_height))`),
  );
  const [{ id }] = await database.query('SELECT id FROM documents');
  events.emit('documentsChanged', { documentIds: [id] });
}

test.beforeEach(async ({ app, inputFiles }) => {
  await app.createDocument('Lease', [
    await inputFiles.createTextImage('\n\n    Residential Lease'),
  ]);
  await expect(app.getByTestId('page-text')).toContainText('Lease');
});

test('an unedited page is recognized without loading CanvasKit', ({ page }) => {
  expect(listWorkerUrls(page)).not.toContainEqual(expect.stringContaining('skiaWorker'));
});

test('the text of a straightened, filtered page is recognized', async ({ app, page }) => {
  await page.evaluate(editStoredPages);
  await app.waitForRecognition();

  const [{ text }] = await page.evaluate(() =>
    window.preview.runtime.database.query('SELECT ocr_text AS text FROM pages'),
  );
  expect(text).toContain('Residential Lease');
});
