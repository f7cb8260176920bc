import initializeSqlite from '@sqlite.org/sqlite-wasm';
import { expose } from 'comlink';

import type { SqlDriver } from '@/lib/services/sqlDriver';

import { createWasmSqlDriver } from './wasmSqlDriver';

/** Resolves once no other tab has the database open. The lock is held until the worker ends. */
function acquireDatabaseLock(): Promise<void> {
  return new Promise((resolve) => {
    void navigator.locks.request('database', () => {
      resolve();
      return new Promise(() => undefined);
    });
  });
}

async function openDriver(): Promise<SqlDriver> {
  const [sqlite] = await Promise.all([initializeSqlite(), acquireDatabaseLock()]);
  const pool = await sqlite.installOpfsSAHPoolVfs({ directory: 'database' });
  const connection = new pool.OpfsSAHPoolDb('/library.db');
  // This VFS has no shared memory, so it supports WAL in exclusive mode only.
  connection.exec('PRAGMA locking_mode = EXCLUSIVE');
  return createWasmSqlDriver(sqlite, connection);
}

const driverPromise = openDriver();

expose({
  execute: async (sql) => (await driverPromise).execute(sql),
  run: async (sql, parameters) => (await driverPromise).run(sql, parameters),
  query: async (sql, parameters) => (await driverPromise).query(sql, parameters),
} satisfies SqlDriver);
