import fc from 'fast-check';

import { openDatabase } from '@/lib/database/openDatabase';

import { createCachingSqlDriver } from './cachingSqlDriver';
import { createFaultyChannel } from './faultyChannel';
import {
  expectSentItemsWereStored,
  expectStoredItemsAreListed,
  expectWatchToEqualPhone,
} from './invariants';
import { createMemoryFiles } from './memoryFiles';
import {
  defineStep,
  deliverAll,
  documentId,
  editName,
  index,
  step,
  STEP_RUNNERS,
} from './scheduleSteps';
import {
  createSimulatedPhone,
  DOCUMENT_IDS,
  insertDocuments,
  readTables,
  replaceTables,
} from './simulatedPhone';

const RUN_COUNT = Number(process.env.SYNC_RUN_COUNT ?? 150);
const SEED = Number(process.env.SYNC_SEED ?? 1);
const STEP_DURATION_MS = 20_000;

/** True if a step of `type` loses the database, and with it the ids of the sent items. */
function isStateLost({ type, isDatabaseReadable }) {
  return type === 'restore' || isDatabaseReadable === false;
}

async function runSchedule(database, initialTables, steps, finalIndex: number) {
  const storage = createMemoryFiles();
  const channel = createFaultyChannel(storage.files);
  const phone = createSimulatedPhone(database, initialTables, storage, channel);
  const simulation = { database, channel, phone };
  let storedItemIds = [];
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
      if (!hasLostState)
        storedItemIds = await expectStoredItemsAreListed(simulation, storedItemIds);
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
