import { deleteDocuments } from '@/lib/features/documents/deleteDocuments';
import { updateDocuments } from '@/lib/features/documents/updateDocuments';
import { ACK_TIMEOUT_MS } from '@/lib/features/watch/syncTransfers';
import { createRuntime } from '@/lib/runtime/runtime';
import { registerCleanup } from '@/test/support/cleanups';
import { runErasure } from '@/test/support/erasure';
import { seedDocument } from '@/test/support/seedDocument';
import {
  emitAck,
  readLastManifest,
  readLastPayload,
  createFullSelection,
  setUpWatchSync,
  startWatchSync,
} from '@/test/support/watchSync';

describe('delivery', () => {
  it('queues the transfer without waiting for the watch to be reachable', async () => {
    const { sendDocument, getItem, watchLink } = await setUpWatchSync();

    await sendDocument();

    const { id, revision, status } = await getItem();
    expect(status).toBe('pending');
    expect(watchLink.transferFile.mock.calls).toEqual([
      [expect.any(String), { itemId: id, revision }],
    ]);
  });

  it('deletes the payload file once the watch acks', async () => {
    const { sendDocument, watchLink, watchSync, fileStore } = await setUpWatchSync();
    await sendDocument();

    emitAck(watchLink);
    await watchSync.waitUntilIdle();

    expect(await fileStore.list('watch-transfers')).toEqual([]);
  });

  it('keeps the file of an outstanding transfer when a newer revision is queued', async () => {
    const { sendDocument, fileStore } = await setUpWatchSync();
    await sendDocument();

    await sendDocument({ quality: 'compact' });

    expect(await fileStore.list('watch-transfers')).toHaveLength(2);
  });

  it('fails the item after 60 s without an ack from a reachable watch', async () => {
    const { sendDocument, getItem, watchLink, watchSync, clock } = await setUpWatchSync();
    watchLink.setState({ isReachable: true });
    await sendDocument();

    clock.advance(ACK_TIMEOUT_MS);
    await watchSync.waitUntilIdle();

    expect(await getItem()).toMatchObject({ status: 'failed', error: 'timeout' });
  });

  it('times out an item whose timeout started after that of another', async () => {
    const { sendDocument, getItem, dependencies, watchLink, watchSync, clock } =
      await setUpWatchSync();
    const other = await seedDocument(dependencies);
    watchLink.setState({ isReachable: true });
    await watchSync.sendItem(other.document.id, createFullSelection(other));
    await watchSync.waitUntilIdle();
    clock.advance(ACK_TIMEOUT_MS / 2);
    await sendDocument();
    clock.advance(ACK_TIMEOUT_MS / 2);
    await watchSync.waitUntilIdle();

    clock.advance(ACK_TIMEOUT_MS / 2);
    await watchSync.waitUntilIdle();

    expect(await getItem()).toMatchObject({ status: 'failed', error: 'timeout' });
  });

  it('ignores a malformed message', async () => {
    const { sendDocument, getItem, watchLink, watchSync } = await setUpWatchSync();
    await sendDocument();

    emitAck(watchLink, { ok: 'yes' });
    await watchSync.waitUntilIdle();

    expect((await getItem()).status).toBe('pending');
  });

  it.each(['isPaired', 'isAppInstalled'])('queues nothing while %s is false', async (field) => {
    const { sendDocument, watchLink } = await setUpWatchSync();
    watchLink.setState({ [field]: false });

    await sendDocument();

    expect(watchLink.transferFile).not.toHaveBeenCalled();
  });

  it.each(['isPaired', 'isAppInstalled'])('queues the item once %s is true', async (field) => {
    const { sendDocument, watchLink, watchSync } = await setUpWatchSync();
    watchLink.setState({ [field]: false });
    await sendDocument();

    watchLink.setState({ [field]: true });
    await watchSync.waitUntilIdle();

    expect(watchLink.transferFile).toHaveBeenCalledTimes(1);
  });
});

