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

function openConnection(sqlite, fileBytes?: Uint8Array) {
  const connection = new sqlite.oo1.DB(':memory:');
  if (fileBytes?.length) {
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
  return connection;
}

/** A real SQLite database in memory. With `fileBytes`, it starts as a copy of that database file. */
export async function createMemorySqlDriver(fileBytes?: Uint8Array) {
  const sqlite = await loadSqlite();
  let connection = openConnection(sqlite, fileBytes);
  return {
    execute: (sql) => createWasmSqlDriver(connection).execute(sql),
    run: (sql, parameters?) => createWasmSqlDriver(connection).run(sql, parameters),
    query: (sql, parameters?) => createWasmSqlDriver(connection).query(sql, parameters),
    /** Returns every page of the database, free pages included. */
    exportBytes: (): Uint8Array => sqlite.capi.sqlite3_js_db_export(connection),
    /** Opens a new connection on `bytes`, or on an empty database. */
    replaceBytes(bytes?: Uint8Array) {
      connection.close();
      connection = openConnection(sqlite, bytes);
    },
    close: () => connection.close(),
  };
}

/** The `DatabaseFiles` of `sqlDriver`, a memory driver. */
export function createMemoryDatabaseFiles(sqlDriver, fileStore) {
  let replacementDriver;
  return {
    async createReplacement() {
      replacementDriver?.close();
      replacementDriver = await createMemorySqlDriver();
      return replacementDriver;
    },
    async swapInReplacement(directoryPath) {
      await fileStore.writeBytes(`${directoryPath}/library.db`, sqlDriver.exportBytes());
      sqlDriver.replaceBytes(replacementDriver.exportBytes());
    },
    delete: async () => sqlDriver.replaceBytes(),
  };
}
