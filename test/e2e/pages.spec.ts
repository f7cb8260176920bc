import { expect, test } from './support/test';

test('loads CanvasKit only to read the text of a tilted, filtered page', async ({
  app,
  inputFiles,
  page,
}) => {
  await app.importFiles([await inputFiles.createTextImage('\n\n    Residential Lease')]);
  await app.saveDraft('Lease');
  await expect(app.getByTestId('page-text')).toContainText('Lease', { timeout: 60_000 });
  expect(
    page
      .workers()
      .map((worker) => worker.url())
      .join(),
  ).not.toContain('skiaWorker');

  const text = await page.evaluate(async () => {
    const { database, events, recognitionQueue } = window.preview.runtime;
    await database.runTransaction((transaction) =>
      transaction.run(`
        UPDATE pages SET filter_name = 'blackAndWhite', ocr_status = 'pending', ocr_text = '',
          corners_json = json_array(
            json_object('x', 0, 'y', 10), json_object('x', source_width, 'y', 0),
            json_object('x', source_width, 'y', source_height), json_object('x', 10, 'y', source_height))`),
    );
    const [{ id }] = await database.query('SELECT id FROM documents');
    events.emit('documentsChanged', { documentIds: [id] });
    await recognitionQueue.waitUntilIdle();
    return (await database.query('SELECT ocr_text FROM pages'))[0].ocr_text;
  });

  expect(text).toContain('Residential Lease');
});
