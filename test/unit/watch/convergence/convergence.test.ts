import fc from 'fast-check';

import { openDatabase } from '@/lib/database/openDatabase';
import { getDocument } from '@/lib/features/documents/documentRows';
import { listPages } from '@/lib/features/pages/pageRows';
import { unpackItemContent } from '@/lib/features/watch/itemContent';
import { createClipRequest } from '@/lib/features/watch/selection';
import { ACK_TIMEOUT_MS } from '@/lib/features/watch/syncReducer';
import { listRemovals } from '@/lib/features/watch/syncStateRows';
import { getWatchItem } from '@/lib/features/watch/watchItemRows';
import { decodeFakeFile } from '@/test/fakes/fakeFiles';

import { createCachingSqlDriver } from './cachingSqlDriver';
import { createFaultyChannel } from './faultyChannel';
import { createMemoryFiles, describeImage } from './memoryFiles';
import {
  CLIP_CORNERS,
  createSimulatedPhone,
  DOCUMENT_IDS,
  EDIT_NAMES,
  insertDocuments,
  PAGE_COUNT,
  readTables,
  replaceTables,
} from './simulatedPhone';

const RUN_COUNT = Number(process.env.SYNC_RUN_COUNT ?? 150);
const SEED = Number(process.env.SYNC_SEED ?? 1);
const STEP_DURATION_MS = 20_000;
const MAX_FINAL_DELIVERY_COUNT = 1000;

const documentId = fc.constantFrom(...DOCUMENT_IDS);
const editName = fc.constantFrom(...EDIT_NAMES);
const index = fc.nat(50);

