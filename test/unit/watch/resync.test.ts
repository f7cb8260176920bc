import { setDate } from '@/lib/features/details/updateDetails';
import { updateDocuments } from '@/lib/features/documents/updateDocuments';
import { RECOGNITION_RESYNC_INTERVAL_MS } from '@/lib/features/watch/contentObserver';
import { BOARDING_PASS } from '@/test/support/boardingPass';
import { emitAck, readLastPayload, setUpWatchSync, startWatchSync } from '@/test/support/watchSync';

/** Sends a document of `documentOptions` with `selectionChanges`, and emits its ack. */
async function setUpSentItem(documentOptions = {}, selectionChanges = {}) {
  const context = await setUpWatchSync(documentOptions);
  const { database, documentId, events, watchLink, watchSync } = context;
  await context.sendDocument(selectionChanges);
  emitAck(watchLink);
  await watchSync.waitUntilIdle();

  return {
    ...context,
    async editInfo(changes) {
      await updateDocuments(context.dependencies, [documentId], changes);
      await watchSync.waitUntilIdle();
    },
    async editPages(sql: string) {
      await database.runTransaction((transaction) => transaction.run(sql));
      events.emit('documentsChanged', { documentIds: [documentId] });
      await watchSync.waitUntilIdle();
    },
    async reportDetails() {
      events.emit('detailsChanged', { documentIds: [documentId], source: 'analyzer' });
      await watchSync.waitUntilIdle();
    },
    async recognizePage({ id }, text: string) {
      await database.query(
        "UPDATE pages SET ocr_text = ?, ocr_status = 'done', code_scan_status = 'done' WHERE id = ?",
        [text, id],
      );
      events.emit('recognitionChanged', { documentId, pageId: id });
      if (documentOptions.isRecognized !== false)
        events.emit('detailsChanged', { documentIds: [documentId], source: 'analyzer' });
      await watchSync.waitUntilIdle();
    },
  };
}

it('sends a new title without encoding an image', async () => {
  const { editInfo, imageProcessor, watchLink } = await setUpSentItem();
  const transformImage = jest.spyOn(imageProcessor, 'transformImage');

  await editInfo({ title: 'Flat lease' });

  expect(readLastPayload(watchLink).title).toBe('Flat lease');
  expect(transformImage).not.toHaveBeenCalled();
});

it('sends a new page order without encoding an image', async () => {
  const pages = [{ text: 'One' }, { text: 'Two' }];
  const { editPages, imageProcessor, watchLink } = await setUpSentItem({ pages });
  const transformImage = jest.spyOn(imageProcessor, 'transformImage');

  await editPages('UPDATE pages SET order_index = 1 - order_index');

  expect(readLastPayload(watchLink).text).toBe('Page 1\nTwo\n\nPage 2\nOne');
  expect(transformImage).not.toHaveBeenCalled();
});

it('sends a new pin', async () => {
  const { sendDocument, watchLink } = await setUpSentItem();

  await sendDocument({ isPinned: true });

  expect(readLastPayload(watchLink).isPinned).toBe(true);
});

it('sends a pass that the analysis of the document changed', async () => {
  const codes = [{ format: 'aztec', value: BOARDING_PASS }];
  const { database, reportDetails, watchLink } = await setUpSentItem({ pages: [{ codes }] });
  // The code has only the day of the year. The document's creation time determines the year.
  await database.query('UPDATE documents SET created_at = ?', [Date.UTC(2031, 2, 1)]);

  await reportDetails();

  expect(readLastPayload(watchLink).codes[0].passes[0].date).toBe('2031-03-14');
});

it('stays sent after an analysis that changed nothing on the watch', async () => {
  const { reportDetails, getItem } = await setUpSentItem();

  await reportDetails();

  expect((await getItem()).status).toBe('sent');
});

it('sends a rotated page', async () => {
  const { editPages, watchLink } = await setUpSentItem();

  await editPages('UPDATE pages SET rotation = 90');

  expect(readLastPayload(watchLink).pages[0].w).toBe(768);
});

it('sends the title alone when the only selected page and its code are deleted', async () => {
  const pages = [{ codes: [{ format: 'qr', value: 'A' }] }];
  const { editPages, watchLink } = await setUpSentItem({ pages });

  await editPages('DELETE FROM pages');

  const payload = readLastPayload(watchLink);
  expect([payload.title, payload.pages, payload.codes]).toEqual(['Lease', [], undefined]);
});

it.each([{ isFavorite: true }, { notes: 'Not selected' }])(
  'stays sent after the edit %j, which the watch does not show',
  async (changes) => {
    const { editInfo, getItem } = await setUpSentItem();

    await editInfo(changes);

    expect((await getItem()).status).toBe('sent');
  },
);

it('sends nothing when Send repeats the selection of a sent item', async () => {
  const { sendDocument, watchLink } = await setUpSentItem();

  await sendDocument();

  expect(watchLink.transferFile).toHaveBeenCalledTimes(1);
});

it('sends at launch an edit whose event was lost', async () => {
  const { editInfo, dependencies, watchSync, watchLink } = await setUpSentItem();
  await watchSync.stop();
  await editInfo({ title: 'Flat lease' });

  await startWatchSync(dependencies);

  expect(readLastPayload(watchLink).title).toBe('Flat lease');
});

it('sends text that is recognized after Send', async () => {
  const { recognizePage, pages, watchLink } = await setUpSentItem({ isRecognized: false });

  await recognizePage(pages[0], 'Total 12.99');

  expect(readLastPayload(watchLink).text).toBe('Total 12.99');
});

it('resends once, not 200 times, while a manual is recognized', async () => {
  const manual = { isRecognized: false, pages: Array(200).fill({}) };
  const { recognizePage, pages, watchLink } = await setUpSentItem(manual, { pageIds: [] });

  for (const page of pages) await recognizePage(page, 'Step');

  expect(watchLink.transferFile).toHaveBeenCalledTimes(2);
});

it('sends the text so far when recognition outlasts the interval', async () => {
  const manual = { isRecognized: false, pages: [{}, {}] };
  const { recognizePage, pages, clock, watchSync, watchLink } = await setUpSentItem(manual);
  await recognizePage(pages[0], 'Step 1');

  clock.advance(RECOGNITION_RESYNC_INTERVAL_MS);
  await watchSync.waitUntilIdle();

  expect(readLastPayload(watchLink).text).toBe('Page 1\nStep 1');
});

it('resends twice, not 20 times, while a later pass changes the text of each page', async () => {
  const manual = { pages: Array(20).fill({ text: 'Stop' }) };
  const { recognizePage, pages, clock, watchSync, watchLink } = await setUpSentItem(manual);
  for (const page of pages) await recognizePage(page, 'Step');

  clock.advance(RECOGNITION_RESYNC_INTERVAL_MS);
  await watchSync.waitUntilIdle();

  expect(watchLink.transferFile).toHaveBeenCalledTimes(3);
  expect(readLastPayload(watchLink).text).not.toContain('Stop');
});

it('resends without waiting for the interval when the user sets the date', async () => {
  const manual = { pages: [{ text: 'Stop' }, { text: 'Stop' }] };
  const { recognizePage, pages, dependencies, documentId, watchSync, watchLink } =
    await setUpSentItem(manual);
  for (const page of pages) await recognizePage(page, 'Step');

  await setDate(dependencies, documentId, '2027-03-21');
  await watchSync.waitUntilIdle();

  expect(readLastPayload(watchLink).text).not.toContain('Stop');
});
