import { buildPage } from '@/dev/samples/records';
import { storePageCodes } from '@/lib/features/codes/storePageCodes';
import { insertPage, listPages } from '@/lib/features/pages/pageRows';
import { getDisplayStatus, getItemNotice } from '@/lib/features/watch/itemStatus';
import { setUpLinkedWatch, setUpSyncedItem } from '@/test/support/syncedWatch';
import { startWatchSync } from '@/test/support/watchSync';

const PASS = { pages: [{ text: 'Seat 14A', codes: [{ format: 'qr', value: 'OLD' }] }] };
const THREE_PAGES = { pages: [{ text: 'One' }, { text: 'Two' }, { text: 'Three' }] };

function listWatchCodes({ watch }) {
  return (watch.listItems()[0].codes ?? []).map((code) => code.value);
}

/** Replaces the pages of `documentId` with one whose code scan is pending, as Edit Pages does. */
function replacePages({ editDocument, documentId, pages: [{ sourcePath }] }) {
  return editDocument(async (transaction) => {
    await transaction.run('DELETE FROM pages');
    const fields = { documentId, sourcePath, codeScanStatus: 'pending', ocrText: 'Seat 2C' };
    await insertPage(transaction, buildPage({ id: 'reissued', orderIndex: 0, ...fields }));
  });
}

/** Stores a QR code for each of `values` on the first page. */
async function storeCodes({ database, documentId, idGenerator }, values: string[]) {
  const [page] = await listPages(database, documentId);
  const codes = values.map((value) => ({
    format: 'qr',
    value,
    payloadBase64: btoa(value),
    symbologyIdentifier: null,
    isUrl: false,
    bounds: { x: 0, y: 0, width: 10, height: 10 },
  }));
  await database.runTransaction((transaction) =>
    storePageCodes(transaction, idGenerator, page, codes),
  );
}

async function finishCodeScan(context, values: string[], status = 'done') {
  const { database, documentId, events, pages } = context;
  await storeCodes(context, values);
  await database.query('UPDATE pages SET code_scan_status = ?', [status]);
  events.emit('recognitionChanged', { documentId, pageId: pages[0].id });
  await context.deliverAll();
}

describe('text', () => {
  it('is that of pages 17 and 18 alone when those are selected', async () => {
    const manual = {
      pages: Array.from({ length: 20 }, (_, index) => ({ text: `Step ${index + 1}` })),
    };
    const { sendDocument, deliverAll, pages, watch } = await setUpLinkedWatch(manual);

    await sendDocument({ pageIds: [pages[16].id, pages[17].id] });
    await deliverAll();

    expect(watch.listItems()[0].text).toBe('Page 17\nStep 17\n\nPage 18\nStep 18');
  });

  it('does not become the text of every page when the selected page is deleted', async () => {
    const { sendDocument, editDocument, pages, watch } = await setUpLinkedWatch(THREE_PAGES);
    await sendDocument({ pageIds: [pages[1].id] });

    await editDocument('DELETE FROM pages WHERE order_index = 1');

    expect(watch.listItems()[0].text).toBeUndefined();
  });

  it('is left out when the selected page was deleted before Send', async () => {
    const { watch } = await setUpSyncedItem(THREE_PAGES, { pageIds: ['deleted'] });

    expect(watch.listItems()[0].text).toBeUndefined();
  });

  it('stays the text of every page when no page was selected', async () => {
    const { editDocument, watch } = await setUpSyncedItem(THREE_PAGES, { pageIds: [] });

    await editDocument('DELETE FROM pages WHERE order_index = 1');

    expect(watch.listItems()[0].text).toBe('Page 1\nOne\n\nPage 2\nThree');
  });
});

describe('a send during the code scan', () => {
  async function sendDuringScan(selectionChanges = {}) {
    const context = await setUpLinkedWatch({ isRecognized: false, pages: [{}, {}] });
    await context.sendDocument({ isAwaitingCodes: true, ...selectionChanges });
    await context.deliverAll();
    return context;
  }

  it('stays pending, and sends nothing', async () => {
    const { getItem, watch } = await sendDuringScan();

    const item = await getItem();
    expect([item.status, getItemNotice(item)]).toEqual(['pending', 'awaitingCodes']);
    expect(watch.listItems()).toEqual([]);
  });

  it('is sent with the codes as soon as they are found', async () => {
    const context = await sendDuringScan({ pageIds: [] });

    await finishCodeScan(context, ['PASS']);

    expect(listWatchCodes(context)).toEqual(['PASS']);
  });

  it('is sent without codes when the scan fails', async () => {
    const context = await sendDuringScan();

    await finishCodeScan(context, [], 'failed');

    expect((await context.getItem()).status).toBe('sent');
  });

  it('is sent after a restart', async () => {
    const context = await sendDuringScan();
    await context.watchSync.stop();
    await finishCodeScan(context, ['PASS']);

    await context.deliverAll(await startWatchSync(context.dependencies));

    expect(listWatchCodes(context)).toEqual(['PASS']);
  });

  it('leaves out a code that was deselected', async () => {
    const context = await setUpLinkedWatch({ isRecognized: false });
    await storeCodes(context, ['ADVERT']);
    const [{ id }] = await context.database.query('SELECT id FROM codes');
    await context.sendDocument({ isAwaitingCodes: true, declinedCodeIds: [id] });

    await finishCodeScan(context, ['ADVERT', 'PASS']);

    expect(listWatchCodes(context)).toEqual(['PASS']);
  });

  it('follows later pages if everything was selected', async () => {
    const context = await sendDuringScan();
    await finishCodeScan(context, ['OLD']);

    await replacePages(context);
    await finishCodeScan(context, ['NEW']);

    expect(listWatchCodes(context)).toEqual(['NEW']);
  });
});

describe('a replaced page', () => {
  it('keeps an item with isWhole pending until the new page is scanned', async () => {
    const context = await setUpSyncedItem(PASS);

    await replacePages(context);

    expect((await context.getItem()).status).toBe('pending');
  });

  it('reaches the watch with its text and code if the item has isWhole', async () => {
    const context = await setUpSyncedItem(PASS);

    await replacePages(context);
    await finishCodeScan(context, ['NEW']);

    expect(context.watch.listItems()).toMatchObject([
      { pages: [{ idx: 0 }], text: 'Seat 2C', codes: [{ value: 'NEW' }] },
    ]);
  });

  it('gives an item of only the code the status empty', async () => {
    const context = await setUpSyncedItem(PASS, { pageIds: [], includeText: false });

    await replacePages(context);
    await finishCodeScan(context, ['NEW']);

    expect(getDisplayStatus(await context.getItem())).toBe('empty');
  });

  it('gives an item of the text and the code the notice codesDeleted', async () => {
    const context = await setUpSyncedItem(PASS, { pageIds: [] });

    await replacePages(context);
    await finishCodeScan(context, ['NEW']);

    expect(getItemNotice(await context.getItem())).toBe('codesDeleted');
  });

  it('is not followed by an item whose code was deselected', async () => {
    const context = await setUpSyncedItem(PASS, { codeIds: [] });

    await replacePages(context);
    await finishCodeScan(context, ['NEW']);

    expect(context.watch.listItems()[0].pages).toEqual([]);
  });
});