describe('failures on the phone', () => {
  it.each([
    ['phoneStorageFull', 'fileStore', 'writeBytes', 'ENOSPC: no space left on device'],
    ['payloadFailed', 'imageProcessor', 'transformImage', 'The source file is missing'],
    ['transferFailed', 'watchLink', 'transferFile', 'The session is not activated'],
  ])('reports %s when %s.%s rejects', async (error, service, method, message) => {
    const { sendDocument, getItem, dependencies } = await setUpWatchSync();
    jest.spyOn(dependencies[service], method).mockRejectedValueOnce(new Error(message));

    await sendDocument();

    expect(await getItem()).toMatchObject({ status: 'failed', error });
  });

  it('sends on Retry once storage is available', async () => {
    const { sendDocument, documentId, fileStore, watchSync, watchLink } = await setUpWatchSync();
    jest.spyOn(fileStore, 'writeBytes').mockRejectedValueOnce(new Error('ENOSPC'));
    await sendDocument();

    await watchSync.retryItem(documentId);
    await watchSync.waitUntilIdle();

    expect(readLastPayload(watchLink).title).toBe('Lease');
  });

  it('fails an item that an edit takes over 4 MB, without sending it', async () => {
    // A fake image grows with its text. In base64 this one is just under the budget.
    const page = { text: 'a'.repeat(2_999_000) };
    const { sendDocument, getItem, dependencies, documentId, watchSync, watchLink } =
      await setUpWatchSync({ pages: [page], notes: 'Short' });
    await sendDocument({ includeText: false, includeNotes: true });

    await updateDocuments(dependencies, [documentId], { notes: 'n'.repeat(2000) });
    await watchSync.waitUntilIdle();

    expect(await getItem()).toMatchObject({ status: 'failed', error: 'itemOverBudget' });
    expect(watchLink.transferFile).toHaveBeenCalledTimes(1);
  });

  it('fails an item that takes the total over 25 MB', async () => {
    const { sendDocument, getItem, dependencies, database, watchSync } = await setUpWatchSync();
    const other = await seedDocument(dependencies);
    await watchSync.sendItem(other.document.id, createFullSelection(other));
    await watchSync.waitUntilIdle();
    await database.query('UPDATE watch_items SET payload_bytes = 24999900');

    await sendDocument();

    expect(await getItem()).toMatchObject({ status: 'failed', error: 'totalOverBudget' });
  });
});

describe('launch', () => {
  it('does not queue an outstanding revision again, and keeps its file', async () => {
    const { sendDocument, dependencies, watchSync, watchLink } = await setUpWatchSync();
    await sendDocument();
    await watchSync.stop();

    await startWatchSync(dependencies);

    expect(watchLink.transferFile).toHaveBeenCalledTimes(1);
    expect(readLastPayload(watchLink).title).toBe('Lease');
  });

  it('deletes a payload file that belongs to no transfer', async () => {
    const { dependencies, fileStore, watchSync } = await setUpWatchSync();
    await watchSync.stop();
    await fileStore.writeBytes('watch-transfers/orphaned.1.json', Buffer.from('{}'));

    await startWatchSync(dependencies);

    expect(await fileStore.list('watch-transfers')).toEqual([]);
  });

  it('sends a newer manifest when started after a stop', async () => {
    const { watchSync, watchLink } = await setUpWatchSync();
    const firstManifest = readLastManifest(watchLink);
    await watchSync.stop();

    await watchSync.start();
    await watchSync.waitUntilIdle();

    expect(readLastManifest(watchLink).revision).toBeGreaterThan(firstManifest.revision);
  });
});

describe('removal', () => {
  it('sends a remove above the revision of the item', async () => {
    const { sendDocument, getItem, documentId, watchSync, watchLink } = await setUpWatchSync();
    await sendDocument();
    const item = await getItem();

    await watchSync.removeItem(documentId);
    await watchSync.waitUntilIdle();

    const message = JSON.parse(watchLink.transferUserInfo.mock.lastCall[0]);
    expect(message).toMatchObject({ op: 'remove', itemId: item.id });
    expect(message.revision).toBeGreaterThan(item.revision);
  });

  it('omits a deleted document from the manifest of a watch that was unpaired', async () => {
    const { sendDocument, dependencies, documentId, watchSync, watchLink } = await setUpWatchSync();
    await sendDocument();
    watchLink.setState({ isPaired: false });
    await deleteDocuments(dependencies, [documentId]);
    await watchSync.waitUntilIdle();

    watchLink.setState({ isPaired: true });
    await watchSync.waitUntilIdle();

    expect(readLastManifest(watchLink).itemIds).toEqual([]);
  });

  it('leaves no payload and no text of a deleted document', async () => {
    const { sendDocument, dependencies, documentId, watchSync, fileStore, sqlDriver } =
      await setUpWatchSync({ title: 'Xylophonist', pages: [{ text: 'Xylophonist' }] });
    await sendDocument();

    await deleteDocuments(dependencies, [documentId]);
    await watchSync.waitUntilIdle();
    await runErasure(dependencies);

    expect(await fileStore.getByteCount('')).toBe(0);
    expect(Buffer.from(sqlDriver.exportBytes()).includes('ylophonist')).toBe(false);
  });

  it('sends an empty manifest above every item after Delete All Data', async () => {
    const { sendDocument, getItem, dependencies, watchSync, watchLink } = await setUpWatchSync();
    await sendDocument();
    const item = await getItem();
    await watchSync.stop();
    const runtime = await createRuntime(dependencies);
    registerCleanup(runtime.stopBackgroundWork);

    await runtime.deleteAllData();
    await runtime.watchSync.waitUntilIdle();

    expect(readLastManifest(watchLink).itemIds).toEqual([]);
    expect(readLastManifest(watchLink).revision).toBeGreaterThan(item.revision);
  });
});