function defineStep(weight: number, type: string, fields = {}) {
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

const step = fc.oneof(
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

async function deliverAll({ phone, channel }, index: number) {
  await phone.engine.waitUntilIdle();
  for (let count = 0; channel.getQueueLength() > 0; count++) {
    if (count > MAX_FINAL_DELIVERY_COUNT) throw new Error('The two sides never stop sending');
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

const STEP_RUNNERS = {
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

function describeTiles([{ idx, jpegBase64 }]) {
  return `${idx}: ${decodeFakeFile(Buffer.from(jpegBase64, 'base64')).text}`;
}

function describeUpsert(upsert) {
  const { itemId, title, isPinned = false } = upsert;
  const content = unpackItemContent(upsert);
  const clips = content.clips.map((clip) => clip.text ?? describeTiles(clip.tiles));
  const images = content.pages.map(describeTiles);
  return { itemId, title, isPinned, clips, images, text: content.text };
}

/** An added page has no lines, so its clips are pictures. */
function describePhoneClip({ pageId, corners, kind }, pages) {
  const pageIndex = pages.findIndex(({ id }) => id === pageId);
  const page = pages[pageIndex];
  if (page.corners) expect(corners).toEqual(CLIP_CORNERS[0]);
  if (kind === 'text' && page.lines.length > 0) return page.ocrText;
  return `${pageIndex}: ${describeImage({ ...page, corners })}`;
}

/** Derives what the watch should show from the library, without the engine's own code for that. */
async function describePhoneItem(database, item) {
  const { title } = await getDocument(database, item.documentId);
  const pages = await listPages(database, item.documentId);
  const images = pages
    .map((page, pageIndex) => `${pageIndex}: ${describeImage(page)}`)
    .filter((_, pageIndex) => item.pageIds.includes(pages[pageIndex].id));
  const text = pages
    .map(({ ocrText }, pageIndex) =>
      pages.length > 1 ? `Page ${pageIndex + 1}\n${ocrText}` : ocrText,
    )
    .filter(
      (_, pageIndex) => item.pageIds.length === 0 || item.pageIds.includes(pages[pageIndex].id),
    )
    .join('\n\n');
  const clips = item.clips.map((clip) => describePhoneClip(clip, pages));
  return {
    itemId: item.id,
    title,
    isPinned: item.isPinned,
    clips,
    images,
    text: item.includeText ? text : '',
  };
}

async function listPhoneItems(database, status?: string) {
  const rows = await database.query(
    'SELECT document_id AS id FROM watch_items WHERE status = coalesce(?, status)',
    [status ?? null],
  );
  return Promise.all(rows.map(({ id }) => getWatchItem(database, id)));
}

async function expectSentItemsWereStored({ database, channel }) {
  const sentItems = await listPhoneItems(database, 'sent');
  if (!channel.isAppInstalled()) expect(sentItems).toEqual([]);
  for (const item of sentItems) {
    const upsert = channel.findStoredUpsert(item);
    expect(upsert && describeUpsert(upsert)).toEqual(await describePhoneItem(database, item));
  }
}

/**
 * Expects that each of `heldItemIds` that the watch still holds is an item or a waiting removal on
 * the phone. Returns the ids for the next call: the watch's items that the phone accounts for.
 */
async function expectHeldItemsAreListed({ database, channel }, heldItemIds) {
  const listedIds = [
    ...(await listPhoneItems(database)).map((item) => item.id),
    ...(await listRemovals(database)).map((removal) => removal.itemId),
  ];
  const watchIds = channel.listWatchItems().map((item) => item.itemId);
  expect(heldItemIds.filter((id) => watchIds.includes(id) && !listedIds.includes(id))).toEqual([]);
  return watchIds.filter((id) => listedIds.includes(id));
}

async function expectWatchToEqualPhone({ database, channel }) {
  const sortById = (items) =>
    items.sort((first, second) => first.itemId.localeCompare(second.itemId));
  const phoneItems = await listPhoneItems(database);
  const expectedItems = await Promise.all(
    phoneItems.map((item) => describePhoneItem(database, item)),
  );

  expect(sortById(channel.listWatchItems().map(describeUpsert))).toEqual(sortById(expectedItems));
  expect(phoneItems.filter((item) => item.status !== 'sent')).toEqual([]);
  expect(await listRemovals(database)).toEqual([]);
}

/** The phone cannot know of the items that it lost with its database. */
function isStateLost({ type, isDatabaseReadable }) {
  return type === 'restore' || isDatabaseReadable === false;
}

async function runSchedule(database, initialTables, steps, finalIndex: number) {
  const storage = createMemoryFiles();
  const channel = createFaultyChannel(storage.files);
  const phone = createSimulatedPhone(database, initialTables, storage, channel);
  const simulation = { database, channel, phone };
  let heldItemIds = [];
  let hasLostState = false;
  await phone.engine.start();

  try {
    for (const currentStep of steps) {
      phone.clock.advance(STEP_DURATION_MS);
      await STEP_RUNNERS[currentStep.type](simulation, currentStep);
      hasLostState ||= isStateLost(currentStep);
      if (currentStep.isOverlapping) continue;
      await phone.engine.waitUntilIdle();
      await expectSentItemsWereStored(simulation);
      if (!hasLostState) heldItemIds = await expectHeldItemsAreListed(simulation, heldItemIds);
    }

    channel.setStorageFull(false);
    channel.openWatchApp();
    await deliverAll(simulation, finalIndex);

    await expectWatchToEqualPhone(simulation);
    expect(await storage.fileStore.list('watch-transfers')).toEqual([]);
  } finally {
    await phone.engine.stop();
  }
}

async function checkSchedules(steps, runCount: number) {
  const database = await openDatabase(await createCachingSqlDriver(), { write() {} });
  await database.runTransaction(insertDocuments);
  const initialTables = await readTables(database);

  await fc.assert(
    fc.asyncProperty(steps, index, async (schedule, finalIndex) => {
      await database.runTransaction((transaction) => replaceTables(transaction, initialTables));
      await runSchedule(database, initialTables, schedule, finalIndex);
    }),
    { seed: SEED, numRuns: runCount },
  );
}

it(
  'converges once the watch app is opened, and shows Sent only for what the watch stored',
  () => checkSchedules(fc.array(step, { maxLength: 40, size: 'max' }), RUN_COUNT),
  60_000 + RUN_COUNT * 1000,
);

it('converges when the clock was a year ahead and the phone is restored from a backup', () => {
  const editSteps = fc.array(defineStep(1, 'edit', { documentId, editName }).arbitrary, {
    minLength: 1,
    maxLength: 4,
  });
  const steps = fc.tuple(editSteps, editSteps).map(([lostEdits, laterEdits]) => [
    { type: 'setClock', yearCount: 1 },
    ...DOCUMENT_IDS.map((id) => ({
      type: 'send',
      documentId: id,
      pageIndexes: [0],
      includeText: true,
    })),
    { type: 'setClock', yearCount: 0 },
    { type: 'deliverAll', index: 0 },
    { type: 'backUp' },
    { type: 'restartPhone' },
    ...lostEdits,
    { type: 'deliverAll', index: 0 },
    { type: 'restore', isClockBehind: false },
    ...laterEdits,
  ]);

  return checkSchedules(steps, 40);
}, 60_000);
