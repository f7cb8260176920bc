import fs from 'node:fs';

import { deleteDocuments } from '@/lib/features/documents/deleteDocuments';
import { updateDocuments } from '@/lib/features/documents/updateDocuments';
import { getWatchItem } from '@/lib/features/watch/watchItemRows';
import { createWatchSync } from '@/lib/features/watch/watchSync';
import { registerCleanup } from '@/test/support/cleanups';
import { seedDocument } from '@/test/support/seedDocument';
import { createTestDependencies } from '@/test/support/testDependencies';

import { createSwiftWatch } from './support/swiftWatch';

/** Joins the phone's engine to the Swift store, and queues a ticket that is not delivered yet. */
async function queueTicket() {
  const dependencies = await createTestDependencies();
  const { watchLink } = dependencies;
  const watch = createSwiftWatch();

  const transfers = [];
  watchLink.transferFile.mockImplementation(async (uri, metadata) => {
    const bytes = fs.readFileSync(new URL(uri));
    transfers.push((killAtWrite) => {
      watchLink.emit({ type: 'transferFinished', metadata });
      return watch.receiveFile(bytes, metadata, killAtWrite);
    });
  });
  watchLink.transferUserInfo.mockImplementation(async (json) => {
    transfers.push(() => watch.receiveUserInfo(json));
  });
  watchLink.updateApplicationContext.mockImplementation(async (json) => {
    transfers.push(() => watch.receiveApplicationContext(json));
  });

  const engine = createWatchSync(dependencies);
  await engine.start();
  registerCleanup(() => engine.stop());

  const sendToPhone = (message) =>
    watchLink.emit({ type: 'messageReceived', json: JSON.stringify(message) });

  /** Delivers `transfers` until none is left, and their acks unless `areAcksLost`. */
  async function deliverAll({ killAtWrite = undefined, areAcksLost = false } = {}) {
    await engine.waitUntilIdle();
    while (transfers.length > 0) {
      const ack = await transfers.shift()(killAtWrite);
      if (ack && !areAcksLost) sendToPhone(ack);
      await engine.waitUntilIdle();
    }
  }

  const { document, pages, codes } = await seedDocument(dependencies, {
    title: 'Jazz in the Park',
    notes: 'Café at the north entrance',
    pages: [{ text: 'Terms' }, { text: 'Gate B', codes: [{ format: 'qr', value: 'TICKET-42' }] }],
  });
  await engine.sendItem(document.id, {
    pageIds: [pages[1].id],
    codeIds: [codes[0].id],
    includeText: true,
    includeNotes: true,
    quality: 'standard',
  });

  return {
    watch,
    deliverAll,
    getItem: () => getWatchItem(dependencies.database, document.id),
    renameTicket: (title) => updateDocuments(dependencies, [document.id], { title }),
    deleteTicket: () => deleteDocuments(dependencies, [document.id]),
    clearNotes: () => updateDocuments(dependencies, [document.id], { notes: '' }),
    retryTicket: () => engine.retryItem(document.id),
    async discardTransfers() {
      await engine.waitUntilIdle();
      transfers.length = 0;
    },
    async openWatchApp() {
      watchLink.setState({ isReachable: true });
      sendToPhone(await watch.getInventory());
      await deliverAll();
    },
  };
}

it('puts the selected page, code, text and notes on the watch', async () => {
  const { watch, deliverAll } = await queueTicket();

  await deliverAll();

  expect(await watch.listShownItems()).toMatchObject([
    {
      title: 'Jazz in the Park',
      screenNames: [expect.any(String), 'Page 2', 'Text', 'Notes'],
      text: expect.stringContaining('Gate B'),
      notes: 'Café at the north entrance',
      codes: [{ format: 'qr', value: 'TICKET-42', moduleMatrix: { columnCount: 21 } }],
    },
  ]);
});

it('marks the item sent at the revision that the watch stored', async () => {
  const { watch, deliverAll, getItem } = await queueTicket();

  await deliverAll();

  const item = await getItem();
  expect(item.status).toBe('sent');
  expect((await watch.getInventory()).items).toEqual({ [item.id]: item.revision });
});

it('shows an edit that is made after the watch app restarted', async () => {
  const { watch, deliverAll, renameTicket } = await queueTicket();
  await deliverAll();
  await watch.restart();

  await renameTicket('Jazz, Sunday');
  await deliverAll();

  expect(await watch.listShownItems()).toMatchObject([{ title: 'Jazz, Sunday' }]);
});

it('converges after the watch app is killed in the middle of a write', async () => {
  const { watch, deliverAll, getItem, openWatchApp, renameTicket } = await queueTicket();
  await deliverAll();
  await renameTicket('Jazz, Sunday');
  await watch.restartAfterKill(deliverAll({ killAtWrite: 1 }));

  await openWatchApp();

  expect(await watch.listShownItems()).toMatchObject([{ title: 'Jazz, Sunday' }]);
  expect(await getItem()).toMatchObject({ status: 'sent' });
});

it('marks the item sent from the inventory if its ack was lost', async () => {
  const { deliverAll, getItem, openWatchApp } = await queueTicket();
  await deliverAll({ areAcksLost: true });

  await openWatchApp();

  expect(await getItem()).toMatchObject({ status: 'sent' });
});

it("fails the item with the full watch's reason", async () => {
  const { watch, deliverAll, getItem } = await queueTicket();
  watch.setStorageFull(true);

  await deliverAll();

  expect(await getItem()).toMatchObject({ status: 'failed', error: 'storageFull' });
});

it('removes a copy with cleared notes from a watch that rejects the new one', async () => {
  const { watch, deliverAll, clearNotes } = await queueTicket();
  await deliverAll();
  watch.setStorageFull(true);

  await clearNotes();
  await deliverAll();

  expect(await watch.listShownItems()).toEqual([]);
});

it('delivers a rejected item on Retry once the watch has free storage', async () => {
  const { watch, deliverAll, retryTicket } = await queueTicket();
  watch.setStorageFull(true);
  await deliverAll();
  watch.setStorageFull(false);

  await retryTicket();
  await deliverAll();

  expect(await watch.listShownItems()).toHaveLength(1);
});

it('resends the item to a reinstalled watch app when it opens', async () => {
  const { watch, deliverAll, openWatchApp } = await queueTicket();
  await deliverAll();
  watch.erase();

  await openWatchApp();

  expect(await watch.listShownItems()).toHaveLength(1);
});

it("erases a deleted document's files from the watch", async () => {
  const { watch, deliverAll, deleteTicket } = await queueTicket();
  await deliverAll();

  await deleteTicket();
  await deliverAll();

  expect(fs.readdirSync(`${watch.storeDirectory}/items`)).toEqual([]);
});

it('erases a deleted document from a watch that missed the remove', async () => {
  const { watch, deliverAll, deleteTicket, discardTransfers, openWatchApp } = await queueTicket();
  await deliverAll();
  await deleteTicket();
  await discardTransfers();

  await openWatchApp();

  expect(await watch.listShownItems()).toEqual([]);
});
