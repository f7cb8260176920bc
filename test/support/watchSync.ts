import fs from 'node:fs';
import { fileURLToPath } from 'node:url';

import { getWatchItem } from '@/lib/features/watch/watchItemRows';
import { createWatchSync } from '@/lib/features/watch/watchSync';

import { registerCleanup } from './cleanups';
import { seedDocument } from './seedDocument';
import { createTestDependencies } from './testDependencies';

export async function startWatchSync(dependencies) {
  const watchSync = createWatchSync(dependencies);
  registerCleanup(watchSync.stop);
  await watchSync.start();
  await watchSync.waitUntilIdle();
  return watchSync;
}

/** Returns a selection of all `pages` and `codes` and the text, overridden by `changes`. */
export function createFullSelection({ pages, codes }, changes = {}) {
  return {
    pageIds: pages.map((page) => page.id),
    codeIds: codes.map((code) => code.id),
    clips: [],
    includeText: true,
    includeNotes: false,
    isPinned: false,
    quality: 'standard',
    ...changes,
  };
}

export function emitMessage(watchLink, message) {
  watchLink.emit({ type: 'messageReceived', json: JSON.stringify(message) });
}

function createAck(itemId: string, revision: number) {
  return { ack: itemId, ok: true, requestRevision: revision, storedRevision: revision };
}

/** Emits the ack of the last transfer. `fields` overrides those of a success. */
export function emitAck(watchLink, fields = {}) {
  const [, { itemId, revision }] = watchLink.transferFile.mock.lastCall;
  emitMessage(watchLink, { ...createAck(itemId, revision), ...fields });
}

function readLastRemove(watchLink) {
  return JSON.parse(watchLink.transferUserInfo.mock.lastCall[0]);
}

/** Emits the ack of the last remove. `fields` overrides those of a success. */
export function emitRemoveAck(watchLink, fields = {}) {
  const { itemId, revision } = readLastRemove(watchLink);
  emitMessage(watchLink, { ...createAck(itemId, revision), ...fields });
}

export function readLastPayload(watchLink) {
  const [uri] = watchLink.transferFile.mock.lastCall;
  return JSON.parse(fs.readFileSync(fileURLToPath(uri), 'utf8'));
}

export function readLastManifest(watchLink) {
  return JSON.parse(watchLink.updateApplicationContext.mock.lastCall[0]);
}

/** Starts the watch sync on a library of one document, which `seedDocument` makes from `options`. */
export async function setUpWatchSync(options = {}) {
  const dependencies = await createTestDependencies();
  const seeded = await seedDocument(dependencies, options);
  const watchSync = await startWatchSync(dependencies);
  const documentId = seeded.document.id;

  return {
    ...dependencies,
    ...seeded,
    dependencies,
    documentId,
    watchSync,
    getItem: () => getWatchItem(dependencies.database, documentId),
    async sendDocument(changes = {}) {
      await watchSync.sendItem(documentId, createFullSelection(seeded, changes));
      await watchSync.waitUntilIdle();
    },
  };
}
