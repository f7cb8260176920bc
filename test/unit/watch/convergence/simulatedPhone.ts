import { Mutex } from 'async-mutex';
import mitt from 'mitt';

import { buildDocument, buildPage } from '@/dev/samples/records';
import { insertDocument } from '@/lib/features/documents/documentRows';
import { insertPage } from '@/lib/features/pages/pageRows';
import { clearWatchItems } from '@/lib/features/watch/clearWatchItems';
import { createWatchSync } from '@/lib/features/watch/watchSync';
import { createFakeClock } from '@/test/fakes/fakeClock';

export const DOCUMENT_IDS = ['ticket', 'lease', 'manual'];
export const PAGE_COUNT = 3;

// Each comes after the tables that it refers to.
const TABLES = [
  'documents',
  'pages',
  'watch_items',
  'watch_item_pages',
  'watch_transfers',
  'watch_removals',
  'watch_counter',
];

const EDITS = {
  rename: "UPDATE documents SET title = title || '+' WHERE id = ?",
  rotate: 'UPDATE pages SET rotation = (rotation + 90) % 360 WHERE document_id = ?',
  reorder: 'UPDATE pages SET order_index = -order_index WHERE document_id = ?',
  recognize: "UPDATE pages SET ocr_text = ocr_text || '+' WHERE document_id = ?",
  deletePage: 'DELETE FROM pages WHERE id = (SELECT min(id) FROM pages WHERE document_id = ?)',
  delete: 'DELETE FROM documents WHERE id = ?',
};

export const EDIT_NAMES = Object.keys(EDITS);

export async function insertDocuments(transaction) {
  for (const id of DOCUMENT_IDS) {
    await insertDocument(transaction, buildDocument({ id, title: id, pageCount: PAGE_COUNT }));
    for (let orderIndex = 0; orderIndex < PAGE_COUNT; orderIndex++) {
      const fields = { documentId: id, orderIndex, ocrText: `Page ${orderIndex}` };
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
export function createSimulatedPhone(database, { files, fileStore, imageProcessor }, channel) {
  const clock = createFakeClock();
  const events = mitt();
  let idCount = 0;
  let backup = null;
  let restoreCount = 0;
  let clockLagMs = 0;

  const createEngine = () =>
    createWatchSync({
      logger: { write() {} },
      appLifecycle: { subscribe: () => () => {} },
      clock,
      database,
      events,
      fileStore,
      idGenerator: { createId: () => `item-${++idCount}` },
      imageProcessor,
      storageMutex: new Mutex(),
      watchLink: channel.watchLink,
    });

  const phone = {
    clock,
    engine: createEngine(),

    async editDocument(documentId: string, editName: string) {
      await database.runTransaction((transaction) =>
        transaction.run(EDITS[editName], [documentId]),
      );
      if (editName === 'recognize') events.emit('recognitionChanged', { documentId });
      else events.emit('documentsChanged', { documentIds: [documentId] });
    },

    /** `runOffline` runs while no engine listens, like a write that a kill cut off from its event. */
    async restart(runOffline = async () => {}) {
      await phone.engine.stop();
      channel.forgetTransfers();
      await runOffline();
      phone.engine = createEngine();
      await phone.engine.start();
    },

    async deleteAllData() {
      await phone.engine.stop();
      await database.runTransaction(async (transaction) => {
        await transaction.run('DELETE FROM documents');
        await clearWatchItems(transaction);
        await insertDocuments(transaction);
      });
      files.clear();
      await phone.engine.start();
    },

    // The clock is correct at each backup. Otherwise a restored phone can issue one revision twice:
    // see "Limits" in docs/watch-sync.md.
    async backUp() {
      await phone.engine.waitUntilIdle();
      clock.advance(clockLagMs);
      clockLagMs = 0;
      backup = { tables: await readTables(database), files: [...files], time: clock.getTime() };
    },

    async restore(isClockBehind: boolean) {
      if (!backup) return;
      await phone.restart(async () => {
        await database.runTransaction((transaction) => replaceTables(transaction, backup.tables));
        files.clear();
        for (const [path, bytes] of backup.files) files.set(path, bytes);

        // No two restores set the clock to the same millisecond.
        const actualTime = clock.getTime() + clockLagMs;
        const time = isClockBehind ? backup.time + 1009 * ++restoreCount : actualTime;
        clock.advance(time - clock.getTime());
        clockLagMs = Math.max(0, actualTime - time);
      });
    },
  };
  return phone;
}
