import { createWasmSqlDriver } from '@/dev/sqlite/wasmSqlDriver';
import { requireWithNode } from '@/test/support/requireWithNode';

let sqlitePromise;

export async function loadSqlite() {
  sqlitePromise ??= requireWithNode('@sqlite.org/sqlite-wasm').default();
  const sqlite = await sqlitePromise;
  // sqlite-wasm logs each error that it also throws, and the fault tests cause many.
  sqlite.config.warn = () => {};
  return sqlite;
}

/** A real SQLite database in memory. With `fileBytes`, it starts as a copy of that database file. */
export async function createMemorySqlDriver(fileBytes?: Uint8Array) {
  const sqlite = await loadSqlite();
  const connection = new sqlite.oo1.DB(':memory:');
  if (fileBytes) {
    const { capi, wasm } = sqlite;
    const pointer = wasm.alloc(fileBytes.length);
    wasm.heap8u().set(fileBytes, pointer);
    const flags = capi.SQLITE_DESERIALIZE_FREEONCLOSE | capi.SQLITE_DESERIALIZE_RESIZEABLE;
    connection.checkRc(
      capi.sqlite3_deserialize(
        connection,
        'main',
        pointer,
        fileBytes.length,
        fileBytes.length,
        flags,
      ),
    );
  }
  return {
    ...createWasmSqlDriver(connection),
    /** Returns every page of the database, free pages included. */
    exportBytes: (): Uint8Array => sqlite.capi.sqlite3_js_db_export(connection),
    close: () => connection.close(),
  };
}
