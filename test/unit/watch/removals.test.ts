import { deleteDocuments } from '@/lib/features/documents/deleteDocuments';
import { updateDocuments } from '@/lib/features/documents/updateDocuments';
import { ACK_TIMEOUT_MS } from '@/lib/features/watch/syncTransfers';
import { listRemovals } from '@/lib/features/watch/syncStateRows';
import { applyWatchHandover, readWatchHandover } from '@/lib/features/watch/watchHandover';
import { getWatchItemStatus } from '@/lib/features/watch/watchItemSummaries';
import { getImageCorners } from '@/lib/foundation/math/quadrilateral';
import { setUpSyncedItem } from '@/test/support/syncedWatch';
import { createTestDependencies } from '@/test/support/testDependencies';
import { setUpWatchSync, startWatchSync } from '@/test/support/watchSync';

const TWO_PAGES = {
  notes: 'PIN 1234',
  pages: [{ text: 'One' }, { text: 'Two', codes: [{ format: 'qr', value: 'A' }] }],
};
const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

describe.each([
  ['Remove', ({ watchSync, documentId }) => watchSync.removeItem(documentId)],
  ['a deletion', ({ dependencies, documentId }) => deleteDocuments(dependencies, [documentId])],
])('after %s', (_name, removeItem) => {
  it('keeps the removal and its size until the watch acks', async () => {
    const context = await setUpSyncedItem();
    const { id, payloadBytes } = await context.getItem();

    await removeItem(context);
    await context.watchSync.waitUntilIdle();

    expect(await listRemovals(context.database)).toMatchObject([
      { itemId: id, storedBytes: payloadBytes },
    ]);
  });

  it('ends the removal when the watch confirms it', async () => {
    const context = await setUpSyncedItem();

    await removeItem(context);
    await context.deliverAll();

    expect([context.watch.listItems(), await listRemovals(context.database)]).toEqual([[], []]);
  });
});

it('records no removal for an item that was never queued', async () => {
  const { sendDocument, watchLink, watchSync, database, documentId } = await setUpWatchSync();
  watchLink.setState({ isPaired: false });
  await sendDocument();

  await watchSync.removeItem(documentId);

  expect(await listRemovals(database)).toEqual([]);
});

describe.each(['isPaired', 'isAppInstalled'])('when %s turns false', (field) => {
  it('makes a sent item pending, with no space used', async () => {
    const { watchLink, watchSync, getItem } = await setUpSyncedItem();

    watchLink.setState({ [field]: false });
    await watchSync.waitUntilIdle();

    expect(await getItem()).toMatchObject({ status: 'pending', storedBytes: 0 });
  });

  it('makes it pending at the next launch, if the app was not running', async () => {
    const { dependencies, database, documentId, watchLink, watchSync } = await setUpSyncedItem();
    await watchSync.stop();
    jest
      .spyOn(watchLink, 'getState')
      .mockResolvedValue({ isPaired: true, isAppInstalled: true, [field]: false });

    await startWatchSync(dependencies);

    expect(await getWatchItemStatus(database, documentId)).toBe('pending');
  });
});

describe('a failed item', () => {
  it.each([
    ['a deleted page', 'DELETE FROM pages WHERE order_index = 1'],
    [
      'a cropped page',
      `UPDATE pages SET corners_json = '${JSON.stringify(getImageCorners({ width: 90, height: 90 }))}'`,
    ],
    ['a deleted code', 'DELETE FROM codes'],
    ['a cleared note', "UPDATE documents SET notes = ''"],
  ])('is removed from the watch if its copy has %s', async (_name, sql) => {
    const { watch, editDocument, getItem } = await setUpSyncedItem(TWO_PAGES, {
      includeNotes: true,
    });
    watch.setStorageFull(true);

    await editDocument(sql);

    expect(watch.listItems()).toEqual([]);
    expect(await getItem()).toMatchObject({
      status: 'failed',
      error: 'storageFull',
      storedBytes: 0,
    });
  });

  it('is removed from the watch if its copy has an deselected page', async () => {
    const { watch, sendDocument, deliverAll, pages } = await setUpSyncedItem(TWO_PAGES);
    watch.setStorageFull(true);

    await sendDocument({ pageIds: [pages[0].id] });
    await deliverAll();

    expect(watch.listItems()).toEqual([]);
  });

  it('is removed from the watch if the phone cannot write the new copy', async () => {
    const { watch, editDocument, fileStore } = await setUpSyncedItem(TWO_PAGES);
    jest.spyOn(fileStore, 'writeBytes').mockRejectedValue(new Error('ENOSPC'));

    await editDocument('DELETE FROM pages WHERE order_index = 1');

    expect(watch.listItems()).toEqual([]);
  });

  it.each([
    ['a new title', "UPDATE documents SET title = 'Flat'"],
    ['a filter', `UPDATE pages SET filter_name = 'clean'`],
    ['a rotation', 'UPDATE pages SET rotation = 90'],
  ])('keeps its earlier copy after %s', async (_name, sql) => {
    const { watch, editDocument } = await setUpSyncedItem(TWO_PAGES);
    watch.setStorageFull(true);

    await editDocument(sql);

    expect(watch.listItems()).toMatchObject([{ title: 'Lease' }]);
  });

  it('is sent if its transfer arrives after the timeout and the remove of its earlier copy', async () => {
    const context = await setUpSyncedItem(TWO_PAGES);
    context.watchLink.setState({ isReachable: true });
    await context.sendDocument({ codeIds: [] });
    context.clock.advance(ACK_TIMEOUT_MS);
    await context.watchSync.waitUntilIdle();

    context.deliveries.reverse();
    await context.deliverAll();

    expect((await context.getItem()).status).toBe('sent');
    expect(context.watchLink.transferFile).toHaveBeenCalledTimes(2);
  });
});

describe('a new database', () => {
  /**
   * Sends an item with the clock a year ahead, then starts on a new database, with a handover if
   * `isReadable`.
   */
  async function replaceDatabase({ isReadable }) {
    const context = await setUpSyncedItem();
    context.clock.advance(YEAR_MS);
    await updateDocuments(context.dependencies, [context.documentId], { title: 'Flat' });
    await context.deliverAll();
    await context.watchSync.stop();
    const handover = isReadable ? await readWatchHandover(context.database) : null;

    const dependencies = { ...(await createTestDependencies()), watchLink: context.watchLink };
    const { database } = dependencies;
    await database.runTransaction((transaction) => applyWatchHandover(transaction, handover));
    return { ...context, database, newSync: await startWatchSync(dependencies) };
  }

  it.each([true, false])('has a waiting removal when isReadable is %s', async (isReadable) => {
    const { database } = await replaceDatabase({ isReadable });

    expect(await listRemovals(database)).toHaveLength(1);
  });

  it.each([true, false])(
    'empties the watch without its app being opened when isReadable is %s',
    async (isReadable) => {
      const { watch, deliverAll, newSync } = await replaceDatabase({ isReadable });

      await deliverAll(newSync);

      expect(watch.listItems()).toEqual([]);
    },
  );

  it('ends the removal of unknown items when the watch app is opened', async () => {
    const { database, openWatchApp, newSync } = await replaceDatabase({ isReadable: false });

    await openWatchApp(newSync);

    expect(await listRemovals(database)).toEqual([]);
  });
});
