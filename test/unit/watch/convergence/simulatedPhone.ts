import { createHash } from 'node:crypto';
import { Mutex } from 'async-mutex';
import mitt from 'mitt';

import { buildDocument, buildPage } from '@/dev/samples/records';
import { insertDocument } from '@/lib/features/documents/documentRows';
import { insertPage } from '@/lib/features/pages/pageRows';
import { RECOGNITION_RESYNC_INTERVAL_MS } from '@/lib/features/watch/contentObserver';
import { applyWatchHandover, readWatchHandover } from '@/lib/features/watch/watchHandover';
import { createWatchSync } from '@/lib/features/watch/watchSync';
import { getRectangleCorners } from '@/lib/foundation/math/quadrilateral';
import { createFakeClock } from '@/test/fakes/fakeClock';

import { createKillSwitch, KilledError } from './killSwitch';

export const DOCUMENT_IDS = ['ticket', 'lease', 'manual'];
export const PAGE_COUNT = 3;

const CROP_CORNERS = getRectangleCorners({ x: 0, y: 0, width: 30, height: 20 });
/** The `crop` edit keeps the first, and removes the second. */
export const CLIP_CORNERS = [2, 28].map((y) =>
  getRectangleCorners({ x: 5, y, width: 20, height: 10 }),
);

const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

// Each comes after the tables that it refers to.
const TABLES = [
  'documents',
  'pages',
  'watch_items',
  'watch_item_pages',
  'watch_item_clips',
  'watch_transfers',
  'watch_removals',
  'watch_counter',
];

const EDITS = {
  rename: "UPDATE documents SET title = title || '+' WHERE id = ?",
  rotate: 'UPDATE pages SET rotation = (rotation + 90) % 360 WHERE document_id = ?',
  crop: `UPDATE pages SET corners_json = iif(corners_json IS NULL, '${JSON.stringify(CROP_CORNERS)}', NULL)
    WHERE document_id = ?`,
  reorder: 'UPDATE pages SET order_index = -order_index WHERE document_id = ?',
  recognize: "UPDATE pages SET ocr_text = ocr_text || '+' WHERE document_id = ?",
  deletePage: 'DELETE FROM pages WHERE id = (SELECT min(id) FROM pages WHERE document_id = ?)',
  addPage: `INSERT INTO pages (
      id, document_id, order_index, source_path, source_width, source_height, rotation,
      code_scan_status, ocr_status, ocr_text
    ) SELECT max(id) || '+', document_id, max(order_index) + 1, source_path, 30, 40, 0,
      'done', 'done', 'Added'
    FROM pages WHERE document_id = ? GROUP BY document_id`,
  delete: 'DELETE FROM documents WHERE id = ?',
};

export const EDIT_NAMES = Object.keys(EDITS);

export async function insertDocuments(transaction) {
  for (const id of DOCUMENT_IDS) {
    await insertDocument(transaction, buildDocument({ id, title: id, pageCount: PAGE_COUNT }));
    for (let orderIndex = 0; orderIndex < PAGE_COUNT; orderIndex++) {
      const ocrText = `Text ${orderIndex}`;
      // The line covers the page, so that every clip has its text.
      const lines = [{ text: ocrText, bounds: { x: 0, y: 0, width: 1, height: 1 } }];
      const fields = {
        documentId: id,
        orderIndex,
        sourceWidth: 30,
        sourceHeight: 40,
        ocrText,
        lines,
      };
      await insertPage(transaction, buildPage({ id: `${id}-${orderIndex}`, ...fields }));
    }
  }
}

export async function readTables(reader) {
  const tables = {};
  for (const table of TABLES) tables[table] = await reader.query(`SELECT * FROM ${table}`);
  return tables;
}

export async function replaceTables(transaction, tables) {
  for (const table of TABLES) await transaction.run(`DELETE FROM ${table}`);
  for (const table of TABLES) {
    for (const values of tables[table].map(Object.values)) {
      await transaction.run(`INSERT INTO ${table} VALUES (${values.map(() => '?')})`, values);
    }
  }
}

/** The real engine on `database`, with everything that can happen to the phone around it. */
export function createSimulatedPhone(database, initialTables, storage, channel) {
  const { files, fileStore, imageProcessor } = storage;
  const clock = createFakeClock();
  const events = mitt();
  let idCount = 0;
  let backup = null;
  let restoreCount = 0;
  let clockErrorMs = 0;
  let killSwitch;

  /** Returns a deterministic pseudorandom id. */
  const createId = () => createHash('md5').update(String(++idCount)).digest('hex');

  function createEngine() {
    killSwitch = createKillSwitch();
    return createWatchSync({
      logger: { write() {} },
      appLifecycle: { subscribe: () => () => {} },
      clock,
      database: killSwitch.wrapService(database),
      events,
      fileStore: killSwitch.wrapService(fileStore),
      idGenerator: { createId },
      imageProcessor,
      storageMutex: new Mutex(),
      watchLink: killSwitch.wrapService(channel.watchLink),
    });
  }

  function setClockError(errorMs: number) {
    clock.advance(errorMs - clockErrorMs);
    clockErrorMs = errorMs;
  }

  const phone = {
    clock,
    engine: createEngine(),

    setClockYearOffset: (yearCount: number) => setClockError(yearCount * YEAR_MS),

    async editDocument(documentId: string, editName: string) {
      await database.runTransaction((transaction) =>
        transaction.run(EDITS[editName], [documentId]),
      );
      if (editName !== 'recognize')
        return events.emit('documentsChanged', { documentIds: [documentId] });
      events.emit('recognitionChanged', { documentId });
      await phone.engine.waitUntilIdle();
      clock.advance(RECOGNITION_RESYNC_INTERVAL_MS);
    },

    /**
     * `runOffline` runs while no engine listens, like a write that a kill cut off from its event.
     */
    async restart(runOffline = async () => {}) {
      await phone.engine.stop();
      channel.discardTransferCallbacks();
      await runOffline();
      phone.engine = createEngine();
      await phone.engine.start();
    },

    /**
     * Runs `operation`, kills the app after `writeCount` of the engine's writes, and launches it.
     */
    async killDuring(operation, writeCount: number) {
      await phone.engine.waitUntilIdle();
      killSwitch.killAfter(writeCount);
      await operation().catch((error) => {
        if (!(error instanceof KilledError)) throw error;
      });
      await phone.engine.waitUntilIdle();
      await phone.restart();
    },

    /** Replaces the database with a new one, and imports the documents again. */
    deleteAllData: (isDatabaseReadable: boolean) =>
      phone.restart(async () => {
        const handover = isDatabaseReadable ? await readWatchHandover(database) : null;
        await database.runTransaction(async (transaction) => {
          await replaceTables(transaction, initialTables);
          await applyWatchHandover(transaction, handover);
        });
        files.clear();
      }),

    async backUp() {
      const tables = await database.runTransaction(readTables);
      backup = { tables, files: [...files], time: clock.getTime() };
    },

    async restore(isClockBehind: boolean) {
      if (!backup) return;
      await phone.restart(async () => {
        await database.runTransaction((transaction) => replaceTables(transaction, backup.tables));
        files.clear();
        for (const [path, bytes] of backup.files) files.set(path, bytes);

        // A step lasts an integer number of seconds. A real clock does not repeat its milliseconds.
        const actualTime = clock.getTime() - clockErrorMs;
        setClockError(isClockBehind ? backup.time + 1009 * ++restoreCount - actualTime : 0);
      });
    },
  };
  return phone;
}
