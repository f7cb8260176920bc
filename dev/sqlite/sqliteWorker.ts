import initializeSqlite from '@sqlite.org/sqlite-wasm';
import { expose } from 'comlink';

import { acquireLock } from '@/dev/services/acquireLock';
import type { SqlDriver } from '@/lib/services/sqlDriver';

import { createWasmSqlDriver } from './wasmSqlDriver';

async function openDriver(): Promise<SqlDriver> {
  // After a reload, the previous page's worker can still have the database's files open.
  const [sqlite] = await Promise.all([initializeSqlite(), acquireLock('database')]);
  const pool = await sqlite.installOpfsSAHPoolVfs({ directory: 'database' });
  const connection = new pool.OpfsSAHPoolDb('/library.db');
  // This VFS has no shared memory, so it supports WAL in exclusive mode only.
  connection.exec('PRAGMA locking_mode = EXCLUSIVE');
  return createWasmSqlDriver(connection);
}

const driverPromise = openDriver();

expose({
  execute: async (sql) => (await driverPromise).execute(sql),
  run: async (sql, parameters) => (await driverPromise).run(sql, parameters),
  query: async (sql, parameters) => (await driverPromise).query(sql, parameters),
} satisfies SqlDriver);
