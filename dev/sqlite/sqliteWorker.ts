import initializeSqlite, { type Database } from '@sqlite.org/sqlite-wasm';
import { expose } from 'comlink';

import { acquireLock } from '@/dev/services/acquireLock';
import type { SqlDriver, SqlValue } from '@/lib/services/sqlDriver';

import { createWasmSqlDriver } from './wasmSqlDriver';

const DATABASE_PATH = '/library.db';

export type DatabaseName = 'library' | 'replacement';

export interface SqliteWorker {
  runStatement(
    databaseName: DatabaseName,
    method: keyof SqlDriver,
    sql: string,
    parameters?: readonly SqlValue[],
  ): Promise<unknown>;
  /** Closes the library, which checkpoints its write-ahead log, and returns that file. */
  exportLibrary(): Promise<Uint8Array>;
  discardReplacement(): Promise<void>;
  /** Replaces the library's file with the replacement, or only deletes it if there is none. */
  swapInReplacement(): Promise<void>;
}

// After a reload, the previous page's worker can still have the database's files open.
const enginePromise = Promise.all([initializeSqlite(), acquireLock('database')]).then(
  async ([sqlite]) => ({
    sqlite,
    pool: await sqlite.installOpfsSAHPoolVfs({ directory: 'database' }),
  }),
);
const connections = new Map<DatabaseName, Database>();

async function getConnection(databaseName: DatabaseName): Promise<Database> {
  const { sqlite, pool } = await enginePromise;
  const openConnection = connections.get(databaseName);
  if (openConnection) return openConnection;
  // The pool cannot rename a file, so the replacement is built in memory.
  const connection =
    databaseName === 'library'
      ? new pool.OpfsSAHPoolDb(DATABASE_PATH)
      : new sqlite.oo1.DB(':memory:');
  connections.set(databaseName, connection);
  // This VFS has no shared memory, so it supports WAL in exclusive mode only.
  connection.exec('PRAGMA locking_mode = EXCLUSIVE');
  return connection;
}

function closeConnection(databaseName: DatabaseName): void {
  connections.get(databaseName)?.close();
  connections.delete(databaseName);
}

expose({
  runStatement: async (databaseName, method, sql, parameters) =>
    createWasmSqlDriver(await getConnection(databaseName))[method](sql, parameters),

  async exportLibrary() {
    const { pool } = await enginePromise;
    closeConnection('library');
    return pool.exportFile(DATABASE_PATH);
  },

  discardReplacement: async () => closeConnection('replacement'),

  async swapInReplacement() {
    const { sqlite, pool } = await enginePromise;
    closeConnection('library');
    await pool.wipeFiles();
    const replacement = connections.get('replacement');
    if (!replacement) return;
    await pool.importDb(DATABASE_PATH, sqlite.capi.sqlite3_js_db_export(replacement));
    closeConnection('replacement');
  },
} satisfies SqliteWorker);
