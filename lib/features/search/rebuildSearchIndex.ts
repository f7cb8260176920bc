import type { Database, Transaction } from '@/lib/database/database';
import type { ShouldContinue } from '@/lib/foundation/async/backgroundLoop';

import { SEARCH_TABLE_NAMES } from './searchIndex';
import { reindexStaleRows } from './staleIndexRows';
import { deleteUnusedWords } from './vocabulary';

// One batch takes about 0.1 s, which bounds the latency of a concurrent read.
export const REBUILD_BATCH_ROW_COUNT = 200;

async function createEmptyCopy(
  transaction: Transaction,
  tableName: string,
  copyName: string,
): Promise<void> {
  const [table] = await transaction.query<{ moduleClause: string }>(
    `SELECT substr(sql, instr(sql, 'USING fts5')) AS moduleClause FROM sqlite_schema WHERE name = ?`,
    [tableName],
  );
  if (!table) throw new Error(`Table ${tableName} does not exist`);
  await transaction.execute(`
    DROP TABLE IF EXISTS ${copyName};
    CREATE VIRTUAL TABLE ${copyName} ${table.moduleClause};
  `);
}

/** Copies the next rows of `tableName` to `copyName`. Returns false if those were the last. */
async function copyNextBatch(
  transaction: Transaction,
  tableName: string,
  copyName: string,
): Promise<boolean> {
  const { changeCount } = await transaction.run(
    `INSERT INTO ${copyName} (rowid, tokens)
     SELECT rowid, tokens FROM ${tableName}
     WHERE rowid > coalesce((SELECT rowid FROM ${copyName} ORDER BY rowid DESC LIMIT 1), -1)
     ORDER BY rowid LIMIT ${REBUILD_BATCH_ROW_COUNT}`,
  );
  return changeCount === REBUILD_BATCH_ROW_COUNT;
}

/** Applies the writes to `tableName` between the batches to `copyName`, which then replaces it. */
function replaceWithCopy(
  transaction: Transaction,
  tableName: string,
  copyName: string,
): Promise<void> {
  // Without `legacy_alter_table`, the rename fails on the triggers that name the dropped table.
  return transaction.execute(`
    DELETE FROM ${copyName} WHERE rowid NOT IN (SELECT rowid FROM ${tableName});
    INSERT OR REPLACE INTO ${copyName} (rowid, tokens)
    SELECT rowid, tokens FROM ${tableName} AS source
    WHERE tokens IS NOT (SELECT tokens FROM ${copyName} WHERE rowid = source.rowid);
    DROP TABLE ${tableName};
    PRAGMA legacy_alter_table = ON;
    ALTER TABLE ${copyName} RENAME TO ${tableName};
    PRAGMA legacy_alter_table = OFF;
  `);
}

/**
 * Replaces each search table by a copy of its live rows, which has no token of a deleted row, and
 * deletes unused words. FTS5's `rebuild` command would block every read for 15 s in a library of
 * 10,000 documents. Resolves to false if `shouldContinue` interrupts it. The index remains usable.
 */
export async function rebuildSearchIndex(
  database: Database,
  shouldContinue: ShouldContinue,
): Promise<boolean> {
  // Rows that are reindexed during the copy would all be copied again in its last transaction.
  if (!(await reindexStaleRows(database, shouldContinue))) return false;
  for (const tableName of SEARCH_TABLE_NAMES) {
    const copyName = `rebuilt_${tableName}`;
    await database.runTransaction((transaction) =>
      createEmptyCopy(transaction, tableName, copyName),
    );
    const runBatch = (): Promise<boolean> =>
      database.runTransaction((transaction) => copyNextBatch(transaction, tableName, copyName));
    while (await runBatch()) {
      if (!(await shouldContinue())) return false;
    }
    await database.runTransaction((transaction) =>
      replaceWithCopy(transaction, tableName, copyName),
    );
  }
  return deleteUnusedWords(database, shouldContinue);
}
