import fc from 'fast-check';

import { listPages } from '@/lib/features/pages/pageRows';
import { createClipRequest } from '@/lib/features/watch/selection';
import { ACK_TIMEOUT_MS } from '@/lib/features/watch/syncTransfers';
import { getWatchItem } from '@/lib/features/watch/watchItemRows';

import { CLIP_CORNERS, DOCUMENT_IDS, EDIT_NAMES, PAGE_COUNT } from './simulatedPhone';

const MAX_FINAL_DELIVERY_COUNT = 1000;

export const documentId = fc.constantFrom(...DOCUMENT_IDS);
export const editName = fc.constantFrom(...EDIT_NAMES);
export const index = fc.nat(50);

export function defineStep(weight: number, type: string, fields = {}) {
  // A step that does not wait for the engine overlaps the next one.
  const isOverlapping = fc.constantFrom(false, false, false, true);
  return { weight, arbitrary: fc.record({ type: fc.constant(type), isOverlapping, ...fields }) };
}

const clipChoice = fc.record({
  pageIndex: fc.nat(PAGE_COUNT - 1),
  corners: fc.constantFrom(...CLIP_CORNERS),
  kind: fc.constantFrom('text', 'picture'),
});

const sendFields = {
  documentId,
  pageIndexes: fc.uniqueArray(fc.nat(PAGE_COUNT - 1)),
  includeText: fc.boolean(),
  isPinned: fc.boolean(),
  clipChoices: fc.array(clipChoice, { maxLength: 2 }),
};

export const step = fc.oneof(
  defineStep(24, 'deliver', {
    index,
    fault: fc.constantFrom('none', 'none', 'none', 'duplicate', 'loss'),
  }),
  defineStep(4, 'deliverAll', { index }),
  defineStep(10, 'send', sendFields),
  defineStep(3, 'killDuringSend', { ...sendFields, writeCount: fc.nat(16) }),
  defineStep(2, 'killDuringRemove', { documentId, writeCount: fc.nat(5) }),
  defineStep(3, 'sendClip', { documentId, clipChoice }),
  defineStep(2, 'togglePin', { documentId }),
  defineStep(8, 'edit', { documentId, editName }),
  defineStep(2, 'remove', { documentId }),
  defineStep(1, 'retry', { documentId }),
  defineStep(2, 'deleteAllData', { isDatabaseReadable: fc.boolean() }),
  defineStep(3, 'setClock', { yearCount: fc.constantFrom(1, 0, 0, -1) }),
  defineStep(2, 'restartPhone', { documentId, editName: fc.option(editName, { freq: 2 }) }),
  defineStep(3, 'backUp'),
  defineStep(3, 'restore', { isClockBehind: fc.boolean() }),
  defineStep(2, 'timeout'),
  defineStep(3, 'openWatchApp'),
  defineStep(1, 'closeWatchApp'),
  defineStep(1, 'restartWatch'),
  defineStep(2, 'reinstallWatch'),
  defineStep(1, 'uninstallWatchApp'),
  defineStep(2, 'setStorageFull', { isFull: fc.boolean() }),
);

export async function deliverAll({ phone, channel }, index: number) {
  await phone.engine.waitUntilIdle();
  for (let count = 0; channel.getQueueLength() > 0; count++) {
    if (count > MAX_FINAL_DELIVERY_COUNT) {
      throw new Error(`The queue is not empty after ${MAX_FINAL_DELIVERY_COUNT} deliveries`);
    }
    channel.deliverMessage(index * (count + 1), 'none');
    await phone.engine.waitUntilIdle();
  }
}

function createClip(pages, { pageIndex, corners, kind }) {
  return { pageId: pages[pageIndex]?.id ?? 'deleted', corners, kind };
}

async function sendDocument({ database, phone }, fields) {
  const { documentId, pageIndexes, includeText, isPinned, clipChoices = [] } = fields;
  const pages = await listPages(database, documentId);
  const pageIds = pages
    .filter((_, pageIndex) => pageIndexes.includes(pageIndex))
    .map((page) => page.id);
  const clips = clipChoices.map((choice) => createClip(pages, choice));
  const selection = { pageIds, codeIds: [], clips, includeText, includeNotes: false, isPinned };
  await phone.engine.sendItem(documentId, { ...selection, quality: 'standard' });
}

async function sendClip({ database, phone }, { documentId, clipChoice }) {
  const clip = createClip(await listPages(database, documentId), clipChoice);
  const item = await getWatchItem(database, documentId);
  await phone.engine.sendItem(documentId, createClipRequest(item, clip, 'standard'));
}

async function togglePin({ database, phone }, { documentId }) {
  const item = await getWatchItem(database, documentId);
  if (item) await phone.engine.sendItem(documentId, { ...item, isPinned: !item.isPinned });
}

export const STEP_RUNNERS = {
  deliver: ({ channel }, { index, fault }) => channel.deliverMessage(index, fault),
  deliverAll: (simulation, { index }) => deliverAll(simulation, index),
  send: sendDocument,
  sendClip,
  togglePin,
  killDuringSend: (simulation, fields) =>
    simulation.phone.killDuring(() => sendDocument(simulation, fields), fields.writeCount),
  killDuringRemove: ({ phone }, { documentId, writeCount }) =>
    phone.killDuring(() => phone.engine.removeItem(documentId), writeCount),
  setClock: ({ phone }, { yearCount }) => phone.setClockYearOffset(yearCount),
  edit: ({ phone }, { documentId, editName }) => phone.editDocument(documentId, editName),
  remove: ({ phone }, { documentId }) => phone.engine.removeItem(documentId),
  retry: ({ phone }, { documentId }) => phone.engine.retryItem(documentId),
  deleteAllData: ({ phone }, { isDatabaseReadable }) => phone.deleteAllData(isDatabaseReadable),
  restartPhone: ({ phone }, { documentId, editName }) =>
    phone.restart(async () => editName && phone.editDocument(documentId, editName)),
  backUp: ({ phone }) => phone.backUp(),
  restore: ({ phone }, { isClockBehind }) => phone.restore(isClockBehind),
  timeout: ({ phone }) => phone.clock.advance(ACK_TIMEOUT_MS),
  openWatchApp: ({ channel }) => channel.openWatchApp(),
  closeWatchApp: ({ channel }) => channel.closeWatchApp(),
  restartWatch: ({ channel }) => channel.restartWatch(),
  reinstallWatch: ({ channel }) => channel.reinstallWatch(),
  uninstallWatchApp: ({ channel }) => channel.uninstallWatchApp(),
  setStorageFull: ({ channel }, { isFull }) => channel.setStorageFull(isFull),
};
