import fs from 'node:fs';

import { createWatchStore } from '@/dev/watch/watchStore';

import { emitMessage, setUpWatchSync } from './watchSync';

/** `setUpWatchSync`, connected to the TypeScript watch store. Messages queue until `deliverAll`. */
export async function setUpLinkedWatch(documentOptions = {}) {
  const context = await setUpWatchSync(documentOptions);
  const { database, documentId, events, watchLink } = context;
  const watch = createWatchStore();
  const deliveries = [];

  watchLink.transferFile.mockImplementation(async (uri, metadata) => {
    const bytes = fs.readFileSync(new URL(uri));
    deliveries.push(() => watch.receiveFile(bytes, metadata));
  });
  watchLink.transferUserInfo.mockImplementation(async (json) => {
    deliveries.push(() => watch.receiveUserInfo(json));
  });
  watchLink.updateApplicationContext.mockImplementation(async (json) => {
    deliveries.push(() => watch.receiveApplicationContext(json));
  });

  async function deliverAll(watchSync = context.watchSync) {
    await watchSync.waitUntilIdle();
    while (deliveries.length > 0) {
      const ack = deliveries.shift()();
      if (ack) emitMessage(watchLink, ack);
      await watchSync.waitUntilIdle();
    }
  }

  return {
    ...context,
    watch,
    deliveries,
    deliverAll,
    openWatchApp(watchSync = context.watchSync) {
      emitMessage(watchLink, watch.getInventory());
      return deliverAll(watchSync);
    },
    /** Commits `edit`, which is SQL or a function of the transaction, and delivers the result. */
    async editDocument(edit) {
      await database.runTransaction(
        typeof edit === 'string' ? (transaction) => transaction.run(edit) : edit,
      );
      events.emit('documentsChanged', { documentIds: [documentId] });
      await deliverAll();
    },
  };
}

/** `setUpLinkedWatch`, with the document delivered. `selectionChanges` overrides its selection. */
export async function setUpSyncedItem(documentOptions = {}, selectionChanges = {}) {
  const context = await setUpLinkedWatch(documentOptions);
  await context.sendDocument(selectionChanges);
  await context.deliverAll();
  return context;
}
